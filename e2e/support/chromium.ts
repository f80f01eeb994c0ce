import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const MAC_APPS = ["Chromium", "Google Chrome"].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** CHROMIUM_PATH, or else the first Chromium on PATH or among a Mac's applications. */
export const chromiumPath: string | undefined =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .concat(MAC_APPS)
    .find((path) => existsSync(path));

export const CHROMIUM_LAUNCH = {
  executablePath: chromiumPath,
  // Without these it calls its maker's servers at every start.
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-gpu",
    "--disable-quic",
    "--disable-sync",
    "--no-first-run",
  ],
} satisfies LaunchOptions;

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/New_York",
  colorScheme: "dark",
  // Only the tests of launching offline need the worker, which downloads the whole app.
  serviceWorkers: "block",
} satisfies BrowserContextOptions;
