import { readChanges } from "@shelf/core/collection/read";
import { saveOperations } from "@shelf/core/collection/write";
import { Refusal, refusalBody } from "@shelf/core/refusal";

import { signedInRoutes } from "./base";

export const syncHandlers = {
  changes: signedInRoutes.sync.changes.handler(({ context: { deps, userId }, input }) =>
    readChanges(deps, userId, input),
  ),

  save: signedInRoutes.sync.save.handler(async ({ context: { deps, userId }, input }) => {
    const outcomes = await saveOperations(deps, userId, input.operations);
    const results = input.operations.map(({ id }, n) =>
      outcomes[n] instanceof Refusal ? { id, error: refusalBody(outcomes[n]) } : { id },
    );
    return { results, now: deps.clock.now().toISOString() };
  }),
};
