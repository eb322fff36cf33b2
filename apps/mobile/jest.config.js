const { readdirSync } = require("node:fs");

// The tests name their moments in this zone, whose clocks change in March and October.
process.env.TZ = "Europe/Luxembourg";

// Each file in test/device stands in for the native module that it is named after ("+" for "/").
const deviceModules = readdirSync(`${__dirname}/test/device`).map((file) => [
  `^${file.replace(/\.js$/, "").replaceAll("+", "/")}$`,
  `<rootDir>/test/device/${file}`,
]);

const UNCOMPILED =
  "react-native|expo|nativewind|sonner|navigation|gorhom|shopify|nanoid|exodus|noble|scure|formatjs|d3-|internmap";

// Reading a global in Jest's sandbox is slow, so these are handed to each module instead.
const BUSY_GLOBALS =
  "Array Error Float64Array JSON Map Math Number Object Reflect Set String Symbol Uint8Array WeakMap";

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    sandboxInjectedGlobals: BUSY_GLOBALS.split(" "),
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/\\.pnpm/(?![^/]*(${UNCOMPILED}))`],
    moduleNameMapper: {
      ...Object.fromEntries(deviceModules),
      "\\.css$": "<rootDir>/test/support/no-styles.js",
      "^~/(.*)$": "<rootDir>/src/$1",
    },
  };
}

// A worker that has loaded the app for several files grows slow, so it is renewed.
module.exports = { projects: ["ios", "android"].map(project), testTimeout: 120_000, workerIdleMemoryLimit: "1GB" };
