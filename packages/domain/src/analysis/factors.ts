import type { Conditions, Tag } from "../records";
import { defaultCodeOf } from "../tags";
import { type DefaultTag, isOneOf, POLLEN_TYPES, SENSITIVITIES } from "../vocabulary";

export const FAMILIES = [...SENSITIVITIES, "aqi", "humidity", "temp", "wind", "rain"] as const;
export type Family = (typeof FAMILIES)[number];

export const CONDITION_FACTORS = [
  "tree>3",
  "tree>6",
  "grass>3",
  "grass>6",
  "weed>3",
  "weed>6",
  "mould>3",
  "mould>6",
  "dustMite>3",
  "dustMite>6",
  "aqi>50",
  "aqi>100",
  "humidity>70",
  "humidity<40",
  "temp>25",
  "temp<5",
  "wind>20",
  "rain>1",
] as const;
export type ConditionFactor = (typeof CONDITION_FACTORS)[number];

/** Its `factor` is the tag's label. */
export interface TagFactor {
  kind: "tag";
  factor: string;
  tagId: string;
  defaultTag: DefaultTag | null;
}

/** Something that a day has or lacks. */
export type Factor = TagFactor | { kind: "condition"; factor: ConditionFactor; tagId: null; defaultTag: null };

export const tagFactor = (tag: Tag): TagFactor => ({
  kind: "tag",
  factor: tag.label,
  tagId: tag.id,
  defaultTag: defaultCodeOf(tag),
});

export interface Threshold {
  family: Family;
  sign: ">" | "<";
  limit: number;
}

export function parseFactor(factor: ConditionFactor): Threshold {
  const sign = factor.includes(">") ? ">" : "<";
  const [family, limit] = factor.split(sign);
  return { family: family as Family, sign, limit: Number(limit) };
}

export const meets = ({ sign, limit }: Threshold, reading: number) =>
  sign === ">" ? reading > limit : reading < limit;

export const tagSubject = (tagId: string) => `tag:${tagId}`;

/** The same for every threshold of a family, and never the same for a family and a tag. */
export const subjectOf = (factor: Factor) =>
  factor.kind === "tag" ? tagSubject(factor.tagId) : parseFactor(factor.factor).family;

export type FactorKey = `insights:factor.${ConditionFactor}` | `common:defaultTag.${DefaultTag}`;

/** A short name, such as "high grass pollen". A person's own tag keeps its label. */
export function factorName(factor: Factor, t: (key: FactorKey) => string) {
  if (factor.kind === "condition") return t(`insights:factor.${factor.factor}`);
  return factor.defaultTag ? t(`common:defaultTag.${factor.defaultTag}`) : factor.factor;
}

const FIELDS = {
  dustMite: "dustMiteRisk",
  aqi: "aqi",
  humidity: "humidityPct",
  temp: "tempMaxC",
  wind: "windKph",
  rain: "precipMm",
} as const;

export const sourceGroupOf = (family: Family): keyof Conditions["source"] =>
  isOneOf(POLLEN_TYPES, family) ? "pollen" : family === "aqi" ? "air" : "weather";

/** Reads one family from a day's conditions, whatever its source. */
export function readerOf(family: Family): (day: Conditions) => number | null {
  if (isOneOf(POLLEN_TYPES, family)) return (day) => day.pollen[family];
  const field = FIELDS[family];
  return (day) => day[field];
}
