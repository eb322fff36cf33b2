import { z } from "zod";
import { upgradeEntry } from "../version-1";

const version1 = z.looseObject({ version: z.literal(1), entries: z.array(z.unknown()) });

const isDated = (entry: unknown): entry is { loggedAt: string } =>
  typeof entry === "object" && entry !== null && "loggedAt" in entry && typeof entry.loggedAt === "string";

/** A document of any earlier version, as the present one. Whatever is wrong with it is left for the schema to name. */
export function upgradeBackup(document: unknown): unknown {
  const old = version1.safeParse(document).data;
  if (!old) return document;
  return { ...old, version: 2, entries: old.entries.map((entry) => (isDated(entry) ? upgradeEntry(entry) : entry)) };
}
