import {
  CONDITION_FACTORS,
  type ConditionFactor,
  type Family,
  isBacked,
  meets,
  parseFactor,
  readerOf,
  sourceGroupOf,
} from "../../analysis";
import type { Conditions } from "../../records";
import { bandOf, levelOf, riskScore } from "../../scores";
import {
  type Band,
  BANDS,
  DEFAULT_TAGS,
  isOneOf,
  POLLEN_TYPES,
  SENSITIVITIES,
  type Sensitivity,
} from "../../vocabulary";
import { isPlaceholder } from "../placeholders";
import type { BriefFinding, BriefRequest } from "../request";

export type BriefDay = Omit<BriefRequest["days"][number], "conditions"> & { conditions: Conditions | null };

export type Factor = { kind: "condition"; name: ConditionFactor } | { kind: "tag"; name: string };

const NO_READINGS = { aqi: null, tempMaxC: null, tempMinC: null, humidityPct: null, precipMm: null, windKph: null };
// The scores take a whole record, and a request says neither where nor when.
const UNPLACED = { date: "", lat: 0, lon: 0, dominant: null, fetchedAt: "" };

/** Any other tag is free text, and is left out so that it reaches neither the model nor the brief. */
const isKnownTag = (tag: string) => isOneOf(DEFAULT_TAGS, tag) || isPlaceholder(tag);

/** The request as the facts read it: days in order and once each, and only tags and findings that can be named. */
export function readRequest(request: BriefRequest) {
  const days = [...new Map(request.days.map((day) => [day.offset, day])).values()]
    .sort((a, b) => a.offset - b.offset)
    .map(({ tags, conditions, ...day }): BriefDay => ({
      ...day,
      tags: tags.filter(isKnownTag),
      conditions: conditions && { ...UNPLACED, ...NO_READINGS, dustMiteRisk: null, ...conditions },
    }));

  const backed = (request.findings ?? []).filter(isBacked).sort((a, b) => Math.abs(b.effect) - Math.abs(a.effect));
  const factorsOf = (findings: BriefFinding[]) =>
    findings.flatMap(({ kind, factor: name }): Factor[] => {
      if (kind === "tag") return isKnownTag(name) ? [{ kind, name }] : [];
      return isOneOf(CONDITION_FACTORS, name) ? [{ kind, name }] : [];
    });

  const fromReadings = backed.filter(({ estimated }) => !estimated);
  const seasonal = factorsOf(backed.filter(({ estimated, effect }) => estimated && effect > 0));
  const followsSeasonOf = (type: Sensitivity) =>
    seasonal.some((factor) => factor.kind === "condition" && parseFactor(factor.name).family === type);

  const chosen = SENSITIVITIES.filter((type) => request.sensitivities.includes(type));
  return {
    days,
    /** Empty for someone who is not sure yet, who gets no personal risk. */
    sensitivities: chosen,
    /** Those whose levels are given. */
    allergens: chosen.length > 0 ? chosen : [...SENSITIVITIES],
    outlook: request.outlook ?? null,
    findings: {
      worse: factorsOf(fromReadings.filter(({ effect }) => effect > 0)),
      better: factorsOf(fromReadings.filter(({ effect }) => effect < 0)),
      /** The pollens whose typical season the bad days follow. */
      seasons: POLLEN_TYPES.filter(followsSeasonOf),
    },
  };
}

export type BriefInput = ReturnType<typeof readRequest>;

export const isEstimated = (conditions: Conditions, family: Family) =>
  conditions.source[sourceGroupOf(family)] === "estimate";

/** Whether the day had the factor. Null where that is unknown, and an estimate says nothing about one day. */
export function hadFactor({ tags, conditions }: BriefDay, factor: Factor): boolean | null {
  if (factor.kind === "tag") return tags.includes(factor.name);
  const threshold = parseFactor(factor.name);
  if (!conditions || isEstimated(conditions, threshold.family)) return null;
  const reading = readerOf(threshold.family)(conditions);
  return reading === null ? null : meets(threshold, reading);
}

export function riskOn(day: BriefDay | undefined, sensitivities: Sensitivity[]) {
  if (!day?.conditions) return null;
  const risk = riskScore(day.conditions, sensitivities);
  return risk && { ...risk, estimated: isEstimated(day.conditions, risk.driver) };
}

export interface Level {
  band: Band;
  allergens: Sensitivity[];
}

/** The allergens that have a value, grouped by band, highest first. */
export function levelsOf(conditions: Conditions, allergens: Sensitivity[]): Level[] {
  const bandFor = (type: Sensitivity) => {
    const level = levelOf(conditions, type);
    return level === null ? null : bandOf(level);
  };
  return BANDS.map((band) => ({ band, allergens: allergens.filter((type) => bandFor(type) === band) }))
    .filter((level) => level.allergens.length > 0)
    .reverse();
}

export const typicalLevelsOf = (conditions: Conditions, allergens: Sensitivity[]) =>
  levelsOf(
    conditions,
    allergens.filter((type) => isEstimated(conditions, type)),
  );
