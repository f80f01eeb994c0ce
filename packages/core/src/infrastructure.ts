import type { Logger } from "pino";

import type { Db, Notifications, ReadSnapshot } from "@shelf/db/database";

export interface Clock {
  now(): Date;
}

export interface ServiceSettings {
  /** For what can be fetched again. Backups leave it out. */
  cachePath: string;
  /** For what people upload. Backups include it. */
  mediaPath: string;
  backupsPath: string;
  billing: "local" | "off";
  insightsModelUrl: string | undefined;
}

/** Passed in so that tests and the demo can bring their own. */
export interface Infrastructure {
  db: Db;
  notifications: Notifications;
  readSnapshot: ReadSnapshot;
  clock: Clock;
  log: Logger;
  settings: ServiceSettings;
}
