import { z } from "zod";
import { briefSchema, conditionsSchema, entrySchema, profileSchema, savedPlaceSchema, tagSchema } from "../records";

export const backupSchema = z.object({
  format: z.literal("allergy-diary"),
  version: z.literal(1),
  exportedAt: z.iso.datetime({ offset: true }),
  profile: profileSchema,
  tags: z.array(tagSchema),
  entries: z.array(entrySchema),
  conditions: z.array(conditionsSchema).default([]),
  places: z.array(savedPlaceSchema).default([]),
  briefs: z.array(briefSchema).default([]),
});
export type Backup = z.infer<typeof backupSchema>;
