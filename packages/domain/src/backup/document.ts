import { z } from "zod";
import { believableDays, type Day, dayOf } from "../calendar";
import { LIST_SCHEMAS } from "../record-kinds";
import { entrySchema, medicineSchema, type Profile, profileSchema } from "../records";
import { IMPACTS, isOneOf, MEDICINE_KINDS, RATINGS, type Symptom, SYMPTOMS } from "../vocabulary";

export const BACKUP_HEADER = { format: "allergy-diary", version: 3 } as const;

export const MAX_BACKUP_BYTES = 50_000_000;

// As an object, unlike a record, it ignores symptoms that it does not know.
const rating = z.literal(RATINGS).exactOptional();
const symptoms = z.object(Object.fromEntries(SYMPTOMS.map((code) => [code, rating])) as Record<Symptom, typeof rating>);

function knownImpact(listed: string[] | null | undefined) {
  if (!listed) return null;
  const known = listed.filter((value) => isOneOf(IMPACTS, value));
  // An empty list would say that nothing was affected.
  return known.length === 0 && listed.length > 0 ? null : known;
}

/** The records as a file may hold them: values from a later app are passed over. */
export const FILE_RECORDS = {
  ...LIST_SCHEMAS,
  medicines: medicineSchema.extend({
    kind: z.string().transform((kind) => (isOneOf(MEDICINE_KINDS, kind) ? kind : "other")),
  }),
  entries: entrySchema.extend({
    symptoms: symptoms.default({}),
    impact: z.array(z.string()).nullish().transform(knownImpact),
  }),
};

export const backupSchema = z.object({
  format: z.literal(BACKUP_HEADER.format),
  version: z.literal(BACKUP_HEADER.version),
  exportedAt: z.iso.datetime({ offset: true }),
  profile: profileSchema,
  tags: z.array(FILE_RECORDS.tags),
  medicines: z.array(FILE_RECORDS.medicines).default([]),
  remedies: z.array(FILE_RECORDS.remedies).default([]),
  entries: z.array(FILE_RECORDS.entries),
  conditions: z.array(FILE_RECORDS.conditions).default([]),
  places: z.array(FILE_RECORDS.places).default([]),
  briefs: z.array(FILE_RECORDS.briefs).default([]),
});
export type Backup = z.infer<typeof backupSchema>;

/** A backup, or what is left of a damaged one. */
export type Restorable = Omit<Backup, "profile"> & { profile: Profile | null };

/** What a file holds, to show before it is restored. */
export function summariseBackup(backup: Restorable, today: Day) {
  const { exportedAt, entries, tags, medicines, remedies, conditions, places } = backup;
  const days = entries.map(({ loggedAt }) => dayOf(loggedAt)).sort();
  const { from, to } = believableDays(today);
  const believable = days.filter((day) => day >= from && day <= to);
  const [first, last] = [believable[0], believable.at(-1)];
  return {
    madeOn: dayOf(exportedAt),
    entries: entries.length,
    span: first && last ? { first, last } : null,
    ownTags: tags.filter(({ isDefault, removed }) => !isDefault && !removed).length,
    medicines: medicines.filter(({ removed }) => !removed).length,
    remedies: remedies.length,
    conditionDays: new Set(conditions.map(({ date }) => date)).size,
    places: places.length,
  };
}
