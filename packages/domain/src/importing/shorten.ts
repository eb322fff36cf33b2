/** At most `limit` characters, the last an ellipsis where some were cut. */
export function shorten(text: string, limit: number) {
  if (text.length <= limit) return text;
  const characters = [...text.slice(0, 2 * limit + 2)];
  return characters.length <= limit ? text : `${characters.slice(0, limit - 1).join("")}…`;
}
