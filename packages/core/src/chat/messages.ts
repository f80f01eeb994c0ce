import type { Message, NewMessage } from "@shelf/api/schemas/chat";
import type { ServerFrame } from "@shelf/api/socket";
import type { Db } from "@shelf/db/database";
import {
  appendMessage,
  findMessage,
  findThread,
  lockThread,
  messagePage,
  type MessageRow,
  setRead,
  type UnsentMessage,
} from "@shelf/db/queries/messages";
import { notify, CHAT } from "@shelf/db/queries/notifications";

import type { Infrastructure } from "../infrastructure";
import { parseNumberCursor, pageBy } from "../paging";
import { Refusal } from "../refusal";
import { readConversation } from "./conversations";

const PAGE_SIZE = 50;
const DEAL_DONE = "I've marked this deal as done. Please close the listing.";

/** A NOTIFY payload holds 8,000 bytes, and a character takes up to six. A longer message is sent as its id. */
const MAX_NOTIFIED_LENGTH = 1000;

type ChatEvent = { frame: ServerFrame } | { messageId: string };
export type ChatNotification = ChatEvent & { to: string[] };

function toMessage(row: MessageRow): Message {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}

export async function frameFor(
  deps: Infrastructure,
  event: ChatEvent,
): Promise<ServerFrame | undefined> {
  if ("frame" in event) return event.frame;
  const row = await findMessage(deps.db, event.messageId);
  return row && { type: "message:new", message: toMessage(row) };
}

function notifyMembers(tx: Db, to: (string | null)[], event: ChatEvent): Promise<void> {
  const notification: ChatNotification = { to: to.filter((userId) => userId !== null), ...event };
  return notify(tx, CHAT, JSON.stringify(notification));
}

/** Repeating a send answers with the message as it now is. */
async function post(
  { db, clock }: Infrastructure,
  fields: Omit<UnsentMessage, "createdAt" | "readAt">,
): Promise<Message> {
  const unsent = { ...fields, createdAt: clock.now(), readAt: null };
  const message = toMessage({ ...unsent, position: 0 });
  const event: ChatEvent =
    message.body.length <= MAX_NOTIFIED_LENGTH
      ? { frame: { type: "message:new", message } }
      : { messageId: message.id };
  const outcome = await appendMessage(db, unsent, event);
  if ("position" in outcome) return { ...message, ...outcome };
  if ("refusal" in outcome) {
    const { refusal, retryAt } = outcome;
    throw new Refusal(refusal, retryAt ? { retryAt } : undefined);
  }

  const earlier = await findMessage(db, outcome.earlierId);
  if (earlier?.senderId !== fields.senderId || earlier.conversationId !== fields.conversationId)
    throw new Refusal("ID_TAKEN");
  return toMessage(earlier);
}

export async function listMessages(
  deps: Infrastructure,
  userId: string,
  id: string,
  cursor?: string,
): Promise<{ messages: Message[]; nextCursor: string | null }> {
  if (!(await findThread(deps.db, userId, id))) throw new Refusal("NOT_FOUND");
  const found = await messagePage(deps.db, id, PAGE_SIZE + 1, parseNumberCursor(cursor));
  const { rows, nextCursor } = pageBy(found, PAGE_SIZE, ({ position }) => position);
  return { messages: rows.map(toMessage), nextCursor };
}

export function sendMessage(
  deps: Infrastructure,
  senderId: string,
  { id: conversationId, messageId: id = crypto.randomUUID(), body }: NewMessage,
): Promise<Message> {
  return post(deps, { id, conversationId, senderId, kind: "text", body });
}

/** The buyer asks once; only the seller can close the listing. */
export async function markDealDone(
  deps: Infrastructure,
  senderId: string,
  conversationId: string,
): Promise<Message> {
  const { role, listing, dealDone } = await readConversation(deps, senderId, conversationId);
  if (role !== "buyer") throw new Refusal("FORBIDDEN");
  if (!listing.live && !dealDone) throw new Refusal("LISTING_ENDED");
  const id = crypto.randomUUID();
  return post(deps, { id, conversationId, senderId, kind: "deal_done", body: DEAL_DONE });
}

export function markRead(
  deps: Infrastructure,
  readerId: string,
  id: string,
  seen: number,
): Promise<void> {
  return deps.db.transaction(async (tx) => {
    const thread = await lockThread(tx, readerId, id);
    if (!thread) throw new Refusal("NOT_FOUND");
    const { buyerId, sellerId, lastPosition, blocked } = thread;
    const mark = { conversationId: id, position: Math.min(seen, lastPosition) };
    if (!(await setRead(tx, readerId, mark, deps.clock.now()))) return;
    const frame: ServerFrame = { type: "message:read", readerId, ...mark };
    await notifyMembers(tx, blocked ? [readerId] : [buyerId, sellerId], { frame });
  });
}
