import { isOneOf, roundToTenth, SENSITIVITIES } from "@allergy-diary/domain";
import { CONDITION_FACTORS, parseFactor, RULE } from "@allergy-diary/domain/analysis";
import { type BriefDay, type BriefInput, type Factor, hadFactor, riskOn, typicalLevelsOf } from "./days";

type LoggedDay = BriefDay & { severity: number };

/** A week cannot often meet the analysis's three days a side, so the brief says that what it sees may be chance. */
const DAYS_A_SIDE = 2;
const NOTICEABLE_CHANGE = 0.5;

const mean = (days: LoggedDay[]) => days.reduce((sum, { severity }) => sum + severity, 0) / days.length;
const weekdayOf = ({ offset }: BriefDay) => offset + 7;
const sideOf = (difference: number) => (difference > 0 ? ("worse" as const) : ("better" as const));

/** Mean severity of the first group minus the second's, or null if either is too small. */
const gap = (a: LoggedDay[], b: LoggedDay[]) =>
  Math.min(a.length, b.length) < DAYS_A_SIDE ? null : roundToTenth(mean(a) - mean(b));

function linedUp(logged: LoggedDay[], { sensitivities }: BriefInput) {
  const isAllergen = (family: string) => isOneOf(SENSITIVITIES, family);
  const conditions = CONDITION_FACTORS.filter((name) => {
    const { family } = parseFactor(name);
    return !isAllergen(family) || isOneOf(sensitivities, family);
  });
  const candidates: Factor[] = [
    ...conditions.map((name) => ({ kind: "condition" as const, name })),
    ...[...new Set(logged.flatMap(({ tags }) => tags))].map((name) => ({ kind: "tag" as const, name })),
  ];
  const ranked = candidates
    .map((factor) => {
      const group = (had: boolean) => logged.filter((day) => hadFactor(day, factor) === had);
      return { factor, effect: gap(group(true), group(false)) ?? 0 };
    })
    .filter(({ effect }) => Math.abs(effect) >= RULE.difference)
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
  const change = gap(logged, before);
  if (change === null) return null;
  return { side: Math.abs(change) < NOTICEABLE_CHANGE ? "same" : sideOf(change), before: mean(before) };
}

function courseOf(logged: LoggedDay[]) {
  const change = gap(
    logged.filter((day) => weekdayOf(day) >= 3),
    logged.filter((day) => weekdayOf(day) < 3),
  );
  return change !== null && Math.abs(change) >= RULE.difference ? sideOf(change) : null;
}

export function weeklyFacts(input: BriefInput) {
  const { days, sensitivities, findings } = input;
  const weekFrom = (monday: number) => days.filter(({ offset }) => offset >= monday && offset < monday + 7);
  const loggedIn = (week: BriefDay[]) => week.filter((day): day is LoggedDay => day.severity !== null);
  const week = weekFrom(-7);
  const [logged, before] = [loggedIn(week), loggedIn(weekFrom(-14))];

  const [peak] = week
    .flatMap((day) => {
      const risk = riskOn(day, sensitivities);
      return risk && day.conditions ? { ...risk, weekday: weekdayOf(day), conditions: day.conditions } : [];
    })
    .sort((a, b) => b.score - a.score);

  return {
    weekdays: logged.map(weekdayOf),
    average: logged.length > 0 ? mean(logged) : null,
    trend: trendOf(logged, before),
    course: courseOf(logged),
    hardest: hardestOf(logged),
    linedUp: linedUp(logged, input),
    peak: peak ?? null,
    typicalLevels: peak?.estimated ? typicalLevelsOf(peak.conditions, sensitivities) : [],
    pattern: findings.worse.slice(0, 2),
    usesDiary: logged.length + before.length + findings.worse.length > 0,
  };
}

export type WeeklyFacts = ReturnType<typeof weeklyFacts>;
