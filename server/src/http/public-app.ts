import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import type { FastifyRequest, RouteOptions } from "fastify";
import type { Settings } from "../settings";
import { addFallback, createBaseApp } from "./base-app";
import { cacheHook } from "./caching";
import { addContractRoutes, type Services } from "./routes";

interface Options {
  settings: Settings;
  webRoot?: string | undefined;
  log: (message: string) => void;
}

/** Requests a minute, with room for the many phones that share one address on a mobile network. */
const DEFAULT_RATE = { reads: 1200, briefs: 60 };
const THIS_MACHINE = new Set(["127.0.0.1", "::1", "::ffff:127.0.0.1"]);
/** Five days of conditions fit in two packets, so compressing them would only cost time. */
const COMPRESS_FROM_BYTES = 2800;

/** A limit that the operator set holds for everyone. The default one spares this machine's own scripts. */
function limitOf(chosen: number | undefined, fallback: number) {
  if (chosen === 0) return false;
  const allowList = (request: FastifyRequest) => chosen === undefined && THIS_MACHINE.has(request.ip);
  return { max: chosen ?? fallback, timeWindow: 60_000, allowList };
}

/** The API as the world meets it, with limits, compression, cache headers and a log that holds nothing personal. */
export async function createPublicApp(services: Services, { settings, webRoot, log }: Options) {
  const app = await createBaseApp({
    log,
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

  await addContractRoutes(app, services, (operation): Partial<RouteOptions> => {
    const limit =
      operation === "writeBrief"
        ? limitOf(settings.briefRateLimit, DEFAULT_RATE.briefs)
        : limitOf(settings.rateLimit, DEFAULT_RATE.reads);
    return { config: { rateLimit: limit }, onSend: cacheHook(operation) };
  });
  await addFallback(app, webRoot);
  return app;
}
