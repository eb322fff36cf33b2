import config from "../../app.config";
import { phone, phoneState } from "../support/phone";

const [, { link } = {}] = config.plugins.find(([name]) => name.includes("with-shortcut-as-link")) ?? [];

// The plugin's native code takes a shortcut before the library sees it, so `initial` is never set and nothing is emitted.
phoneState(() => ({ quickActions: [], chooseQuickAction: () => link && phone.openLink(link) }));

export const initial = undefined;
export const addListener = () => ({ remove() {} });
export const setItems = async (items) => void (phone.quickActions = items);
