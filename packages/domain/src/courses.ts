import { addDays, type Day, EARLIEST_DAY } from "./calendar";
import type { DiaryDay } from "./diary-days";
import type { Course, Medicine } from "./records";

export const coversDay = ({ from, until }: Course, day: Day) => (from ?? day) <= day && day <= (until ?? day);

/** A medicine is daily during its courses, and taken as needed outside them. */
export const isInCourse = ({ courses }: Medicine, day: Day) => courses.some((course) => coversDay(course, day));

/** A preventer or immunotherapy relieves nothing on the day, so it is never taken for that. */
export const isAsNeeded = (medicine: Medicine, day: Day) =>
  medicine.kind !== "preventer" && medicine.kind !== "immunotherapy" && !isInCourse(medicine, day);

/** Whether it is among what the person takes anyway on that day. */
export const isRegular = (medicine: Medicine, day: Day) =>
  medicine.courses.length > 0 ? isInCourse(medicine, day) : !isAsNeeded(medicine, day);

/** Whether the day had a medicine that is taken as needed. A regular one says nothing about any one day. */
export function tookAsNeeded({ day, medication, medicineIds }: DiaryDay, medicines: readonly Medicine[]) {
  // A medicine without a name may have been a regular one.
  if (medicineIds.length === 0) return medication === true && !medicines.some((one) => isRegular(one, day));
  return !medicineIds.every((id) => medicines.some((medicine) => medicine.id === id && !isAsNeeded(medicine, day)));
}

/** The course that goes on. */
export const openCourseOf = (courses: readonly Course[]) => courses.find(({ until }) => until === null);

/** What "Usual medicines?" names. A removed medicine counts only on the days of a course that was brought to an end. */
export const usualMedicines = (medicines: readonly Medicine[], day: Day) =>
  medicines.filter(({ courses, removed }) =>
    courses.some((course) => coversDay(course, day) && !(removed && course.until === null)),
  );

/** Oldest first. Courses that overlap, or have no day between them, are one. */
export function tidyCourses(courses: readonly Course[]) {
  const tidy: Course[] = [];
  for (const course of [...courses].sort((a, b) => (a.from ?? "").localeCompare(b.from ?? ""))) {
    const last = tidy.at(-1);
    if (!last || (last.until && course.from && course.from > addDays(last.until, 1))) tidy.push({ ...course });
    else if (last.until && (course.until === null || course.until > last.until)) last.until = course.until;
  }
  return tidy;
}

/** Daily from `day` on. The days before stay as they were. */
export const startedOn = (courses: readonly Course[], day: Day) =>
  tidyCourses([...courses, { from: day, until: null }]);

/** Daily until `lastDay` at the latest. */
export const stoppedAfter = (courses: readonly Course[], lastDay: Day) =>
  courses
    .filter(({ from }) => (from ?? lastDay) <= lastDay)
    .map(({ from, until }) => ({ from, until: until && until < lastDay ? until : lastDay }));

/** From `day` on, `next` takes the medicine's place and its course. The days before keep the old one. */
export function replacedOn(medicine: Medicine, next: Omit<Medicine, "courses">, day: Day): [Medicine, Medicine] {
  return [
    { ...medicine, courses: stoppedAfter(medicine.courses, addDays(day, -1)), removed: true },
    { ...next, courses: openCourseOf(medicine.courses) ? startedOn([], day) : [] },
  ];
}

/** What is wrong with the first and the last day of a course, a remedy or a cold; null where nothing is. */
export function dateProblems({ from, until }: Course, today: Day) {
  const problemOf = (day: Day | null) =>
    day === null ? null : day > today ? "future" : day < EARLIEST_DAY ? "longAgo" : null;
  return {
    from: problemOf(from),
    until: problemOf(until) ?? (from && until && until < from ? "beforeStart" : null),
  } as const;
}

export const hasGoodDates = (course: Course, today: Day) => !Object.values(dateProblems(course, today)).some(Boolean);
