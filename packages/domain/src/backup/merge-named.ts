import type { Course, Medicine, Remedy, Tag } from "../records";
import { defaultCodeOf, labelKey } from "../tags";
import { isSame, laterEdit, union } from "./changes";

export type IdMap = ReadonlyMap<string, string>;

interface Named {
  id: string;
  updatedAt?: string;
  sameAs?: string[];
}

interface Naming<Item> {
  /** Records with the same key are one and the same to the person. */
  keyOf: (item: Item) => string;
  /** Which of two states of one record holds. */
  later: (held: Item, offered: Item) => Item;
  /** What a record takes from a namesake that was made elsewhere. */
  join?: (held: Item, offered: Item) => Partial<Item>;
}

export const isAsInstalled = (tag: Tag) => tag.isDefault && !tag.removed && !tag.updatedAt;

export const tagNaming = (isVersion1 = false): Naming<Tag> => ({
  // A default tag's label is only its English name, so it is never the namesake of a person's own.
  keyOf: (tag) => (defaultCodeOf(tag) ? `default ${tag.id}` : `own ${labelKey(tag.label)}`),
  later(held, offered) {
    // Version 1 did not date a change. Any change is later than none, and its database is later than its files.
    if (isAsInstalled(held)) return isSame(held, offered) ? held : offered;
    return !held.updatedAt && isVersion1 ? held : laterEdit(held, offered);
  },
});

/** Every day that either list covers, as courses that do not overlap. */
function joinCourses(held: Course[], offered: Course[]) {
  const joined: Course[] = [];
  for (const course of [...held, ...offered].sort((a, b) => (a.from ?? "").localeCompare(b.from ?? ""))) {
    const last = joined.at(-1);
    if (!last || (last.until !== null && (course.from ?? "") > last.until)) joined.push({ ...course });
    else if (last.until !== null && (course.until === null || course.until > last.until)) last.until = course.until;
  }
  return joined;
}

export const MEDICINE_NAMING: Naming<Medicine> = {
  keyOf: ({ name }) => labelKey(name),
  later: laterEdit,
  join: (held, offered) => ({ courses: joinCourses(held.courses, offered.courses) }),
};

export const REMEDY_NAMING: Naming<Remedy> = {
  keyOf: ({ from, label }) => `${from} ${labelKey(label)}`,
  later: laterEdit,
  join: (held, offered) => ({ until: held.until ?? offered.until }),
};

export interface Matching {
  /** The ids here that the file may use for something else. */
  guarded: ReadonlySet<string>;
  /** An import changes nothing that is here. */
  onlyAdds: boolean;
  /** Records that an earlier restore merged without noting it. */
  inferred?: IdMap;
}

function knownAs<Item extends Named>(item: Item, ids: string[]): Item {
  const sameAs = union(item.sameAs ?? [], ids).filter((id) => id !== item.id);
  return sameAs.length > 0 ? { ...item, sameAs } : item;
}

/**
 * A record is matched by its id, where the later change wins, and otherwise by its name, where the one here stays and
 * remembers the other id. `idOf` gives the id here of each id that the file may use.
 */
export function mergeNamed<Item extends Named>(
  { keyOf, later, join }: Naming<Item>,
  here: readonly Item[],
  incoming: readonly Item[],
  { guarded, onlyAdds, inferred }: Matching,
) {
  const held = new Map(here.map((item) => [item.id, item]));
  const merged = new Map(held);
  const owners = new Map([...here.flatMap((item) => (item.sameAs ?? []).map((id) => [id, item] as const)), ...held]);
  const idOf = new Map([...owners].filter(([id]) => !guarded.has(id)).map(([id, owner]) => [id, owner.id]));

  /** Where its id stands for something else here, it gets another, which is the same on every restore. */
  function apart(item: Item): Item {
    const id = `${item.id}~${keyOf(item)}`;
    const rival = guarded.has(item.id) ? held.get(item.id) : undefined;
    const wasSetApart = owners.has(id) && !incoming.some((other) => other.id === id);
    return wasSetApart || (rival && keyOf(rival) !== keyOf(item)) ? { ...item, id } : item;
  }

  function ownerOf({ id, sameAs = [] }: Item) {
    const otherId = sameAs.find((other) => held.has(other) && !guarded.has(other)) ?? inferred?.get(id);
    return owners.get(id) ?? (otherId ? held.get(otherId) : undefined);
  }

  function asOne(current: Item, offered: Item): Item {
    if (onlyAdds) return knownAs(current, [offered.id]);
    const { updatedAt } = laterEdit(current, offered);
    return knownAs({ ...current, ...join?.(current, offered), ...(updatedAt && { updatedAt }) }, [offered.id]);
  }

  const unmatched: [fileId: string, Item][] = [];
  const changedBy = new Map<string, string>();
  for (const listed of incoming) {
    const item = apart(listed);
    const current = merged.get(ownerOf(item)?.id ?? "");
    if (!current) {
      unmatched.push([listed.id, item]);
      continue;
    }
    const { id, sameAs = [] } = current;
    const winner = onlyAdds || guarded.has(item.id) ? asOne(current, item) : later(current, { ...item, id });
    merged.set(id, knownAs(winner, [...sameAs, item.id]));
    idOf.set(listed.id, id);
    if (keyOf(winner) !== keyOf(current)) changedBy.set(id, listed.id);
  }

  const namesakeOf = (item: Item) => {
    const key = keyOf(item);
    return [...merged.values()].find((other) => other.id !== item.id && keyOf(other) === key);
  };

  /** A new name that another record here has already is not taken. That can leave a further name occupied. */
  function withdrawClashes() {
    for (const [id, fileId] of changedBy) {
      const [before, after] = [held.get(id), merged.get(id)];
      const namesake = after && namesakeOf(after);
      if (!before || !namesake) continue;
      merged.set(id, before);
      changedBy.delete(id);
      idOf.set(fileId, namesake.id);
      return withdrawClashes();
    }
  }
  withdrawClashes();

  const idByKey = new Map([...merged.values()].map((item) => [keyOf(item), item.id]));
  const added = new Set<string>();
  for (const [fileId, item] of unmatched) {
    const namesake = merged.get(idByKey.get(keyOf(item)) ?? item.id);
    const kept = namesake ? asOne(namesake, item) : item;
    if (!namesake) added.add(item.id);
    merged.set(kept.id, kept);
    idByKey.set(keyOf(kept), kept.id);
    idOf.set(fileId, kept.id);
  }
  return { records: [...merged.values()], added, idOf };
}

export const translate = (ids: readonly string[], idOf: IdMap) => union(ids.flatMap((id) => idOf.get(id) ?? []));
