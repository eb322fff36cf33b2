import { addDays, type Day, daysBetween } from "../calendar";
import type { Remedy } from "../records";
import type { History } from "./history";
import type { Model } from "./model";
import { remedyLogOdds } from "./remedy-odds";
import { REMEDY_DAYS, type RemedyResult, type Stretch } from "./results";
import type { Steps } from "./steps";

const LOG_ODDS = { helped: Math.log(6), noSign: Math.log(1 / 6) };
const YEAR = 365;

function stretchOf({ days, treated }: History, from: Day, to: Day): Stretch | null {
  const stretch = { from: "", to: "", days: 0, mean: 0, medicineDays: 0 };
  days.forEach(({ day, severity }, at) => {
    if (day < from || day > to) return;
    stretch.from ||= day;
    stretch.to = day;
    stretch.days++;
    stretch.mean += severity;
    if (treated[at]) stretch.medicineDays++;
  });
  return stretch.days > 0 ? { ...stretch, mean: stretch.mean / stretch.days } : null;
}

/** Of the remedy's latest year that has enough days, the weeks that were also logged in the year before its start. */
function sameWeeksOf(history: History, from: Day, end: Day): RemedyResult["sameWeeks"] {
  for (let years = Math.floor(daysBetween(from, end) / YEAR) + 1; years > 0; years--) {
    const shift = Math.round(years * 365.25);
    const yearEnd = addDays(from, shift - 1);
    const recent = stretchOf(history, addDays(from, shift - YEAR), end < yearEnd ? end : yearEnd);
    const before = recent && stretchOf(history, addDays(recent.from, -shift), addDays(recent.to, -shift));
    const after = before && stretchOf(history, addDays(before.from, shift), addDays(before.to, shift));
    if (before && after && Math.min(before.days, after.days) >= REMEDY_DAYS) return { before, after };
  }
  return null;
}

/** `model` is null while the insights are locked. */
export function* remedyResult(remedy: Remedy, history: History, model: Model | null, today: Day): Steps<RemedyResult> {
  const { id, label, from, until } = remedy;
  const ended = until !== null && until < today;
  const end = ended ? until : today;
  const before = stretchOf(history, addDays(from, -YEAR), addDays(from, -1));
  const after = stretchOf(history, from, end);
  yield;
  const result = { id, label, from, until, before, after, sameWeeks: sameWeeksOf(history, from, end) };
  const isShort = (stretch: Stretch | null) => (stretch?.days ?? 0) < REMEDY_DAYS;
  if (isShort(after)) return { ...result, verdict: ended ? "unclear" : "tooEarly", lacking: "after" };
  if (isShort(before) || !model) return { ...result, verdict: "unclear", lacking: "before" };
  const logOdds = yield* remedyLogOdds(remedy, model);
  const verdict = logOdds >= LOG_ODDS.helped ? "helped" : logOdds <= LOG_ODDS.noSign ? "noSign" : "unclear";
  return { ...result, verdict, lacking: null };
}
