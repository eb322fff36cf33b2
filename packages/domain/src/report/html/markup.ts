/** HTML that is safe to place in a page as it is. */
export interface Markup {
  html: string;
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

function write(content: Content): string {
  if (typeof content === "string") return content.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? "");
  if (typeof content === "number") return String(Math.round(content * 100) / 100);
  if (!content) return "";
  return "html" in content ? content.html : content.map(write).join("");
}

/** A template whose every string is escaped, so that a note or a tag can only ever be text. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Markup {
  let html = parts[0] ?? "";
  for (let index = 0; index < values.length; index++) html += write(values[index]) + parts[index + 1];
  return { html };
}
