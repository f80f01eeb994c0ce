import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Dependencies } from "@shelf/core/dependencies";
import type { Db } from "@shelf/db/database";
import type { Backend } from "@shelf/server/backend";
import { openLog } from "@shelf/server/log";
import { startServer } from "@shelf/server/server";
import { readSettings } from "@shelf/server/settings";

import { type Api, apiAt, type NewCollector, signUpAt, type TestCollector } from "./client";
import { MovableClock } from "./clock";
import { defaultEngine, type EngineName, scratchDatabase } from "./databases";

export interface TestShelfOptions {
  /** As in the environment, such as `{ BILLING: "off" }`. */
  settings?: Record<string, string>;
  engine?: EngineName;
  /** Runs before the server starts, to give it something stored earlier. */
  prepare?(given: { db: Db; clock: MovableClock; dataPath: string }): Promise<void>;
  onLogLine?(line: string): void;
}

export interface TestShelf extends AsyncDisposable {
  url: string;
  deps: Dependencies;
  backend: Backend;
  clock: MovableClock;
  logLines: string[];
  /** A new signed-out client. */
  visitor(): Api;
  signUp(wanted?: NewCollector): Promise<TestCollector>;
  stop(): Promise<void>;
}

/** The whole server in this process, on a loopback port and a scratch database. */
export async function startShelf(options: TestShelfOptions = {}): Promise<TestShelf> {
  const dataPath = await mkdtemp(join(tmpdir(), "shelf-"));
  const settings = readSettings({
    PORT: "0",
    TRUSTED_PROXIES: "1",
    DATA_PATH: dataPath,
    ...options.settings,
  });
  const clock = new MovableClock();
  const logLines: string[] = [];
  const log = openLog("debug", {
    write: options.onLogLine ?? ((line) => void logLines.push(line)),
  });
  const database = await scratchDatabase(options.engine ?? defaultEngine);
  await options.prepare?.({ db: database.db, clock, dataPath });
  const { url, backend, stop: stopServing } = await startServer(settings, { database, clock, log });

  async function stop(): Promise<void> {
    await stopServing();
    await rm(dataPath, { recursive: true, force: true });
  }

  return {
    url,
    deps: backend.deps,
    backend,
    clock,
    logLines,
    visitor: () => apiAt(url),
    signUp: (wanted) => signUpAt(url, wanted),
    stop,
    [Symbol.asyncDispose]: stop,
  };
}
