import { readProfile } from "@allergy-diary/data";
import { readSavedPlaces } from "@allergy-diary/data/places";
import { sampleProfile } from "@allergy-diary/tools/simulation";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import {
  backend,
  database,
  find,
  launch,
  openApp,
  passTime,
  phone,
  quit,
  screen,
  setClock,
  tap,
  type,
} from "./support/app";

const MADRID = { latitude: 40.41678, longitude: -3.70379 };
const homeless = { diary: { profile: sampleProfile({ homeLat: null, homeLon: null, homeName: null }) } };

test("with location refused, home is found by search", async () => {
  backend.setConditions({ pollen: { grass: 7 }, aqi: 120 }, { lat: 38.7, lon: -9.1 });
  await openApp("/", homeless);
  await tap("Set home place");
  await tap("Use my location");
  await screen.findByText(/Location is not allowed/);
  await type("Search for a town", "lisb");
  await tap(/^Lisbon/);
  await find("button", "Lisbon, change home place");
  expect(await screen.findByLabelText(/^Your risk today, 8.0 out of 10, High/)).toBeTruthy();
});

test("Home does not wait for a fix that never comes", async () => {
  phone.location.granted = true;
  await openApp();
  expect(await screen.findByLabelText(/^Your risk today, 5.0/, {}, { timeout: 10_000 })).toBeTruthy();
});

test("away from home, Home shows the place, which can become home", async () => {
  phone.location = { granted: true, coords: MADRID };
  await openApp();
  await screen.findByText("Where you are");
  await screen.findByText("Madrid");
  await tap("Settings");
  await tap("Home place, Luxembourg");
  await tap("Use my location");
  await tap(/^I have moved/);
  await find("button", "Home place, Madrid");
  expect(await readProfile(await database())).toMatchObject({ homeLat: 40.4, homeLon: -3.7 });
});

test("the next day, offline, Home shows that day from the cache and marks it stale until the connection returns", async () => {
  backend.setConditions({ pollen: { grass: 9 } }, { date: "2026-07-01" });
  await openApp();
  await screen.findByLabelText(/^Your risk today, 9.0/);
  // The cache is written at most once a second.
  await passTime(2500);
  await quit();

  backend.fail("/");
  setClock("2026-07-02T12:00:00+02:00");
  launch();
  await screen.findByLabelText(/^Your risk today, 5.0/);
  act(() => phone.setOnline(false));
  expect(screen.getByText("Stale")).toBeTruthy();
  backend.recover();
  act(() => phone.setOnline(true));
  await waitFor(() => expect(screen.queryByText("Stale")).not.toBeOnTheScreen());
});

test("two places are saved and compared, and a deletion is undone", async () => {
  await openApp();
  await tap("Places");
  for (const name of ["Lisbon", "Sydney"]) {
    await type("Search for a town", name);
    await tap(new RegExp(`^${name}`));
    await find("img", /December/);
    await tap("Save place");
    await find("button", "Delete saved place");
    await tap("Back");
  }
  await tap("Compare");
  expect(await screen.findAllByRole("img", { name: /: Lisbon .*; Sydney / })).toHaveLength(12);
  await screen.findByText("Easiest: April–September");

  await tap("Back");
  await tap(/^Lisbon/);
  await tap("Delete saved place");
  await find("button", "Save place");
  await tap("Undo");
  const names = async () => (await readSavedPlaces(await database())).map(({ name }) => name);
  await waitFor(async () => expect(await names()).toEqual(["Lisbon", "Sydney"]));
});

test("a home found by location is near its town, in the language of the moment", async () => {
  phone.location = { granted: true, coords: { latitude: 45.899, longitude: 6.129 } };
  await openApp("/settings");
  await tap("Home place, Luxembourg");
  await tap("Use my location");
  await tap(/^I have moved/);
  await find("button", "Home place, Near Genève");
  await tap("Deutsch", "radio");
  await find("button", "Wohnort, Nahe Genève");
});

test("the results of an earlier search go with the next letter", async () => {
  await openApp("/places");
  await type("Search for a town", "lisb");
  await find("button", /^Lisbon/);
  await type("Search for a town", "syd");
  expect(screen.queryByRole("button", { name: /^Lisbon/ })).toBeNull();
  await find("button", /^Sydney/);
});

test("someone allergic only to dust mites gets their season, each month beside home's", async () => {
  await openApp("/places", { diary: { profile: sampleProfile({ sensitivities: ["dustMite"] }) } });
  await type("Search for a town", "Sydney");
  await tap(/^Sydney/);
  await screen.findByText("Easiest: October–November");
  const months = screen.getByTestId("season-months");
  fireEvent(months, "layout", { nativeEvent: { layout: { width: 240 } } });
  months.props.onStartShouldSetResponderCapture({ nativeEvent: { locationX: 70 } });
  await tap("Next month’s value");
  await screen.findByText("Luxembourg (home) · ≈1.0, Low");
  expect(screen.getByText("April")).toBeTruthy();
  expect(screen.getByText("Sydney · ≈5.0, Moderate")).toBeTruthy();

  await tap("Save place");
  await tap("Back");
  await tap("Compare");
  await find("img", "April: Sydney ≈5.0, Moderate; Luxembourg (home) ≈1.0, Low");
});
