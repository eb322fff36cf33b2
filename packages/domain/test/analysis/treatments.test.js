import { describe, expect, test } from "vitest";
import { seededRandom } from "../../../../tools/src/simulation";
import { analyse, isBacked } from "../../src/analysis";
import { dayAt, diaryOf, times, toSeverity, wander } from "./diaries";

const remedyFrom = (start, until = null) => ({
  id: "r",
  label: "Covers",
  from: dayAt(start),
  until: until && dayAt(until),
});

/** `day` gives each day's conditions and the `level` that is felt. */
function judge(length, day, remedy, seed = 1) {
  const noise = wander(seededRandom(seed), 0.4, 0.6);
  const days = times(length, day).map(({ level, ...rest }) => ({ ...rest, severity: toSeverity(level + noise()) }));
  const analysis = analyse({ ...diaryOf(days), remedies: [remedy] }, dayAt(length));
  return { ...analysis.treatments[0], findings: [...analysis.findings, ...analysis.maskedFindings], days };
}

describe("verdicts", () => {
  test("helped, with no readings at all, and with the days before and after", () => {
    const { verdict, before, during, findings, days } = judge(
      120,
      (n) => ({ level: n < 60 ? 3 : 1.3 }),
      remedyFrom(60),
    );
    const mean = (group) => group.reduce((sum, { severity }) => sum + severity, 0) / group.length;
    expect([verdict, findings]).toEqual(["helped", []]);
    expect(before).toMatchObject({ from: dayAt(0), to: dayAt(59), days: 60, mean: mean(days.slice(0, 60)) });
    expect(during).toMatchObject({ from: dayAt(60), days: 60, mean: mean(days.slice(60)) });
  });

  test("no sign when nothing changed", () => {
    expect(judge(120, { level: 2.5 }, remedyFrom(60)).verdict).toBe("noSign");
  });

  test("the end of the pollen season is not the remedy's doing", () => {
    const day = (n) => (n < 60 && n % 10 < 7 ? { grass: 8, level: 3.5 } : { grass: 0, level: 1.3 });
    const { verdict, before, during } = judge(120, day, remedyFrom(60));
    expect(before.mean - during.mean).toBeGreaterThan(1);
    expect(verdict).not.toBe("helped");
  });

  test("nor is the end of the bad week in which it was started", () => {
    const day = (n) => ({ level: n >= 18 && n < 25 ? 4.5 : 1.5 });
    expect(times(20, (seed) => judge(60, day, remedyFrom(25), seed).verdict)).not.toContain("helped");
  });

  test("a remedy that softens the season helped, although the days got no better", () => {
    const day = (n) => {
      const grass = n % 10 < (n < 90 ? 2 : 9) ? 8 : 0;
      return { grass, level: (1.2 + grass / 3) * (n < 90 ? 1 : 0.5) };
    };
    const { verdict, before, during } = judge(180, day, remedyFrom(90));
    expect([verdict, before.mean - during.mean < 0.2]).toEqual(["helped", true]);
  });

  test.each([
    ["just started", remedyFrom(55), { verdict: "tooEarly", reason: "fewDuring" }],
    ["ended after a few days", remedyFrom(30, 35), { verdict: "unclear", reason: "fewDuring", during: { days: 6 } }],
    ["ended today", remedyFrom(55, 60), { verdict: "unclear", reason: "fewDuring" }],
    ["older than the diary", remedyFrom(-20), { verdict: "unclear", reason: "fewBefore", before: null }],
  ])("none for one that %s", (_, remedy, expected) => {
    expect(judge(60, { level: 2 }, remedy)).toMatchObject(expected);
  });
});

describe("what else changed", () => {
  test("a fall of half a point is never no sign: the pollen that fell too is named", () => {
    const day = (n) =>
      n < 60 && n % 10 < 7 ? { grass: 8, level: 3.6 } : { grass: n % 10 < 1 ? 8 : 0, level: n % 10 < 1 ? 3.6 : 1.3 };
    expect(judge(120, day, remedyFrom(60))).toMatchObject({
      verdict: "unclear",
      reason: "otherChange",
      otherChange: { kind: "condition", family: "grass" },
    });
  });

  test("another treatment that began with it is named", () => {
    const diary = diaryOf(times(120, (n) => ({ severity: (n < 60 ? 3 : 1) + (n % 2) })));
    const remedies = [remedyFrom(60), { ...remedyFrom(60), id: "other", label: "Filter" }];
    expect(analyse({ ...diary, remedies }, dayAt(120)).treatments).toMatchObject([
      { verdict: "unclear", otherChange: { label: "Filter" } },
      { verdict: "unclear", otherChange: { label: "Covers" } },
    ]);
    remedies[1].from = dayAt(90);
    expect(analyse({ ...diary, remedies }, dayAt(120)).treatments[0].verdict).toBe("helped");
  });

  test("covers begun as the tree season ends seldom make that pollen likely", () => {
    const day = (n) => ({ tree: 7 * Math.exp(-(((n - 35) / 35) ** 2)), source: "estimate", level: n < 65 ? 2.9 : 1.5 });
    const results = times(30, (seed) => judge(130, day, remedyFrom(65), seed));
    expect(results.filter(({ findings }) => findings.some(isBacked)).length).toBeLessThanOrEqual(1);
    expect(results.map(({ verdict }) => verdict)).not.toContain("noSign");
  });
});

describe("a medicine", () => {
  /** Two summers, with the season on days 60 to 120 of each year. */
  function judgeCourses(courses, secondSeason, length = 550, isCold = () => false) {
    const noise = wander(seededRandom(1), 0.4, 0.5);
    const days = times(length, (n) => {
      const grass = n % 365 >= 60 && n % 365 < 120 ? 8 : 0;
      const level = isCold(n) ? 5 : grass ? (n < 365 ? 3.4 : secondSeason) : 0.6;
      return { grass, severity: toSeverity(level + noise()), ill: isCold(n) || null };
    });
    const dated = courses.map(([from, until]) => ({ from: from && dayAt(from), until: until ? dayAt(until) : null }));
    const medicines = [{ id: "m", name: "Drops", kind: "immunotherapy", courses: dated }];
    return analyse({ ...diaryOf(days), medicines }, dayAt(length)).treatments[0];
  }

  test("begun between two seasons is judged season against season, on the same dates", () => {
    const { kind, verdict, likeDays } = judgeCourses([[220]], 1.7);
    expect([kind, verdict, likeDays.ofSeason]).toEqual(["medicine", "helped", true]);
    expect(likeDays.later.days).toBe(likeDays.earlier.days);
    expect(likeDays.later.from.slice(4)).toBe(likeDays.earlier.from.slice(4));
    expect(likeDays.earlier.mean - likeDays.later.mean).toBeGreaterThan(1.3);
  });

  test("that changed nothing is not clear, and never shows no sign", () => {
    expect(judgeCourses([[220]], 3.4)).toMatchObject({ verdict: "unclear", reason: "cannotTell" });
  });

  test("is too early until its season has come", () => {
    expect(judgeCourses([[220]], 1.7, 330)).toMatchObject({ verdict: "tooEarly", reason: "seasonAhead" });
    const lapsed = judgeCourses([[220]], 1.7, 330, (n) => n > 225);
    expect(lapsed).toMatchObject({ verdict: "tooEarly", reason: "seasonAhead", during: { days: 6 } });
  });

  test("is not blamed for colds", () => {
    expect(judgeCourses([[220]], 1.7, 550, (n) => n > 400 && n % 30 < 10).verdict).toBe("helped");
  });

  test("counts only the days of its courses, and needs a course with a start", () => {
    expect(
      judgeCourses(
        [
          [420, 449],
          [460, 489],
        ],
        1.7,
      ),
    ).toMatchObject({ until: dayAt(489), during: { days: 60 } });
    expect(judgeCourses([[null]], 1.7)).toBeUndefined();
  });
});

test("after a year, the same dates stand side by side", () => {
  const day = (n) => ({ level: n < 300 ? 3 : 1 });
  expect(judge(360, day, remedyFrom(300)).likeDays).toBeNull();
  expect(judge(420, day, remedyFrom(300)).likeDays).toMatchObject({
    earlier: { from: dayAt(0), to: dayAt(54), days: 55 },
    later: { from: dayAt(365), to: dayAt(419), days: 55 },
  });
});
