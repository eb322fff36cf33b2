import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import fc from "fast-check";
import { randomBytes, scryptSync } from "node:crypto";
import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { isLocked, passphraseProblem, readBackup, summariseBackup, unlockBackup, writeBackup } from "../../src/backup";
import { runThrough } from "../../src/analysis/steps";
import { decrypt, encrypt } from "../../src/backup/cipher";
import { anyBackup } from "./arbitraries";
import { backupOf, entry, medicine, tag } from "./examples";

const PASSPHRASE = "birch café meadow";
const locking = { passphrase: PASSPHRASE, randomBytes, cost: 1024 };
const diary = backupOf({
  tags: [tag("t1", "Кошка")],
  entries: [entry({ note: 'Grün "}" \\ 🤧', triggerTags: ["t1"] })],
});

const read = (content) => readBackup(Buffer.from(typeof content === "string" ? content : JSON.stringify(content)));
function failureOf(work) {
  try {
    work();
  } catch ({ reason, message }) {
    return { reason, message };
  }
}

describe("reading", () => {
  test("any diary comes back from its file, locked or not", () =>
    fc.assert(
      fc.asyncProperty(anyBackup, fc.string({ unit: "grapheme" }), async (backup, passphrase) => {
        expect(read(await writeBackup(backup, null))).toEqual(backup);
        const locked = read(await writeBackup(backup, { ...locking, passphrase }));
        expect(await unlockBackup(locked, passphrase)).toEqual(backup);
      }),
      { seed: 1, numRuns: 40 },
    ));

  test.each(["\n", "\r\n", "\r"])("a byte-order mark and %j line ends make no difference", async (end) => {
    const resave = (document) => `\ufeff${JSON.stringify(document, null, 2).replaceAll("\n", end)}${end}`;
    expect(read(resave(diary))).toEqual(diary);
    const locked = read(resave(JSON.parse(await writeBackup(diary, locking))));
    expect(await unlockBackup(locked, PASSPHRASE)).toEqual(diary);
  });

  test("fields that it does not know are ignored", () => {
    const entries = [{ ...diary.entries[0], mood: 2, symptoms: { headache: 3 } }];
    expect(read({ ...diary, entries, locked: false, doctor: {} })).toStrictEqual(diary);
  });

  test("values that it does not know are passed over, and never read as “nothing affected”", () => {
    const impacts = [["sleep", "mood"], ["mood"], [], null, undefined];
    const entries = impacts.map((impact) => entry({ impact }));
    const file = read({ ...diary, entries, medicines: [medicine("m1", "Omalizumab", { kind: "biologic" })] });
    expect(file.entries.map(({ impact }) => impact)).toEqual([["sleep"], null, [], null, null]);
    expect(file.medicines).toMatchObject([{ name: "Omalizumab", kind: "other" }]);
  });

  test("an impact that was not recorded is left out of a written file", async () => {
    const { version, entries } = JSON.parse(
      await writeBackup(backupOf({ entries: [entry(), entry({ impact: [] })] }), null),
    );
    expect([version, "impact" in entries[0], entries[1].impact]).toEqual([3, false, []]);
  });

  test("in version 1, “no medication” stands only beside another detail, and a mistyped year opens", () => {
    const entries = [
      entry({ medication: false }),
      entry({ medication: false, note: "Windy" }),
      entry({ medication: true, loggedAt: "0002-01-04T03:54:00.000-04:56.03333333333336" }),
    ];
    expect(read({ ...diary, version: 1, entries }).entries).toMatchObject([
      { medication: null },
      { medication: false },
      { medication: true, loggedAt: "0002-01-04T03:54:00.000-04:56" },
    ]);
  });

  test("a file cut at any byte is called cut off", async () => {
    for (const text of [JSON.stringify(diary, null, 2), await writeBackup(diary, locking)]) {
      const bytes = Buffer.from(text);
      for (let length = 0; length < bytes.length; length++)
        expect(failureOf(() => readBackup(bytes.subarray(0, length))).reason).toBe("cutOff");
    }
  });

  test.each([
    ["a spreadsheet", "date,severity\n2026-06-19,3", "foreign", "not an Allergy Diary backup"],
    ["another app's JSON", { format: "pollen-log", version: 9 }, "foreign", "not an Allergy Diary backup"],
    ["JSON that is no object", "null", "foreign", "not an Allergy Diary backup"],
    ["a newer version", { format: "allergy-diary", version: 4 }, "newer", "version 4"],
    ["broken JSON", JSON.stringify(diary).replace(',"tags"', '"tags"'), "damaged", "garbled"],
    [
      "an impossible value",
      { ...diary, entries: [entry(), entry({ severity: 9 })] },
      "damaged",
      'entry 2 has no valid "severity"',
    ],
    ["an impossible day", { ...diary, entries: [entry({ loggedAt: "2026-02-30T10:00:00Z" })] }, "damaged", "loggedAt"],
    [
      "an unreadable time in version 1",
      { ...diary, version: 1, entries: [entry({ loggedAt: "yesterday" })] },
      "damaged",
      "loggedAt",
    ],
    ["a file without entries", { ...diary, entries: undefined }, "damaged", 'no valid "entries"'],
  ])("%s is refused by name", (_, content, reason, words) => {
    expect(failureOf(() => read(content))).toEqual({ reason, message: expect.stringContaining(words) });
  });

  test("another encoding is refused, not misread", () => {
    expect(failureOf(() => readBackup(Buffer.from(JSON.stringify(diary), "latin1"))).reason).toBe("encoding");
    expect(failureOf(() => readBackup(Buffer.from("\x89PNG\r\n", "latin1"))).reason).toBe("foreign");
  });

  test("a file over 50 MB is neither read nor written", async () => {
    expect(failureOf(() => readBackup(new Uint8Array(50_000_001))).reason).toBe("tooLarge");
    const huge = { ...diary, profile: { ...diary.profile, homeName: "ё".repeat(25_000_000) } };
    await expect(writeBackup(huge, null)).rejects.toMatchObject({ reason: "tooLarge" });
  });

  test("the summary counts what the file holds, and its period leaves out misdated entries", () => {
    const entries = [entry(), entry({ id: "e2", loggedAt: "2019-01-01T00:30:00+08:00" })];
    entries.push(
      entry({ id: "mistyped", loggedAt: "0002-01-04T03:54:00Z" }),
      entry({ id: "ahead", loggedAt: "2027-06-19T20:00:00Z" }),
    );
    expect(summariseBackup(backupOf({ entries }), "2026-07-01")).toMatchObject({
      madeOn: "2026-06-20",
      entries: 4,
      span: { first: "2019-01-01", last: "2026-06-19" },
    });
  });
});

describe("locking", () => {
  test("a locked file shows nothing but its lock, and no two are alike", async () => {
    const [first, second] = [
      JSON.parse(await writeBackup(diary, locking)),
      JSON.parse(await writeBackup(diary, locking)),
    ];
    expect(Object.keys(first)).toEqual(["format", "version", "locked"]);
    expect(Buffer.from(first.locked.data, "base64").includes("severity")).toBe(false);
    for (const field of ["salt", "nonce", "check", "data"]) expect(first.locked[field]).not.toBe(second.locked[field]);
  });

  test.each([0, 1, 15, 16, 17, 18_416, 18_432, 24_560, 24_575, 24_576, 24_577, 100_000])(
    "%d bytes come out in slices as from the library's single call, and back",
    (length) => {
      const [key, nonce, plain] = [32, 24, length].map((count) => Uint8Array.from({ length: count }, (_, n) => n * 7));
      const text = runThrough(encrypt(key, nonce, plain));
      expect(text).toBe(Buffer.from(xchacha20poly1305(key, nonce).encrypt(plain)).toString("base64"));
      expect(Buffer.from(runThrough(decrypt(key, nonce, text))).equals(plain)).toBe(true);
    },
  );

  test("by default the key is scrypt's with N = 32768, as Node derives it, and progress runs to 1", async () => {
    const shares = [];
    const text = await writeBackup(diary, {
      passphrase: PASSPHRASE,
      randomBytes,
      onProgress: (share) => shares.push(share),
    });
    const { salt, check } = JSON.parse(text).locked;
    const derived = scryptSync(PASSPHRASE, Buffer.from(salt, "base64"), 48, { N: 32768, maxmem: 2 ** 26 });
    expect(check).toBe(derived.subarray(32).toString("base64"));
    expect([shares[0] < 0.01, shares.at(-1)]).toEqual([true, 1]);
  });

  test("a file locked by version 1 still opens", async () => {
    const file = readBackup(readFileSync(new URL("locked-version-1.json", import.meta.url)));
    expect(isLocked(file)).toBe(true);
    expect((await unlockBackup(file, PASSPHRASE)).entries).toMatchObject([{ severity: 3, note: "Grün" }]);
  });

  test("a file locked by version 2 still opens", async () => {
    const file = readBackup(readFileSync(new URL("locked-version-2.json", import.meta.url)));
    expect(await unlockBackup(file, PASSPHRASE)).toMatchObject({
      medicines: [{ name: "Cetirizin", courses: [{ from: null, until: null }] }],
      remedies: [{ label: "Mattress covers" }],
      entries: [{ note: "Grün", medicines: ["m1"], impact: ["sleep"], tagAnswers: { t1: false } }, { impact: null }],
    });
  });

  test("a wrong passphrase and altered data are told apart", async () => {
    const { locked } = read(await writeBackup(diary, locking));
    await expect(unlockBackup({ locked }, "Birch café meadow")).rejects.toMatchObject({ reason: "wrongPassphrase" });
    for (const data of [`AAAA${locked.data.slice(4)}`, locked.data.slice(0, -8), "not base64"])
      await expect(unlockBackup({ locked: { ...locked, data } }, PASSPHRASE)).rejects.toMatchObject({
        reason: "damaged",
      });
  });

  test("another keyboard's accents and trailing space still unlock", async () => {
    const locked = read(await writeBackup(diary, locking));
    expect(await unlockBackup(locked, `${PASSPHRASE.normalize("NFD")} `)).toEqual(diary);
  });

  test("a file cannot ask for more memory than a phone has", async () => {
    const file = JSON.parse(await writeBackup(diary, locking));
    expect(failureOf(() => read({ ...file, locked: { ...file.locked, N: 2 ** 24 } })).message).toContain(
      'no valid "N"',
    );
  });

  test.each([
    ["too short", "too short", "tooShort"],
    ["a           ", "a           ", "tooShort"],
    [PASSPHRASE, "birch cafe meadow", "mismatch"],
    [PASSPHRASE, `${PASSPHRASE} `, null],
  ])("choosing %j and %j gives %s", (passphrase, repeated, problem) => {
    expect(passphraseProblem(passphrase, repeated)).toBe(problem);
  });
});
