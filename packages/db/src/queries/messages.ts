import { and, desc, eq, lt, lte, sql } from "drizzle-orm";

import { MESSAGE_RATE } from "@shelf/rules/limits";

import type { Db } from "../database";
import { prepared } from "../prepared";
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

export type UnsentMessage = Omit<MessageRow, "position">;

type Appended =
  | { position: number }
  | { earlierId: string }
  | {
      refusal: "NOT_FOUND" | "COLLECTOR_LEFT" | "BLOCKED" | "ACCOUNT_SUSPENDED" | "RATE_LIMITED";
      retryAt?: string | null;
    };

/**
 * Checks, stores and announces a message in one round trip. `event` is the notification, to which
 * the recipients and the message's position are added. A conversation has one "deal done".
 */
export async function appendMessage(
  db: Db,
  message: UnsentMessage,
  event: object,
): Promise<Appended> {
  const { id, conversationId, senderId, kind, body, createdAt } = message;
  const { rows } = await db.execute<{ appended: Appended }>(
    prepared(sql`SELECT append_message(
      ${id}, ${conversationId}, ${senderId}, ${kind}, ${body}, ${createdAt.toISOString()},
      ${MESSAGE_RATE.max}, ${`${MESSAGE_RATE.minutes} minutes`}, ${JSON.stringify(event)}) AS appended`),
  );
  return rows[0]?.appended as Appended;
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
