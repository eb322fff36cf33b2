import { spawn } from "node:child_process";
import { once } from "node:events";
import { rename, rm, stat, utimes, writeFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { type InboxFile, isOpenForWriting, mayBeCutOff, waitingFiles } from "./inbox-folder";
import { REFUSED } from "./refusal";

export interface InboxSettings {
  folder: string;
  /** Where the command finds the store. */
  env: { DATA_DIR: string; DATABASE_URL?: string | undefined };
  log(message: string): void;
  /** Milliseconds between looks at the folder. A file is loaded once two looks in a row find it the same. */
  interval?: number;
}

const COMMAND = fileURLToPath(new URL("./cells-worker.ts", import.meta.url));

/** A claim that has not been touched for this many intervals belongs to a copy that stopped, or to a failed try. */
const CLAIM_LIFETIME = 30;
/** For so many intervals, a file that stops in the middle of a line may get its rest. */
const LOOKS_AT_UNENDED = 30;

const modifiedAt = async (path: string) => (await stat(path).catch(() => undefined))?.mtimeMs;

/** Loads the files that appear in a folder, each in a child process, so that requests are not held up. */
export function startInbox({ folder, env, log, interval = 2000 }: InboxSettings) {
  const stopping = new AbortController();

  async function runImport({ path, options, modifiedAt }: InboxFile, unended: boolean) {
    // A file that is tried again must not undo one that came after it.
    const written = `--written=${new Date(Math.max(0, Math.min(modifiedAt, Date.now()))).toISOString()}`;
    const loader = COMMAND.endsWith(".ts") ? ["--import", "tsx"] : [];
    const found = [written, `--seen=${modifiedAt}`, ...(unended ? ["--unended"] : [])];
    const child = spawn(process.execPath, [...loader, COMMAND, "import", ...found, ...options, path], {
      cwd: dirname(COMMAND),
      env: { ...process.env, DATABASE_URL: "", ...env, DATA_DIR: resolve(env.DATA_DIR) },
      stdio: ["ignore", "pipe", "pipe"],
    });
    let output = "";
    for (const pipe of [child.stdout, child.stderr]) pipe.setEncoding("utf8").on("data", (text) => (output += text));
    const kill = () => child.kill();
    stopping.signal.addEventListener("abort", kill);
    if (stopping.signal.aborted) kill();
    const [status] = await once(child, "close").finally(() => stopping.signal.removeEventListener("abort", kill));
    return { status, output: output.replace(/^.* \d+%\n/gm, "") };
  }

  /** Only one copy of the server can create the claim. */
  async function claim(path: string) {
    const age = Date.now() - ((await modifiedAt(path)) ?? Infinity);
    if (age > CLAIM_LIFETIME * interval) await rm(path, { force: true });
    return writeFile(path, "", { flag: "wx" }).then(
      () => true,
      (error: NodeJS.ErrnoException) => (error.code === "EEXIST" ? false : Promise.reject(error)),
    );
  }

  async function load(file: InboxFile, looks: number) {
    const unended = await mayBeCutOff(file);
    const held = `${file.record}.loading`;
    if ((unended && looks < LOOKS_AT_UNENDED) || (await isOpenForWriting(file.path)) || !(await claim(held))) return;
    // Since the folder was listed, another copy may have finished the file, or the file may have changed.
    const report = (await modifiedAt(`${file.record}.loaded.txt`)) ?? (await modifiedAt(`${file.record}.refused.txt`));
    if (report || (await modifiedAt(file.path)) !== file.modifiedAt) return rm(held);

    const heartbeat = setInterval(() => utimes(held, new Date(), new Date()).catch(() => {}), interval);
    const { status, output } = await runImport(file, unended).finally(() => clearInterval(heartbeat));
    if (status === 0 || status === REFUSED) {
      await writeFile(held, output);
      await rename(held, `${file.record}.${status === 0 ? "loaded" : "refused"}.txt`);
      log(output.trim());
    } else if (stopping.signal.aborted) await rm(held);
    else log(`${file.path} could not be loaded, and will be tried again. ${output.trim()}`);
  }

  async function watch() {
    let looks = new Map<string, number>();
    let told = new Set<string>();
    while (!stopping.signal.aborted) {
      const problems = new Set<string>();
      const note = (path: string, { message }: Error) => void problems.add(`The inbox cannot use ${path}: ${message}`);
      const files = await waitingFiles(resolve(folder), note);
      looks = new Map(files.map(({ record }) => [record, (looks.get(record) ?? 0) + 1]));
      for (const file of files) {
        const count = looks.get(file.record) ?? 0;
        if (count > 1 && !stopping.signal.aborted) await load(file, count).catch((error) => note(file.path, error));
      }
      for (const problem of problems) if (!told.has(problem)) log(problem);
      told = problems;
      await sleep(interval, undefined, { signal: stopping.signal }).catch(() => {});
    }
  }

  const watching = watch();
  return {
    /** Ends a running import, which then stores nothing and is loaded at the next start. */
    stop() {
      stopping.abort();
      return watching;
    },
  };
}
