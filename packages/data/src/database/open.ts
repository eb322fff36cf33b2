import { connect, type Database, inTransaction, type SqlDriver } from "./connection";
import { type Migration, MIGRATIONS } from "./migrations";

export type OpenFailure =
  "keyMissing" | "keyUnavailable" | "notEncrypted" | "migration" | "tooNew" | "otherTab" | "storage";

/** Why the diary did not open. In every case the stored file is left as it was. */
export class OpenError extends Error {
  constructor(
    readonly reason: OpenFailure,
    cause?: unknown,
  ) {
    super(`The diary did not open: ${reason}`, { cause });
  }
}

/** All pending migrations run in one transaction, so a failure leaves the old database whole. */
async function migrate(driver: SqlDriver, migrations: readonly Migration[]) {
  const [row] = await driver.all<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new OpenError("tooNew");
  if (version === migrations.length) return;
  await inTransaction(driver, async () => {
    for (const step of [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`])
      await (typeof step === "string" ? driver.exec(step) : step(driver));
  }).catch((cause: unknown) => {
    throw new OpenError(version === 0 ? "storage" : "migration", cause);
  });
}

export async function openDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<Database> {
  try {
    // Deleted rows are overwritten, and sorting never spills into an unencrypted temporary file.
    await driver.exec("PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY");
    // Ten years fit in 16 MB of pages, which are then read and decrypted only once.
    await driver.exec("PRAGMA cache_size = -16384");
    await migrate(driver, migrations);
    return connect(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }
}
