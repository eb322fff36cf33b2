import { MIGRATIONS, readEntries, readProfile } from "@allergy-diary/data";
import { sampleEntry, simulateDiary } from "@allergy-diary/tools/simulation";
import { act, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { api } from "~/session/api";
import { eraseEverything } from "~/session/erase";
import { shareFile } from "~/lib/files";
import { i18n } from "~/lib/i18n";
import { openSession } from "~/session/session";
import { useDraftStore } from "~/stores/draft-store";
import { useRequestLogStore } from "~/stores/request-log-store";
import {
  backend,
  database,
  find,
  goThrough,
  launch,
  onboard,
  openApp,
  passTime,
  phone,
  quit,
  screen,
  setClock,
  tap,
} from "./support/app";

const MARKER = "zebrafinch";
const entries = [sampleEntry("2026-06-30T08:00:00+02:00", 4, { note: MARKER })];
const diary = { entries };

const filesHolding = (word) => phone.files().flatMap(({ path, bytes }) => (bytes.includes(word) ? path : []));
const storedKeys = () => [...phone.secureStore.values()].map(({ value }) => value);
const cachedText = () => JSON.stringify([...phone.mmkv.values()].map(({ values }) => [...values]));
const atHome = () => find("button", "Log now");
const atOnboarding = () => find("button", "I understand and accept");

/** Leaves a diary on the phone with the app closed, and returns the phone's files. */
async function useAndQuit() {
  await openApp("/", { diary });
  await atHome();
  await quit();
  return phone.files();
}

describe("encryption", () => {
  test("a note is in no file's bytes, the journal included, and the keys are bound to the device", async () => {
    await openApp("/", { diary });
    await atHome();
    await (
      await database()
    ).transaction(async (sql) => {
      await sql.write("entries", "UPDATE entries SET record = json_set(record, '$.severity', 5)");
      expect(phone.files().map(({ path }) => path)).toContainEqual(expect.stringMatching(/diary\.db-journal$/));
      expect([...filesHolding(MARKER), ...filesHolding("SQLite format")]).toEqual([]);
    });

    const accessibility = [...phone.secureStore.values()].map(({ options }) => options.keychainAccessible);
    expect(accessibility).toEqual(Array(2).fill("afterFirstUnlockThisDeviceOnly"));
    const keys = JSON.parse(storedKeys()[0]);
    expect(keys.database).toMatch(/^[0-9a-f]{64}$/);
    expect([...phone.mmkv.values()].map(({ config }) => config)).toEqual([
      { id: "query-cache", encryptionKey: keys.cache, encryptionType: "AES-256" },
    ]);
    expect(Buffer.byteLength(keys.cache)).toBe(32);
    expect([...filesHolding(keys.database), ...filesHolding(keys.cache)]).toEqual([]);
  });

  test("an unlocked backup that was shared is gone at the next start", async () => {
    await openApp("/backup", { diary });
    await tap(/^Lock with a passphrase/, "switch");
    await tap(Platform.OS === "ios" ? "Save backup file" : "Send with another app");
    await waitFor(() => expect(phone.shared).toHaveLength(1));
    expect(phone.shared[0].bytes.includes(MARKER)).toBe(true);
    await quit();
    launch();
    await atHome();
    expect(filesHolding(MARKER)).toEqual([]);
  });

  test("a shared file goes after a quarter of an hour, though the app keeps running", async () => {
    await openApp();
    await atHome();
    await shareFile({ name: "report.txt", mimeType: "text/plain", content: MARKER });
    setClock("2026-07-01T12:10:00+02:00");
    await goThrough("background", "active");
    expect(filesHolding(MARKER)).toHaveLength(1);
    setClock("2026-07-01T12:16:00+02:00");
    await goThrough("background", "active");
    await waitFor(() => expect(filesHolding(MARKER)).toEqual([]));
  });

  test("a build without SQLCipher stores nothing", async () => {
    phone.hasSqlCipher = false;
    launch();
    await find("button", "Try again");
    expect(phone.files().filter(({ bytes }) => bytes.length > 0)).toEqual([]);
  });
});

describe("a secure store that fails", () => {
  const outlastRetries = () => passTime(1600);

  test("briefly is tried again", async () => {
    await useAndQuit();
    phone.secureStoreFailures = 8;
    launch();
    await atHome();
    expect(await readEntries(await database())).toEqual(entries);
  });

  test("for longer gets a message, and never a new key", async () => {
    const files = await useAndQuit();
    const keys = storedKeys();
    phone.secureStoreFailures = Infinity;
    launch();
    await outlastRetries();
    await find("button", "Try again");
    expect([storedKeys(), phone.files()]).toEqual([keys, files]);
    phone.secureStoreFailures = 0;
    await tap("Try again");
    await atHome();
  });

  test("to decrypt one copy of the keys, and deletes it, costs nothing, time after time", async () => {
    await useAndQuit();
    const keys = storedKeys();
    for (let start = 0; start < 3; start++) {
      phone.undecryptableReads = 1;
      expect(await readEntries(await database())).toEqual(entries);
      await quit();
    }
    expect(storedKeys()).toEqual(keys);
  });

  test("keeps a second copy of keys that the first release stored once", async () => {
    await useAndQuit();
    const [keys] = storedKeys();
    phone.secureStore = new Map([["key_v1-diary-keys", { value: keys }]]);
    expect(await readEntries(await database())).toEqual(entries);
    expect(storedKeys()).toEqual([keys, keys]);
  });

  describe("for good", () => {
    async function failRepeatedly() {
      const files = await useAndQuit();
      phone.brokenServices = new Set(["key_v1", "diary-keys-2"]);
      launch();
      await outlastRetries();
      await tap("Try again");
      await outlastRetries();
      await screen.findByRole("button", { name: "Try again", disabled: false });
      expect(screen.queryByText("Start again")).toBeNull();
      await tap("Try again");
      await outlastRetries();
      await screen.findByText("The diary still does not open");
      expect(phone.files()).toEqual(files);
    }

    test("can still be tried again", async () => {
      await failRepeatedly();
      phone.brokenServices.clear();
      await tap("Try again");
      await atHome();
    });

    test("offers to start again", async () => {
      await failRepeatedly();
      await tap("Start again");
      await tap("Delete and start again");
      await atOnboarding();
    });

    test("offers to restore", async () => {
      await failRepeatedly();
      const backup = simulateDiary({ days: 10 });
      phone.fileToPick = JSON.stringify(backup);
      for (const button of ["Restore a backup", "Choose file", "Restore", "Done"]) await tap(button);
      await atHome();
      expect(await readEntries(await database())).toEqual(backup.entries);
    });
  });
});

describe("a database without its key", () => {
  const loseKey = () => phone.secureStore.clear();
  const swapKey = () =>
    phone.secureStore.forEach((item) => (item.value = JSON.stringify({ database: "ab".repeat(32), cache: "c" })));

  test.each([loseKey, swapKey])("is left alone until starting again is confirmed (%p)", async (breakKey) => {
    const files = await useAndQuit();
    breakKey();
    const keys = storedKeys();
    launch();
    await tap("Start again");
    await tap("Cancel");
    expect([storedKeys(), phone.files()]).toEqual([keys, files]);

    await tap("Start again");
    await tap("Delete and start again");
    await atOnboarding();
    expect(await readEntries(await database())).toEqual([]);
  });

  test("is replaced by a backup, but not by a bad file", async () => {
    const files = await useAndQuit();
    loseKey();
    launch();
    await tap("Restore a backup");
    phone.fileToPick = "{}";
    await tap("Choose file");
    await screen.findByText("Nothing was changed");
    expect(phone.files()).toEqual(expect.arrayContaining(files));

    const backup = simulateDiary({ days: 10 });
    phone.fileToPick = JSON.stringify(backup);
    await tap("Choose another file");
    await tap("Restore");
    await tap("Done");
    await atHome();
    expect(await readEntries(await database())).toEqual(backup.entries);
  });
});

test("a migration that fails halfway leaves the old database whole, and the app says so", async () => {
  const files = await useAndQuit();
  MIGRATIONS.push("DELETE FROM entries; SELECT * FROM no_such_table");
  try {
    launch();
    await screen.findByText(i18n.t("home:failure.migration"));
    expect(phone.files()).toEqual(files);
  } finally {
    MIGRATIONS.pop();
  }
  await tap("Try again");
  await atHome();
  expect(await readEntries(await database())).toEqual(entries);
});

describe("Delete all", () => {
  async function deleteAll() {
    await tap("Delete all data");
    await tap("Delete everything");
  }

  test("removes the diary, keys, caches, leftover files and notifications", async () => {
    await openApp("/settings", { diary });
    await find("button", "Delete all data");
    const keys = storedKeys();
    const { queryClient } = await openSession();
    queryClient.setQueryData(["remote", "test"], MARKER);
    await api.searchPlaces(MARKER, "en");
    await waitFor(() => expect(cachedText().split(MARKER)).toHaveLength(3));
    await shareFile({ name: "report.csv", mimeType: "text/csv", content: MARKER });
    phone.notifications.scheduled.set("morning", {});
    useDraftStore.setState({ recovered: { note: MARKER } });

    await deleteAll();
    await atOnboarding();
    expect([await readProfile(await database()), await readEntries(await database())]).toEqual([null, []]);
    expect(phone.files().map(({ path }) => path.split("/").pop())).toEqual(["diary.db"]);
    expect(storedKeys()).not.toContain(keys[0]);
    expect(phone.mmkv.get("query-cache").config.encryptionKey).toBe(JSON.parse(storedKeys()[0]).cache);
    expect(phone.quickActions).toEqual([]);
    expect(cachedText()).not.toContain(MARKER);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(phone.notifications.scheduled.size).toBe(0);
    expect([useDraftStore.getState().recovered, useRequestLogStore.getState().requests]).toEqual([null, []]);
  });

  test("logging works before it, and again after it and a return to the foreground", async () => {
    async function log(severity) {
      await tap(new RegExp(`^Log severity ${severity}`));
      await waitFor(async () => expect(await readEntries(await database())).toMatchObject([{ severity }]));
    }
    await openApp();
    await log(4);
    await tap("Settings");
    await deleteAll();
    await atOnboarding();
    await goThrough("background", "active");
    await onboard();
    await log(2);
    await quit();
    launch();
    await atHome();
    expect(await readEntries(await database())).toMatchObject([{ severity: 2 }]);
  });

  test("closing the sheet deletes nothing", async () => {
    await openApp("/settings", { diary });
    await tap("Delete all data");
    await tap("Close");
    expect(await readEntries(await database())).toEqual(entries);
  });

  test("answers that were on their way write nothing back", async () => {
    backend.fail("/", { delayMs: 1500 });
    await openApp("/", { diary });
    await tap("Settings");
    const { db, queryClient } = await openSession();
    const answer = api.searchPlaces("Lisbon", "en").then((places) => {
      queryClient.setQueryData(["remote", "late"], places);
      return db.write("app_state", "INSERT INTO app_state VALUES ('late', '1')").catch((error) => error.message);
    });
    await deleteAll();
    await atOnboarding();
    await act(() => new Promise((resolve) => setTimeout(resolve, 4000)));

    expect(await answer).toBe("The diary is closed");
    expect(cachedText()).not.toMatch(/Lisbon|49\.6/);
    for (const table of ["conditions", "briefs", "app_state"])
      expect(await (await database()).all(`SELECT * FROM ${table}`)).toEqual([]);
    expect([useRequestLogStore.getState().requests, phone.notifications.scheduled.size]).toEqual([[], 0]);
  });

  test("a background task that wakes meanwhile gets the empty diary", async () => {
    await useAndQuit();
    const [, session] = await Promise.all([eraseEverything(), openSession()]);
    expect(await readEntries(session.db)).toEqual([]);
  });

  test("a failure is told, and can be tried again", async () => {
    await openApp("/settings", { diary });
    const keys = storedKeys();
    jest.spyOn(phone.secureStore, "delete").mockImplementationOnce(() => {
      throw new Error("The keychain is busy");
    });
    await deleteAll();
    await screen.findByText("Not everything could be deleted.");
    await tap("Try again");
    await waitFor(() => expect([storedKeys().length, storedKeys()[0] === keys[0]]).toEqual([2, false]));
    await atOnboarding();
  });
});
