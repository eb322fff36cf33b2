import { mendAfterFastClock } from "@allergy-diary/data/clock";
import { fetchPast, noteFix, readWhereabouts } from "@allergy-diary/data/conditions";
import { forecastQuery } from "@allergy-diary/data/forecast";
import { homeOf, localDay } from "@allergy-diary/domain";
import { awayPoint } from "@allergy-diary/domain/conditions";
import { api } from "~/session/api";
import { currentLocation, mayLocate } from "~/lib/location";
import type { Job, Run } from "./job";

const QUARTER_HOUR_MS = 15 * 60_000;

/** Without a timely fix the last one stands, unless the permission has gone. */
async function locate({ db }: Run) {
  const fix = await currentLocation();
  if (fix || !(await mayLocate())) await noteFix(db, fix, localDay(new Date()));
}

async function renewForecast({ db, queryClient, profile, causes }: Run) {
  const home = homeOf(profile);
  const point = awayPoint(await readWhereabouts(db), home, localDay(new Date())) ?? home;
  if (!point) return;
  const query = forecastQuery(api, point);
  // A request that the card made offline would not resume before the app is opened.
  await queryClient.cancelQueries({ queryKey: query.queryKey, fetchStatus: "paused" });
  const options = { ...query, networkMode: "always", ...(causes.has("asked") && { staleTime: 0 }) } as const;
  const [first] = await queryClient.fetchQuery(options);
  if (first) await mendAfterFastClock(db, first.date, localDay(new Date()));
}

/**
 * Finds where the phone is, and fetches the forecast there and the past's conditions. No other job makes a `GET`, and
 * nothing in the diary makes this one due.
 */
export const conditionsJob: Job = {
  name: "conditions",
  dueOn: ({ profile: { homeLat, homeLon }, isOnline, now }) => [
    homeLat,
    homeLon,
    isOnline,
    Math.floor(+now / QUARTER_HOUR_MS),
  ],
  async run(run) {
    // Location is allowed only while the app is open.
    if (!run.causes.has("background")) await locate(run);
    if (!run.isOnline()) return;
    await renewForecast(run);
    await fetchPast(run.db, api, new Date(), { again: run.causes.has("asked") });
  },
};
