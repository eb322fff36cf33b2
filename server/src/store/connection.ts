import type { Compilable, Kysely, RawBuilder } from "kysely";
import type { Tables } from "./schema";

export type Row = (number | null)[];
export type PreparedRead = (parameters: (number | string)[]) => Row[] | Promise<Row[]>;

export type Key = [day: number, cell: number];
/** A cell-day's value and rank for each field, then its packed offers. All null where nothing is stored. */
export type HeldRow = [...Row, Buffer | null];

/** What a writer can do while it has the store to itself. */
export interface Writer {
  db: Kysely<Tables>;
  held(keys: Key[]): HeldRow[] | Promise<HeldRow[]>;
  /** Inserts or replaces whole rows, whose values are in the order of `COLUMNS_OF`. */
  put(table: "cells" | "offers", rows: (number | Buffer | null)[][]): void | Promise<void>;
}

export interface Connection {
  dialect: "sqlite" | "postgres";
  db: Kysely<Tables>;
  /** A subquery that gives the integers of one parameter, a JSON list. */
  listed: RawBuilder<number>;
  /** Compiles a query once, to be run with new parameters. Building a query costs more than SQLite takes to run it. */
  prepare(query: Compilable): PreparedRead;
  /** Reads a row of `cells` from the store itself, not from a cache. */
  probe(): unknown;
  /** Runs `work` in a transaction, once any other writer has finished. */
  exclusively<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
}

/** How long an import waits for another one to finish. */
export const WRITER_PATIENCE_MS = 15 * 60_000;
/** Readers never wait for a writer, so a read that takes longer has met a store that does not answer. */
export const READER_PATIENCE_MS = 3000;
