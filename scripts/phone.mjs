import { spawn } from "node:child_process";
import { commandOptions, installIfNeeded, mobile, run } from "./run.mjs";

installIfNeeded();

const backend = spawn(process.execPath, ["--import", "tsx", "server/src/commands/serve.ts"], {
  ...commandOptions({ env: { HOST: process.env.HOST ?? "0.0.0.0" } }),
  shell: false,
  stdio: ["ignore", "inherit", "inherit"],
});
process.on("exit", () => backend.kill());

run("expo start --dev-client", { cwd: mobile, env: { EXPO_PUBLIC_API_PORT: process.env.PORT ?? "8787" } });
