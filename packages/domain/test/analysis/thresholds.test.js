import { afterEach, describe, expect, test, vi } from "vitest";
import { analyse } from "../../src/analysis";
import { analysed, dayAt, diaryOf, findingOn, times } from "./diaries";

// The model's figures are set by hand here, so that each threshold can be tried from both sides.
const forced = vi.hoisted(() => ({}));
vi.mock("../../src/analysis/model", async (original) => {
  const { fitModel } = await original();
  return {
    *fitModel(...args) {
      const model = yield* fitModel(...args);
      return forced.support === undefined ? model : { ...model, support: () => forced.support };
    },
  };
});
vi.mock("../../src/analysis/treatment-odds", () => ({
  *treatmentLogOdds() {
    yield;
    return Math.log(forced.odds);
  },
}));
afterEach(() => delete forced.support);

function withSupport(support, days) {
  forced.support = support;
  return analysed(days);
}

describe("an allergen", () => {
  const days = (day = {}) =>
    times(60, (n) => (n % 4 ? { severity: 1, grass: 0, ...day } : { severity: 3, grass: 8, ...day }));

  test.each([
    [0.699, "hint"],
    [0.7, "likely"],
    [0.969, "likely"],
    [0.97, "strong"],
  ])("with a probability of %d is %s", (support, verdict) => {
    expect(withSupport(support, days()).findings).toMatchObject([{ verdict }]);
  });

  test.each([
    [29, "likely"],
    [30, "strong"],
  ])("with readings on %i of many days is %s", (count, verdict) => {
    const rest = times(100, { severity: 1 });
    expect(withSupport(1, [...days().slice(0, count), ...rest]).findings).toMatchObject([{ verdict }]);
  });

  test.each([
    [7, "hint"],
    [8, "strong"],
  ])("seen in one run of %i days is %s", (run, verdict) => {
    const once = times(40, (n) => (n >= 10 && n < 10 + run ? { severity: 4, grass: 8 } : { severity: 1, grass: 0 }));
    expect(withSupport(1, once).findings).toMatchObject([{ verdict }]);
  });

  test.each([
    [0.099, 7, "noSign"],
    [0.1, 7, "unclear"],
    [0, 6, "unclear"],
    [0, 1, "unclear"],
    [0, 0, "neverHigh"],
  ])("with a probability of %d and %i raised days reads %s", (support, raised, verdict) => {
    const level = times(40, (n) => ({ severity: 1, grass: n < raised ? 3.1 : 3 }));
    expect(withSupport(support, level).sensitivities).toMatchObject([{ verdict }]);
  });

  /** Twenty grass days, of which `worse` are a point worse than the rest. */
  const slightly = (worse) =>
    times(80, (n) => (n % 4 ? { severity: 1, grass: 0 } : { severity: n < 4 * worse ? 2 : 1, grass: 8 }));

  test.each([
    [0.809, 10, 0],
    [0.81, 10, 1],
    [1, 3, 0],
    [1, 4, 1],
  ])("that the rule misses, at %d with %i worse days, is listed %i times", (support, worse, count) => {
    expect(withSupport(support, slightly(worse)).maskedFindings).toHaveLength(count);
  });

  test.each([
    [5, 0],
    [7, 1],
  ])("that adds %i tenths of a point for years is backed %i times", (tenths, count) => {
    const day = (n) => {
      const grass = n % 100 < 50 ? 10 : 0;
      return { grass, severity: 1 + Number(grass > 0 && (n * 3) % 10 < tenths) };
    };
    expect(analysed(times(1000, day)).maskedFindings).toHaveLength(count);
  });
});

describe("a tag's test", () => {
  const answered = (yesDays) =>
    times(40, (n) =>
      n % 4 === 0 && n < 4 * yesDays
        ? { severity: 4, answers: { Cat: true } }
        : { severity: 1, answers: { Cat: false } },
    );

  test.each([
    [0.749, 5, "unclear"],
    [0.75, 5, "likely"],
    [0.969, 5, "likely"],
    [0.97, 5, "strong"],
    [1, 2, "unclear"],
    [1, 3, "strong"],
    [0.1, 5, "unclear"],
    [0.099, 5, "noSign"],
    [0, 4, "unclear"],
  ])("with a probability of %d and %i yes days reads %s, as its finding does", (support, yesDays, verdict) => {
    const analysis = withSupport(support, answered(yesDays));
    expect(analysis.tagTests).toMatchObject([{ verdict }]);
    expect(findingOn(analysis, "Cat")?.verdict).toBe(yesDays < 3 ? undefined : verdict);
  });
});

describe("a treatment", () => {
  /** `fall` is in tenths of a point. */
  function verdictOf({ odds = 1, before = 20, during = 20, fall = 0, idle = 0, kind = "remedy" }) {
    forced.odds = odds;
    const days = [...times(before, { severity: 3 }), ...times(during, (n) => ({ severity: n % 10 < fall ? 2 : 3 }))];
    const course = { from: dayAt(before), until: null };
    const treatments =
      kind === "remedy"
        ? { remedies: [{ id: "r", label: "Covers", ...course }] }
        : { medicines: [{ id: "m", name: "Spray", kind: "nasalSteroid", courses: [course] }] };
    return analyse({ ...diaryOf(days), ...treatments }, dayAt(days.length + idle)).treatments[0].verdict;
  }

  test.each([
    [{ odds: 5.99, fall: 10 }, "unclear"],
    [{ odds: 6, fall: 10 }, "helped"],
    [{ odds: 1 / 5.99 }, "unclear"],
    [{ odds: 1 / 6 }, "noSign"],
    [{ odds: 0.001, kind: "medicine" }, "unclear"],
    [{ odds: 0.001, fall: 4 }, "noSign"],
    [{ odds: 0.001, fall: 5 }, "unclear"],
    [{ odds: 100, fall: 10, before: 13 }, "unclear"],
    [{ odds: 100, fall: 10, before: 14 }, "helped"],
    [{ odds: 100, fall: 10, during: 13 }, "tooEarly"],
    [{ odds: 100, fall: 10, during: 14 }, "helped"],
    [{ during: 5, idle: 54 }, "tooEarly"],
    [{ during: 5, idle: 55 }, "unclear"],
  ])("with %j reads %s", (setting, verdict) => {
    expect(verdictOf(setting)).toBe(verdict);
  });

  test.each([
    [{ first: [3], second: [2, 1] }, "helped"],
    [{ first: [3], second: [2, 1, 2, 1, 2] }, "unclear"],
    [{ first: [5], second: [3] }, "helped"],
    [{ first: [4], second: [3, 2] }, "unclear"],
    [{ first: [4], second: [2], length: 21 }, "helped"],
    [{ first: [4], second: [2], length: 20 }, "unclear"],
    [{ first: [4], second: [2], source: "measured" }, "unclear"],
  ])("with even odds and the seasons %j reads %s", ({ first, second, length = 60, source = "estimate" }, verdict) => {
    forced.odds = 1;
    function day(n) {
      const [at, pattern] = [(n % 365) - 60, n < 365 ? first : second];
      if (at < 0 || at >= 60) return { source, severity: 0 };
      return { source, severity: n < 365 || at < length ? pattern[at % pattern.length] : undefined };
    }
    const remedies = [{ id: "r", label: "Filter", from: dayAt(250), until: null }];
    expect(analyse({ ...diaryOf(times(550, day)), remedies }, dayAt(550)).treatments).toMatchObject([{ verdict }]);
  });

  test("whose season was milder, but not beyond doubt, is not put down to a passing spell", () => {
    forced.odds = 3;
    const days = times(550, (n) => ({ severity: n % 365 >= 60 && n % 365 < 120 ? (n < 365 ? 4 : 2) : 0 }));
    const remedies = [{ id: "r", label: "Filter", from: dayAt(250), until: null }];
    expect(analyse({ ...diaryOf(days), remedies }, dayAt(550)).treatments).toMatchObject([{ reason: "milderSeason" }]);
  });
});
