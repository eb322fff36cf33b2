import { readEntries } from "@allergy-diary/data";
import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { plotFrame } from "~/components/history/plot-frame";
import { backend, database, find, openApp, phone, screen, tap, type } from "./support/app";

const stored = async () =>
  (await readEntries(await database())).map(({ loggedAt, severity }) => [loggedAt.slice(0, 10), severity]);
const rows = () => screen.queryAllByRole("button", { name: /, Severity \d/ });

test("a missed day takes two taps, and then opens its entry", async () => {
  await openApp();
  await tap("Mon: not logged, 29 Jun");
  await screen.findByText("How was this day?");
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: /Log severity 2/ }).at(-1)));
  await tap(/^Mon: 2 of 5/);
  expect(await find("button", /Mon,? 29 Jun, Severity 2/)).toBeOnTheScreen();
  expect(await stored()).toEqual([["2026-06-29", 2]]);
});

test("a tap on the chart opens the day under the finger, with its conditions", async () => {
  const diary = simulateDiary({ days: 30, entries: 30 });
  await openApp("/history", { diary });
  const plot = await find("button", "Open a day of the chart");
  fireEvent(plot, "layout", { nativeEvent: { layout: { width: 316, height: 168 } } });
  let holder = plot;
  while (!holder.props.onStartShouldSetResponderCapture) holder = holder.parent;
  holder.props.onStartShouldSetResponderCapture({ nativeEvent: { locationX: plotFrame(316, 168, 30).middleOf(8) } });
  await tap("Open a day of the chart");
  await find("heading", /^Wed,? 10 Jun/);
  const { pollen } = diary.conditions.find(({ date }) => date === "2026-06-10");
  expect(await screen.findByLabelText(new RegExp(`^Grass, ${pollen.grass.toFixed(1)}`))).toBeOnTheScreen();
});

test("the list is filtered by a word in any case, and by a medicine", async () => {
  const medicines = [{ id: "m", name: "Loratadine", kind: "antihistamine", courses: [], removed: true }];
  const entries = [
    sampleEntry("2026-06-28T09:00:00+02:00", 3, { note: "Кошка у друзей" }),
    sampleEntry("2026-06-29T09:00:00+02:00", 4, { medication: true, medicines: ["m"], impact: ["sleep"] }),
  ];
  await openApp("/history", { diary: { entries, medicines } });
  await tap("Search and filter");
  await type("Search notes and tags", "кошка");
  await screen.findByText("1 entry · 1 day");
  expect(rows()).toEqual([await find("button", /Кошка у друзей$/)]);
  await type("Search notes and tags", "");
  await tap("Loratadine", "checkbox");
  await waitFor(() => expect(screen.queryByText("Кошка у друзей")).not.toBeOnTheScreen());
  expect(await find("button", /Loratadine, Affected: Sleep$/)).toBeOnTheScreen();
});

describe("the phone's conventions", () => {
  const entries = [sampleEntry("2026-01-03T20:00:00+01:00", 2)];
  const now = "2026-01-10T12:00:00+01:00";

  test.each([
    ["de", "DE", true, /^Sat,? 3 Jan, .*, 20:00$/],
    ["pl", "PL", true, /^Sat,? 3 Jan, .*, 20:00$/],
    ["en", "US", false, /^Sat, Jan 3, .*, 8:00\sPM$/],
    ["en", "US", true, /^Sat, Jan 3, .*, 20:00$/],
  ])("English on a %s-%s phone whose 24-hour switch is %s", async (languageCode, regionCode, clock, row) => {
    phone.locale = { languageCode, regionCode };
    phone.uses24hourClock = clock;
    await openApp("/history", { diary: { entries }, now });
    expect(await find("button", row)).toBeOnTheScreen();
  });

  test.each([
    [null, /21 to 37\s°F/],
    ["metric", /-6 to 3\s°C/],
  ])("a US phone with the units set to %s", async (units, temperature) => {
    phone.locale = { languageCode: "en", regionCode: "US", measurementSystem: "us" };
    backend.setConditions({ tempMinC: -6, tempMaxC: 3 });
    await openApp("/", { diary: { profile: sampleProfile({ units }) } });
    expect(await screen.findByText(temperature)).toBeOnTheScreen();
  });
});

test.each([
  [1, "1 день"],
  [2, "2 дня"],
  [5, "5 дней"],
  [11, "11 дней"],
  [21, "21 день"],
  [22, "22 дня"],
])("%d logged days in Russian are %s", async (days, words) => {
  const { entries } = simulateDiary({ days, entries: days });
  await openApp("/history", { diary: { entries, profile: sampleProfile({ language: "ru" }) } });
  expect(await screen.findByText(new RegExp(`^${words} с записями`))).toBeOnTheScreen();
});
