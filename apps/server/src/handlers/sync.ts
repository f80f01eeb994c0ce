import { readChanges } from "@shelf/core/collection/changes";

import { signedInRoutes } from "./base";

export const syncHandlers = {
  changes: signedInRoutes.sync.changes.handler(({ context: { deps, userId }, input }) =>
    readChanges(deps, userId, input),
  ),
};
