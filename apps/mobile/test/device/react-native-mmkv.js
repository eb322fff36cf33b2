import { phone, phoneState } from "../support/phone";

phoneState(() => ({ mmkv: new Map() }));

export function createMMKV(config) {
  const values = phone.mmkv.get(config.id)?.values ?? new Map();
  phone.mmkv.set(config.id, { config, values });
  return {
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
  };
}

export const deleteMMKV = (id) => phone.mmkv.delete(id);
