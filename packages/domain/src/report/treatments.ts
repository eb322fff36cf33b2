import { mapInSteps, type Steps, type TreatmentResult } from "../analysis";
import { type Day, daysBetween, eachDay } from "../calendar";
import { isAsNeeded, isInCourse } from "../courses";
import type { Course, Medicine, Remedy } from "../records";
import type { DaySpan } from "../severity-series";
import type { Analysed } from "./analysed";
import { isRescue, type ReportDay, took, tookKind } from "./days";
import { type Count, countOf, isBad, withoutColds } from "./figures";
import { runsOf } from "./lists";
import { isWithin, lengthOf, overlap } from "./period";

/** A medicine that is taken regularly, or a remedy. */
export interface Treatment {
  name: string;
  /** Null for a remedy. */
  medicine: Medicine | null;
  /** Those that the report may name, oldest first. An end that it may not name is null. */
  courses: Course[];
  /** Its days within the period. */
  spans: DaySpan[];
  /** Among the logged days of its courses, or among all of them where it has none. Null for a remedy. */
  taken: Count | null;
  daysDue: number;
  /** The most days in a row on which it was due and known not to be taken. */
  longestBreak: number;
  result: TreatmentResult | null;
}

export interface Treatments {
  /** Medicines first, and of each kind the longest in use. */
  regular: Treatment[];
  /** Those for an attack first, then the most taken. */
  asNeeded: { medicine: Medicine; count: Count; coldDays: number }[];
  /** Of the logged days on which a daily medicine was due, the bad ones on which it was taken. */
  badDespite: Count;
  steroidCourses: DaySpan[];
}

/** Steroid tablets this many days apart are one course with days left blank. */
const SAME_COURSE_DAYS = 7;

const spansOf = (courses: readonly Course[], period: DaySpan) =>
  courses
    .map(({ from, until }) => overlap(period, { from: from ?? period.from, to: until ?? period.to }))
    .filter(({ from, to }) => from <= to);

function datesOf(given: readonly Course[], { period, ofWholeDiary }: Analysed) {
  const inside = (day: Day | null) => (day && isWithin(period, day) ? day : null);
  const begun = given.filter(({ from }) => (from ?? "") <= period.to);
  const courses = ofWholeDiary
    ? begun
    : begun
        .filter(({ until }) => (until ?? period.to) >= period.from)
        .map(({ from, until }) => ({ from: inside(from), until: inside(until) }));
  const spans = spansOf(given, period);
  return {
    courses: courses.sort((a, b) => (a.from ?? "").localeCompare(b.from ?? "")),
    spans,
    daysDue: spans.reduce((sum, span) => sum + lengthOf(span), 0),
  };
}

const resultOf = ({ analysis }: Analysed, kind: TreatmentResult["kind"], id: string) =>
  analysis.treatments.find((result) => result.kind === kind && result.id === id) ?? null;

function medicineTreatment(medicine: Medicine, days: readonly ReportDay[], analysed: Analysed): Treatment {
  const dates = datesOf(medicine.courses, analysed);
  const answerOf = took((one, day) => one === medicine && !isAsNeeded(one, day));
  const due = days.filter(({ day }) => isInCourse(medicine, day));
  const missed = due.filter((day) => answerOf(day) === false);
  const breaks = runsOf(missed, (before, { day }) => daysBetween(before.day, day) === 1);
  return {
    ...dates,
    name: medicine.name,
    medicine,
    taken: countOf(dates.daysDue > 0 ? due : days, answerOf),
    longestBreak: breaks.reduce((most, { length }) => Math.max(most, length), 0),
    result: resultOf(analysed, "medicine", medicine.id),
  };
}

const remedyTreatment = (remedy: Remedy, analysed: Analysed): Treatment => ({
  ...datesOf([remedy], analysed),
  name: remedy.label,
  medicine: null,
  taken: null,
  longestBreak: 0,
  result: resultOf(analysed, "remedy", remedy.id),
});

function badDespite(days: readonly ReportDay[], medicines: readonly Medicine[]) {
  const isDaily = (medicine: Medicine, day: Day) => !isRescue(medicine) && isInCourse(medicine, day);
  const due = days.filter(({ day }) => medicines.some((medicine) => isDaily(medicine, day)));
  const tookDaily = took(isDaily);
  return countOf(due, (day) => isBad(day) && tookDaily(day));
}

function steroidCourses(days: readonly ReportDay[], { diary, period }: Analysed) {
  const planned = diary.medicines.flatMap(({ kind, courses }) => (kind === "oralSteroid" ? courses : []));
  const dated = spansOf(
    planned.filter(({ from }) => from !== null),
    period,
  );
  const noted = days.filter(tookKind("oralSteroid")).map(({ day }) => day);
  const all = [...noted, ...dated.flatMap(({ from, to }) => eachDay(from, to))].sort();
  return runsOf(all, (before, day) => daysBetween(before, day) <= SAME_COURSE_DAYS).map((run) => ({
    from: run[0] ?? "",
    to: run.at(-1) ?? "",
  }));
}

/** What was in use during the period. `days` are its logged days. */
export function* treatmentsOf(days: readonly ReportDay[], analysed: Analysed): Steps<Treatments> {
  const { medicines, remedies } = analysed.diary;
  const [well, colds] = [withoutColds(days), days.filter(({ ill }) => ill)];
  const inUse = (all: Treatment[]) =>
    all.filter(({ daysDue, taken }) => daysDue > 0 || taken?.days).sort((a, b) => b.daysDue - a.daysDue);
  const regular = yield* mapInSteps(medicines, (medicine) => medicineTreatment(medicine, days, analysed));
  const asNeeded = yield* mapInSteps(medicines, (medicine) => {
    const answerOf = took((one, day) => one === medicine && isAsNeeded(one, day));
    return { medicine, count: countOf(well, answerOf), coldDays: countOf(colds, answerOf).days };
  });
  return {
    regular: [...inUse(regular), ...inUse(remedies.map((remedy) => remedyTreatment(remedy, analysed)))],
    asNeeded: asNeeded
      .filter(({ count, coldDays }) => count.days + coldDays > 0)
      .sort((a, b) => Number(isRescue(b.medicine)) - Number(isRescue(a.medicine)) || b.count.days - a.count.days),
    badDespite: badDespite(well, medicines),
    steroidCourses: steroidCourses(days, analysed),
  };
}
