import { isOneOf, POLLEN_TYPES, type PollenType } from "../../vocabulary";
import { type BriefDay, type BriefInput, hadFactor, isEstimated, levelsOf, riskOn, typicalLevelsOf } from "./days";

/** The backed findings worth a word: those that today meets, or else the strongest tags, which the person can avoid. */
function patternFor(today: BriefDay | undefined, findings: BriefInput["findings"]) {
  for (const side of ["worse", "better"] as const) {
    const met = findings[side].filter((factor) => today && hadFactor(today, factor));
    if (met.length > 0) return { side, factors: met.slice(0, 2), today: true };
  }
  const tags = findings.worse.filter(({ kind }) => kind === "tag");
  return tags.length > 0 ? { side: "worse" as const, factors: tags.slice(0, 2), today: false } : null;
}

function weatherMovingPollen(today: BriefDay) {
  const { precipMm, windKph } = today.conditions ?? {};
  if (precipMm && hadFactor(today, { kind: "condition", name: "rain>1" }))
    return { quantity: "rain" as const, amount: precipMm };
  if (windKph && hadFactor(today, { kind: "condition", name: "wind>20" }))
    return { quantity: "wind" as const, amount: windKph };
  return null;
}

export function morningFacts({ days, sensitivities, allergens, outlook, findings }: BriefInput) {
  const at = (offset: number) => days.find((day) => day.offset === offset);
  const today = at(0);
  const conditions = today?.conditions;
  const [risk, tomorrow] = [riskOn(today, sensitivities), riskOn(at(1), sensitivities)];
  const pollenMatters = risk && risk.band !== "low" && risk.driver !== "mould" && isOneOf(POLLEN_TYPES, risk.driver);
  const [latest] = days
    .flatMap(({ offset, severity }) => (offset <= 0 && severity !== null ? { offset, severity } : []))
    .slice(-1);
  const known = allergens.filter((type) => conditions && !isEstimated(conditions, type));
  const pattern = patternFor(today, findings);
  const isInSeason = (type: PollenType) => (conditions?.pollen[type] ?? 0) > 0;
  const seasons = findings.seasons.filter(isInSeason);

  return {
    risk,
    isUnsure: sensitivities.length === 0,
    levels: conditions ? levelsOf(conditions, known) : [],
    typicalLevels: conditions ? typicalLevelsOf(conditions, allergens) : [],
    poorAir: today && hadFactor(today, { kind: "condition", name: "aqi>100" }) ? (conditions?.aqi ?? null) : null,
    weather: today && pollenMatters ? weatherMovingPollen(today) : null,
    outlook,
    latest: latest ?? null,
    pattern,
    seasons,
    /** Tomorrow's band, if it is forecast to be another. */
    tomorrow: tomorrow && !tomorrow.estimated && tomorrow.band !== risk?.band ? tomorrow.band : null,
    usesDiary: outlook !== null || latest !== undefined || pattern !== null || seasons.length > 0,
  };
}

export type MorningFacts = ReturnType<typeof morningFacts>;
