import { DONE } from "@shelf/api/schemas/common";
import { readConversation, readInbox, startConversation } from "@shelf/core/chat/conversations";
import { listMessages, markDealDone, markRead, sendMessage } from "@shelf/core/chat/messages";

import { signedInRoutes } from "./base";

export const chatHandlers = {
  inbox: signedInRoutes.chat.inbox.handler(({ context: { deps, userId }, input }) =>
    readInbox(deps, userId, input.cursor),
  ),

  start: signedInRoutes.chat.start.handler(({ context: { deps, userId }, input }) =>
    startConversation(deps, userId, input.listingId),
  ),

  read: signedInRoutes.chat.read.handler(({ context: { deps, userId }, input }) =>
    readConversation(deps, userId, input.id),
  ),

  messages: signedInRoutes.chat.messages.handler(({ context: { deps, userId }, input }) =>
    listMessages(deps, userId, input.id, input.cursor),
  ),

  send: signedInRoutes.chat.send.handler(({ context: { deps, userId }, input }) =>
    sendMessage(deps, userId, input),
  ),

  markRead: signedInRoutes.chat.markRead.handler(async ({ context: { deps, userId }, input }) => {
    await markRead(deps, userId, input.id, input.position);
    return DONE;
  }),

  markDealDone: signedInRoutes.chat.markDealDone.handler(({ context: { deps, userId }, input }) =>
    markDealDone(deps, userId, input.id),
  ),
};
