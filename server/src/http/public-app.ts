import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import { addPrivacyPolicy } from "../policy";
import type { Settings } from "../settings";
import { addFallback, createBaseApp } from "./base-app";
import { cacheHook } from "./caching";
import { rateLimitOf } from "./rate-limits";
import { addContractRoutes, type Services } from "./routes";

interface Options {
  settings: Settings;
  webRoot?: string | undefined;
  log: (message: string) => void;
  checkHealth: () => Promise<unknown>;
}

/** Five days of conditions fit in two packets, so compressing them would only cost time. */
const COMPRESS_FROM_BYTES = 2800;

/** The API as the world meets it, with limits, compression, cache headers and a log that holds nothing personal. */
export async function createPublicApp(services: Services, { settings, webRoot, log, checkHealth }: Options) {
  const app = await createBaseApp({
    log,
    checkHealth,
    corsOrigins: settings.corsOrigins,
    bodyLimit: settings.bodyLimitBytes,
    trustProxy: settings.trustedProxies,
    requestTimeout: 30_000,
  });
  await app.register(rateLimit, { global: false });
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  if (settings.logRequests) {
    app.addHook("onResponse", async ({ method, routeOptions }, reply) => {
      log(`${method} ${routeOptions.url ?? "*"} ${reply.statusCode} ${reply.elapsedTime.toFixed(1)} ms`);
    });
  }

  await addContractRoutes(app, services, (operation) => ({
    config: { rateLimit: rateLimitOf(operation, settings) },
    onSend: cacheHook(operation),
  }));
  addPrivacyPolicy(app, settings);
  await addFallback(app, webRoot);
  return app;
}
