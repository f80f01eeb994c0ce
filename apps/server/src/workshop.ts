import { join } from "node:path";

import type { Logger } from "pino";

import { Catalogue } from "@shelf/core/catalogue/catalogue";
import type { Clock, Core, Ground } from "@shelf/core/context";
import type { Database } from "@shelf/db/database";
import { openDatabase } from "@shelf/db/open";

import { openLog } from "./log";
import type { Settings } from "./settings";

/** What a test or the demo brings in place of the real thing. */
export interface StandIns {
  database?: Database;
  clock?: Clock;
  log?: Logger;
}

/** The services and their database, with nothing listening yet: enough for a command. */
export interface Workshop {
  settings: Settings;
  database: Database;
  core: Core;
  close(): Promise<void>;
}

export async function openWorkshop(settings: Settings, standIns: StandIns = {}): Promise<Workshop> {
  const { DATA_PATH, DATABASE_URL, TMDB_TOKEN, TMDB_URL, TMDB_IMAGE_URL } = settings;
  const database =
    standIns.database ?? (await openDatabase({ databaseUrl: DATABASE_URL, dataPath: DATA_PATH }));
  const ground: Ground = {
    db: database.db,
    notices: database.notices,
    clock: standIns.clock ?? { now: () => new Date() },
    log: standIns.log ?? openLog(settings.LOG_LEVEL),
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
  const catalogue = await Catalogue.open(ground, tmdb);

  return {
    settings,
    database,
    core: { ...ground, catalogue },
    async close() {
      await catalogue.close();
      await database.close();
    },
  };
}
