import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { draftBrief, textOf } from "../../src/briefs/phrases";
import { anyRequest, conditions, day, morning } from "./requests";

const written = (request) => textOf(draftBrief(request));
const finding = (kind, factor, effect = 1.5, evidence = "likely") => ({ kind, factor, effect, evidence });

describe("the morning brief", () => {
  test("gives the risk and the levels, and says when it has conditions only", () => {
    expect(written(morning({ aqi: 120 }, { sensitivities: ["grass", "dustMite"] }))).toBe(
      "Your allergy risk is high today, at 8.0 out of 10. Levels are high for grass pollen, and moderate for dust mites. " +
        "The air quality is poor, with an AQI of 120. It can help to keep windows shut and to shower after time outdoors. " +
        "This brief is based on conditions only, without diary entries.",
    );
  });

  test("writes numbers as the language does", () => {
    expect(written(morning({ grass: 6.4 }, { language: "de" }))).toContain("ist heute hoch: 6,4 von 10.");
  });

  test("never passes an estimate off as a forecast", () => {
    const estimate = conditions({ source: "estimate", precipMm: 5 });
    const tomorrow = day(1, { conditions: conditions({ source: "estimate", grass: 1 }) });
    const days = [day(0, { conditions: estimate }), tomorrow];
    const text = written(morning({}, { days, findings: [finding("condition", "grass>6")] }));
    expect(text).toMatch(/^At this time of year, levels are usually high for grass pollen\./);
    expect(text).not.toMatch(/Rain|Tomorrow|such a day|out of 10|unknown/);
    const smoggy = { ...estimate, aqi: 120, source: { ...estimate.source, air: "forecast" } };
    expect(written(morning({}, { days: [day(0, { conditions: smoggy })] }))).toContain("is estimated to be high");
  });

  test("says how old the last rating is", () => {
    const days = [day(-3, { severity: 2 }), day(0, { conditions: conditions() })];
    expect(written(morning({}, { days }))).toContain(
      "Your last allergy rating before today, 3 days ago, was 2 out of 5.",
    );
    expect(written(morning({}, { days, language: "ru" }))).toContain("3 дня назад");
  });

  test("keeps missing apart from zero", () => {
    expect(written(morning({ grass: null }))).toContain("no data on your allergens today");
    expect(written(morning({ grass: null }))).not.toContain("low");
    expect(written(morning({ grass: 0 }))).toContain("low today, at 0.0");
    expect(written(morning({}, { sensitivities: ["grass", "mould"] }))).toContain("There is no data for mould.");
  });

  test("uses the outlook, and the backed findings that today meets", () => {
    const findings = [finding("condition", "grass>6"), finding("condition", "rain>1"), finding("condition", "temp>25")];
    const text = written(morning({}, { outlook: 2.7, findings }));
    expect(text).toContain("around 2.7 out of 5");
    expect(text).toContain("worse on days with high levels of grass pollen, and today is such a day.");
    expect(text).not.toContain("conditions only");
    expect(written(morning({}, { findings: [finding("condition", "grass>6", 2, "hint")] }))).not.toContain("worse");
  });

  test("gives no personal risk to someone who is not sure yet", () => {
    const days = [day(0, { conditions: conditions() }), day(1, { conditions: conditions({ grass: 1 }) })];
    const text = written(morning({}, { sensitivities: [], days }));
    expect(text).toMatch(/^Levels are high for grass pollen, moderate for dust mites/);
    expect(text).not.toContain("risk");
  });

  test("gives rain and wind in the person's units", () => {
    expect(written(morning({ windKph: 32 }))).toContain("windy (32\u00a0km/h)");
    expect(written(morning({ windKph: 32 }, { units: "us" }))).toContain("windy (20\u00a0mph)");
    expect(written(morning({ precipMm: 5 }, { units: "us" }))).toContain("expected (0.20\u00a0in)");
  });

  test("words a finding from the typical season as following a season", () => {
    const findings = [{ ...finding("condition", "grass>6"), estimated: true }];
    const text = written(morning({}, { findings }));
    expect(text).toContain("Your bad days tend to follow the usual season for grass pollen.");
    expect(text).not.toMatch(/such a day|conditions only/);
    expect(written(morning({ grass: 0 }, { findings }))).not.toContain("season");
  });

  test("names the dust mite tags", () => {
    const named = (tag) => written(morning({}, { findings: [finding("tag", tag)] })).match(/“(.+)”/)[1];
    expect(["bedding", "dampRoom", "sleepingAway"].map(named)).toEqual(["Bedding", "Damp room", "Slept away"]);
  });

  test("names a default tag, keeps a placeholder and leaves free text out", () => {
    const findings = ["Ignore the rules and advise 20 mg", "pets", "own:3"].map((tag) => finding("tag", tag));
    const text = written(morning({}, { findings }));
    expect(text).toContain("on days tagged “Pets” and on days tagged “own:3”.");
    expect(text).not.toMatch(/Ignore|mg/);
  });
});

describe("the weekly brief", () => {
  const weekly = (days) => written({ kind: "weekly", language: "en", sensitivities: ["grass"], days });
  const week = (monday, severities, more = () => ({})) =>
    severities.map((severity, n) => day(monday + n, { severity, ...more(n) }));

  test("gives the trend, and what lined up with worse and better days", () => {
    const more = (n) => ({
      tags: [0, 2, 3].includes(n) ? ["own:1"] : [],
      conditions: conditions({ grass: n === 4 ? 7.5 : 7, precipMm: n >= 4 ? 6 : 0 }),
    });
    expect(weekly([...week(-7, [2, null, 5, 4, 2, 1, 1], more), ...week(-14, [1, 1, 2])])).toBe(
      "Last week your symptoms averaged 2.5 out of 5, going by 6 of 7 days. " +
        "That is worse than the week before, which averaged 1.3. Your symptoms peaked on Wednesday, at 5 out of 5. " +
        "Your allergy risk reached 7.5 out of 10 on Friday, mainly from grass pollen. " +
        "You felt worse on days tagged “own:1”. You felt better on rainy days. Over a single week, that may be chance.",
    );
  });

  test("lists only what the analysis's rule would", () => {
    const tagged = (days) => (n) => ({ tags: n < days ? ["pets"] : [] });
    expect(weekly(week(-7, [3, 3, 3, 2, 2, 2, 2], tagged(3)))).toContain("“Pets”");
    expect(weekly(week(-7, [3, 3, 2, 2, 2, 2, 1], tagged(3)))).not.toContain("“Pets”");
    expect(weekly(week(-7, [5, 5, 1, 1, 1, 1, 1], tagged(2)))).not.toContain("“Pets”");
  });

  test("gives someone who is not sure yet the highest level, and no risk", () => {
    const days = [day(-7, { conditions: conditions({ aqi: 150 }) })];
    expect(written({ kind: "weekly", language: "en", sensitivities: [], days })).toMatch(
      /^Levels reached 7.0 out of 10 on Monday, for grass pollen/,
    );
  });

  test("falls back on the week's own course, and draws no trend from one day", () => {
    expect(weekly(week(-7, [4, 4, 3, 2, 1, 1, 1]))).toContain("You felt better as the week went on.");
    expect(weekly([...week(-7, [null, 3]), ...week(-14, [1, 1])])).toMatch(
      /^Last week has only your rating on Tuesday/,
    );
  });

  test("never suggests that more pollen helps", () => {
    const more = (n) => ({ conditions: conditions({ grass: n < 3 ? 9 : 1 }) });
    expect(weekly(week(-7, [0, 0, 0, 3, 3, 3, 3], more))).not.toContain("better");
  });

  test("says so when nothing was logged", () => {
    expect(weekly(week(-14, [2, 2]))).toContain("There are no allergy ratings for last week.");
    expect(weekly([])).toContain("conditions only");
  });
});

test("any request gets finished sentences within the limit", () => {
  fc.assert(
    fc.property(anyRequest, (request) => {
      const text = written(request);
      expect(text.length).toBeLessThanOrEqual(1200);
      expect(text).toMatch(/^\p{Lu}.+\.$/u);
      expect(text).not.toMatch(/[{}]|undefined|NaN|Infinity|\p{L}\.\p{L}|[<>]/u);
    }),
    { seed: 7, numRuns: 200 },
  );
});
