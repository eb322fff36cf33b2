/** A failure of the store itself. Its message names the place and the cause, for the operator's eyes only. */
export class StoreError extends Error {}

/** By SQLite's, the system's or PostgreSQL's code. */
const CAUSES: [RegExp, string][] = [
  [/^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/, "has run out of disk space"],
  [/^SQLITE_IOERR/, "cannot be read or written: the disk may be full or failing"],
  [/^(SQLITE_CORRUPT|SQLITE_NOTADB|XX00[12])/, "is corrupt: restore it, or remove it and load the files again"],
  [/^(SQLITE_READONLY|EROFS|25006)/, "is read-only"],
  [/^(SQLITE_CANTOPEN|EACCES)/, "cannot be opened: it may be missing, or read-only"],
];

export function storeError(place: string, cause: unknown) {
  // A refused connection is an AggregateError, which has a code and no message.
  const { message, code = "" } = cause as NodeJS.ErrnoException;
  const fault = CAUSES.find(([codes]) => codes.test(code))?.[1] ?? "failed";
  return new StoreError(`The store at ${place} ${fault} (${message || code}).`, { cause });
}
