import { localDay } from "@allergy-diary/domain";
import { afterTouches } from "~/lib/touches";
import { renewCopy } from "~/session/locked-copy";
import type { Job } from "./job";

/** Keeps the locked copy current, where the person has switched it on. */
export const lockedCopyJob: Job = {
  name: "lockedCopy",
  dueOn: ({ bursts, now }) => [bursts, localDay(now)],
  async run({ db, causes }) {
    await afterTouches();
    // A write that has failed is not tried again after every save.
    await renewCopy(db, { mayRetry: causes.has("opening") || causes.has("background") });
  },
};
