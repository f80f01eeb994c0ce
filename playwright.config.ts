import { defineConfig } from "@playwright/test";

import { CHROMIUM_LAUNCH, PHONE } from "./e2e/support/chromium";

export default defineConfig({
  testDir: "e2e",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a server and a browser of its own.
  workers: "50%",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    launchOptions: CHROMIUM_LAUNCH,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
