import { readHoldings } from "@allergy-diary/data/backup";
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
const diary = simulateDiary({ days: 500, entries: 40 });
const text = JSON.stringify(diary);

async function ownRecords() {
  const { profile, tags, entries, places } = await readHoldings(await database());
  return { profile, tags, entries, places };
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
  const [{ uri, bytes }] = phone.shared;
  expect(uri).toMatch(/allergy-diary-backup-2026-07-01\.json$/);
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
    [JSON.stringify({ ...diary, version: 2 }), /newer version of the app \(format 2\)/],
    [Buffer.alloc(50_000_001), /over 50 MB/],
    [text.replace('"severity":', '"severity":9'), /damaged \(entries\[0\]\.severity\)/],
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

test("a backup that cannot be written is not shared or counted", async () => {
  await openApp("/backup", { diary });
  phone.diskIsFull = true;
  await tap(/^Lock with a passphrase/, "switch");
  await tap("Save backup file");
  await screen.findByText(/^No backup was made/);
  expect([phone.shared, screen.getAllByText("No backup yet").length]).toEqual([[], 1]);
});

test("the reminder can be dismissed", async () => {
  await openApp("/", { diary });
  await tap("Dismiss the backup reminder");
  await waitFor(() => expect(screen.queryByText(/not in a backup yet/)).toBeNull());
});
