import { createHash } from "node:crypto";
import { access, constants, mkdir, readdir, readFile, rm, stat } from "node:fs/promises";
import { join } from "node:path";

const REPORTS = "reports";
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
  text
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line && !line.startsWith("#"))
    .map((line) => line.replace(/^(--[\w-]+)\s+/, "$1="));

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
    const version = createHash("sha1")
      .update([status.size, status.mtimeMs, ...options].join())
      .digest("hex");
    const record = join(folder, REPORTS, `${name}.${version.slice(0, 10)}`);
    const wasMoved = status.ctimeMs > status.mtimeMs;
    files.push({ path: join(folder, name), modifiedAt: status.mtimeMs, wasMoved, options, record });
  }

  if (files.length > 0) await mkdir(join(folder, REPORTS), { recursive: true });
  const reports = (await readdir(join(folder, REPORTS)).catch(() => [])).map((name) => join(folder, REPORTS, name));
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
      await access(file.path, constants.R_OK).then(
        () => files.push(file),
        (problem) => onProblem(file.path, problem),
      );
    }
  }
  return files.sort((a, b) => a.modifiedAt - b.modifiedAt);
}
