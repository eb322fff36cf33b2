import { daysBetween } from "../calendar";
import type { DiaryDay } from "../diary-days";
import { SEVERITIES, SYMPTOMS } from "../vocabulary";
import { subjectOf } from "./factors";
import type { Companion, Evidence, FindingDetail, NextStep, SymptomChange } from "./results";
import { type Presence, RULE, type Split } from "./rule";
import type { Steps } from "./steps";

const CHART = { days: 45, afterLast: 12 };
const SYMPTOM_CHANGE = { smallest: 0.3, most: 3 };
const COMPANION = { correlation: 0.35, most: 3 };
/** Days with the factor that are further apart than this belong to separate spells. */
const SPELL_GAP_DAYS = 3;
const FEW_SPELLS = 2;

function severityCounts(days: readonly DiaryDay[], presence: Presence) {
  const counts = { with: SEVERITIES.map(() => 0), without: SEVERITIES.map(() => 0) };
  days.forEach(({ severity }, at) => {
    if (presence[at] === null) return;
    const group = presence[at] ? counts.with : counts.without;
    group[severity] = (group[severity] ?? 0) + 1;
  });
  return counts;
}

/** The latest stretch in which the factor came up, since a season may have ended months ago. */
function latestDays(days: readonly DiaryDay[], presence: Presence) {
  const latest: FindingDetail["latestDays"] = [];
  const end = Math.max(CHART.days - 1, presence.lastIndexOf(true) + CHART.afterLast);
  for (let at = Math.min(days.length - 1, end); at >= 0 && latest.length < CHART.days; at--) {
    const [summary, present] = [days[at], presence[at]];
    if (summary && typeof present === "boolean") latest.push({ day: summary.day, severity: summary.severity, present });
  }
  return latest.reverse();
}

/** Among the days on which symptoms were rated; there, one that was left out counts as absent. */
function* symptomChanges(days: readonly DiaryDay[], { presence, comparison }: Split): Steps<SymptomChange[] | null> {
  const ratedWhen = (present: boolean) =>
    days.filter(({ symptoms }, at) => presence[at] === present && Object.keys(symptoms).length > 0);
  const [daysWith, daysWithout] = [ratedWhen(true), ratedWhen(false)];
  if (Math.min(daysWith.length, daysWithout.length) < RULE.daysInGroup) return null;
  const changes: SymptomChange[] = [];
  for (const symptom of SYMPTOMS) {
    yield;
    const mean = (group: DiaryDay[]) =>
      group.reduce((sum, day) => sum + (day.symptoms[symptom] ?? 0), 0) / group.length;
    changes.push({ symptom, meanWith: mean(daysWith), meanWithout: mean(daysWithout) });
  }
  const size = ({ meanWith, meanWithout }: SymptomChange) => (meanWith - meanWithout) * Math.sign(comparison.effect);
  return changes
    .filter((change) => size(change) >= SYMPTOM_CHANGE.smallest)
    .sort((a, b) => size(b) - size(a))
    .slice(0, SYMPTOM_CHANGE.most);
}

function overlap(own: Presence, other: Presence) {
  let [both, ownOnly, otherOnly, neither] = [0, 0, 0, 0];
  for (let at = 0, count = own.length; at < count; at++) {
    if (own[at] === null || other[at] === null) continue;
    if (own[at] && other[at]) both++;
    else if (own[at]) ownOnly++;
    else if (other[at]) otherOnly++;
    else neither++;
  }
  const scale = Math.sqrt((both + ownOnly) * (otherOnly + neither) * (both + otherOnly) * (ownOnly + neither));
  return { both, ownOnly, correlation: scale && (both * neither - ownOnly * otherOnly) / scale };
}

function* companionsOf(own: Split, splits: readonly Split[], evidence: Evidence): Steps<Companion[]> {
  const close: (ReturnType<typeof overlap> & { other: Split })[] = [];
  for (const other of splits) {
    const shared = overlap(own.presence, other.presence);
    if (shared.correlation >= COMPANION.correlation) close.push({ other, ...shared });
    yield;
  }
  const named = new Set([subjectOf(own.factor)]);
  const companions: Companion[] = [];
  for (const { other, both, ownOnly } of close.sort((a, b) => b.correlation - a.correlation)) {
    if (named.has(subjectOf(other.factor))) continue;
    named.add(subjectOf(other.factor));
    const hardToTellApart = evidence !== "strong" && other.side === own.side;
    companions.push({ ...other.factor, daysTogether: both, daysApart: ownOnly, hardToTellApart });
  }
  return companions.sort((a, b) => Number(b.hardToTellApart) - Number(a.hardToTellApart)).slice(0, COMPANION.most);
}

function cameInFewSpells(days: readonly DiaryDay[], presence: Presence) {
  let [spells, previous] = [0, ""];
  for (const { day } of days.filter((_, at) => presence[at])) {
    if ((!previous || daysBetween(previous, day) > SPELL_GAP_DAYS) && ++spells > FEW_SPELLS) return false;
    previous = day;
  }
  return true;
}

function nextStep(days: readonly DiaryDay[], split: Split, evidence: Evidence, companions: Companion[]): NextStep {
  if (split.estimated) return "realReadings";
  if (evidence === "strong") return "settled";
  if (companions[0]?.hardToTellApart) return "daysApart";
  if (split.comparison.daysWithout < split.comparison.daysWith) return "moreWithout";
  return cameInFewSpells(days, split.presence) ? "anotherSpell" : "moreWith";
}

export function* detailOf(
  split: Split,
  evidence: Evidence,
  days: readonly DiaryDay[],
  splits: readonly Split[],
): Steps<FindingDetail> {
  const symptoms = yield* symptomChanges(days, split);
  const companions = yield* companionsOf(split, splits, evidence);
  return {
    severityCounts: severityCounts(days, split.presence),
    latestDays: latestDays(days, split.presence),
    symptoms,
    companions,
    nextStep: nextStep(days, split, evidence, companions),
  };
}
