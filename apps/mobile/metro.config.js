const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// SQLite is WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// A module is evaluated when it is first used, so the start pays only for what Home shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: "./src/styles/global.css", inlineRem: 16 });
