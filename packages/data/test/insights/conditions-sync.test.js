import { moveHome } from "@allergy-diary/domain";
import { afterAll, beforeEach, expect, test } from "vitest";
import { sampleEntry, sampleProfile, simulateDiary } from "../../../../tools/src/simulation";
import { databaseWith } from "../../../../tools/src/sqlite";
import { startStandIn } from "../../../../tools/src/stand-in";
import { changeProfile, deleteEntry, putRecords } from "../../src";
import { createApiClient } from "../../src/api";
import { readConditions } from "../../src/diary";
import { syncConditions } from "../../src/insights";

const SEVILLE = { lat: 37.4, lon: -6 };
const backend = await startStandIn();
const api = createApiClient({ baseUrl: backend.url });
beforeEach(() => backend.reset());
afterAll(() => backend.close());

const entryOn = (day, fields) => sampleEntry(`${day}T12:00:00+02:00`, 2, fields);
const diaryWith = (...entries) => databaseWith({ profile: sampleProfile(), entries });
const sync = (db, moment = "2026-06-10T12:00") => syncConditions(db, api, new Date(moment));
const asked = () => backend.requests.splice(0).map(({ query }) => `${query.lat} ${query.start} ${query.days}`);
const storedOn = (db, day) => readConditions(db, { from: day, to: day });
const latitudesOn = async (db, day) => (await storedOn(db, day)).map(({ lat }) => lat);

test("asks by whole months, and keeps the days from the first entry to the outlook's last", async () => {
  const db = await diaryWith(entryOn("2026-03-17"), entryOn("2026-06-02"));
  expect(await sync(db)).toBe(true);
  expect(asked()).toEqual(["49.6 2026-04-01 91", "49.6 2026-03-01 31"]);
  const days = (await readConditions(db)).map(({ date }) => date);
  expect([days[0], days.at(-1), days.length]).toEqual(["2026-03-17", "2026-06-14", 90]);
  await sync(db);
  expect(asked()).toEqual([]);
});

test("an empty diary keeps the coming days, also across the year's end", async () => {
  const db = await diaryWith();
  await sync(db, "2026-12-30T12:00");
  expect((await readConditions(db)).map(({ date }) => date.slice(5))).toEqual([
    "12-30",
    "12-31",
    "01-01",
    "01-02",
    "01-03",
  ]);
});

test("a trip's place is kept for its days alone, and goes with its entry, even offline", async () => {
  const trip = entryOn("2026-06-05", SEVILLE);
  const db = await diaryWith(
    entryOn("2026-06-01", { lat: 49.7, lon: 6.2 }),
    trip,
    entryOn("2026-06-07", { lat: 37.5, lon: -6 }),
  );
  await sync(db);
  expect(asked()).toEqual(["49.6 2026-06-01 30", "37.4 2026-06-01 30"]);
  const away = async () => (await readConditions(db)).filter(({ lat }) => lat !== 49.6).map(({ date }) => date);
  expect(await away()).toEqual(["2026-06-05", "2026-06-07"]);

  await deleteEntry(db, trip.id);
  await syncConditions(db, null, new Date("2026-06-10T12:00"));
  expect(await away()).toEqual(["2026-06-07"]);
  await sync(db);
  expect(await latitudesOn(db, "2026-06-05")).toEqual([49.6]);
});

test("logging away replaces that day's conditions of home", async () => {
  const db = await diaryWith();
  await sync(db);
  await putRecords(db, "entries", [entryOn("2026-06-10", SEVILLE)]);
  await sync(db);
  expect([await latitudesOn(db, "2026-06-10"), await latitudesOn(db, "2026-06-11")]).toEqual([[37.4], [49.6]]);
});

test("moving home changes today and after, not the past", async () => {
  const db = await diaryWith(entryOn("2026-06-01"));
  await sync(db);
  await changeProfile(db, (profile) => moveHome(profile, { ...SEVILLE, name: "Seville" }, "2026-06-10", "2026-06-01"));
  await sync(db, "2026-06-10T23:00");
  expect([await latitudesOn(db, "2026-06-09"), await latitudesOn(db, "2026-06-10")]).toEqual([[49.6], [37.4]]);
});

test("a restored diary keeps its measured days, though it lists no former home", async () => {
  const diary = simulateDiary({ days: 40, today: "2026-06-09" });
  const db = await databaseWith({ ...diary, profile: sampleProfile({ homeLat: SEVILLE.lat, homeLon: SEVILLE.lon }) });
  await sync(db);
  expect(await readConditions(db, { to: "2026-06-09" })).toEqual(diary.conditions);
});

test("asks again for days that were not measured, and never takes a weaker source", async () => {
  const db = await diaryWith(entryOn("2026-06-08"));
  await sync(db);
  const source = (name) => ({ pollen: name, weather: name, air: null });
  backend.setConditions({ pollen: { grass: 9 }, source: source("measured") }, { date: "2026-06-09" });
  backend.setConditions({ pollen: { grass: 1 }, source: source("estimate") }, { date: "2026-06-08" });
  await sync(db, "2026-06-11T12:00");
  expect(await storedOn(db, "2026-06-09")).toMatchObject([{ pollen: { grass: 9 }, source: { pollen: "measured" } }]);
  expect(await storedOn(db, "2026-06-08")).toMatchObject([{ pollen: { grass: 5 }, source: { pollen: "forecast" } }]);
});

test("asks ever less often for months long past", async () => {
  const db = await diaryWith(entryOn("2026-01-05"));
  const asksForJanuary = async (moment) =>
    (await sync(db, moment)) && asked().some((call) => call.includes("2026-01-01"));
  expect(await asksForJanuary("2026-06-10T12:00")).toBe(true);
  expect(await asksForJanuary("2026-08-10T12:00")).toBe(false);
  expect(await asksForJanuary("2026-12-10T12:00")).toBe(true);
});

test("a restore during a request is not overwritten by its answer", async () => {
  const db = await diaryWith(entryOn("2026-06-01"));
  const { conditions } = simulateDiary({ days: 8, today: "2026-06-09" });
  const slow = {
    conditions: async (...args) => {
      await putRecords(db, "conditions", conditions);
      return api.conditions(...args);
    },
  };
  await syncConditions(db, slow, new Date("2026-06-10T12:00"));
  expect((await readConditions(db, { to: "2026-06-09" })).map(({ pollen }) => pollen)).toEqual(
    conditions.map(({ pollen }) => pollen),
  );
});

test("stops at a failing backend, and fills in later", async () => {
  const db = await diaryWith(entryOn("2025-11-05"), entryOn("2026-02-05"));
  backend.fail("/conditions");
  expect([await sync(db), asked().length]).toEqual([false, 1]);
  backend.recover();
  expect(await sync(db)).toBe(true);
  expect(await storedOn(db, "2025-11-05")).toHaveLength(1);
});

test("asks for nothing without a home or a located entry", async () => {
  await sync(
    await databaseWith({ profile: sampleProfile({ homeLat: null, homeLon: null }), entries: [entryOn("2026-06-01")] }),
  );
  expect(asked()).toEqual([]);
});
