import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { labelKey } from "../../src";
import { planRestore } from "../../src/backup";
import { anyBackup } from "./arbitraries";
import { backupOf, brief, conditions, entry, place, profile, tag } from "./examples";

let ids = 0;
const newId = () => `new-${ids++}`;
const plan = (here, file) => planRestore(backupOf(here), backupOf(file), newId);

const KEYS = {
  tags: ({ id }) => id,
  entries: ({ id }) => id,
  conditions: ({ date, lat, lon }) => [date, lat, lon].join(),
  places: ({ providerId }) => providerId,
  briefs: ({ kind, periodStart }) => kind + periodStart,
};

function restore(here, backup) {
  const { writes } = planRestore(here, backup, newId);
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
});

describe("tags", () => {
  const pets = tag("pets", "Pets", { isDefault: true });

  test("merge by label, and entries follow", () => {
    const file = {
      tags: [tag("b", " cat "), tag("c", "CAT")],
      entries: [entry({ triggerTags: ["b", "c", "unlisted"] })],
    };
    const { writes } = plan({ tags: [tag("a", "Cat")] }, file);
    expect(writes).toMatchObject({ tags: [], entries: [{ triggerTags: ["a"] }] });
  });

  test("a different tag with the same id stays a different tag", () => {
    const file = { tags: [tag("t1", "Dog")], entries: [entry({ triggerTags: ["t1"] })] };
    const { tags, entries } = plan({ tags: [tag("t1", "Cat")] }, file).writes;
    expect(tags).toMatchObject([{ label: "Dog", id: expect.stringMatching(/^new-/) }]);
    expect(entries[0].triggerTags).toEqual([tags[0].id]);
  });

  test("an older backup does not bring back a tag's old name", () => {
    const entries = [entry({ triggerTags: ["t1"] })];
    const { outcome } = plan({ tags: [tag("t1", "Kitty")], entries }, { tags: [tag("t1", "Cat")], entries });
    expect(outcome.changedAnything).toBe(false);
  });

  test("a renamed or removed default is restored over an unused one, but not over one in use", () => {
    for (const changed of [tag("pets", "Rex"), { ...pets, removed: true }]) {
      expect(plan({ tags: [pets] }, { tags: [changed] }).writes.tags).toMatchObject([changed]);
      const inUse = { tags: [pets], entries: [entry({ triggerTags: ["pets"] })] };
      expect(plan(inUse, { tags: [changed] }).writes.tags).toEqual([]);
    }
  });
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
  const { writes } = planRestore({ ...backupOf({}), profile: null }, file, newId);
  expect(JSON.stringify(writes).match(/49\.\d+|6\.\d+/g)).toEqual(Array(4).fill(["49.6", "6.1"]).flat());
});

test("merging any two diaries loses nothing, keeps the profile, and is complete the first time", () => {
  const labelsOf = ({ triggerTags }, { tags }) =>
    triggerTags.map((id) => labelKey(tags.find((item) => item.id === id).label));
  fc.assert(
    fc.property(anyBackup, anyBackup, (here, file) => {
      const merged = restore(here, file);
      expect(merged.profile).toEqual(here.profile);
      expect(merged.places.length).toBeLessThanOrEqual(10);
      expect(new Set(merged.tags.map(({ label }) => labelKey(label))).size).toBe(merged.tags.length);
      for (const { id } of [...here.entries, ...file.entries]) {
        const [ours, theirs, kept] = [here, file, merged].map(({ entries }) => entries.find((item) => item.id === id));
        const theirsWins = !ours || (theirs && Date.parse(theirs.updatedAt) > Date.parse(ours.updatedAt));
        const [winner, origin] = theirsWins ? [theirs, file] : [ours, here];
        expect({ ...kept, triggerTags: labelsOf(kept, merged) }).toEqual({
          ...winner,
          triggerTags: labelsOf(winner, origin),
        });
      }
      expect(planRestore(merged, file, newId).outcome.changedAnything).toBe(false);
    }),
    { seed: 2, numRuns: 200 },
  );
});
