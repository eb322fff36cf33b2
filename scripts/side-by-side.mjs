// Runs each argument as a command, as many at once as there are cores.
import { runInLanes } from "./lanes.mjs";

await runInLanes(process.argv.slice(2).map((command) => [command]));
