import type { DiaryDay } from "../diary-days";
import { SEVERITIES, SYMPTOMS } from "../vocabulary";
import { subjectOf } from "./factors";
import type { Grade } from "./grade";
import type { History } from "./history";
import type { Companion, Evidence, Finding, FindingDetail, Mask, NextStep, SymptomChange } from "./results";
import { type Presence, RULE, type Split } from "./rule";
import type { Steps } from "./steps";

const CHART = { days: 45, afterLast: 12 };
const SYMPTOM_CHANGE = { smallest: 0.15, most: 3 };
const COMPANION = { correlation: 0.35, most: 3 };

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

function* symptomChanges(days: readonly DiaryDay[], { presence, comparison }: Split): Steps<SymptomChange[] | null> {
  const ratedWhen = (present: boolean) =>
    days.filter(({ symptoms }, at) => presence[at] === present && Object.keys(symptoms).length > 0);
  const [daysWith, daysWithout] = [ratedWhen(true), ratedWhen(false)];
  if (Math.min(daysWith.length, daysWithout.length) < RULE.daysInGroup) return null;
  const changes: SymptomChange[] = [];
  for (const symptom of SYMPTOMS) {
    yield;
    const noted = (group: DiaryDay[]) => group.filter(({ symptoms }) => symptoms[symptom]).length;
    const [notedWith, notedWithout] = [noted(daysWith), noted(daysWithout)];
    changes.push({ symptom, notedWith, ratedWith: daysWith.length, notedWithout, ratedWithout: daysWithout.length });
  }
  const size = ({ notedWith, notedWithout }: SymptomChange) =>
    (notedWith / daysWith.length - notedWithout / daysWithout.length) * Math.sign(comparison.effect);
  return changes
    .filter((change) => size(change) >= SYMPTOM_CHANGE.smallest)
    .sort((a, b) => size(b) - size(a))
    .slice(0, SYMPTOM_CHANGE.most);
}

function overlap(own: Presence, other: Presence) {
  let [both, ownOnly, otherOnly, neither] = [0, 0, 0, 0];
  for (let at = 0, count = own.length; at < count; at++) {
    const hasOwn = own[at];
    const hasOther = other[at];
    if (hasOwn === null || hasOther === null) continue;
    if (hasOwn && hasOther) both++;
    else if (hasOwn) ownOnly++;
    else if (hasOther) otherOnly++;
    else neither++;
  }
  const scale = Math.sqrt((both + ownOnly) * (otherOnly + neither) * (both + otherOnly) * (ownOnly + neither));
  return { both, ownOnly, correlation: scale && (both * neither - ownOnly * otherOnly) / scale };
}

function* companionsOf(own: Split, splits: readonly Split[], evidence: Evidence): Steps<Companion[]> {
  const close: (ReturnType<typeof overlap> & { other: Split })[] = [];
  for (const other of splits) {
    if (subjectOf(other.factor) === subjectOf(own.factor)) continue;
    const shared = overlap(own.presence, other.presence);
    if (shared.correlation >= COMPANION.correlation) close.push({ other, ...shared });
    yield;
  }
  const named = new Set<string>();
  const companions: Companion[] = [];
  for (const { other, both, ownOnly } of close.sort((a, b) => b.correlation - a.correlation)) {
    if (named.has(subjectOf(other.factor))) continue;
    named.add(subjectOf(other.factor));
    const hardToTellApart = evidence !== "strong" && other.side === own.side;
    companions.push({
      ...other.factor,
      estimated: other.estimated,
      daysTogether: both,
      daysApart: ownOnly,
      hardToTellApart,
    });
  }
  return companions.sort((a, b) => Number(b.hardToTellApart) - Number(a.hardToTellApart)).slice(0, COMPANION.most);
}

function medicineDays(treated: readonly boolean[], presence: Presence) {
  const count = (present: boolean) => treated.filter((taken, at) => taken && presence[at] === present).length;
  return { with: count(true), without: count(false) };
}

function nextStep({ factor, estimated, comparison }: Split, grade: Grade, companions: Companion[]): NextStep | null {
  if (grade.evidence === "strong" || grade.tested) return "settled";
  if (factor.kind === "tag") return null;
  if (estimated) return "realReadings";
  if (grade.whyHint === "oneRun") return "anotherSpell";
  if (companions[0]?.hardToTellApart) return "daysApart";
  return comparison.daysWithout < comparison.daysWith ? "moreWithout" : "moreWith";
}

/** A split with its grade, and with all that its sheet shows. */
export function* findingOf(
  split: Split & { mask?: Mask },
  grade: Grade,
  { days, treated }: History,
  splits: readonly Split[],
): Steps<Finding> {
  const symptoms = yield* symptomChanges(days, split);
  const companions = yield* companionsOf(split, splits, grade.evidence);
  const shared = grade.whyHint === "chance" && companions[0]?.hardToTellApart;
  yield;
  return {
    ...split.factor,
    ...split.comparison,
    ...grade,
    whyHint: shared ? "sharedDays" : grade.whyHint,
    estimated: split.estimated,
    mask: split.mask ?? null,
    detail: {
      severityCounts: severityCounts(days, split.presence),
      latestDays: latestDays(days, split.presence),
      symptoms,
      companions,
      medicineDays: medicineDays(treated, split.presence),
      nextStep: nextStep(split, grade, companions),
    },
  };
}
