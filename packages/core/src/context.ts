import type { Logger } from "pino";

import type { Db, Notices } from "@shelf/db/database";

import type { Catalogue } from "./catalogue/catalogue";

export interface Clock {
  now(): Date;
}

export interface CoreSettings {
  /** For what can be fetched again. Backups leave it out. */
  cachePath: string;
  /** For what people upload. Backups include it. */
  mediaPath: string;
  backupsPath: string;
  billing: "local" | "off";
  insightsModelUrl: string | undefined;
}

/** The outside world, passed in so that tests and the demo can bring their own. */
export interface Ground {
  db: Db;
  notices: Notices;
  clock: Clock;
  log: Logger;
  settings: CoreSettings;
}

/** What every service takes first. */
export interface Core extends Ground {
  catalogue: Catalogue;
}
