import { and, desc, eq, lt, not, sql } from "drizzle-orm";

import { pickShared, type SharedItem } from "@shelf/rules/shared-item";

import type { Db } from "../database";
import { activityEvents as events } from "../schema/activity";
import { items } from "../schema/items";
import { follows } from "../schema/people";
import { profiles } from "../schema/profiles";
import { cardColumns, type CardRow } from "./cards";

export type FeedRow = Pick<typeof events.$inferSelect, "id" | "kind" | "listingId" | "createdAt"> &
  SharedItem & { actor: CardRow; more: number };

/** Reads a page's worth from each followee's index, so its cost does not grow with the table. */
function newestIds(db: Db, followerId: string, size: number, before?: number) {
  const older = before === undefined ? undefined : lt(events.id, before);
  const theirs = db
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.actorId, follows.followeeId), sql`NOT ${events.folded}`, older))
    // The index's own order, so that the planner never walks all events by id in its place.
    .orderBy(desc(events.actorId), desc(events.folded), desc(events.id))
    .limit(size)
    .as("theirs");
  return db
    .select({ id: theirs.id })
    .from(follows)
    .innerJoin(profiles, and(eq(profiles.id, follows.followeeId), eq(profiles.isPublic, true)))
    .crossJoinLateral(theirs)
    .where(and(eq(follows.followerId, followerId), not(profiles.suspended)))
    .orderBy(desc(theirs.id))
    .limit(size)
    .as("newest");
}

/** The oldest event that a burst shows stands for the folded ones. */
const more = sql<number>`CASE
  WHEN EXISTS (SELECT FROM ${events} older WHERE older.burst = ${events.burst} AND NOT older.folded AND older.id < ${events.id})
  THEN 0
  ELSE (SELECT count(*)::int FROM ${events} older WHERE older.burst = ${events.burst} AND older.folded)
END`;

export function feedPage(
  db: Db,
  followerId: string,
  size: number,
  before?: number,
): Promise<FeedRow[]> {
  const newest = newestIds(db, followerId, size, before);
  const { id, kind, listingId, createdAt } = events;
  return db
    .select({ ...pickShared(items), id, kind, actor: cardColumns, listingId, more, createdAt })
    .from(newest)
    .innerJoin(events, eq(id, newest.id))
    .innerJoin(items, eq(items.id, events.itemId))
    .innerJoin(profiles, eq(profiles.id, events.actorId))
    .orderBy(desc(id));
}

export async function followerIds(db: Db, followeeId: string): Promise<string[]> {
  const rows = await db
    .select({ id: follows.followerId })
    .from(follows)
    .where(eq(follows.followeeId, followeeId));
  return rows.map(({ id }) => id);
}
