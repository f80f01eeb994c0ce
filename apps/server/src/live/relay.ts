// Passes on to this process's sockets what any process has written.
import type { ServerFrame } from "@shelf/api/socket";
import type { FactsNotification } from "@shelf/core/catalogue/facts-job";
import { type ChatNotification, frameFor } from "@shelf/core/chat/messages";
import { feedRecipients } from "@shelf/core/feed";
import type { Infrastructure } from "@shelf/core/infrastructure";
import { CHAT, FACTS_CHANGED, FEED_CHANGED } from "@shelf/db/queries/notifications";

import type { SocketHub } from "./socket-hub";

/** A pasted list of 200 films tells each follower a few times, not 200. */
const FEED_THROTTLE_MS = 750;

export async function relayChat(deps: Infrastructure, hub: SocketHub): Promise<void> {
  let delivered = Promise.resolve();

  await deps.notifications.listen(CHAT, (payload) => {
    const notification = JSON.parse(payload) as ChatNotification;
    if (!notification.to.some((userId) => hub.isConnected(userId))) return;
    const loading = frameFor(deps, notification).catch((err: unknown): ServerFrame | undefined => {
      deps.log.warn({ err }, "A message could not be relayed");
      hub.drop(notification.to);
      return undefined;
    });
    // Frames load side by side, and go out in the order of their notifications.
    delivered = delivered.then(async () => {
      const frame = await loading;
      return frame && hub.sendTo(notification.to, frame);
    });
  });
}

export function relayFacts(deps: Infrastructure, hub: SocketHub): Promise<void> {
  return deps.notifications.listen(FACTS_CHANGED, (payload) => {
    const { ownerId, workKeys } = JSON.parse(payload) as FactsNotification;
    hub.sendTo([ownerId], { type: "facts:changed", workKeys });
  });
}

export async function relayFeed(deps: Infrastructure, hub: SocketHub): Promise<void> {
  const pending = new Set<string>();

  async function notifyFollowers(actorId: string): Promise<void> {
    pending.delete(actorId);
    if (hub.isEmpty) return;
    try {
      hub.sendTo(await feedRecipients(deps, actorId), { type: "feed:changed", actorId });
    } catch (err) {
      deps.log.warn({ err }, "A feed event could not be relayed");
    }
  }

  await deps.notifications.listen(FEED_CHANGED, (actorId) => {
    if (hub.isEmpty || pending.has(actorId)) return;
    pending.add(actorId);
    setTimeout(notifyFollowers, FEED_THROTTLE_MS, actorId).unref();
  });
}
