import { deleteEntry, openDatabase, putRecords, saveEntry } from "@allergy-diary/data";
import {
  dismissBackupReminder,
  makeBackup,
  previewRestore,
  readBackupStatus,
  readHoldings,
  restoreBackup,
} from "@allergy-diary/data/backup";
import { isLocked, readBackup, unlockBackup } from "@allergy-diary/domain/backup";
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
  const { content, confirm } = await makeBackup(db, now, lock);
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
        expect((await restoreBackup(phone, backup)).changedAnything).toBe(false);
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
  expect(await previewRestore(db, backup, { bringBackDeleted: true })).toMatchObject({ entriesAdded: 1 });
  expect(await restoreBackup(db, backup)).toMatchObject({ entriesAdded: 0, stayDeleted: [entry] });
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
    expect((await restoreBackup(db, backup, { now: restoredAt })).changedAnything).toBe(false);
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
    expect(await readBackupStatus(db)).toEqual({ lastAt: null, entriesSince: 3, isReminderDue: false });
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
