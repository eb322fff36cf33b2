import { lstat, open, readdir, readlink, realpath } from "node:fs/promises";
import type { InboxFile } from "./inbox-folder";

const OWNER_WRITES = 0o200;
const listOrNone = (folder: string) => readdir(folder).catch(() => []);

/** Whether a process on this machine still writes the file. Only Linux tells, and only of processes that we may see. */
export async function isOpenForWriting(path: string) {
  const target = await realpath(path);
  for (const id of (await listOrNone("/proc")).filter(Number)) {
    for (const descriptor of await listOrNone(`/proc/${id}/fd`)) {
      const link = `/proc/${id}/fd/${descriptor}`;
      if ((await readlink(link).catch(() => "")) !== target) continue;
      if (((await lstat(link).catch(() => undefined))?.mode ?? 0) & OWNER_WRITES) return true;
    }
  }
  return false;
}

/** Whether text that was written in place stops in the middle of a line. NetCDF states its own length. */
export async function mayBeCutOff({ path, wasMoved }: InboxFile) {
  if (wasMoved || /\.nc4?$/i.test(path)) return false;
  const file = await open(path);
  const { size } = await file.stat();
  const { buffer } = await file.read(Buffer.alloc(2), 0, 2, Math.max(0, size - 2)).finally(() => file.close());
  return !/[\r\n]\0?$/.test(buffer.toString("latin1"));
}
