import type { Course } from "./records";

/** A medicine of a version 2 database or backup, as version 3 holds it. Since when it was daily is not known. */
export function upgradeMedicine<Old extends { daily?: unknown; courses?: Course[] }>({ daily, ...medicine }: Old) {
  return { courses: daily === true ? [{ from: null, until: null }] : [], ...medicine };
}
