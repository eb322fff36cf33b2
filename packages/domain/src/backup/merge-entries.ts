import { type Day, dayOf, isMisdated } from "../calendar";
import { roundPoint } from "../coordinates";
import type { Entry } from "../records";
import { changedAt, indexByKey, laterEdit, union } from "./changes";
import { isOneEntry } from "./kinship";
import { type IdMap, translate } from "./merge-named";
import { eachInSteps, type OnProgress } from "./progress";

interface Merged {
  idOf: IdMap;
  /** The ids that are new here. */
  added: ReadonlySet<string>;
}

interface EntryMerging {
  tags: Merged;
  medicines: Merged;
  isOwn: boolean;
  onlyAdds: boolean;
  today: Day;
  deleted: ReadonlySet<string>;
  bringBackDeleted: boolean;
  onProgress?: OnProgress;
}

function adopt({ lat, lon, ...entry }: Entry, { tags, medicines }: EntryMerging): Entry {
  const answered = Object.keys(entry.tagAnswers);
  const yes = answered.filter((id) => entry.tagAnswers[id]);
  const triggerTags = translate([...entry.triggerTags, ...yes], tags.idOf);
  return {
    ...entry,
    triggerTags,
    // Where two of the file's tags became one, a yes to either is a yes.
    tagAnswers: Object.fromEntries(translate(answered, tags.idOf).map((id) => [id, triggerTags.includes(id)])),
    medicines: translate(entry.medicines, medicines.idOf),
    // Another program's file may hold exact coordinates, which the app never stores.
    ...(lat !== undefined && lon !== undefined && roundPoint({ lat, lon })),
  };
}

/**
 * Gives an entry back the tags and medicines that a damaged file lacked. An edit made since cannot have meant to drop
 * one that was not here.
 */
function mend(held: Entry, offered: Entry, { tags, medicines }: EntryMerging): Entry {
  const isSameEdit = changedAt(held) === changedAt(offered);
  const lost = (kept: string[], listed: string[], { added }: Merged) =>
    listed.filter((id) => !kept.includes(id) && (added.has(id) || (isSameEdit && kept.length < listed.length)));
  const lostTags = lost(held.triggerTags, offered.triggerTags, tags).filter((id) => held.tagAnswers[id] !== false);
  const lostAnswers = lost(Object.keys(held.tagAnswers), Object.keys(offered.tagAnswers), tags);
  const lostMedicines = held.medication === false ? [] : lost(held.medicines, offered.medicines, medicines);
  if (lostTags.length + lostAnswers.length + lostMedicines.length === 0) return held;
  const inOrder = (listed: string[], all: string[]) =>
    union(
      listed.filter((id) => all.includes(id)),
      all,
    );
  const triggerTags = inOrder(offered.triggerTags, [...held.triggerTags, ...lostTags]);
  return {
    ...held,
    triggerTags,
    tagAnswers: { ...held.tagAnswers, ...Object.fromEntries(lostAnswers.map((id) => [id, triggerTags.includes(id)])) },
    medicines: inOrder(offered.medicines, [...held.medicines, ...lostMedicines]),
  };
}

const minuteOf = ({ loggedAt }: Entry) => loggedAt.slice(0, 16);

/** A table has no ids, so its row is taken for an entry here of the same minute, each entry for one row. */
function* twinFinder(here: readonly Entry[], listed: ReadonlyMap<string, Entry>) {
  const byMinute = new Map<string, Entry[]>();
  yield* eachInSteps(here, (entry) => {
    if (!listed.has(entry.id)) byMinute.set(minuteOf(entry), [...(byMinute.get(minuteOf(entry)) ?? []), entry]);
  });
  return (row: Entry) => {
    const entries = byMinute.get(minuteOf(row)) ?? [];
    const alike = entries.findIndex(({ severity }) => severity === row.severity);
    const twin = alike >= 0 ? alike : entries.findIndex(({ createdAt, updatedAt }) => createdAt !== updatedAt);
    return twin >= 0 && entries.splice(twin, 1).length > 0;
  };
}

/** All entries afterwards, and those of the file that were deleted here, newest first. */
export function* mergeEntries(here: readonly Entry[], incoming: readonly Entry[], merging: EntryMerging) {
  const { isOwn, onlyAdds, today, deleted, bringBackDeleted, onProgress } = merging;
  const held = yield* indexByKey("entries", here);
  const listed = yield* indexByKey("entries", incoming);
  const merged = new Map(held);
  const returning = new Map<string, Entry>();
  const hasTwin = onlyAdds ? yield* twinFinder(here, listed) : () => false;
  const isWrong = ({ loggedAt }: Entry) => isMisdated(dayOf(loggedAt), today);

  /** Where its id stands for another entry here, it gets one of its own, which is the same on every restore. */
  function idHere(entry: Entry) {
    const [rival, apart] = [held.get(entry.id), `${entry.id}~${Date.parse(entry.createdAt)}`];
    const wasSetApart = (held.has(apart) || deleted.has(apart)) && !listed.has(apart);
    return wasSetApart || (rival && !isOwn && !isOneEntry(rival, entry)) ? apart : entry.id;
  }

  function better(current: Entry, offered: Entry) {
    // A wrong clock also dated the edit, which would make it look later than its correction.
    const isLater = laterEdit(current, offered) === offered && (!isWrong(offered) || isWrong(current));
    return isLater ? offered : mend(current, offered, merging);
  }

  function take(entry: Entry) {
    const id = onlyAdds ? entry.id : idHere(entry);
    const current = merged.get(id);
    if (onlyAdds && (current || hasTwin(entry))) return;
    const offered = adopt({ ...entry, id }, merging);
    if (deleted.has(id)) returning.set(id, offered);
    if (bringBackDeleted || !deleted.has(id)) merged.set(id, current ? better(current, offered) : offered);
  }

  let done = 0;
  yield* eachInSteps(incoming, take, (size) => onProgress?.((done += size) / incoming.length));
  return {
    records: [...merged.values()],
    deletedHere: [...returning.values()].sort((a, b) => Date.parse(b.loggedAt) - Date.parse(a.loggedAt)),
  };
}
