// Adds a service worker to the browser build in the given folder. It keeps the build's own files, and nothing else.
import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { generateSW } from "workbox-build";
import { mobile } from "./run.mjs";

const [folder] = process.argv.slice(2);

/** The app's own addresses. Any other, such as the API's or the privacy policy's, is left to the network. */
function screenAddresses() {
  const screens = readdirSync(join(mobile, "app"), { recursive: true })
    .filter((file) => file.endsWith(".tsx"))
    .map((file) => basename(file, ".tsx"))
    .filter((name) => /^[a-z]/.test(name));
  return new RegExp(`^https?://[^/]+/(${screens.join("|")})?([?#]|$)`);
}

/** Runs in the worker. The backend's page comes first, so that a new release opens at once. */
async function openPage({ request }) {
  const stored = await globalThis.caches.match("/index.html", { ignoreSearch: true });
  if (!stored) return fetch(request);
  const answer = fetch(request).catch(() => null);
  const page = await Promise.race([answer, new Promise((resolve) => setTimeout(resolve, 3000))]);
  return page?.ok || page?.type === "opaqueredirect" ? page : stored;
}

const { warnings } = await generateSW({
  swDest: join(folder, "service-worker.js"),
  globDirectory: folder,
  // Metro keeps `node_modules/.pnpm` in the paths of fonts and wasm.
  globPatterns: ["**/*", "**/.pnpm/**/*"],
  globIgnores: ["metadata.json"],
  maximumFileSizeToCacheInBytes: 20_000_000,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  directoryIndex: null,
  runtimeCaching: [{ urlPattern: screenAddresses(), handler: openPage }],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: "production",
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
