import helmet from "@fastify/helmet";
import serveStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { SettingsError } from "../settings";
import { answerUnknownAddress } from "./problems";

const SELF = "'self'";
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const sameOriginOnly = {
  defaultSrc: [SELF],
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, "blob:"],
  // React Native for Web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, "data:", "blob:"],
  fontSrc: [SELF, "data:"],
  connectSrc: [SELF, "data:", "blob:"],
  frameSrc: [SELF, "blob:"],
  frameAncestors: [SELF],
  formAction: [SELF],
  baseUri: [SELF],
  objectSrc: ["'none'"],
};

/** Serves the single-page browser build. A browser that opens one of the app's own routes gets index.html. */
export async function addBrowserBuild(app: FastifyInstance, folder: string) {
  const root = resolve(folder);
  if (!existsSync(join(root, "index.html"))) throw new SettingsError(`There is no browser build in ${root}.`);

  await app.register(async (site) => {
    await site.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: sameOriginOnly },
      // These three need HTTPS, which is the business of a proxy in front.
      strictTransportSecurity: false,
      crossOriginOpenerPolicy: false,
      originAgentCluster: false,
    });
    // Metro keeps the `.pnpm` folder in the paths of fonts and wasm.
    await site.register(serveStatic, { root, dotfiles: "allow", cacheControl: false });
    site.addHook("onSend", async (request, reply) => {
      const lasting = reply.statusCode < 400 && HASHED_NAME.test(request.url);
      reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    });
    site.setNotFoundHandler((request, reply) => {
      const opensPage = request.method === "GET" && request.headers.accept?.includes("text/html");
      return opensPage ? reply.sendFile("index.html") : answerUnknownAddress(request, reply);
    });
  });
}
