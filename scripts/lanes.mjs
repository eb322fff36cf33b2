import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism, constants, setPriority } from "node:os";
import { commandOptions } from "./run.mjs";

async function runAlone([command, options]) {
  const start = Date.now();
  const child = spawn(command, { ...commandOptions(options), stdio: ["ignore", "pipe", "pipe"] });
  if (options?.givesWay) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => output.push(chunk));
  const [status] = await once(child, "close");
  const seconds = Math.round((Date.now() - start) / 1000);
  console.log(`\n> ${command} (${status === 0 ? "passed" : "FAILED"} in ${seconds} s)\n${Buffer.concat(output)}`);
  return status === 0;
}

/**
 * Runs each `[command, options]` in order, as many at once as there are cores, and prints its output whole when it
 * ends. If any failed, it stops the script once all have run.
 */
export async function runInLanes(commands) {
  const waiting = [...commands];
  const failed = [];
  async function lane() {
    for (let next; (next = waiting.shift());) if (!(await runAlone(next))) failed.push(next[0]);
  }
  console.log(`Running:\n${commands.map(([command]) => `  ${command}`).join("\n")}`);
  await Promise.all(Array.from({ length: availableParallelism() }, lane));
  if (failed.length === 0) return;
  console.error(`Failed: ${failed.join("; ")}`);
  process.exit(1);
}
