import type { Entry, Tag } from "../records";
import { labelKey } from "../tags";

interface TagMerge {
  /** Tags to add or replace. */
  changed: Tag[];
  /** Tags whose id means something else here, under new ids. One is needed only if a restored entry names it. */
  displaced: Tag[];
  /** The id here of each tag id that the file's entries may name. */
  idOf: Map<string, string>;
}

/** Tags merge by label. An id alone proves nothing: two files may each call a different tag `t1`. */
export function mergeTags(
  here: { tags: readonly Tag[]; entries: readonly Entry[] },
  incoming: readonly Tag[],
  newId: () => string,
): TagMerge {
  const inUse = new Set(here.entries.flatMap(({ triggerTags }) => triggerTags));
  const incomingIds = new Set(incoming.map(({ id }) => id));
  // A default tag as it was installed gives way, so that having renamed or removed it survives a move to a new phone.
  const givesWay = (tag: Tag) => tag.isDefault && !tag.removed && !inUse.has(tag.id) && incomingIds.has(tag.id);
  const staying = here.tags.filter((tag) => !givesWay(tag));

  const takenIds = new Set(staying.map(({ id }) => id));
  const labelOf = new Map(staying.map(({ id, label }) => [id, labelKey(label)]));
  const idByLabel = new Map(staying.map(({ id, label }) => [labelKey(label), id]));
  const merge: TagMerge = { changed: [], displaced: [], idOf: new Map(here.tags.map(({ id }) => [id, id])) };

  for (const tag of incoming) {
    const key = labelKey(tag.label);
    let id = labelOf.get(tag.id) === key ? tag.id : idByLabel.get(key);
    if (id === undefined) {
      id = takenIds.has(tag.id) ? newId() : tag.id;
      if (id === tag.id) merge.changed.push(tag);
      else merge.displaced.push({ ...tag, id, isDefault: false });
      takenIds.add(id);
      idByLabel.set(key, id);
    }
    merge.idOf.set(tag.id, id);
  }
  return merge;
}
