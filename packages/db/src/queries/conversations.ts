import { and, desc, eq, isNotNull, isNull, ne, not, or, type SQL, sql } from "drizzle-orm";

import type { Package } from "@shelf/rules/contents";

import type { Db } from "../database";
import { conversations, messages } from "../schema/chat";
import { listings } from "../schema/listings";
import { profiles } from "../schema/profiles";
import { blockedBetween } from "./blocks";
import { cardColumns } from "./cards";

export type ConversationRow = Awaited<ReturnType<typeof seenBy>>[number];

const blocked = blockedBetween(conversations.buyerId, conversations.sellerId);

export function hasMember(userId: string): SQL | undefined {
  return or(eq(conversations.buyerId, userId), eq(conversations.sellerId, userId));
}

/** One with no message yet opens by its id but is not in the inbox. */
function inInbox(userId: string): SQL | undefined {
  return and(hasMember(userId), isNotNull(conversations.lastMessageAt));
}

export function unreadBy(userId: string): SQL | undefined {
  return and(ne(messages.senderId, userId), isNull(messages.readAt));
}

function subjectColumns<Table extends typeof conversations | typeof listings>(
  table: Table,
): Pick<Table, keyof Package | "format" | "extraFormats"> {
  const { title, year, posterPath, genreIds, contents, format, extraFormats } = table;
  return { title, year, posterPath, genreIds, contents, format, extraFormats };
}

function seenBy(db: Db, userId: string) {
  const { id, buyerId, sellerId, dealDone, lastMessageAt } = conversations;
  const within = eq(messages.conversationId, id);
  const last = db
    .select({ body: messages.body, senderId: messages.senderId })
    .from(messages)
    .where(within)
    .orderBy(desc(messages.position))
    .limit(1)
    .as("last");

  return db
    .select({
      id,
      buyerId,
      dealDone,
      lastMessageAt,
      blocked,
      other: cardColumns,
      remembered: subjectColumns(conversations),
      listing: { id: listings.id, status: listings.status, ...subjectColumns(listings) },
      last: { body: last.body, senderId: last.senderId },
      unread: db.$count(messages, and(within, unreadBy(userId))),
    })
    .from(conversations)
    .leftJoin(
      profiles,
      eq(profiles.id, sql`CASE WHEN ${buyerId} = ${userId} THEN ${sellerId} ELSE ${buyerId} END`),
    )
    .leftJoin(listings, eq(listings.id, conversations.listingId))
    .leftJoinLateral(last, sql`true`);
}

export async function findConversation(
  db: Db,
  userId: string,
  which: { id: string } | { listingId: string },
): Promise<ConversationRow | undefined> {
  const { id, listingId, buyerId } = conversations;
  const wanted =
    "id" in which
      ? and(eq(id, which.id), hasMember(userId))
      : and(eq(listingId, which.listingId), eq(buyerId, userId));
  const [row] = await seenBy(db, userId).where(wanted);
  return row;
}

export function inboxPage(
  db: Db,
  userId: string,
  size: number,
  after?: { createdAt: string; id: string },
): Promise<ConversationRow[]> {
  const { lastMessageAt, id } = conversations;
  const older = after && sql`(${lastMessageAt}, ${id}) < (${after.createdAt}, ${after.id})`;
  return seenBy(db, userId)
    .where(and(inInbox(userId), older))
    .orderBy(desc(lastMessageAt), desc(id))
    .limit(size);
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const [total] = await db
    .select({ unread: sql<number>`count(*)::int` })
    .from(conversations)
    .innerJoin(messages, eq(messages.conversationId, conversations.id))
    .where(and(inInbox(userId), unreadBy(userId)));
  return total?.unread ?? 0;
}

export async function findListingFor(
  db: Db,
  buyerId: string,
  listingId: string,
): Promise<(typeof listings.$inferSelect & { blocked: boolean }) | undefined> {
  const [found] = await db
    .select({ listing: listings, blocked: blockedBetween(buyerId, profiles.id) })
    .from(listings)
    .innerJoin(profiles, eq(profiles.id, listings.sellerId))
    .where(and(eq(listings.id, listingId), not(profiles.suspended)));
  return found && { ...found.listing, blocked: found.blocked };
}

export async function insertConversation(
  db: Db,
  values: typeof conversations.$inferInsert,
): Promise<void> {
  await db.insert(conversations).values(values).onConflictDoNothing();
}
