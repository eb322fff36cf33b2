export const meanOf = (values: readonly number[]) =>
  values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;

export const recordOf = <Key extends PropertyKey, Value>(keys: readonly Key[], valueOf: (key: Key) => Value) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const chunksOf = <Item>(items: readonly Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Splits a list wherever `continues` is false of two neighbours. */
export function runsOf<Item>(items: readonly Item[], continues: (before: Item, item: Item) => boolean) {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    const before = run?.at(-1);
    if (run && before !== undefined && continues(before, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** The first few, and an ellipsis for the rest. */
export const someOf = (names: readonly string[], most: number) =>
  names.length > most ? [...names.slice(0, most), "…"] : names;
