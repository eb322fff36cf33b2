// Bundles the app for both stores as Gradle and Xcode do, in a scratch copy, without either SDK.
import { execFileSync, spawnSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { root } from "./run.mjs";

const ADDRESS = "https://backend.invalid";
// It runs beside the tests, and each further worker would warm Babel up again.
const ONE_WORKER = ["--max-workers", "1"];

const scratch = mkdtempSync(join(tmpdir(), "native-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));
const [copy, output] = ["project", "output"].map((name) => join(scratch, name));
const app = join(copy, "apps/mobile");

// An IDE has neither the shell's address nor pnpm's NODE_PATH. Metro's cache, which the builds reset, is in TMPDIR.
const inherited = Object.entries(process.env).filter(([name]) => !/^(NODE_PATH|NODE_ENV|EXPO_)/.test(name));
const env = { ...Object.fromEntries(inherited), TMPDIR: scratch, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

function attempt([command, ...args], { cwd = app, extraEnv } = {}) {
  const options = { cwd, env: { ...env, ...extraEnv }, encoding: "utf8", maxBuffer: Infinity };
  const { status, stdout, stderr, error } = spawnSync(command, args, options);
  if (error) throw error;
  return { succeeded: status === 0, log: stdout + stderr };
}

function check({ succeeded, log }) {
  if (!succeeded) throw new Error(log);
}

/** A package's file, as found from the package that depends on it. */
const resolveFrom = (parent, file) =>
  createRequire(createRequire(join(app, "package.json")).resolve(`${parent}/package.json`)).resolve(file);

const expoCli = () => [process.execPath, resolveFrom("expo", "@expo/cli")];

/** Hermes' compiler is not built for Linux on Arm, where the bundles stay JavaScript. */
function hermesCompiler() {
  if (process.platform === "linux" && process.arch === "arm64") return null;
  const folder = dirname(resolveFrom("react-native", "hermes-compiler/package.json"));
  return join(folder, "hermesc", process.platform === "darwin" ? "osx-bin" : "linux64-bin", "hermesc");
}

function makeNativeProjects() {
  const listed = execFileSync("git", ["ls-files", "-z", "--cached", "--others", "--exclude-standard"], { cwd: root });
  for (const file of listed.toString().split("\0"))
    if (file && !/(^|\/)\.env/.test(file) && existsSync(join(root, file))) cpSync(join(root, file), join(copy, file));
  const { packageManager } = JSON.parse(readFileSync(join(copy, "package.json"), "utf8"));
  const install = ["install", "--frozen-lockfile", "--prefer-offline", "--ignore-scripts"];
  check(attempt(["npx", "--yes", packageManager, ...install], { cwd: copy }));
  check(attempt([...expoCli(), "prebuild", "--no-install"]));
  mkdirSync(output);
}

/** The two commands of React Native's BundleHermesCTask, with the settings of android/app/build.gradle. */
function bundleLikeGradle() {
  const findEntry = ["-e", "require('expo/scripts/resolveAppEntry')", app, "android", "absolute"];
  const entry = attempt([process.execPath, ...findEntry], { cwd: join(app, "android") }).log.trim();
  const file = join(output, "index.android.bundle");
  const result = attempt([
    ...expoCli(),
    ...["export:embed", "--platform", "android", "--dev", "false", "--reset-cache", "--entry-file", entry],
    ...["--bundle-output", file, "--assets-dest", join(output, "res"), "--sourcemap-output", `${file}.map`],
    ...["--minify", "false", "--verbose", ...ONE_WORKER],
  ]);
  const hermes = hermesCompiler();
  if (!result.succeeded || !hermes) return { ...result, file };
  return { ...attempt([hermes, "-w", "-emit-binary", "-O", "-out", `${file}.hbc`, file]), file: `${file}.hbc` };
}

/** The generated project's own build phase, with the variables that Xcode gives it. */
function bundleLikeXcode() {
  const ios = join(app, "ios");
  const project = readFileSync(join(ios, "AllergyDiary.xcodeproj/project.pbxproj"), "utf8");
  const script = JSON.parse(project.match(/shellScript = (".*react-native-xcode\.sh.*");/)[1]);
  const hermes = hermesCompiler();
  for (const folder of [join(ios, "Pods"), join(output, "app")]) mkdirSync(folder, { recursive: true });
  const extraEnv = {
    CONFIGURATION: "Release",
    PLATFORM_NAME: "iphoneos",
    EXTRA_PACKAGER_ARGS: ONE_WORKER.join(" "),
    PROJECT_DIR: ios,
    PODS_ROOT: join(ios, "Pods"),
    CONFIGURATION_BUILD_DIR: output,
    UNLOCALIZED_RESOURCES_FOLDER_PATH: "app",
    ...(hermes ? { HERMES_CLI_PATH: hermes } : { USE_HERMES: "false" }),
  };
  return { ...attempt(["bash", "-c", script], { cwd: ios, extraEnv }), file: join(output, "app/main.jsbundle") };
}

const BUILDS = Object.entries({ Android: bundleLikeGradle, iOS: bundleLikeXcode });

makeNativeProjects();

for (const [platform, bundle] of BUILDS) {
  const { succeeded, log } = bundle();
  if (succeeded || !log.includes("apps/mobile/.env.production"))
    throw new Error(`${log}\n${platform}: a bundle without a backend address must fail, saying how to set one`);
}

writeFileSync(join(app, ".env.production"), `EXPO_PUBLIC_API_URL=${ADDRESS}\n`);
for (const [platform, bundle] of BUILDS) {
  const { file, ...result } = bundle();
  check(result);
  if (!readFileSync(file).includes(ADDRESS)) throw new Error(`${platform}: the bundle lacks the backend's address`);
  console.log(`${platform}: bundled, ${(statSync(file).size / 1e6).toFixed(1)} MB`);
}
