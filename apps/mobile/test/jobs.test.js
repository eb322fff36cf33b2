import { changeProfile, putRecords, readConditions, readEntries, readProfile } from "@allergy-diary/data";
import { changeHome } from "@allergy-diary/data/conditions";
import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { act, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { RefreshControl } from "react-native";
import { runnerOf } from "~/jobs";
import { createRunner } from "~/jobs/runner";
import { readFailures } from "~/lib/failure-log";
import { eraseEverything } from "~/session/erase";
import { openSession } from "~/session/session";
import {
  backend,
  database,
  find,
  goThrough,
  launch,
  NOW,
  openApp,
  phone,
  quit,
  screen,
  setClock,
  tap,
  type,
} from "./support/app";
import { setPhoneClock } from "./support/clock";
import { jobsDone, sentBriefs } from "./support/jobs";

const MORNING = "Stand-in morning brief (en).";
const MELBOURNE = { lat: -37.8, lon: 145 };
const grassToday = (request) => request.days.find(({ offset }) => offset === 0).conditions.pollen.grass;
const storedOn = async (day) => readConditions(await database(), { from: day, to: day });
const pull = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

afterEach(() => jest.restoreAllMocks());

describe("the runner", () => {
  function runnerWith() {
    const started = [];
    const jobs = [{ name: "first" }, { name: "follower", follows: "first" }, { name: "apart" }];
    const execute = ({ name }, causes) =>
      new Promise((finish, fail) => started.push({ name, causes: [...causes], finish, fail }));
    const settle = async (position, how = "finish") => act(async () => started[position][how]());
    return {
      ...createRunner(jobs, execute, () => undefined),
      started,
      settle,
      names: () => started.map(({ name }) => name),
    };
  }

  test("holds up only a job's followers, and merges what comes meanwhile into one more run", async () => {
    const { run, names, started, settle } = runnerWith();
    void run(["first", "follower", "apart"], "opening");
    expect(names()).toEqual(["first", "apart"]);
    for (const cause of ["change", "background", "change"]) void run(["first"], cause);
    await settle(0);
    await settle(2);
    expect(names()).toEqual(["first", "apart", "first", "follower"]);
    expect(started[2].causes).toEqual(["change", "background"]);
  });

  test("keeps a failure until the job runs well, and goes on to the followers", async () => {
    const { run, names, failures, settle } = runnerWith();
    void run(["first"], "change");
    await settle(0, "fail");
    expect([failures.getState().first, names()]).toEqual([true, ["first", "follower"]]);
    void run(["first"], "change");
    await settle(2);
    expect(failures.getState().first).toBe(false);
  });

  test("lets Try again pass a job that hangs", () => {
    const { run, names } = runnerWith();
    void run(["first"], "change");
    void run(["follower"], "asked");
    expect(names()).toEqual(["first", "follower"]);
  });
});

test("a burst of saves reads the whole diary once, and sends nothing", async () => {
  await openApp("/", { diary: simulateDiary({ days: 200 }) });
  await screen.findByText(MORNING);
  await jobsDone();
  const [db, sent] = [await database(), backend.requests.length];
  const reads = jest.spyOn(db, "all");
  await act(async () => {
    for (const hour of [6, 7, 8, 9]) {
      await putRecords(db, "entries", [sampleEntry(`2026-07-01T0${hour}:00:00+02:00`, 5)]);
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  });
  await jobsDone();
  const wholeReads = reads.mock.calls.filter(([, params]) => params?.[0] === "0000-01-01");
  expect(wholeReads.map(([statement]) => statement.match(/FROM (\w+)/)[1])).toEqual(["entries", "conditions"]);
  expect(backend.requests).toHaveLength(sent);
  expect(screen.queryByText("Out of date")).toBeNull();
});

test("a pull brings a new forecast to the card, the outlook's days and the brief, and late measurements too", async () => {
  await openApp();
  await screen.findByText(MORNING);
  backend.setConditions({ pollen: { grass: 9.9 } });
  backend.setBrief("Very high.");
  backend.fail("/briefs", { delayMs: 1500, times: 1 });
  await pull();
  await screen.findByLabelText(/9\.9 out of 10/);
  expect(screen.getByText("Out of date")).toBeTruthy();
  await screen.findByText("Very high.");
  expect(screen.queryByText("Out of date")).toBeNull();
  expect(sentBriefs().map(grassToday)).toEqual([5, 9.9]);
  for (const day of ["2025-08-01", "2026-07-01", "2026-07-05"])
    expect(await storedOn(day)).toMatchObject([{ pollen: { grass: 9.9 } }]);
});

test("on a trip the card, the outlook's days and the brief are about that place", async () => {
  backend.setConditions({ pollen: { grass: 6.8 } }, MELBOURNE);
  await openApp();
  await screen.findByText(MORNING);
  phone.location = { granted: true, coords: { latitude: -37.81, longitude: 144.96 } };
  await goThrough("background", "active");
  await screen.findAllByText("Melbourne");
  await jobsDone();
  expect(sentBriefs().map(grassToday)).toEqual([5, 6.8]);
  expect(await storedOn("2026-07-02")).toMatchObject([MELBOURNE]);

  phone.location = { granted: false };
  await goThrough("background", "active");
  await screen.findAllByText("Luxembourg");
});

test("a change of language offline keeps the old text, marked", async () => {
  await openApp();
  await screen.findByText(MORNING);
  await act(async () => phone.setOnline(false));
  await act(async () => changeProfile(await database(), { language: "de" }));
  await screen.findByText("Nicht mehr aktuell");
  expect(screen.getByText(MORNING)).toBeTruthy();
  await act(async () => phone.setOnline(true));
  await screen.findByText("Stand-in morning brief (de).");
});

test("a weekly brief whose week was filled in is written again when Insights is next shown", async () => {
  await openApp("/", { diary: { entries: [sampleEntry("2026-06-24T20:00:00+02:00", 3)] } });
  await waitFor(() => expect(sentBriefs()).toHaveLength(2));
  await act(async () =>
    putRecords(await database(), "entries", [
      sampleEntry("2026-06-21T20:00:00+02:00", 1),
      sampleEntry("2026-06-22T20:00:00+02:00", 5),
    ]),
  );
  await jobsDone();
  expect(sentBriefs()).toHaveLength(2);
  backend.setBrief("It peaked on Monday.");
  await tap("Insights");
  await screen.findByText("It peaked on Monday.");
});

test("a hanging weekly brief does not hold up the morning's Try again", async () => {
  backend.fail("/briefs", { status: 400, times: 1 });
  await openApp();
  await screen.findByText(/This brief failed/);
  backend.fail("/briefs", { delayMs: 50_000, times: 1 });
  await act(async () => putRecords(await database(), "entries", [sampleEntry("2026-06-10T20:00:00+02:00", 3)]));
  await waitFor(() => expect(sentBriefs()[1]?.kind).toBe("weekly"));
  await tap("Try again");
  await screen.findByText(MORNING);
});

test("conditions that could not be fetched are said on the brief and on Insights, and tried again", async () => {
  backend.fail("/conditions");
  await openApp();
  await screen.findByText(/This brief failed/);
  await tap("Insights");
  await screen.findByText(/could not be fetched/);
  backend.recover();
  await tap("Try again");
  await waitFor(() => expect(screen.queryByText(/could not be fetched/)).not.toBeOnTheScreen());
  await tap("Back");
  await screen.findByText(MORNING);
});

test("notifications that could not be set are said in Settings, and tried again", async () => {
  const schedule = jest.spyOn(Notifications, "scheduleNotificationAsync").mockRejectedValue(new Error("No alarm"));
  await openApp("/settings");
  await screen.findByText(/^Notifications could not be set/);
  schedule.mockRestore();
  await tap("Try again");
  await waitFor(() => expect([...phone.notifications.scheduled.keys()]).toEqual(["daily"]));
  expect(screen.queryByText(/^Notifications could not be set/)).toBeNull();
});

test("a failure can be read and copied after a restart, holds nothing of the diary, and goes with Delete all", async () => {
  const error = Object.assign(new TypeError("Bad note 'Secret'\n    at Secret (diary:1:2)"), { code: "ERR_NO_ALARM" });
  jest.spyOn(Notifications, "scheduleNotificationAsync").mockRejectedValue(error);
  await openApp("/settings");
  await screen.findByText(/^Notifications could not be set/);
  await jobsDone();
  jest.restoreAllMocks();
  await quit();

  launch("/settings");
  await tap("Recent problems");
  await screen.findByText("Setting notifications");
  await tap("Copy details");
  expect(phone.clipboard).toMatch(/2026-07-01T12:.* notifications ×\d\nTypeError, ERR_NO_ALARM\n {2}at /);
  expect(phone.clipboard + JSON.stringify(readFailures())).not.toContain("Secret");
  await act(eraseEverything);
  expect(readFailures()).toEqual([]);
});

test.each([
  ["while the app stays open", () => goThrough("background", "active")],
  ["after a restart", () => quit().then(() => launch())],
])("a forecast and a move under a clock a year ahead give way once it is corrected, %s", async (_, comeBack) => {
  await openApp();
  await screen.findByText(MORNING);
  setPhoneClock("2027-07-01T12:00:00+02:00");
  await goThrough("background", "active");
  await act(async () => changeHome(await database(), { ...MELBOURNE, name: "Melbourne" }, "move", new Date()));
  await act(async () => runnerOf(await openSession()).run(["conditions"], "change"));
  // The cache is written after a delay.
  await jobsDone();

  backend.setConditions({ pollen: { grass: 9.9 } });
  setClock(NOW);
  await comeBack();
  await screen.findByLabelText(/9\.9 out of 10/);
  await waitFor(async () =>
    expect((await readProfile(await database())).pastHomes).toMatchObject([{ until: "2026-07-01" }]),
  );
  await waitFor(async () => expect(await storedOn("2026-07-01")).toMatchObject([MELBOURNE]));
});

test("with the clock a year behind, History doubts it and offers to change no entry", async () => {
  await openApp("/history", { diary: simulateDiary({ days: 20 }), now: "2025-07-01T12:00:00+02:00" });
  await find("heading", "Is this device’s date right?");
  expect(screen.queryAllByRole("button", { name: /^Fix/ })).toEqual([]);
  await tap("The date is right");
  await screen.findAllByRole("button", { name: /^Fix/ });
});

test("once the clock is right, Home offers the true date for what was logged a year behind and a year ahead", async () => {
  const entries = ["2026-06-29", "2026-06-30"].map((day) => sampleEntry(`${day}T20:00:00+02:00`, 1));
  await openApp("/", { diary: { entries }, now: "2025-07-01T11:00:00+02:00" });
  await find("heading", "Is this device’s date right?");
  await tap(/^Log severity 5/);
  await screen.findByText(/^Logged 5/);
  await jobsDone();
  setClock(NOW);
  await goThrough("background", "active");
  await tap("A wrong clock dated an entry 1 Jul 2025, Move it to 1 Jul 2026");
  await screen.findByText("Moved to 1 Jul 2026");
  expect((await readEntries(await database())).at(-1)).toMatchObject({ severity: 5 });

  await act(async () => putRecords(await database(), "entries", [sampleEntry("2027-07-01T09:00:00+02:00", 4)]));
  await tap("A wrong clock dated an entry 1 Jul 2027, Fix its date");
  await find("button", "Save");
});

describe("changing home", () => {
  async function chooseLisbon(profile) {
    await openApp("/", { diary: { profile } });
    await screen.findByText(MORNING);
    await act(async () => router.navigate("/home-place"));
    await type("Search for a town", "Lisbon");
    await tap(/^Lisbon/);
  }

  test.each([
    [/^I have moved/, 49.6],
    [/^The old place was wrong/, 38.7],
  ])("asks what it is, and after %s the past is at latitude %d", async (answer, lat) => {
    await chooseLisbon(sampleProfile());
    await tap(answer);
    await find("button", "Log now");
    await jobsDone();
    expect(await storedOn("2026-06-30")).toMatchObject([{ lat }]);
    expect(await storedOn("2026-07-01")).toMatchObject([{ lat: 38.7 }]);
  });

  test("does not ask on the first day", async () => {
    await chooseLisbon(sampleProfile({ disclaimerAcceptedAt: "2026-07-01T11:00:00+02:00" }));
    await waitFor(async () => expect(await storedOn("2026-06-30")).toMatchObject([{ lat: 38.7 }]));
  });
});
