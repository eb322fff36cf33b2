import cors from "@fastify/cors";
import Fastify, { type FastifyServerOptions } from "fastify";
import type { Settings } from "../settings";
import { answerUnknownAddress, errorAnswerer } from "./problems";
import { strictValidator } from "./validation";
import { addBrowserBuild } from "./web";

interface Options extends FastifyServerOptions {
  corsOrigins?: Settings["corsOrigins"];
  log?: (message: string) => void;
  /** Rejects while the server could not answer its calls. */
  checkHealth?: () => Promise<unknown>;
}

/** The Fastify instance that the server and its stand-in share: strict validation, problem replies, CORS and /health. */
export async function createBaseApp({ corsOrigins, log = console.error, checkHealth, ...options }: Options = {}) {
  const answerError = errorAnswerer(log);
  // Fastify's own logger stays off: it writes addresses and URLs.
  const app = Fastify({ frameworkErrors: answerError, return503OnClosing: false, ...options });
  app.setValidatorCompiler(strictValidator());
  // Quicker for these replies than the serialisers that Fastify would compile, at start-up too.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(answerError);
  await app.register(cors, { origin: corsOrigins ?? "*", methods: ["GET", "POST"], maxAge: 86_400 });
  app.get("/health", async (_request, reply) => {
    await checkHealth?.();
    return reply.header("cache-control", "no-store").send({ status: "ok" });
  });
  return app;
}

/** Gives every other address to the browser build, when there is one. */
export async function addFallback(app: Awaited<ReturnType<typeof createBaseApp>>, webRoot?: string) {
  if (webRoot) await addBrowserBuild(app, webRoot);
  else app.setNotFoundHandler(answerUnknownAddress);
}
