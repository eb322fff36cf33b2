import { expect, test } from "vitest";
import { seededRandom } from "../../../../tools/src/simulation";
import { analyse } from "../../src/analysis";
import { analysed, dayAt, diaryOf, findingOn, times, toSeverity, wander } from "./diaries";

/** The cat is met on one day in four. Until `from` it is ticked on bad days; after that the question is answered. */
function tested(length, { effect, from = 0, seed = 1 }) {
  const noise = wander(seededRandom(seed), 0.4, 0.8);
  return times(length, (n) => {
    const met = n % 4 === 1;
    const severity = toSeverity(1.3 + (met ? effect : 0) + noise());
    return n < from ? { severity, tags: severity >= 2 ? ["Cat"] : [] } : { severity, answers: { Cat: met } };
  });
}

test("answers make a true suspect strong, and only they count", () => {
  const analysis = analysed(tested(100, { effect: 2, from: 60 }));
  expect(analysis.tagTests).toMatchObject([
    { factor: "Cat", result: "backed", daysYes: 10, daysNo: 30, daysNeeded: 0 },
  ]);
  expect(findingOn(analysis, "Cat")).toMatchObject({ evidence: "strong", tested: true });
});

test("answers clear a blamed suspect, which the rule still lists", () => {
  const analysis = analysed(tested(140, { effect: 0, from: 100 }));
  expect(analysis.tagTests).toMatchObject([{ result: "noSign" }]);
  expect(findingOn(analysis, "Cat")).toMatchObject({ whyHint: "testNoSign", detail: { nextStep: "cleared" } });
});

test("an innocent suspect is seldom backed", () => {
  const results = times(100, (seed) => analysed(tested(30, { effect: 0, seed })).tagTests[0].result);
  expect(results.filter((result) => result === "backed").length).toBeLessThanOrEqual(3);
});

test("two yes days are no result, however bad they were", () => {
  const days = times(22, (n) => ({ severity: n % 11 === 5 ? 5 : n % 2, answers: { Cat: n % 11 === 5 } }));
  const { tagTests, maskedFindings } = analysed(days);
  expect(tagTests).toMatchObject([{ result: "unclear", pointsToIt: true }]);
  expect(maskedFindings).toMatchObject([{ evidence: "likely", daysWith: 2 }]);
});

test("a backed test that the rule misses is listed with its answered days", () => {
  const badSpring = times(150, { severity: 4 });
  const { findings, maskedFindings } = analysed([...badSpring, ...tested(60, { effect: 2 })]);
  expect(findings).toEqual([]);
  expect(maskedFindings).toMatchObject([{ factor: "Cat", mask: { days: "answered" }, daysWith: 15, daysWithout: 45 }]);
});

test("a new test shows its progress, also while the insights are locked", () => {
  const progressAfter = (days) => {
    const diary = diaryOf(tested(8, { effect: 2 }));
    diary.entries.length = days;
    diary.profile.tagTest = { tagId: "Cat", since: dayAt(0) };
    return analyse(diary, dayAt(8)).tagTests[0];
  };
  expect(progressAfter(0)).toMatchObject({ running: true, result: "unclear", comparison: null, daysNeeded: 20 });
  expect(progressAfter(8)).toMatchObject({ result: "unclear", daysYes: 2, daysNo: 6, daysNeeded: 15 });
});

test("a suspect that is there every day cannot be tested, and the result says so", () => {
  const { tagTests } = analysed(times(30, (n) => ({ severity: n % 4, answers: { Cat: true } })));
  expect(tagTests).toMatchObject([{ result: "unclear", oneSided: true }]);
});
