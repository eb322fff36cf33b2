import { z } from "zod";
import { dayOf } from "../calendar";
import { profileSchema } from "../records";
import { BackupError, type DamagedRecord, DamagedRecordsError, describeDamage } from "./backup-error";
import { type Backup, BACKUP_HEADER, backupSchema, FILE_RECORDS } from "./document";
import { upgradeFileEntry, upgradeFileMedicine } from "./upgrade";

/** Past either the file is wrecked, and reading on would only take time. */
const MAX_DAMAGED = 1000;
const MAX_COMPLAINTS = 20 * MAX_DAMAGED;
/** Characters or items in one field. The schema would make a complaint of each. */
const MAX_FIELD_SIZE = 2000;

const list = z.custom<unknown[]>(Array.isArray);
const outlineSchema = z.object({
  version: z.literal([1, 2, 3]),
  exportedAt: backupSchema.shape.exportedAt,
  profile: z.unknown().optional(),
  tags: list,
  medicines: list.default([]),
  remedies: list.default([]),
  entries: list,
  conditions: list.default([]),
  places: list.default([]),
  briefs: list.default([]),
});

export function validate<Shape>(schema: z.ZodType<Shape>, document: unknown) {
  const { data, error } = schema.safeParse(document);
  if (error) throw new BackupError("damaged", `it has no valid "${String(error.issues[0]?.path.at(-1))}"`);
  return data;
}

const fieldsOf = (record: unknown) => (record ?? {}) as Record<string, unknown>;

function sizeOf(value: unknown) {
  if (typeof value === "string" || Array.isArray(value)) return value.length;
  return typeof value === "object" && value !== null ? Object.keys(value).length : 0;
}

const daySchema = z.iso.date();
const labelSchema = z.string().trim().min(1).max(60);

function whatIsLegible(record: unknown) {
  const { loggedAt, date, periodStart, label, name } = fieldsOf(record);
  const moment = loggedAt ?? date ?? periodStart;
  return {
    day: typeof moment === "string" ? daySchema.safeParse(dayOf(moment)).data : undefined,
    label: labelSchema.safeParse(label ?? name).data,
  };
}

/** Checks one record at a time, so that a bad one costs neither the others nor much memory. */
export function readDocument(document: unknown): Backup {
  const outline = validate(outlineSchema, document);
  const damaged: DamagedRecord[] = [];
  let complaints = 0;

  function read<Schema extends z.ZodObject>(
    kind: DamagedRecord["kind"],
    schema: Schema,
    records: unknown[],
    upgrade = (record: unknown) => record,
  ) {
    const fields = Object.keys(schema.shape);
    return records.flatMap((record, index) => {
      const oversized = fields.find((field) => sizeOf(fieldsOf(record)[field]) > MAX_FIELD_SIZE);
      const result = oversized ? undefined : schema.safeParse(upgrade(record));
      if (result?.success) return [result.data];
      const field = oversized ?? result?.error.issues[0]?.path[0]?.toString() ?? null;
      const damage = { kind, position: index + 1, field, ...whatIsLegible(record) };
      complaints += result?.error.issues.length ?? 0;
      if (damaged.push(damage) > MAX_DAMAGED || complaints > MAX_COMPLAINTS)
        throw new BackupError("damaged", describeDamage([damaged[0] ?? damage, damage]));
      return [];
    });
  }

  const [profile = null] = read("profile", profileSchema, [outline.profile]);
  const rest = {
    ...BACKUP_HEADER,
    exportedAt: outline.exportedAt,
    tags: read("tag", FILE_RECORDS.tags, outline.tags),
    medicines: read("medicine", FILE_RECORDS.medicines, outline.medicines, upgradeFileMedicine),
    remedies: read("remedy", FILE_RECORDS.remedies, outline.remedies),
    entries: read("entry", FILE_RECORDS.entries, outline.entries, outline.version === 1 ? upgradeFileEntry : undefined),
    conditions: read("conditions", FILE_RECORDS.conditions, outline.conditions),
    places: read("place", FILE_RECORDS.places, outline.places),
    briefs: read("brief", FILE_RECORDS.briefs, outline.briefs),
  };
  const [first, ...others] = damaged;
  if (first) throw new DamagedRecordsError([first, ...others], { ...rest, profile });
  return { ...rest, profile: validate(profileSchema, profile) };
}
