import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Platform } from "react-native";

const APP = join(__dirname, "../../..");
const MODULES = join(APP, "../../node_modules");

const found = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);

/** Generates this platform's native project in a scratch copy, and reads some files of it. */
function prebuilt(...files) {
  const copy = mkdtempSync(join(tmpdir(), "shelf-prebuild-"));
  try {
    for (const part of ["app.config.ts", "package.json", "assets"])
      cpSync(join(APP, part), join(copy, part), { recursive: true });
    writeFileSync(join(copy, ".env"), "SHELF_IOS_BUILD_NUMBER=41\nSHELF_ANDROID_VERSION_CODE=42");
    symlinkSync(MODULES, join(copy, "node_modules"));
    execFileSync(
      join(MODULES, ".bin/expo"),
      ["prebuild", "--no-install", "--platform", Platform.OS],
      {
        cwd: copy,
        env: {
          PATH: process.env.PATH,
          HOME: copy,
          CI: "1",
          EXPO_OFFLINE: "1",
          EXPO_NO_TELEMETRY: "1",
        },
        stdio: "pipe",
      },
    );
    return files.map((file) => readFileSync(join(copy, file), "utf8"));
  } finally {
    rmSync(copy, { recursive: true, force: true });
  }
}

function askedOnIos() {
  const [plist, delegate] = prebuilt("ios/Shelf/Info.plist", "ios/Shelf/AppDelegate.swift");
  expect(plist).toMatch(/<key>CFBundleVersion<\/key>\s*<string>41</);
  expect(plist).toContain("<key>UIApplicationSceneManifest</key>");
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
  return {
    permissions: found(plist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>Shelf /g),
    declared: found(plist, /<key>NS(\w+)UsageDescription</g),
    hasScheme: plist.includes("<string>shelf</string>"),
  };
}

/** Gradle merges in each library's own manifest, less what the app's manifest removes. */
function askedOnAndroid() {
  const [manifest, gradle] = prebuilt(
    "android/app/src/main/AndroidManifest.xml",
    "android/app/build.gradle",
  );
  expect(gradle).toContain("versionCode 42");
  const libraries = Object.keys(require("../../../package.json").dependencies)
    .map((name) => join(MODULES, name, "android/src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, "utf8"));
  const declared = found(
    [manifest, ...libraries].join(),
    /<uses-permission[^>]*"android\.permission\.(\w+)"/g,
  );
  const removed = found(manifest, /"android\.permission\.(\w+)"[^>]*tools:node="remove"/g);
  const permissions = [...new Set(declared)].filter((name) => !removed.includes(name));
  return {
    permissions,
    declared: permissions,
    hasScheme: manifest.includes('android:scheme="shelf"'),
  };
}

test("the native project has its settings and link scheme, and asks only for what the app uses", () => {
  const { permissions, declared, hasScheme } = Platform.select({
    ios: askedOnIos,
    android: askedOnAndroid,
  })();
  const needed = Platform.select({
    ios: ["Camera", "LocalNetwork", "PhotoLibrary"],
    android: ["ACCESS_NETWORK_STATE", "CAMERA", "INTERNET"],
  });
  expect({ permissions: permissions.sort(), declared: declared.sort(), hasScheme }).toEqual({
    permissions: needed,
    declared: needed,
    hasScheme: true,
  });
}, 180_000);
