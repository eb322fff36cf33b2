import { addDays, type Day } from "@allergy-diary/domain";
import {
  type Analysis,
  type ComingSeason,
  hasJustEnded,
  isDueSoon,
  isSameDue,
  type Season,
} from "@allergy-diary/domain/analysis";
import { appState } from "../app-state";
import type { Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { changeProfile, readProfile } from "../profile";
import { inTurn } from "./in-turn";
import { atLocalTime, type Notifier } from "./notifier";

/** Notices are left with the system for this many seasons, so that each comes to an app that stayed closed. */
const SLOTS = ["season-0", "season-1", "season-2"];

/** What Home needs of the analysis, kept apart so that Home reads little. */
const digest = appState<{ last: Season | null; coming: ComingSeason[] }>("seasons", { last: null, coming: [] });

/** The last day of the season whose summary was seen, and the due day of the one whose notice was dismissed. */
const seen = appState<{ end: Day | null; due: Day | null }>("seasonsSeen", { end: null, due: null });

const scheduled = appState<{ id: string; due: Day; moment: string }[]>("seasonNotices", []);

export type SeasonNews = { kind: "coming"; coming: ComingSeason } | { kind: "ended"; season: Season };

async function readSeasonNews(sql: Sql, today: Day): Promise<SeasonNews | null> {
  const [{ last, coming: all }, { end, due }] = [await digest.read(sql), await seen.read(sql)];
  const coming = all.find((next) => isDueSoon(next, today) && !isSameDue(due, next.due));
  if (coming) return { kind: "coming", coming };
  // A day that is yet to come was stored under a clock that ran ahead.
  const wasSeen = last && end !== null && last.from <= end && end <= addDays(today, 1);
  return last && hasJustEnded(last, today) && !wasSeen ? { kind: "ended", season: last } : null;
}

export const seasonNewsQuery = (sql: Sql, today: Day) =>
  localQuery(["app_state"], ["seasonNews", today], () => readSeasonNews(sql, today));

export async function dismissSeasonNews(sql: Sql, news: SeasonNews) {
  const change = news.kind === "ended" ? { end: news.season.to } : { due: news.coming.due };
  await seen.write(sql, { ...(await seen.read(sql)), ...change });
}

const differ = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

/** Keeps Home's news, the notices before the coming seasons, and the end of a rest in step with the analysis. */
export const settleSeasonNotices = inTurn(async (db, analysis: Analysis, notifier: Notifier, now: Date) => {
  const profile = await readProfile(db);
  if (!profile) return;
  const { comingSeasons: coming, today } = analysis;
  const latest = { last: analysis.seasons.at(-1) ?? null, coming };
  if (differ(latest, await digest.read(db))) await digest.write(db, latest);

  const isResting = (restUntil: Day | null) => restUntil !== null && restUntil > today;
  const headsUp = coming[0]?.headsUp;
  if (headsUp && isResting(profile.restUntil) && profile.restUntil !== headsUp)
    await changeProfile(db, ({ restUntil }) => (isResting(restUntil) ? { restUntil: headsUp } : {}));

  const before = await scheduled.read(db);
  const delivered = before.filter(
    ({ moment, due }) => new Date(moment) <= now && coming.some((next) => isSameDue(due, next.due)),
  );
  const wanted = coming
    .filter(({ due }) => profile.notifyInsights && !delivered.some((notice) => isSameDue(notice.due, due)))
    .map(({ due, headsUp: day }) => ({ due, moment: atLocalTime(day, profile.briefTime) }))
    .filter(({ moment }) => moment > now);
  // The system may deliver a notice late, so the slot of one whose moment has passed is left alone.
  const after = [...delivered];
  for (const id of SLOTS.filter((slot) => !delivered.some((notice) => notice.id === slot))) {
    const next = wanted.shift();
    if (next && (await notifier.schedule(id, next.moment)))
      after.push({ id, due: next.due, moment: next.moment.toISOString() });
    else if (before.some((notice) => notice.id === id)) await notifier.cancel(id);
  }
  if (differ(before, after)) await scheduled.write(db, after);
});
