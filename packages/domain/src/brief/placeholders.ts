import type { Tag } from "../records";
import { defaultCodeOf } from "../tags";
import { characterCount } from "../text";
import { LIMITS } from "../vocabulary";

export const PLACEHOLDER = /own:\d{1,4}/g;

export const isPlaceholder = (text: string) => text.match(PLACEHOLDER)?.[0] === text;

/**
 * Names tags for one request: a default tag by its code, and the person's own as `own:1`, `own:2` and so on. They are
 * numbered as they are met, so a number is no lasting id and does not tell how many tags there are.
 */
export function disguiseTags(tags: readonly Tag[]) {
  const byId = new Map(tags.map((tag) => [tag.id, tag]));
  const placeholders = new Map<string, string>();
  const labels = new Map<string, string>();

  function nameOf(tagId: string): string | null {
    const tag = byId.get(tagId);
    if (!tag) return null;
    const known = defaultCodeOf(tag) ?? placeholders.get(tagId);
    if (known) return known;
    const placeholder = `own:${placeholders.size + 1}`;
    placeholders.set(tagId, placeholder);
    labels.set(placeholder, tag.label);
    return placeholder;
  }
  return { nameOf, labels };
}

/** Puts the labels back. If they make the text too long, its last sentences are left out. */
export function fillPlaceholders(text: string, labels: ReadonlyMap<string, string>) {
  let filled = "";
  for (const sentence of text.match(/[^]+?(?:[.!?]\s+|$)/g) ?? []) {
    const longer = filled + sentence.replace(PLACEHOLDER, (placeholder) => labels.get(placeholder) ?? "…");
    if (filled && characterCount(longer.trimEnd()) > LIMITS.briefLength) break;
    filled = longer;
  }
  return [...filled.trimEnd()].slice(0, LIMITS.briefLength).join("");
}
