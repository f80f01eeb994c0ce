import { readChanges } from "@shelf/core/holdings/changes";

import { collector } from "./base";

export const syncHandlers = {
  changes: collector.sync.changes.handler(({ context: { core, userId }, input }) =>
    readChanges(core, userId, input),
  ),
};
