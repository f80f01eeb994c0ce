import { randomInt } from "node:crypto";
import { rmSync } from "node:fs";

import { AxeBuilder } from "@axe-core/playwright";
import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";

import { type NewCollector, signUpAt, type TestCollector } from "@shelf/test/client";
import { runShelf, scratchFolder, type ShelfProcess, spawnShelf } from "@shelf/test/process";

import { storeSession } from "./session";

export { expect };

/** What the browser itself logs about a refusal or a lost network, both of which tests cause. */
const BROWSER_NETWORK_ERROR =
  /^Failed to load resource: (net::|.* status of (40[1-9]|41\d|422|429|503))|^WebSocket connection to|Service Worker registration blocked/;

interface TestServer {
  url: string;
  output(): string;
  /** Runs a `shelf` command against it. */
  run(...words: string[]): ReturnType<typeof runShelf>;
  /** Stops it, runs `meanwhile`, and starts it again at the same address on the same data. */
  restart(meanwhile?: () => Promise<void>): Promise<void>;
}

interface PerWorker {
  /** Override it for a server with other settings, such as a fake TMDB's address. */
  serverSettings: Record<string, string>;
  server: TestServer;
}

interface PerTest {
  /** A new account, already signed in on `page`. Seed it, then `page.goto("/")`. */
  collector: TestCollector;
  /** Another account, signed in nowhere. */
  signUp: (wanted?: NewCollector) => Promise<TestCollector>;
  /** A second browser, signed in as someone. */
  openAs: (collector: TestCollector) => Promise<Page>;
  /** Errors and warnings from every browser's console. The test fails unless it ends empty. */
  consoleProblems: string[];
}

function watchConsole(context: BrowserContext, problems: string[]): void {
  context.on("weberror", (thrown) => problems.push(thrown.error().stack ?? thrown.error().message));
  context.on("console", (message) => {
    const serious = ["error", "warning"].includes(message.type());
    if (serious && !BROWSER_NETWORK_ERROR.test(message.text())) problems.push(message.text());
  });
}

export const test = base.extend<PerTest, PerWorker>({
  serverSettings: [{}, { scope: "worker", option: true }],

  server: [
    async ({ serverSettings }, provide) => {
      const settings = { ...serverSettings, DATA_PATH: scratchFolder() };
      let running: ShelfProcess = await spawnShelf(settings);
      const { url } = running;
      await provide({
        url,
        output: () => running.output(),
        run: (...words) => runShelf(words, settings),
        async restart(meanwhile) {
          await running.stop();
          try {
            await meanwhile?.();
          } finally {
            running = await spawnShelf({ ...settings, PORT: new URL(url).port });
          }
        },
      });
      await running.stop();
      rmSync(settings.DATA_PATH, { recursive: true, force: true });
    },
    { scope: "worker", timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  // Each test has its own client address, so that sign-in limits are not shared.
  extraHTTPHeaders: ({ extraHTTPHeaders }, provide) =>
    provide({
      ...extraHTTPHeaders,
      "x-forwarded-for": `127.1.${randomInt(256)}.${randomInt(1, 255)}`,
    }),

  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      watchConsole(context, problems);
      await provide(problems);
      expect(problems, "the browser's console").toEqual([]);
    },
    { auto: true },
  ],

  signUp: ({ server }, provide) => provide((wanted) => signUpAt(server.url, wanted)),

  collector: async ({ page, server, signUp }, provide) => {
    const collector = await signUp();
    await storeSession(page, server.url, collector);
    await provide(collector);
  },

  openAs: async ({ browser, server, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (collector) => {
      const context = await browser.newContext();
      contexts.push(context);
      watchConsole(context, consoleProblems);
      const page = await context.newPage();
      await storeSession(page, server.url, collector);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  expect(serious).toEqual([]);
}
