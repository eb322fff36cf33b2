import { deleteEntry, putRecords, readConditions, readEntries } from "@allergy-diary/data";
import { markedDiary } from "@allergy-diary/tools/leaks";
import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { defineBackgroundJobs } from "~/jobs/background";
import { backend, database, find, goThrough, launch, openApp, phone, quit, setClock, tap } from "./support/app";
import { jobsDone } from "./support/jobs";
import { resetPhone } from "./support/phone";

defineBackgroundJobs();

const HOME = { latitude: 49.61, longitude: 6.13 };
const BERLIN = { latitude: 52.52, longitude: 13.41 };
const LISBON = { latitude: 38.72, longitude: -9.14 };

function beAt(coords, moment) {
  phone.location = { granted: true, coords };
  setClock(moment);
}

/** Takes a diary through a week with a trip, and gives each step's requests. `log` is done at each chance, or never. */
async function trafficOf(diary, log) {
  const steps = {};
  let seen = 0;
  async function step(name, act) {
    await act();
    await jobsDone();
    const requests = backend.requests.slice(seen);
    seen += requests.length;
    // The two briefs are written side by side.
    steps[name] = requests.map(({ method, url, headers, body }) => JSON.stringify([method, url, headers, body])).sort();
  }
  const logNow = async () => log && tap(/^Log severity 4/);

  resetPhone();
  backend.reset();
  backend.setConditions({ pollen: { grass: 9 } }, { lat: 52.5, lon: 13.4 });
  await step("opening at home", async () => {
    beAt(HOME, "2026-07-01T08:00:00+02:00");
    await openApp("/", { diary, now: "2026-07-01T08:00:00+02:00" });
    await find("button", "Log now");
  });
  await step("a tap during a stopover", async () => {
    beAt(LISBON, "2026-07-01T08:05:00+02:00");
    await logNow();
  });
  await step("opening on a trip", async () => {
    await goThrough("background");
    beAt(BERLIN, "2026-07-02T09:00:00+02:00");
    await goThrough("active");
  });
  await step("a tap there", logNow);
  await step("the background task", async () => {
    await quit();
    setClock("2026-07-03T07:30:00+02:00");
    await phone.runInBackground();
  });
  await step("opening at home on Monday", async () => {
    beAt(HOME, "2026-07-06T09:00:00+02:00");
    launch();
    await tap("Insights");
  });
  await step("filling in and deleting", async () => {
    if (!log) return;
    const db = await database();
    await putRecords(db, "entries", [
      sampleEntry("2026-07-05T20:00:00+02:00", 5),
      sampleEntry("2021-03-01T20:00:00Z", 1),
    ]);
    await deleteEntry(db, (await readEntries(db, { from: "2026-07-02" }))[0].id);
  });
  const onTrip = await readConditions(await database(), { from: "2026-07-02", to: "2026-07-02" });
  await quit();
  return { steps, onTrip };
}

test.each([
  ["the same requests, with the diary out of briefs", false, /./],
  ["the same GETs, with the diary in briefs", true, /^\["GET"/],
])(
  "an empty diary and a full one that is logged in make %s",
  async (_, diaryInBriefs, compared) => {
    const profile = sampleProfile({ diaryInBriefs });
    const { conditions } = simulateDiary({ days: 120 });
    const empty = await trafficOf({ profile }, false);
    const full = await trafficOf({ ...markedDiary(), places: [], conditions, profile }, true);

    const only = ({ steps }) =>
      Object.entries(steps).map(([name, all]) => [name, all.filter((one) => compared.test(one))]);
    expect(only(full)).toEqual(only(empty));
    expect([full.steps["a tap during a stopover"], full.steps["a tap there"]]).toEqual([[], []]);
    expect(Object.values(full.steps).join()).not.toContain("lat=38.7");

    // There was something to compare, and the trip's conditions were kept with nothing logged.
    expect(empty.steps["opening on a trip"].join()).toMatch(/lat=52.5.*POST.*"grass":9/);
    expect(full.steps["opening at home on Monday"].join()).toContain("weekly");
    expect(empty.onTrip).toMatchObject([{ lat: 52.5, pollen: { grass: 9 } }]);
  },
  180_000,
);
