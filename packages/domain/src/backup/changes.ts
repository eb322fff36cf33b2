import type { Steps } from "../analysis/steps";
import { LIST_NAMES, type ListName, recordKey, type RecordOf } from "../record-kinds";
import type { Profile } from "../records";
import type { Holdings } from "./document";
import { countUpTo, eachInSteps, type OnProgress } from "./progress";

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === "object" && value !== null;

/** The order of fields makes no difference. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isObject(a) || !isObject(b)) return false;
  for (const field in a) if (!isSame(a[field], b[field])) return false;
  for (const field in b) if (a[field] === undefined && b[field] !== undefined) return false;
  return true;
}

export const changedAt = ({ updatedAt }: { updatedAt?: string }) => (updatedAt ? Date.parse(updatedAt) : -Infinity);

export const laterEdit = <Item extends { updatedAt?: string }>(held: Item, offered: Item) =>
  changedAt(offered) > changedAt(held) ? offered : held;

export const union = <Item>(...lists: (readonly Item[])[]) => [...new Set(lists.flat())];

export function* indexByKey<Name extends ListName>(name: Name, records: readonly RecordOf<Name>[]) {
  const index = new Map<string, RecordOf<Name>>();
  yield* eachInSteps(records, (record) => index.set(recordKey(name, record), record));
  return index;
}

export interface ListChanges<Item> {
  added: Item[];
  updated: { before: Item; after: Item }[];
  removed: Item[];
}

/** All that differs between two states of a diary. The preview shows it, a restore writes it, and Undo reverses it. */
export type Changes = { [Name in ListName]: ListChanges<RecordOf<Name>> } & {
  profile: { before: Profile | null; after: Profile | null };
};

export function* changesBetween(from: Holdings, to: Holdings, onProgress?: OnProgress): Steps<Changes> {
  const count = countUpTo(to, onProgress);
  const lists: Partial<Record<ListName, ListChanges<RecordOf<ListName>>>> = {};
  for (const name of LIST_NAMES) {
    const left = yield* indexByKey(name, from[name]);
    const { added, updated }: ListChanges<RecordOf<ListName>> = { added: [], updated: [], removed: [] };
    function compare(after: RecordOf<ListName>) {
      const key = recordKey(name, after);
      const before = left.get(key);
      if (!before) added.push(after);
      else if (!isSame(before, after)) updated.push({ before, after });
      left.delete(key);
    }
    yield* eachInSteps<RecordOf<ListName>>(to[name], compare, count);
    lists[name] = { added, updated, removed: [...left.values()] };
  }
  return { ...lists, profile: { before: from.profile, after: to.profile } } as Changes;
}

const withoutBookkeeping = (record: object) => ({ ...record, updatedAt: undefined, sameAs: undefined });
const isHidden = (record: object) => "removed" in record && record.removed === true;

/** A list's changes as the person sees them: a tag that is hidden is removed, and a mere new date is no change. */
export function visibleChanges<Item extends object>({ added, updated, removed }: ListChanges<Item>): ListChanges<Item> {
  const turned = (to: boolean) =>
    updated.filter(({ before, after }) => isHidden(before) !== to && isHidden(after) === to).map(({ after }) => after);
  return {
    added: added.concat(turned(false)),
    updated: updated.filter(
      ({ before, after }) =>
        isHidden(before) === isHidden(after) && !isSame(withoutBookkeeping(before), withoutBookkeeping(after)),
    ),
    removed: removed.concat(turned(true)),
  };
}

/** What the person knows each part of the profile as. */
const SETTINGS = {
  id: null,
  disclaimerAcceptedAt: null,
  homeLat: "home",
  homeLon: "home",
  homeName: "home",
  pastHomes: "pastHomes",
  sensitivities: "sensitivities",
  language: "language",
  units: "units",
  briefTime: "notifications",
  notifyBrief: "notifications",
  notifyInsights: "notifications",
  notifyReminder: "notifications",
  reminderTime: "notifications",
  restUntil: "notifications",
  diaryInBriefs: "diaryInBriefs",
  extraSymptoms: "extraSymptoms",
  tagTest: "tagTests",
  pastTagTests: "tagTests",
  leftOutTags: "leftOutTags",
} as const satisfies Record<keyof Profile, string | null>;

export function changedSettings({ before, after }: Changes["profile"]) {
  const fields = (Object.keys(SETTINGS) as (keyof Profile)[]).filter(
    (field) => !isSame(before?.[field], after?.[field]),
  );
  return union(fields.flatMap((field) => SETTINGS[field] ?? []));
}

export const isEmpty = ({ added, updated, removed }: ListChanges<unknown>) =>
  added.length + updated.length + removed.length === 0;

export const changesNothing = (changes: Changes) =>
  changedSettings(changes.profile).length === 0 &&
  LIST_NAMES.every((name) => isEmpty(visibleChanges<RecordOf<ListName>>(changes[name])));
