import { realpathSync } from "node:fs";
import { basename } from "node:path";
import { installIfNeeded, root, run } from "./run.mjs";
import { buildWebIfNeeded } from "./web-build.mjs";

// `prepare` runs both in a clone that npm installs from a git URL, and after any install in a checkout.
// Only the first needs a build, and only there is npm working on some other project.
const { npm_execpath: manager = "", npm_config_local_prefix: project = root } = process.env;
const preparing = process.argv.includes("--when-installed");
const asDependency = !basename(manager).startsWith("pnpm") && realpathSync(project) !== root;

if (!preparing || asDependency) {
  // A clone holds the node_modules that npm made, which pnpm replaces unasked only in CI.
  if (preparing) process.env.CI = "true";
  installIfNeeded();
  buildWebIfNeeded();
  run("tsx server/src/commands/atlas.ts");
  await (await import("./packaging/bundle.mjs")).bundleBackend();
  if (!preparing) run("npm pack --loglevel warn");
}
