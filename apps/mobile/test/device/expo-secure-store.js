import { phone, phoneState } from "../support/phone";

phoneState(() => ({
  secureStore: new Map(),
  /** How many of the next reads throw. */
  secureStoreFailures: 0,
  /** How many of the next items read fail to decrypt, which Android answers by deleting them. */
  undecryptableReads: 0,
  /** Services whose Keystore key has broken for good. Their items can still be deleted. */
  brokenServices: new Set(),
}));

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "afterFirstUnlockThisDeviceOnly";

const serviceOf = ({ keychainService = "key_v1" } = {}) => keychainService;
const placeOf = (key, options) => `${serviceOf(options)}-${key}`;

export async function getItemAsync(key, options) {
  if (phone.secureStoreFailures-- > 0) throw new Error("User interaction is not allowed");
  const place = placeOf(key, options);
  if (!phone.secureStore.has(place)) return null;
  if (phone.brokenServices.has(serviceOf(options))) throw new Error("Could not decrypt the value");
  if (phone.undecryptableReads-- > 0) phone.secureStore.delete(place);
  return phone.secureStore.get(place)?.value ?? null;
}

export async function setItemAsync(key, value, options) {
  if (phone.brokenServices.has(serviceOf(options))) throw new Error("Could not encrypt the value");
  phone.secureStore.set(placeOf(key, options), { value, options });
}

export const deleteItemAsync = async (key, options) => void phone.secureStore.delete(placeOf(key, options));
