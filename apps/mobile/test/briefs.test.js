import { readRecords } from "@allergy-diary/data";
import { sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { defineBackgroundJobs } from "~/jobs/background";
import { backend, database, find, launch, openApp, phone, quit, screen, setClock, tap } from "./support/app";
import { jobsDone, sentBriefs } from "./support/jobs";

defineBackgroundJobs();

const MORNING = "Stand-in morning brief (en).";
const schedules = () => [...phone.notifications.scheduled.values()];
const expectSchedules = (expected) => waitFor(() => expect(schedules()).toMatchObject(expected));
const at = (hour, minute) => ({ trigger: { type: "daily", hour, minute } });

test("a brief stays pending offline and across a restart, then arrives once", async () => {
  await openApp("/", { now: "2026-07-01T06:00:00+02:00" });
  await screen.findByText(/Today’s brief comes/);
  await act(async () => phone.setOnline(false));
  await quit();
  setClock("2026-07-01T09:00:00+02:00");
  launch();
  await screen.findByText(/^Pending\./);
  await waitFor(async () =>
    expect(await readRecords(await database(), "briefs")).toMatchObject([{ status: "pending" }]),
  );
  await quit();

  launch();
  await screen.findByText(/^Pending\./);
  await act(async () => phone.setOnline(true));
  await screen.findByText(MORNING);
  await screen.findByText("Written without AI");
  expect(sentBriefs()).toHaveLength(1);
});

test("a change of language rewrites the brief and the notification", async () => {
  await openApp();
  await screen.findByText(MORNING);
  await tap("Settings");
  await tap("Deutsch", "radio");
  await expectSchedules([{ content: { title: "Dein Morgenbriefing" } }]);
  await tap("Zurück");
  await screen.findByText("Stand-in morning brief (de).");
});

test("the weekly brief is on Insights", async () => {
  await openApp("/insights", { diary: simulateDiary({ days: 30 }) });
  await screen.findByText("Stand-in weekly brief (en).");
});

test("there is exactly one schedule after a restart, and after an update that lost it", async () => {
  await openApp();
  await expectSchedules([at(7, 0)]);
  for (const lose of [false, true]) {
    await quit();
    if (lose) phone.notifications.scheduled.clear();
    launch();
    await screen.findByText(MORNING);
    await expectSchedules([at(7, 0)]);
  }
});

test("07:00 stays 07:00 when the clocks change, and is set afresh in a new zone with the app closed", async () => {
  await openApp("/", { now: "2026-10-24T12:00:00+02:00" });
  await screen.findByText(MORNING);
  await expectSchedules([at(7, 0)]);
  await quit();
  const [before] = schedules();
  // No zone and no date: the system reads the hour on its own clock.
  expect(before.trigger).toEqual({ type: "daily", hour: 7, minute: 0, channelId: "diary" });

  await phone.runInBackground();
  expect(schedules()[0]).toBe(before);
  setClock("2026-10-25T05:00:00+01:00");
  await phone.runInBackground();
  expect(schedules()).toMatchObject([at(7, 0)]);
  expect(schedules()[0]).not.toBe(before);
});

test("the background task analyses and writes the brief, and opening the app repeats neither", async () => {
  await openApp("/", { diary: simulateDiary({ days: 30 }) });
  await screen.findByText(MORNING);
  await jobsDone();
  expect(sentBriefs()).toHaveLength(2);
  await quit();

  setClock("2026-07-02T07:20:00+02:00");
  backend.setBrief("Written while you slept.");
  expect(await phone.runInBackground()).toEqual([1]);
  expect(sentBriefs().slice(2)).toMatchObject([{ kind: "morning", outlook: expect.any(Number) }]);
  launch();
  await screen.findByText("Written while you slept.");
  await jobsDone();
  expect(sentBriefs()).toHaveLength(3);
});

test("the notification holds no health data, opens Home, and has a Log action", async () => {
  await openApp("/settings");
  await expectSchedules([at(7, 0)]);
  const [notification] = schedules();
  expect(notification.content).toMatchObject({ title: "Your morning brief", body: "See how today looks." });
  await act(async () => phone.notifications.press(notification));
  await screen.findByText(MORNING);
  expect(screen.queryByText("Brief time")).toBeNull();

  await quit();
  const [log] = phone.notifications.categories.get(notification.content.categoryIdentifier);
  expect(log).toMatchObject({ buttonTitle: "Log", options: { opensAppToForeground: true } });
  phone.notifications.press(notification, log.identifier);
  launch();
  await find("button", "Save");
  expect(phone.notifications.lastResponse).toBeNull();
});

test("Settings moves the notification and turns it off", async () => {
  await openApp("/settings");
  const moment = new Date("2000-01-01T06:30Z");
  phone.pickedMoment = moment;
  if (Platform.OS === "android") await tap(/^Brief time/);
  else fireEvent(await screen.findByLabelText("Brief time"), "valueChange", {}, moment);
  await expectSchedules([at(6, 30)]);
  await tap(/^Morning brief/, "switch");
  await expectSchedules([]);
});

test.each([true, false])("turning a toggle on asks the system, whose answer is %s", async (answer) => {
  Object.assign(phone.notifications, { granted: false, canAskAgain: true, answer });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openApp("/settings", { diary: { profile: sampleProfile({ notifyBrief: false }) } });
  await screen.findByText(/have not been allowed yet/);
  await tap(/^Morning brief/, "switch");
  if (answer) return expectSchedules([at(7, 0)]);

  await screen.findByText(/turned off for this app/);
  await tap("Open system settings");
  expect(openSettings).toHaveBeenCalled();
  expect(schedules()).toEqual([]);
});
