const LINE_MARKUP = /<(br ?\/?|\/(p|div|li))>/gi;
const STYLE_MARKUP = /<\/?(b|i|u|s|p|em|strong|strike|span|font|div|ul|ol|li)( [\w-]+=[^<>]*)?>/gi;
const ENTITIES: Record<string, string> = { nbsp: " ", amp: "&", lt: "<", gt: ">", quot: '"', "#39": "'" };

/** Without the formatting that some apps write into a note. "Slept <5 hours" is none. */
export const plainNote = (note: string) =>
  note
    .replace(/\r\n?/g, "\n")
    .replace(LINE_MARKUP, "\n")
    .replace(STYLE_MARKUP, "")
    .replace(/&(#?\w+);/g, (entity, name: string) => (Object.hasOwn(ENTITIES, name) && ENTITIES[name]) || entity)
    .trim();
