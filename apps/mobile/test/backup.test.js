import { deleteEntry, putRecords } from "@allergy-diary/data";
import { readBackupStatus, readHoldings } from "@allergy-diary/data/backup";
import { sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { database, find, openApp, phone, screen, tap, type } from "./support/app";

// The real cost takes a minute under Jest; the format's own tests and the browser's use it.
jest.mock("../../../packages/domain/src/backup/lock", () => {
  const actual = jest.requireActual("../../../packages/domain/src/backup/lock");
  return { ...actual, lock: (bytes, locking) => actual.lock(bytes, { ...locking, cost: 1024 }) };
});

const PASSPHRASE = "birch pollen meadow";
const diary = simulateDiary({ days: 500, entries: 40, habits: "real" });
const text = JSON.stringify(diary);

async function ownRecords() {
  const { profile, tags, medicines, remedies, entries, places } = await readHoldings(await database());
  return { profile, tags, medicines, remedies, entries, places };
}

const lastBackupAt = async () => (await readBackupStatus(await database())).lastAt;

/** What left through iOS's share sheet, or lies in the folder picked on Android. */
const savedFiles = () => [
  ...phone.shared.map(({ uri, bytes }) => ({ path: uri, bytes })),
  ...phone.files().filter(({ path }) => path.includes("picked-folder")),
];

async function openUnlockedBackup() {
  await openApp("/backup", { diary });
  await tap(/^Lock with a passphrase/, "switch");
}

async function pick(content) {
  phone.fileToPick = content;
  await tap(/^Choose (another )?file$/);
}

test("back up, delete all, restore during onboarding: the same diary", async () => {
  await openApp("/", { diary });
  await screen.findByText("40 entries are not in a backup yet.");
  const before = await ownRecords();
  await tap("Back up");
  await tap("Save backup file");
  await screen.findByText("Use at least 10 characters.");
  await type("Passphrase", PASSPHRASE);
  await screen.findByText("The two passphrases differ.");
  await type("Repeat the passphrase", PASSPHRASE);
  await tap("Save backup file");
  await screen.findByText(/^Backup made/);
  await waitFor(() => expect(screen.queryByText(/not in a backup yet/)).toBeNull());
  const [{ path, bytes }] = savedFiles();
  expect(path).toMatch(/allergy-diary-backup-2026-07-01\.json$/);
  expect(bytes.includes("Luxembourg")).toBe(false);

  await tap("Settings");
  await find("button", "Back up, Last backup: Today");
  await tap("Delete all data");
  await tap("Delete everything");
  await find("button", "I understand and accept");
  await tap("Restore a backup");
  await pick(bytes);
  await type("Passphrase", "birch pollen");
  await tap("Unlock");
  await screen.findByText("That is not this backup’s passphrase.");
  await type("Passphrase", PASSPHRASE);
  await tap("Unlock");
  await screen.findByText("In this backup");
  expect((await ownRecords()).profile).toBeNull();
  await tap("Restore");
  await screen.findByText("Entries added: 40. Entries updated: 0.");
  await tap("Done");
  await find("button", "Log now");
  expect(await ownRecords()).toEqual(before);
});

test("restoring from Settings keeps the profile, names places that do not fit, and leaves no copy behind", async () => {
  const place = (name) => ({ id: name, providerId: name, name, lat: 1, lon: 2, createdAt: diary.exportedAt });
  const profile = sampleProfile({ sensitivities: ["mould"] });
  await openApp("/settings", { diary: { profile, places: [..."ABCDEFGHI"].map(place) } });
  await tap("Restore a backup");
  await pick(`\ufeff${JSON.stringify({ ...diary, places: ["Oslo", "Lima"].map(place) })}\r\n`);
  await tap("Restore");
  await screen.findByText(/did not fit: Lima$/);
  expect(await ownRecords()).toMatchObject({ profile, entries: diary.entries });
  const copies = phone.files().filter(({ bytes }) => bytes.includes("Lima"));
  expect(copies.map(({ path }) => path.split("/").at(-2))).toEqual(Platform.OS === "ios" ? [] : ["downloads"]);
});

test("each bad file gets its own message, and changes nothing", async () => {
  await openApp("/restore");
  await pick(null);
  const before = await ownRecords();
  for (const [content, message] of [
    [text.slice(0, 5000), /cut off/],
    ["date,severity", /^This file is not a backup from/],
    [JSON.stringify({ ...diary, version: 4 }), /newer version of the app \(format 4\)/],
    [Buffer.alloc(50_000_001), /over 50 MB/],
    [Buffer.from(`\ufeff${text}`, "utf16le"), /^This is not a backup as the app saves one/],
    [JSON.stringify({ ...diary, entries: Array(2000).fill({}) }), /too damaged to restore/],
  ]) {
    await pick(content);
    await screen.findByText(message);
  }
  await pick(text);
  phone.sqlFault = (statement) => {
    if (statement.includes("INSERT OR REPLACE INTO app_state")) throw new Error("database or disk is full");
  };
  await tap("Restore");
  await screen.findByText(/^Nothing was restored/);
  expect(await ownRecords()).toEqual(before);
});

test("a damaged entry is named, and the rest is restored", async () => {
  await openApp("/restore");
  const [first, ...rest] = diary.entries;
  await pick(
    JSON.stringify({ ...diary, entries: [{ ...first, loggedAt: "2026-03-04T08:00:00Z", severity: 9 }, ...rest] }),
  );
  await screen.findByText(/^1 item in this backup is damaged/);
  await screen.findByText("Entry · 4 Mar 2026");
  await tap("Restore the rest");
  await screen.findByText("Entries added: 39. Entries updated: 0.");
  expect((await ownRecords()).entries).toEqual(rest);
});

test("the preview says what will change, and deleted entries come back only when asked for", async () => {
  const [gone, edited, missing, ...others] = diary.entries;
  await openApp("/restore", { diary: { ...diary, entries: [gone, edited, ...others] } });
  const db = await database();
  await deleteEntry(db, gone.id);
  await putRecords(db, "entries", [{ ...edited, updatedAt: "2020-01-01T00:00:00Z" }]);
  const ids = async () => (await ownRecords()).entries.map(({ id }) => id);
  async function expectFact(label, value) {
    let line = await screen.findByText(label);
    while (line.type !== "View") line = line.parent;
    expect(line).toHaveTextContent(`${label}${value}`);
  }

  await pick(text);
  await expectFact("Entries to add", 1);
  await expectFact("Entries to update", 1);
  await expectFact("Deleted on this device", 1);
  await screen.findByText(new RegExp(`· severity ${gone.severity}$`));
  await tap("Restore");
  await screen.findByText("Entries added: 1. Entries updated: 1.");
  expect([(await ids()).includes(gone.id), (await ids()).includes(missing.id)]).toEqual([false, true]);

  await tap("Done");
  await tap("Settings");
  await tap("Restore a backup");
  await pick(text);
  await expectFact("Entries to add", 0);
  await tap("Bring back deleted entries", "switch");
  await expectFact("Entries to add", 1);
  await tap("Restore");
  await screen.findByText("Entries added: 1. Entries updated: 0.");
  expect(await ids()).toContain(gone.id);
});

describe("a backup does not count", () => {
  test("when it is cancelled, and Delete all then says that there is none", async () => {
    await openApp("/settings", { diary });
    await tap("Delete all data");
    await tap("Back up first");
    await tap(/^Lock with a passphrase/, "switch");
    Object.assign(phone, { shareAnswer: "cancel", picksFolder: false });
    await tap("Save backup file");
    await screen.findByText("No backup was made, because the file was not saved.");
    expect([screen.queryByText(/^Backup made/), await lastBackupAt()]).toEqual([null, null]);
    await tap("Back");
    await tap("Delete all data");
    await screen.findByText("No backup yet");
    await screen.findByText("40 entries are not in a backup yet.");
  });

  test("when it cannot be written, and no empty file is left", async () => {
    await openUnlockedBackup();
    phone.diskIsFull = true;
    await tap("Save backup file");
    await screen.findByText(/^No backup was made\. Check/);
    expect([savedFiles(), await lastBackupAt()]).toEqual([[], null]);
  });

  if (Platform.OS === "ios")
    test("when the share sheet never answers, and can be made again", async () => {
      await openUnlockedBackup();
      phone.shareAnswer = "abandon";
      await tap("Save backup file");
      await screen.findByRole("button", { name: "Save backup file", disabled: false });
      expect(await lastBackupAt()).toBeNull();
      phone.shareAnswer = "send";
      await tap("Save backup file");
      await screen.findByText(/^Backup made/);
    });
  else
    test("when it is sent with another app, until the person says that it is saved", async () => {
      await openUnlockedBackup();
      await tap("Send with another app");
      await tap("No, not saved");
      await screen.findByText(/^No backup was made/);
      expect(await lastBackupAt()).toBeNull();
      await tap("Send with another app");
      await tap("Yes, it is saved");
      await screen.findByText(/^Backup made/);
      expect(await lastBackupAt()).toMatch(/^2026-07-01/);
    });
});

test("the reminder can be dismissed", async () => {
  await openApp("/", { diary });
  await tap("Dismiss the backup reminder");
  await waitFor(() => expect(screen.queryByText(/not in a backup yet/)).toBeNull());
});
