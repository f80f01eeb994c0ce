const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);

// The browser's barcode decoder is served by our own server, not a CDN.
config.resolver.assetExts.push("wasm");

// Every release build bundles through here, whether Expo, Xcode or Gradle starts it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, build, ...rest) => {
  const forStore = !build.dev && ["ios", "android"].includes(build.platform);
  if (forStore && !/^https:\/\/\S+$/.test(process.env.SHELF_SERVER_URL ?? "")) {
    throw new Error("A release build needs SHELF_SERVER_URL=https://… in apps/native/.env.");
  }
  return getTransformOptions(entries, build, ...rest);
};

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./src/global.css",
});
