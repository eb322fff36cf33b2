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
});

export async function migrate({ db, dialect }: Connection) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations(dialect) } });
  // Kysely locks and wraps migrations on PostgreSQL only. An up-to-date store must not wait for a running import.
  const wrap = dialect === "sqlite" && (await migrator.getMigrations()).some((step) => !step.executedAt);
  if (wrap) await sql`begin immediate`.execute(db);
  const { error } = await migrator.migrateToLatest();
  if (wrap) await sql.raw(error ? "rollback" : "commit").execute(db);
  if (error) throw error;
}
