import { z } from "zod";
import { believableDays, type Day, dayOf } from "../calendar";
import { LIST_SCHEMAS, type ListName, type Lists, mapLists } from "../record-kinds";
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

/** The other lists are optional in a file. */
export const isRequired = (name: ListName) => name === "tags" || name === "entries";

const listSchemas = mapLists((name) => {
  const list = z.array(FILE_RECORDS[name]);
  return isRequired(name) ? list : list.default([]);
}) as { [Name in ListName]: z.ZodType<Lists[Name]> };

export const backupSchema = z.object({
  format: z.literal(BACKUP_HEADER.format),
  version: z.literal(BACKUP_HEADER.version),
  exportedAt: z.iso.datetime({ offset: true }),
  profile: profileSchema,
  ...listSchemas,
});
export type Backup = z.infer<typeof backupSchema> & {
  /** Its tags then carry the date of the file, and not of their change. */
  isVersion1?: boolean;
};

/** The records that a backup covers. The profile is null before onboarding. */
export interface Holdings extends Lists {
  profile: Profile | null;
}

export const NO_LISTS: Lists = mapLists(() => []);

/** A backup, or what is left of a damaged one. */
export type Restorable = Omit<Backup, "profile"> & { profile: Profile | null };

/** What a person would know a file by. */
export function summariseBackup({ exportedAt, entries, profile }: Restorable, today: Day) {
  const { from, to } = believableDays(today);
  let span: { first: Day; last: Day } | null = null;
  for (const { loggedAt } of entries) {
    const day = dayOf(loggedAt);
    if (day < from || day > to) continue;
    span ??= { first: day, last: day };
    if (day < span.first) span.first = day;
    if (day > span.last) span.last = day;
  }
  return { madeOn: dayOf(exportedAt), entries: entries.length, span, home: profile?.homeName ?? null };
}
