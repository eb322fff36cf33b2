import { describe, expect, test } from "vitest";
import { seededRandom } from "../../../../tools/src/simulation";
import { analyse, remedyProblems } from "../../src/analysis";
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
  return { ...analysis.remedies[0], findings: analysis.findings, days };
}

describe("verdicts", () => {
  test("helped, with no readings at all, and with the days before and after", () => {
    const { verdict, before, after, findings, days } = judge(120, (n) => ({ level: n < 60 ? 3 : 1.3 }), remedyFrom(60));
    const mean = (group) => group.reduce((sum, { severity }) => sum + severity, 0) / group.length;
    expect([verdict, findings]).toEqual(["helped", []]);
    expect(before).toMatchObject({ from: dayAt(0), to: dayAt(59), days: 60, mean: mean(days.slice(0, 60)) });
    expect(after).toMatchObject({ from: dayAt(60), days: 60, mean: mean(days.slice(60)) });
  });

  test("no sign when nothing changed", () => {
    expect(judge(120, { level: 2.5 }, remedyFrom(60)).verdict).toBe("noSign");
  });

  test("the end of the pollen season is not the remedy's doing", () => {
    const day = (n) => (n < 60 && n % 10 < 7 ? { grass: 8, level: 3.5 } : { grass: 0, level: 1.3 });
    const { verdict, before, after } = judge(120, day, remedyFrom(60));
    expect(before.mean - after.mean).toBeGreaterThan(1);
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
    const { verdict, before, after } = judge(180, day, remedyFrom(90));
    expect([verdict, before.mean - after.mean < 0.2]).toEqual(["helped", true]);
  });

  test.each([
    ["just started", remedyFrom(55), { verdict: "tooEarly", lacking: "after" }],
    ["ended after a few days", remedyFrom(30, 35), { verdict: "unclear", lacking: "after", after: { days: 6 } }],
    ["older than the diary", remedyFrom(-20), { verdict: "unclear", lacking: "before", before: null }],
  ])("none for one that %s", (_, remedy, expected) => {
    expect(judge(60, { level: 2 }, remedy)).toMatchObject(expected);
  });
});

test("after a year, the same weeks stand side by side", () => {
  const day = (n) => ({ level: n < 300 ? 3 : 1 });
  expect(judge(360, day, remedyFrom(300)).sameWeeks).toBeNull();
  expect(judge(420, day, remedyFrom(300)).sameWeeks).toMatchObject({
    before: { from: dayAt(0), to: dayAt(54), days: 55 },
    after: { from: dayAt(365), to: dayAt(419), days: 55 },
  });
});

test.each([
  [{}, {}],
  [{ label: " " }, { label: "empty" }],
  [{ label: "x".repeat(41) }, { label: "tooLong" }],
  [{ from: dayAt(11) }, { from: "future" }],
  [{ from: "0026-04-01" }, { from: "longAgo" }],
  [{ until: dayAt(4) }, { until: "beforeStart" }],
  [{ until: dayAt(11) }, { until: "future" }],
])("a remedy with %j has the problems %j", (fields, problems) => {
  const none = { label: null, from: null, until: null };
  expect(remedyProblems({ ...remedyFrom(5), ...fields }, dayAt(10))).toEqual({ ...none, ...problems });
});
