import { z } from "zod";
import type { Steps } from "../analysis/steps";
import { dayOf } from "../calendar";
import { LIST_NAMES, type Lists, mapLists } from "../record-kinds";
import { profileSchema } from "../records";
import { BackupError, type DamagedRecord, DamagedRecordsError, describeDamage } from "./backup-error";
import { type Backup, BACKUP_HEADER, backupSchema, FILE_RECORDS, isRequired } from "./document";
import { countUpTo, eachInSteps, type OnProgress } from "./progress";
import { upgradeRecord } from "./upgrade";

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
  ...mapLists((name): z.ZodType<unknown[]> => (isRequired(name) ? list : list.default([]))),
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
export function* readDocument(document: unknown, onProgress?: OnProgress): Steps<Backup> {
  const outline = validate(outlineSchema, document);
  const damaged: DamagedRecord[] = [];
  let complaints = 0;

  function read<Schema extends z.ZodObject>(kind: DamagedRecord["kind"], schema: Schema, record: unknown, index = 0) {
    const oversized = Object.keys(schema.shape).find((field) => sizeOf(fieldsOf(record)[field]) > MAX_FIELD_SIZE);
    const result = oversized
      ? undefined
      : schema.safeParse(kind === "profile" ? record : upgradeRecord(kind, record, outline));
    if (result?.success) return [result.data];
    const field = oversized ?? result?.error.issues[0]?.path[0]?.toString() ?? null;
    const damage = { kind, position: index + 1, field, ...whatIsLegible(record) };
    complaints += result?.error.issues.length ?? 0;
    if (damaged.push(damage) > MAX_DAMAGED || complaints > MAX_COMPLAINTS)
      throw new BackupError("damaged", describeDamage([damaged[0] ?? damage, damage]));
    return [];
  }

  const [profile = null] = read("profile", profileSchema, outline.profile);
  const lists = mapLists((): unknown[] => []);
  const count = countUpTo(outline, onProgress);
  for (const name of LIST_NAMES)
    yield* eachInSteps(
      outline[name],
      (record, index) => lists[name].push(...read(name, FILE_RECORDS[name], record, index)),
      count,
    );
  const rest = {
    ...BACKUP_HEADER,
    exportedAt: outline.exportedAt,
    ...(outline.version === 1 && { isVersion1: true }),
    ...(lists as Lists),
  };
  const [first, ...others] = damaged;
  if (first) throw new DamagedRecordsError([first, ...others], { ...rest, profile });
  return { ...rest, profile: validate(profileSchema, profile) };
}
