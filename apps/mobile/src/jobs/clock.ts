import { noteStrayEntries } from "@allergy-diary/data/clock";
import { localDay } from "@allergy-diary/domain";
import type { Job } from "./job";

/** Notes what is logged while the clock is in doubt, so that Home can offer the right date afterwards. */
export const clockJob: Job = {
  name: "clock",
  dueOn: ({ saves, now }) => [saves, localDay(now)],
  run: ({ db }) => noteStrayEntries(db, localDay(new Date())),
};
