import { newId, OpenError } from "@allergy-diary/data";
import { deleteDatabaseAsync } from "expo-sqlite";
import { createMMKV } from "react-native-mmkv";
import { clearFailures } from "./failure-log";
import { CACHE_ID, DATABASE_NAME, openSqlite } from "./sqlite-driver";

export const IS_ENCRYPTED = false;

// Long enough for a page that is being reloaded to let go.
const OTHER_TAB_WAIT_MS = 1500;

let isOurs = false;

/** Resolves to whether the lock was granted. It is then held until this tab closes. */
const holdLock = (options: LockOptions) =>
  new Promise<boolean>((resolve) => {
    const hold = (lock: Lock | null) => {
      resolve(lock !== null);
      return lock && new Promise(() => undefined);
    };
    navigator.locks.request(DATABASE_NAME, options, hold).catch(() => resolve(false));
  });

/** A browser lets one tab use the database file. A free lock has no time limit, which a stalled start could miss. */
async function claimForThisTab() {
  const takeIfFree = () => holdLock({ ifAvailable: true });
  isOurs =
    (await takeIfFree()) ||
    (await holdLock({ signal: AbortSignal.timeout(OTHER_TAB_WAIT_MS) })) ||
    (await takeIfFree());
  if (!isOurs) throw new OpenError("otherTab");
}

const POOL = "expo-sqlite";
const POOL_SIZE = 6;

/**
 * expo-sqlite makes its pool of files only where there is none. A reload in the middle of that leaves too few for the
 * journal, for good. It takes an empty file as a free one.
 */
async function completePool() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL, { create: true });
  const names = [];
  for await (const name of pool.keys()) names.push(name);
  for (let count = names.length; count > 0 && count < POOL_SIZE; count++)
    await pool.getFileHandle(newId(), { create: true });
}

const FILES_ARE_HELD = /Access ?Handle|Invalid VFS state/;
const RELOADS = "reloads-for-files";
const RELOAD_DELAYS_MS = [200, 800, 2000];

/**
 * The page before this one can hold the files for a moment after its lock is gone. expo-sqlite's worker never recovers
 * from meeting that, so the page is loaded again: a few times by itself, and then on Try again.
 */
async function openOrReload() {
  const reloads = Number(sessionStorage.getItem(RELOADS));
  sessionStorage.removeItem(RELOADS);
  try {
    await completePool();
    return await openSqlite();
  } catch (cause) {
    if (!FILES_ARE_HELD.test(String(cause))) throw cause;
    if (reloads >= RELOAD_DELAYS_MS.length) throw new OpenError("otherTab", cause);
    sessionStorage.setItem(RELOADS, String(reloads + 1));
    setTimeout(() => location.reload(), RELOAD_DELAYS_MS[reloads]);
    return new Promise<never>(() => undefined);
  }
}

/** A browser has no SQLCipher and no secure store, so nothing here is encrypted; the app says so. */
export async function openDeviceStorage() {
  if (!isOurs) await claimForThisTab();
  // Asks the browser not to evict the diary when space runs low.
  void navigator.storage.persist();
  return { driver: await openOrReload(), cache: createMMKV({ id: CACHE_ID }) };
}

export async function eraseDeviceStorage() {
  createMMKV({ id: CACHE_ID }).clearAll();
  await deleteDatabaseAsync(DATABASE_NAME);
  clearFailures();
}
