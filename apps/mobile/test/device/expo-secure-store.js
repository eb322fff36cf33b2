import { phone, phoneState } from "../support/phone";

// `secureStoreFailures` is how many of the next reads fail.
phoneState(() => ({ secureStore: new Map(), secureStoreFailures: 0 }));

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "afterFirstUnlockThisDeviceOnly";

export async function getItemAsync(key) {
  if (phone.secureStoreFailures-- > 0) throw new Error("User interaction is not allowed");
  return phone.secureStore.get(key)?.value ?? null;
}

export const setItemAsync = async (key, value, options) => void phone.secureStore.set(key, { value, options });

export const deleteItemAsync = async (key) => void phone.secureStore.delete(key);
