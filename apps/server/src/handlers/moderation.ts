import { DONE } from "@shelf/api/schemas/common";
import { block, blockedBy, fileReport, unblock } from "@shelf/core/moderation";

import { signedInRoutes } from "./base";

const { moderation } = signedInRoutes;

export const moderationHandlers = {
  blocked: moderation.blocked.handler(async ({ context: { deps, userId } }) => ({
    blocked: await blockedBy(deps, userId),
  })),

  block: moderation.block.handler(async ({ context: { deps, userId }, input }) => {
    await block(deps, userId, input.userId);
    return DONE;
  }),

  unblock: moderation.unblock.handler(async ({ context: { deps, userId }, input }) => {
    await unblock(deps, userId, input.userId);
    return DONE;
  }),

  report: moderation.report.handler(async ({ context: { deps, userId }, input }) => {
    await fileReport(deps, userId, input);
    return DONE;
  }),
};
