import { ensureAtlas, openAtlas } from "./atlas";
import { createBriefService } from "./briefs";
import type { Services } from "./http";
import { drain } from "./http/drain";
import { createPublicApp } from "./http/public-app";
import { startInbox } from "./import";
import { cellsIn } from "./services/cells";
import { conditionsAt } from "./services/conditions";
import { seasonOf } from "./services/season";
import type { Settings } from "./settings";
import { openStore } from "./store";

export interface ServerOptions {
  /** A browser build to serve beside the API. */
  webRoot?: string | undefined;
  log?: (message: string) => void;
  now?: () => Date;
}

export async function startServer(settings: Settings, options: ServerOptions = {}) {
  const { webRoot, log = console.log, now = () => new Date() } = options;
  await ensureAtlas(log);
  const sources = { atlas: openAtlas(), store: await openStore(settings), now };
  const briefs = createBriefService({ ...settings, report: log });
  const services: Services = {
    conditions: (point, days, start) => conditionsAt(sources, point, days, start),
    cells: (box, date) => cellsIn(sources, box, date),
    search: sources.atlas.search,
    season: (providerId) => seasonOf(sources, providerId),
    brief: (request, hungUp) => briefs.write(request, hungUp),
  };

  const app = await createPublicApp(services, { settings, webRoot, log, checkHealth: sources.store.check });
  app.addHook("onClose", () => Promise.all([briefs.close(), sources.store.close(), sources.atlas.close()]));
  const url = await app.listen({ port: settings.port, host: settings.host });
  const env = { DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl };
  const inbox = startInbox({ folder: settings.inboxDir, env, log });
  return { url, close: async () => void (await Promise.all([inbox.stop(), drain(app)])) };
}
