import { dayOf } from "../calendar";
import type { ListName } from "../record-kinds";
import { upgradeEntry } from "../version-1";
import { upgradeMedicine } from "../version-2";

const isDated = (entry: unknown): entry is { loggedAt: string } =>
  typeof entry === "object" && entry !== null && "loggedAt" in entry && typeof entry.loggedAt === "string";

/** An entry of a version 1 file, as version 2 holds it. Whatever is wrong with it is left for the schema to name. */
function upgradeFileEntry(entry: unknown): unknown {
  if (!isDated(entry)) return entry;
  const upgraded = upgradeEntry(entry);
  // A database keeps an entry whose time cannot be read under a stand-in day. In a file that would hide the damage.
  return dayOf(upgraded.loggedAt) === dayOf(entry.loggedAt) ? upgraded : entry;
}

/** Version 1 did not date a tag's changes, so the file's own date says which of two files is right. */
function dateTag(tag: object, exportedAt: string) {
  const isAsInstalled = "isDefault" in tag && tag.isDefault === true && !("removed" in tag && tag.removed);
  return isAsInstalled ? tag : { updatedAt: exportedAt, ...tag };
}

/** A record of a file of any version, as the present one holds it. */
export function upgradeRecord(name: ListName, record: unknown, file: { version: number; exportedAt: string }) {
  if (typeof record !== "object" || record === null) return record;
  if (name === "medicines") return upgradeMedicine(record);
  if (file.version > 1) return record;
  return name === "entries" ? upgradeFileEntry(record) : name === "tags" ? dateTag(record, file.exportedAt) : record;
}
