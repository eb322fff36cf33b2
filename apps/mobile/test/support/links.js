import { Linking, Platform } from "react-native";
import { phone, phoneState, processState } from "./phone";

const listeners = new Set();

let lastLink = null;

function openLink(url) {
  lastLink = url;
  listeners.forEach((listener) => listener({ url }));
}

/** Android's link belongs to its activity. iOS keeps the last one for as long as the process lives. */
function windowClosed() {
  if (Platform.OS === "android") lastLink = null;
}

phoneState(() => ({ openLink, windowClosed, linkDelayMs: 0 }));
processState(() => (lastLink = null));

Linking.getInitialURL = async () => {
  if (phone.linkDelayMs) await new Promise((resolve) => setTimeout(resolve, phone.linkDelayMs));
  return lastLink;
};

/** What expo-linking asks of the system. */
export const linking = {
  getLinkingURL: () => lastLink,
  clearInitialURL() {
    if (Platform.OS === "ios") lastLink = null;
  },
  addEventListener(_, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
