import type { SQL } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

interface Rows<Row> {
  rows: Row[];
}

/** The part of a raw query's result that both engines share. */
interface RowsResult extends PgQueryResultHKT {
  type: Rows<this["row"]>;
}

/**
 * What queries run on: the database, or a transaction on it. Inside a transaction use only its
 * `tx` and await nothing slow, since the embedded engine has a single connection.
 */
export type Db = PgDatabase<RowsResult>;

/** NOTIFY, as every server process receives it. */
export interface Notifications {
  /** Listens until the database closes. */
  listen(channel: string, listener: (payload: string) => void): Promise<void>;
  /** Called after a lost connection is back: notifications sent meanwhile are gone. */
  onGap(listener: () => void): void;
}

/** Shelf's tables as they were at one moment. */
export interface Snapshot {
  db: Db;
  /** A subquery to run on `db`, with each row's `json` and its `place` in the table's file. */
  rows(table: string): SQL;
}

/** Others go on reading and writing, however long `read` takes. */
export type ReadSnapshot = (read: (snapshot: Snapshot) => Promise<void>) => Promise<void>;

export interface Database {
  db: Db;
  notifications: Notifications;
  readSnapshot: ReadSnapshot;
  /** Maintenance that the engine does not do for itself. Run it every few minutes. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}

export const CASING = { casing: "snake_case" } as const;
