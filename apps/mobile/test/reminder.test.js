import { readEntries } from "@allergy-diary/data";
import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { defineBackgroundJobs } from "~/jobs/background";
import { notifyAt } from "~/lib/notifications";
import { appLockSetting } from "~/stores/lock-store";
import {
  closeWindow,
  database,
  find,
  goThrough,
  launch,
  openApp,
  phone,
  quit,
  screen,
  setClock,
  tap,
} from "./support/app";
import { wallClockAt } from "./support/clock";
import { jobsDone } from "./support/jobs";

defineBackgroundJobs();

const reminders = () => [...phone.notifications.scheduled.values()].filter(({ trigger }) => trigger.type !== "daily");

/** A reminder's moment as the phone's clock would show it. */
function shownAs({ trigger: { date, month, day, hour, minute } }) {
  if (date) [, month, day, hour, minute] = wallClockAt(date).split(/\D/).map(Number);
  return `${day}.${month}. ${[hour, minute].map((part) => String(part).padStart(2, "0")).join(":")}`;
}

const span = () => [reminders().length, ...[reminders()[0], reminders().at(-1)].map((one) => one && shownAs(one))];
const expectSpan = (...expected) => waitFor(() => expect(span()).toEqual(expected));
const reminded = (diary) => ({ diary: { profile: sampleProfile({ notifyReminder: true }), ...diary } });

const entries = async () => readEntries(await database());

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

describe("after a flight from Berlin to Los Angeles with the app in memory", () => {
  async function land(now) {
    await openApp("/", reminded());
    await expectSpan(14, "1.7. 20:00", "14.7. 20:00");
    await goThrough("background");
    setClock(now);
  }

  test("an evening there has its date and offset", async () => {
    await land("2026-07-01T20:00:30-07:00");
    phone.timeZone = "America/Los_Angeles";
    await goThrough("active");
    await tap(/^Log severity 2/);
    await waitFor(async () => expect((await entries())[0].loggedAt).toMatch(/^2026-07-01T20:0.*-07:00$/));
    await expectSpan(14, "2.7. 20:00", "15.7. 20:00");
  });

  test("the background task keeps the reminder at 20:00 there, and otherwise leaves it alone", async () => {
    await land("2026-07-01T15:00:00+02:00");
    await jobsDone();
    closeWindow();
    const before = reminders();
    await phone.runInBackground();
    expect(reminders().filter((one) => before.includes(one))).toHaveLength(14);
    phone.timeZone = "America/Los_Angeles";
    await phone.runInBackground();
    expect(span()).toEqual([14, "1.7. 20:00", "14.7. 20:00"]);
    // iOS reads a date without a zone on the clock that the phone then has.
    if (Platform.OS === "ios")
      expect(before[0].trigger).toEqual({ type: "calendar", year: 2026, month: 7, day: 1, hour: 20, minute: 0 });
  });
});

describe("the reminder of 1 July", () => {
  const ID = "daily-2026-07-01";
  const isShown = () => phone.notifications.presented.has(ID);
  const buttons = () => phone.notifications.categories.get("reminder");
  const opensApp = () => buttons().map(({ options }) => options.opensAppToForeground);

  async function deliver() {
    await openApp("/", reminded());
    await expectSpan(14, "1.7. 20:00", "14.7. 20:00");
    setClock("2026-07-01T20:00:01+02:00");
    phone.notifications.deliver(ID);
  }

  function press(label) {
    const { identifier } = buttons().find(({ buttonTitle }) => buttonTitle === label);
    return phone.notifications.press(phone.notifications.presented.get(ID).request, identifier);
  }

  test("logs its day once next morning, on Android without opening the app", async () => {
    await deliver();
    await quit();
    setClock("2026-07-02T07:30:00+02:00");
    expect(opensApp()).toEqual(Platform.OS === "android" ? [false, false, true] : [true, true, true]);
    await press("None");
    if (Platform.OS === "android") expect([(await entries()).length, isShown()]).toEqual([1, false]);

    launch();
    await (Platform.OS === "android" ? find("button", "Log now") : screen.findByText("Logged: None · Yesterday"));
    await jobsDone();
    expect(await entries()).toMatchObject([{ loggedAt: "2026-07-01T20:00:00.000+02:00", severity: 0 }]);
    expect(span()).toEqual([14, "2.7. 20:00", "15.7. 20:00"]);
  });

  test("logs once when the listener and the task both hear of it", async () => {
    await deliver();
    await goThrough("background");
    await act(() => press("Slight"));
    await jobsDone();
    expect([await entries(), isShown()]).toMatchObject([[{ severity: 1 }], false]);
  });

  test("with the app lock on, opens the app and saves once the owner is confirmed", async () => {
    await deliver();
    await act(async () => appLockSetting.write(await database(), true));
    await waitFor(() => expect(opensApp()).toEqual([true, true, true]));
    await quit();
    phone.owner.answer = async () => false;
    await press("Slight");
    launch();
    await find("button", "Unlock");
    await jobsDone();
    expect(await entries()).toEqual([]);

    phone.owner.answer = async () => true;
    await tap("Unlock");
    await screen.findByText("Logged: Slight · Today");
    expect(await entries()).toMatchObject([{ severity: 1 }]);
    await tap("Undo");
    await waitFor(async () => expect(await entries()).toEqual([]));
  });

  test("opens that day for another severity next morning", async () => {
    await deliver();
    await quit();
    setClock("2026-07-02T07:30:00+02:00");
    await press("Other");
    launch();
    await find("heading", /^Yesterday|1 Jul/);
    expect([await entries(), isShown()]).toEqual([[], false]);
  });

  test("stays while its day is empty, and is withdrawn once it is logged in the app", async () => {
    await deliver();
    await jobsDone();
    expect(isShown()).toBe(true);
    await tap(/^Log severity 2/);
    await waitFor(() => expect(isShown()).toBe(false));
  });
});

test("between seasons the daily ones rest and wait with the system, until Settings starts them", async () => {
  const profile = sampleProfile({ notifyReminder: true, restUntil: "2027-03-01" });
  const season = { title: "Soon", body: "Your season", href: "/insights" };
  await notifyAt("spring", new Date("2027-03-01T07:00"), season);
  const { scheduled } = phone.notifications;
  const armed = scheduled.get("spring");
  await openApp("/settings", { diary: { profile } });
  await waitFor(() => expect(scheduled.size).toBe(1 + 42 + 14));
  const moments = [...scheduled.values()].slice(1).map(shownAs);
  expect([0, 41, 42, 55].map((at) => moments[at])).toEqual(["1.3. 07:00", "11.4. 07:00", "1.3. 20:00", "14.3. 20:00"]);
  // Android lists the alarms that a force-stop has taken, so an opening sets each again.
  expect(scheduled.get("spring")).toEqual(armed);
  expect(scheduled.get("spring") === armed).toBe(Platform.OS === "ios");

  await screen.findByText("Resting until 1 Mar 2027");
  await tap("Start them now");
  await waitFor(() => expect(scheduled.size).toBe(1 + 1 + 14));
  expect(["spring", "daily", "daily-2026-07-01"].filter((id) => !scheduled.has(id))).toEqual([]);
  expect(screen.queryByText(/^Resting until/)).toBeNull();
});

test("it holds no health data, opens Home's row, and goes with Delete all", async () => {
  await openApp("/settings", reminded({ entries: [sampleEntry("2026-06-30T08:00:00+02:00", 5)] }));
  await expectSpan(14, "1.7. 20:00", "14.7. 20:00");
  expect(reminders()[0].content).toMatchObject({ title: "How was today?", body: "Wed 1 Jul · One tap is enough." });
  await act(async () => phone.notifications.press(reminders()[0]));
  await find("button", /^Log severity 2/);

  await tap("Settings");
  await tap("Delete all data");
  await tap("Delete everything");
  await find("button", "I understand and accept");
  expect(phone.notifications.scheduled.size).toBe(0);
});
