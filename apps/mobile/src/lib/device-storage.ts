import { OpenError, type SqlDriver } from "@allergy-diary/data";
import { File } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";
import { createMMKV } from "react-native-mmkv";
import { deleteKeys, loadKeys, newCacheKey } from "./device-keys";
import { clearFailures } from "./failure-log";
import { CACHE_ID, DATABASE_NAME, openSqlite } from "./sqlite-driver";

export const IS_ENCRYPTED: boolean = true;

const databaseFile = (suffix = "") => new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix);

async function unlock(driver: SqlDriver, key: string) {
  // Plain SQLite, as in Expo Go, would ignore the key and store the diary readable.
  if ((await driver.all("PRAGMA cipher_version", [])).length === 0) throw new OpenError("notEncrypted");
  await driver.exec(`PRAGMA key = "x'${key}'"`);
  await driver.all("SELECT count(*) FROM sqlite_master", []).catch((cause: unknown) => {
    throw new OpenError(String(cause).includes("not a database") ? "keyMissing" : "storage", cause);
  });
}

/** MMKV hands back an instance that is already open with the key that it had, so the key is also set afterwards. */
function openCache(key: string) {
  const cache = createMMKV({ id: CACHE_ID, encryptionKey: key, encryptionType: "AES-256" });
  cache.encrypt(key, "AES-256");
  return cache;
}

/** The diary's database and the offline cache, both encrypted with keys that stay in this device's secure store. */
export async function openDeviceStorage() {
  const keys = await loadKeys({ diaryExists: databaseFile().exists });
  const driver = await openSqlite();
  try {
    await unlock(driver, keys.database);
    return { driver, cache: openCache(keys.cache) };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

/** The database must be closed. The keys go last, so that an interruption never leaves a diary without its key. */
export async function eraseDeviceStorage() {
  // `deleteMMKV` would free an instance that the library calls at every return to the foreground.
  openCache(newCacheKey()).clearAll();
  for (const file of ["-journal", "-wal", "-shm", ""].map((suffix) => databaseFile(suffix)))
    if (file.exists) file.delete();
  await deleteKeys();
  clearFailures();
}
