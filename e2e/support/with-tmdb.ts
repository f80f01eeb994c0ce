import { spawn } from "node:child_process";
import { once } from "node:events";

import type { Fault } from "@shelf/test/fake-tmdb/server";

import { test as base } from "./fixtures";

interface TmdbProcess {
  env: Record<string, string>;
  /** Sets how it answers from now on. `only` limits the fault to addresses that contain it. */
  behave(how?: { fault?: Fault; only?: string; delayMs?: number }): Promise<void>;
}

/** The usual fixtures, with the server on a fake TMDB that is reset after each test. */
export const test = base.extend<{ tmdb: TmdbProcess }, { tmdbProcess: TmdbProcess }>({
  tmdbProcess: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
    async ({}, provide) => {
      const child = spawn("node_modules/.bin/bun", ["packages/test/src/fake-tmdb/main.ts"], {
        cwd: new URL("../..", import.meta.url),
        stdio: ["ignore", "pipe", "inherit"],
      });
      const [line] = await once(child.stdout, "data");
      const { origin, env } = JSON.parse(String(line));
      await provide({
        env,
        async behave({ fault = "none", only = "", delayMs = 0 } = {}) {
          const query = new URLSearchParams({ fault, only, delayMs: `${delayMs}` });
          await fetch(`${origin}/control?${query}`);
        },
      });
      child.kill();
    },
    { scope: "worker" },
  ],

  serverSettings: [({ tmdbProcess }, provide) => provide(tmdbProcess.env), { scope: "worker" }],

  tmdb: async ({ tmdbProcess }, provide) => {
    await provide(tmdbProcess);
    await tmdbProcess.behave();
  },
});
