import { addDays } from "@allergy-diary/domain";
import { analyse } from "@allergy-diary/domain/analysis";
import { describe, expect, test, vi } from "vitest";
import { sampleEntry, sampleProfile, simulateDiary } from "../../../../tools/src/simulation";
import { databaseWith } from "../../../../tools/src/sqlite";
import { changeProfile, deleteEntry, putRecords, putTag } from "../../src";
import { readDiary } from "../../src/diary";
import {
  analysisQuery,
  currentAnalysis,
  urgentAnalysis,
  dismissUnlockNews,
  noteRestore,
  settleUnlockNotice,
  unlockNewsQuery,
} from "../../src/insights";

const TODAY = "2026-07-01";
const LATER = "2026-07-01T09:00:00+02:00";

describe("the stored analysis", () => {
  test("of a long diary, read in batches and run in slices, is the command's", async () => {
    const diary = simulateDiary({ days: 1500 });
    expect(await currentAnalysis(await databaseWith(diary), TODAY)).toEqual(analyse(diary, TODAY));
  });

  test("is worked out once for a day and a diary", async () => {
    const db = await databaseWith(simulateDiary({ days: 40 }));
    const writes = vi.fn();
    db.onChange(writes);
    await Promise.all([currentAnalysis(db, TODAY), currentAnalysis(db, TODAY)]);
    expect(writes).toHaveBeenCalledTimes(1);
    expect((await currentAnalysis(db, "2026-07-02")).outlook[0].day).toBe("2026-07-02");
  });

  test.each([
    [
      "an edit",
      (db, { entries }) =>
        putRecords(db, "entries", [{ ...entries[3], severity: 5 - entries[3].severity, updatedAt: LATER }]),
    ],
    ["a deletion", (db, { entries }) => deleteEntry(db, entries[0].id)],
    ["a renamed tag", (db, { tags }) => putTag(db, { ...tags[0], label: "Dog" })],
    [
      "a new reading",
      (db, { conditions }) =>
        putRecords(db, "conditions", [
          { ...conditions[9], pollen: { ...conditions[9].pollen, grass: null }, fetchedAt: LATER },
        ]),
    ],
    ["other sensitivities", (db) => changeProfile(db, { sensitivities: [] })],
  ])("follows %s", async (_, change) => {
    const diary = simulateDiary({ days: 90, entries: 90 });
    const db = await databaseWith(diary);
    await currentAnalysis(db, TODAY);
    await change(db, diary);
    const writes = vi.fn();
    db.onChange(writes);
    expect(await currentAnalysis(db, TODAY)).toEqual(analyse(await readDiary(db), TODAY));
    expect(writes).toHaveBeenCalledTimes(1);
  });

  test("stops giving way once a screen waits with nothing to show, and only then", async () => {
    const db = await databaseWith(simulateDiary({ days: 40 }));
    async function waitsOn(day) {
      const giveWay = vi.fn(() => new Promise((resolve) => setTimeout(resolve)));
      await Promise.all([currentAnalysis(db, day, giveWay), analysisQuery(db, day).queryFn()]);
      return giveWay.mock.calls.length;
    }
    expect(await waitsOn(TODAY)).toBeLessThanOrEqual(1);
    expect(await waitsOn("2026-07-02")).toBeGreaterThan(5);
  });

  test("that is giving way goes on at once when the report needs it", async () => {
    const diary = simulateDiary({ days: 40 });
    const db = await databaseWith(diary);
    const neverEnds = vi.fn(() => new Promise(() => {}));
    const ofJob = currentAnalysis(db, TODAY, neverEnds);
    await vi.waitFor(() => expect(neverEnds).toHaveBeenCalled());
    expect(await urgentAnalysis(db, TODAY)).toEqual({ analysis: analyse(diary, TODAY), diary: await readDiary(db) });
    expect(await ofJob).toEqual(analyse(diary, TODAY));
  });

  test("hands the report no diary that has changed since it was read", async () => {
    const db = await databaseWith(simulateDiary({ days: 40 }));
    let saving;
    function all(statement, params) {
      if (statement.includes("FROM conditions"))
        saving ??= putRecords(db, "entries", [sampleEntry(`${TODAY}T09:00:00+02:00`, 5)]);
      return db.all(statement, params);
    }
    expect((await urgentAnalysis({ ...db, all }, TODAY)).diary).toBeUndefined();
    await saving;
  });

  test("stops when the diary is wiped", async () => {
    const db = await databaseWith(simulateDiary({ days: 1500 }));
    const running = currentAnalysis(db, TODAY);
    await db.close();
    await expect(running).rejects.toThrow("closed");
  });
});

describe("the unlock notice", () => {
  const entries = (count) =>
    Array.from({ length: count }, (_, n) => sampleEntry(`${addDays("2026-06-01", n)}T12:00:00+02:00`, 2));

  async function phoneWith(count, { profile, canSchedule = true } = {}) {
    const db = await databaseWith({ profile: sampleProfile(profile), entries: entries(count) });
    const phone = { db, shown: 0, cancelled: 0, scheduled: null };
    const notifier = {
      show: async () => void phone.shown++,
      schedule: async (_, moment) => canSchedule && Boolean((phone.scheduled = moment)),
      cancel: async () => void ((phone.scheduled = null), phone.cancelled++),
    };
    phone.open = async (moment) =>
      settleUnlockNotice(db, await currentAnalysis(db, moment.slice(0, 10)), notifier, new Date(moment));
    return phone;
  }

  test("comes with the tenth entry, and not again after locking and unlocking once it was seen", async () => {
    const phone = await phoneWith(9);
    await phone.open("2026-06-21T12:00");
    expect(phone).toMatchObject({ shown: 0, scheduled: null });
    for (const day of [21, 23]) {
      await putRecords(phone.db, "entries", entries(10));
      await Promise.all([phone.open(`2026-06-${day}T12:00`), phone.open(`2026-06-${day}T12:00`)]);
      await dismissUnlockNews(phone.db);
      await deleteEntry(phone.db, entries(1)[0].id);
      await phone.open(`2026-06-${day + 1}T12:00`);
    }
    expect(phone.shown).toBe(1);
  });

  test("is taken back when the tenth entry is undone, and comes with the real one", async () => {
    const phone = await phoneWith(10);
    const isNews = (moment) => phone.open(moment).then(unlockNewsQuery(phone.db).queryFn);
    expect(await isNews("2026-06-21T12:00")).toBe(true);
    await deleteEntry(phone.db, entries(10)[9].id);
    expect([await isNews("2026-06-21T12:01"), phone.cancelled]).toEqual([false, 1]);
    await putRecords(phone.db, "entries", [entries(11)[10]]);
    expect([await isNews("2026-06-22T12:00"), phone.shown]).toEqual([true, 2]);
  });

  test("is scheduled for the 14th day, and not repeated when the app opens after it", async () => {
    const phone = await phoneWith(10);
    await phone.open("2026-06-10T20:00");
    expect(phone.scheduled).toEqual(new Date("2026-06-15T07:00"));
    await phone.open("2026-06-15T09:00");
    expect(phone.shown).toBe(0);
  });

  test("comes at once, in place of the scheduled one, if the app opens earlier that day", async () => {
    const phone = await phoneWith(10);
    await phone.open("2026-06-10T20:00");
    await phone.open("2026-06-15T06:00");
    expect(phone).toMatchObject({ shown: 1, scheduled: null });
  });

  test("catches up where nothing can be scheduled", async () => {
    const phone = await phoneWith(10, { canSchedule: false });
    await phone.open("2026-06-10T20:00");
    await phone.open("2026-06-16T09:00");
    expect(phone.shown).toBe(1);
  });

  test.each([
    ["an entry is deleted", (db) => deleteEntry(db, entries(1)[0].id)],
    ["the toggle is switched off", (db) => changeProfile(db, { notifyInsights: false })],
  ])("is withdrawn when %s", async (_, change) => {
    const phone = await phoneWith(10);
    await phone.open("2026-06-10T20:00");
    await change(phone.db);
    await phone.open("2026-06-10T21:00");
    expect(phone.scheduled).toBeNull();
  });

  test("is news on Home with notifications off, until it is seen", async () => {
    const phone = await phoneWith(10, { profile: { notifyInsights: false } });
    const isNews = () => phone.open("2026-06-21T12:00").then(unlockNewsQuery(phone.db).queryFn);
    expect(await isNews()).toBe(true);
    await dismissUnlockNews(phone.db);
    expect(await isNews()).toBe(false);
  });

  test.each([
    [10, 0],
    [9, 1],
  ])("after a restore of %i entries comes %i times", async (restored, times) => {
    const phone = await phoneWith(restored);
    await noteRestore(phone.db);
    await phone.open("2026-06-21T12:00");
    await putRecords(phone.db, "entries", entries(11));
    await phone.open("2026-06-21T12:00");
    expect([phone.shown, await unlockNewsQuery(phone.db).queryFn()]).toEqual([times, times > 0]);
  });

  test("never comes if the toggle was off at the unlock", async () => {
    const phone = await phoneWith(10, { profile: { notifyInsights: false } });
    await phone.open("2026-06-21T12:00");
    await changeProfile(phone.db, { notifyInsights: true });
    await phone.open("2026-06-22T12:00");
    expect(phone.shown).toBe(0);
  });
});
