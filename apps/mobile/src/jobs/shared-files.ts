import { clearSharedFiles, lastSharedAt } from "~/lib/files";
import type { Job } from "./job";

/** Time for the receiving app to read the file, which it may do after the share sheet has closed. */
const KEEP_MS = 15 * 60_000;

const isOverdue = (now: Date) => +now - (lastSharedAt() ?? Infinity) >= KEEP_MS;

/** An export or an unlocked backup is plain text, and a phone can keep the app running for days. */
export const sharedFilesJob: Job = {
  name: "sharedFiles",
  dueOn: ({ now }) => [isOverdue(now)],
  async run() {
    if (isOverdue(new Date())) clearSharedFiles();
  },
};
