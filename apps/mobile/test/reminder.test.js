import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { defineBackgroundJobs } from "~/jobs/background";
import { find, launch, openApp, phone, quit, screen, setClock, tap } from "./support/app";
import { jobsDone } from "./support/jobs";

defineBackgroundJobs();

const reminders = () => [...phone.notifications.scheduled.values()].filter(({ trigger }) => trigger.type !== "daily");

/** A reminder's moment as the phone's clock would show it. */
function shownAs({ trigger: { date, year, month, day, hour, minute } }) {
  const moment = date ?? new Date(year, month - 1, day, hour, minute);
  return `${moment.getDate()}.${moment.getMonth() + 1}. ${moment.toTimeString().slice(0, 5)}`;
}

const span = () => [reminders().length, ...[reminders()[0], reminders().at(-1)].map((one) => one && shownAs(one))];
const expectSpan = (...expected) => waitFor(() => expect(span()).toEqual(expected));
const reminded = (diary) => ({ diary: { profile: sampleProfile({ notifyReminder: true }), ...diary } });

afterEach(() => jest.restoreAllMocks());

test("Settings switches it on, moves it and switches it off", async () => {
  await openApp("/settings");
  await tap(/^Evening reminder/, "switch");
  await expectSpan(14, "1.7. 20:00", "14.7. 20:00");

  const moment = new Date("2000-01-01T21:30Z");
  phone.pickedMoment = moment;
  if (Platform.OS === "android") await tap(/^Reminder time/);
  else fireEvent(await screen.findByLabelText("Reminder time"), "valueChange", {}, moment);
  await expectSpan(14, "1.7. 21:30", "14.7. 21:30");

  await tap(/^Evening reminder/, "switch");
  await waitFor(() => expect([...phone.notifications.scheduled.keys()]).toEqual(["daily"]));
});

test("a logged day gets none, until its entry is undone", async () => {
  await openApp("/", reminded());
  await expectSpan(14, "1.7. 20:00", "14.7. 20:00");
  await tap(/^Log severity 2/);
  await expectSpan(14, "2.7. 20:00", "15.7. 20:00");
  await tap("Undo");
  await waitFor(() => expect(reminders().map(shownAs)).toContain("1.7. 20:00"));
});

test("it stops after two weeks unanswered, says so, and starts again with an entry", async () => {
  await openApp("/", reminded({ entries: [sampleEntry("2026-07-01T08:00:00+02:00", 1)] }));
  await expectSpan(14, "2.7. 20:00", "15.7. 20:00");
  await quit();
  setClock("2026-07-10T12:00:00+02:00");
  await phone.runInBackground();
  expect(span()).toEqual([6, "10.7. 20:00", "15.7. 20:00"]);

  await quit();
  setClock("2026-07-16T12:00:00+02:00");
  launch("/settings");
  await screen.findByText(/^Paused after two quiet weeks/);
  await jobsDone();
  expect(reminders()).toEqual([]);
  await tap("Back");
  await tap(/^Log severity 2/);
  await expectSpan(14, "17.7. 20:00", "30.7. 20:00");
});

test("a restart leaves one for each day, at 20:00 on both sides of the clock change", async () => {
  await openApp("/", { ...reminded(), now: "2026-10-20T12:00:00+02:00" });
  await expectSpan(14, "20.10. 20:00", "2.11. 20:00");
  await quit();
  launch();
  await find("button", "Log now");
  await jobsDone();
  expect(span()).toEqual([14, "20.10. 20:00", "2.11. 20:00"]);
});

test("it keeps its local time through a flight", async () => {
  await openApp("/", reminded());
  await expectSpan(14, "1.7. 20:00", "14.7. 20:00");
  await quit();
  const before = reminders();
  // iOS reads a date without a zone on the clock that the phone then has. Android's moments are set afresh.
  if (Platform.OS === "ios")
    expect(before[0].trigger).toEqual({ type: "calendar", year: 2026, month: 7, day: 1, hour: 20, minute: 0 });
  await phone.runInBackground();
  expect(reminders().filter((one) => before.includes(one))).toHaveLength(14);
  const offset = new Date().getTimezoneOffset();
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(offset + 60);
  await phone.runInBackground();
  expect(reminders().filter((one) => !before.includes(one))).toHaveLength(14);
});

test("it holds no health data, opens Home's row, and goes with Delete all", async () => {
  await openApp("/settings", reminded({ entries: [sampleEntry("2026-06-30T08:00:00+02:00", 5)] }));
  await expectSpan(14, "1.7. 20:00", "14.7. 20:00");
  expect(reminders()[0].content).toMatchObject({ title: "How was today?", body: "One tap is enough." });
  await act(async () => phone.notifications.press(reminders()[0]));
  await find("button", /^Log severity 2/);

  await tap("Settings");
  await tap("Delete all data");
  await tap("Delete everything");
  await find("button", "I understand and accept");
  expect(phone.notifications.scheduled.size).toBe(0);
});
