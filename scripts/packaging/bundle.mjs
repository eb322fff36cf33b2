import { build } from "esbuild";
import { cpSync, existsSync, readdirSync, readFileSync, realpathSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, join } from "node:path";

const root = join(import.meta.dirname, "../..");
const outdir = join(root, "server/dist");

const manifestOf = (folder) => JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));

/** Points `new URL("./x-worker.ts", import.meta.url)` at the worker's own entry in the bundle. */
const workerAddresses = {
  name: "worker-addresses",
  setup: (bundler) =>
    bundler.onLoad({ filter: /server[\\/]src[\\/].*\.ts$/ }, ({ path }) => ({
      contents: readFileSync(path, "utf8").replaceAll('-worker.ts"', '-worker.js"'),
      loader: "ts",
    })),
};

function folderOf(name, dependant) {
  const places = createRequire(join(dependant, "package.json")).resolve.paths(`${name}/`);
  return realpathSync(places.map((place) => join(place, name)).find(existsSync));
}

/**
 * Copies a package with its dependencies but not its optional ones. As an ordinary dependency, node-llama-cpp would
 * bring some 700 MB of GPU builds; the root manifest asks for its CPU builds instead.
 */
function copyPackage(name, target) {
  // The 34 MB bundle holds llama.cpp's sources, for compiling where no build fits.
  const wanted = (path) => !/^(node_modules|gitRelease\.bundle)$|\.(map|d\.ts)$/.test(basename(path));
  const queue = [{ name, dependant: join(root, "server"), scopes: [{ path: target, held: new Map() }] }];
  for (const { name, dependant, scopes } of queue) {
    const source = folderOf(name, dependant);
    const visible = scopes.findLast(({ held }) => held.has(name))?.held.get(name);
    if (visible === source) continue;
    // At the top, unless another version is in the way.
    const above = visible ? scopes : scopes.slice(0, 1);
    const path = join(above.at(-1).path, "node_modules", name);
    above.at(-1).held.set(name, source);
    cpSync(source, path, { recursive: true, filter: wanted });
    const own = [...above, { path, held: new Map() }];
    for (const needed of Object.keys(manifestOf(source).dependencies ?? {})) {
      queue.push({ name: needed, dependant: source, scopes: own });
    }
  }
}

function licencesOf(inputs) {
  const folders = new Set(inputs.flatMap((input) => input.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? []));
  return [...folders].sort().map((relative) => {
    const folder = join(root, relative);
    const { name, version, license } = manifestOf(folder);
    const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
    return `${name} ${version} (${license})\n\n${file ? readFileSync(join(folder, file), "utf8") : ""}`;
  });
}

/** Bundles the backend into server/dist. The root manifest's dependencies stay outside it: they load files of their own. */
export async function bundleBackend() {
  rmSync(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ["server/src/commands/main.ts", "server/src/**/*-worker.ts"],
    entryNames: "[name]",
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: [...Object.keys(manifestOf(root).dependencies), "node-llama-cpp", "pg-native"],
    // CommonJS libraries in the bundle still call require for Node's own modules.
    banner: { js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);' },
    plugins: [workerAddresses],
    metafile: true,
  });
  copyPackage("node-llama-cpp", outdir);
  const data = "Towns: GeoNames (geonames.org), CC BY 4.0. Coasts: Natural Earth, public domain.\n";
  writeFileSync(join(outdir, "LICENCES.txt"), [data, ...licencesOf(Object.keys(metafile.inputs))].join("\n---\n\n"));
}
