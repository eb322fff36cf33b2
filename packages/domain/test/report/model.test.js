import { describe, expect, test } from "vitest";
import { eachDay } from "../../src";
import { chosenPeriod, recentPeriod } from "../../src/report";
import { conditions, entry, reportOf, TODAY } from "./examples";

const logged = (from, to, fields) => eachDay(from, to).map((day) => entry(day, fields));

describe("the period", () => {
  const entries = [entry("2026-06-23"), entry("2026-06-24"), entry("2026-01-05")];

  test("7 days is today and the six before", () => {
    const period = recentPeriod(entries, TODAY, 7);
    expect(period).toEqual({ from: "2026-06-24", to: TODAY });
    expect(reportOf({ entries, period }).entries.map(({ day }) => day)).toEqual(["2026-06-24"]);
  });

  test("the whole diary starts with its first entry", () => {
    expect(recentPeriod(entries, TODAY, null)).toEqual({ from: "2026-01-05", to: TODAY });
  });

  test("two dates stand, except for the future and the years before the diary", () => {
    const spring = { from: "2025-12-01", to: "2026-05-31" };
    expect(chosenPeriod(spring, entries, TODAY)).toEqual(spring);
    expect(chosenPeriod({ from: "0002-01-01", to: "9999-12-31" }, entries, TODAY)).toEqual({
      from: "2026-01-05",
      to: TODAY,
    });
  });

  test("gives no report when it holds no entry", () => {
    expect(reportOf({ entries, period: { from: "2026-02-01", to: "2026-02-28" } })).toBeNull();
    expect(reportOf({ entries: [] })).toBeNull();
  });

  test("keeps 00:30 in Singapore on its day, though it is still the day before in Los Angeles", () => {
    const entries = [entry("2026-07-01T00:30:00+08:00")];
    for (const length of [7, null]) {
      const report = reportOf({ entries, period: recentPeriod(entries, "2026-06-30", length) });
      expect(report.entries).toMatchObject([{ day: "2026-07-01", time: "00:30", offset: "+08:00" }]);
    }
  });
});

describe("the figures", () => {
  const { figures } = reportOf({
    entries: [
      entry("2026-06-01", { severity: 2, symptoms: { sneezing: 1, wheeze: 2 }, medication: true }),
      entry("2026-06-01T20:00:00+02:00", { severity: 5 }),
      entry("2026-06-02", { severity: 0, symptoms: { sneezing: 2, wheeze: 0 } }),
      entry("2026-06-03", { severity: 0 }),
      entry("2026-06-09", { severity: 3 }),
    ],
  });

  test("take each day's worst, and leave unlogged days out", () => {
    expect(figures).toMatchObject({ daysLogged: 4, meanSeverity: 2, worstSeverity: 5, symptomDays: 3 });
    expect(figures.daysAtSeverity).toEqual({ 0: 2, 1: 0, 2: 0, 3: 1, 4: 0, 5: 1 });
  });

  test("count a symptom on the days it was present", () => {
    expect(figures.symptoms.sneezing).toMatchObject({ days: 2, meanRating: 1.5 });
    expect(figures.symptoms.wheeze).toEqual({ days: 1, meanRating: 2, lastDay: "2026-06-01" });
    expect(figures.symptoms.cough).toEqual({ days: 0, meanRating: null, lastDay: null });
  });

  test("do not count one-tap days as free of symptoms or medication", () => {
    expect(figures).toMatchObject({ daysRated: 2, medicationDays: 1, daysMedicationKnown: 2 });
  });
});

describe("the weeks", () => {
  test("four symptom days make a frequent week, and three or an unlogged week end a run", () => {
    const entries = [
      ...logged("2026-05-04", "2026-05-07"),
      ...logged("2026-05-11", "2026-05-13"),
      ...logged("2026-05-14", "2026-05-17", { severity: 0 }),
      ...logged("2026-05-21", "2026-06-04"),
      ...logged("2026-06-15", "2026-06-28"),
    ];
    const { pattern } = reportOf({ entries });
    expect(pattern.weeks.map(({ symptomDays }) => symptomDays)).toEqual([4, 3, 4, 7, 4, null, 7, 7, null]);
    expect(pattern).toMatchObject({ frequentWeeks: 6, longestRun: { weeks: 3, from: "2026-05-18", to: "2026-06-07" } });
    expect(pattern.meanSymptomDays).toBe(36 / 7);
  });

  test("a week that the period cuts short does not lower the mean", () => {
    expect(reportOf({ entries: logged("2026-06-21", TODAY) }).pattern.meanSymptomDays).toBe(7);
    expect(reportOf({ entries: logged("2026-06-28", TODAY) }).pattern.meanSymptomDays).toBeNull();
  });
});

describe("the conditions", () => {
  const report = reportOf({
    entries: [entry("2026-05-30"), entry("2026-06-01", { lat: 38.7, lon: -9.1 })],
    conditions: [
      conditions("2026-05-29"),
      conditions("2026-05-30", { pollen: { grass: 0 } }),
      conditions("2026-05-31", {
        pollen: { grass: 4 },
        dustMiteRisk: 3,
        source: { pollen: "estimate", weather: "forecast" },
      }),
      conditions("2026-06-01"),
      conditions("2026-06-01", { lat: 38.7, lon: -9.1, pollen: { grass: 1.5 } }),
    ],
  });

  test("are those of where the day was logged", () => {
    expect(report.conditions.get("2026-06-01").pollen.grass).toBe(1.5);
  });

  test("are counted by source over the period", () => {
    expect(report.sources).toEqual({
      pollen: { measured: 2, forecast: 0, estimate: 1, none: 29 },
      dustMite: { measured: 0, forecast: 1, estimate: 0, none: 31 },
    });
  });

  test("give a month's mean its weakest source, and none where there is no reading", () => {
    expect(report.months[0]).toMatchObject({
      span: { from: "2026-05-30", to: "2026-05-31" },
      levels: { grass: { value: 2, source: "estimate" }, tree: null },
    });
  });
});
