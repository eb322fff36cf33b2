import { join } from "node:path";
import type { Connection, PreparedRead } from "./connection";
import { storeError } from "./failure";
import { prepareMapReads } from "./map-reads";
import { migrate } from "./migrations";
import { connectPostgres } from "./postgres";
import { prepareReads } from "./reads";
import { connectSqlite } from "./sqlite";
import { prepareWrites } from "./writes";

export { StoreError } from "./failure";
export * from "./grid";
export type { LoadedDay, LoadedSource } from "./loaded-day";
export { type Part, type Run, WITHDRAWN } from "./offers";
export { pollenIndex } from "./pollen-index";
export { type Field, FIELDS, rankOf } from "./schema";
export type { CellDay } from "./writes";

export interface StoreSettings {
  dataDir: string;
  /** PostgreSQL's address. Without it the cells are kept in SQLite, in `dataDir`. */
  databaseUrl?: string | undefined;
}

const withoutCredentials = (address: string) => address.replace(/\/\/.*@/, "//").replace(/\?.*/, "");

function storeOver(connection: Connection, place: string) {
  let failedRead: (() => unknown) | undefined;

  function prepare(query: Parameters<Connection["prepare"]>[0]): PreparedRead {
    const read = connection.prepare(query);
    return async (parameters) => {
      try {
        return await read(parameters);
      } catch (error) {
        failedRead = () => read(parameters);
        throw storeError(place, error);
      }
    };
  }

  return {
    ...prepareReads({ ...connection, prepare }),
    ...prepareMapReads({ ...connection, prepare }),
    ...prepareWrites(connection, place),
    /** Rejects while the store cannot be read. A read that failed is tried again, since damage may lie anywhere. */
    async check() {
      try {
        await (failedRead ?? connection.probe)();
        failedRead = undefined;
      } catch (error) {
        throw storeError(place, error);
      }
    },
    close: () => connection.db.destroy(),
  };
}

export async function openStore({ dataDir, databaseUrl }: StoreSettings) {
  const place = databaseUrl ? withoutCredentials(databaseUrl) : join(dataDir, "cells.sqlite");
  let connection: Connection | undefined;
  try {
    connection = databaseUrl ? connectPostgres(databaseUrl) : connectSqlite(place);
    await migrate(connection);
    return storeOver(connection, place);
  } catch (error) {
    await connection?.db.destroy();
    throw storeError(place, error);
  }
}

export type Store = ReturnType<typeof storeOver>;
