import { type Day, dayOf, isMisdated } from "../calendar";
import { roundCoordinate, roundPoint } from "../coordinates";
import type { Lists } from "../record-kinds";
import type { Conditions, Entry, Profile } from "../records";
import { mergeConditions } from "../sources";
import { LIMITS } from "../vocabulary";
import { byId, changesBy, isSame, laterEdit } from "./changes";
import type { Restorable } from "./document";
import { MEDICINE_NAMING, mergeNamed, REMEDY_NAMING, TAG_NAMING } from "./merge-named";

/** The records that a backup covers. The profile is null before onboarding. */
export interface Holdings extends Lists {
  profile: Profile | null;
}

export interface RestoreOptions {
  today: Day;
  /** The ids of what was deleted here. */
  deleted: Record<"entries" | "remedies", ReadonlySet<string>>;
  bringBackDeleted?: boolean;
}

export interface RestoreOutcome {
  /** Those brought back count too. */
  entriesAdded: number;
  entriesUpdated: number;
  /** The file's entries that were deleted here and stay so, newest first. */
  stayDeleted: Entry[];
  /** The names of saved places that there was no room for. */
  placesLeftOut: string[];
  /** False when there was nothing to write. */
  changedAnything: boolean;
}

type IdMap = ReadonlyMap<string, string>;

function betterConditions(held: Conditions, offered: Conditions) {
  const merged = mergeConditions(offered, held);
  return isSame(merged, held) ? held : merged;
}

// Another program's file may hold exact coordinates, which the app never stores.
const roundOrNull = (degrees: number | null) => (degrees === null ? null : roundCoordinate(degrees));

function adoptProfile({ tagTest, ...profile }: Profile, tagIds: IdMap): Profile {
  const tagId = tagTest && tagIds.get(tagTest.tagId);
  return {
    ...profile,
    homeLat: roundOrNull(profile.homeLat),
    homeLon: roundOrNull(profile.homeLon),
    pastHomes: profile.pastHomes.map((home) => ({ ...home, ...roundPoint(home) })),
    tagTest: tagId ? { ...tagTest, tagId } : null,
  };
}

const translate = (ids: string[], idOf: IdMap) => [...new Set(ids.flatMap((id) => idOf.get(id) ?? []))];

function adoptEntry({ lat, lon, ...entry }: Entry, tagIds: IdMap, medicineIds: IdMap): Entry {
  const answered = Object.keys(entry.tagAnswers);
  const yes = answered.filter((id) => entry.tagAnswers[id]);
  const triggerTags = translate([...entry.triggerTags, ...yes], tagIds);
  return {
    ...entry,
    triggerTags,
    // Where two of the file's tags became one, a yes to either is a yes.
    tagAnswers: Object.fromEntries(translate(answered, tagIds).map((id) => [id, triggerTags.includes(id)])),
    medicines: translate(entry.medicines, medicineIds),
    ...(lat !== undefined && lon !== undefined && roundPoint({ lat, lon })),
  };
}

function planEntries(here: Entry[], incoming: Entry[], { today, deleted, bringBackDeleted }: RestoreOptions) {
  const isWrong = ({ loggedAt }: Entry) => isMisdated(dayOf(loggedAt), today);
  // A wrong clock also dated the edit, which would make it look later than its correction.
  const better = (held: Entry, offered: Entry) =>
    isWrong(offered) && !isWrong(held) ? held : laterEdit(held, offered);
  const changes = changesBy(byId, here, incoming, better);
  const staysDeleted = ({ id }: Entry) => !bringBackDeleted && deleted.entries.has(id);
  return {
    written: changes.filter((entry) => !staysDeleted(entry)),
    stayDeleted: changes.filter(staysDeleted).sort((a, b) => Date.parse(b.loggedAt) - Date.parse(a.loggedAt)),
  };
}

const namedBy = (entries: Entry[]) =>
  new Set(entries.flatMap((entry) => [...entry.triggerTags, ...Object.keys(entry.tagAnswers), ...entry.medicines]));

/** What restoring `backup` would write. It never removes anything, and a second restore finds nothing to write. */
export function planRestore(here: Holdings, backup: Restorable, options: RestoreOptions) {
  const tags = mergeNamed(TAG_NAMING, here.tags, backup.tags);
  const medicines = mergeNamed(MEDICINE_NAMING, here.medicines, backup.medicines);
  const keptRemedies = backup.remedies.filter(({ id }) => !options.deleted.remedies.has(id));
  const remedies = mergeNamed(REMEDY_NAMING, here.remedies, keptRemedies);
  const { written, stayDeleted } = planEntries(here.entries, backup.entries, options);
  const entries = written.map((entry) => adoptEntry(entry, tags.idOf, medicines.idOf));

  // One that only entries already here name was merged by an earlier restore, into one that has since been renamed.
  const [inFile, inWrites] = [namedBy(backup.entries), namedBy(entries)];
  const isNeeded = ({ id }: { id: string }) => inWrites.has(id) || !inFile.has(id);

  const newPlaces = changesBy(({ providerId }) => providerId, here.places, backup.places);
  const room = Math.max(0, LIMITS.savedPlaces - here.places.length);

  const writes: Holdings = {
    profile: here.profile || !backup.profile ? null : adoptProfile(backup.profile, tags.idOf),
    tags: [...tags.updated, ...tags.added.filter(isNeeded)],
    medicines: [...medicines.updated, ...medicines.added.filter(isNeeded)],
    remedies: [...remedies.updated, ...remedies.added],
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

  const knownIds = new Set(here.entries.map(byId));
  const entriesUpdated = entries.filter(({ id }) => knownIds.has(id)).length;
  const outcome: RestoreOutcome = {
    entriesAdded: entries.length - entriesUpdated,
    entriesUpdated,
    stayDeleted,
    placesLeftOut: newPlaces.slice(room).map(({ name }) => name),
    changedAnything: Object.values(writes).some((value) => (Array.isArray(value) ? value.length > 0 : value !== null)),
  };
  return { writes, outcome };
}
