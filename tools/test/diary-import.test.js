import { readBackup } from "@allergy-diary/domain/backup";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test, vi } from "vitest";
import { run } from "../src/diary/import";

async function importCase(name, ...args) {
  const [log, error] = ["log", "error"].map((stream) => vi.spyOn(console, stream).mockImplementation(() => {}));
  onTestFinished(() => vi.restoreAllMocks());
  await run([
    ...args,
    fileURLToPath(new URL(`../../packages/domain/test/importing/cases/${name}.csv`, import.meta.url)),
  ]);
  return { ...readBackup(Buffer.from(log.mock.lastCall[0])), messages: error.mock.calls.flat() };
}

test.each([
  [
    "daylio",
    ["--date", "FULL_DATE", "--values", "rad=0, meh=2,Awful=5"],
    { "06-03T21:40": 5, "06-03T07:05": 2, "06-01T00:10": 0 },
  ],
  ["ambiguous-dates", ["--date-order", "mdy"], { "06-02T12:00": 2, "06-03T12:00": 4, "07-01T12:00": 1 }],
  ["ten-point-scale", ["--severity", "2", "--values", "0=0,4=skip,10=5"], { "06-01T12:00": 0, "06-03T12:00": 5 }],
])("%s with %j gives a backup", async (name, args, expected) => {
  const { entries } = await importCase(name, ...args);
  expect(Object.fromEntries(entries.map(({ loggedAt, severity }) => [loggedAt.slice(5, 16), severity]))).toEqual(
    expected,
  );
});

test("rows that are left out are named, and the profile does not tell the diary's first day", async () => {
  const { messages, profile, exportedAt } = await importCase("one-bad-row");
  expect(messages).toEqual([
    expect.stringMatching(/^Row 3 \("2025-06-31"\)/),
    expect.stringMatching(/^Row 5 \("Average"\)/),
  ]);
  expect(profile.disclaimerAcceptedAt).toBe(exportedAt);
});

test.each([
  ["ambiguous-dates", [], /--date-order dmy \(2025-02-06\) or --date-order mdy \(2025-06-02\)/],
  ["ten-point-scale", [], /--values "0=0,4=2,10=5"/],
  ["daylio", ["--values", "rad=0,meh=2"], /each of "awful"/],
  ["daylio", ["--values", "rad=6"], /one of 0 to 5/],
  ["daylio", ["--note", "remarks"], /No column is called "remarks"/],
])("%s with %j is refused, naming the fix", async (name, args, cause) => {
  await expect(importCase(name, ...args)).rejects.toThrow(cause);
});
