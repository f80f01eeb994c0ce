import type { ExpoConfig } from "expo/config";

const PAGE = "#000000";
const CARD = "#171310";

const appId = process.env.SHELF_APP_ID ?? "app.shelf.collection";
const cameraPermission = "Shelf uses the camera to read the barcode on a case.";

/** A store takes an upload only if its number is higher than the last one's. */
function buildNumber(setting: string): number {
  const given = process.env[setting] || "1";
  if (!/^[1-9]\d*$/.test(given)) throw new Error(`${setting} must be a whole number, from 1.`);
  return Number(given);
}

const config: ExpoConfig = {
  name: "Shelf",
  slug: "shelf",
  version: "1.0.0",
  scheme: "shelf",
  icon: "./assets/icon.png",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE,
  primaryColor: "#fba952",
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber("SHELF_IOS_BUILD_NUMBER")),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Shelf connects to your Shelf server when it runs on this network.",
    },
  },
  android: {
    package: appId,
    versionCode: buildNumber("SHELF_ANDROID_VERSION_CODE"),
    adaptiveIcon: {
      foregroundImage: "./assets/android-foreground.png",
      monochromeImage: "./assets/android-monochrome.png",
      backgroundColor: CARD,
    },
    // The template and the libraries ask for these; nothing that the app does needs them.
    blockedPermissions: [
      "ACCESS_WIFI_STATE",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false }, sitemap: false }],
    // Built with Xcode 27, an app without the scene life cycle stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 160, backgroundColor: PAGE }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-camera", { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: "Shelf uses the photos you choose for your listings and your avatar.",
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { serverUrl: process.env.SHELF_SERVER_URL },
};

export default config;
