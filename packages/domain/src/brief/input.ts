import { type Analysis, isBacked } from "../analysis";
import { addDays, type Day, dayOf, daysBetween, eachDay } from "../calendar";
import { summariseDays } from "../diary-days";
import type { DayAhead } from "../places/forecast";
import type { Diary } from "../record-kinds";
import type { Conditions } from "../records";
import { roundToTenth } from "../scores";
import type { UnitSystem } from "../vocabulary";
import { type BriefPeriod, dayWrittenFor } from "./due";
import { disguiseTags } from "./placeholders";
import type { BriefFinding, BriefRequest } from "./request";

/** Offsets of the first and last day sent. A weekly brief takes in the week before its own, for the trend. */
const WINDOWS = { morning: [-7, 1], weekly: [-14, -1] } as const;

// The contract's limits.
const MAX_TAGS_A_DAY = 50;
const MAX_FINDINGS_A_SIDE = 10;

/** What a brief is made from. The entries need cover only `briefWindow`. */
export interface BriefSources extends Pick<Diary, "profile" | "tags" | "entries"> {
  units: UnitSystem;
  /** With the diary switched out, these must not be the diary's own, which tell where and when it was kept. */
  conditions: ReadonlyMap<Day, Conditions | null>;
  analysis: Analysis | null;
}

export function briefWindow(period: BriefPeriod) {
  const [first, last] = WINDOWS[period.kind];
  return { from: addDays(dayWrittenFor(period), first), to: addDays(dayWrittenFor(period), last) };
}

/** A morning brief speaks of the first two days on Home's card, whatever their dates are at that place. */
export const morningConditions = ({ periodStart }: BriefPeriod, card: readonly DayAhead[]) =>
  new Map(card.slice(0, 2).map(({ conditions }, offset) => [addDays(periodStart, offset), conditions]));

function readingsOf(conditions: Conditions) {
  const { pollen, aqi, tempMaxC, tempMinC, humidityPct, precipMm, windKph, dustMiteRisk, source } = conditions;
  return { pollen, aqi, tempMaxC, tempMinC, humidityPct, precipMm, windKph, dustMiteRisk, source };
}

/** All that leaves the phone for a brief, and the labels that stay behind for its placeholders. */
export function briefInput(period: BriefPeriod, { profile, tags, entries, units, conditions, analysis }: BriefSources) {
  const day = dayWrittenFor(period);
  const { from, to } = briefWindow(period);
  const { nameOf, labels } = disguiseTags(tags);
  // A morning brief looks ahead, so the day's own entries are no part of it.
  const before = profile.diaryInBriefs ? summariseDays(entries.filter(({ loggedAt }) => dayOf(loggedAt) < day)) : [];
  // A day with a cold goes as one without an entry: it is no allergy, and no business of the backend's.
  const logged = before.filter(({ ill }) => !ill);

  const days = eachDay(from, to).map((date) => {
    const summary = logged.find((candidate) => candidate.day === date);
    const readings = conditions.get(date);
    return {
      offset: daysBetween(day, date),
      severity: summary?.severity ?? null,
      tags: (summary?.tagIds ?? []).slice(0, MAX_TAGS_A_DAY).flatMap((tagId) => nameOf(tagId) ?? []),
      conditions: readings ? readingsOf(readings) : null,
    };
  });
  const { language, sensitivities } = profile;
  const request: BriefRequest = { kind: period.kind, language, units, sensitivities, days };
  if (!profile.diaryInBriefs || !analysis?.unlocked) return { request, labels };

  const findings = [analysis.findings, analysis.betterDays]
    .flatMap((side) => side.filter(isBacked).slice(0, MAX_FINDINGS_A_SIDE))
    .flatMap((finding): BriefFinding[] => {
      const { kind, effect, evidence, estimated } = finding;
      const factor = finding.kind === "tag" ? nameOf(finding.tagId) : finding.factor;
      return factor ? [{ kind, factor, effect: roundToTenth(effect), evidence, ...(estimated && { estimated }) }] : [];
    });
  // The place's own date, which is not the phone's across the date line.
  const dayThere = period.kind === "morning" && conditions.get(day)?.date;
  const expected = analysis.outlook.find((outlook) => outlook.day === dayThere);
  return { request: { ...request, outlook: expected?.severity ?? null, findings }, labels };
}
