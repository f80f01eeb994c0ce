import type { Logger } from "pino";

import type { Db, Notifications, ReadSnapshot } from "@shelf/db/database";

export interface Clock {
  now(): Date;
}

/** Runs heavy computing outside the event loop, one task at a time for each account. */
export interface Workers {
  /**
   * The task must be listed in apps/server/src/workers/worker.ts. Its input and result are copied.
   * Past the limit of time or memory it is refused with TOO_MUCH_WORK.
   */
  run<Input, Result>(
    accountId: string,
    task: (input: Input) => Result | Promise<Result>,
    input: Input,
  ): Promise<Result>;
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
  workers: Workers;
  settings: ServiceSettings;
}
