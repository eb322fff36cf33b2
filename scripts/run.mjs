import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { delimiter, join } from "node:path";

export const root = join(import.meta.dirname, "..");
export const mobile = join(root, "apps/mobile");

export function commandOptions({ cwd = root, env = {} } = {}) {
  const bins = [cwd, root].map((folder) => join(folder, "node_modules/.bin"));
  const PATH = [...bins, process.env.PATH].join(delimiter);
  return { cwd, shell: true, stdio: "inherit", env: { ...process.env, PATH, EXPO_NO_TELEMETRY: "1", ...env } };
}

/** Runs a command with the workspace's tools on the PATH, and stops the script if it fails. */
export function run(command, options) {
  const { status } = spawnSync(command, commandOptions(options));
  if (status !== 0) process.exit(status ?? 1);
}

/** Needs nothing but Node: pnpm itself comes through npx. */
export function installIfNeeded() {
  const read = (path) => readFileSync(join(root, path), "utf8");
  const installedLock = "node_modules/.pnpm/lock.yaml";
  if (existsSync(join(root, installedLock)) && read(installedLock) === read("pnpm-lock.yaml")) return;
  run(`npx --yes ${JSON.parse(read("package.json")).packageManager} install --frozen-lockfile`);
}
