import { dayOf } from "../calendar";
import { upgradeEntry } from "../version-1";
import { upgradeMedicine } from "../version-2";

const isDated = (entry: unknown): entry is { loggedAt: string } =>
  typeof entry === "object" && entry !== null && "loggedAt" in entry && typeof entry.loggedAt === "string";

/** An entry of a version 1 file, as version 2 holds it. Whatever is wrong with it is left for the schema to name. */
export function upgradeFileEntry(entry: unknown): unknown {
  if (!isDated(entry)) return entry;
  const upgraded = upgradeEntry(entry);
  // A database keeps an entry whose time cannot be read under a stand-in day. In a file that would hide the damage.
  return dayOf(upgraded.loggedAt) === dayOf(entry.loggedAt) ? upgraded : entry;
}

export const upgradeFileMedicine = (medicine: unknown): unknown =>
  typeof medicine === "object" && medicine !== null ? upgradeMedicine(medicine) : medicine;
