import { describe, expect, test } from "vitest";
import { countMisdated, daysToRead } from "../../src/report";
import { monthsOf } from "../../src/report/months";
import { chosenPeriod, wholePeriod } from "../../src/report/period";
import { conditions, entry, logged, medicine, reportOf, TODAY } from "./examples";

describe("the period", () => {
  const entries = [entry("2026-06-23"), entry("2026-06-24"), entry("2026-01-05")];

  test("7 days is today and the six before", () => {
    expect(reportOf({ entries, days: 7 }).period).toEqual({ from: "2026-06-24", to: TODAY });
    expect(reportOf({ entries, days: 7 }).entries.map(({ day }) => day)).toEqual(["2026-06-24"]);
  });

  test("the whole diary starts with its first entry", () => {
    expect(wholePeriod(entries, TODAY)).toEqual({ from: "2026-01-05", to: TODAY });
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

  test("leaves a stray entry of 1999 out of the whole diary, but not out of chosen dates or a diary that old", () => {
    const kept = logged("2026-04-13", TODAY);
    const stray = [entry("1999-06-26"), ...kept];
    expect(reportOf({ entries: stray })).toMatchObject({
      period: { from: "2026-04-13" },
      analysis: { span: { from: "2026-04-13" } },
    });
    expect(countMisdated(stray, TODAY)).toBe(1);
    expect(reportOf({ entries: stray, days: { from: "1999-01-01", to: TODAY } }).entries).toHaveLength(80);
    for (const old of [logged("1999-06-26", "1999-07-10"), [entry("2024-06-26")]])
      expect(countMisdated([...old, ...kept], TODAY)).toBe(0);
  });

  test("of 12 months starts no earlier than the diary does", () => {
    const from = (first) => reportOf({ entries: [entry(first), entry(TODAY)], days: "year" }).period.from;
    expect([from("2026-05-01"), from("2025-09-01"), from("2025-07-01")]).toEqual([
      "2026-01-01",
      "2025-09-01",
      "2025-07-01",
    ]);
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
  const { figures, treatments } = reportOf({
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

  test("count a yes against all the logged days, and know how many of them say", () => {
    expect(figures.symptoms.sneezing).toEqual({ days: 2, said: 3, of: 4, mean: { value: null, of: 2 } });
    expect(figures.wheeze).toEqual({ days: 1, said: 2, of: 4, lastDay: "2026-06-01" });
    expect(figures.symptoms.cough).toMatchObject({ days: 0, said: 0, of: 4 });
    expect(figures).toMatchObject({
      asNeeded: { days: 2, said: 3, of: 4 },
      affected: { days: 1, said: 2, of: 4 },
      impact: { sleep: { days: 1, said: 2 }, work: { days: 1, said: 2 }, activities: { days: 0, said: 2 } },
    });
    expect(treatments.asNeeded).toMatchObject([{ medicine: { id: "a" }, count: { days: 1, said: 2, of: 4 } }]);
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

describe("the longest run", () => {
  test("is of whole weeks with four symptom days, counted back from the last day", () => {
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
    expect(pattern).toMatchObject({
      longestRun: { weeks: 3, from: "2026-05-20", to: "2026-06-09" },
      mayBeLonger: true,
    });
  });

  test("is exact where no blank day could lengthen it", () => {
    expect(reportOf({ entries: logged("2026-05-01", TODAY), days: 30 }).pattern).toMatchObject({
      longestRun: { weeks: 4 },
      mayBeLonger: false,
    });
  });
});

describe("the year before", () => {
  const entries = [...logged("2024-01-01", "2025-06-30", { severity: 4 }), ...logged("2025-07-01", TODAY)];
  const means = ({ comparisons }) =>
    comparisons.flatMap(({ earlier, later }) => [earlier, later].map(({ figures }) => figures.meanSeverity));

  test("is the same dates a year earlier, and only those are read for it", () => {
    const report = reportOf({ entries, days: 30, wholeDiary: true });
    expect(report.comparisons[0].earlier.period).toEqual({ from: "2025-06-01", to: "2025-06-30" });
    expect(means(report)).toEqual([
      { value: 4, of: 30 },
      { value: 2, of: 30 },
    ]);
    expect(daysToRead({ days: 30, today: TODAY, wholeDiary: true }, report.analysis).from).toBe("2025-06-01");
    expect(daysToRead({ days: 30, today: TODAY }, null).from).toBe("2026-06-01");
  });

  test("stands beside the last 12 months of a longer period", () => {
    expect(means(reportOf({ entries }))).toEqual([
      { value: 4, of: 365 },
      { value: 2, of: 365 },
    ]);
  });

  test("takes only the dates that both years logged without a cold", () => {
    const sparse = [
      ...logged("2025-06-01", "2025-06-20", { severity: 4 }),
      ...logged("2026-06-01", "2026-06-04", { severity: 5, ill: true }),
      ...logged("2026-06-05", "2026-06-20"),
      ...logged("2026-06-21", TODAY, { severity: 0 }),
    ];
    expect(means(reportOf({ entries: sparse, days: 30, wholeDiary: true }))).toEqual([
      { value: 4, of: 16 },
      { value: 2, of: 16 },
    ]);
  });

  test("is absent without the whole diary, and with too few like days", () => {
    expect(reportOf({ entries, days: 30 }).comparisons).toEqual([]);
    expect(reportOf({ entries: logged("2025-06-20", TODAY), days: 30, wholeDiary: true }).comparisons).toEqual([]);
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
