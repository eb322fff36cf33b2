import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { simulateDiary } from "../src/simulation";

const folder = mkdtempSync(join(tmpdir(), "diary-export-"));
afterAll(() => rmSync(folder, { recursive: true }));

const diary = simulateDiary({ days: 400, entries: 625 });
diary.entries[0] = { ...diary.entries[0], loggedAt: "2025-05-01T00:30:00+08:00", note: "zebrafinch" };

function exportDiary(args, backup = diary) {
  const file = join(folder, "backup.json");
  writeFileSync(file, JSON.stringify(backup));
  const main = join(import.meta.dirname, "../src/diary/main.ts");
  const env = { ...process.env, TZ: "America/Los_Angeles" };
  return spawnSync(process.execPath, ["--import", "tsx", main, "export", ...args, file], { encoding: "utf8", env });
}

test("writes the whole diary with its notes, each entry on the day it was logged", () => {
  const { stdout, status } = exportDiary(["--format", "csv"]);
  const lines = stdout.trimEnd().split("\r\n");
  expect([status, lines.length]).toEqual([0, 626]);
  expect(lines[1]).toMatch(/^2025-05-01,00:30,UTC\+08:00,.*zebrafinch/);
});

test("takes a language, and leaves notes out when asked", () => {
  const { stdout } = exportDiary(["--format", "html", "--language", "ru", "--no-notes"]);
  expect(stdout).toMatch(/^<!doctype html>\n<html lang="ru">.*Записи \(625\).*<\/html>\n$/s);
  expect(stdout).not.toContain("zebrafinch");
});

test("writes in the diary's own language by default, with its findings", () => {
  const { stdout } = exportDiary(["--format", "text"], { ...diary, profile: { ...diary.profile, language: "de" } });
  expect(stdout).toMatch(/^Bericht über Allergiesymptome.*Cat \(Stichwort, ungetestet\): \+1,\d/s);
});

test.each([
  [["--from", "2026-06-01", "--to", "2026-06-10"], "2026-06-01", "2026-06-10"],
  [["--from", "2026-06-20"], "2026-06-20", "2026-06-30"],
  [["--to", "2025-05-28"], "2025-05-01", "2025-05-28"],
])("takes the days %j", (args, first, last) => {
  const [, ...rows] = exportDiary(["--format", "csv", ...args])
    .stdout.trimEnd()
    .split("\r\n");
  expect([rows[0], rows.at(-1)].map((row) => row.slice(0, 10))).toEqual([first, last]);
});

test("keeps to the dates unless the whole diary is asked for, and leaves out the tags that the person did", () => {
  const entries = [...diary.entries.slice(0, -1), { ...diary.entries.at(-1), note: "Stroked a cat" }];
  const backup = { ...diary, entries, profile: { ...diary.profile, leftOutTags: ["tag-0"] } };
  const args = ["--format", "text", "--from", "2026-06-01"];
  const { stdout, stderr } = exportDiary(args, backup);
  expect(stdout).not.toMatch(/2025|Cat/);
  expect(stderr).toContain('The tag "Cat" is left out, but a note');
  expect(exportDiary([...args, "--whole-diary"], backup).stdout).toMatch(/Jun 2025 → .*Jun 2026/);
});

test("says that it left out an entry made under a wrong clock", () => {
  const entries = [...diary.entries, { ...diary.entries[1], id: "late", loggedAt: "2027-07-01T08:00:00+02:00" }];
  const { stdout, stderr, status } = exportDiary(["--format", "csv"], { ...diary, entries });
  expect([status, stdout.includes("2027-07-01")]).toEqual([0, false]);
  expect(stderr).toContain("their date looks wrong: 1.");
});

test.each([
  [["--format", "pdf"], diary, '--format must be one of html, text, csv, not "pdf".'],
  [["--format", "csv", "--language", "it"], diary, "--language must be one of"],
  [["--format", "csv"], { ...diary, entries: [] }, "has no entries"],
  [["--format", "csv", "--from", "2026-02-30"], diary, '--from must be a day such as 2026-04-01, not "2026-02-30".'],
  [["--format", "csv", "--from", "2026-06-02", "--to", "2026-06-01"], diary, "is after --to"],
  [["--format", "csv", "--to", "2020-01-01"], diary, "has no entries on those days"],
])("refuses %j by naming the cause", (args, backup, message) => {
  const { stdout, stderr, status } = exportDiary(args, backup);
  expect([status, stdout]).toEqual([1, ""]);
  expect(stderr).toContain(message);
});
