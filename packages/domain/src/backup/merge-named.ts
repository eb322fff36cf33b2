import type { Medicine, Remedy, Tag } from "../records";
import { defaultCodeOf, labelKey } from "../tags";
import { byId, changesBy, isSame, laterEdit } from "./changes";

interface Naming<Item> {
  /** Records with the same key are one and the same to the person. */
  keyOf: (item: Item) => string;
  later: (held: Item, offered: Item) => Item;
}

const isAsInstalled = (tag: Tag) => tag.isDefault && !tag.removed && !tag.updatedAt;

export const TAG_NAMING: Naming<Tag> = {
  // A default tag's label is only its English name, so it is never the namesake of a person's own.
  keyOf: (tag) => (defaultCodeOf(tag) ? `default ${tag.id}` : `own ${labelKey(tag.label)}`),
  // Version 1 did not date a change, but any change is later than none.
  later: (held, offered) => (isAsInstalled(held) && !isSame(held, offered) ? offered : laterEdit(held, offered)),
};

export const MEDICINE_NAMING: Naming<Medicine> = { keyOf: ({ name }) => labelKey(name), later: laterEdit };

export const REMEDY_NAMING: Naming<Remedy> = {
  keyOf: ({ from, label }) => `${from} ${labelKey(label)}`,
  later: laterEdit,
};

/**
 * A record is matched by its id, where the later change wins, and otherwise by its name, where
 * the one here stays. `idOf` gives the id here of each id that the file may use.
 */
export function mergeNamed<Item extends { id: string }>(
  { keyOf, later }: Naming<Item>,
  here: readonly Item[],
  incoming: readonly Item[],
) {
  const held = new Map(here.map((item) => [item.id, item]));
  const idOf = new Map(here.map(({ id }) => [id, id]));
  const known = incoming.filter(({ id }) => held.has(id));
  const updated = new Map(changesBy(byId, here, known, later).map((item) => [item.id, item]));
  const merged = () => here.map((item) => updated.get(item.id) ?? item);

  /** A new name that another record here has already is not taken. That can leave a further name occupied. */
  function withdrawClashes() {
    for (const [id, item] of updated) {
      const key = keyOf(item);
      const namesake = merged().find((other) => other.id !== id && keyOf(other) === key);
      if (!namesake || keyOf(held.get(id) ?? item) === key) continue;
      updated.delete(id);
      idOf.set(id, namesake.id);
      return withdrawClashes();
    }
  }
  withdrawClashes();

  const idByKey = new Map(merged().map((item) => [keyOf(item), item.id]));
  const added: Item[] = [];
  for (const item of incoming) {
    if (idOf.has(item.id)) continue;
    const key = keyOf(item);
    const id = idByKey.get(key) ?? item.id;
    if (id === item.id) added.push(item);
    idByKey.set(key, id);
    idOf.set(item.id, id);
  }
  return { updated: [...updated.values()], added, idOf };
}
