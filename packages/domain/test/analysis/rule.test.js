import { describe, expect, test } from "vitest";
import { analyse, factorName, parseFactor, unlockDay } from "../../src/analysis";
import { analysed, conditionsOn, dayAt, diaryOf, entryOn, times } from "./diaries";

const factors = (findings) => findings.map(({ factor }) => factor);

describe("unlocking", () => {
  test.each([
    [10, 14, { unlocked: true, daysNeeded: 0, entriesNeeded: 0, progress: 1 }],
    [10, 13, { unlocked: false, daysNeeded: 1, entriesNeeded: 0 }],
    [9, 20, { unlocked: false, daysNeeded: 0, entriesNeeded: 1, findings: [], outlook: [] }],
    [0, 20, { unlocked: false, daysNeeded: 14, entriesNeeded: 10, progress: 0, span: null }],
  ])("%i entries, the first %i days old", (entries, age, expected) => {
    expect(analyse(diaryOf(times(entries, { severity: 2 })), dayAt(age))).toMatchObject(expected);
  });

  test("counts entries, not days", () => {
    const entries = times(10, (n) => entryOn(0, 2, { id: `entry-${n}` }));
    expect(analyse({ ...diaryOf([]), entries }, dayAt(14))).toMatchObject({ unlocked: true, span: { days: 1 } });
  });

  test("knows the day on which waiting is enough", () => {
    const waitingWith = (entries) => unlockDay(analyse(diaryOf(times(entries, { severity: 2 })), dayAt(11)), dayAt(11));
    expect([waitingWith(10), waitingWith(9)]).toEqual([dayAt(14), null]);
  });
});

describe("the rule", () => {
  const withCat = (severities) => severities.map((severity) => ({ severity, tags: ["Cat"] }));
  const without = (severities) => severities.map((severity) => ({ severity }));

  test("flags a difference of exactly 1, even between means that floats cannot hold", () => {
    const { findings } = analysed([...withCat([1, 1, 2]), ...without([0, 0, 1, 0, 0, 1, 0, 0, 1])]);
    expect(findings).toMatchObject([{ kind: "tag", factor: "Cat", effect: 1, daysWith: 3, daysWithout: 9 }]);
  });

  test("leaves out a smaller difference, and names it as the closest", () => {
    const { findings, coverage } = analysed([...withCat([2, 2, 2, 1]), ...without(times(8, 1))]);
    expect(findings).toEqual([]);
    expect(coverage).toMatchObject({ compared: 1, closest: { factor: "Cat", effect: 0.75 } });
  });

  test("needs three days on each side", () => {
    expect(analysed([...withCat([5, 5]), ...without(times(10, 0))]).findings).toEqual([]);
    expect(analysed([...withCat(times(10, 5)), ...without([0, 0])]).findings).toEqual([]);
  });

  test("takes a day's highest severity and all of its tags", () => {
    const diary = diaryOf([...withCat([0, 0, 0]), ...without(times(9, 1))]);
    diary.entries.push(...times(3, (n) => entryOn(n, 4, { id: `again-${n}` })));
    expect(analyse(diary, dayAt(14)).findings).toMatchObject([{ meanWith: 4, meanWithout: 1, daysWith: 3 }]);
  });

  test("puts a day without a reading, or without an entry, in neither group", () => {
    const { findings } = analysed([
      ...times(4, { severity: 4, grass: 7 }),
      ...times(5, { severity: 1, grass: 0 }),
      ...times(3, { severity: 5, grass: null }),
      ...times(3, { grass: 9 }),
    ]);
    expect(findings).toMatchObject([{ effect: 3, daysWith: 4, daysWithout: 5 }]);
  });

  test("lists a family once, by its clearest threshold; a reading at the limit is not above it", () => {
    const days = [
      ...times(5, { severity: 4, grass: 8 }),
      ...times(5, { severity: 1, grass: 6 }),
      ...times(5, { severity: 1, grass: 1 }),
    ];
    expect(analysed(days).findings).toMatchObject([{ factor: "grass>6", daysWith: 5 }]);
  });

  test("keeps better days apart", () => {
    const { findings, betterDays } = analysed(
      times(40, (n) => (n % 5 ? { severity: 3, precipMm: 0 } : { severity: 1, precipMm: 6 })),
    );
    expect(findings).toEqual([]);
    expect(betterDays).toMatchObject([{ factor: "rain>1", effect: -2, evidence: "strong" }]);
  });

  test("a tag named like a family is a finding of its own", () => {
    const days = times(20, (n) => (n % 4 ? { severity: 1, grass: 0 } : { severity: 4, grass: 5, tags: ["grass"] }));
    expect(factors(analysed(days).findings).sort()).toEqual(["grass", "grass>3"]);
  });
});

describe("estimates", () => {
  const season = (source, length) =>
    times(length, (n) =>
      n % 10 < 4
        ? { severity: 4, grass: 8, humidityPct: 80, source }
        : { severity: 1, grass: 1, humidityPct: 50, source },
    );

  test("estimated pollen is likely at most, and estimated weather nothing", () => {
    const { findings, coverage } = analysed(season("estimate", 200));
    expect(findings).toMatchObject([
      { factor: "grass>3", estimated: true, evidence: "likely", detail: { nextStep: "realReadings" } },
    ]);
    expect(coverage.weatherOnlyEstimated).toBe(true);
  });

  test("a few estimated days do not weaken a finding from real readings", () => {
    const days = [...season("estimate", 5), ...season("measured", 60)].map((day) => ({ ...day, humidityPct: null }));
    expect(analysed(days).findings).toMatchObject([
      { estimated: false, evidence: "strong", daysWith: 24, daysWithout: 36 },
    ]);
  });

  test("a few real readings do not make a season's finding a measured one", () => {
    const real = [3, 2, 2, 1, 1, 2].map((severity, n) => ({ severity, grass: n < 3 ? 3.1 : 2.9 }));
    expect(analysed([...season("estimate", 200), ...real]).findings).toMatchObject([
      { estimated: true, evidence: "likely" },
    ]);
  });
});

describe("a day's place", () => {
  const SEVILLE = { lat: 37.4, lon: -6 };
  const atHome = () => diaryOf(times(16, (n) => ({ severity: n < 4 ? 4 : 1, grass: 0 })));
  const highInSeville = times(16, (n) => conditionsOn(n, { grass: 9, ...SEVILLE }));

  test("is where the person logged, else home", () => {
    const diary = atHome();
    diary.conditions.push(...highInSeville);
    diary.entries.slice(0, 4).forEach((entry) => Object.assign(entry, SEVILLE));
    expect(analyse(diary, dayAt(16)).findings).toMatchObject([{ effect: 3, daysWith: 4, daysWithout: 12 }]);
  });

  test("stays the old home after a move", () => {
    const diary = atHome();
    diary.conditions.push(...highInSeville);
    diary.profile.pastHomes = [{ until: dayAt(4), ...SEVILLE }];
    expect(analyse(diary, dayAt(16)).findings).toMatchObject([{ effect: 3, daysWith: 4, daysWithout: 12 }]);
  });

  test("an entry at 00:30 in Singapore belongs to that day, even where it is still the day before", () => {
    const diary = diaryOf(times(15, (n) => ({ severity: n < 12 ? 1 : 4, grass: n < 12 ? 0 : 8 })));
    diary.entries[14].loggedAt = `${dayAt(14)}T00:30:00+08:00`;
    diary.entries.push(entryOn(-5, 1));
    const { findings, span } = analyse(diary, dayAt(13));
    expect([span.to, findings[0].daysWith]).toEqual([dayAt(14), 3]);
  });
});

test("factors are parsed and named", () => {
  const key = (name) => name;
  expect(parseFactor("humidity<40")).toEqual({ family: "humidity", sign: "<", limit: 40 });
  expect(factorName({ kind: "condition", factor: "grass>6" }, key)).toBe("insights:factor.grass>6");
  expect(factorName({ kind: "tag", factor: "Pets", defaultTag: "pets" }, key)).toBe("common:defaultTag.pets");
  expect(factorName({ kind: "tag", factor: "a:b.c", defaultTag: null }, key)).toBe("a:b.c");
});
