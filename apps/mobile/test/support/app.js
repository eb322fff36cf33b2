import { backend } from "./backend";
import { sampleProfile } from "@allergy-diary/tools/simulation";
import { databaseWith } from "@allergy-diary/tools/sqlite";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { jsx } from "react/jsx-runtime";
import { dismissToasts } from "~/components/ui/toast";
import { openDeviceStorage } from "~/lib/device-storage";
import { i18n } from "~/lib/i18n";
import { closeSession, openSession } from "~/session/session";
import { setClock } from "./clock";
import { endProcess, phone } from "./phone";
import { skipTimers } from "./timers";

export { backend, phone, screen, setClock };

export const NOW = "2026-07-01T12:00:00+02:00";

configure({ asyncUtilTimeout: 15_000 });

// Updates follow real I/O, which no act() can enclose, and Reanimated's mock makes no worklets.
const EXPECTED_WARNINGS = /not wrapped in act|not configured to support act|are worklets and some are not/;
const reportError = console.error;
console.error = (...args) => EXPECTED_WARNINGS.test(args[0]) || reportError(...args);

/** Lets `ms` go by on the phone without waiting for them, in steps, so that what one timer starts can follow. */
export async function passTime(ms) {
  const step = ms / 20;
  for (let passed = 0; passed < ms; passed += step) {
    setClock(Date.now() + step);
    await act(() => skipTimers(step));
  }
}

let app;

/** Starts the app on whatever the phone has stored. With a `path` of null it starts where the system's link says. */
export function launch(path = "/") {
  app = render(jsx(ExpoRoot, { context: getMockContext("./app"), location: path }));
}

/** Ends Android's activity or iOS's scene. JavaScript lives on, with the diary open. */
export function closeWindow() {
  if (!screen.isDetached) app?.unmount();
  app = undefined;
  phone.windowClosed();
}

export async function quit() {
  closeWindow();
  dismissToasts();
  await closeSession();
  endProcess();
  await i18n.changeLanguage("en");
}

/** Stores a diary in the encrypted database, then starts the app. `diary` is a profile by default, and null for a fresh install. */
export async function openApp(path = "/", { diary = {}, now = NOW } = {}) {
  setClock(now);
  if (diary) {
    const { driver } = await openDeviceStorage();
    await (await databaseWith({ profile: sampleProfile(), ...diary }, driver)).close();
  }
  launch(path);
}

/** The running app's database. */
export const database = async () => (await openSession()).db;

export const find = (role, name) => screen.findByRole(role, { name });

export async function tap(name, role = "button") {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Goes through onboarding to Home, refusing both permissions. */
export async function onboard() {
  await tap("I understand and accept");
  await tap(/^Grass/, "checkbox");
  for (const name of ["Continue", "Not now", "Continue", "Not now"]) await tap(name);
  await find("button", "Log now");
}

/** Takes the app through the system's states, as in `goThrough("inactive", "background", "active")`. */
export async function goThrough(...states) {
  for (const state of states) await act(async () => phone.setAppState(state));
}

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

afterEach(quit);
