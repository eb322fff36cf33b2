import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { simulateDiary } from "../src/simulation";
import { twoSeasons } from "../src/two-seasons";

const folder = mkdtempSync(join(tmpdir(), "diary-analyse-"));
afterAll(() => rmSync(folder, { recursive: true }));

function analyseFiles(contents) {
  const files = Object.entries(contents).map(([name, content]) => {
    writeFileSync(join(folder, name), typeof content === "string" ? content : JSON.stringify(content));
    return join(folder, name);
  });
  const main = join(import.meta.dirname, "../src/diary/main.ts");
  const result = spawnSync(process.execPath, ["--import", "tsx", main, "analyse", ...files], { encoding: "utf8" });
  return {
    ...result,
    lines: result.stdout
      .split("\n")
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

test("prints a line for each file, in order, as of the day it was exported", () => {
  const { status, lines } = analyseFiles({
    "long.json": simulateDiary({ days: 200 }),
    "short.json": simulateDiary({ days: 13, entries: 13 }),
  });
  expect(status).toBe(0);
  expect(lines).toMatchObject([
    { unlocked: true, outlook: expect.any(Number) },
    { unlocked: false, outlook: null, findings: [] },
  ]);
  const backed = lines[0].findings.filter(({ evidence }) => evidence !== "hint");
  expect(backed).toMatchObject([{ kind: "condition", factor: "grass>3" }]);
  expect(lines[0].findings).toContainEqual(expect.objectContaining({ factor: "Cat", verdict: "worthATest" }));
});

test("gives each test's result, each treatment's verdict, the seasons and the next notice", () => {
  const { lines } = analyseFiles({
    "real.json": simulateDiary({ days: 120, habits: "real" }),
    "years.json": twoSeasons(),
  });
  expect(lines).toMatchObject([
    {
      maskedFindings: expect.any(Array),
      sensitivities: [{ sensitivity: "grass", status: "backed" }, { sensitivity: "dustMite" }],
      tagTests: [{ factor: "Cat", result: "unclear", daysNeeded: expect.any(Number) }],
      remedies: [{ label: "Mattress covers", verdict: "noSign" }],
    },
    {
      remedies: [{ label: "Grass pollen tablet", verdict: "helped" }],
      seasons: [2025, 2026].map((year) => ({
        from: expect.stringMatching(`${year}-0[45]`),
        to: expect.stringMatching(`${year}-07`),
      })),
      headsUp: expect.stringMatching(/^2027-04/),
    },
  ]);
});

test("names a bad file, fails, and still answers for the good ones", () => {
  const { status, lines, stderr } = analyseFiles({
    "cut.json": '{"format":',
    "good.json": simulateDiary({ days: 30 }),
  });
  expect([status, lines.length]).toEqual([1, 1]);
  expect(stderr).toMatch(/cut\.json: \w+/);
});

test("asks for a file when none is named", () => {
  expect(analyseFiles({})).toMatchObject({ status: 1, stderr: expect.stringContaining("FILE") });
});
