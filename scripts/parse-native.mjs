// Parses the Swift and Kotlin that the config plugins generate. It needs pip and neither SDK, and checks no types.
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { root } from "./run.mjs";

const PARSERS = ["tree-sitter==0.27.0", "tree-sitter-swift==0.7.4", "tree-sitter-kotlin==1.1.0"];

const scratch = mkdtempSync(join(tmpdir(), "parse-native-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));
const [app, parsers] = ["apps/mobile", "parsers"].map((name) => join(scratch, name));
const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", PYTHONPATH: parsers };
const run = (command, ...args) => execFileSync(command, args, { cwd: app, env, stdio: "inherit" });

// Prebuild rewrites the app's manifest, so it works on a copy.
for (const name of ["package.json", "app.config.ts", "plugins", "assets"])
  cpSync(join(root, "apps/mobile", name), join(app, name), { recursive: true });
for (const name of ["package.json", "packages", "apps/mobile/node_modules"])
  symlinkSync(join(root, name), join(scratch, name));
run(process.execPath, createRequire(join(app, "package.json")).resolve("expo/bin/cli"), "prebuild", "--no-install");

const sources = ["ios", "android"].flatMap((project) =>
  readdirSync(join(app, project), { recursive: true })
    .filter((file) => /\.(swift|kt)$/.test(file))
    .map((file) => join(project, file)),
);
for (const changed of ["AppDelegate.swift", "MainActivity.kt"])
  if (!sources.some((file) => file.endsWith(changed))) throw new Error(`Prebuild made no ${changed}`);

run("python3", "-m", "pip", "install", "--quiet", "--only-binary", ":all:", "--target", parsers, ...PARSERS);
run("python3", join(root, "scripts/parse-native.py"), ...sources);
