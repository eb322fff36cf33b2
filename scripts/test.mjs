import { join } from "node:path";
import { chromiumPath, NO_CHROMIUM } from "./chromium.mjs";
import { runInLanes } from "./lanes.mjs";
import { installIfNeeded, mobile, root, run } from "./run.mjs";

if (!chromiumPath && process.env.CI) {
  console.error(NO_CHROMIUM);
  process.exit(1);
}

installIfNeeded();

// The longest come first. Each preset has one process, since every further one would compile the same files again.
await runInLanes([
  ["jest --selectProjects ios --runInBand", { cwd: mobile }],
  ["jest --selectProjects android --runInBand", { cwd: mobile }],
  ["vitest run --maxWorkers 2"],
  ...(chromiumPath ? [["node scripts/build-web.mjs"]] : []),
  ["tsc -p apps/mobile"],
  ["tsc -p ."],
  ["eslint . --max-warnings 0"],
  ["prettier --check --log-level warn ."],
]);

if (chromiumPath) {
  run("playwright test", { cwd: join(root, "e2e") });
} else {
  console.warn(`\nThe browser tests, the twelve acceptance checks among them, were LEFT OUT. ${NO_CHROMIUM}`);
}
