import { draftOf, EMPTY_DRAFT } from "@allergy-diary/domain";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { expect, test, vi } from "vitest";
import { sampleEntry, sampleProfile, simulateDiary } from "../../../tools/src/simulation";
import { databaseWith, nodeDriver } from "../../../tools/src/sqlite";
import * as data from "../src";

const NOW = new Date("2026-07-01T12:00:00+02:00");
const diaryOf = (entries = [], driver) => databaseWith({ profile: sampleProfile(), entries }, driver);
const ids = (entries) => entries.map(({ id }) => id).sort();

test("an edit keeps the entry's time, location and creation", async () => {
  const original = sampleEntry("2026-03-27T21:15:00+01:00", 2, { lat: 1.3, lon: 103.8 });
  const db = await diaryOf([original]);
  await data.saveEntry(db, original.id, { ...draftOf(original), severity: 4 }, NOW);
  const [edited, ...others] = await data.readEntries(db);
  expect({ ...edited, updatedAt: +new Date(edited.updatedAt) }).toEqual({ ...original, severity: 4, updatedAt: +NOW });
  expect(others).toEqual([]);
});

test("a location is rounded, and does not bring back an entry that was undone", async () => {
  const db = await diaryOf();
  for (const id of ["kept", "undone"]) await data.saveEntry(db, id, { ...EMPTY_DRAFT, severity: 1 }, NOW);
  await data.deleteEntry(db, "undone");
  for (const id of ["kept", "undone"]) await data.attachLocation(db, id, { lat: 49.61167, lon: 6.13 }, NOW);
  expect(await data.readEntries(db)).toMatchObject([{ id: "kept", lat: 49.6, lon: 6.1 }]);
});

test("batches and pages meet every entry once, also when many share a moment", async () => {
  const twins = Array.from({ length: 620 }, (_, n) => sampleEntry("2026-06-01T08:00:00+02:00", 1, { id: `twin-${n}` }));
  const entries = [...simulateDiary({ days: 400, entries: 900 }).entries, ...twins];
  const db = await diaryOf(entries);
  const { pages } = await new QueryClient().fetchInfiniteQuery({
    ...data.entryPagesQuery(db, { from: "2000-01-01", to: "2099-12-31" }),
    pages: 99,
  });
  expect(ids(await data.readEntries(db))).toEqual(ids(entries));
  expect(ids(pages.flat())).toEqual(ids(entries));
});

test("overlapping transactions run in turn, and a failed one changes and announces nothing", async () => {
  const db = await diaryOf();
  const listener = vi.fn();
  db.onChange(listener);
  const failing = db.transaction(async (sql) => {
    await data.putRecords(sql, "entries", [sampleEntry("2026-06-01T08:00:00+02:00", 1)]);
    throw new Error("interrupted");
  });
  await Promise.all([
    expect(failing).rejects.toThrow("interrupted"),
    data.saveEntry(db, "next", { ...EMPTY_DRAFT, severity: 3 }, NOW),
  ]);
  expect(ids(await data.readEntries(db))).toEqual(["next"]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a full disk refuses a save and loses nothing", async () => {
  const driver = nodeDriver();
  const db = await diaryOf([sampleEntry("2026-06-01T08:00:00+02:00", 1)], driver);
  await driver.exec("PRAGMA max_page_count = 1");
  let saved = 1;
  async function fill() {
    for (; saved < 1000; saved++)
      await data.saveEntry(db, `id-${saved}`, { ...EMPTY_DRAFT, severity: 1, note: "x".repeat(280) }, NOW);
  }
  await expect(fill()).rejects.toThrow(/full/);
  expect(await data.readEntries(db)).toHaveLength(saved);
});

test("a screen that closes as it saves leaves no old values for the next one", async () => {
  const [db, client] = [await diaryOf(), new QueryClient()];
  const query = data.remediesQuery(db);
  await client.fetchQuery(query);
  const close = new QueryObserver(client, query).subscribe(() => {});
  data.refreshOnChange(db, client);
  db.onChange(close);
  await data.putRemedy(db, { id: "r", label: "Covers", from: "2026-06-01", until: null }, NOW);
  await vi.waitFor(() => expect(client.getQueryData(query.queryKey)).toBeUndefined());
});
