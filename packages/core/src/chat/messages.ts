import type { Message, NewMessage } from "@shelf/api/schemas/chat";
import type { ServerFrame } from "@shelf/api/socket";
import type { Db } from "@shelf/db/database";
import {
  appendMessage,
  findDealMessage,
  findMessage,
  findThread,
  lockThread,
  messagePage,
  type MessageRow,
  setRead,
  type Thread,
} from "@shelf/db/queries/messages";
import { notify, CHAT } from "@shelf/db/queries/notifications";

import type { Infrastructure } from "../infrastructure";
import { parseNumberCursor, pageBy } from "../paging";
import { accountRates, limitRate } from "../rates";
import { Refusal } from "../refusal";
import { refuseSuspended } from "../suspension";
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

function withThreadLock<Result>(
  deps: Infrastructure,
  userId: string,
  id: string,
  work: (tx: Db, thread: Thread) => Promise<Result>,
): Promise<Result> {
  return deps.db.transaction(async (tx) => {
    const thread = await lockThread(tx, userId, id);
    if (!thread) throw new Refusal("NOT_FOUND");
    return work(tx, thread);
  });
}

async function post(
  tx: Db,
  thread: Thread,
  fields: Pick<MessageRow, "id" | "senderId" | "kind" | "body" | "createdAt">,
): Promise<Message> {
  const { buyerId, sellerId } = thread;
  if (!buyerId || !sellerId) throw new Refusal("COLLECTOR_LEFT");
  if (thread.blocked) throw new Refusal("BLOCKED");
  await refuseSuspended(tx, fields.senderId);
  const row = {
    ...fields,
    conversationId: thread.id,
    position: thread.lastPosition + 1,
    readAt: null,
  };
  await appendMessage(tx, row);
  const message = toMessage(row);
  const event: ChatEvent =
    row.body.length <= MAX_NOTIFIED_LENGTH
      ? { frame: { type: "message:new", message } }
      : { messageId: row.id };
  await notifyMembers(tx, [buyerId, sellerId], event);
  return message;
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

/** Repeating a send answers with the message as it now is. */
export function sendMessage(
  deps: Infrastructure,
  senderId: string,
  input: NewMessage,
): Promise<Message> {
  return withThreadLock(deps, senderId, input.id, async (tx, thread) => {
    const sent = input.messageId && (await findMessage(tx, input.messageId));
    if (sent) {
      if (sent.senderId !== senderId || sent.conversationId !== thread.id)
        throw new Refusal("ID_TAKEN");
      return toMessage(sent);
    }
    await limitRate({ ...deps, db: tx }, accountRates("messages", senderId));
    const { messageId: id = crypto.randomUUID(), body } = input;
    return post(tx, thread, { id, senderId, kind: "text", body, createdAt: deps.clock.now() });
  });
}

/** The buyer asks once; only the seller can close the listing. */
export async function markDealDone(
  deps: Infrastructure,
  senderId: string,
  id: string,
): Promise<Message> {
  const { role, listing } = await readConversation(deps, senderId, id);
  if (role !== "buyer") throw new Refusal("FORBIDDEN");
  return withThreadLock(deps, senderId, id, async (tx, thread) => {
    const asked = await findDealMessage(tx, id);
    if (asked) return toMessage(asked);
    if (!listing.live) throw new Refusal("LISTING_ENDED");
    const fields = {
      id: crypto.randomUUID(),
      senderId,
      body: DEAL_DONE,
      createdAt: deps.clock.now(),
    };
    return post(tx, thread, { ...fields, kind: "deal_done" });
  });
}

export function markRead(
  deps: Infrastructure,
  readerId: string,
  id: string,
  seen: number,
): Promise<void> {
  return withThreadLock(
    deps,
    readerId,
    id,
    async (tx, { buyerId, sellerId, lastPosition, blocked }) => {
      const mark = { conversationId: id, position: Math.min(seen, lastPosition) };
      if (!(await setRead(tx, readerId, mark, deps.clock.now()))) return;
      const frame: ServerFrame = { type: "message:read", readerId, ...mark };
      await notifyMembers(tx, blocked ? [readerId] : [buyerId, sellerId], { frame });
    },
  );
}
