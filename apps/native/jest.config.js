const SHIPS_UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@shopify",
  "@tabler",
  "burnt",
  "standard-navigation",
  "uniwind",
  "victory",
];

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native-modules.js"],
  setupFilesAfterEnv: ["<rootDir>/test/each-test.ts"],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/no-styles.js",
    // The source, as Metro takes it: in the compiled copy, Babel cannot find all the worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPS_UNCOMPILED.join("|")})`],
});

module.exports = { projects: ["ios", "android"].map(onPlatform), testTimeout: 180_000 };
