export const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The records that are new, or that `combine` changes. It returns what is held already to leave that alone. */
export function changesBy<Item>(
  keyOf: (item: Item) => string,
  here: readonly Item[],
  incoming: readonly Item[],
  combine: (held: Item, offered: Item) => Item = (held) => held,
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

export const byId = ({ id }: { id: string }) => id;

const changedAt = ({ updatedAt }: { updatedAt?: string }) => (updatedAt ? Date.parse(updatedAt) : -Infinity);

export const laterEdit = <Item extends { updatedAt?: string }>(held: Item, offered: Item) =>
  changedAt(offered) > changedAt(held) ? offered : held;
