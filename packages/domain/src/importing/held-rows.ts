import { type Day, dayOf } from "../calendar";
import type { Entry } from "../records";
import { eachRow } from "./table";

type Logged = Pick<Entry, "id" | "loggedAt" | "severity">;

export const minuteOf = ({ loggedAt }: Pick<Entry, "loggedAt">) => loggedAt.slice(0, 16);

const KEYS: ((item: Logged) => string)[] = [({ id }) => id, (item) => minuteOf(item) + item.severity, minuteOf];

function* groupBy(entries: readonly Entry[], keyOf: (entry: Entry) => string) {
  const groups = new Map<string, Entry[]>();
  yield* eachRow(entries, (entry) => groups.get(keyOf(entry))?.push(entry) ?? groups.set(keyOf(entry), [entry]));
  return groups;
}

/**
 * Parts the rows that are new from those that the diary has, with the `same` severity or a `different` one. An entry
 * stands for the row that it came from, or for one of its minute. A logged day stands for every row without a time.
 */
export function* matchRows<Row extends Logged & { hasTime: boolean }>(rows: Row[], here: readonly Entry[]) {
  const [same, different]: [Row[], Row[]] = [[], []];
  let [fresh, unmatched] = [rows, here];
  function* part(heldFor: (row: Row) => Entry[] | undefined) {
    const left: Row[] = [];
    yield* eachRow(fresh, (row) => {
      const held = heldFor(row);
      (!held?.length ? left : held.some(({ severity }) => severity === row.severity) ? same : different).push(row);
    });
    fresh = left;
  }

  for (const keyOf of KEYS) {
    const groups = yield* groupBy(unmatched, keyOf);
    if (groups.size === 0) break;
    yield* part((row) => groups.get(keyOf(row))?.splice(-1));
    unmatched = [...groups.values()].flat();
  }
  const days: Map<Day, Entry[]> = yield* groupBy(here, ({ loggedAt }) => dayOf(loggedAt));
  yield* part((row) => (row.hasTime ? undefined : days.get(dayOf(row.loggedAt))));
  return { fresh, same, different };
}
