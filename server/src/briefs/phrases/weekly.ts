import type { WeeklyFacts } from "@allergy-diary/domain/brief";
import type { Statement, Wording } from "./wording";

function* symptomStatements(facts: WeeklyFacts, wording: Wording): Generator<Statement> {
  const { say, tenths, weekdays } = wording;
  const { average, trend, course, hardest } = facts;
  if (average === null) {
    if (facts.usesDiary) yield { text: say("weekly.unlogged") };
    return;
  }
  if (facts.weekdays.length === 1) {
    yield { text: say("weekly.single", { day: weekdays(facts.weekdays), severity: String(average) }) };
    return;
  }

  yield { text: say("weekly.average", { days: String(facts.weekdays.length), severity: tenths(average) }) };
  if (trend) yield { text: say(`weekly.trend.${trend.side}`, { severity: tenths(trend.before) }) };
  else if (course) yield { text: say(`weekly.course.${course}`) };
  if (hardest) {
    const values = { days: weekdays(hardest.weekdays), severity: String(hardest.severity) };
    yield { text: say("weekly.hardest", values), optional: true };
  }
}

function* linedUpStatements({ linedUp }: WeeklyFacts, wording: Wording): Generator<Statement> {
  const { say } = wording;
  for (const side of ["worse", "better"] as const) {
    const factor = linedUp[side];
    if (factor) yield { text: say(`weekly.linedUp.${side}`, { days: wording.daysWith([factor]) }) };
  }
  if (linedUp.worse || linedUp.better) yield { text: say("weekly.chance") };
}

function* riskStatements({ peak, average, isUnsure }: WeeklyFacts, wording: Wording): Generator<Statement> {
  const { say } = wording;
  const optional = average !== null;
  if (!peak) yield { text: say("weekly.noRisk"), optional };
  else if (peak.estimated) yield* wording.levels("morning.typicalLevels", peak.typicalLevels);
  else if (peak.band === "low" && !isUnsure) yield { text: say("weekly.calm"), optional };
  else {
    const [day, allergen] = [wording.weekdays([peak.weekday]), wording.allergens([peak.driver])];
    yield {
      text: say(isUnsure ? "weekly.highest" : "weekly.peak", { score: wording.tenths(peak.score), day, allergen }),
      optional,
    };
  }
}

export function* weeklyStatements(facts: WeeklyFacts, wording: Wording): Generator<Statement> {
  yield* symptomStatements(facts, wording);
  yield* riskStatements(facts, wording);
  yield* linedUpStatements(facts, wording);
  if (facts.pattern.length > 0)
    yield { text: wording.say("pattern.worse", { days: wording.daysWith(facts.pattern) }), optional: true };
  yield* wording.seasons(facts.seasons);
  if (!facts.usesDiary) yield { text: wording.say("conditionsOnly") };
}
