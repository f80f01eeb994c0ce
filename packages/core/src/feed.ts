import type { FeedEvent } from "@shelf/api/schemas/feed";
import { feedPage, type FeedRow, followerIds } from "@shelf/db/queries/feed";

import type { Ground } from "./context";
import { cursorAfter, numberAt } from "./countdown-paging";

const PAGE_SIZE = 30;

function shown(row: FeedRow): FeedEvent {
  return { ...row, id: String(row.id), createdAt: row.createdAt.toISOString() };
}

export async function readFeed(
  core: Ground,
  userId: string,
  cursor?: string,
): Promise<{ events: FeedEvent[]; nextCursor: string | null }> {
  const before = numberAt(cursor, Number.MAX_SAFE_INTEGER);
  const rows = await feedPage(core.db, userId, PAGE_SIZE + 1, before);
  const ids = rows.map(({ id }) => id);
  return { events: rows.slice(0, PAGE_SIZE).map(shown), nextCursor: cursorAfter(ids, PAGE_SIZE) };
}

/** Whose feeds show this collector. */
export function audienceOf(core: Ground, actorId: string): Promise<string[]> {
  return followerIds(core.db, actorId);
}
