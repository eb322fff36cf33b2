import { deleteEntry, putRecords } from "@allergy-diary/data";
import { readBackupStatus, readHoldings } from "@allergy-diary/data/backup";
import { readBackup, unlockBackup } from "@allergy-diary/domain/backup";
import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { act, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { runInBackground } from "~/jobs/background";
import { shareFile } from "~/lib/files";
import { database, find, launch, onboard, openApp, phone, quit, screen, setClock, tap, type } from "./support/app";
import { moveToNewPhone } from "./support/new-phone";

// The real cost takes a minute under Jest; the format's own tests and the browser's use it.
jest.mock("../../../packages/domain/src/backup/lock", () => {
  const actual = jest.requireActual("../../../packages/domain/src/backup/lock");
  return { ...actual, newKey: (locking) => actual.newKey({ ...locking, cost: 1024 }) };
});

const PASSPHRASE = "birch pollen meadow";
const diary = simulateDiary({ days: 500, entries: 40, habits: "real" });
const text = JSON.stringify(diary);

async function ownRecords() {
  const { profile, tags, medicines, remedies, entries, places } = await readHoldings(await database());
  return { profile, tags, medicines, remedies, entries, places };
}

const lastBackupAt = async () => (await readBackupStatus(await database())).lastAt;

/** What left through iOS's share sheet, or was saved through Android's dialog. */
const savedFiles = () => [
  ...phone.shared.map(({ uri, bytes }) => ({ path: uri, bytes })),
  ...phone.files().filter(({ path }) => path.includes("/saved/")),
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
  await openApp("/settings", { diary });
  const before = await ownRecords();
  await tap("Back up, No backup yet");
  await tap("Save backup file");
  await screen.findByText("Use at least 10 characters.");
  await type("Passphrase", PASSPHRASE);
  await screen.findByText("The two passphrases differ.");
  await type("Repeat the passphrase", PASSPHRASE);
  await tap("Save backup file");
  await screen.findByText(/^Backup made/);
  const [{ path, bytes }] = savedFiles();
  expect(path).toMatch(/allergy-diary-backup-2026-07-01\.json$/);
  expect(bytes.includes("Luxembourg")).toBe(false);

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
  await screen.findByText("Entries added: 40.");
  await tap("Done");
  await find("button", "Log now");
  expect(await ownRecords()).toEqual(before);
});

test("restoring from Settings keeps the profile, names places that do not fit, and leaves no copy behind", async () => {
  const place = (name) => ({ id: name, providerId: name, name, lat: 1, lon: 2, createdAt: diary.exportedAt });
  const profile = { ...diary.profile, sensitivities: ["mould"] };
  await openApp("/settings", { diary: { profile, places: [..."ABCDEFGHI"].map(place) } });
  await tap("Restore a backup");
  await pick(`\ufeff${JSON.stringify({ ...diary, places: ["Oslo", "Lima"].map(place) })}\r\n`);
  await screen.findByText(/do not fit: Lima$/);
  await tap("Restore");
  await screen.findByText("Backup restored");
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
    ["{}", /^This file is not a backup from/],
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
  await screen.findByText(/^Nothing was changed. Check/);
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
  expect(screen.queryByText("Replace my diary")).toBeNull();
  await tap("Restore the rest");
  await screen.findByText("Entries added: 39.");
  expect((await ownRecords()).entries).toEqual(rest);
});

test("a damaged profile leads on to setting the app up", async () => {
  await openApp("/", { diary: null });
  await tap("Restore a backup");
  await pick(JSON.stringify({ ...diary, profile: null }));
  await tap("Restore the rest");
  await screen.findByText("Entries added: 40. Next, set up the app.");
  await tap("Done");
  await screen.findByText("In your diary: 40 entries");
  await onboard();
  expect((await ownRecords()).entries).toEqual(diary.entries);
});

test("the preview names what will change, and what was deleted comes back only when asked for", async () => {
  const [gone, edited, missing, ...others] = diary.entries;
  const [cat, ...tags] = diary.tags;
  await openApp("/restore", { diary: { ...diary, entries: [gone, edited, ...others] } });
  const db = await database();
  await deleteEntry(db, gone.id);
  await putRecords(db, "entries", [{ ...edited, severity: 5 - edited.severity, updatedAt: "2020-01-01T00:00:00Z" }]);
  const ids = async () => (await ownRecords()).entries.map(({ id }) => id);

  await pick(JSON.stringify({ ...diary, tags: [{ ...cat, label: "Tom", updatedAt: diary.exportedAt }, ...tags] }));
  for (const words of ["To add", "To change", "Deleted on this device", `${cat.label} → Tom`])
    await screen.findByText(words);
  await screen.findByText(new RegExp(`severity ${5 - edited.severity} → .* severity ${edited.severity}$`));
  await tap("Restore");
  await screen.findByText("Entries added: 1. Entries changed: 1.");
  await screen.findByText("Also changed: Tags.");
  expect([(await ids()).includes(gone.id), (await ids()).includes(missing.id)]).toEqual([false, true]);

  await tap("Done");
  await tap("Settings");
  await tap("Restore a backup");
  await pick(text);
  await screen.findByText("Nothing will change.");
  await tap("Bring these back", "switch");
  await screen.findByText("To add");
  await tap("Restore");
  await screen.findByText("Entries added: 1.");
  expect(await ids()).toContain(gone.id);
});

test("another person's file is asked about, can replace the diary, and Undo gives the diary back", async () => {
  const mine = { profile: sampleProfile({ id: "mine" }), entries: [sampleEntry("2026-06-30T08:00:00+02:00", 2)] };
  await openApp("/restore", { diary: mine });
  const before = await ownRecords();
  await pick(text);
  await tap("Yes, it is mine");
  await tap("Replace my diary", "radio");
  await screen.findByText("To remove");
  await tap("Replace");
  await screen.findByText("Entries added: 40. Entries removed: 1.");
  expect(await ownRecords()).toMatchObject({ profile: diary.profile, entries: diary.entries });
  await tap("Undo");
  await screen.findByText("Your diary is as it was.");
  expect(await ownRecords()).toEqual(before);
});

describe("a backup does not count", () => {
  test("when it is cancelled, and Delete all then says that there is none", async () => {
    await openApp("/settings", { diary });
    await tap("Delete all data");
    await tap("Back up first");
    await tap(/^Lock with a passphrase/, "switch");
    Object.assign(phone, { shareAnswer: "cancel", savesDocument: false });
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

test.each([
  ["a quarter of an hour ago", "2026-07-01T11:44:00+02:00", 0],
  ["just now", "2026-07-01T11:50:00+02:00", 1],
  ["under a clock that ran ahead", "2027-07-01T12:00:00+02:00", 0],
])(
  "after the process has ended, the background task goes by the time of a file shared %s",
  async (_, sharedAt, left) => {
    await openApp("/settings", { now: sharedAt });
    await find("button", "Delete all data");
    await shareFile({ name: "report.txt", mimeType: "text/plain", content: "Sneezing" });
    await quit();
    setClock("2026-07-01T12:00:00+02:00");
    await runInBackground();
    expect(phone.files().filter(({ path }) => path.endsWith("report.txt"))).toHaveLength(left);
  },
);

describe("the automatic copy", () => {
  const OFFER = "Keep your diary if this phone is lost";
  const copy = () => phone.files().find(({ path }) => path.endsWith("allergy-diary-copy.json"))?.bytes;
  const entriesInCopy = async (passphrase = PASSPHRASE) => (await unlockBackup(readBackup(copy()), passphrase)).entries;
  const hasKey = () => [...phone.secureStore.keys()].some((name) => name.includes("copy-key"));

  async function setPassphrase(passphrase, action) {
    for (const label of ["Passphrase", "Repeat the passphrase"]) await type(label, passphrase);
    await tap(action);
    await find("switch", "Keep a locked copy, Last updated: Today");
  }

  async function turnOn() {
    await openApp("/automatic-copy", { diary });
    await setPassphrase(PASSPHRASE, "Turn on");
  }

  async function logAndRunJobs(moment) {
    setClock(moment);
    await putRecords(await database(), "entries", [sampleEntry(moment, 3)]);
    await act(runInBackground);
  }

  async function unlockAndRestore() {
    await type("Passphrase", PASSPHRASE);
    for (const button of ["Unlock", "Restore", "Done"]) await tap(button);
    await find("button", "Log now");
  }

  test("is offered on Home, and while it is off nothing readable goes to a new phone", async () => {
    await openApp("/", { diary: simulateDiary({ days: 10 }) });
    await screen.findByText(OFFER);
    await tap("Dismiss the backup reminder");
    await waitFor(() => expect(screen.queryByText(OFFER)).not.toBeOnTheScreen());
    const carried = await moveToNewPhone();
    expect(carried.filter(({ path }) => Platform.OS === "android" || path.includes("copy"))).toEqual([]);
  });

  test("brings the diary to a new phone, which asks only for the passphrase and then keeps it current", async () => {
    await turnOn();
    const first = copy();
    await logAndRunJobs("2026-07-01T13:00:00+02:00");
    expect(copy()).toEqual(first);
    await logAndRunJobs("2026-07-02T08:00:00+02:00");
    expect(JSON.parse(copy()).locked.nonce).not.toBe(JSON.parse(first).locked.nonce);
    const before = await ownRecords();

    const carried = await moveToNewPhone("device-transfer");
    expect([carried.some(({ bytes }) => bytes.includes("Luxembourg")), phone.secureStore.size]).toEqual([false, 0]);
    launch();
    await tap(/Restore my diary$/);
    await unlockAndRestore();
    expect(await ownRecords()).toEqual(before);

    await logAndRunJobs("2026-07-03T08:00:00+02:00");
    expect(await entriesInCopy()).toHaveLength(43);
  });

  test("outlasts a new phone that is set up and used first", async () => {
    await turnOn();
    const [made, before] = [copy(), await ownRecords()];
    await moveToNewPhone();
    launch();
    if (Platform.OS === "ios") for (const button of ["Start again", "Delete and start again"]) await tap(button);
    await onboard();
    await logAndRunJobs("2026-07-02T08:00:00+02:00");
    expect(copy()).toEqual(made);

    await tap(/Restore my diary$/);
    await unlockAndRestore();
    const { entries, ...rest } = await ownRecords();
    expect({ ...rest, entries: entries.slice(1) }).toEqual(before);
  });

  test("stays whole when a write fails, which Home shows, and a clock that ran ahead does not stop it", async () => {
    await turnOn();
    phone.diskIsFull = true;
    await logAndRunJobs("2026-07-02T08:00:00+02:00");
    expect(await entriesInCopy()).toHaveLength(40);
    await tap("Back");
    await tap("Automatic copy, It could not be updated");
    phone.diskIsFull = false;
    await tap("Try again");
    await find("switch", /^Keep a locked copy, Last updated/);
    expect(await entriesInCopy()).toHaveLength(41);

    for (const day of ["2027-07-01", "2026-07-03"]) await logAndRunJobs(`${day}T08:00:00+02:00`);
    expect(await entriesInCopy()).toHaveLength(43);
  });

  test("has its passphrase checked, and changed once its key is lost, and goes with the switch", async () => {
    await turnOn();
    await tap("Check the passphrase");
    await type("Passphrase", "birch pollen");
    await tap("Check");
    await screen.findByText(/^That is not the passphrase/);
    await type("Passphrase", PASSPHRASE);
    await tap("Check");
    await screen.findByText("That is the right passphrase.");

    phone.secureStore.delete("key_v1-copy-key");
    await logAndRunJobs("2026-07-02T08:00:00+02:00");
    await screen.findByText(/^The phone cannot read the copy’s key/);
    await tap("Change the passphrase");
    for (const label of ["Passphrase", "Repeat the passphrase"]) await type(label, "alder hazel rye nettle");
    await tap("Change");
    await screen.findByText("Passphrase changed");
    expect(await entriesInCopy("alder hazel rye nettle")).toHaveLength(41);

    await tap(/^Keep a locked copy/, "switch");
    await tap("Delete the copy");
    await find("button", "Turn on");
    await logAndRunJobs("2026-07-03T08:00:00+02:00");
    expect([copy(), hasKey()]).toEqual([undefined, false]);
  });

  test("goes with Delete all, which does not count it as a backup", async () => {
    await turnOn();
    await quit();
    launch("/delete-all");
    for (const words of ["The automatic copy is deleted too.", "40 entries are not in a backup yet."])
      await screen.findByText(words);
    await tap("Delete everything");
    await find("button", "I understand and accept");
    expect([copy(), hasKey()]).toEqual([undefined, false]);
  });
});
