import type { Tag } from "./records";
import { characterCount } from "./text";
import { DEFAULT_TAGS, type DefaultTag, isOneOf, LIMITS, type Sensitivity } from "./vocabulary";

// Zero-width characters, direction marks, fillers, controls and the blank Braille cell.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;
// These shape emoji and some scripts.
const JOINING = /\u200c|\u200d|\ufe0f/;

const singleSpaced = (text: string) => text.replace(/\s+/g, " ").trim();

/** Labels that look the same have the same key, and are one tag: "cat" and " Cat ". */
export const labelKey = (label: string) =>
  singleSpaced(singleSpaced(label.normalize("NFKC")).replace(INVISIBLE, "")).toLowerCase();

/** A typed name as it is stored. One with nothing to see is empty. */
export function tidyLabel(label: string) {
  const visible = singleSpaced(label.normalize("NFC")).replace(INVISIBLE, (mark) => (JOINING.test(mark) ? mark : ""));
  return labelKey(label) ? singleSpaced(visible) : "";
}

/** The code of a default tag that still has its default name; null for the person's own. */
export const defaultCodeOf = ({ id, isDefault }: Tag): DefaultTag | null =>
  isDefault && isOneOf(DEFAULT_TAGS, id) ? id : null;

function tagName(tag: Tag, translate: (code: DefaultTag) => string) {
  const code = defaultCodeOf(tag);
  return code ? translate(code) : tag.label;
}

/**
 * Every tag's name, by id. A restore, or a default that is newer than the diary, can bring an own tag together with a
 * default of the same name, which is then marked.
 */
export function tagNames(tags: readonly Tag[], translate: (code: DefaultTag) => string) {
  const own = new Set(tags.filter((tag) => !defaultCodeOf(tag)).map(({ label }) => labelKey(label)));
  return new Map(
    tags.map((tag) => {
      const name = tagName(tag, translate);
      return [tag.id, defaultCodeOf(tag) && own.has(labelKey(name)) ? `${name} (2)` : name];
    }),
  );
}

export function labelProblem(label: string, limit: number = LIMITS.tagLength): "empty" | "tooLong" | null {
  const length = characterCount(tidyLabel(label));
  if (length === 0) return "empty";
  return length > limit ? "tooLong" : null;
}

const OUTDOOR_TAGS: DefaultTag[] = ["outdoors", "pets", "openWindow"];
const SUITED_TAGS: Record<Sensitivity, DefaultTag[]> = {
  tree: OUTDOOR_TAGS,
  grass: OUTDOOR_TAGS,
  weed: OUTDOOR_TAGS,
  mould: ["dampRoom", "outdoors"],
  dustMite: ["bedding", "dampRoom", "sleepingAway", "dust", "cleaning"],
};

/** The most used first. Among equals the person's own lead, then the defaults that suit their sensitivities. */
export function orderTags<Item extends Tag>(
  tags: readonly Item[],
  uses: Readonly<Record<string, number>>,
  sensitivities: readonly Sensitivity[],
) {
  function rank(tag: Tag) {
    const code = defaultCodeOf(tag);
    if (!code) return -1;
    const places = sensitivities.map((type) => SUITED_TAGS[type].indexOf(code)).filter((place) => place >= 0);
    return Math.min(DEFAULT_TAGS.length, ...places);
  }
  return [...tags].sort((a, b) => (uses[b.id] ?? 0) - (uses[a.id] ?? 0) || rank(a) - rank(b));
}
