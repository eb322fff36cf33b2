import { join } from "node:path";
import { installIfNeeded, root } from "./run.mjs";
import { buildWebIfNeeded, WEB_BUILD } from "./web-build.mjs";

installIfNeeded();
buildWebIfNeeded();

// In this process, so that a signal reaches the server and it shuts down cleanly.
process.argv.push("--web", join(root, WEB_BUILD));
(await import("tsx/esm/api")).register();
await import("../server/src/commands/serve.ts");
