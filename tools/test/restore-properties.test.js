import * as data from "@allergy-diary/data";
import { makeBackup, prepareRestore, readBackupStatus, readHoldings } from "@allergy-diary/data/backup";
import { deletePlace, keepPlace } from "@allergy-diary/data/places";
import { LIST_NAMES, labelKey, mapLists, recordKey } from "@allergy-diary/domain";
import { changesNothing, readBackup } from "@allergy-diary/domain/backup";
import fc from "fast-check";
import { isDeepStrictEqual } from "node:util";
import { afterEach, expect, test, vi } from "vitest";
import { sampleEntry, sampleProfile, simulateDiary } from "../src/simulation";
import { databaseWith } from "../src/sqlite";

const NAMES = ["Cat", "cat", "Wine", "Hay", "Rinse"];
const { conditions } = simulateDiary({ days: 4 });
const pick = (list, n) => list[n % list.length];
const stamp = () => new Date().toISOString();
const isFree = (list, name) => !list.some((item) => labelKey(item.label ?? item.name) === labelKey(name));
const some = (list, n) => list.filter((_, index) => (n >> (index % 5)) & 1).map(({ id }) => id);

/** What a person can do to a diary. Each is handed the diary as it is, a number to choose by, and an unused id. */
const EDITS = {
  log: (db, { tags, medicines }, n, id) =>
    data.putRecords(db, "entries", [
      sampleEntry(stamp(), n % 6, {
        id,
        triggerTags: some(tags.slice(-4), n),
        medicines: some(medicines, n),
        ill: n % 2 > 0,
      }),
    ]),
  edit: (db, { entries }, n) =>
    entries[0] && data.changeEntries(db, [{ id: pick(entries, n).id, severity: n % 6, triggerTags: [] }], new Date()),
  unlog: (db, { entries }, n) => entries[0] && data.deleteEntry(db, pick(entries, n).id),
  tag: (db, { tags }, n, id) =>
    isFree(tags, pick(NAMES, n)) && data.putTag(db, { id, label: pick(NAMES, n), isDefault: false }),
  rename: (db, { tags }, n) =>
    isFree(tags, pick(NAMES, n)) &&
    data.putTag(db, { ...pick(tags.slice(-3), n), label: pick(NAMES, n), isDefault: false }),
  hide: (db, { tags }, n) => data.putTag(db, { ...pick(tags.slice(-3), n), removed: n % 2 > 0 }),
  medicine: (db, { medicines }, n, id) =>
    data.putMedicines(db, [
      {
        ...(isFree(medicines, pick(NAMES, n)) ? { id, name: pick(NAMES, n), kind: "other" } : pick(medicines, n)),
        courses: [{ from: `2026-0${1 + (n % 5)}-01`, until: n % 2 ? null : "2026-05-20" }],
      },
    ]),
  remedy: (db, { remedies }, n, id) =>
    isFree(remedies, pick(NAMES, n)) &&
    data.putRemedy(db, { id, label: pick(NAMES, n), from: "2026-03-01" }, new Date()),
  dropRemedy: (db, { remedies }, n) => remedies[0] && data.deleteRemedy(db, pick(remedies, n).id),
  place: (db, _, n, id) => keepPlace(db, { id, providerId: `g${n % 4}`, name: id, lat: 1, lon: 2, createdAt: stamp() }),
  dropPlace: (db, _, n) => deletePlace(db, `g${n % 4}`),
  fetch: (db, _, n) => data.putRecords(db, "conditions", [{ ...pick(conditions, n), aqi: n, fetchedAt: stamp() }]),
  leaveOut: (db, { tags }, n) => data.changeProfile(db, { leftOutTags: some(tags.slice(-3), n) }),
};

const action = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constantFrom("log", "tag", ...Object.keys(EDITS)), weight: 5 },
    { arbitrary: fc.constantFrom("backUp", "add", "add", "bringBack", "replace"), weight: 2 },
  ),
  phone: fc.nat(1),
  n: fc.nat(99),
});

const byKey = (name, list) => new Map(list.map((record) => [recordKey(name, record), record]));
const keyed = (diary) => ({ profile: diary.profile, ...mapLists((name) => byKey(name, diary[name])) });

async function stateOf(db) {
  const diary = await readHoldings(db);
  const order = [...diary.tags, ...diary.medicines, ...diary.remedies].map(({ id }) => id);
  return {
    ...keyed(diary),
    order,
    deletions: await db.all("SELECT * FROM deletions"),
    status: await readBackupStatus(db),
  };
}

function expectDifference(changes, before, after) {
  expect(changes.profile).toEqual({ before: before.profile, after: after.profile });
  for (const name of LIST_NAMES) {
    const [from, to] = [before[name], after[name]];
    const where = (map, test) => new Map([...map].filter(([key, record]) => test(key, record)));
    const { added, updated, removed } = changes[name];
    expect(byKey(name, added)).toEqual(where(to, (key) => !from.has(key)));
    expect(byKey(name, removed)).toEqual(where(from, (key) => !to.has(key)));
    expect(
      byKey(
        name,
        updated.map(({ after }) => after),
      ),
    ).toEqual(where(to, (key, record) => from.has(key) && !isDeepStrictEqual(from.get(key), record)));
  }
}

async function restoreAndCheck(db, file, choices) {
  const before = await stateOf(db);
  const shown = await prepareRestore(db, file, choices);
  expect(await stateOf(db)).toEqual(before);

  const { undo } = await shown.apply();
  const after = await stateOf(db);
  expectDifference(shown.changes, before, after);
  await undo();
  expect(await stateOf(db)).toEqual(before);

  await (await prepareRestore(db, file, choices)).apply();
  expect(await stateOf(db)).toEqual(after);
  expect(changesNothing((await prepareRestore(db, file, choices)).changes)).toBe(true);

  const isKnown = (list) => (id) => list.has(id);
  for (const entry of after.entries.values()) {
    expect(entry.triggerTags.every(isKnown(after.tags)) && entry.medicines.every(isKnown(after.medicines))).toBe(true);
  }
  for (const id of before.profile.leftOutTags) if (after.tags.has(id)) expect(after.profile.leftOutTags).toContain(id);
  if (choices.mode === "replace")
    expect([...after.entries.keys()].sort()).toEqual(file.entries.map(({ id }) => id).sort());
  else expect([...after.entries.keys()]).toEqual(expect.arrayContaining([...before.entries.keys()]));
}

afterEach(() => vi.useRealTimers());

test("whatever two phones do, a preview is the difference, Undo takes it back, and restoring twice adds nothing", () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  return fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 20, maxLength: 45 }), async (actions) => {
      vi.setSystemTime("2026-07-01T08:00:00Z");
      const phones = [
        await databaseWith({ profile: sampleProfile() }),
        await databaseWith({ profile: sampleProfile({ id: "second", homeLat: 50, disclaimerAcceptedAt: stamp() }) }),
      ];
      const files = [];
      const backUp = async (db) =>
        files.push(readBackup(Buffer.from((await makeBackup(db, new Date(), null)).content)));
      for (const [index, { name, phone, n }] of actions.entries()) {
        vi.setSystemTime(Date.now() + 3_600_000);
        const db = phones[phone];
        if (name in EDITS) await EDITS[name](db, await readHoldings(db), n, `id${index}`);
        else if (name === "backUp") await backUp(db);
        else {
          await backUp(phones[1 - phone]);
          const choices = { mode: name === "replace" ? name : "add", bringBackDeleted: name === "bringBack" };
          await restoreAndCheck(db, n % 2 ? files.at(-1) : pick(files, n / 2), choices);
        }
      }
    }),
    { seed: 25, numRuns: 40 },
  );
}, 120_000);
