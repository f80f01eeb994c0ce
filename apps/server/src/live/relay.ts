// Passes on to this process's sockets what any process has written.
import type { ServerFrame } from "@shelf/api/socket";
import { type ChatNotice, frameFor } from "@shelf/core/chat/messages";
import type { Ground } from "@shelf/core/context";
import { audienceOf } from "@shelf/core/feed";
import { CHAT, FEED_CHANGED } from "@shelf/db/queries/notices";

import type { Switchboard } from "./switchboard";

/** A pasted list of 200 films tells each follower a few times, not 200. */
const FEED_GATHER_MS = 750;

export async function relayChat(core: Ground, board: Switchboard): Promise<void> {
  let delivered = Promise.resolve();

  await core.notices.listen(CHAT, (payload) => {
    const notice = JSON.parse(payload) as ChatNotice;
    if (!notice.to.some((userId) => board.isConnected(userId))) return;
    const loading = frameFor(core, notice).catch((err: unknown): ServerFrame | undefined => {
      core.log.warn({ err }, "A message could not be relayed");
      board.drop(notice.to);
      return undefined;
    });
    // Frames load side by side, and go out in the order of their notices.
    delivered = delivered.then(async () => {
      const frame = await loading;
      return frame && board.tell(notice.to, frame);
    });
  });
}

export async function relayFeed(core: Ground, board: Switchboard): Promise<void> {
  const gathering = new Set<string>();

  async function tellFollowers(actorId: string): Promise<void> {
    gathering.delete(actorId);
    if (board.isEmpty) return;
    try {
      board.tell(await audienceOf(core, actorId), { type: "feed:changed", actorId });
    } catch (err) {
      core.log.warn({ err }, "A feed event could not be relayed");
    }
  }

  await core.notices.listen(FEED_CHANGED, (actorId) => {
    if (board.isEmpty || gathering.has(actorId)) return;
    gathering.add(actorId);
    setTimeout(tellFollowers, FEED_GATHER_MS, actorId).unref();
  });
}
