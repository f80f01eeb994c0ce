import { z } from "zod";

import { MAX_LENGTH } from "@shelf/rules/limits";

import { collectorCard, format, id, instant, text } from "./common";
import { packageCard } from "./contents";

export const newMessage = z.object({
  id,
  body: text(MAX_LENGTH.message).trim().min(1, "Write a message"),
  messageId: id.optional().describe("Chosen by the caller, so that a repeat sends nothing"),
});
export type NewMessage = z.infer<typeof newMessage>;

export const message = z.object({
  id,
  conversationId: id,
  senderId: id,
  position: z.int().describe("Counts up from 1 in each conversation, in the order of arrival"),
  kind: z.enum(["text", "deal_done"]),
  body: z.string(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Message = z.infer<typeof message>;

export const conversation = z.object({
  id,
  role: z.enum(["buyer", "seller"]).describe("The caller's"),
  other: collectorCard.nullable().describe("Empty once they have left"),
  blocked: z.boolean(),
  listing: packageCard.extend({
    id: id.nullable().describe("Empty once its seller has left"),
    live: z.boolean().describe("Active or reserved"),
    format,
    extraFormats: z.array(format),
  }),
  dealDone: z.boolean(),
  lastMessage: z.object({ body: z.string(), own: z.boolean() }).nullable(),
  lastMessageAt: instant.nullable(),
  unread: z.int(),
});
export type Conversation = z.infer<typeof conversation>;
