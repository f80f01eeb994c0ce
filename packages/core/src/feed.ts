import type { FeedEvent } from "@shelf/api/schemas/feed";
import { feedPage, type FeedRow, followerIds } from "@shelf/db/queries/feed";
import { withFilmId } from "@shelf/rules/shared-item";

import type { Infrastructure } from "./infrastructure";
import { parseNumberCursor, pageBy } from "./paging";

const PAGE_SIZE = 30;

function toFeedEvent(row: FeedRow): FeedEvent {
  return { ...withFilmId(row), id: String(row.id), createdAt: row.createdAt.toISOString() };
}

export async function readFeed(
  deps: Infrastructure,
  userId: string,
  cursor?: string,
): Promise<{ events: FeedEvent[]; nextCursor: string | null }> {
  const before = parseNumberCursor(cursor, Number.MAX_SAFE_INTEGER);
  const found = await feedPage(deps.db, userId, PAGE_SIZE + 1, before);
  const { rows, nextCursor } = pageBy(found, PAGE_SIZE, ({ id }) => id);
  return { events: rows.map(toFeedEvent), nextCursor };
}

/** Whose feeds show this collector. */
export function feedRecipients(deps: Infrastructure, actorId: string): Promise<string[]> {
  return followerIds(deps.db, actorId);
}
