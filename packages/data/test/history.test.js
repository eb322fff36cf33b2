import { QueryClient } from "@tanstack/react-query";
import { expect, test } from "vitest";
import { sampleEntry, sampleProfile, simulateDiary } from "../../../tools/src/simulation";
import { databaseWith } from "../../../tools/src/sqlite";
import * as data from "../src";

const JUNE = { from: "2026-06-01", to: "2026-06-30" };
const entryOn = (day, changes) => sampleEntry(`2026-06-${day}T09:00:00+02:00`, 2, changes);
const diaryOf = (entries, rest) => databaseWith({ profile: sampleProfile(), entries, ...rest });
const read = (query) => new QueryClient().fetchQuery(query);

async function matches(db, filter, span = JUNE) {
  const query = data.entryPagesQuery(db, span, { ...data.NO_FILTER, ...filter });
  return (await new QueryClient().fetchInfiniteQuery({ ...query, pages: 99 })).pages.flat();
}

test("the chart's days come from the indexes, so ten years of entries are not read for it", async () => {
  const db = await diaryOf([entryOn("02", { ill: true }), entryOn("03", { ill: false }), entryOn("04")]);
  const plans = [];
  async function all(statement, params) {
    plans.push(...(await db.all(`EXPLAIN QUERY PLAN ${statement}`, params)).map(({ detail }) => detail));
    return db.all(statement, params);
  }
  expect((await read(data.loggedDaysQuery({ all }, JUNE))).coldDays).toEqual(new Set(["2026-06-02"]));
  expect(plans.filter((step) => step.includes("entries"))).toEqual([
    expect.stringContaining("entries_in_order"),
    expect.stringContaining("entries_with_cold"),
  ]);
});

const NOTES = [
  "Кошка у Алёны",
  "Übel nach dem Mähen",
  "Crème, 100% [neu]",
  "a_b *?",
  "Straße ^ 🤧",
  "",
  "Didn’t sleep, mal au cœur, İstanbul, Łódź",
  "I don't",
];

test.each([
  ["КОШ", 0],
  ["алены", 0],
  ["  mahen  übel ", 1],
  ["U\u0308BEL", 1],
  ["creme", 2],
  ["%", 2],
  ["[neu]", 2],
  ["_", 3],
  ["*", 3],
  ["?", 3],
  ["straße", 4],
  ["strasse", 4],
  ["STRASSE", 4],
  ["didn't", 6],
  ["coeur", 6],
  ["CŒUR", 6],
  ["istanbul", 6],
  ["İstanbul", 6],
  ["lodz", 6],
  ["don’t", 7],
  ["^", 4],
  ["🤧", 4],
  ["übel кошка", null],
  ["note", null],
  ["' OR 1=1 --", null],
])("searching for %j finds note %s alone", async (words, found) => {
  const db = await diaryOf(NOTES.map((note, index) => entryOn(10 + index, { note })));
  expect((await matches(db, { words })).map(({ note }) => note)).toEqual(found === null ? [] : [NOTES[found]]);
});

test("a word also finds the entries with a tag or a medicine of that name", async () => {
  const named = [
    { id: "t", name: "Red wine" },
    { id: "m", name: "Cétirizine" },
  ];
  const entries = [{ triggerTags: ["t"], note: "Party" }, { medicines: ["m"] }, { note: "No wine" }];
  const db = await diaryOf(entries.map((details, id) => entryOn(10 + id, { id: String(id), ...details })));
  const found = async (words) => (await matches(db, { words, named })).map(({ id }) => id).join();
  expect([await found("WINE"), await found("wine party"), await found("cetiri")]).toEqual(["2,0", "0", "1"]);
});

test("filters combine, page through every match, and agree with their count", async () => {
  const diary = simulateDiary({ days: 800, entries: 2400, habits: "real" });
  const db = await databaseWith(diary);
  const all = { from: "2000-01-01", to: "2026-07-01" };
  for (const [filter, passes] of [
    [{ tagId: "tag-0" }, (entry) => entry.triggerTags.includes("tag-0")],
    [{ medicineId: data.ANY_MEDICINE }, (entry) => entry.medication],
    [
      { medicineId: "medicine-1", words: "worse" },
      (entry) => entry.medicines.includes("medicine-1") && entry.note.startsWith("Worse"),
    ],
  ]) {
    const expected = diary.entries.filter(passes);
    expect(expected.length).toBeGreaterThan(0);
    expect((await matches(db, filter, all)).map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
    expect(await read(data.matchCountQuery(db, all, { ...data.NO_FILTER, ...filter }))).toEqual({
      entries: expected.length,
      days: new Set(expected.map(({ loggedAt }) => loggedAt.slice(0, 10))).size,
    });
  }
});

test("a medicine day is one with a yes, named or not", async () => {
  const db = await diaryOf([
    entryOn(10, { medication: true }),
    entryOn(11, { medication: false }),
    entryOn(12),
    entryOn(13, { medicines: ["spray"] }),
  ]);
  expect(await read(data.medicineDaysQuery(db, JUNE))).toEqual(["2026-06-10", "2026-06-13"]);
});

test("the diary begins with its first believable entry, and the others are set apart", async () => {
  const [ahead, mistyped] = [sampleEntry("2027-06-10T09:00:00+02:00", 1), sampleEntry("0202-06-10T09:00:00+02:00", 1)];
  const db = await diaryOf([entryOn(10), sampleEntry("2026-07-02T00:30:00+08:00", 1), ahead, mistyped]);
  expect(await read(data.diaryExtentQuery(db, "2026-07-01"))).toEqual({
    firstDay: "2026-06-10",
    misdatedCount: 2,
    misdated: [ahead, mistyped],
  });
});

test("a day's conditions are those of its last located entry", async () => {
  const atHome = simulateDiary({ days: 1 }).conditions[0];
  const berlin = { lat: 52.5, lon: 13.4 };
  const entries = [
    sampleEntry("2026-06-30T18:00:00+02:00", 2, berlin),
    sampleEntry("2026-06-30T07:00:00+02:00", 2, { lat: atHome.lat, lon: atHome.lon }),
    sampleEntry("2026-06-30T22:00:00+02:00", 2),
  ];
  const db = await diaryOf(entries, { conditions: [atHome, { ...atHome, ...berlin }] });
  expect((await read(data.dailyConditionsQuery(db, JUNE))).get("2026-06-30")).toMatchObject(berlin);
});
