// Installs the package outside the checkout, from the tarball and from the last commit's git URL, and tries each.
import assert from "node:assert/strict";
import { execSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";
import { pathToFileURL } from "node:url";
import { root, run } from "../run.mjs";

const { name, version } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));
const SOURCES = {
  tarball() {
    run("npm run -s package");
    return join(root, `${name}-${version}.tgz`);
  },
  git: () => `git+${pathToFileURL(root)}`,
};

const inherited = Object.entries(process.env).filter(
  ([variable]) => !/^(npm_(?!config_(registry|cache))|INIT_CWD)/.test(variable),
);
const env = { ...Object.fromEntries(inherited), PORT: "0", DATA_DIR: "", INBOX_DIR: "", DATABASE_URL: "" };

async function tryServer(url, folder) {
  const send = async (path, options) => {
    const response = await fetch(url + path, options);
    assert.equal(response.status, 200, path);
    return response;
  };
  const get = async (path) => (await send(path)).json();

  const page = await (await send("/history", { headers: { accept: "text/html" } })).text();
  await send(/<script[^>]* src="([^"]+)"/.exec(page)[1]);
  const built = (base) => readdirSync(join(base, "apps/mobile/dist/web"), { recursive: true });
  const assets = built(join(folder, "node_modules", name)).filter((path) => /\.(wasm|ttf)$/.test(path));
  assert.ok(
    assets.some((path) => path.endsWith(".wasm")),
    "SQLite for the browser is missing",
  );
  for (const path of assets) await (await send(`/${path}`)).arrayBuffer();

  assert.match(await (await send("/privacy-policy?language=de")).text(), /<h1>Datenschutz/);

  const [town] = await get("/places/search?q=munchen");
  assert.equal((await get(`/places/${town.providerId}/season`)).length, 12);
  const body = JSON.stringify({ kind: "morning", language: "de", sensitivities: ["grass"], days: [] });
  await send("/briefs", { method: "POST", headers: { "content-type": "application/json" }, body });

  const pollen = async () => (await get("/conditions?lat=48.1&lon=11.6&start=2026-06-01"))[0].pollen;
  assert.equal((await pollen()).grass, 6);
  writeFileSync(join(folder, "data/inbox/weed.csv"), "date,lat,lon,weed\n2026-06-01,48.1,11.6,50\n");
  for (let second = 0; second < 30 && (await pollen()).weed === null; second++) await sleep(1000);
  assert.equal((await pollen()).weed, 6, "the inbox was not loaded");
}

async function check(source, folder) {
  const inFolder = (command) => execSync(command, { cwd: folder, env, stdio: "inherit" });
  writeFileSync(join(folder, "package.json"), "{}");
  inFolder(`npm install --no-audit --no-fund "${source}"`);
  assert.doesNotMatch(readdirSync(join(folder, "node_modules/@node-llama-cpp")).join(), /cuda|vulkan/);

  writeFileSync(join(folder, "grass.csv"), "date,lat,lon,grass\n2026-06-01,48.1,11.6,20\n");
  inFolder(`npx --no ${name} cells import grass.csv "${join(root, "server/test/import/fixtures/weather-4.nc")}"`);
  inFolder(`npx --no -- ${name} model --help`);

  // In a process group of its own, so that the signal reaches the server behind npx.
  const server = spawn("npx", ["--no", name], {
    cwd: folder,
    env,
    detached: true,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const closed = once(server, "close");
  const url = await new Promise((resolve, reject) => {
    createInterface(server.stdout).on("line", (line) => line.startsWith("Serving") && resolve(line.split(" ").at(-1)));
    closed.then(() => reject(new Error("The server did not start.")));
  });
  await tryServer(url, folder).finally(() => process.kill(-server.pid, "SIGTERM"));
  await closed;
}

for (const kind of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  const folder = mkdtempSync(join(tmpdir(), `${name}-${kind}-`));
  await check(SOURCES[kind](), folder).finally(() => rmSync(folder, { recursive: true }));
  console.log(`Installed from the ${kind === "git" ? "git URL" : kind}, it works.`);
}
