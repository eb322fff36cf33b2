import { changeEntries, deleteEntry, openDatabase, putRecords, putTag, readTags, saveEntry } from "@allergy-diary/data";
import {
  dismissBackupReminder,
  importEntries,
  isCopyDue,
  isNoticeResting,
  makeBackup,
  OutdatedPlanError,
  prepareRestore,
  readBackupStatus,
  readHoldings,
  restoreBackup,
} from "@allergy-diary/data/backup";
import { storeConditions } from "@allergy-diary/data/conditions";
import { changesNothing, isLocked, newKey, readBackup, unlockBackup } from "@allergy-diary/domain/backup";
import fc from "fast-check";
import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { anyBackup } from "../../packages/domain/test/backup/arbitraries";
import { readBackupFile } from "../src/diary/backup-file";
import { sampleEntry, sampleProfile, simulateDiary } from "../src/simulation";
import { databaseWith, nodeDriver } from "../src/sqlite";

const now = new Date("2026-07-01T12:00:00Z");
const locking = { passphrase: "birch pollen meadow", randomBytes, cost: 1024 };

async function fileOf(db, lock = null) {
  const { content, confirm } = await makeBackup(db, now, lock && { key: await newKey(lock), randomBytes });
  await confirm();
  return Buffer.from(content);
}

async function open(bytes) {
  const file = readBackup(bytes);
  return isLocked(file) ? unlockBackup(file, locking.passphrase) : file;
}

const addEntries = (db, count, prefix) =>
  putRecords(
    db,
    "entries",
    Array.from({ length: count }, (_, n) => sampleEntry("2026-06-30T08:00:00Z", 2, { id: prefix + n })),
  );

test("any diary survives backup and restore, and a second restore adds nothing", () =>
  fc.assert(
    fc.asyncProperty(anyBackup, fc.boolean(), async (diary, isLockedFile) => {
      const [oldPhone, newPhone] = [await databaseWith(diary), await openDatabase(nodeDriver())];
      const backup = await open(await fileOf(oldPhone, isLockedFile ? locking : null));
      await restoreBackup(newPhone, backup);
      expect(await readHoldings(newPhone)).toEqual(await readHoldings(oldPhone));
      expect((await readHoldings(newPhone)).entries).toEqual(diary.entries);
      for (const phone of [newPhone, oldPhone])
        expect(changesNothing((await restoreBackup(phone, backup)).changes)).toBe(true);
    }),
    { seed: 4, numRuns: 60 },
  ));

test("an entry edited after the backup keeps its edit", async () => {
  const entry = sampleEntry("2026-06-30T08:00:00+02:00", 2);
  const db = await databaseWith({ profile: sampleProfile(), entries: [entry] });
  const backup = await open(await fileOf(db));
  await saveEntry(db, entry.id, { ...entry, severity: 5 }, now);
  await restoreBackup(db, backup);
  expect((await readHoldings(db)).entries).toMatchObject([{ severity: 5 }]);
});

test("a preview writes nothing, and a deleted entry comes back only when asked for", async () => {
  const entry = sampleEntry("2026-06-30T08:00:00+02:00", 2);
  const db = await databaseWith({ profile: sampleProfile(), entries: [entry] });
  const backup = await open(await fileOf(db));
  await deleteEntry(db, entry.id);
  expect((await prepareRestore(db, backup, { bringBackDeleted: true })).changes.entries.added).toEqual([entry]);
  expect(await restoreBackup(db, backup)).toMatchObject({ deletedHere: { entries: [entry] } });
  expect((await readHoldings(db)).entries).toEqual([]);
  await restoreBackup(db, backup, { bringBackDeleted: true });
  expect((await readHoldings(db)).entries).toEqual([entry]);
  expect(await db.all("SELECT * FROM deletions")).toEqual([]);
});

describe("a backup made while the clock ran a year ahead", () => {
  const ahead = "2027-07-01T08:00:00+02:00";
  const entry = sampleEntry(ahead, 2);
  const backupFrom = async (db) => open(Buffer.from((await makeBackup(db, new Date(ahead), null)).content));

  test.each([
    ["the same day", now],
    ["two years on", new Date("2028-07-01T12:00:00Z")],
  ])("does not undo the date's correction, restored %s", async (_, restoredAt) => {
    const db = await databaseWith({ profile: sampleProfile(), entries: [entry] });
    const backup = await backupFrom(db);
    await saveEntry(db, entry.id, { ...entry, loggedAt: "2026-07-01T08:00:00+02:00" }, now);
    expect(changesNothing((await restoreBackup(db, backup, { now: restoredAt })).changes)).toBe(true);
    expect((await readHoldings(db)).entries).toMatchObject([{ loggedAt: expect.stringMatching(/^2026-07-01T08/) }]);
  });

  test("restores whole on a new phone, whose last backup is not dated in the future", async () => {
    const backup = await backupFrom(await databaseWith({ profile: sampleProfile(), entries: [entry] }));
    const db = await openDatabase(nodeDriver());
    await restoreBackup(db, backup, { now });
    expect((await readHoldings(db)).entries).toEqual([entry]);
    expect(Date.parse((await readBackupStatus(db)).lastAt)).toBe(+now);
  });
});

test.each(["profile", "tags", "entries", "conditions", "app_state"])(
  "a restore that fails at %s changes nothing",
  async (table) => {
    const driver = nodeDriver();
    const db = await openDatabase(driver);
    driver.connection.exec(`CREATE TRIGGER fault BEFORE INSERT ON ${table} BEGIN SELECT raise(FAIL, 'disk full'); END`);
    const before = await readHoldings(db);
    await expect(restoreBackup(db, simulateDiary({ days: 20 }))).rejects.toThrow("disk full");
    expect(await readHoldings(db)).toEqual(before);
  },
);

describe("a plan that was shown", () => {
  const diary = simulateDiary({ days: 20 });

  test("is not written once the diary has changed", async () => {
    const db = await databaseWith({ profile: diary.profile });
    const { apply } = await prepareRestore(db, diary, { mode: "replace" });
    await addEntries(db, 1, "meanwhile-");
    await expect(apply()).rejects.toThrow(OutdatedPlanError);
    expect((await readHoldings(db)).entries).toHaveLength(1);
  });

  test("keeps a measurement that arrived meanwhile, and its Undo an entry that was logged", async () => {
    const db = await databaseWith({ profile: diary.profile });
    const day = { ...diary.conditions[0], aqi: 7, source: { ...diary.conditions[0].source, air: "measured" } };
    const { apply } = await prepareRestore(db, diary);
    await storeConditions(db, day, [day], now);
    const { undo } = await apply();
    expect((await readHoldings(db)).conditions[0].aqi).toBe(7);
    await addEntries(db, 1, "meanwhile-");
    await undo();
    expect((await readHoldings(db)).entries).toMatchObject([{ id: "meanwhile-0" }]);
    expect((await readBackupStatus(db)).entriesSince).toBe(1);
  });
});

test("a new phone gets the same diary and settings, whether it is set up first or not", async () => {
  const diary = simulateDiary({ days: 60, habits: "real" });
  diary.profile = {
    ...diary.profile,
    pastHomes: [{ until: "2026-06-01", lat: 52.5, lon: 13.4 }],
    leftOutTags: ["tag-1"],
  };
  const near = { lat: 49.5, lon: 6 };
  const source = { pollen: "estimate", weather: "estimate", air: null };
  const setUp = await databaseWith({
    profile: sampleProfile({
      id: "new",
      homeLat: near.lat,
      homeLon: near.lon,
      disclaimerAcceptedAt: now.toISOString(),
    }),
    conditions: diary.conditions.map((day) => ({ ...day, ...near, source })),
  });
  const blank = await openDatabase(nodeDriver());
  for (const db of [setUp, blank]) expect((await restoreBackup(db, diary, { now })).mayBeForeign).toBe(false);
  expect(await readHoldings(setUp)).toEqual(await readHoldings(blank));
  expect((await readHoldings(setUp)).profile).toEqual(diary.profile);
});

describe("tags", () => {
  const at = (day) => `2026-06-${day}T08:00:00Z`;
  const tag = (id, label) => ({ id, label, isDefault: false, removed: false });
  const phone = (id, tags, entries) => databaseWith({ profile: sampleProfile({ id }), tags, entries });
  const ownTags = async (db) => (await readTags(db)).filter(({ isDefault }) => !isDefault);
  const backupOf = async (db) => open(await fileOf(db));

  test("that two phones each made stay one after a rename, on both", async () => {
    const [first, second] = [
      await phone("first", [tag("a", "Wine")], [sampleEntry(at(10), 1, { triggerTags: ["a"] })]),
      await phone("second", [tag("b", "Wine")], [sampleEntry(at(11), 1, { triggerTags: ["b"] })]),
    ];
    await restoreBackup(second, await backupOf(first));
    await putTag(second, { ...(await ownTags(second))[0], label: "Red wine" });
    await putRecords(first, "entries", [sampleEntry(at(12), 1, { triggerTags: ["a"] })]);
    await restoreBackup(second, await backupOf(first));
    await restoreBackup(first, await backupOf(second));
    for (const db of [first, second]) {
      const [{ id, label }, ...others] = await ownTags(db);
      expect([label, others]).toEqual(["Red wine", []]);
      expect((await readHoldings(db)).entries.map(({ triggerTags }) => triggerTags)).toEqual([[id], [id], [id]]);
    }
  });

  test("and medicines that were damaged come back with the intact file, on an edited entry too", async () => {
    const details = { triggerTags: ["a", "pets"], tagAnswers: { a: true }, medication: true, medicines: ["m"] };
    const entries = [sampleEntry(at(10), 1, details), sampleEntry(at(11), 1, details)];
    const medicines = [{ id: "m", name: "Drops", kind: "other" }];
    const intact = await backupOf(
      await databaseWith({ profile: sampleProfile(), tags: [tag("a", "Cat")], medicines, entries }),
    );
    const db = await openDatabase(nodeDriver());
    await restoreBackup(db, { ...intact, tags: intact.tags.filter(({ id }) => id !== "a"), medicines: [] });
    await changeEntries(db, [{ id: entries[1].id, severity: 4 }], now);
    await restoreBackup(db, intact);
    expect(await readHoldings(db)).toMatchObject({ medicines, entries: [entries[0], { ...details, severity: 4 }] });
    expect(await ownTags(db)).toMatchObject([{ label: "Cat" }]);
  });

  test.each(["p", "q"])("and entries of another person (%s), with the same ids, overwrite nothing", async (id) => {
    const [mine, theirs] = [10, 20].map((day) => sampleEntry(at(day), day / 10, { id: "e1", triggerTags: ["t1"] }));
    const db = await phone("p", [tag("t1", "Cat")], [mine]);
    const file = await backupOf(await phone(id, [{ ...tag("t1", "Wine"), updatedAt: at(20) }], [theirs]));
    expect((await restoreBackup(db, file)).mayBeForeign).toBe(true);
    const [cat, wine] = await ownTags(db);
    expect([cat, wine.label]).toEqual([tag("t1", "Cat"), "Wine"]);
    expect((await readHoldings(db)).entries).toMatchObject([mine, { severity: 2, triggerTags: [wine.id] }]);
    expect(changesNothing((await restoreBackup(db, file)).changes)).toBe(true);
  });
});

describe("what is in no backup", () => {
  async function backedUp() {
    const db = await databaseWith({ profile: sampleProfile() });
    await addEntries(db, 5, "old-");
    await fileOf(db);
    expect(await readBackupStatus(db)).toMatchObject({ entriesSince: 0, hasOtherChanges: false });
    return db;
  }

  test("is three entries that were logged after the three newest were deleted", async () => {
    const db = await backedUp();
    for (const id of ["old-2", "old-3", "old-4"]) await deleteEntry(db, id);
    await addEntries(db, 3, "new-");
    expect((await readBackupStatus(db)).entriesSince).toBe(3);
  });

  test("is an edit, whatever the clock says, and a new tag", async () => {
    const [edited, tagged] = [await backedUp(), await backedUp()];
    await changeEntries(edited, [{ id: "old-0", severity: 5 }], new Date(0));
    expect((await readBackupStatus(edited)).entriesSince).toBe(1);
    await putTag(tagged, { id: "t", label: "Hay", isDefault: false });
    expect(await readBackupStatus(tagged)).toMatchObject({ entriesSince: 0, hasOtherChanges: true });
  });

  test("is what came from a table, or from the locked copy that Delete all removes", async () => {
    const diary = simulateDiary({ days: 20, entries: 10 });
    const [importing, moving] = [await openDatabase(nodeDriver()), await openDatabase(nodeDriver())];
    await importEntries(importing, diary);
    await restoreBackup(moving, diary, { isLockedCopy: true });
    for (const db of [importing, moving])
      expect(await readBackupStatus(db)).toMatchObject({ lastAt: null, entriesSince: 10 });
  });
});

test("the copy is due once a day after a change, its offer after 90 days, and a day ahead holds back neither", () => {
  const isDue = (on, basis) => isCopyDue({ written: { on, basis } }, "now", "2026-07-01");
  expect([isDue("2026-07-01", "old"), isDue("2026-06-30", "now")]).toEqual([false, false]);
  expect([isDue("2026-06-30", "old"), isDue("2027-07-01", "old")]).toEqual([true, true]);
  const rests = ["2026-07-01", "2026-04-03", "2026-04-02", "2027-07-01", null].map((day) =>
    isNoticeResting(day, "2026-07-01"),
  );
  expect(rests).toEqual([true, true, false, false, false]);
});

describe("the reminder", () => {
  test("is due after 30 entries, and again 30 after it was dismissed or a backup was made", async () => {
    const db = await databaseWith({ profile: sampleProfile() });
    for (const [round, settle] of [dismissBackupReminder, fileOf, fileOf].entries()) {
      await addEntries(db, 29, `round-${round}-`);
      expect((await readBackupStatus(db)).isReminderDue).toBe(false);
      await addEntries(db, 1, `last-${round}-`);
      expect(await readBackupStatus(db)).toMatchObject({ isReminderDue: true, entriesSince: round === 1 ? 60 : 30 });
      await settle(db);
    }
  });

  test("does not count restored entries", async () => {
    const db = await databaseWith({ profile: sampleProfile() });
    await addEntries(db, 3, "own-");
    await restoreBackup(db, simulateDiary({ days: 100 }));
    expect(await readBackupStatus(db)).toMatchObject({ lastAt: null, entriesSince: 3, isReminderDue: false });
  });

  test("stays until the file is known to be kept", async () => {
    const db = await databaseWith(simulateDiary({ days: 100 }));
    await makeBackup(db, now, null);
    expect(await readBackupStatus(db)).toMatchObject({ lastAt: null, isReminderDue: true });
  });
});

test("the diary command opens a locked file with DIARY_PASSPHRASE, and names the file in a failure", async () => {
  const folder = mkdtempSync(join(tmpdir(), "backup-"));
  onTestFinished(() => {
    vi.unstubAllEnvs();
    rmSync(folder, { recursive: true });
  });
  const path = join(folder, "locked.json");
  const diary = simulateDiary({ days: 5 });
  writeFileSync(path, await fileOf(await databaseWith(diary), locking));

  await expect(readBackupFile(path)).rejects.toThrow(`${path}: The backup is locked`);
  vi.stubEnv("DIARY_PASSPHRASE", "something else");
  await expect(readBackupFile(path)).rejects.toThrow("passphrase is wrong");
  vi.stubEnv("DIARY_PASSPHRASE", locking.passphrase);
  expect((await readBackupFile(path)).entries).toEqual(diary.entries);
});
