import { join } from "node:path";

import type { Logger } from "pino";

import { Catalogue } from "@shelf/core/catalogue/catalogue";
import type { Dependencies } from "@shelf/core/dependencies";
import { ImportMatcher } from "@shelf/core/imports/matcher";
import type { Clock, Infrastructure } from "@shelf/core/infrastructure";
import type { Database } from "@shelf/db/database";
import { openDatabase } from "@shelf/db/open";

import { openLog } from "./log";
import type { Settings } from "./settings";
import { WorkerPool } from "./workers/pool";

/** What a test or the demo brings in place of the real thing. */
export interface Overrides {
  database?: Database;
  clock?: Clock;
  log?: Logger;
}

/** The services and their database, with nothing listening yet: enough for a command. */
export interface Backend {
  settings: Settings;
  database: Database;
  deps: Dependencies;
  close(): Promise<void>;
}

export async function openBackend(settings: Settings, overrides: Overrides = {}): Promise<Backend> {
  const { DATA_PATH, DATABASE_URL, TMDB_TOKEN, TMDB_URL, TMDB_IMAGE_URL } = settings;
  const database =
    overrides.database ?? (await openDatabase({ databaseUrl: DATABASE_URL, dataPath: DATA_PATH }));
  const workers = new WorkerPool();
  const infra: Infrastructure = {
    db: database.db,
    notifications: database.notifications,
    readSnapshot: database.readSnapshot,
    clock: overrides.clock ?? { now: () => new Date() },
    log: overrides.log ?? openLog(settings.LOG_LEVEL),
    workers,
    settings: {
      cachePath: join(DATA_PATH, "cache"),
      mediaPath: join(DATA_PATH, "media"),
      backupsPath: join(DATA_PATH, "backups"),
      billing: settings.BILLING,
      insightsModelUrl: settings.INSIGHTS_MODEL_URL,
    },
  };
  const tmdb = TMDB_TOKEN
    ? { token: TMDB_TOKEN, url: TMDB_URL, imageUrl: TMDB_IMAGE_URL }
    : undefined;
  const catalogue = await Catalogue.open(infra, tmdb);
  const importMatcher = new ImportMatcher(infra, catalogue);

  return {
    settings,
    database,
    deps: { ...infra, catalogue, importMatcher },
    async close() {
      await Promise.all([importMatcher.close(), catalogue.close()]);
      workers.close();
      await database.close();
    },
  };
}
