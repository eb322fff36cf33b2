import { OpenError } from "@allergy-diary/data";
import * as SecureStore from "expo-secure-store";
import { randomBytes } from "./random-bytes";

export interface DeviceKeys {
  /** 256 bits, in hex. */
  database: string;
  /** 192 bits, in 32 characters, the most that MMKV takes. */
  cache: string;
}

/** Readable by a background task, and never restored to another device. */
export const ON_THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const ITEM = "diary-keys";
const RETRY_DELAYS_MS = [100, 300, 900];

/** Android deletes an item that it fails to decrypt, so one copy is not enough. */
const COPIES = 2;

/** On Android each service has a Keystore key of its own, which can break for good. The spare ones then take over. */
const SLOTS = [undefined, "diary-keys-2", "diary-keys-3", "diary-keys-4"].map((keychainService) => ({
  ...ON_THIS_DEVICE,
  ...(keychainService && { keychainService }),
}));

const newDatabaseKey = () => Array.from(randomBytes(32), (byte) => byte.toString(16).padStart(2, "0")).join("");

export const newCacheKey = () => btoa(String.fromCharCode(...randomBytes(24)));

/** What each slot holds. A slot that fails counts as empty only if another has the keys. */
async function readSlots([delay, ...later] = RETRY_DELAYS_MS): Promise<(string | null)[]> {
  const reads = await Promise.allSettled(SLOTS.map((slot) => SecureStore.getItemAsync(ITEM, slot)));
  const held = reads.map((read) => (read.status === "fulfilled" ? read.value : null));
  const failed = reads.find((read) => read.status === "rejected");
  if (!failed || held.some(Boolean)) return held;
  if (delay === undefined) throw new OpenError("keyUnavailable", failed.reason);
  await new Promise((resolve) => setTimeout(resolve, delay));
  return readSlots(later);
}

async function replenish(keys: string, held: (string | null)[]) {
  let copies = held.filter(Boolean).length;
  for (const slot of SLOTS.filter((_, index) => !held[index])) {
    if (copies >= COPIES) break;
    await SecureStore.setItemAsync(ITEM, keys, slot).then(
      () => copies++,
      () => undefined,
    );
  }
  if (copies === 0) throw new OpenError("keyUnavailable");
}

/** New keys are made only for a new diary, never in place of lost ones. */
export async function loadKeys({ diaryExists }: { diaryExists: boolean }): Promise<DeviceKeys> {
  const held = await readSlots();
  const stored = held.find(Boolean);
  if (!stored && diaryExists) throw new OpenError("keyMissing");
  const keys = stored ?? JSON.stringify({ database: newDatabaseKey(), cache: newCacheKey() });
  await replenish(keys, held);
  return JSON.parse(keys) as DeviceKeys;
}

export async function deleteKeys() {
  for (const slot of SLOTS) await SecureStore.deleteItemAsync(ITEM, slot);
}
