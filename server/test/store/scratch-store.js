import { dayNumber } from "@allergy-diary/domain";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { describe } from "vitest";
import { cellAt, rankOf } from "../../src/store";

export const POSTGRES = process.env.TEST_DATABASE_URL;
export const BERN = { lat: 46.9, lon: 7.4 };

export async function scratchSqlite() {
  const dataDir = mkdtempSync(join(tmpdir(), "cells-"));
  return { settings: { dataDir }, remove: () => rmSync(dataDir, { recursive: true }) };
}

export async function scratchPostgres() {
  const name = `cells_${crypto.randomUUID().replaceAll("-", "")}`;
  const admin = new pg.Client(POSTGRES);
  await admin.connect();
  await admin.query(`create database ${name}`);
  const url = new URL(POSTGRES);
  url.pathname = name;
  const remove = () => admin.query(`drop database ${name} with (force)`).finally(() => admin.end());
  return { settings: { dataDir: "", databaseUrl: url.href }, remove };
}

/** Declares the same tests for both databases, handing them the maker of an empty one. */
export function onEachDatabase(tests) {
  describe("on SQLite", () => tests(scratchSqlite));
  describe.skipIf(!POSTGRES)("on PostgreSQL", () => tests(scratchPostgres));
}

export function row(point, date, values, { station, run, ...provenance } = {}) {
  const rank = rankOf({ measured: false, wholeDay: true, distanceKm: 0, ...provenance });
  return { cell: cellAt(point), day: dayNumber(date), values, ranks: values.map(() => rank), station, run };
}
