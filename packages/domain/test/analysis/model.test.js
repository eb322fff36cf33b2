import { seededRandom } from "../../../../tools/src/simulation";
import { describe, expect, test } from "vitest";
import { analyse, isBacked } from "../../src/analysis";
import { analysed, conditionsOn, dayAt, diaryOf, entryOn, HOME, times, toSeverity, wander } from "./diaries";

const grades = ({ findings }) =>
  Object.fromEntries(findings.map(({ factor, evidence }) => [factor.split(">")[0], evidence]));

const toIndex = (level) => Math.min(10, Math.max(0, level));

describe("grades", () => {
  test("a pollen that only shares its season with the trigger stays a hint", () => {
    const random = seededRandom(1);
    const [season, own, noise] = [wander(random, 0.9, 3), wander(random, 0.3, 1.5), wander(random, 0.4, 0.6)];
    const days = times(150, () => {
      const shared = season();
      const grass = toIndex(4 + shared + own());
      return {
        grass,
        tempMaxC: 23 + 2 * shared,
        weed: toIndex(3 + shared),
        severity: toSeverity(0.3 + 0.4 * grass + noise()),
      };
    });
    const analysis = analysed(days, ["grass", "weed"]);
    expect(grades(analysis)).toEqual({ grass: "strong", weed: "hint", temp: "hint" });
    expect(analysis.findings.find(({ factor }) => factor === "temp>25").detail).toMatchObject({
      nextStep: "daysApart",
      companions: [{ hardToTellApart: true }, { hardToTellApart: true }],
    });
  });

  test("two tags that always come together are both hints", () => {
    const days = times(60, (n) => (n % 4 ? { severity: n % 2 } : { severity: 3, tags: ["Cat", "Sofa"] }));
    expect(grades(analysed(days))).toEqual({ Cat: "hint", Sofa: "hint" });
  });

  test("one run of bad days counts for less than as many separate days", () => {
    const diary = (isBad) => {
      const noise = wander(seededRandom(3), 0.6, 0.9);
      return times(40, (n) => ({
        severity: toSeverity(1.5 + noise() + (isBad(n) ? 1.5 : 0)),
        answers: { Cat: isBad(n) },
      }));
    };
    const run = analysed(diary((n) => n >= 34));
    expect(grades(run)).toEqual({ Cat: "hint" });
    expect(run.findings[0].whyHint).toBe("testUnclear");
    expect(grades(analysed(diary((n) => n % 7 === 3)))).toEqual({ Cat: "strong" });
  });

  test("a stated sensitivity decides between two pollens that the diary cannot tell apart", () => {
    const days = times(60, (n) =>
      n % 12 < 4 ? { severity: 3, grass: 8, tree: 8 } : { severity: n % 2, grass: 0, tree: 0 },
    );
    expect(grades(analysed(days, ["tree"]))).toEqual({ tree: "likely", grass: "hint" });
    expect(grades(analysed(days, ["grass"]))).toEqual({ tree: "hint", grass: "likely" });
  });

  test("several real triggers are all found among many tested tags", () => {
    const random = seededRandom(4);
    const days = times(300, () => {
      const tags = times(20, (n) => `tag ${n}`).filter(() => random() < 0.12);
      const real = tags.filter((tag) => /^tag [0-4]$/.test(tag));
      const answers = Object.fromEntries(times(20, (n) => [`tag ${n}`, tags.includes(`tag ${n}`)]));
      return { answers, severity: toSeverity(1.7 * real.length + 1.5 * random()) };
    });
    const { findings, maskedFindings } = analysed(days);
    const backed = [...findings, ...maskedFindings].filter(isBacked).map(({ factor }) => factor);
    expect(backed.sort()).toEqual(times(5, (n) => `tag ${n}`));
  });

  test("people who react to nothing are seldom told otherwise", () => {
    const results = times(200, (seed) => {
      const random = seededRandom(seed);
      const [noise, grass, tree, heat] = [
        [0.6, 0.9],
        [0.85, 2.5],
        [0.85, 2.5],
        [0.8, 5],
      ].map((shape) => wander(random, ...shape));
      const day = () => ({
        severity: toSeverity(1.5 + noise()),
        tags: ["a", "b", "c", "d", "e"].filter(() => random() < 0.15),
        ...{ grass: toIndex(3 + grass()), tree: toIndex(3 + tree()), tempMaxC: 22 + heat() },
      });
      return analysed(times(35, day)).findings;
    });
    expect(results.filter((findings) => findings.length > 0).length).toBeGreaterThan(20);
    expect(results.filter((findings) => findings.some(isBacked)).length).toBeLessThanOrEqual(4);
  });
});

describe("the outlook", () => {
  const grassOn = (n) => ((n * 7) % 11 < 4 ? 8 : 0);
  const forecast = [0, 0, 0, 9, 9].map((grass) => ({ grass, source: "forecast" }));
  const outlookAfter = (days) => analyse(diaryOf([...days, ...forecast]), dayAt(days.length)).outlook;

  test("follows the forecast for someone who reacts, and stays level for someone who does not", () => {
    const reacting = outlookAfter(times(90, (n) => ({ grass: grassOn(n), severity: grassOn(n) ? 4 : 1 })));
    expect(reacting.map(({ day }) => day)).toEqual(times(5, (n) => dayAt(90 + n)));
    expect(reacting[2].severity).toBeLessThan(1.5);
    expect(reacting[4].severity).toBeGreaterThan(3.5);
    const level = outlookAfter(times(90, (n) => ({ grass: grassOn(n), severity: 1 })));
    expect(level.map(({ severity }) => severity)).toEqual(times(5, 1));
  });

  test("expects a reaction on the next day from someone whose symptoms come late", () => {
    const outlook = outlookAfter(
      times(120, (n) => ({ grass: grassOn(n), severity: (grassOn(n) + 2 * grassOn(n + 10) + grassOn(n + 9)) / 8 })),
    );
    expect(outlook[4].severity - outlook[3].severity).toBeGreaterThanOrEqual(0.9);
  });

  test("lets a bad spell fade", () => {
    const outlook = analysed([...times(40, { severity: 1 }), ...times(3, { severity: 4 })]).outlook;
    expect(outlook[0].severity).toBeGreaterThan(2);
    expect(outlook[4].severity).toBeLessThan(outlook[0].severity);
  });

  test("is never below what today already has", () => {
    const diary = diaryOf(times(20, { severity: 1 }));
    diary.entries.push(entryOn(20, 5));
    expect(analyse(diary, dayAt(20)).outlook[0].severity).toBe(5);
    diary.entries.at(-1).ill = true;
    expect(analyse(diary, dayAt(20)).outlook[0].severity).toBe(1);
  });

  test.each([
    ["nothing logged yet", []],
    ["an entry at home this morning", [entryOn(90, 1, HOME)]],
    ["an entry without a place", [entryOn(90, 1)]],
  ])("on a travel day is for the place of the days ahead, with %s", (_, entries) => {
    const diary = diaryOf([...times(90, (n) => ({ grass: grassOn(n), severity: grassOn(n) ? 4 : 1 })), { grass: 1 }]);
    diary.entries.push(...entries);
    const atHome = analyse(diary, dayAt(90));
    diary.conditions.push(...times(5, (n) => conditionsOn(90 + n, { grass: 9, lat: 41.9, lon: 12.5 })));
    const away = analyse(diary, dayAt(90));
    expect(atHome.outlook[0].severity).toBeLessThan(2);
    expect(away.outlook[0].severity).toBeGreaterThan(3);
    expect(away.findings).toEqual(atHome.findings);
  });
});

test("a finding names the symptoms that rose most, from the days on which any were rated", () => {
  const bad = { severity: 4, tags: ["Cat"], symptoms: { itchyEyes: 3, sneezing: 2, cough: 1 } };
  const good = { severity: 1, symptoms: { sneezing: 0, cough: 1 } };
  const [{ detail }] = analysed([...times(4, bad), ...times(4, good), ...times(8, { severity: 1 })]).findings;
  expect(detail.symptoms).toEqual([
    { symptom: "sneezing", notedWith: 4, ratedWith: 4, notedWithout: 0, ratedWithout: 4 },
    { symptom: "itchyEyes", notedWith: 4, ratedWith: 4, notedWithout: 0, ratedWithout: 4 },
  ]);
  expect(detail.severityCounts).toEqual({ with: [0, 0, 0, 0, 4, 0], without: [0, 12, 0, 0, 0, 0] });
  expect(analysed([...times(4, bad), ...times(12, { severity: 1 })]).findings[0].detail.symptoms).toBeNull();
});

test("a finding's chart goes back to a season that has ended", () => {
  const [{ detail }] = analysed(
    times(300, (n) => (n >= 60 && n < 80 ? { severity: 4, grass: 8 } : { severity: 1, grass: 0 })),
  ).findings;
  expect(detail.latestDays).toHaveLength(45);
  expect(detail.latestDays.filter(({ present }) => present)).toHaveLength(20);
});
