import { randomBytes } from "node:crypto";
import { expect, test } from "vitest";
import { DamagedRecordsError, readBackup, unlockBackup, writeBackup } from "../../src/backup";
import { backupOf, entry, tag } from "./examples";

const diary = backupOf({ tags: [tag("t1", "Cat")], entries: [entry(), entry({ id: "e2" })] });

function refusalOf(content) {
  try {
    readBackup(Buffer.from(typeof content === "string" ? content : JSON.stringify(content)));
  } catch (error) {
    return error;
  }
}

test("damaged records are named, and the rest is on offer", () => {
  const { records, rest, message } = refusalOf({
    ...diary,
    tags: [...diary.tags, { label: "Hay" }],
    entries: [entry({ id: "bad", severity: 9 }), ...diary.entries, null, entry({ loggedAt: "soon" })],
  });
  expect(records).toEqual([
    { kind: "tags", position: 2, field: "id", label: "Hay" },
    { kind: "entries", position: 1, field: "severity", day: "2026-06-19" },
    { kind: "entries", position: 4, field: null },
    { kind: "entries", position: 5, field: "loggedAt" },
  ]);
  expect(rest).toEqual(diary);
  expect(message).toBe('The backup is damaged: tag 2 has no valid "id", and other records are damaged too');
});

test("a damaged profile does not cost the entries", () => {
  const { records, rest } = refusalOf({ ...diary, profile: { ...diary.profile, briefTime: "" } });
  expect([records, rest]).toEqual([
    [{ kind: "profile", position: 1, field: "briefTime" }],
    { ...diary, profile: null },
  ]);
});

test("nor does a bad record inside a locked file", async () => {
  const locking = { passphrase: "birch pollen meadow", randomBytes, cost: 1024 };
  const text = await writeBackup({ ...diary, entries: [...diary.entries, entry({ severity: 9 })] }, locking);
  await expect(unlockBackup(readBackup(Buffer.from(text)), locking.passphrase)).rejects.toMatchObject({ rest: diary });
});

const withEntries = (text) => JSON.stringify({ ...diary, entries: "here" }).replace('"here"', `[${text}]`);

test.each([
  ["two million empty entries", `${"{},".repeat(2_000_000)}{}`, "more records than a diary can"],
  ["ten million numbers", `${"0,".repeat(10_000_000)}0`, "more records than a diary can"],
  [
    "fifty entries full of bad values",
    Array(50)
      .fill(JSON.stringify(entry({ triggerTags: Array(1900).fill(0) })))
      .join(),
    "triggerTags",
  ],
  ["two thousand empty entries", `${"{},".repeat(2000)}{}`, 'entry 1 has no valid "id"'],
])("%s are refused outright", (_, entries, words) => {
  const refusal = refusalOf(withEntries(entries));
  expect(refusal).toMatchObject({ reason: "damaged", message: expect.stringContaining(words) });
  expect(refusal).not.toBeInstanceOf(DamagedRecordsError);
});

test("a record with a huge field is left out without being examined", () => {
  const entries = [...diary.entries, entry({ triggerTags: Array(500_000).fill(0) })];
  expect(refusalOf({ ...diary, entries }).records).toMatchObject([{ position: 3, field: "triggerTags" }]);
});

test("brackets in notes do not count as records", async () => {
  const entries = Array.from({ length: 8000 }, (_, n) => entry({ id: `e${n}`, note: '"{['.repeat(93) + "[" }));
  const text = await writeBackup(backupOf({ entries }), null);
  expect(readBackup(Buffer.from(text)).entries).toHaveLength(8000);
});
