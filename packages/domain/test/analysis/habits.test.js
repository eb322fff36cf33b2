import { describe, expect, test } from "vitest";
import { seededRandom } from "../../../../tools/src/simulation";
import { analyse, isBacked, shownFigures } from "../../src/analysis";
import { analysed, dayAt, diaryOf, entryOn, findingOn, times, toSeverity, wander } from "./diaries";

/** A person who may react to grass, and whose `ticks` follow from the day's severity. */
function grassSeason(seed, ticks, reaction = 2.2) {
  const random = seededRandom(seed);
  const noise = wander(random, 0.4, 0.8);
  return times(90, (n) => {
    const grass = n % 15 < 5 ? 8 : 1;
    const severity = toSeverity(1.2 + (grass > 6 ? reaction : 0) + noise());
    return { grass, severity, tags: ticks(severity, random) };
  });
}

const sometimes = (tags, random, chance) => tags.filter(() => random() < chance);

describe("ticked tags", () => {
  test("an innocent tag that is ticked only on bad days is never more than a hint", () => {
    const cats = times(40, (seed) => {
      const ticks = (severity, random) => (severity >= 2 ? sometimes(["Cat", "Gym", "Wine"], random, 0.5) : []);
      return findingOn(analysed(grassSeason(seed, ticks, 0)), "Cat");
    }).filter(Boolean);
    expect(cats.length).toBeGreaterThan(15);
    expect(new Set(cats.map(({ whyHint }) => whyHint))).toEqual(new Set(["untested"]));
  });

  test.each([
    ["nothing else", () => []],
    ["other tags on any day", (random) => sometimes(["Gym", "Wine"], random, 0.3)],
  ])("a blamed tag takes no credit from the pollen, with %s ticked", (_, others) => {
    const analysis = analysed(
      grassSeason(1, (severity, random) => [...(severity >= 3 ? ["Cat"] : []), ...others(random)]),
    );
    expect(findingOn(analysis, "grass").evidence).toBe("strong");
    expect(findingOn(analysis, "Cat")).toMatchObject({ evidence: "hint", verdict: "worthATest" });
  });

  const withGym = (days) => days.map((day, n) => ({ ...day, tags: [...(day.tags ?? []), ...(n % 3 ? [] : ["Gym"])] }));

  test("ticks alone never back a tag, however honestly other tags are ticked", () => {
    const days = withGym(times(200, (n) => (n % 5 ? { severity: n % 2 } : { severity: 4, tags: ["Cat"] })));
    expect(findingOn(analysed(days), "Cat")).toMatchObject({ evidence: "hint", verdict: "worthATest", tested: false });
  });

  test.each([
    ["Cat", { tags: ["Cat"] }, "untested"],
    ["Cat", { answers: { Cat: true } }, "testUnclear"],
    ["grass", { grass: 9 }, "oneRun"],
  ])("one run of four days with %s is a hint", (subject, present, whyHint) => {
    const absent = { severity: 0, grass: 0, answers: present.answers && { Cat: false } };
    const days = withGym(times(60, (n) => (n >= 30 && n < 34 ? { severity: 5, grass: 0, ...present } : absent)));
    expect(findingOn(analysed(days), subject)).toMatchObject({ evidence: "hint", whyHint });
  });
});

describe("medicine", () => {
  const noise = wander(seededRandom(1), 0.3, 0.5);
  const days = times(300, (n) => ({
    grass: n % 10 < 3 ? 8 : 0,
    severity: toSeverity(1.5 + (n % 10 < 3 ? 0.35 : 0) + noise()),
  }));
  const treated = (fields) => {
    const diary = diaryOf(days);
    diary.medicines = [{ id: "spray", name: "Spray", kind: "nasalSteroid", courses: [{ from: null, until: null }] }];
    diary.medicines.push({ id: "tablet", name: "Tablet", kind: "antihistamine", courses: [] });
    diary.entries.forEach((entry, n) => n % 10 < 3 && Object.assign(entry, fields));
    return analyse(diary, dayAt(300));
  };

  test("a link that treatment hides is found, with the figures as they were logged", () => {
    expect(treated({}).maskedFindings).toEqual([]);
    const analysis = treated({ medication: true, medicines: ["tablet"], impact: ["sleep"] });
    expect(analysis.findings).toEqual([]);
    expect(analysis.maskedFindings).toMatchObject([
      { factor: "grass>3", mask: { days: "all" }, daysWith: 90, detail: { medicineDays: { with: 90, without: 0 } } },
    ]);
    expect(shownFigures(analysis.maskedFindings[0]).effect).toBeLessThan(0.5);
  });

  test("a daily medicine makes no finding", () => {
    expect(treated({ medication: true, medicines: ["spray"] }).maskedFindings).toEqual([]);
  });
});

describe("readings that end", () => {
  const measured = times(50, (n) => (n % 10 < 6 ? { severity: n % 2, grass: 1 } : { severity: 4, grass: 9 }));
  const after = (conditions) => {
    const days = [...measured, ...times(30, (n) => ({ severity: n % 2, ...conditions })), ...times(5, conditions)];
    return analyse(diaryOf(days), dayAt(80));
  };

  test("the typical season takes over from a file that ended at a peak, and the result says so", () => {
    const analysis = after({ grass: 1, source: "estimate" });
    expect(analysis.findings).toMatchObject([{ evidence: "strong", estimated: false }]);
    for (const day of analysis.outlook) expect(day.estimated && day.severity < 1.2).toBe(true);
    expect(analysis.coverage.seasonalDays).toBe(30);
  });

  test("the peak is not carried on where nothing takes over", () => {
    const analysis = after({ grass: null });
    expect(analysis.findings).toMatchObject([{ evidence: "strong" }]);
    for (const { severity } of analysis.outlook) expect(severity).toBeLessThan(1.2);
  });
});

describe("the second allergy", () => {
  const noise = wander(seededRandom(2), 0.3, 0.4);
  const days = times(150, (n) => {
    const [tree, grass] = [n < 50 && n % 10 < 5 ? 8 : 0, n >= 60 && n % 10 < 8 ? 9 : 0];
    return { tree, grass, weed: n % 2 ? 7 : 0, severity: toSeverity(0.5 + tree / 4 + grass / 3 + noise()) };
  });
  const analysis = analysed(days, ["tree", "grass", "weed", "mould", "dustMite"]);

  test("is listed apart, with the comparison outside the other's season", () => {
    expect(analysis.findings.map(({ factor }) => factor)).toEqual(["grass>3"]);
    const outside = days.filter(({ tree, grass }) => !tree && !grass);
    expect(analysis.maskedFindings).toMatchObject([
      {
        factor: "tree>3",
        evidence: "strong",
        mask: { days: "apart", from: { factor: "grass>3" } },
        daysWith: 25,
        daysWithout: outside.length,
        meanWithout: outside.reduce((sum, { severity }) => sum + severity, 0) / outside.length,
      },
    ]);
  });

  test("each stated sensitivity has its line", () => {
    expect(analysis.sensitivities.map(({ status }) => status)).toEqual([
      "backed",
      "backed",
      "noSign",
      "noData",
      "noData",
    ]);
    const quiet = times(20, (n) => ({ severity: n % 3, grass: 1 }));
    for (const short of [quiet, quiet.slice(0, 4)])
      expect(analysed(short).sensitivities).toMatchObject([{ sensitivity: "grass", status: "neverHigh" }]);
    const seldom = times(1000, (n) => ({ severity: n % 3, grass: n % 250 ? 1 : 5 }));
    expect(analysed(seldom).sensitivities).toMatchObject([{ verdict: "unclear", days: 1000, daysRaised: 4 }]);
  });
});

describe("which days count", () => {
  const diary = diaryOf(
    times(80, (n) => ({
      grass: n % 8 < 2 ? 8 : 0,
      severity: n % 8 < 2 ? 4 : 1,
      tags: n < 40 && n % 8 < 2 ? ["Own"] : [],
    })),
  );
  const named = (scope) => JSON.stringify(analyse(diary, dayAt(80), scope)).includes("Own");

  test("a period has only its own days and tags", () => {
    expect(analyse(diary, dayAt(80), { from: dayAt(40), to: dayAt(69) }).span.days).toBe(30);
    expect([named(), named({ from: dayAt(40) })]).toEqual([true, false]);
  });

  test("a hidden tag is named nowhere, and the rest stay backed", () => {
    expect(named({ hiddenTagIds: ["Own"] })).toBe(false);
    expect(analyse(diary, dayAt(80), { hiddenTagIds: ["Own"] }).findings.filter(isBacked)).toHaveLength(1);
  });

  test("colds join no finding or test, but count towards the unlock", () => {
    const cold = { severity: 5, grass: 9, answers: { Cat: true }, ill: true };
    const days = times(40, (n) => (n % 8 < 2 ? cold : { severity: n % 2, grass: 1, answers: { Cat: false } }));
    expect(analysed(days)).toMatchObject({
      findings: [],
      coldDays: 10,
      span: { days: 30 },
      tagTests: [{ daysYes: 0 }],
    });
    expect(analysed(times(14, cold))).toMatchObject({ unlocked: true, span: null, findings: [], seasons: [] });
  });

  test("misdated entries count nowhere", () => {
    const misdated = [entryOn(400, 5), entryOn(0, 3, { id: "old", loggedAt: "0001-01-01T12:00:00Z" })];
    for (const entries of [diary.entries, diary.entries.slice(0, 9)])
      expect(analyse({ ...diary, entries: [...entries, ...misdated] }, dayAt(80))).toEqual(
        analyse({ ...diary, entries }, dayAt(80)),
      );
  });
});

test("figures add up as they are shown", () => {
  expect(shownFigures({ meanWith: 3.86, meanWithout: 1.34 })).toEqual({ meanWith: 3.9, meanWithout: 1.3, effect: 2.6 });
  expect(shownFigures({ meanWith: 41 / 20, meanWithout: 21 / 20 }).effect).toBe(1);
  const barely = times(60, (n) => ({ severity: n === 0 ? 2 : 1, tags: n % 2 ? [] : ["Cat"] }));
  expect(analysed(barely).coverage.closest).toBeNull();
});
