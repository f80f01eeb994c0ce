import { sql } from "drizzle-orm";

import type { Db } from "../database";

/** Carries the id of a session that was signed out, revoked or deleted with its account. */
export const SESSION_ENDED = "session_ended";

/** The database now holds a backup: whatever a process remembers of it is stale. */
export const RESTORED = "restored";

/** Carries, as JSON, a chat event and its recipients. */
export const CHAT = "chat";

/** Carries the id of a collector whose followers' feeds have changed. */
export const FEED_CHANGED = "feed_changed";

/** Carries the id of a collector whose items, wishes or plan have changed. */
export const SHELF_CHANGED = "shelf_changed";

/** A package was saved with works whose facts may be missing. Triggers send it. */
export const WORKS_DUE = "works_due";

/** Carries, as JSON, a collector and the works of theirs whose facts are ready. */
export const FACTS_CHANGED = "facts_changed";

/** Every server process receives it once the transaction commits. Under 8,000 bytes: send ids. */
export async function notify(db: Db, channel: string, payload: string): Promise<void> {
  await db.execute(sql`SELECT pg_notify(${channel}, ${payload})`);
}
