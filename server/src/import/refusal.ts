/** Something wrong with a file or an option, told in words that let the operator fix it. */
export class Refusal extends Error {}

/** Something wrong with one row, which can be left out. */
export class BadRow extends Refusal {}

/** The exit status of a command that refused its input. Any other failure may pass, and is worth another try. */
export const REFUSED = 1;

/** A file's own text inside a message: short, and without control characters that a terminal would obey. */
export const quoted = (text: string) => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);

export const listed = (names: readonly string[]) => [...new Set(names)].map(quoted).join(", ");

const FAULTS_NAMED = 20;

/** The rows or values that are left out. A few are slips; many mean that the file is misunderstood. */
export class Faults {
  private readonly named: string[] = [];
  count = 0;

  add(describe: () => string) {
    if (this.count++ < FAULTS_NAMED) this.named.push(describe());
  }

  /** Notes that name them, or a refusal if they are too many of `total`. */
  settle(total: number) {
    const { count, named } = this;
    if (count > 0 && (2 * count >= total || count > Math.max(3, total / 50))) {
      throw new Refusal(`${named[0]}${count > 1 ? ` ${count} of ${Math.max(count, total)} have such faults.` : ""}`);
    }
    const notes = named.map((fault) => `Left out: ${fault}`);
    return count > named.length ? [...notes, `Left out: ${count - named.length} more.`] : notes;
  }
}
