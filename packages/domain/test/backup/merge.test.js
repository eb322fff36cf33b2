import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { labelKey, mapLists } from "../../src";
import { runThrough } from "../../src/analysis/steps";
import { changedSettings, changesNothing, planRestore, readBackup, visibleChanges } from "../../src/backup";
import { anyBackup } from "./arbitraries";
import { backupOf, brief, conditions, entry, medicine, place, profile, remedy, tag } from "./examples";

const deleted = (entries = [], remedies = [], places = []) => ({
  entries: new Set(entries),
  remedies: new Set(remedies),
  places: new Set(places),
});

/** `writes` holds what the preview shows as added, changed or hidden. */
function restore(here, file, options) {
  const planned = runThrough(
    planRestore(here, file, { mode: "add", today: "2027-01-01", deleted: deleted(), ...options }),
  );
  const writes = mapLists((name) => {
    const { added, updated, removed } = visibleChanges(planned.changes[name]);
    return [...updated.map(({ after }) => after), ...removed, ...added];
  });
  return { ...planned, writes, isIdle: changesNothing(planned.changes) };
}
const plan = (here, file, options) => restore(backupOf(here), backupOf(file), options);

const [EARLIER, LATER] = [{ updatedAt: "2026-06-20T08:00:00Z" }, { updatedAt: "2026-06-21T08:00:00Z" }];

describe("entries", () => {
  test("the later edit wins, by the moment and not by the clock face", () => {
    const here = { entries: [entry({ updatedAt: "2026-06-20T09:00:00+08:00" })] };
    const later = plan(here, { entries: [entry({ severity: 5, updatedAt: "2026-06-19T20:00:00-07:00" })] });
    expect(later.writes.entries).toMatchObject([{ severity: 5 }]);
    expect(later.changes.entries).toMatchObject({ added: [], updated: [{}] });
    const earlier = plan(here, { entries: [entry({ severity: 5, updatedAt: "2026-06-20T10:00:00+12:00" })] });
    expect(earlier.isIdle).toBe(true);
  });

  test("one that is years old is restored, and one listed twice counts once", () => {
    const old = entry({ loggedAt: "2014-05-01T08:00:00+02:00" });
    const { writes } = plan({}, { entries: [{ ...old, severity: 1, updatedAt: "2026-07-01T00:00:00Z" }, old] });
    expect(writes.entries).toMatchObject([{ loggedAt: old.loggedAt, severity: 1 }]);
  });

  test("one deleted here stays deleted unless it is asked for", () => {
    const file = { entries: [entry(), entry({ id: "gone" })] };
    const options = { deleted: deleted(["gone", "never backed up"]) };
    expect(plan({}, file, options)).toMatchObject({
      writes: { entries: [{ id: "e1" }] },
      deletedHere: { entries: [{ id: "gone" }] },
    });
    expect(plan({}, file, { ...options, bringBackDeleted: true }).writes.entries).toHaveLength(2);
  });

  test("a date corrected in version 1, where the edit looks older than the wrong clock's, stays corrected", () => {
    const ahead = "2027-06-19T20:00:00+02:00";
    const here = { entries: [entry({ createdAt: ahead })] };
    const file = { entries: [entry({ loggedAt: ahead, createdAt: ahead, updatedAt: ahead })] };
    expect(plan(here, file).isIdle).toBe(true);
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
    expect(plan(here, { tags: [tag("b", "Cat")], entries: tagged("b") }).isIdle).toBe(true);
  });

  test.each([
    ["b", { tagId: "a", since: "2026-06-01" }],
    ["unlisted", null],
  ])("the tag under test (%s) follows the merge", (tagId, tagTest) => {
    const file = backupOf({ profile: profile({ tagTest: { tagId, since: "2026-06-01" } }), tags: [tag("b", "Cat")] });
    const here = { ...backupOf({ tags: [tag("a", "Cat")] }), profile: null };
    expect(restore(here, file).after.profile.tagTest).toEqual(tagTest);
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
  const options = { deleted: deleted([], ["gone"]) };
  expect(plan(here, file, options)).toMatchObject({
    writes: { remedies: [ended, { id: "y" }] },
    deletedHere: { remedies: [{ label: "Rinse" }] },
  });
  expect(plan(here, file, { ...options, bringBackDeleted: true }).writes.remedies).toHaveLength(3);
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

test("a forecast that has been withdrawn does not come back while its day lasts", () => {
  const here = { conditions: [conditions({ source: { pollen: "estimate" } })] };
  expect(plan(here, { conditions: [conditions()] }, { today: "2026-06-19" }).isIdle).toBe(true);
});

test("saved places that do not fit are named", () => {
  const here = { places: [..."ABCDEFGHI"].map(place) };
  const { writes, placesLeftOut } = plan(here, { places: ["A", "Oslo", "Lima", "Perth"].map(place) });
  expect(writes.places).toMatchObject([{ name: "Oslo" }]);
  expect(placesLeftOut).toEqual(["Lima", "Perth"]);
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
  const { after } = restore({ ...backupOf({}), profile: null }, file);
  expect(JSON.stringify(after).match(/49\.\d+|6\.\d+/g)).toEqual(Array(4).fill(["49.6", "6.1"]).flat());
});

test("a diary that holds another person's records beside its own is not changed by its own backup", () => {
  const mine = { tags: [tag("t1", "Cat")], entries: [entry({ triggerTags: ["t1"] })] };
  const { after } = plan(mine, { tags: [tag("t1", "Wine")], entries: [entry({ severity: 1 })] });
  const [cat, wine] = after.tags;
  const [own, other] = after.entries;
  const tags = [
    { ...cat, label: "Wine", ...LATER },
    { ...wine, label: "Beer", ...EARLIER },
  ];
  const edited = { ...after, tags, entries: [{ ...own, severity: 5, ...LATER }, other] };
  expect(plan(edited, edited).isIdle).toBe(true);
});

test("a medicine matched by name keeps the courses of both", () => {
  const withCourses = (id, ...courses) => ({ medicines: [medicine(id, "Spray", { courses })] });
  const here = withCourses("a", { from: "2026-06-01", until: null });
  const file = withCourses(
    "b",
    { from: "2025-03-01", until: "2025-08-31" },
    { from: "2026-03-01", until: "2026-06-10" },
  );
  expect(plan(here, file).after.medicines).toMatchObject([
    {
      id: "a",
      courses: [
        { from: "2025-03-01", until: "2025-08-31" },
        { from: "2026-03-01", until: null },
      ],
    },
  ]);
});

test.each([
  [0, 1],
  [1, 0],
])("of two version 1 files, the newer one's tag names win (%d, then %d)", (...order) => {
  const files = [
    ["2026-06-01", "Cat"],
    ["2026-06-20", "Kitty"],
  ].map(([day, label]) => {
    const file = { ...backupOf({}), version: 1, exportedAt: `${day}T08:00:00Z`, tags: [tag("t1", label)] };
    return readBackup(Buffer.from(JSON.stringify(file)));
  });
  const { tags } = order.reduce((here, index) => restore(here, files[index]).after, backupOf({}));
  expect(tags).toMatchObject([{ label: "Kitty" }]);
  // The phone that made them was renamed later still, and version 1 left that undated too.
  expect(restore(backupOf({ tags: [tag("t1", "Tom")] }), files[1]).isIdle).toBe(true);
});

describe("the profile", () => {
  const moved = { homeLat: 52.5, homeLon: 13.4, pastHomes: [{ until: "2026-05-01", lat: 49.6, lon: 6.1 }] };
  const old = profile({
    ...moved,
    language: "de",
    restUntil: "2027-03-01",
    disclaimerAcceptedAt: "2025-01-01T08:00:00Z",
  });
  const begun = (day, fields) => profile({ id: "new", disclaimerAcceptedAt: `${day}T08:00:00Z`, ...fields });
  const logged = [entry({ id: "here" })];

  test("of a new phone gives way to the file's, but for a diary that was switched out of briefs", () => {
    const { after } = plan(
      { profile: begun("2026-12-28", { diaryInBriefs: false }), entries: logged },
      { profile: old },
    );
    expect(after.profile).toEqual({ ...backupOf({ profile: old }).profile, diaryInBriefs: false });
  });

  test("that has been in use for months stays, and gains the homes from before it", () => {
    const here = { profile: begun("2026-08-01", { homeLat: 38.7, homeLon: -9.1 }), entries: logged };
    const { after, changes } = plan(here, { profile: old });
    expect(changedSettings(changes.profile)).toEqual(["pastHomes"]);
    expect(after.profile.pastHomes).toEqual([...moved.pastHomes, { until: "2026-08-01", lat: 52.5, lon: 13.4 }]);
  });

  test("learns of a later move from its own file, and never takes one back", () => {
    const [before, after] = [{ profile: profile({ homeLat: 49.6, homeLon: 6.1 }) }, { profile: profile(moved) }];
    expect(plan(before, after).after.profile).toMatchObject(moved);
    expect(plan(after, before).isIdle).toBe(true);
  });

  test.each(["add", "replace"])("leaves out of the report whatever either side did (%s)", (mode) => {
    const here = { profile: profile({ leftOutTags: ["a"] }), tags: [tag("a", "Wine"), tag("b", "Cat")] };
    const file = { profile: profile({ leftOutTags: ["y"] }), tags: [tag("x", "wine"), tag("y", "Cat")] };
    const {
      tags,
      profile: { leftOutTags },
    } = plan(here, file, { mode }).after;
    expect([tags.length, leftOutTags]).toEqual([2, tags.map(({ id }) => id)]);
  });

  test("keeps every test of a tag, and ends one that was running in the file", () => {
    const tags = [tag("t1", "Cat")];
    const past = { tagId: "t1", since: "2026-03-01", until: "2026-04-01" };
    const file = { tags, profile: profile({ pastTagTests: [past], tagTest: { tagId: "t1", since: "2026-06-01" } }) };
    expect(plan({ tags }, file).after.profile).toMatchObject({
      tagTest: null,
      pastTagTests: [past, { since: "2026-06-01", until: "2026-06-20" }],
    });
  });
});

describe("an import", () => {
  const importing = (here, file) => restore(backupOf(here), { ...backupOf(file), profile: null }, { mode: "import" });

  test("changes nothing that is here, and asks nothing", () => {
    const here = { tags: [tag("t1", "Cat")], entries: [entry()] };
    const file = { tags: [tag("t1", "Dog", LATER)], entries: [entry({ severity: 5, ...LATER })] };
    expect(importing(here, file)).toMatchObject({ isIdle: true, mayBeForeign: false });
  });

  test("takes each entry here for one row of its minute and severity, or for any if it has been edited", () => {
    const rows = { entries: [entry({ id: "r1" }), entry({ id: "r2" }), entry({ id: "r3", severity: 1 })] };
    const first = importing({ entries: [entry()] }, rows);
    expect(first.writes.entries).toMatchObject([{ id: "r2" }, { id: "r3" }]);
    expect(importing(first.after, rows).isIdle).toBe(true);
    expect(importing({ entries: [entry({ severity: 4, ...LATER })] }, { entries: [entry({ id: "r1" })] }).isIdle).toBe(
      true,
    );
  });
});

test("merging any two diaries loses nothing, relabels nothing, and is complete the first time", () => {
  const withoutIds = (item) => ({ ...item, id: null, triggerTags: null, tagAnswers: null, medicines: null });
  const namesIn = (list, ids) =>
    ids.map((id) => list.find((item) => item.id === id)).map(({ label, name }) => labelKey(label ?? name));
  const named = (diary, { triggerTags, tagAnswers, medicines }) => [
    namesIn(diary.tags, triggerTags),
    namesIn(diary.tags, Object.keys(tagAnswers)),
    namesIn(diary.medicines, medicines),
  ];
  fc.assert(
    fc.property(anyBackup, anyBackup, (here, file) => {
      const { after } = restore(here, file);
      expect(after.places.length).toBeLessThanOrEqual(10);
      expect(new Set(after.tags.map(({ label }) => labelKey(label))).size).toBe(after.tags.length);
      expect(new Set(after.medicines.map(({ name }) => labelKey(name))).size).toBe(after.medicines.length);
      expect(after.entries.slice(0, here.entries.length)).toEqual(here.entries);
      const all = [here, file].flatMap((diary) => diary.entries.map((item) => [withoutIds(item), named(diary, item)]));
      expect(after.entries.map((item) => [withoutIds(item), named(after, item)])).toEqual(all);
      expect(restore(after, file).after).toEqual(after);
    }),
    { seed: 2, numRuns: 300 },
  );
});
