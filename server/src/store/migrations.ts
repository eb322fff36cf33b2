import { type Kysely, type Migration, Migrator, sql } from "kysely";
import type { Connection } from "./connection";

const migrations = (dialect: Connection["dialect"]): Record<string, Migration> => ({
  "001-cells": {
    async up(db: Kysely<unknown>) {
      const pollen = ["tree", "grass", "weed", "mould"];
      let cells = db.schema
        .createTable("cells")
        .addColumn("day", "integer", (column) => column.notNull())
        .addColumn("cell", "integer", (column) => column.notNull())
        .addPrimaryKeyConstraint("cells_key", ["day", "cell"]);
      for (const field of [...pollen, "aqi", "tempMaxC", "tempMinC", "humidityPct", "precipMm", "windKph"]) {
        cells = cells.addColumn(field, "integer").addColumn(`${field}Rank`, "integer");
      }
      await (dialect === "sqlite" ? cells.modifyEnd(sql`without rowid`) : cells).execute();
      await db.schema
        .createTable("days")
        .addColumn("day", "integer", (column) => column.primaryKey())
        .execute();
    },
  },
  "002-offers": {
    async up(db: Kysely<unknown>) {
      const offers = db.schema
        .createTable("offers")
        .addColumn("day", "integer", (column) => column.notNull())
        .addColumn("cell", "integer", (column) => column.notNull())
        .addColumn("packed", dialect === "sqlite" ? "blob" : "bytea", (column) => column.notNull())
        .addPrimaryKeyConstraint("offers_key", ["day", "cell"]);
      await (dialect === "sqlite" ? offers.modifyEnd(sql`without rowid`) : offers).execute();
    },
  },
});

export async function migrate({ db, dialect, exclusively }: Connection) {
  const provider = { getMigrations: async () => migrations(dialect) };
  async function toLatest(within: typeof db) {
    const { error } = await new Migrator({ db: within, provider }).migrateToLatest();
    if (error) throw error;
  }
  // Kysely locks and wraps migrations on PostgreSQL only. An up-to-date store must not wait for a running import.
  const wrap =
    dialect === "sqlite" && (await new Migrator({ db, provider }).getMigrations()).some((step) => !step.executedAt);
  await (wrap ? exclusively((writer) => toLatest(writer.db)) : toLatest(db));
}
