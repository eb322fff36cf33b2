import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import { builtinModules } from "node:module";
import tseslint from "typescript-eslint";

const ours = (...names) => names.flatMap((name) => [`@allergy-diary/${name}`, `@allergy-diary/${name}/*`]);
const ban = (group, message) => ({ group, message });

const nodeApis = { regex: `^(node:.*|${builtinModules.join("|")})$`, message: "This code also runs on a phone." };
const phoneApis = ban(["expo", "expo-*", "react-native", "react-native-*"], "Have the capability handed in.");
const backend = ban(ours("server", "tools"), "The app reaches the backend through the API client alone.");
const httpClients = ban(
  ["openapi-fetch", "expo/fetch", "axios"],
  "Only packages/data/src/api/client.ts makes requests.",
);
const iconRoot = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import lucide-react-native/icons/<name>.",
};
const screens = ban(["~/components/*", "~/hooks/*"], "Components and hooks import this, not the reverse.");
const appImports = [nodeApis, backend, httpClients, iconRoot, ban(["**/app/*"], "Nothing imports a route.")];

const imports = (...patterns) => ({ "@typescript-eslint/no-restricted-imports": ["error", { patterns }] });

const NETWORK = "fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon";
const TRANSFERS = "downloadFileAsync|downloadAsync|uploadAsync|createDownloadTask|createUploadTask";
const VENDOR_CALLS = "geocodeAsync|reverseGeocodeAsync|getExpoPushTokenAsync|getDevicePushTokenAsync";
const leaks = [
  { selector: `Identifier[name=/^(${NETWORK}|${TRANSFERS})$/]`, message: "Only the API client makes requests." },
  { selector: `Identifier[name=/^(${VENDOR_CALLS})$/]`, message: "This call contacts the system's vendor." },
];
const clockReads = [
  { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: "Domain code is handed the time." },
  { selector: "MemberExpression[object.name='Date'][property.name='now']", message: "Domain code is handed the time." },
];
const styling = { selector: "JSXAttribute[name.name=/^(className|style)$/]", message: "Routes only compose." };

export default tseslint.config(
  {
    ignores: [
      "**/dist",
      "**/.expo",
      "**/.cache",
      "**/test-results",
      "**/*generated*",
      "data",
      "apps/mobile/{ios,android}",
    ],
  },
  js.configs.recommended,
  { files: ["**/*.{ts,tsx}"], extends: [tseslint.configs.strict] },
  {
    files: ["**/*.{js,jsx,mjs,cjs}"],
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.jest },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ["apps/mobile/{app,src}/**/*.{ts,tsx}", "packages/{data,domain,locales,contract}/src/**/*.ts"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "no-console": "error",
      "no-restricted-syntax": ["error", ...leaks],
    },
  },
  {
    files: ["packages/{domain,locales,contract}/src/**/*.ts"],
    rules: {
      ...imports(nodeApis, phoneApis, httpClients, ban(["react", "@allergy-diary/*"], "This package stands alone.")),
      "no-restricted-syntax": ["error", ...leaks, ...clockReads],
    },
  },
  { files: ["packages/data/src/**/*.ts"], rules: imports(nodeApis, phoneApis, backend, httpClients) },
  {
    files: ["packages/data/src/api/client.ts"],
    rules: { ...imports(nodeApis, phoneApis, backend), "no-restricted-syntax": "off" },
  },
  { files: ["apps/mobile/src/**/*.{ts,tsx}"], rules: imports(...appImports) },
  {
    files: ["apps/mobile/src/components/ui/**/*.{ts,tsx}"],
    rules: imports(...appImports, ban(["~/hooks/*"], "Hooks import the primitives, not the reverse.")),
  },
  { files: ["apps/mobile/src/jobs/**/*.{ts,tsx}"], rules: imports(...appImports, screens) },
  {
    files: ["apps/mobile/src/{lib,session,stores,styles}/**/*.{ts,tsx}"],
    rules: imports(...appImports, screens, ban(["~/jobs", "~/jobs/*"], "Jobs import this, not the reverse.")),
  },
  {
    files: ["apps/mobile/app/**/*.tsx"],
    rules: {
      ...imports(...appImports, ban(ours("data", "domain"), "Routes only compose.")),
      "no-restricted-syntax": ["error", ...leaks, styling],
    },
  },
  {
    files: ["server/src/**/*.ts"],
    rules: imports(
      httpClients,
      ban(ours("data", "tools", "mobile"), "The server uses only domain, contract and locales."),
    ),
  },
);
