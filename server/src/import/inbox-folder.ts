import { createHash } from "node:crypto";
import {
  access,
  constants,
  lstat,
  mkdir,
  open,
  readdir,
  readFile,
  readlink,
  realpath,
  rm,
  stat,
} from "node:fs/promises";
import { join } from "node:path";

const REPORTS = "reports";
const OWNER_WRITES = 0o200;
const OPTIONS_FILE = "options.txt";
/** Hidden files, and the names under which downloads and editors keep unfinished ones. */
const UNFINISHED = /^[.~]|~$|\.(part|partial|tmp|temp|crdownload|download)$/i;

export interface InboxFile {
  path: string;
  modifiedAt: number;
  /** Renamed or given its times since the last write, as a finished copy is. */
  wasMoved: boolean;
  options: string[];
  /** The path, less its ending, of this version's claim and report. It changes when the file or its options do. */
  record: string;
}

/** One option a line, as `--lat 46.2` or `--lat=46.2`. */
const parseOptions = (text: string) =>
  (text.match(/^[^\S\n]*[^#\s].*/gm) ?? []).map((line) => line.trim().replace(/^(--[\w-]+)\s+/, "$1="));

const namesIn = (folder: string) => readdir(folder).catch(() => []);
const list = async (folder: string) =>
  (await readdir(folder, { withFileTypes: true })).filter(({ name }) => name !== REPORTS && !UNFINISHED.test(name));

async function waitingIn(folder: string) {
  await access(folder, constants.X_OK);
  const names = (await list(folder)).map(({ name }) => name);
  const options = parseOptions(names.includes(OPTIONS_FILE) ? await readFile(join(folder, OPTIONS_FILE), "utf8") : "");
  const files: InboxFile[] = [];
  for (const name of names.filter((name) => name !== OPTIONS_FILE)) {
    const status = await stat(join(folder, name)).catch(() => undefined);
    if (!status?.isFile()) continue;
    const version = createHash("sha1").update([status.size, status.mtimeMs, ...options].join());
    const record = join(folder, REPORTS, `${name}.${version.digest("hex").slice(0, 10)}`);
    const wasMoved = status.ctimeMs > status.mtimeMs;
    files.push({ path: join(folder, name), modifiedAt: status.mtimeMs, wasMoved, options, record });
  }

  if (files.length > 0) await mkdir(join(folder, REPORTS), { recursive: true });
  const reports = (await namesIn(join(folder, REPORTS))).map((name) => join(folder, REPORTS, name));
  const finished = new Set<string>();
  for (const report of reports) {
    const record = /^(.*)\.(loaded|refused)\.txt$/.exec(report)?.[1];
    if (!record) continue;
    if (files.some((file) => file.record === record)) finished.add(record);
    else await rm(report, { force: true });
  }
  return files.filter(({ record }) => !finished.has(record));
}

async function innerFolders(inbox: string) {
  await mkdir(inbox, { recursive: true });
  return (await list(inbox)).filter((entry) => entry.isDirectory()).map(({ name }) => join(inbox, name));
}

/**
 * The files without a report in the inbox and the folders directly inside it, oldest first. A folder or file that
 * cannot be read holds up no other, and is taken once it can be.
 */
export async function waitingFiles(inbox: string, onProblem: (path: string, problem: Error) => void) {
  const orNone = <Item>(read: (path: string) => Promise<Item[]>, path: string) =>
    read(path).catch((problem: Error) => (onProblem(path, problem), []));
  const files: InboxFile[] = [];
  for (const folder of [inbox, ...(await orNone(innerFolders, inbox))]) {
    for (const file of await orNone(waitingIn, folder)) {
      files.push(...(await orNone((path) => access(path, constants.R_OK).then(() => [file]), file.path)));
    }
  }
  return files.sort((a, b) => a.modifiedAt - b.modifiedAt);
}

/** Whether a process on this machine still writes the file. Only Linux tells, and only of processes that we may see. */
export async function isOpenForWriting(path: string) {
  const target = await realpath(path);
  for (const id of (await namesIn("/proc")).filter(Number)) {
    for (const descriptor of await namesIn(`/proc/${id}/fd`)) {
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
