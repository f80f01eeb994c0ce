const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);

// The browser's barcode decoder is served by our own server, not a CDN.
config.resolver.assetExts.push("wasm");

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./src/global.css",
});
