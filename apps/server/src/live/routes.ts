import { upgradeWebSocket } from "@hono/bun";
import { Hono } from "hono";
import type { WSContext } from "hono/ws";

import type { Accounts } from "@shelf/auth/accounts";
import type { Core } from "@shelf/core/context";
import { RESTORED, SESSION_ENDED } from "@shelf/db/queries/notices";

import { relayChat, relayFeed } from "./relay";
import { Switchboard } from "./switchboard";

/** Hono wraps the socket anew for each event, so only Bun's own can be told apart from others. */
function socketOf(context: WSContext): Bun.ServerWebSocket {
  return context.raw as Bun.ServerWebSocket;
}

export async function liveRoutes(core: Core, accounts: Accounts): Promise<Hono> {
  const board = new Switchboard((token) => accounts.findSession(token));
  await core.notices.listen(SESSION_ENDED, (sessionId) => board.endSession(sessionId));
  await core.notices.listen(RESTORED, () => board.drop());
  core.notices.onGap(() => board.drop());
  await relayChat(core, board);
  await relayFeed(core, board);

  return new Hono().get(
    "/",
    upgradeWebSocket(() => ({
      onOpen: (_event, context) => board.opened(socketOf(context)),
      onMessage: ({ data }, context) => void board.heard(socketOf(context), data),
      onClose: (_event, context) => board.closed(socketOf(context)),
    })),
  );
}
