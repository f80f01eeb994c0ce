import { and, desc, eq, lt, lte } from "drizzle-orm";

import type { Db } from "../database";
import { conversations, messages } from "../schema/chat";
import { profiles } from "../schema/profiles";
import { blockedBetween } from "./blocks";
import { hasMember, unreadBy } from "./conversations";

export type MessageRow = typeof messages.$inferSelect;

export interface Thread {
  id: string;
  buyerId: string | null;
  sellerId: string | null;
  lastPosition: number;
  blocked: boolean;
}

function threadQuery(db: Db, userId: string, conversationId: string) {
  const { id, buyerId, sellerId, lastPosition } = conversations;
  return db
    .select({ id, buyerId, sellerId, lastPosition, blocked: blockedBetween(buyerId, sellerId) })
    .from(conversations)
    .where(and(eq(id, conversationId), hasMember(userId)));
}

export async function findThread(db: Db, userId: string, id: string): Promise<Thread | undefined> {
  const [thread] = await threadQuery(db, userId, id);
  return thread;
}

/** Other writers to the conversation wait until the transaction commits. */
export async function lockThread(tx: Db, userId: string, id: string): Promise<Thread | undefined> {
  // The profile comes first, as it does when the account is deleted, so the two never deadlock.
  await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, userId))
    .for("key share");
  const [thread] = await threadQuery(tx, userId, id).for("no key update");
  return thread;
}

export async function findMessage(db: Db, id: string): Promise<MessageRow | undefined> {
  const [message] = await db.select().from(messages).where(eq(messages.id, id));
  return message;
}

export async function findDealMessage(
  db: Db,
  conversationId: string,
): Promise<MessageRow | undefined> {
  const [message] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), eq(messages.kind, "deal_done")));
  return message;
}

export function messagePage(
  db: Db,
  conversationId: string,
  size: number,
  before?: number,
): Promise<MessageRow[]> {
  const older = before === undefined ? undefined : lt(messages.position, before);
  return db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), older))
    .orderBy(desc(messages.position))
    .limit(size);
}

/** Call it with the conversation locked. */
export async function appendMessage(db: Db, message: MessageRow): Promise<void> {
  const { conversationId, position, createdAt, kind } = message;
  await db.insert(messages).values(message);
  await db
    .update(conversations)
    .set({
      lastPosition: position,
      lastMessageAt: createdAt,
      dealDone: kind === "deal_done" || undefined,
    })
    .where(eq(conversations.id, conversationId));
}

/** Whether any were unread. */
export async function setRead(
  db: Db,
  readerId: string,
  { conversationId, position }: { conversationId: string; position: number },
  readAt: Date,
): Promise<boolean> {
  const seen = and(eq(messages.conversationId, conversationId), lte(messages.position, position));
  const changed = await db
    .update(messages)
    .set({ readAt })
    .where(and(seen, unreadBy(readerId)))
    .returning({ id: messages.id });
  return changed.length > 0;
}
