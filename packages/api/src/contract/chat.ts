import { z } from "zod";

import { conversation, message, newMessage } from "../schemas/chat";
import { byId, cursor, done, id, nextCursor } from "../schemas/common";
import { refuses, signedIn } from "./base";

/** To anyone but its buyer and seller, a conversation does not exist. */
const member = signedIn.errors(refuses("NOT_FOUND"));
const speaker = member.errors(refuses("BLOCKED", "COLLECTOR_LEFT", "ID_TAKEN"));

export const chatContract = {
  inbox: signedIn
    .route({ method: "GET", path: "/conversations", summary: "The inbox, latest message first" })
    .input(z.object({ cursor }))
    .output(z.object({ conversations: z.array(conversation), nextCursor, unread: z.int() })),

  start: signedIn
    .route({ method: "POST", path: "/conversations", summary: "The caller's chat about a listing" })
    .errors(refuses("NOT_FOUND", "OWN_LISTING", "LISTING_ENDED", "BLOCKED"))
    .input(z.object({ listingId: id }))
    .output(conversation),

  read: member
    .route({ method: "GET", path: "/conversations/{id}", summary: "One conversation" })
    .input(byId)
    .output(conversation),

  messages: member
    .route({
      method: "GET",
      path: "/conversations/{id}/messages",
      summary: "Messages, newest first",
    })
    .input(z.object({ id, cursor }))
    .output(z.object({ messages: z.array(message), nextCursor })),

  send: speaker
    .route({ method: "POST", path: "/conversations/{id}/messages", summary: "Send a message" })
    .input(newMessage)
    .output(message),

  markRead: member
    .route({ method: "POST", path: "/conversations/{id}/read", summary: "Mark messages as read" })
    .input(z.object({ id, position: z.int32().min(1).describe("The last one seen") }))
    .output(done),

  markDealDone: speaker
    .route({
      method: "POST",
      path: "/conversations/{id}/deal-done",
      summary: "As the buyer, ask the seller to close the listing",
    })
    .errors(refuses("FORBIDDEN", "LISTING_ENDED"))
    .input(byId)
    .output(message),
};
