import { AppState } from "react-native";
import { phone, phoneState, processState } from "../support/phone";

/** The native instances of this process, by id. */
const instances = new Map();
const subscriptions = [];

processState(() => {
  instances.clear();
  subscriptions.splice(0).forEach((subscription) => subscription.remove());
});

// `mmkv` holds each file: the `config` that it is encrypted with, and its `values`.
phoneState(() => ({ mmkv: new Map() }));

/** An instance that is open already keeps its key. Under another key than its own, a file reads as empty. */
function openInstance(config) {
  if (instances.has(config.id)) return instances.get(config.id);
  const stored = phone.mmkv.get(config.id);
  const isReadable = stored && stored.config.encryptionKey === config.encryptionKey;
  const file = { config, values: isReadable ? stored.values : new Map() };
  phone.mmkv.set(config.id, file);
  instances.set(config.id, file);
  return file;
}

export function createMMKV(config) {
  const instance = openInstance(config);
  function live() {
    if (instance.isFreed) throw new Error("A freed MMKV instance was called, which crashes the app");
    return instance;
  }
  subscriptions.push(AppState.addEventListener("change", (state) => state === "active" && live()));
  return {
    getString: (key) => live().values.get(key),
    set: (key, value) => void live().values.set(key, value),
    remove: (key) => live().values.delete(key),
    clearAll: () => live().values.clear(),
    encrypt: (encryptionKey, encryptionType) => void (live().config = { id: config.id, encryptionKey, encryptionType }),
  };
}

export function deleteMMKV(id) {
  if (instances.has(id)) instances.get(id).isFreed = true;
  instances.delete(id);
  return phone.mmkv.delete(id);
}
