import { type Day, dayNumber } from "@allergy-diary/domain";
import type { Connection, HeldRow, Key, Row, Writer } from "./connection";
import { storeError } from "./failure";
import { addOffer, isOutdatedBy, type Offer, type Part, partCode, type Run, settle, VERSION_1 } from "./offers";
import { pack, unpack } from "./packing";
import { FIELDS, VALUE_SCALE } from "./schema";

export interface CellDay {
  cell: number;
  /** Days since 1970-01-01, on the place's own calendar. */
  day: number;
  /** One for each part being written: NaN where the file says nothing, or `WITHDRAWN`. */
  values: readonly number[];
  /** One for each value, from `rankOf`. */
  ranks: readonly number[];
  /** A positive number that stands for the station; absent for a grid. */
  station?: number | undefined;
  run?: Run | undefined;
}

const ROWS_PER_BATCH = 1000;

function heldOffers(held: HeldRow) {
  const packed = held.at(-1) as Buffer | null;
  if (packed) return unpack(packed);
  const offers: Offer[] = [];
  for (let part = 0; part < FIELDS.length; part++) {
    const [value, rank] = [held[2 * part], held[2 * part + 1] as number];
    if (typeof value === "number") offers.push({ part, value: value / VALUE_SCALE, rank, issue: VERSION_1 });
  }
  return offers;
}

/** Takes one file's rows a batch at a time, and counts the cell-days of each outcome. */
function startMerge(writer: Writer, parts: readonly Part[], writtenAt: number) {
  // A total replaces its older parts, so it goes in before the file's own.
  const codes = parts.map((part, at) => ({ part: partCode(part), at })).sort((a, b) => a.part - b.part);
  const fields = [...new Set(parts.map((part) => FIELDS.findIndex((field) => field === part.split(":")[0])))];
  const counts = { changed: 0, withdrawn: 0, outdated: 0, combined: 0, partial: 0 };

  function merge({ values, ranks, station = 0, run }: CellDay, held: HeldRow) {
    const issue = { from: run?.from ?? 0, to: run?.to ?? 0, stated: run?.stated ?? false, station, writtenAt };
    const offers = heldOffers(held);
    let [outdated, combined, withdrawn, partial] = [false, false, false, false];
    for (const { part, at } of codes) {
      const offer = { part, value: Math.fround(values[at] as number), rank: ranks[at] as number, issue };
      const stays = Number.isNaN(offer.value) ? undefined : addOffer(offers, offer);
      if (stays && isOutdatedBy(offer, stays)) outdated = true;
    }
    const settled = held.slice(0, -1) as Row;
    for (const field of fields) {
      const found = settle(offers, field);
      const own = found?.used.filter((offer) => offer.issue === issue).length ?? 0;
      if (found && own > 0 && own < found.used.length) combined = true;
      if (found?.partial) partial = true;
      if (!found && settled[2 * field] !== null) withdrawn = true;
      settled[2 * field] = found ? Math.round(found.value * VALUE_SCALE) : null;
      settled[2 * field + 1] = found ? found.rank : null;
    }
    const changed = settled.some((value, at) => value !== held[at]);
    counts.changed += Number(changed);
    counts.withdrawn += Number(withdrawn);
    counts.outdated += Number(outdated);
    counts.combined += Number(combined);
    counts.partial += Number(partial);
    return { packed: pack(offers), settled: changed ? settled : undefined };
  }

  async function add(rows: CellDay[]) {
    const held = await writer.held(rows.map(({ day, cell }): Key => [day, cell]));
    const [offers, cells] = [[], []] as [(number | Buffer)[][], Row[]];
    for (const [at, row] of rows.entries()) {
      const { packed, settled } = merge(row, held[at] as HeldRow);
      offers.push([row.day, row.cell, packed]);
      if (settled?.some((value) => value !== null)) cells.push([row.day, row.cell, ...settled]);
      else if (settled)
        await writer.db.deleteFrom("cells").where("day", "=", row.day).where("cell", "=", row.cell).execute();
    }
    await writer.put("offers", offers);
    await writer.put("cells", cells);
  }
  return { add, counts };
}

/** Batches in which no cell-day comes twice, as it would from overlapping stations. */
function* batchesOf(rows: Iterable<CellDay>) {
  let batch = new Map<number, CellDay>();
  for (const row of rows) {
    const key = row.day * 1e7 + row.cell;
    if (batch.size === ROWS_PER_BATCH || batch.has(key)) {
      yield [...batch.values()];
      batch = new Map();
    }
    batch.set(key, row);
  }
  if (batch.size > 0) yield [...batch.values()];
}

export function prepareWrites({ exclusively }: Connection, place: string) {
  return {
    /**
     * Offers values to cells, which keep the best of each field. All of it is stored or, if `rows` throws, none.
     * Resolves with how many cell-days changed, lost a value, kept a newer file's, joined another file's parts,
     * or serve a sum without some other source's taxa.
     */
    async write(parts: readonly Part[], rows: Iterable<CellDay>, written = new Date()) {
      let readerFailed = false;
      function* read() {
        try {
          yield* batchesOf(rows);
        } catch (error) {
          readerFailed = true;
          throw error;
        }
      }
      return exclusively(async (writer) => {
        const { add, counts } = startMerge(writer, parts, Math.floor(written.getTime() / 1000));
        const days = new Set<number>();
        for (const batch of read()) {
          await add(batch);
          for (const { day } of batch) days.add(day);
        }
        for (const day of days) {
          await writer.db
            .insertInto("days")
            .values({ day })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        }
        return counts;
      }).catch((error) => Promise.reject(readerFailed ? error : storeError(place, error)));
    },

    /** Deletes every day before `date`, and resolves with the number of cell-days deleted. */
    prune: (date: Day) =>
      exclusively(async ({ db }) => {
        const from = (table: "days" | "offers" | "cells") =>
          db.deleteFrom(table).where("day", "<", dayNumber(date)).executeTakeFirst();
        await from("days");
        await from("offers");
        return Number((await from("cells")).numDeletedRows);
      }).catch((error) => Promise.reject(storeError(place, error))),
  };
}
