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
import { Refusal } from "../refusal";
import { readConversation } from "./conversations";

const PAGE_SIZE = 50;
const DEAL_DONE = "I've marked this deal as done. Please close the listing.";

/** A notice holds 8,000 bytes, and a character takes up to six. A longer message goes by its id. */
const LONGEST_IN_NOTICE = 1000;

type News = { frame: ServerFrame } | { messageId: string };
export type ChatNotification = News & { to: string[] };

function shown(row: MessageRow): Message {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}

export async function frameFor(deps: Infrastructure, news: News): Promise<ServerFrame | undefined> {
  if ("frame" in news) return news.frame;
  const row = await findMessage(deps.db, news.messageId);
  return row && { type: "message:new", message: shown(row) };
}

function tellMembers(tx: Db, to: (string | null)[], news: News): Promise<void> {
  const notification: ChatNotification = { to: to.filter((userId) => userId !== null), ...news };
  return notify(tx, CHAT, JSON.stringify(notification));
}

function inThread<Result>(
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
  said: Pick<MessageRow, "id" | "senderId" | "kind" | "body" | "createdAt">,
): Promise<Message> {
  const { buyerId, sellerId } = thread;
  if (!buyerId || !sellerId) throw new Refusal("COLLECTOR_LEFT");
  if (thread.blocked) throw new Refusal("BLOCKED");
  const row = {
    ...said,
    conversationId: thread.id,
    position: thread.lastPosition + 1,
    readAt: null,
  };
  await appendMessage(tx, row);
  const message = shown(row);
  const news: News =
    row.body.length <= LONGEST_IN_NOTICE
      ? { frame: { type: "message:new", message } }
      : { messageId: row.id };
  await tellMembers(tx, [buyerId, sellerId], news);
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
  return { messages: rows.map(shown), nextCursor };
}

/** Repeating a send answers with the message as it now stands. */
export function sendMessage(
  deps: Infrastructure,
  senderId: string,
  input: NewMessage,
): Promise<Message> {
  return inThread(deps, senderId, input.id, async (tx, thread) => {
    const sent = input.messageId && (await findMessage(tx, input.messageId));
    if (sent) {
      if (sent.senderId !== senderId || sent.conversationId !== thread.id)
        throw new Refusal("ID_TAKEN");
      return shown(sent);
    }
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
  return inThread(deps, senderId, id, async (tx, thread) => {
    const asked = await findDealMessage(tx, id);
    if (asked) return shown(asked);
    if (!listing.live) throw new Refusal("LISTING_ENDED");
    const said = {
      id: crypto.randomUUID(),
      senderId,
      body: DEAL_DONE,
      createdAt: deps.clock.now(),
    };
    return post(tx, thread, { ...said, kind: "deal_done" });
  });
}

export function markRead(
  deps: Infrastructure,
  readerId: string,
  id: string,
  seen: number,
): Promise<void> {
  return inThread(deps, readerId, id, async (tx, { buyerId, sellerId, lastPosition, blocked }) => {
    const place = { conversationId: id, position: Math.min(seen, lastPosition) };
    if (!(await setRead(tx, readerId, place, deps.clock.now()))) return;
    const frame: ServerFrame = { type: "message:read", readerId, ...place };
    await tellMembers(tx, blocked ? [readerId] : [buyerId, sellerId], { frame });
  });
}
