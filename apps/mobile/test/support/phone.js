import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const folder = mkdtempSync(join(tmpdir(), "phone-"));

/** The state of the simulated phone: what the modules in test/device read and write, and what tests set and inspect. */
export const phone = {
  folder,
  /** Every file on the phone, as `{ path, bytes }`. */
  files: () =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((item) => item.isFile())
      .map((item) => join(item.parentPath, item.name))
      .map((path) => ({ path, bytes: readFileSync(path) })),
};

const resets = [];

/** Declares part of the phone's state, which starts afresh for each test. */
export function phoneState(initial) {
  const reset = () => Object.assign(phone, initial());
  resets.push(reset);
  reset();
}

const processResets = [];

/** Declares what a native module holds in memory, which goes when the app's process ends. */
export const processState = (reset) => void processResets.push(reset);

export const endProcess = () => processResets.forEach((reset) => reset());

export const discardPhone = () => rmSync(folder, { recursive: true, force: true });

export function resetPhone() {
  discardPhone();
  for (const name of ["documents/SQLite", "cache"]) mkdirSync(join(folder, name), { recursive: true });
  resets.forEach((reset) => reset());
  endProcess();
}
