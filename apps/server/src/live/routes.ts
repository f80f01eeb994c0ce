import { upgradeWebSocket } from "@hono/bun";
import { Hono } from "hono";
import type { WSContext } from "hono/ws";

import type { Accounts } from "@shelf/auth/accounts";
import type { Dependencies } from "@shelf/core/dependencies";
import { RESTORED, SESSION_ENDED, SHELF_CHANGED } from "@shelf/db/queries/notifications";

import { relayChat, relayFacts, relayFeed } from "./relay";
import { SocketHub } from "./socket-hub";

/** Hono wraps the socket anew for each event, so only Bun's own can be told apart from others. */
function socketOf(context: WSContext): Bun.ServerWebSocket {
  return context.raw as Bun.ServerWebSocket;
}

export async function liveRoutes(deps: Dependencies, accounts: Accounts): Promise<Hono> {
  const hub = new SocketHub((token) => accounts.findSession(token));
  await deps.notifications.listen(SESSION_ENDED, (sessionId) => hub.endSession(sessionId));
  await deps.notifications.listen(RESTORED, () => hub.drop());
  deps.notifications.onGap(() => hub.drop());
  await deps.notifications.listen(SHELF_CHANGED, (ownerId) =>
    hub.sendTo([ownerId], { type: "shelf:changed" }),
  );
  await relayChat(deps, hub);
  await relayFacts(deps, hub);
  await relayFeed(deps, hub);

  return new Hono().get(
    "/",
    upgradeWebSocket(() => ({
      onOpen: (_event, context) => hub.onOpen(socketOf(context)),
      onMessage: ({ data }, context) => void hub.onMessage(socketOf(context), data),
      onClose: (_event, context) => hub.onClose(socketOf(context)),
    })),
  );
}
