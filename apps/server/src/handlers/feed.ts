import { readFeed } from "@shelf/core/feed";

import { signedInRoutes } from "./base";

export const feedHandlers = {
  read: signedInRoutes.feed.read.handler(({ context: { deps, userId }, input }) =>
    readFeed(deps, userId, input.cursor),
  ),
};
