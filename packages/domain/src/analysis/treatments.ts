import type { Day } from "../calendar";
import { coversDay } from "../courses";
import type { Diary } from "../record-kinds";
import type { Course } from "../records";

/** A remedy, or a medicine that has a course with a start. */
export interface Treatment {
  kind: "remedy" | "medicine";
  /** The remedy's or the medicine's. */
  id: string;
  label: string;
  /** Its first known start. */
  from: Day;
  /** The last day of its last course, or null while one goes on. */
  until: Day | null;
  courses: Course[];
}

/** The remedies in the diary's order, and then the medicines. */
export function treatmentsOf({ remedies, medicines }: Pick<Diary, "remedies" | "medicines">): Treatment[] {
  const treatments = remedies.map(({ id, label, from, until }): Treatment => {
    return { kind: "remedy", id, label, from, until, courses: [{ from, until }] };
  });
  for (const { id, name, courses } of medicines) {
    const [from] = courses.flatMap((course) => course.from ?? []).sort();
    const ends = courses.map(({ until }) => until);
    const until = ends.includes(null) ? null : (ends.sort().at(-1) ?? null);
    if (from) treatments.push({ kind: "medicine", id, label: name, from, until, courses });
  }
  return treatments;
}

export const treatmentSubject = ({ kind, id }: Pick<Treatment, "kind" | "id">) => `${kind}:${id}`;

export function isInUse({ courses }: Treatment, day: Day) {
  for (const course of courses) if (coversDay(course, day)) return true;
  return false;
}
