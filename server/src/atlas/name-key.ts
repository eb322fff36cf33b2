const LETTERS: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ı: "i" };
const SHORT_FORMS = new Map([
  ["saint", "st"],
  ["sankt", "st"],
  ["sainte", "ste"],
  ["fort", "ft"],
  ["mount", "mt"],
]);

/** A name's words without case, accents or punctuation. */
export const wordsOf = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ`]/gu, "")
    .replace(/[ßæœøłđðþı]/g, (letter) => LETTERS[letter] ?? letter)
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** What names are stored and looked up by. The last word stays whole, since it may be half typed. */
export const keyOf = (words: readonly string[]) =>
  words.map((word, at) => (at < words.length - 1 ? (SHORT_FORMS.get(word) ?? word) : word)).join(" ");
