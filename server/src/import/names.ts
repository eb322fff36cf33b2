/** A name's words, without case, accents or punctuation. */
export const wordsOf = (name: string) =>
  name
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/** The form in which names are compared: `Temp max (C)` and `tempMaxC` are the same. */
export const fold = (name: string) => wordsOf(name).join("");

/** Turns lists of spellings, such as `{ lat: "lat latitude" }`, into a map from spelling to meaning. */
export const bySpelling = <Meaning extends string>(lists: Record<Meaning, string>) =>
  new Map(
    (Object.entries(lists) as [Meaning, string][]).flatMap(([meaning, list]) =>
      list.split(" ").map((spelling) => [spelling, meaning] as const),
    ),
  );
