const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// SQLite is WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

const backendAddress = process.env.EXPO_PUBLIC_API_URL ?? "";

// The address is written into the transformed code, which would otherwise be cached with an earlier one.
config.cacheVersion += backendAddress;

function checkBackendAddress() {
  if (backendAddress.startsWith("https://") && URL.canParse(backendAddress)) return;
  throw new Error(
    `A release build needs the HTTPS address of its backend, and has ${backendAddress ? `"${backendAddress}"` : "none"}. ` +
      "Put EXPO_PUBLIC_API_URL=https://your.server in apps/mobile/.env.production (see docs/phone.md).",
  );
}

config.transformer.getTransformOptions = async (_, { dev, platform }) => {
  if (!dev && platform !== "web") checkBackendAddress();
  // A module is evaluated when it is first used, so the start pays only for what Home shows.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = withNativeWind(config, { input: "./src/styles/global.css", inlineRem: 16 });
