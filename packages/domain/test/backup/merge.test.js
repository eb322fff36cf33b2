import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { labelKey } from "../../src";
import { planRestore } from "../../src/backup";
import { anyBackup } from "./arbitraries";
import { backupOf, brief, conditions, entry, medicine, place, profile, remedy, tag } from "./examples";

const deleted = (entries = [], remedies = []) => ({ entries: new Set(entries), remedies: new Set(remedies) });
const OPTIONS = { today: "2027-01-01", deleted: deleted() };
const plan = (here, file, options) => planRestore(backupOf(here), backupOf(file), { ...OPTIONS, ...options });

const [EARLIER, LATER] = [{ updatedAt: "2026-06-20T08:00:00Z" }, { updatedAt: "2026-06-21T08:00:00Z" }];

const KEYS = {
  tags: ({ id }) => id,
  medicines: ({ id }) => id,
  remedies: ({ id }) => id,
  entries: ({ id }) => id,
  conditions: ({ date, lat, lon }) => [date, lat, lon].join(),
  places: ({ providerId }) => providerId,
  briefs: ({ kind, periodStart }) => kind + periodStart,
};

function restore(here, backup) {
  const { writes } = planRestore(here, backup, OPTIONS);
  const lists = Object.entries(KEYS).map(([list, keyOf]) => [
    list,
    [...new Map([...here[list], ...writes[list]].map((item) => [keyOf(item), item])).values()],
  ]);
  return { profile: writes.profile ?? here.profile, ...Object.fromEntries(lists) };
}

describe("entries", () => {
  test("the later edit wins, by the moment and not by the clock face", () => {
    const here = { entries: [entry({ updatedAt: "2026-06-20T09:00:00+08:00" })] };
    const later = plan(here, { entries: [entry({ severity: 5, updatedAt: "2026-06-19T20:00:00-07:00" })] });
    expect(later.writes.entries).toMatchObject([{ severity: 5 }]);
    expect(later.outcome).toMatchObject({ entriesAdded: 0, entriesUpdated: 1 });
    const earlier = plan(here, { entries: [entry({ severity: 5, updatedAt: "2026-06-20T10:00:00+12:00" })] });
    expect(earlier.outcome.changedAnything).toBe(false);
  });

  test("one that is years old is restored, and one listed twice counts once", () => {
    const old = entry({ loggedAt: "2014-05-01T08:00:00+02:00" });
    const { writes, outcome } = plan(
      {},
      { entries: [{ ...old, severity: 1, updatedAt: "2026-07-01T00:00:00Z" }, old] },
    );
    expect(writes.entries).toMatchObject([{ loggedAt: old.loggedAt, severity: 1 }]);
    expect(outcome.entriesAdded).toBe(1);
  });

  test("one deleted here stays deleted unless it is asked for", () => {
    const file = { entries: [entry(), entry({ id: "gone" })] };
    const options = { deleted: deleted(["gone", "never backed up"]) };
    expect(plan({}, file, options)).toMatchObject({
      writes: { entries: [{ id: "e1" }] },
      outcome: { entriesAdded: 1, stayDeleted: [{ id: "gone" }] },
    });
    expect(plan({}, file, { ...options, bringBackDeleted: true }).outcome).toMatchObject({
      entriesAdded: 2,
      stayDeleted: [],
    });
  });

  test("a date corrected in version 1, where the edit looks older than the wrong clock's, stays corrected", () => {
    const ahead = "2027-06-19T20:00:00+02:00";
    const here = { entries: [entry({ createdAt: ahead })] };
    const file = { entries: [entry({ loggedAt: ahead, createdAt: ahead, updatedAt: ahead })] };
    expect(plan(here, file).outcome.changedAnything).toBe(false);
  });
});

describe("tags", () => {
  const pets = tag("pets", "Pets", { isDefault: true });
  const tagged = (...triggerTags) => [entry({ triggerTags })];

  test("with different ids merge by label, and entries and their answers follow", () => {
    const file = {
      tags: [tag("b", " cat "), tag("c", "CAT"), tag("d", "Hay")],
      entries: [entry({ triggerTags: ["b", "unlisted"], tagAnswers: { b: true, c: false, d: false, unlisted: true } })],
    };
    const { tags, entries } = plan({ tags: [tag("a", "Cat")] }, file).writes;
    expect(tags).toMatchObject([{ id: "d" }]);
    expect([entries[0].triggerTags, entries[0].tagAnswers]).toEqual([["a"], { a: true, d: false }]);
  });

  test.each([
    ["dated", LATER],
    ["undated, as in version 1", {}],
  ])("a rename here (%s) survives an entry that comes back", (_, stamp) => {
    const { writes } = plan({ tags: [tag("t1", "Kitty", stamp)] }, { tags: [tag("t1", "Cat")], entries: tagged("t1") });
    expect(writes).toMatchObject({ tags: [], entries: [{ triggerTags: ["t1"] }] });
  });

  test.each([
    ["rename", tag("t1", "Kitty")],
    ["removal", tag("t1", "Cat", { removed: true })],
  ])("the later %s wins, on either side", (_, changed) => {
    const [older, newer] = [{ tags: [tag("t1", "Cat", EARLIER)] }, { tags: [{ ...changed, ...LATER }] }];
    expect(plan(older, newer).writes.tags).toMatchObject([changed]);
    expect(plan(newer, older).writes.tags).toEqual([]);
  });

  test("a default renamed or removed in version 1 wins over one as installed, and not the reverse", () => {
    for (const changed of [tag("pets", "Rex"), { ...pets, removed: true }]) {
      expect(plan({ tags: [pets] }, { tags: [changed] }).writes.tags).toMatchObject([changed]);
      expect(plan({ tags: [changed] }, { tags: [pets] }).writes.tags).toEqual([]);
    }
  });

  test.each([
    ["outdoors", "Outdoors"],
    ["bedding", "Bedding"],
  ])("an own tag named like the default %s stays the person's own", (code, label) => {
    const file = { tags: [tag("own", label)], entries: tagged("own") };
    expect(plan({ tags: [tag(code, label, { isDefault: true })] }, file).writes).toMatchObject({
      tags: [{ id: "own", isDefault: false }],
      entries: [{ triggerTags: ["own"] }],
    });
  });

  test("a rename to a name that is taken here makes no twin, while two tags may swap names", () => {
    const here = { tags: [tag("a", "Cat"), tag("b", "Dog")] };
    const clash = plan(here, { tags: [tag("a", "Dog", LATER)], entries: tagged("a") });
    expect(clash.writes).toMatchObject({ tags: [], entries: [{ triggerTags: ["b"] }] });
    expect(plan(here, { tags: [tag("a", "Dog", LATER), tag("b", "Cat", LATER)] }).writes.tags).toHaveLength(2);
  });

  test("one merged by label and then renamed does not return with the next restore", () => {
    const here = { tags: [tag("a", "Kitty", LATER)], entries: tagged("a") };
    expect(plan(here, { tags: [tag("b", "Cat")], entries: tagged("b") }).outcome.changedAnything).toBe(false);
  });

  test.each([
    ["b", { tagId: "a", since: "2026-06-01" }],
    ["unlisted", null],
  ])("the tag under test (%s) follows the merge", (tagId, tagTest) => {
    const file = backupOf({ profile: profile({ tagTest: { tagId, since: "2026-06-01" } }), tags: [tag("b", "Cat")] });
    const here = { ...backupOf({ tags: [tag("a", "Cat")] }), profile: null };
    expect(planRestore(here, file, OPTIONS).writes.profile.tagTest).toEqual(tagTest);
  });
});

test("medicines merge by id, then by name, and entries follow", () => {
  const here = { medicines: [medicine("a", "Cetirizine"), medicine("b", "Spray", EARLIER)] };
  const file = {
    medicines: [medicine("x", "cetirizine"), medicine("b", "Mometasone", LATER), medicine("y", "Drops")],
    entries: [entry({ medication: true, medicines: ["x", "b", "y", "unlisted"] })],
  };
  expect(plan(here, file).writes).toMatchObject({
    medicines: [{ id: "b", name: "Mometasone" }, { id: "y" }],
    entries: [{ medication: true, medicines: ["a", "b", "y"] }],
  });
});

test("a remedy's later edit wins, one entered twice counts once, and a deleted one stays deleted", () => {
  const here = { remedies: [remedy("a", "Covers"), remedy("b", "Air filter")] };
  const ended = remedy("a", "Covers", { until: "2026-06-01", ...LATER });
  const file = { remedies: [ended, remedy("x", "air filter"), remedy("gone", "Rinse"), remedy("y", "Dryer")] };
  const { writes } = plan(here, file, { deleted: deleted([], ["gone"]), bringBackDeleted: true });
  expect(writes.remedies).toMatchObject([ended, { id: "y" }]);
});

test("conditions merge by day and place, and the better source wins", () => {
  const measured = conditions({
    pollen: { grass: 9 },
    source: { pollen: "measured" },
    fetchedAt: "2026-06-01T00:00:00Z",
  });
  const { writes } = plan({ conditions: [conditions()] }, { conditions: [measured, conditions({ lat: 10 })] });
  expect(writes.conditions).toMatchObject([{ lat: 49.6, pollen: { grass: 9 } }, { lat: 10 }]);
  expect(
    plan({ conditions: [measured] }, { conditions: [conditions({ fetchedAt: measured.fetchedAt })] }).writes.conditions,
  ).toEqual([]);
});

test("saved places that do not fit are named", () => {
  const here = { places: [..."ABCDEFGHI"].map(place) };
  const { writes, outcome } = plan(here, { places: ["A", "Oslo", "Lima", "Perth"].map(place) });
  expect(writes.places).toMatchObject([{ name: "Oslo" }]);
  expect(outcome.placesLeftOut).toEqual(["Lima", "Perth"]);
});

test("a written brief fills a gap, and one that was still awaited is left behind", () => {
  const file = { briefs: [brief("ready", "theirs")] };
  expect(plan({ briefs: [brief("failed", "ours")] }, file).writes.briefs).toMatchObject([{ text: "theirs" }]);
  expect(plan({ briefs: [brief("ready", "ours")] }, file).writes.briefs).toEqual([]);
  expect(plan({}, { briefs: [brief("pending", "theirs")] }).writes.briefs).toEqual([]);
});

test("exact coordinates in a file are rounded before they are stored", () => {
  const exact = { lat: 49.61167, lon: 6.13194 };
  const file = backupOf({
    profile: profile({ homeLat: exact.lat, homeLon: exact.lon, pastHomes: [{ until: "2020-01-01", ...exact }] }),
    entries: [entry(exact)],
    conditions: [conditions(exact)],
  });
  const { writes } = planRestore({ ...backupOf({}), profile: null }, file, OPTIONS);
  expect(JSON.stringify(writes).match(/49\.\d+|6\.\d+/g)).toEqual(Array(4).fill(["49.6", "6.1"]).flat());
});

test("merging any two diaries loses nothing, keeps the profile, and is complete the first time", () => {
  const withoutIds = (item) => ({ ...item, triggerTags: null, tagAnswers: null, medicines: null });
  const expectNamed = (ids, list) => expect(list.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  fc.assert(
    fc.property(anyBackup, anyBackup, (here, file) => {
      const merged = restore(here, file);
      expect(merged.profile).toEqual(here.profile);
      expect(merged.places.length).toBeLessThanOrEqual(10);
      expect(new Set(merged.tags.map(({ label }) => labelKey(label))).size).toBe(merged.tags.length);
      expect(new Set(merged.medicines.map(({ name }) => labelKey(name))).size).toBe(merged.medicines.length);
      for (const { id } of [...here.entries, ...file.entries]) {
        const [ours, theirs, kept] = [here, file, merged].map(({ entries }) => entries.find((item) => item.id === id));
        const theirsWins = !ours || (theirs && Date.parse(theirs.updatedAt) > Date.parse(ours.updatedAt));
        if (!theirsWins) expect(kept).toEqual(ours);
        else expect(withoutIds(kept)).toEqual(withoutIds(theirs));
        expectNamed([...kept.triggerTags, ...Object.keys(kept.tagAnswers)], merged.tags);
        expectNamed(kept.medicines, merged.medicines);
        // A tag keeps its id, or becomes the one here that has its name.
        for (const { id: tagId, label } of theirsWins ? file.tags : [])
          if (theirs.triggerTags.includes(tagId)) {
            const namesake = merged.tags.find((item) => labelKey(item.label) === labelKey(label));
            expect(kept.triggerTags.includes(tagId) || kept.triggerTags.includes(namesake.id)).toBe(true);
          }
      }
      expect(planRestore(merged, file, OPTIONS).outcome.changedAnything).toBe(false);
    }),
    { seed: 2, numRuns: 200 },
  );
});
