import { z } from "zod";
import { dayOf } from "../calendar";
import {
  briefSchema,
  conditionsSchema,
  entrySchema,
  medicineSchema,
  profileSchema,
  remedySchema,
  savedPlaceSchema,
  tagSchema,
} from "../records";
import { RATINGS, type Symptom, SYMPTOMS } from "../vocabulary";

export const BACKUP_HEADER = { format: "allergy-diary", version: 2 } as const;

export const MAX_BACKUP_BYTES = 50_000_000;

// As an object, unlike a record, it ignores symptoms that it does not know.
const rating = z.literal(RATINGS).exactOptional();
const symptoms = z.object(Object.fromEntries(SYMPTOMS.map((code) => [code, rating])) as Record<Symptom, typeof rating>);

export const backupSchema = z.object({
  format: z.literal(BACKUP_HEADER.format),
  version: z.literal(BACKUP_HEADER.version),
  exportedAt: z.iso.datetime({ offset: true }),
  profile: profileSchema,
  tags: z.array(tagSchema),
  medicines: z.array(medicineSchema).default([]),
  remedies: z.array(remedySchema).default([]),
  entries: z.array(entrySchema.extend({ symptoms: symptoms.default({}) })),
  conditions: z.array(conditionsSchema).default([]),
  places: z.array(savedPlaceSchema).default([]),
  briefs: z.array(briefSchema).default([]),
});
export type Backup = z.infer<typeof backupSchema>;

/** What a file holds, to show before it is restored. */
export function summariseBackup({ exportedAt, entries, tags, conditions, places }: Backup) {
  const days = entries.map(({ loggedAt }) => dayOf(loggedAt)).sort();
  const [first, last] = [days[0], days.at(-1)];
  return {
    madeOn: dayOf(exportedAt),
    entries: entries.length,
    span: first && last ? { first, last } : null,
    ownTags: tags.filter(({ isDefault }) => !isDefault).length,
    conditionDays: new Set(conditions.map(({ date }) => date)).size,
    places: places.length,
  };
}
