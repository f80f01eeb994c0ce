import { AsyncLocalStorage } from "node:async_hooks";

import { sql } from "drizzle-orm";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";

import type { Db } from "./database";

const LONG_TIMEOUT_MS = 60 * 60_000;

/** Takes the place of the engine's query timeout. */
export const timeoutOverride = new AsyncLocalStorage<number>();

/** PostgreSQL gives up too, or a connection that went silent would keep its locks. */
export function serverTimeouts(scope: "SESSION" | "LOCAL", ms: number): string {
  return `SET ${scope} statement_timeout = ${ms}; SET ${scope} idle_in_transaction_session_timeout = ${ms}`;
}

/** For a migration, a backup or a restore, whose statements and pauses can take minutes. */
export function longTransaction<Result>(
  db: Db,
  work: (tx: Db) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  return timeoutOverride.run(LONG_TIMEOUT_MS, () =>
    db.transaction(async (tx) => {
      await tx.execute(sql.raw(serverTimeouts("LOCAL", 0)));
      return work(tx);
    }, config),
  );
}
