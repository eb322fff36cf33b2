import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Day } from "../calendar";
import type { Lists } from "../record-kinds";
import { type Medicine, medicineSchema, type Remedy, type Tag } from "../records";
import { tagNamer, type Wording } from "../report/wording";
import { labelKey, tidyLabel } from "../tags";
import { DEFAULT_TAGS, LIMITS, type MedicineKind } from "../vocabulary";
import { shorten } from "./shorten";

/** The same in every import, and without the name, which the person may later change to hide it. */
const idFor = (...parts: string[]) => `csv-${bytesToHex(sha256(utf8ToBytes(parts.join(" ")))).slice(0, 16)}`;

/** Finds the record of each name, or makes one. `used` holds them all, in the order of their first use. */
function register<Item extends { id: string }>(known: [name: string, Item][], limit: number) {
  const byKey = new Map(known.map(([name, item]) => [labelKey(name), item]));
  const byName = new Map<string, Item | null>();
  const used = new Set<Item>();
  function idOf(name: string, make: (label: string, key: string) => Item) {
    let item = byName.get(name);
    if (item === undefined) {
      const label = shorten(tidyLabel(name), limit);
      const key = labelKey(label);
      item = label ? (byKey.get(key) ?? make(label, key)) : null;
      byName.set(name, item);
      if (item) used.add(item);
      if (item) byKey.set(key, item);
    }
    return item ? [item.id] : [];
  }
  return { idOf, used };
}

const ownTag = (label: string, key: string): Tag => ({
  id: idFor("tag", key),
  label,
  isDefault: false,
  removed: false,
});

/** A name stands for the tag that is called so here. `names` are all that the file uses. */
export function tagRegister(here: Lists["tags"], names: ReadonlySet<string>, wording: Wording) {
  const defaultName = (code: string) => wording.t(`common:defaultTag.${code}`);
  const defaults = DEFAULT_TAGS.filter((code) => !here.some(({ id }) => id === code)).map((id): Tag => ({
    id,
    label: defaultName(id),
    isDefault: true,
    removed: false,
  }));
  // An export marks a default with "(2)" where the person has a tag of the same name.
  const namesakes = DEFAULT_TAGS.map(defaultName).filter((name) => names.has(`${name} (2)`));
  const tags = [...namesakes.map((name) => ownTag(name, labelKey(name))), ...defaults, ...here];
  const nameOf = tagNamer(wording, tags);
  const { idOf, used } = register(
    tags.map((tag) => [nameOf(tag), tag]),
    LIMITS.tagLength,
  );
  for (const name of namesakes) idOf(name, ownTag);
  return { used, idOf: (name: string) => idOf(name, ownTag) };
}

export function medicineRegister(here: Lists["medicines"]) {
  const { idOf, used } = register<Medicine>(
    here.map((medicine) => [medicine.name, medicine]),
    LIMITS.medicineLength,
  );
  const idOfMedicine = ({ name, kind }: { name: string; kind: MedicineKind }) =>
    idOf(name, (label, key) => medicineSchema.parse({ id: idFor("medicine", key), name: label, kind }));
  return { used, idOf: idOfMedicine };
}

/**
 * An export names the remedies in use on each day. Each unbroken run of logged days becomes one remedy, which goes on
 * if it reaches the last of them.
 */
export function remediesOf(days: [day: Day, names: string[]][]) {
  const remedies: Remedy[] = [];
  function start(name: string, from: Day) {
    const label = shorten(tidyLabel(name), LIMITS.remedyLength);
    const remedy: Remedy = { id: idFor("remedy", from, labelKey(label)), label, from, until: null };
    if (label) remedies.push(remedy);
    return remedy;
  }
  let [running, before] = [new Map<string, Remedy>(), ""];
  for (const [day, names] of days) {
    const today = new Map<string, Remedy>();
    for (const name of names) {
      const remedy = today.get(name) ?? running.get(name) ?? start(name, day);
      today.set(name, remedy);
    }
    for (const [name, remedy] of running) if (!today.has(name)) remedy.until = before;
    [running, before] = [today, day];
  }
  return remedies;
}
