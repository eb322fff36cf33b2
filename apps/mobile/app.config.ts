import type { ExpoConfig } from "expo/config";
import { version } from "../../package.json";
import de from "../../packages/locales/src/de/privacy.json";
import en from "../../packages/locales/src/en/privacy.json";
import es from "../../packages/locales/src/es/privacy.json";
import fr from "../../packages/locales/src/fr/privacy.json";
import pt from "../../packages/locales/src/pt/privacy.json";
import ru from "../../packages/locales/src/ru/privacy.json";

const APP_ID = "app.allergydiary.forecast";
const SCHEME = "allergy-diary";
const BACKGROUND = "#0a0a0a";

/** 1.2.0 is build 10200, so the number rises with each release. */
const build = version.split(".").reduce((number, part) => number * 100 + Number(part), 0);

const locales = Object.fromEntries(
  Object.entries({ en, es, pt, fr, de, ru }).map(([language, { permission }]) => [
    language,
    { ios: { NSLocationWhenInUseUsageDescription: permission.location, NSFaceIDUsageDescription: permission.faceId } },
  ]),
);

const config: ExpoConfig = {
  name: "Allergy Diary",
  slug: "allergy-diary",
  scheme: SCHEME,
  version,
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND,
  icon: "./assets/icon.png",
  locales,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(build),
    // SQLCipher, MMKV and locked backups bring standard ciphers of their own, beyond the system's.
    config: { usesNonExemptEncryption: true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
      // Local networking lets a development build reach the backend on a laptop.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] },
  },
  android: {
    package: APP_ID,
    versionCode: build,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BACKGROUND },
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // A plugin's changes are applied after those of the plugins below it, so these three have the last word.
    "./plugins/with-fewest-permissions.ts",
    "./plugins/with-backup-rules.ts",
    "./plugins/with-blank-recents.ts",
    "./plugins/with-one-file-access.ts",
    ["./plugins/with-shortcut-as-link.ts", { link: `${SCHEME}://log` }],
    // Built with Xcode 27, an app without scenes stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-router",
    ["expo-sqlite", { useSQLCipher: true }],
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: en.permission.faceId }],
    ["expo-local-authentication", { faceIDPermission: en.permission.faceId }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND }],
    ["expo-localization", { supportedLocales: Object.keys(locales) }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: en.permission.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png" }],
    "expo-background-task",
    "@react-native-community/datetimepicker",
  ],
};

export default config;
