import { dayNumber } from "@allergy-diary/domain";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readSettings, startServer } from "../../src";
import { cellAt, openStore, rankOf } from "../../src/store";

/** A server on a free port, with an empty data folder. */
export async function runningServer(variables = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "server-"));
  const settings = readSettings({ PORT: "0", DATA_DIR: dataDir, ...variables });
  const log = [];
  const server = await startServer(settings, { log: (message) => log.push(message) });
  const send = (path, options) => fetch(server.url + path, options);
  return {
    settings,
    url: server.url,
    log,
    send,
    get: async (path) => (await send(path)).json(),
    /** Stores the same values for each of the days, as an import would. */
    async load(point, days, values, { measured = false } = {}) {
      const store = await openStore(settings);
      const ranks = Object.keys(values).map(() => rankOf({ measured, wholeDay: true, distanceKm: 0 }));
      const rows = days.map((day) => ({
        cell: cellAt(point),
        day: dayNumber(day),
        values: Object.values(values),
        ranks,
      }));
      await store.write(Object.keys(values), rows).finally(store.close);
    },
    async close() {
      await server.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
