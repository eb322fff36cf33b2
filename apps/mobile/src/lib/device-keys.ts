import { OpenError } from "@allergy-diary/data";
import { getRandomValues } from "expo-crypto";
import * as SecureStore from "expo-secure-store";

export interface DeviceKeys {
  /** 256 bits, in hex. */
  database: string;
  /** 192 bits, in 32 characters, the most that MMKV takes. */
  cache: string;
}

const ITEM = "diary-keys";
const RETRY_DELAYS_MS = [100, 300, 900];
// Readable by a background task, and never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const randomHex = (bytes: number) =>
  Array.from(getRandomValues(new Uint8Array(bytes)), (byte) => byte.toString(16).padStart(2, "0")).join("");

const randomBase64 = (bytes: number) => btoa(String.fromCharCode(...getRandomValues(new Uint8Array(bytes))));

async function readStored([delay, ...later] = RETRY_DELAYS_MS): Promise<string | null> {
  try {
    return await SecureStore.getItemAsync(ITEM, OPTIONS);
  } catch (cause) {
    if (delay === undefined) throw new OpenError("keyUnavailable", cause);
    await new Promise((resolve) => setTimeout(resolve, delay));
    return readStored(later);
  }
}

/** New keys are made only for a new diary, never in place of lost ones. */
export async function loadKeys({ diaryExists }: { diaryExists: boolean }): Promise<DeviceKeys> {
  const stored = await readStored();
  if (stored) return JSON.parse(stored) as DeviceKeys;
  if (diaryExists) throw new OpenError("keyMissing");
  const keys = { database: randomHex(32), cache: randomBase64(24) };
  await SecureStore.setItemAsync(ITEM, JSON.stringify(keys), OPTIONS);
  return keys;
}

export const deleteKeys = () => SecureStore.deleteItemAsync(ITEM, OPTIONS);
