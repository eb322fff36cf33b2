import type { Api } from "@allergy-diary/contract";
import { conditionsSchema, DEFAULT_TAGS, LANGUAGES, SENSITIVITIES, UNIT_SYSTEMS } from "@allergy-diary/domain";
import { EVIDENCE, FAMILIES } from "@allergy-diary/domain/analysis";
import { z } from "zod";

const tag = z.union([z.enum(DEFAULT_TAGS), z.string().regex(/^own:\d{1,4}$/)]);
const condition = z.string().regex(new RegExp(`^(${FAMILIES.join("|")})[<>]-?\\d+(\\.\\d+)?$`));
const weight = { effect: z.number(), evidence: z.enum(EVIDENCE), estimated: z.boolean().optional() };

const conditions = conditionsSchema.pick({
  pollen: true,
  aqi: true,
  tempMaxC: true,
  tempMinC: true,
  humidityPct: true,
  precipMm: true,
  windKph: true,
  dustMiteRisk: true,
  source: true,
});

/** All that a brief may carry. Parsing drops every other field, and no field here takes free text. */
export const briefRequest: z.ZodType<Api["BriefRequest"]> = z.object({
  kind: z.enum(["morning", "weekly"]),
  language: z.enum(LANGUAGES),
  units: z.enum(UNIT_SYSTEMS).optional(),
  sensitivities: z.array(z.enum(SENSITIVITIES)),
  days: z.array(
    z.object({ offset: z.int(), severity: z.int().nullable(), tags: z.array(tag), conditions: conditions.nullable() }),
  ),
  outlook: z.number().nullable().optional(),
  findings: z
    .array(
      z.discriminatedUnion("kind", [
        z.object({ kind: z.literal("condition"), factor: condition, ...weight }),
        z.object({ kind: z.literal("tag"), factor: tag, ...weight }),
      ]),
    )
    .optional(),
});
