import { expect, test } from "vitest";
import { sampleProfile, seededRandom } from "../../../../tools/src/simulation";
import { DEFAULT_TAGS } from "../../src";
import { analyse, suggestedTag, switchTest } from "../../src/analysis";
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
    { factor: "Cat", result: "backed", daysYes: 10, daysNo: 30, answersNeeded: 0 },
  ]);
  expect(findingOn(analysis, "Cat")).toMatchObject({ evidence: "strong", tested: true });
});

test("answers clear a blamed suspect, which the rule still lists", () => {
  const analysis = analysed(tested(140, { effect: 0, from: 100 }));
  expect(analysis.tagTests).toMatchObject([{ result: "noSign" }]);
  expect(findingOn(analysis, "Cat")).toMatchObject({ whyHint: "testNoSign", verdict: "noSign" });
});

test("an innocent suspect is seldom backed", () => {
  const results = times(100, (seed) => analysed(tested(30, { effect: 0, seed })).tagTests[0].result);
  expect(results.filter((result) => result === "backed").length).toBeLessThanOrEqual(3);
});

test("two yes days are no result, however bad they were", () => {
  const days = times(22, (n) => ({ severity: n % 11 === 5 ? 5 : n % 2, answers: { Cat: n % 11 === 5 } }));
  const { tagTests, maskedFindings } = analysed(days);
  expect(tagTests).toMatchObject([{ result: "unclear" }]);
  expect(maskedFindings).toEqual([]);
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
  expect(progressAfter(0)).toMatchObject({ running: true, result: "unclear", comparison: null, answersNeeded: 20 });
  expect(progressAfter(8)).toMatchObject({ result: "unclear", daysYes: 2, daysNo: 6, answersNeeded: 15 });
});

test("a suspect that is there every day cannot be tested, and the result says so", () => {
  const { tagTests } = analysed(times(30, (n) => ({ severity: n % 4, answers: { Cat: true } })));
  expect(tagTests).toMatchObject([{ result: "unclear", oneSided: true }]);
});

test("unanswered days are no second baseline for an innocent tag that is mostly there", () => {
  const results = times(120, (seed) => {
    const random = seededRandom(seed);
    const noise = wander(random, 0.4, 0.7);
    const day = (n) => ({ severity: toSeverity(2.5 + noise()), answers: n >= 70 ? { Cat: random() < 0.8 } : {} });
    return analysed(times(100, day)).tagTests[0].result;
  });
  expect(results.filter((result) => result === "backed").length).toBeLessThanOrEqual(2);
});

test("a single answer raises no hint", () => {
  const days = times(60, (n) => (n % 4 ? { severity: 2 } : { severity: 4, tags: ["Cat"] }));
  days[56].answers = { Cat: true };
  expect(findingOn(analysed(days), "Cat")).toMatchObject({ evidence: "hint", verdict: "unclear" });
});

test("a tag with a test is never named as the closest", () => {
  const days = times(60, (n) => ({ severity: n % 6 < 2 ? 2 : 1, tags: n % 6 < 3 ? ["Cat"] : [] }));
  expect(analysed(days).coverage.closest).toMatchObject({ factor: "Cat" });
  days[59].answers = { Cat: false };
  expect(analysed(days).coverage.closest).toBeNull();
});

test("stopping, replacing and resuming a test keeps the days on which it ran", () => {
  const steps = [
    ["cat", 0],
    ["cat", 3],
    ["gym", 10],
    ["cat", 10],
    [null, 15],
    ["cat", 20],
  ];
  const after = steps.reduce((tests, [tagId, day]) => switchTest(tests, tagId, dayAt(day)), sampleProfile());
  expect(after).toEqual({
    tagTest: { tagId: "cat", since: dayAt(20) },
    pastTagTests: [
      { tagId: "cat", since: dayAt(0), until: dayAt(9) },
      { tagId: "cat", since: dayAt(10), until: dayAt(14) },
    ],
  });
});

test.each([
  [{ sensitivities: ["grass"] }, "outdoors"],
  [{ sensitivities: ["grass"], tagTest: { tagId: "outdoors", since: dayAt(0) } }, "openWindow"],
  [{ sensitivities: ["dustMite"] }, "dust"],
  [{ sensitivities: [] }, "pets"],
])("the question for %j is about %s", (profile, id) => {
  const tags = DEFAULT_TAGS.map((code) => ({ id: code, label: code, isDefault: true, removed: code === "cleaning" }));
  expect(suggestedTag(sampleProfile(profile), tags).id).toBe(id);
});
