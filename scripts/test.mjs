import { join } from "node:path";
import { chromiumPath, NO_CHROMIUM } from "./chromium.mjs";
import { runInLanes } from "./lanes.mjs";
import { installIfNeeded, mobile, root, run } from "./run.mjs";

if (!chromiumPath && process.env.CI) {
  console.error(NO_CHROMIUM);
  process.exit(1);
}

installIfNeeded();

// Compilers and test runners make much short-lived garbage, which Node's default would collect too often.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`;

// One worker for each preset, since more would compile the same files again.
const jest = (preset) => [`jest --selectProjects ${preset} --maxWorkers 1`, { cwd: mobile }];

// Jest takes longest, so what has no time limit gives way to it.
const behind = (command) => [command, { givesWay: true }];

await runInLanes([
  jest("ios"),
  jest("android"),
  ["vitest run --maxWorkers 2"],
  ...(chromiumPath ? [behind("node scripts/build-web.mjs")] : []),
  behind("tsc -p apps/mobile"),
  behind("tsc -p ."),
  behind("eslint . --max-warnings 0"),
  behind("prettier --check --log-level warn ."),
]);

if (chromiumPath) {
  run("playwright test", { cwd: join(root, "e2e") });
} else {
  console.warn(`\nThe browser tests, the twelve acceptance checks among them, were LEFT OUT. ${NO_CHROMIUM}`);
}
