import { type Day, EARLIEST_DAY } from "../calendar";
import type { Remedy } from "../records";
import { labelProblem } from "../tags";
import { LIMITS } from "../vocabulary";

/** What is wrong with each field of a remedy as it was typed; null where nothing is. */
export function remedyProblems({ label, from, until }: Remedy, today: Day) {
  return {
    label: labelProblem(label, LIMITS.remedyLength),
    from: from > today ? "future" : from < EARLIEST_DAY ? "longAgo" : null,
    until: until === null ? null : until > today ? "future" : until < from ? "beforeStart" : null,
  } as const;
}
