import type { Day } from "./calendar";
import type { DiaryDay } from "./diary-days";
import type { Course, Medicine } from "./records";

export const coversDay = ({ from, until }: Course, day: Day) => (from ?? day) <= day && day <= (until ?? day);

/** A medicine is daily during its courses, and taken as needed outside them. */
export const isInCourse = ({ courses }: Medicine, day: Day) => courses.some((course) => coversDay(course, day));

/** A preventer or immunotherapy relieves nothing on the day, so it is never taken for that. */
export const isAsNeeded = (medicine: Medicine, day: Day) =>
  medicine.kind !== "preventer" && medicine.kind !== "immunotherapy" && !isInCourse(medicine, day);

/** Whether the day had a medicine that is taken as needed. A regular one says nothing about any one day. */
export function tookAsNeeded({ day, medication, medicineIds }: DiaryDay, medicines: readonly Medicine[]) {
  if (medicineIds.length === 0) return medication === true;
  return !medicineIds.every((id) => medicines.some((medicine) => medicine.id === id && !isAsNeeded(medicine, day)));
}
