import { clearSharedFiles } from "~/lib/files";
import type { Job } from "./job";

/** Time for the receiving app to read the file, which it may do after the share sheet has closed. */
const KEEP_MS = 15 * 60_000;

/** An export or an unlocked backup is plain text, and a phone can keep the app running for days. */
export const sharedFilesJob: Job = {
  name: "sharedFiles",
  dueOn: ({ now }) => [+now],
  // A time far ahead came from a wrong clock.
  run: async () => clearSharedFiles((sharedAt) => Math.abs(Date.now() - sharedAt) >= KEEP_MS),
};
