import { roundCoordinate, roundPoint } from "../coordinates";
import type { Brief, Conditions, Entry, Medicine, Profile, Remedy, SavedPlace, Tag } from "../records";
import { mergeConditions } from "../sources";
import { LIMITS } from "../vocabulary";
import type { Backup } from "./document";
import { mergeTags } from "./merge-tags";

/** The records that a backup covers. The profile is null before onboarding. */
export interface Holdings {
  profile: Profile | null;
  tags: Tag[];
  medicines: Medicine[];
  remedies: Remedy[];
  entries: Entry[];
  conditions: Conditions[];
  places: SavedPlace[];
  briefs: Brief[];
}

export interface RestoreOutcome {
  entriesAdded: number;
  entriesUpdated: number;
  /** The names of saved places that there was no room for. */
  placesLeftOut: string[];
  /** False when the diary already held everything. */
  changedAnything: boolean;
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The records that are new, or that `combine` changes. It returns what is held already to leave that alone. */
function changesBy<Item>(
  keyOf: (item: Item) => string,
  here: readonly Item[],
  incoming: readonly Item[],
  combine: (held: Item, offered: Item) => Item,
) {
  const held = new Map(here.map((item) => [keyOf(item), item]));
  const changed = new Map<string, Item>();
  for (const offered of incoming) {
    const key = keyOf(offered);
    const current = changed.get(key) ?? held.get(key);
    const next = current ? combine(current, offered) : offered;
    if (next !== current) changed.set(key, next);
  }
  return [...changed.values()];
}

const changedAt = ({ updatedAt }: { updatedAt?: string }) => (updatedAt ? Date.parse(updatedAt) : -Infinity);

const laterEdit = <Item extends { updatedAt?: string }>(held: Item, offered: Item) =>
  changedAt(offered) > changedAt(held) ? offered : held;

function betterConditions(held: Conditions, offered: Conditions) {
  const merged = mergeConditions(offered, held);
  return isSame(merged, held) ? held : merged;
}

// Another program's file may hold exact coordinates, which the app never stores.
const roundOrNull = (degrees: number | null) => (degrees === null ? null : roundCoordinate(degrees));

const adoptProfile = (profile: Profile): Profile => ({
  ...profile,
  homeLat: roundOrNull(profile.homeLat),
  homeLon: roundOrNull(profile.homeLon),
  pastHomes: profile.pastHomes.map((home) => ({ ...home, ...roundPoint(home) })),
});

function adoptEntry({ lat, lon, ...entry }: Entry, idOf: ReadonlyMap<string, string>): Entry {
  const triggerTags = [...new Set(entry.triggerTags.flatMap((id) => idOf.get(id) ?? []))];
  return { ...entry, triggerTags, ...(lat !== undefined && lon !== undefined && roundPoint({ lat, lon })) };
}

/** What restoring `backup` would write. It never removes anything, and a second restore finds nothing to write. */
export function planRestore(here: Holdings, backup: Backup, newId: () => string) {
  const { changed, displaced, idOf } = mergeTags(here, backup.tags, newId);
  const entries = changesBy(({ id }) => id, here.entries, backup.entries, laterEdit).map((entry) =>
    adoptEntry(entry, idOf),
  );
  const namedTags = new Set(entries.flatMap(({ triggerTags }) => triggerTags));
  const tags = [...changed, ...displaced.filter(({ id }) => namedTags.has(id))];
  const newPlaces = changesBy(
    ({ providerId }) => providerId,
    here.places,
    backup.places,
    (held) => held,
  );
  const room = Math.max(0, LIMITS.savedPlaces - here.places.length);

  const writes: Holdings = {
    profile: here.profile ? null : adoptProfile(backup.profile),
    tags: changesBy(
      ({ id }) => id,
      here.tags,
      tags,
      (held, offered) => (isSame(held, offered) ? held : offered),
    ),
    medicines: changesBy(({ id }) => id, here.medicines, backup.medicines, laterEdit),
    remedies: changesBy(({ id }) => id, here.remedies, backup.remedies, laterEdit),
    entries,
    conditions: changesBy(
      ({ date, lat, lon }) => `${date} ${lat} ${lon}`,
      here.conditions,
      backup.conditions.map((day) => ({ ...day, ...roundPoint(day) })),
      betterConditions,
    ),
    places: newPlaces.slice(0, room),
    briefs: changesBy(
      ({ kind, periodStart }) => `${kind} ${periodStart}`,
      here.briefs,
      backup.briefs.filter(({ status }) => status === "ready"),
      (held, offered) => (held.status === "ready" ? held : offered),
    ),
  };

  const knownIds = new Set(here.entries.map(({ id }) => id));
  const entriesUpdated = entries.filter(({ id }) => knownIds.has(id)).length;
  const outcome: RestoreOutcome = {
    entriesAdded: entries.length - entriesUpdated,
    entriesUpdated,
    placesLeftOut: newPlaces.slice(room).map(({ name }) => name),
    changedAnything: Object.values(writes).some((value) => (Array.isArray(value) ? value.length > 0 : value !== null)),
  };
  return { writes, outcome };
}
