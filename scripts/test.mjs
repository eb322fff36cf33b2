import { join } from "node:path";
import { chromiumPath, NO_CHROMIUM } from "./chromium.mjs";
import { installIfNeeded, mobile, root, run } from "./run.mjs";
import { buildWebIfNeeded } from "./web-build.mjs";

if (!chromiumPath && process.env.CI) {
  console.error(NO_CHROMIUM);
  process.exit(1);
}

installIfNeeded();

run("prettier --check --log-level warn .");
run("eslint . --max-warnings 0");
run("tsc -p .");
run("tsc -p apps/mobile");
run("vitest run");
run("jest", { cwd: mobile });

if (chromiumPath) {
  buildWebIfNeeded();
  run("playwright test", { cwd: join(root, "e2e") });
} else {
  console.warn(`\nThe browser tests, the twelve acceptance checks among them, were LEFT OUT. ${NO_CHROMIUM}`);
}
