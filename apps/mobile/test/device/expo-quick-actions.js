import { phone, phoneState } from "../support/phone";

const listeners = new Set();

phoneState(() => ({
  quickActions: [],
  chooseQuickAction: (action) => listeners.forEach((listener) => listener(action)),
}));

export const initial = undefined;
export const setItems = async (items) => void (phone.quickActions = items);

export function addListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
