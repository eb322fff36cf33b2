import { describe, expect, test } from "vitest";
import { KINDS, simulateOutcomes } from "../../../../tools/src/accuracy";
import {
  foldSubjects,
  isBacked,
  openingOf,
  shownFigures,
  subjectOf,
  subjectsOf,
  worseFindings,
} from "../../src/analysis";
import { analysed, times } from "./diaries";

const fall = (earlier, later) => shownFigures({ meanWith: earlier.mean, meanWithout: later.mean }).effect;

describe.each(KINDS)("over simulated %s diaries", (kind) => {
  const analyses = simulateOutcomes(kind, kind === "years" || kind === "medicine" ? 15 : 50, 7)
    .map(({ analysis }) => analysis)
    .filter(({ unlocked }) => unlocked);

  test("each allergen and tag is listed once, and has one verdict wherever it is named", () => {
    for (const analysis of analyses) {
      const subjects = subjectsOf(analysis);
      const { shown, folded } = foldSubjects(subjects);
      expect([...shown, ...folded].map(({ key }) => key).sort()).toEqual(
        [...new Set(subjects.map(({ key }) => key))].sort(),
      );
      expect(shown.map(({ verdict }) => verdict)).not.toContain("hint");
      const named = [
        ...[...worseFindings(analysis), ...analysis.tagTests].map((part) => [subjectOf(part), part.verdict]),
        ...analysis.betterDays.filter(({ tagId }) => tagId).map((part) => [subjectOf(part), part.verdict]),
        ...analysis.sensitivities.map(({ sensitivity, verdict }) => [sensitivity, verdict]),
      ];
      for (const [key, verdict] of named) expect(subjects.find((subject) => subject.key === key).verdict).toBe(verdict);
      for (const { finding, test } of subjects.filter(({ key }) => key.startsWith("tag:")))
        expect(Boolean(finding && isBacked(finding))).toBe(test?.result === "backed");
    }
  });

  test("the opening has two or three sentences, and says of each subject what its row does", () => {
    for (const analysis of analyses) {
      const opening = openingOf(analysis);
      const verdictOf = (factor) => subjectsOf(analysis).find(({ key }) => key === subjectOf(factor))?.verdict;
      const said = Object.fromEntries(opening.map((statement) => [statement.kind, statement]));
      expect([2, 3]).toContain(opening.length);
      expect("triggers" in said).toBe(worseFindings(analysis).some(isBacked));
      for (const finding of said.triggers?.findings ?? []) expect(["likely", "strong"]).toContain(verdictOf(finding));
      if (said.worthATest) expect(verdictOf(said.worthATest.finding)).toBe("worthATest");
      if (said.closest) expect([undefined, "unclear"]).toContain(verdictOf(said.closest.closest));
    }
  });

  test("a treatment's reason fits the figures beside it", () => {
    for (const { kind, verdict, reason, before, during, likeDays } of analyses.flatMap(
      ({ treatments }) => treatments,
    )) {
      if (reason.startsWith("few")) continue;
      const shown = likeDays ? fall(likeDays.earlier, likeDays.later) : fall(before, during);
      if (["better", "otherChange", "spellPassed", "milderSeason"].includes(reason)) expect(shown).toBeGreaterThan(0);
      if (verdict === "noSign") expect([kind, Math.max(shown, fall(before, during)) < 0.5]).toEqual(["remedy", true]);
    }
  });
});

test("day 14 with no finding still says how the days went, how they changed, and why nothing stands out", () => {
  const days = times(14, (n) => ({
    severity: n < 7 ? 3 : 1,
    grass: 1,
    symptoms: n < 7 ? { sneezing: 2, cough: 0 } : {},
  }));
  expect(openingOf(analysed(days))).toMatchObject([
    { kind: "lately", lately: { days: 14, badDays: 7, symptoms: ["sneezing"] } },
    { kind: "weeks", weeks: { last: 1, before: 19 / 7 } },
    { kind: "nothing", why: "fewCompared" },
  ]);
});

test.each([
  ["2026-03-15", "2026-04-15", false],
  ["2026-03-08", "2026-04-22", false],
  ["2026-03-07", "2026-04-15", true],
  ["2026-04-07", "2026-04-23", true],
])("days compared from %s to %s lie beyond a season of 15 March to 15 April: %s", (from, to, isBeyondSeason) => {
  const analysis = {
    ...analysed(times(20, () => ({ severity: 1 }))),
    today: "2026-07-01",
    seasons: [{ from: "2026-03-15", to: "2026-04-15" }],
    yearOnYear: [{ later: { from, to } }],
  };
  expect(openingOf(analysis)[0]).toMatchObject({ kind: "years", isBeyondSeason });
});
