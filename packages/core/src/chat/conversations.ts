import type { Conversation } from "@shelf/api/schemas/chat";
import {
  type ConversationRow,
  countUnread,
  findConversation,
  findListingFor,
  inboxPage,
  insertConversation,
} from "@shelf/db/queries/conversations";
import { pickPackage } from "@shelf/rules/contents";
import { isLive } from "@shelf/rules/listing";
import { withFilmId } from "@shelf/rules/shared-item";

import type { Infrastructure } from "../infrastructure";
import { pageBy, parseTimeCursor } from "../paging";
import { Refusal } from "../refusal";
import { refuseSuspended } from "../suspension";

const PAGE_SIZE = 30;

function toConversation(userId: string, row: ConversationRow): Conversation {
  const { id, other, blocked, dealDone, unread, listing, last } = row;
  return {
    id,
    role: row.buyerId === userId ? "buyer" : "seller",
    other: other?.id ? { ...other, id: other.id } : null,
    blocked,
    listing: {
      ...withFilmId(listing ?? row.remembered),
      id: listing?.id ?? null,
      live: listing !== null && isLive(listing.status),
    },
    dealDone,
    lastMessage: last && { body: last.body, own: last.senderId === userId },
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    unread,
  };
}

export async function readInbox(
  deps: Infrastructure,
  userId: string,
  cursor?: string,
): Promise<{ conversations: Conversation[]; nextCursor: string | null; unread: number }> {
  const found = await inboxPage(deps.db, userId, PAGE_SIZE + 1, parseTimeCursor(cursor));
  const { rows, nextCursor } = pageBy(
    found.map((row) => toConversation(userId, row)),
    PAGE_SIZE,
    ({ lastMessageAt, id }) => `${lastMessageAt}_${id}`,
  );
  return { conversations: rows, nextCursor, unread: await countUnread(deps.db, userId) };
}

export async function readConversation(
  deps: Infrastructure,
  userId: string,
  id: string,
): Promise<Conversation> {
  const row = await findConversation(deps.db, userId, { id });
  if (!row) throw new Refusal("NOT_FOUND");
  return toConversation(userId, row);
}

/** A buyer has one conversation about a listing, and can return to it after the listing ends. */
export async function startConversation(
  deps: Infrastructure,
  buyerId: string,
  listingId: string,
): Promise<Conversation> {
  await refuseSuspended(deps.db, buyerId);
  const listing = await findListingFor(deps.db, buyerId, listingId);
  if (!listing) throw new Refusal("NOT_FOUND");
  const { sellerId, format, extraFormats } = listing;
  if (sellerId === buyerId) throw new Refusal("OWN_LISTING");
  if (listing.blocked) throw new Refusal("BLOCKED");

  const subject = { ...pickPackage(listing), format, extraFormats };
  if (isLive(listing.status))
    await insertConversation(deps.db, { ...subject, listingId, buyerId, sellerId });
  const row = await findConversation(deps.db, buyerId, { listingId });
  if (!row) throw new Refusal("LISTING_ENDED");
  return toConversation(buyerId, row);
}
