import { type Analysis, isBacked } from "../analysis";
import { addDays, daysBetween, eachDay } from "../calendar";
import { distanceKm } from "../coordinates";
import { summariseDays } from "../diary-days";
import type { Conditions, Diary } from "../records";
import { roundToTenth } from "../scores";
import { conditionsByDay, homeOn, SAME_AREA_KM } from "../whereabouts";
import { type BriefPeriod, dayWrittenFor } from "./due";
import { disguiseTags } from "./placeholders";

/** Offsets of the first and last day sent. A weekly brief takes in the week before its own, for the trend. */
const WINDOWS = { morning: [-7, 1], weekly: [-14, -1] } as const;

// The contract's limits.
const MAX_TAGS_A_DAY = 50;
const MAX_FINDINGS_A_SIDE = 10;

export function briefWindow(period: BriefPeriod) {
  const [first, last] = WINDOWS[period.kind];
  return { from: addDays(dayWrittenFor(period), first), to: addDays(dayWrittenFor(period), last) };
}

function readingsOf(conditions: Conditions) {
  const { pollen, aqi, tempMaxC, tempMinC, humidityPct, precipMm, windKph, dustMiteRisk, source } = conditions;
  return { pollen, aqi, tempMaxC, tempMinC, humidityPct, precipMm, windKph, dustMiteRisk, source };
}

/** The conditions of a trip were stored because of an entry, so they count as part of the diary. */
const atHome = ({ profile, conditions }: Diary) =>
  conditions.filter((stored) => {
    const home = homeOn(profile, stored.date);
    return home !== null && distanceKm(home, stored) <= SAME_AREA_KM;
  });

/**
 * All that leaves the phone for a brief, and the labels that stay behind for its placeholders. The diary need hold only
 * the days of `briefWindow`.
 */
export function briefInput(period: BriefPeriod, diary: Diary, analysis: Analysis | null) {
  const { profile } = diary;
  const day = dayWrittenFor(period);
  const { from, to } = briefWindow(period);
  const { nameOf, labels } = disguiseTags(diary.tags);
  const logged = profile.diaryInBriefs ? summariseDays(diary.entries) : [];
  const conditions = conditionsByDay(profile, logged, profile.diaryInBriefs ? diary.conditions : atHome(diary));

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
  const request = { kind: period.kind, language: profile.language, sensitivities: profile.sensitivities, days };
  if (!profile.diaryInBriefs || !analysis?.unlocked) return { request, labels };

  const findings = [analysis.findings, analysis.betterDays]
    .flatMap((side) => side.filter(isBacked).slice(0, MAX_FINDINGS_A_SIDE))
    .flatMap((finding) => {
      const factor = finding.kind === "tag" ? nameOf(finding.tagId) : finding.factor;
      return factor
        ? { kind: finding.kind, factor, effect: roundToTenth(finding.effect), evidence: finding.evidence }
        : [];
    });
  const expected = period.kind === "morning" ? analysis.outlook.find((outlook) => outlook.day === day) : undefined;
  return { request: { ...request, outlook: expected?.severity ?? null, findings }, labels };
}
