import { readEntries } from "@allergy-diary/data";
import { sampleEntry } from "@allergy-diary/tools/simulation";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { i18n } from "~/lib/i18n";
import { database, find, launch, openApp, phone, quit, screen, setClock, tap, type } from "./support/app";

const stored = async () => readEntries(await database());

test("a person onboards without permissions, logs offline, restarts and finds the entry", async () => {
  phone.notifications.granted = false;
  await openApp("/", { diary: null });
  await tap("I understand and accept");
  await tap(/^Grass/, "checkbox");
  for (const name of ["Continue", "Not now", "Continue", "Allow notifications"]) await tap(name);
  await find("button", "Log now");
  act(() => phone.setOnline(false));
  await tap(/Log severity 3/);
  await screen.findByText("You logged 3 today");

  await quit();
  launch("/history");
  expect(await find("button", /Today, Severity 3/)).toBeOnTheScreen();
});

test("an empty History leads to the form, which needs a severity", async () => {
  await openApp("/history");
  await tap("Log");
  await tap("Save");
  expect(await find("alert", "Choose a severity to save")).toBeOnTheScreen();
  expect(await stored()).toEqual([]);
});

test("History follows an edit, a deletion and its Undo", async () => {
  const original = sampleEntry("2026-06-30T09:00:00+02:00", 2, { lat: 1.3, lon: 103.8 });
  phone.location = { granted: true, coords: { latitude: 49.61, longitude: 6.13 } };
  await openApp("/history", { diary: { entries: [original] } });
  await tap(/Yesterday, Severity 2/);
  await tap(/Severity 4/, "radio");
  await tap("Save");
  await find("img", /worst 4/);
  await tap(/Yesterday, Severity 4/);
  await tap("Delete");
  await find("heading", "No entries yet");
  await tap("Undo");
  await find("img", /worst 4/);
  expect(await stored()).toEqual([{ ...original, severity: 4, updatedAt: expect.any(String) }]);
});

test("a save does not wait for a location, and only an entry for now gets one", async () => {
  phone.location.granted = true;
  await openApp();
  await tap(/Log severity 1/);
  await screen.findByText("You logged 1 today");

  phone.location.coords = { latitude: 38.72231, longitude: -9.13934 };
  for (const when of ["Yesterday", "Now"]) {
    await tap("Log now");
    await tap(/Severity 2/, "radio");
    await tap(/^When/);
    await tap(when, "radio");
    await tap("Save");
  }
  await waitFor(async () => expect((await stored()).map(({ lat }) => lat)).toEqual([undefined, undefined, 38.7]));
});

test("a failed write says so and keeps the form", async () => {
  await openApp("/log");
  await tap(/Severity 2/, "radio");
  await type("Note (optional)", "Hay barn");
  phone.sqlFault = (statement) => {
    if (statement.includes("INTO entries")) throw new Error("database or disk is full");
  };
  await tap("Save");
  await find("alert", /Not saved/);
  phone.sqlFault = () => undefined;
  await tap("Save");
  await screen.findByText("Entry saved");
  expect(await stored()).toMatchObject([{ severity: 2, note: "Hay barn" }]);
});

test("the system's picker sets the time, with the offset in force on that day", async () => {
  await openApp("/log");
  await tap(/Severity 2/, "radio");
  await tap(/^When/);
  phone.pickedMoment = new Date("2026-03-27T21:15Z");
  if (Platform.OS === "android") {
    await tap(/Date and time/);
    await find("button", /27 Mar 2026, 21:15/);
  } else {
    fireEvent(screen.getByLabelText("Date and time"), "change", { nativeEvent: { timestamp: +phone.pickedMoment } });
  }
  for (const name of ["Done", "Save"]) await tap(name);
  await screen.findByText(/^Entry saved · Fri,? 27 Mar/);
  expect(await stored()).toMatchObject([{ loggedAt: "2026-03-27T21:15:00.000+01:00" }]);
});

test("the icon's shortcut opens the form, which can be saved after midnight", async () => {
  await openApp("/", { now: "2026-07-01T23:59:00+02:00" });
  await find("button", "Log now");
  act(() => phone.chooseQuickAction(phone.quickActions[0]));
  await tap(/Severity 4/, "radio");
  await tap(/Sneezing/, "checkbox");
  expect(await find("checkbox", "Sneezing, 1 of 3, Noticeable")).toBeChecked();
  setClock("2026-07-02T00:01:00+02:00");
  await tap("Save");
  await screen.findByText("Entry saved");
  expect(await stored()).toMatchObject([
    { loggedAt: expect.stringMatching(/^2026-07-02T00:01/), symptoms: { sneezing: 1 } },
  ]);
});

test("the language changes at once, and is kept", async () => {
  await openApp("/settings");
  await tap("Deutsch", "radio");
  await find("heading", "Einstellungen");
  await quit();
  launch();
  expect(await find("button", "Eintragen")).toBeOnTheScreen();
});

test("Russian plurals are right without the engine's plural rules", () => {
  expect(Intl.PluralRules.polyfilled).toBe(true);
  const days = [1, 2, 5, 11, 21, 22].map((count) => i18n.t("days", { count, lng: "ru" }));
  expect(days).toEqual(["1 день", "2 дня", "5 дней", "11 дней", "21 день", "22 дня"]);
});
