import { join } from "node:path";
import { chromiumPath, NO_CHROMIUM } from "./chromium.mjs";
import { root, run } from "./run.mjs";
import { buildWebIfNeeded } from "./web-build.mjs";

if (!chromiumPath) {
  console.error(NO_CHROMIUM);
  process.exit(1);
}

buildWebIfNeeded();
run("playwright test tests/acceptance --reporter list,./support/tally-reporter.js", { cwd: join(root, "e2e") });
