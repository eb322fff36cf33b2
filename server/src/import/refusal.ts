/** Something wrong with a file or an option, told in words that let the operator fix it. */
export class Refusal extends Error {}

/** The exit status of a command that refused its input. Any other failure may pass, and is worth another try. */
export const REFUSED = 1;

/** A file's own text inside a message: short, and without control characters that a terminal would obey. */
export const quoted = (text: string) => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);

export const listed = (names: readonly string[]) => [...new Set(names)].map(quoted).join(", ");
