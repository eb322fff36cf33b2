import { spawnSync } from "node:child_process";
import {
  appendFileSync,
  closeSync,
  openSync,
  writeSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { startInbox } from "../../src/import";
import { useScratch } from "./scratch";

const scratch = useScratch();
const { path, day } = scratch;
const FILE = "date,lat,lon,grass\n2026-05-01,50,10,20\n";
const grass = async (date = "2026-05-01") => (await day(50, 10, date))?.counts.grass;
const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 50 });

function start(log, dataDir = scratch.folder) {
  mkdirSync(path("inbox/station"), { recursive: true });
  const inbox = startInbox({ folder: path("inbox"), env: { DATA_DIR: dataDir }, log, interval: 100 });
  onTestFinished(inbox.stop);
  return inbox;
}

test("two copies that share the inbox load a file once, and again when it has grown", async () => {
  const log = vi.fn();
  const copies = [start(log), start(log)];
  writeFileSync(path("inbox/later.csv.part"), FILE.replace("05-01", "05-09"));
  writeFileSync(path("inbox/a.csv"), FILE);
  await eventually(() => expect(log).toHaveBeenCalled());
  expect(await grass()).toBe(20);

  appendFileSync(path("inbox/a.csv"), "2026-05-02,50,10,30\n");
  await eventually(() => expect(log).toHaveBeenCalledWith(expect.stringContaining("2 days")));
  await Promise.all(copies.map((copy) => copy.stop()));
  expect([await grass("2026-05-02"), await grass("2026-05-09")]).toEqual([30, undefined]);
  expect(log).toHaveBeenCalledTimes(2);
  expect(readdirSync(path("inbox/reports"))).toEqual([expect.stringMatching(/^a\.csv\.\w+\.loaded\.txt$/)]);
});

test.runIf(process.platform === "linux")("a file waits while it is open for writing", async () => {
  const log = vi.fn();
  const inbox = start(log);
  const writer = openSync(path("inbox/a.csv"), "w");
  writeSync(writer, FILE);
  writeFileSync(path("inbox/b.csv"), FILE.replace("05-01", "05-09"));
  await eventually(() => expect(log).toHaveBeenCalled());
  expect([await grass(), await grass("2026-05-09")]).toEqual([undefined, 20]);
  closeSync(writer);
  await eventually(async () => expect(await grass()).toBe(20));
  await inbox.stop();
});

test("a file that stays cut in the middle of a line loads without it, and says so", async () => {
  const log = vi.fn();
  const inbox = start(log);
  writeFileSync(path("inbox/a.csv"), `${FILE}2026-05-02,50,10,3`);
  await eventually(() => expect(log).toHaveBeenCalledWith(expect.stringContaining("may be cut off")));
  await inbox.stop();
  expect([await grass(), await grass("2026-05-02")]).toEqual([20, undefined]);
});

test("a file that has changed since it was found at rest is not stored", async () => {
  await expect(scratch.loadText(FILE, "--seen=1000")).rejects.toThrow(/changed while/);
  expect(await grass()).toBeUndefined();
});

test("a refused file gets a report, and loads once its folder has the options", async () => {
  const log = vi.fn();
  const inbox = start(log);
  writeFileSync(path("inbox/station/a.csv"), "date,my count\n2026-05-01,7\n");
  await eventually(() => expect(log).toHaveBeenCalled());
  const [report] = readdirSync(path("inbox/station/reports"));
  expect(readFileSync(path(`inbox/station/reports/${report}`), "utf8")).toMatch(/refused.*"my count"/);

  writeFileSync(path("options"), "# The roof\r\n--lat 50\r\n--lon=10\r\n--column my count=grass\r\n");
  renameSync(path("options"), path("inbox/station/options.txt"));
  await eventually(async () => expect(await grass()).toBe(7));
  await inbox.stop();
});

test("a file that failed for want of a store is left for another try", async () => {
  const log = vi.fn();
  writeFileSync(path("not-a-folder"), "");
  const broken = start(log, path("not-a-folder"));
  writeFileSync(path("inbox/a.csv"), FILE);
  await eventually(() => expect(log).toHaveBeenCalledWith(expect.stringContaining("will be tried again")));
  await broken.stop();

  const working = start(log);
  await eventually(async () => expect(await grass()).toBe(20));
  await working.stop();
});

test("a file that is loaded late does not undo a correction written after it", async () => {
  const log = vi.fn();
  const inbox = start(log);
  writeFileSync(path("inbox/corrected.csv"), FILE);
  await eventually(() => expect(log).toHaveBeenCalled());
  writeFileSync(path("first.csv"), FILE.replace(",20", ",999"));
  utimesSync(path("first.csv"), new Date("2026-05-01"), new Date("2026-05-01"));
  renameSync(path("first.csv"), path("inbox/first.csv"));
  await eventually(() => expect(log).toHaveBeenCalledWith(expect.stringContaining("kept the values of a newer")));
  await inbox.stop();
  expect(await grass()).toBe(20);
});

test("a folder that cannot be read is named once, and holds up no other", async () => {
  const log = vi.fn();
  mkdirSync(path("inbox/broken/options.txt"), { recursive: true });
  const inbox = start(log);
  writeFileSync(path("inbox/station/a.csv"), FILE);
  await eventually(async () => expect(await grass()).toBe(20));
  await inbox.stop();
  expect(log.mock.calls.flat().filter((line) => line.includes(path("inbox/broken")))).toHaveLength(1);
});

test("the command loads the good files among bad ones, and exits with 1", async () => {
  writeFileSync(path("good.csv"), FILE);
  const command = ["--import", "tsx", join(import.meta.dirname, "../../src/commands/cells.ts")];
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [...command, "import", path("gone.csv"), path("good.csv")],
    {
      env: { ...process.env, DATA_DIR: scratch.folder, DATABASE_URL: "" },
      encoding: "utf8",
    },
  );
  expect([status, await grass()]).toEqual([1, 20]);
  expect(stderr).toMatch(/gone\.csv: refused.*no such file/);
  expect(stdout).toMatch(/good\.csv: loaded grass for 1 cell and 1 day/);
});
