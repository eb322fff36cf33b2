import { trueTimeOf } from "@allergy-diary/domain/clock";
import { afterAll, describe, expect, test } from "vitest";
import { sampleEntry, sampleProfile, simulateDiary } from "../../../tools/src/simulation";
import { databaseWith } from "../../../tools/src/sqlite";
import { startStandIn } from "../../../tools/src/stand-in";
import { putRecords, readConditions, readProfile } from "../src";
import { createApiClient } from "../src/api";
import {
  confirmClock,
  keepStrayEntries,
  mendAfterFastClock,
  noteStrayEntries,
  readClockDoubt,
  readStrayEntry,
} from "../src/clock";
import { changeHome, fetchPast } from "../src/conditions";

const TODAY = "2026-07-01";
const entriesOn = (...days) => days.map((day) => sampleEntry(`${day}T12:00:00+02:00`, 2));

describe("the clock is doubted", () => {
  const diaryOn = (...days) => databaseWith({ profile: sampleProfile(), entries: entriesOn(...days) });

  test.each([
    ["a year behind a new diary", 1, "2025-07-01"],
    ["a year behind a diary of two years, half of which lies before it", 730, "2025-07-01"],
    ["a week behind", 60, "2026-06-24"],
    ["when it was reset to 1970", 60, "1970-01-02"],
  ])("%s", async (_, days, clock) => {
    const { entries } = simulateDiary({ days: Math.max(days, 30) });
    const db = await databaseWith({ profile: sampleProfile(), entries: entries.slice(-days) });
    expect(await readClockDoubt(db, clock)).toEqual({ lastDay: entries.at(-1).loggedAt.slice(0, 10) });
    expect(await readClockDoubt(db, TODAY)).toBeNull();
  });

  test.each([
    ["one day logged under a fast clock", ["2026-06-30", "2027-07-01"]],
    ["that day alone", ["2027-07-01"]],
    ["tomorrow, after a flight west", ["2026-07-01", "2026-07-02"]],
    ["an empty diary", []],
  ])("not for %s", async (_, days) => {
    expect(await readClockDoubt(await diaryOn(...days), TODAY)).toBeNull();
  });

  test("until the person says that it is right, and again if it then goes back or the diary further ahead", async () => {
    const db = await diaryOn("2027-07-01", "2027-07-02");
    await confirmClock(db, TODAY, "2027-07-02");
    expect([await readClockDoubt(db, TODAY), await readClockDoubt(db, "2026-09-01")]).toEqual([null, null]);
    expect(await readClockDoubt(db, "2025-07-01")).not.toBeNull();
    await putRecords(db, "entries", entriesOn("2027-08-01"));
    expect(await readClockDoubt(db, TODAY)).toEqual({ lastDay: "2027-08-01" });
  });
});

describe("an entry that is logged while the clock is in doubt", () => {
  const BEHIND = "2025-07-01";
  const stray = sampleEntry(`${BEHIND}T09:00:00+02:00`, 5);

  async function logRegardless() {
    const db = await databaseWith({ profile: sampleProfile(), entries: entriesOn(BEHIND, "2026-06-29", "2026-06-30") });
    await noteStrayEntries(db, BEHIND);
    await putRecords(db, "entries", [stray]);
    await noteStrayEntries(db, BEHIND);
    return db;
  }

  test("is offered once the clock is right and until it is moved, unlike one that was really made that day", async () => {
    const db = await logRegardless();
    expect(await readStrayEntry(db, BEHIND)).toBeNull();
    expect(await readStrayEntry(db, TODAY)).toEqual({ entry: stray, doubt: { shown: BEHIND, lastDay: "2026-06-30" } });
    await putRecords(db, "entries", [{ ...stray, loggedAt: `${TODAY}T09:00:00+02:00` }]);
    expect(await readStrayEntry(db, TODAY)).toBeNull();
  });

  test("can be kept where it is", async () => {
    const db = await logRegardless();
    await keepStrayEntries(db);
    await noteStrayEntries(db, TODAY);
    expect(await readStrayEntry(db, TODAY)).toBeNull();
  });

  test.each([
    ["a year behind, put right two days later", "2025-06-30T09:00", "2026-06-29", "2026-06-30T09:00"],
    ["a week behind", "2026-06-25T09:00", "2026-07-01", "2026-07-02T09:00"],
    ["at 1971, later in the day than now", "1971-03-01T22:00", "2026-07-01", "2026-07-02T12:00"],
  ])("belongs, with the clock %s, to its true day", (_, logged, lastDay, expected) => {
    const doubt = { shown: logged.slice(0, 10), lastDay };
    expect(trueTimeOf(`${logged}:00+02:00`, doubt, new Date("2026-07-02T12:00")).slice(0, 16)).toBe(expected);
  });
});

const backend = await startStandIn();
const api = createApiClient({ baseUrl: backend.url });
afterAll(() => backend.close());

describe("after a fast clock", () => {
  const SEVILLE = { lat: 37.4, lon: -6, name: "Seville" };
  const FAST = new Date("2027-07-01T12:00");

  test("a move counts from today, also on days when the app stays closed", async () => {
    const db = await databaseWith({ profile: sampleProfile() });
    await fetchPast(db, api, FAST);
    await changeHome(db, SEVILLE, "move", FAST);
    await mendAfterFastClock(db, TODAY, TODAY);
    await fetchPast(db, api, new Date("2026-07-10T12:00"));
    const days = await readConditions(db, { from: "2026-06-30", to: "2027-12-31" });
    expect(days.map(({ lat }) => lat)).toEqual([49.6, ...Array(9).fill(37.4)]);
  });

  test("two moves are one, and a test of a tag starts today", async () => {
    const db = await databaseWith({ profile: sampleProfile({ tagTest: { tagId: "t1", since: "2027-07-01" } }) });
    await changeHome(db, SEVILLE, "move", FAST);
    await changeHome(db, { lat: 52.5, lon: 13.4, name: "Berlin" }, "move", new Date("2027-07-03T12:00"));
    await mendAfterFastClock(db, "2026-07-02", TODAY);
    expect(await readProfile(db)).toMatchObject({
      homeName: "Berlin",
      pastHomes: [{ until: TODAY, lat: 49.6 }],
      tagTest: { since: TODAY },
    });
  });

  test("nothing is mended while the backend's date says that the clock is behind", async () => {
    const db = await databaseWith({ profile: sampleProfile() });
    await fetchPast(db, api, new Date("2026-06-20T12:00"));
    await changeHome(db, SEVILLE, "move", new Date("2026-06-20T12:00"));
    const read = async () => [await readProfile(db), await readConditions(db)];
    const before = await read();
    await mendAfterFastClock(db, TODAY, "2025-07-01");
    expect(await read()).toEqual(before);
  });
});
