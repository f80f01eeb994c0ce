import { DONE } from "@shelf/api/schemas/common";
import { block, blockedBy, fileReport, unblock } from "@shelf/core/moderation";

import { collector } from "./base";

const { moderation } = collector;

export const moderationHandlers = {
  blocked: moderation.blocked.handler(async ({ context: { core, userId } }) => ({
    blocked: await blockedBy(core, userId),
  })),

  block: moderation.block.handler(async ({ context: { core, userId }, input }) => {
    await block(core, userId, input.userId);
    return DONE;
  }),

  unblock: moderation.unblock.handler(async ({ context: { core, userId }, input }) => {
    await unblock(core, userId, input.userId);
    return DONE;
  }),

  report: moderation.report.handler(async ({ context: { core, userId }, input }) => {
    await fileReport(core, userId, input);
    return DONE;
  }),
};
