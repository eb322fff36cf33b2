import { describe, expect, test } from "vitest";
import { daysNeeded } from "../../src/report";
import { monthsOf } from "../../src/report/months";
import { chosenPeriod, recentPeriod } from "../../src/report/period";
import { conditions, entry, logged, medicine, reportOf, TODAY } from "./examples";

describe("the period", () => {
  const entries = [entry("2026-06-23"), entry("2026-06-24"), entry("2026-01-05")];

  test("7 days is today and the six before", () => {
    const period = recentPeriod(entries, TODAY, 7);
    expect(period).toEqual({ from: "2026-06-24", to: TODAY });
    expect(reportOf({ entries, days: 7 }).entries.map(({ day }) => day)).toEqual(["2026-06-24"]);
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

  test("is not stretched by a wrong clock or a mistyped year", () => {
    const misdated = [
      ...entries,
      entry("2027-06-30"),
      { ...entry(TODAY), loggedAt: "0002-01-04T03:54:00.000-04:56.03" },
    ];
    expect(reportOf({ entries: misdated, days: 7 }).period).toEqual({ from: "2026-06-24", to: TODAY });
    expect(reportOf({ entries: misdated })).toMatchObject({
      period: { from: "2026-01-05", to: TODAY },
      figures: { daysLogged: 3 },
    });
  });

  test("gives no report when it holds no entry", () => {
    expect(reportOf({ entries, days: { from: "2026-02-01", to: "2026-02-28" } })).toBeNull();
    expect(reportOf({ entries: [] })).toBeNull();
  });

  test("keeps 00:30 in Singapore on its day, though it is still the day before in Los Angeles", () => {
    const entries = [entry("2026-07-01T00:30:00+08:00")];
    for (const days of [7, "all"]) {
      const report = reportOf({ entries, days });
      expect(report.entries).toMatchObject([{ day: "2026-07-01", time: "00:30", offset: "+08:00" }]);
    }
  });
});

describe("the figures", () => {
  const { figures, medicines } = reportOf({
    entries: [
      entry("2026-06-01", { severity: 2, symptoms: { sneezing: 1, wheeze: 2 }, medicines: ["a"], impact: ["sleep"] }),
      entry("2026-06-01T20:00:00+02:00", { severity: 5, medicines: ["a"], impact: ["work"] }),
      entry("2026-06-02", { severity: 0, symptoms: { sneezing: 2, wheeze: 0 }, medication: false, impact: [] }),
      entry("2026-06-03", { severity: 0, symptoms: { sneezing: 0 }, medication: true }),
      entry("2026-06-09", { severity: 3, note: "took two cetirizine" }),
    ],
    medicines: [medicine("unused", "other"), medicine("a", "antihistamine")],
  });

  test("take each day's worst, and leave unlogged days out", () => {
    expect(figures).toMatchObject({
      meanSeverity: { value: 2, of: 4 },
      worstSeverity: 5,
      symptomDays: { days: 3, of: 4 },
    });
    expect(figures.daysAtSeverity).toEqual({ 0: 2, 1: 0, 2: 0, 3: 1, 4: 0, 5: 1 });
  });

  test("count a symptom among the days on which it was rated, with no mean from fewer than three", () => {
    expect(figures.symptoms.sneezing).toMatchObject({ days: 2, of: 3, mean: { value: 1 } });
    expect(figures.symptoms.wheeze).toEqual({ days: 1, of: 2, mean: { value: null, of: 2 }, lastDay: "2026-06-01" });
    expect(figures.symptoms.cough).toMatchObject({ days: 0, of: 0, lastDay: null });
  });

  test("count medicine and impact among the days that say, which a day with only a note does not", () => {
    expect(figures).toMatchObject({
      medication: { days: 2, of: 3 },
      badDespiteMedicine: { days: 1, of: 2 },
      daysWithUnnamedMedicine: 1,
      affected: { days: 1, of: 2 },
      impact: { sleep: { days: 1, of: 2 }, work: { days: 1, of: 2 }, activities: { days: 0, of: 2 } },
    });
    expect(medicines).toMatchObject([{ medicine: { id: "a" }, days: 1 }]);
  });
});

describe("CSMS", () => {
  const five = { itchyNose: 3, sneezing: 2, runnyNose: 2, congestion: 1, itchyEyes: 1 };
  const symptoms = { ...five, wateryEyes: 0, wheeze: 3 };
  const medicines = ["antihistamine", "nasalSteroid", "oralSteroid", "reliever"].map((kind) => medicine(kind, kind));
  const scoreOf = (...day) => reportOf({ entries: day.map((fields) => entry(TODAY, fields)), medicines }).days[0].csms;

  test.each([
    [{ medication: false }, 1.5],
    [{ medicines: ["reliever"] }, 1.5],
    [{ medicines: ["antihistamine"] }, 2.5],
    [{ medicines: ["antihistamine", "nasalSteroid"] }, 3.5],
    [{ medicines: ["oralSteroid", "nasalSteroid"] }, 4.5],
  ])("is the six symptoms' mean plus the highest step of %j", (taken, score) => {
    expect(scoreOf({ symptoms, ...taken })).toBe(score);
  });

  test("is never worked out from less", () => {
    expect(scoreOf({ symptoms: { ...five, cough: 1 }, medication: false })).toBeNull();
    expect(scoreOf({ symptoms })).toBeNull();
    expect(scoreOf({ symptoms, medication: true })).toBeNull();
    expect(scoreOf({ symptoms, medicines: ["antihistamine"] }, { medication: true })).toBeNull();
  });
});

describe("the weeks", () => {
  test("count once four days settle whether they are frequent, and any other week ends a run", () => {
    const entries = [
      ...logged("2026-05-03", "2026-05-09"),
      ...logged("2026-05-13", "2026-05-15"),
      ...logged("2026-05-16", "2026-05-19", { severity: 0 }),
      ...logged("2026-05-23", "2026-06-06"),
      ...logged("2026-06-10", "2026-06-12"),
      ...logged("2026-06-17", TODAY),
    ];
    const { pattern } = reportOf({ entries });
    expect(pattern.weeks.map(({ symptomDays }) => symptomDays)).toEqual([3, 4, 3, 4, 7, 4, 3, 7, 7]);
    expect(pattern.weeks.map(({ isFrequent }) => isFrequent)).toEqual([
      null,
      true,
      false,
      true,
      true,
      true,
      null,
      true,
      true,
    ]);
    expect(pattern).toMatchObject({
      wholeWeeks: 8,
      known: { weeks: 7, daysLogged: 40 },
      daysPerWeek: { value: 36 / 7, isMinimum: true },
      longestRun: { weeks: 3, from: "2026-05-20", to: "2026-06-09" },
    });
  });

  test("end on the last day, so that seven days are one week and a week cut short does not lower the mean", () => {
    for (const days of [7, 30])
      expect(reportOf({ entries: logged("2026-05-01", TODAY), days }).pattern.daysPerWeek).toEqual({
        value: 7,
        isMinimum: false,
      });
  });

  test("give no mean for several from one", () => {
    expect(reportOf({ entries: logged("2026-06-24", TODAY), days: 90 }).pattern.daysPerWeek).toBeNull();
  });
});

describe("the year before", () => {
  const entries = [...logged("2024-01-01", "2025-07-01", { severity: 4 }), ...logged("2025-07-02", TODAY)];

  test("is the same weeks, 52 weeks earlier, and only those are read for it", () => {
    const { years } = reportOf({ entries, days: 30 });
    expect(years.earlier).toMatchObject({
      period: { from: "2025-06-02", to: "2025-07-01" },
      figures: { meanSeverity: { value: 4, of: 30 } },
    });
    expect(daysNeeded({ days: 30, today: TODAY }).yearBefore).toEqual({ from: "2025-06-02", to: "2025-07-02" });
  });

  test("stands beside the last 52 weeks of a longer period", () => {
    const { later, earlier } = reportOf({ entries }).years;
    expect([later.figures.meanSeverity, earlier.figures.meanSeverity]).toEqual([
      { value: 2, of: 364 },
      { value: 4, of: 364 },
    ]);
  });

  test("is absent without an entry in those weeks", () => {
    expect(reportOf({ entries: logged("2025-07-02", TODAY), days: 30 }).years).toBeNull();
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
    expect(monthsOf(report)[0]()).toMatchObject({
      span: { from: "2026-05-30", to: "2026-05-31" },
      levels: { grass: { value: 2, source: "estimate" }, tree: null },
    });
  });
});
