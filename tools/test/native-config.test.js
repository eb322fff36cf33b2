import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import withBackupRules from "../../apps/mobile/plugins/with-backup-rules";
import withBlankRecents from "../../apps/mobile/plugins/with-blank-recents";
import withOneFileAccess from "../../apps/mobile/plugins/with-one-file-access";
import withShortcutAsLink from "../../apps/mobile/plugins/with-shortcut-as-link";

const QUICK_ACTIONS_MODULE = "android/src/main/java/expo/modules.quickactions/ExpoQuickActionsModule.kt";

const app = fileURLToPath(new URL("../../apps/mobile/", import.meta.url));
const resolve = createRequire(app).resolve;
const run = (script, ...args) =>
  JSON.parse(
    execFileSync(process.execPath, [resolve(script), ...args, "--json"], {
      cwd: app,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    }),
  );

let config, android, ios, manifest, application, linked;
beforeAll(() => {
  config = run("expo/bin/cli", "config", "--type", "introspect");
  ({ android, ios } = config._internal.modResults);
  manifest = android.manifest.manifest;
  application = manifest.application[0];
  const expoModules = run("expo/bin/autolinking", "search", "--platform", "android");
  const { dependencies } = run("expo/bin/autolinking", "react-native-config", "--platform", "android");
  linked = { ...expoModules, ...dependencies };
});

const fromTemplate = (file) =>
  execFileSync("tar", ["-xzOf", join(resolve("expo/package.json"), "../template.tgz"), `package/${file}`], {
    encoding: "utf8",
  });
const MAIN_ACTIVITY = "android/app/src/main/java/com/helloworld/MainActivity.kt";

async function changed(mod, file) {
  const { modResults } = await mod({ modRequest: {}, modResults: { contents: fromTemplate(file) } });
  return modResults.contents;
}

const metaData = () =>
  Object.fromEntries(application["meta-data"].map(({ $ }) => [$["android:name"], $["android:value"]]));

describe("Android", () => {
  test("asks for coarse location and notifications, and nothing that it does not use", () => {
    const fromLibraries = Object.values(linked)
      .map(({ path, root }) => join(path ?? root, "android/src/main/AndroidManifest.xml"))
      .filter(existsSync)
      .flatMap((file) => [...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*?name="([^"]+)"/g)])
      .map(([, name]) => name);
    const asked = new Set(fromLibraries);
    for (const { $ } of manifest["uses-permission"])
      asked[$["tools:node"] === "remove" ? "delete" : "add"]($["android:name"]);

    expect([...asked].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  test("lets the system's backup and transfer carry the locked copy, and nothing else", async () => {
    expect(application.$["android:allowBackup"]).toBe("true");

    const platformProjectRoot = mkdtempSync(join(tmpdir(), "native-config-"));
    onTestFinished(() => rmSync(platformProjectRoot, { recursive: true }));
    await withBackupRules({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
    for (const [attribute, route] of [
      ["fullBackupContent", "full-backup-content"],
      ["dataExtractionRules", "cloud-backup"],
      ["dataExtractionRules", "device-transfer"],
    ]) {
      const resource = application.$[`android:${attribute}`].slice(1);
      const rules = readFileSync(join(platformProjectRoot, `app/src/main/res/${resource}.xml`), "utf8");
      expect(rules.split(new RegExp(`</?${route}>`))[1].trim()).toBe(
        '<include domain="file" path="allergy-diary-copy.json" />',
      );
    }
  });

  test("passes on the address of a saved file, and gives up any folder at each start", async () => {
    expect(await changed(withOneFileAccess({}).mods.android.mainActivity, MAIN_ACTIVITY)).toMatch(
      /class MainActivity.*\{\n.*\n {2}override fun onActivityResult[^]*"documentUri"[^]*super\.onCreate\([^]*releasePersistable/,
    );
    expect(config.plugins).toContain("./plugins/with-one-file-access.ts");
  });

  test("gives the app switcher no picture", async () => {
    expect(await changed(withBlankRecents({}).mods.android.mainActivity, MAIN_ACTIVITY)).toMatch(
      /super\.onCreate\([^}]*setRecentsScreenshotEnabled\(false\)[^}]*FLAG_SECURE/,
    );
    expect(config.plugins).toContain("./plugins/with-blank-recents.ts");
  });

  test("keeps Firebase asleep, and plain HTTP off", () => {
    expect(config.android.googleServicesFile).toBeUndefined();
    expect(metaData().firebase_messaging_auto_init_enabled).toBe("false");
    expect(application.$["android:usesCleartextTraffic"]).toBeUndefined();
  });
});

describe("iOS", () => {
  test("has the scene manifest without which it stops at launch", () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    });
  });

  test("asks for reduced, foreground location and Face ID, in six languages", () => {
    // The development launcher adds the local network's key, and strips it from a release build.
    const asked = Object.keys(ios.infoPlist).filter((key) => /(?<!LocalNetwork)UsageDescription$/.test(key));
    expect(asked.sort()).toEqual(["NSFaceIDUsageDescription", "NSLocationWhenInUseUsageDescription"]);
    expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
    for (const key of asked) expect(new Set(Object.values(config.locales).map(({ ios }) => ios[key])).size).toBe(6);
  });

  test("has no push, iCloud, file sharing, background location or plain HTTP to the internet", () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(["fetch", "processing"]);
    expect(ios.infoPlist.UIFileSharingEnabled).toBeFalsy();
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

test("both builds turn the icon's shortcut into a link to the form", async () => {
  const [, options] = config.plugins.find(([name]) => name === "./plugins/with-shortcut-as-link.ts");
  const { mods } = withShortcutAsLink({}, options);
  expect(await changed(mods.ios.appDelegate, "ios/HelloWorld/AppDelegate.swift")).toMatch(
    /class AppDelegate[^]*performActionFor[^]*"allergy-diary:\/\/log"[^]*class ReactNativeDelegate/,
  );
  const library = join(linked["expo-quick-actions"].path ?? linked["expo-quick-actions"].root, QUICK_ACTIONS_MODULE);
  const [, action] = readFileSync(library, "utf8").match(/UNIQ_ACTION_ID = (".*")/);
  const activity = await changed(mods.android.mainActivity, MAIN_ACTIVITY);
  expect(activity).toContain(`launch.action != ${action}`);
  expect(activity).toMatch(/"allergy-diary:\/\/log"[^]*override fun onCreate[^}]*adoptShortcut[^}]*super\.onCreate/);
});

test("Android's activity keeps every new intent, for a React Native that is not ready for it", async () => {
  const activity = await changed(withShortcutAsLink({}, { link: "a://b" }).mods.android.mainActivity, MAIN_ACTIVITY);
  expect(activity).toMatch(/fun onNewIntent[^}]*\n +setIntent\(intent\)\n +super\.onNewIntent/);
});

test("both builds carry the release's version and a build number made from it, and iOS its answer on encryption", () => {
  const { version } = JSON.parse(readFileSync(join(app, "../../package.json"), "utf8"));
  const [major, minor, patch] = version.split(".").map(Number);
  // A larger part would let the number fall at the next release.
  expect(Math.max(minor, patch)).toBeLessThan(100);
  const build = major * 10_000 + minor * 100 + patch;
  expect(config).toMatchObject({ version, android: { versionCode: build } });
  expect(ios.infoPlist).toMatchObject({ CFBundleVersion: String(build), ITSAppUsesNonExemptEncryption: true });
});

test("both builds link SQLCipher", () => {
  expect(ios.podfileProperties["expo.sqlite.useSQLCipher"]).toBe("true");
  expect(android.gradleProperties).toContainEqual({ type: "property", key: "expo.sqlite.useSQLCipher", value: "true" });
});

test("neither build takes updates over the air, or links analytics or crash reporting", () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(metaData()["expo.modules.updates.ENABLED"]).toBe("false");
  const hosted = /^expo-(updates|insights|observe)$|sentry|firebase|analytics|crashlytics|bugsnag|posthog|amplitude/;
  expect(Object.keys(linked).filter((name) => hosted.test(name))).toEqual([]);
});
