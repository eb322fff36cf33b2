import type { Api } from "@allergy-diary/contract";
import { conditionsSchema, SOURCES } from "@allergy-diary/domain";
import { z } from "zod";

const { date, lat, lon, pollen, dominant, aqi, dustMiteRisk, source } = conditionsSchema.shape;
const monthSource = z.enum(SOURCES).nullable();
const count = z.number().nullable().optional();

export const conditionsReply: z.ZodType<Api["Conditions"][]> = z
  .array(conditionsSchema.extend({ timeZone: z.string().optional() }))
  .min(1);

export const cellsReply: z.ZodType<Api["Cell"][]> = z.array(
  z.object({
    cellId: z.string(),
    lat,
    lon,
    size: z.number().positive(),
    date,
    pollen,
    counts: z.object({ tree: count, grass: count, weed: count, mould: count }).optional(),
    dominant,
    aqi,
    dustMiteRisk,
    source,
  }),
);

export const placesReply: z.ZodType<Api["Place"][]> = z.array(
  z.object({
    providerId: z.string().min(1),
    name: z.string(),
    region: z.string().nullable().default(null),
    country: z.string(),
    lat,
    lon,
  }),
);

export const seasonReply: z.ZodType<Api["SeasonMonth"][]> = z
  .array(
    pollen.extend({
      month: z.int().min(1).max(12),
      dustMite: dustMiteRisk,
      source: monthSource,
      dustMiteSource: monthSource.optional(),
    }),
  )
  .length(12);

export const briefReply: z.ZodType<Api["BriefText"]> = z.object({
  text: z.string().trim().min(1),
  writer: z.enum(["model", "phrases"]),
});
