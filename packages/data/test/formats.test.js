import { draftOf, EMPTY_DRAFT, isMisdated, NO_DETAILS, summariseDays } from "@allergy-diary/domain";
import { readBackup, unlockBackup } from "@allergy-diary/domain/backup";
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { sampleEntry, sampleProfile } from "../../../tools/src/simulation";
import { databaseWith, nodeDriver, version1Database } from "../../../tools/src/sqlite";
import * as data from "../src";
import { readBackupStatus } from "../src/backup";
import { encrypted, holdingsOf } from "./encryption";

const NOW = new Date("2026-07-01T12:00:00+02:00");
const folder = mkdtempSync(join(tmpdir(), "formats-"));
const fixture = (name) => join(import.meta.dirname, "fixtures", name);
afterAll(() => rmSync(folder, { recursive: true }));

async function openFixture(version) {
  const path = join(folder, `v${version}.db`);
  copyFileSync(fixture(`diary-v${version}.db`), path);
  return data.openDatabase(await encrypted(path));
}

const schemaOf = (db) => db.all("SELECT type, name FROM sqlite_master ORDER BY name");

// Each released format has a pair of files here, which are never rewritten.
test.each([1, 2, 3])("a database and a backup of version %d still open whole", async (version) => {
  const bytes = readFileSync(fixture(`backup-v${version}.json`));
  const { format, exportedAt, version: stated, tags, ...records } = JSON.parse(bytes);
  expect(stated).toBe(version);
  for (const medicine of records.medicines ?? []) {
    medicine.courses ??= medicine.daily ? [{ from: null, until: null }] : [];
    delete medicine.daily;
  }

  expect(readBackup(bytes)).toMatchObject({ format, exportedAt, tags, ...records });
  const db = await openFixture(version);
  expect(await schemaOf(db)).toEqual(await schemaOf(await data.openDatabase(nodeDriver())));
  const held = await holdingsOf(db);
  // Newer default tags follow the stored ones.
  expect({ ...held, tags: held.tags.slice(0, tags.length) }).toMatchObject({ tags, ...records });
});

test("a backup locked by version 3 opens, with all that the version added", async () => {
  const [locked, plain] = ["backup-v3-locked.json", "backup-v3.json"].map((name) =>
    readBackup(readFileSync(fixture(name))),
  );
  expect(await unlockBackup(locked, "birch café meadow")).toEqual(plain);
  expect(plain.profile).toMatchObject({
    leftOutTags: [expect.any(String)],
    restUntil: "2027-03-01",
    pastTagTests: [{}],
  });
  expect(plain.medicines[0].courses).toEqual([
    { from: null, until: "2025-08-31" },
    { from: "2026-03-01", until: null },
  ]);
  expect(plain.entries.slice(0, 3).map(({ ill }) => ill)).toEqual([true, false, null]);
});

test("a version 3 database still knows what was deleted, and what is in no backup", async () => {
  const db = await openFixture(3);
  expect(await data.readDeletedIds(db, "places")).toEqual(new Set(["gone"]));
  expect((await readBackupStatus(db)).entriesSince).toBe(1);
  await db.close();
});

test("in a version 2 diary, entries logged or edited since its last backup are in none", async () => {
  const driver = nodeDriver();
  const old = await data.openDatabase(driver, data.MIGRATIONS.slice(0, 2));
  const [before, lastAt, after] = ["01", "10", "20"].map((day) => `2026-06-${day}T08:00:00+02:00`);
  const entries = [before, after, before].map((updatedAt, n) => sampleEntry(before, 2, { id: `e${n}`, updatedAt }));
  await data.putRecords(old, "entries", entries);
  await data.appState("backup").write(old, { lastAt, backedUpThrough: 2, dismissedThrough: 2 });
  expect(await readBackupStatus(await data.openDatabase(driver))).toMatchObject({ lastAt, entriesSince: 2 });
});

test("the tags that a version 2 diary left out of its report stay out", async () => {
  const driver = nodeDriver();
  const old = await data.openDatabase(driver, data.MIGRATIONS.slice(0, 2));
  await data.putProfile(old, sampleProfile());
  await data.appState("reportChoices").write(old, { question: "Shots?", leftOutTags: ["pets"] });

  const db = await data.openDatabase(driver);
  expect((await data.readProfile(db)).leftOutTags).toEqual(["pets"]);
  expect(await data.appState("reportChoices").read(db)).toEqual({ question: "Shots?" });
});

describe("entries of version 1", () => {
  const stamps = { createdAt: "2026-06-01T08:00:00+02:00", updatedAt: "2026-06-01T08:00:00+02:00" };
  const old = (id, fields) => ({
    id,
    loggedAt: stamps.createdAt,
    severity: 2,
    symptoms: {},
    triggerTags: [],
    medication: false,
    note: "",
    ...stamps,
    ...fields,
  });

  const upgradedDatabase = async (entries) => data.openDatabase(await version1Database({ entries }));

  function upgradedBackup(entries) {
    const file = { ...JSON.parse(readFileSync(fixture("backup-v1.json"))), entries };
    return readBackup(Buffer.from(JSON.stringify(file))).entries;
  }

  describe.each([
    ["database", async (entries) => data.readEntries(await upgradedDatabase(entries))],
    ["backup", upgradedBackup],
  ])("in a %s", (_, upgrade) => {
    test.each([
      ["one tap", {}, null],
      ["a rated symptom", { symptoms: { cough: 0 } }, false],
      ["a tag", { triggerTags: ["pets"] }, false],
      ["a note", { note: "Größer 🤧" }, false],
      ["medication alone", { medication: true }, true],
    ])("%s says of medication what was meant", async (_, fields, medication) => {
      expect(await upgrade([old("a", fields)])).toEqual([{ ...NO_DETAILS, ...old("a", fields), medication }]);
    });

    test.each([
      ["0002-01-04T03:54:00.000-04:56.03333333333336", "0002-01-04T03:54:00.000-04:56"],
      ["0202-01-04T03:54:00.000+00:9.35", "0202-01-04T03:54:00.000+00:09"],
    ])("the mistyped %s is kept, and counts on no day", async (typed, loggedAt) => {
      const entries = await upgrade([old("a", { loggedAt: typed, note: "Kept" })]);
      expect(entries).toMatchObject([{ loggedAt, note: "Kept" }]);
      expect([isMisdated(loggedAt.slice(0, 10), "2026-07-01"), summariseDays(entries)]).toEqual([true, []]);
    });
  });

  test("a time that cannot be read at all is kept in a database, and named in a backup", async () => {
    const entries = [old("a", { loggedAt: "20266-01-04T03:54:00+02:00", note: "Kept" })];
    expect(await data.readEntries(await upgradedDatabase(entries))).toMatchObject([
      { loggedAt: "0001-01-01T00:00:00+00:00", note: "Kept" },
    ]);
    expect(() => upgradedBackup(entries)).toThrow('entry 1 has no valid "loggedAt"');
  });

  test("a mistyped year can be mended", async () => {
    const db = await upgradedDatabase([old("a", { loggedAt: "0002-01-04T03:54:00.000-04:56.03333333333336" })]);
    expect(await data.readFirstLoggedDay(db)).toBeNull();
    const [entry] = await data.readEntries(db);
    await data.saveEntry(db, "a", { ...draftOf(entry), loggedAt: "2026-01-04T03:54:00-05:00" }, NOW);
    expect(await data.readFirstLoggedDay(db)).toBe("2026-01-04");
  });
});

test.each([
  ["a time that is none", { loggedAt: "0002-01-04T03:54:00.000-04:56.03333333333336" }],
  ["a rating of 4", { symptoms: { cough: 4 } }],
  ["an unknown impact", { impact: ["mood"] }],
])("a write with %s is refused", async (_, fields) => {
  const db = await databaseWith({ profile: sampleProfile() });
  await expect(data.saveEntry(db, "a", { ...EMPTY_DRAFT, severity: 1, ...fields }, NOW)).rejects.toThrow();
  expect(await data.readEntries(db)).toEqual([]);
});

test("a deletion is remembered until it is undone", async () => {
  const entry = sampleEntry("2026-06-01T08:00:00+02:00", 2);
  const db = await databaseWith({ profile: sampleProfile(), entries: [entry] });
  await data.deleteEntry(db, entry.id);
  expect(await data.readDeletedIds(db, "entries")).toEqual(new Set([entry.id]));
  await data.reinstateEntry(db, entry);
  expect(await data.readDeletedIds(db, "entries")).toEqual(new Set());
});
