import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Shelf",
  slug: "shelf",
  version: "1.0.0",
  scheme: "shelf",
  userInterfaceStyle: "dark",
  backgroundColor: "#000000",
  web: { output: "single" },
  plugins: [["expo-router", { asyncRoutes: { web: true, default: false }, sitemap: false }]],
  experiments: { reactCompiler: true },
  extra: { serverUrl: process.env.SHELF_SERVER_URL },
};

export default config;
