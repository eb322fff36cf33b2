import { addFallback, createBaseApp } from "./http";
import type { Settings } from "./settings";

export async function startServer(settings: Settings, { webRoot }: { webRoot?: string } = {}) {
  const app = await createBaseApp({ corsOrigins: settings.corsOrigins });
  await addFallback(app, webRoot);
  const url = await app.listen({ port: settings.port, host: settings.host });
  return { url, close: () => app.close() };
}
