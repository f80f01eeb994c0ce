import { DONE } from "@shelf/api/schemas/common";
import { readConversation, readInbox, startConversation } from "@shelf/core/chat/conversations";
import { listMessages, markDealDone, markRead, sendMessage } from "@shelf/core/chat/messages";

import { collector } from "./base";

export const chatHandlers = {
  inbox: collector.chat.inbox.handler(({ context: { core, userId }, input }) =>
    readInbox(core, userId, input.cursor),
  ),

  start: collector.chat.start.handler(({ context: { core, userId }, input }) =>
    startConversation(core, userId, input.listingId),
  ),

  read: collector.chat.read.handler(({ context: { core, userId }, input }) =>
    readConversation(core, userId, input.id),
  ),

  messages: collector.chat.messages.handler(({ context: { core, userId }, input }) =>
    listMessages(core, userId, input.id, input.cursor),
  ),

  send: collector.chat.send.handler(({ context: { core, userId }, input }) =>
    sendMessage(core, userId, input),
  ),

  markRead: collector.chat.markRead.handler(async ({ context: { core, userId }, input }) => {
    await markRead(core, userId, input.id, input.position);
    return DONE;
  }),

  markDealDone: collector.chat.markDealDone.handler(({ context: { core, userId }, input }) =>
    markDealDone(core, userId, input.id),
  ),
};
