import { type Query, type QueryClient, queryOptions } from "@tanstack/react-query";
import type { Database, Table } from "./connection";

/** Reads of the diary work offline and never age; they are read again when one of their tables changes. */
export const localRead = (tables: Table[]) =>
  ({ networkMode: "always", staleTime: Infinity, retry: false, meta: { tables } }) as const;

export function localQuery<Data>(tables: Table[], key: unknown[], read: () => Promise<Data>) {
  return queryOptions({ ...localRead(tables), queryKey: ["diary", ...key], queryFn: read });
}

/** Only answers from the backend go into the offline cache; the diary stays in its database. */
export const isRemote = ({ queryKey }: Pick<Query, "queryKey">) => queryKey[0] === "remote";

/** What nothing shows is dropped once it is outdated, so that no screen opens on values from before a change. */
export function refreshOnChange(db: Database, client: QueryClient) {
  return db.onChange((changed) => {
    const predicate = ({ meta }: Query) =>
      (meta?.tables as Table[] | undefined)?.some((table) => changed.has(table)) ?? false;
    const dropUnshown = () => client.removeQueries({ predicate, type: "inactive" });
    dropUnshown();
    // A first read that is under way would otherwise be kept, with what it saw before the change.
    void client.cancelQueries({ predicate }).then(() => {
      // A sheet that closes on its own save has gone by now.
      dropUnshown();
      return client.invalidateQueries({ predicate });
    });
  });
}
