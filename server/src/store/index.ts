import { connectPostgres, connectSqlite } from "./connection";
import { migrate } from "./migrations";
import { prepareReads } from "./reads";
import { prepareWrites } from "./writes";

export * from "./grid";
export { pollenIndex } from "./pollen-index";
export type { LoadedCell, LoadedDay, LoadedMonth, LoadedSource } from "./reads";
export { type Field, FIELDS, rankOf } from "./schema";
export type { CellDay } from "./writes";

export interface StoreSettings {
  dataDir: string;
  /** PostgreSQL's address. Without it the cells are kept in SQLite, in `dataDir`. */
  databaseUrl?: string | undefined;
}

export async function openStore({ dataDir, databaseUrl }: StoreSettings) {
  const connection = databaseUrl ? connectPostgres(databaseUrl) : connectSqlite(dataDir);
  const close = () => connection.db.destroy();
  try {
    await migrate(connection);
  } catch (error) {
    await close();
    throw error;
  }
  return { ...prepareReads(connection), ...prepareWrites(connection), close };
}

export type Store = Awaited<ReturnType<typeof openStore>>;
