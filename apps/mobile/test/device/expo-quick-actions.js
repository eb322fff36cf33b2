import { Platform } from "react-native";
import config from "../../app.config";
import { phone, phoneState, processState } from "../support/phone";

const [, { link } = {}] = config.plugins.find(([name]) => name.includes("with-shortcut-as-link")) ?? [];
const listeners = new Set();

let isLoaded = false;

/** Fixed for as long as JavaScript lives. Under iOS's scenes it is never set. */
export let initial;

/** The plugin's native code, where the config has it, takes a shortcut before the library sees it. */
function chooseQuickAction(action) {
  if (link) return phone.openLink(link);
  if (!isLoaded && Platform.OS === "android") initial = action;
  listeners.forEach((listener) => listener(action));
}

phoneState(() => ({ quickActions: [], chooseQuickAction }));
processState(() => ([isLoaded, initial] = [false, undefined]));

export async function setItems(items) {
  isLoaded = true;
  phone.quickActions = items;
}

export function addListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
