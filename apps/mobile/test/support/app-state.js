import { AppState } from "react-native";
import { phoneState } from "./phone";

const listeners = new Set();

function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

phoneState(() => ((AppState.currentState = "active"), { setAppState }));

AppState.addEventListener = (event, listener) => {
  if (event === "change") listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
