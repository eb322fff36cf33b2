import type { Tag } from "./records";
import { characterCount } from "./text";
import { DEFAULT_TAGS, type DefaultTag, isOneOf, LIMITS } from "./vocabulary";

export const tidyLabel = (label: string) => label.normalize("NFC").replace(/\s+/g, " ").trim();

/** Labels with the same key are one tag: "cat" and " Cat ". */
export const labelKey = (label: string) => tidyLabel(label).toLowerCase();

/** The code of a default tag that still has its default name; null for the person's own. */
export const defaultCodeOf = ({ id, isDefault }: Tag): DefaultTag | null =>
  isDefault && isOneOf(DEFAULT_TAGS, id) ? id : null;

export function tagName(tag: Tag, translate: (code: DefaultTag) => string) {
  const code = defaultCodeOf(tag);
  return code ? translate(code) : tag.label;
}

export function labelProblem(label: string): "empty" | "tooLong" | null {
  const length = characterCount(tidyLabel(label));
  if (length === 0) return "empty";
  return length > LIMITS.tagLength ? "tooLong" : null;
}
