import { homeHasPast } from "@allergy-diary/domain";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";
import { sampleEntry, sampleProfile, simulateDiary } from "../../../../tools/src/simulation";
import { databaseWith } from "../../../../tools/src/sqlite";
import { startStandIn } from "../../../../tools/src/stand-in";
import { putRecords, readProfile } from "../../src";
import { createApiClient } from "../../src/api";
import { changeHome, fetchPast, noteFix, storeConditions } from "../../src/conditions";
import { readConditions } from "../../src/diary";

const HOME = { lat: 49.6, lon: 6.1 };
const SEVILLE = { lat: 37.4, lon: -6, name: "Seville" };
const AWAY = { lat: 37.4, lon: -6 };
const NOW = "2026-06-10T12:00";
const backend = await startStandIn();
const api = createApiClient({ baseUrl: backend.url });
beforeEach(() => backend.reset());
afterAll(() => backend.close());

const profile = (changes) => sampleProfile({ disclaimerAcceptedAt: "2026-06-01T08:00:00+02:00", ...changes });
const entryOn = (day, fields) => sampleEntry(`${day}T12:00:00+02:00`, 2, fields);
const diaryWith = (...entries) => databaseWith({ profile: profile(), entries });
const sync = (db, moment = NOW, options) => fetchPast(db, api, new Date(moment), options);
const asked = () => backend.requests.splice(0).map(({ query }) => `${query.lat} ${query.start} ${query.days}`);
const storedOn = (db, day) => readConditions(db, { from: day, to: day });
const latitudesOn = (db, ...days) =>
  Promise.all(days.map(async (day) => (await storedOn(db, day)).map(({ lat }) => lat).join()));
const source = (name) => ({ pollen: name, weather: name, air: null });

/** Opens the app at a place: its fix is noted, and its card's five days are stored. */
async function openAt(db, place, day) {
  await noteFix(db, place, day);
  const days = await api.conditions(place, { start: day, days: 5 });
  await db.transaction((sql) => storeConditions(sql, place, days, new Date(`${day}T12:00`)));
  backend.requests.length = 0;
}

describe("what is asked for", () => {
  test("is home's past year, once a day, whatever the diary holds", async () => {
    const diaries = [
      {},
      { entries: [entryOn("2019-03-17"), entryOn("2026-06-05", AWAY)] },
      simulateDiary({ days: 900, today: "2026-06-10" }),
    ];
    for (const diary of diaries) {
      const db = await databaseWith({ ...diary, profile: profile() });
      for (const moment of [NOW, "2026-06-10T23:00", "2026-06-11T00:30"]) await sync(db, moment);
      expect(asked()).toEqual(["49.6 2025-06-01 374", "49.6 2025-06-01 375"]);
    }
  });

  test("reaches back to a year before onboarding, by whole years and once", async () => {
    const db = await databaseWith({ profile: profile({ disclaimerAcceptedAt: "2024-03-09T08:00:00+01:00" }) });
    await sync(db);
    expect(asked().slice(1)).toEqual(["49.6 2025-01-01 365", "49.6 2024-01-01 366", "49.6 2023-03-01 306"]);
    expect((await readConditions(db)).length).toBe(306 + 366 + 365 + 160);
    await sync(db, "2026-06-11T12:00");
    expect(asked()).toHaveLength(1);
  });

  test("never passes the contract's 400 days", async () => {
    await sync(await diaryWith(), "2028-12-31T12:00");
    expect(backend.requests.filter(({ status }) => status !== 200)).toEqual([]);
  });

  test("is nothing without a home or a fix", async () => {
    const entries = [entryOn("2026-06-01", AWAY)];
    await sync(await databaseWith({ profile: profile({ homeLat: null, homeLon: null }), entries }));
    expect(asked()).toEqual([]);
  });

  test("stops at a failing backend, and is made up later", async () => {
    const db = await databaseWith({ profile: sampleProfile() });
    backend.fail("/conditions");
    await expect(sync(db)).rejects.toThrow("500");
    expect(asked()).toHaveLength(1);
    backend.recover();
    await sync(db);
    expect(await storedOn(db, "2025-02-05")).toHaveLength(1);
  });
});

describe("measurements that are loaded late", () => {
  test.each([
    ["the next day", "2026-06-11T07:00", {}],
    ["on a pull to refresh", NOW, { again: true }],
  ])("all arrive %s", async (_, moment, options) => {
    const db = await diaryWith();
    await sync(db);
    backend.setConditions({ source: source("measured") }, { from: "2025-07-01", to: "2025-09-30" });
    await sync(db, moment, options);
    expect((await readConditions(db)).filter((day) => day.source.pollen === "measured")).toHaveLength(92);
  });

  test("replace a forecast, which an estimate never does", async () => {
    const db = await diaryWith();
    await sync(db);
    backend.setConditions({ pollen: { grass: 9 }, source: source("measured") }, { date: "2026-06-09" });
    backend.setConditions({ pollen: { grass: 1 }, source: source("estimate") }, { date: "2026-06-08" });
    await sync(db, NOW, { again: true });
    expect(await storedOn(db, "2026-06-09")).toMatchObject([{ pollen: { grass: 9 }, source: { pollen: "measured" } }]);
    expect(await storedOn(db, "2026-06-08")).toMatchObject([{ pollen: { grass: 5 }, source: { pollen: "forecast" } }]);
  });

  test("leave the diary untouched when they say nothing new", async () => {
    const db = await diaryWith();
    await sync(db);
    const changed = vi.fn();
    db.onChange((tables) => tables.has("conditions") && changed());
    await sync(db, NOW, { again: true });
    expect(changed).not.toHaveBeenCalled();
  });
});

describe("a trip", () => {
  test("keeps its days' conditions with nothing logged, and the days around it are home's", async () => {
    const db = await diaryWith();
    await openAt(db, HOME, "2026-06-04");
    await openAt(db, AWAY, "2026-06-05");
    expect(await latitudesOn(db, "2026-06-05", "2026-06-09")).toEqual(["37.4", "37.4"]);
    await noteFix(db, { lat: 37.5, lon: -6 }, "2026-06-06");
    await sync(db);
    expect(asked()).toEqual(["49.6 2025-06-01 374", "37.4 2026-06-01 9"]);
    expect(await latitudesOn(db, "2026-06-04", "2026-06-05", "2026-06-06", "2026-06-07")).toEqual([
      "49.6",
      "37.4",
      "37.4",
      "49.6",
    ]);
  });

  test("made offline is filled in afterwards", async () => {
    const db = await diaryWith();
    await openAt(db, HOME, "2026-06-04");
    await noteFix(db, AWAY, "2026-06-05");
    await sync(db);
    expect(await latitudesOn(db, "2026-06-05")).toEqual(["37.4"]);
  });

  test("leaves home's conditions to an entry logged there that morning", async () => {
    const db = await diaryWith(entryOn("2026-06-05", HOME));
    await openAt(db, HOME, "2026-06-04");
    await openAt(db, AWAY, "2026-06-05");
    await sync(db);
    expect(await latitudesOn(db, "2026-06-05")).toEqual(["37.4,49.6"]);
  });

  test("is neither asked for nor listed after a year, and its days stay", async () => {
    const db = await diaryWith();
    await openAt(db, AWAY, "2026-06-05");
    await sync(db);
    asked();
    await noteFix(db, HOME, "2027-07-02");
    await sync(db, "2027-07-02T12:00");
    expect(asked().join()).not.toContain("37.4");
    expect(JSON.stringify(await db.all("SELECT * FROM app_state"))).not.toContain("37.4");
    expect(await latitudesOn(db, "2026-06-05")).toEqual(["37.4"]);
  });
});

describe("a change of home", () => {
  test("as a move keeps the past, whose late measurements still arrive", async () => {
    const db = await diaryWith();
    await sync(db);
    await changeHome(db, SEVILLE, "move", new Date(NOW));
    backend.setConditions({ pollen: { grass: 9 } }, HOME);
    await sync(db, "2026-06-11T12:00");
    expect(await latitudesOn(db, "2026-06-09", "2026-06-10")).toEqual(["49.6", "37.4"]);
    expect(await storedOn(db, "2026-06-09")).toMatchObject([{ pollen: { grass: 9 } }]);
  });

  test("as a correction replaces the past, except where the person really was", async () => {
    const db = await diaryWith(entryOn("2026-06-02"), entryOn("2026-06-03", HOME));
    await sync(db);
    await changeHome(db, SEVILLE, "correction", new Date(NOW));
    await sync(db);
    expect(await latitudesOn(db, "2025-06-01", "2026-06-02", "2026-06-03")).toEqual(["37.4", "37.4", "49.6"]);
    expect(await readProfile(db)).toMatchObject({ homeName: "Seville", pastHomes: [] });
  });

  test("as a correction reaches back only to the last move, and can be taken back", async () => {
    const db = await diaryWith();
    await changeHome(db, SEVILLE, "move", new Date("2026-06-05T12:00"));
    for (const place of [{ lat: 52.5, lon: 13.4, name: "Berlin" }, SEVILLE]) {
      await sync(db);
      await changeHome(db, place, "correction", new Date(NOW));
    }
    await sync(db);
    expect(await latitudesOn(db, "2026-06-04", "2026-06-05")).toEqual(["49.6", "37.4"]);
  });

  test("during a request discards the old home's answer", async () => {
    const db = await diaryWith();
    const correct = () => changeHome(db, SEVILLE, "correction", new Date(NOW));
    await fetchPast(db, { conditions: (...args) => correct().then(() => api.conditions(...args)) }, new Date(NOW));
    expect(await readConditions(db)).toEqual([]);
  });

  test.each([
    ["on the day of onboarding", {}, "2026-06-01", null, false],
    ["on that day, with older entries", {}, "2026-06-01", "2025-01-01", true],
    ["a day later", {}, "2026-06-02", null, true],
    ["on the day of a move", { pastHomes: [{ until: "2026-06-09", ...AWAY }] }, "2026-06-09", "2025-01-01", false],
    ["without a home", { homeLat: null, homeLon: null }, "2026-06-09", "2025-01-01", false],
  ])("%s has a past to ask about or not", (_, changes, today, firstLoggedDay, expected) => {
    expect(homeHasPast(profile(changes), today, firstLoggedDay)).toBe(expected);
  });
});

describe("days already stored stay", () => {
  const { conditions } = simulateDiary({ days: 40, today: "2026-06-09" });
  const period = { from: conditions[0].date, to: "2026-06-09" };
  const past = conditions.filter(({ date }) => date <= period.to);

  test("in a restored diary that lists no former home", async () => {
    const db = await databaseWith({ profile: profile({ homeLat: AWAY.lat, homeLon: AWAY.lon }), conditions });
    await sync(db);
    expect(await readConditions(db, period)).toEqual(past);
  });

  test("if they are restored during a request", async () => {
    const db = await diaryWith();
    const restore = () => putRecords(db, "conditions", conditions);
    await fetchPast(db, { conditions: (...args) => restore().then(() => api.conditions(...args)) }, new Date(NOW));
    expect((await readConditions(db, period)).map(({ pollen }) => pollen)).toEqual(past.map(({ pollen }) => pollen));
  });
});
