import { compareDays, CONDITION_FACTORS, parseFactor, sideOf } from "../../analysis";
import { isOneOf, SENSITIVITIES } from "../../vocabulary";
import { type BriefDay, type BriefInput, type Factor, hadFactor, riskOn, typicalLevelsOf } from "./days";

type LoggedDay = BriefDay & { severity: number };

const DAYS_FOR_A_TREND = 2;
const NOTICEABLE_CHANGE = 0.5;

const mean = (days: LoggedDay[]) => days.reduce((sum, { severity }) => sum + severity, 0) / days.length;
const weekdayOf = ({ offset }: BriefDay) => offset + 7;

const compare = (days: LoggedDay[], has: (day: LoggedDay) => boolean | null, fewestDays?: number) =>
  compareDays(
    days.map(has),
    days.map(({ severity }) => severity),
    fewestDays,
  );

function linedUp(logged: LoggedDay[], { allergens }: BriefInput) {
  const isAllergen = (family: string) => isOneOf(SENSITIVITIES, family);
  const conditions = CONDITION_FACTORS.filter((name) => {
    const { family } = parseFactor(name);
    return !isAllergen(family) || isOneOf(allergens, family);
  });
  const candidates: Factor[] = [
    ...conditions.map((name) => ({ kind: "condition" as const, name })),
    ...[...new Set(logged.flatMap(({ tags }) => tags))].map((name) => ({ kind: "tag" as const, name })),
  ];
  const ranked = candidates
    .flatMap((factor) => {
      const comparison = compare(logged, (day) => hadFactor(day, factor));
      return comparison && sideOf(comparison) ? { factor, effect: comparison.effect } : [];
    })
    .sort((a, b) => Math.abs(b.effect) - Math.abs(a.effect));
  // Feeling better with more pollen or dirtier air is chance for certain, and would read as advice.
  const canHelp = ({ kind, name }: Factor) =>
    kind === "tag" || !(isAllergen(parseFactor(name).family) || parseFactor(name).family === "aqi");
  return {
    worse: ranked.find(({ effect }) => effect > 0)?.factor ?? null,
    better: ranked.find(({ effect, factor }) => effect < 0 && canHelp(factor))?.factor ?? null,
  };
}

/** The one or two days that stand out. */
function hardestOf(logged: LoggedDay[]) {
  const severity = Math.max(...logged.map((day) => day.severity));
  const days = logged.filter((day) => day.severity === severity);
  return days.length <= 2 && days.length < logged.length ? { severity, weekdays: days.map(weekdayOf) } : null;
}

function trendOf(logged: LoggedDay[], before: LoggedDay[]) {
  const change = compare([...logged, ...before], (day) => logged.includes(day), DAYS_FOR_A_TREND);
  if (!change) return null;
  const side = Math.abs(change.effect) < NOTICEABLE_CHANGE ? "same" : change.effect > 0 ? "worse" : "better";
  return { side, before: change.meanWithout };
}

function courseOf(logged: LoggedDay[]) {
  const change = compare(logged, (day) => weekdayOf(day) >= 3);
  return change && sideOf(change);
}

/** The day of the highest risk, or for someone without sensitivities, of the highest level. */
function peakOf(week: BriefDay[], { sensitivities, allergens }: BriefInput) {
  const peaks = week.flatMap(({ conditions, ...day }) => {
    if (!conditions) return [];
    const scored = { ...day, conditions: sensitivities.length > 0 ? conditions : { ...conditions, aqi: null } };
    const risk = riskOn(scored, allergens);
    if (!risk) return [];
    const typicalLevels = risk.estimated ? typicalLevelsOf(conditions, allergens) : [];
    return { ...risk, weekday: weekdayOf(scored), typicalLevels };
  });
  return peaks.sort((a, b) => b.score - a.score)[0] ?? null;
}

export function weeklyFacts(input: BriefInput) {
  const { days, sensitivities, findings } = input;
  const weekFrom = (monday: number) => days.filter(({ offset }) => offset >= monday && offset < monday + 7);
  const loggedIn = (week: BriefDay[]) => week.filter((day): day is LoggedDay => day.severity !== null);
  const week = weekFrom(-7);
  const [logged, before] = [loggedIn(week), loggedIn(weekFrom(-14))];

  return {
    weekdays: logged.map(weekdayOf),
    average: logged.length > 0 ? mean(logged) : null,
    trend: trendOf(logged, before),
    course: courseOf(logged),
    hardest: hardestOf(logged),
    linedUp: linedUp(logged, input),
    peak: peakOf(week, input),
    isUnsure: sensitivities.length === 0,
    pattern: findings.worse.slice(0, 2),
    seasons: findings.seasons,
    usesDiary: logged.length + before.length + findings.worse.length + findings.seasons.length > 0,
  };
}

export type WeeklyFacts = ReturnType<typeof weeklyFacts>;
