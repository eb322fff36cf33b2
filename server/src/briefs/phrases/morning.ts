import type { MorningFacts } from "@allergy-diary/domain/brief";
import type { Statement, Wording } from "./wording";

export function* morningStatements(facts: MorningFacts, wording: Wording): Generator<Statement> {
  const { say, tenths } = wording;
  const { risk, outlook, latest, pattern, weather } = facts;

  // The typical levels say all that an estimated risk would, unless the air adds to it.
  if (risk && (!risk.estimated || risk.raisedByAir)) {
    const values = { band: say(`band.${risk.band}`), score: tenths(risk.score) };
    yield { text: say(risk.estimated ? "morning.estimatedRisk" : "morning.risk", values) };
  } else if (!risk && (!facts.isUnsure || facts.levels.length + facts.typicalLevels.length === 0))
    yield { text: say("morning.noRisk") };
  yield* wording.levels("morning.levels", facts.levels);
  yield* wording.levels("morning.typicalLevels", facts.typicalLevels);
  if (risk?.missing.length) yield { text: say("morning.missing", { allergens: wording.allergens(risk.missing) }) };
  if (facts.poorAir !== null) yield { text: say("morning.poorAir", { aqi: String(Math.round(facts.poorAir)) }) };
  if (weather) {
    const amount = wording.measure(weather.quantity, weather.amount);
    yield { text: say(`morning.${weather.quantity}`, { amount }), optional: true };
  }

  if (outlook !== null) yield { text: say("morning.outlook", { severity: tenths(outlook) }) };
  else if (latest) {
    const key = latest.offset === -1 ? "morning.yesterday" : "morning.latest";
    yield {
      text: say(key, { severity: String(latest.severity), when: wording.daysAgo(latest.offset) }),
      optional: true,
    };
  }
  if (pattern) {
    const key = `pattern.${pattern.side}${pattern.today ? "Today" : ""}`;
    yield { text: say(key, { days: wording.daysWith(pattern.factors) }), optional: true };
  }
  yield* wording.seasons(facts.seasons);

  if (risk?.band === "high" || risk?.band === "veryHigh") {
    const source = risk.driver === "mould" || risk.driver === "dustMite" ? risk.driver : "pollen";
    yield { text: say(`tip.${source}`), optional: true };
  }
  if (facts.tomorrow) yield { text: say("morning.tomorrow", { band: say(`band.${facts.tomorrow}`) }), optional: true };
  if (!facts.usesDiary) yield { text: say("conditionsOnly") };
}
