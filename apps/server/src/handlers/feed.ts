import { readFeed } from "@shelf/core/feed";

import { collector } from "./base";

export const feedHandlers = {
  read: collector.feed.read.handler(({ context: { core, userId }, input }) =>
    readFeed(core, userId, input.cursor),
  ),
};
