import type { Steps } from "../analysis/steps";
import { type Day, dayOf } from "../calendar";
import { roundPoint } from "../coordinates";
import { type ListName, type Lists, recordKey, type RecordOf } from "../record-kinds";
import type { Conditions, Profile, Tag } from "../records";
import { mergeConditions } from "../sources";
import { capitalise } from "../text";
import { DEFAULT_TAGS, isOneOf, LIMITS } from "../vocabulary";
import { homeOn, isSamePlace } from "../whereabouts";
import { type Changes, changesBetween, indexByKey } from "./changes";
import { type Backup, type Holdings, NO_LISTS } from "./document";
import { findKinship } from "./kinship";
import { mergeEntries } from "./merge-entries";
import { MEDICINE_NAMING, mergeNamed, REMEDY_NAMING, tagNaming, translate } from "./merge-named";
import { adoptProfile, continuesFile, discretionOf, firstDayOf, mergeProfile } from "./merge-profile";
import { eachInSteps, type OnProgress, partOf } from "./progress";

/** The kinds whose deletion is remembered. Tags and medicines are only ever hidden. */
export const DELETABLE = ["entries", "remedies", "places"] as const satisfies ListName[];
export type Deletable = (typeof DELETABLE)[number];

/** An import adds, and changes nothing that is here. */
export type RestoreMode = "add" | "replace" | "import";

export type Incoming = Holdings & Pick<Backup, "exportedAt" | "isVersion1">;

export interface RestoreOptions {
  mode: RestoreMode;
  today: Day;
  /** The keys of what was deleted here. */
  deleted: Record<Deletable, ReadonlySet<string>>;
  bringBackDeleted?: boolean;
  onProgress?: OnProgress;
}

export interface RestorePlan {
  before: Holdings;
  after: Holdings;
  changes: Changes;
  /** What the file has that was deleted here. It is among the changes only if it is brought back. */
  deletedHere: Pick<Lists, Deletable>;
  /** The names of saved places that there is no room for. */
  placesLeftOut: string[];
  /** Nothing shows the file to be of this diary, so the person is asked before the two are mixed. */
  mayBeForeign: boolean;
}

function* mergeByKey<Name extends ListName>(
  name: Name,
  here: readonly RecordOf<Name>[],
  incoming: readonly RecordOf<Name>[],
  combine: (held: RecordOf<Name>, offered: RecordOf<Name>) => RecordOf<Name>,
) {
  const merged = yield* indexByKey(name, here);
  yield* eachInSteps(incoming, (offered) => {
    const key = recordKey(name, offered);
    const held = merged.get(key);
    merged.set(key, held ? combine(held, offered) : offered);
  });
  return [...merged.values()];
}

/**
 * The conditions here were fetched for the home that the phone was told of. Before `keptFrom`, they stand only where
 * they would also have been fetched after the restore.
 */
function* stillRight(here: Conditions[], file: Conditions[], profile: Profile, keptFrom: Day | null) {
  const [listed, listedDays] = [yield* indexByKey("conditions", file), new Set(file.map(({ date }) => date))];
  const kept: Conditions[] = [];
  yield* eachInSteps(here, (day) => {
    const home = homeOn(profile, day.date);
    const fits = listedDays.has(day.date) ? listed.has(recordKey("conditions", day)) : home && isSamePlace(home, day);
    if (fits || (keptFrom !== null && day.date >= keptFrom)) kept.push(day);
  });
  return kept;
}

/** The default tags, as a new installation has them. */
const asInstalled = (tags: Tag[]): Tag[] =>
  tags
    .filter(({ id }) => isOneOf(DEFAULT_TAGS, id))
    .map(({ id, label, isDefault }) => ({
      id,
      label: isDefault ? label : capitalise(id),
      isDefault: true,
      removed: false,
    }));

/** The profile once the file has taken the diary's place. A tag that is left out is known by its id or by its name. */
function replacedProfile(here: Holdings, offered: Profile | null, tags: Tag[]) {
  if (!here.profile) return offered;
  const { keyOf } = tagNaming();
  const idOf = new Map(tags.map(({ id }) => [id, id]));
  const namesakes = new Map(here.tags.map((tag) => [tag.id, tags.find((other) => keyOf(other) === keyOf(tag))?.id]));
  const leftOutTags = here.profile.leftOutTags.flatMap((id) => [id, namesakes.get(id) ?? id]);
  const kept = { ...adoptProfile(here.profile, idOf), leftOutTags: translate(leftOutTags, idOf) };
  return offered ? { ...offered, ...discretionOf(kept, offered) } : kept;
}

/** What the diary would be after a restore. Planning the same one again then finds nothing to change. */
export function* planRestore(diary: Holdings, file: Incoming, options: RestoreOptions): Steps<RestorePlan> {
  const { mode, today, bringBackDeleted = false, onProgress } = options;
  const isReplaced = mode === "replace";
  const here = isReplaced ? { ...NO_LISTS, profile: null, tags: asInstalled(diary.tags) } : diary;
  const wasDeleted = (name: Deletable) => (isReplaced ? new Set<string>() : options.deleted[name]);
  const onlyAdds = mode === "import";
  const { isOwn, inferred, ...kinship } = yield* findKinship(here, file);
  const matching = { onlyAdds, guarded: onlyAdds ? new Set<string>() : kinship.guarded };

  const tags = mergeNamed(tagNaming(file.isVersion1), here.tags, file.tags, { ...matching, inferred: inferred.tags });
  const medicines = mergeNamed(MEDICINE_NAMING, here.medicines, file.medicines, {
    ...matching,
    inferred: inferred.medicines,
  });
  const remedies = mergeNamed(REMEDY_NAMING, here.remedies, file.remedies, matching);
  const entries = yield* mergeEntries(here.entries, file.entries, {
    ...{ tags, medicines, isOwn, onlyAdds, today, bringBackDeleted },
    deleted: wasDeleted("entries"),
    onProgress: partOf(onProgress, 0, 0.7),
  });

  const hasEntries = here.entries.length > 0;
  const offered = file.profile && adoptProfile(file.profile, tags.idOf);
  const profile = isReplaced
    ? replacedProfile(diary, offered, tags.records)
    : here.profile && offered
      ? mergeProfile(here.profile, offered, { hasEntries, today, madeOn: dayOf(file.exportedAt) })
      : (here.profile ?? offered);

  const listed = file.conditions.map((day) => ({ ...day, ...roundPoint(day) }));
  const isContinued = here.profile && offered && continuesFile(here.profile, offered, hasEntries);
  const keptFrom = here.profile && hasEntries ? firstDayOf(here.profile) : null;
  const known =
    profile && (isReplaced || isContinued)
      ? yield* stillRight(diary.conditions, listed, profile, keptFrom)
      : diary.conditions;

  // Until a day is over, the latest answer stands, so that a withdrawn forecast does not come back.
  const betterConditions = (held: Conditions, offered: Conditions) =>
    held.date < today ? mergeConditions(offered, held) : held;

  const places = yield* mergeByKey("places", here.places, file.places, (held) => held);
  const deletedHere = {
    entries: entries.deletedHere,
    remedies: remedies.records.filter(({ id }) => remedies.added.has(id) && wasDeleted("remedies").has(id)),
    places: places.slice(here.places.length).filter(({ providerId }) => wasDeleted("places").has(providerId)),
  };
  const without = <Item>(all: Item[], gone: Item[]) => all.filter((item) => bringBackDeleted || !gone.includes(item));
  const wanted = without(places, deletedHere.places);
  const room = Math.max(LIMITS.savedPlaces, here.places.length);

  const after: Holdings = {
    profile,
    tags: tags.records,
    medicines: medicines.records,
    remedies: without(remedies.records, deletedHere.remedies),
    entries: entries.records,
    conditions: yield* mergeByKey("conditions", known, listed, betterConditions),
    places: wanted.slice(0, room),
    briefs: yield* mergeByKey(
      "briefs",
      here.briefs,
      file.briefs.filter(({ status }) => status === "ready"),
      (held, offered) => (held.status === "ready" ? held : offered),
    ),
  };
  return {
    before: diary,
    after,
    changes: yield* changesBetween(diary, after, partOf(onProgress, 0.7, 1)),
    deletedHere,
    placesLeftOut: wanted.slice(room).map(({ name }) => name),
    mayBeForeign: mode === "add" && !isOwn && here.profile !== null && (hasEntries || kinship.guarded.size > 0),
  };
}
