import { DONE } from "@shelf/api/schemas/common";
import {
  dismissInsight,
  readInsights,
  refreshInsights,
  restoreInsights,
} from "@shelf/core/insights/insights";

import { signedInRoutes } from "./base";

const { read, refresh, dismiss, restore } = signedInRoutes.insights;

export const insightsHandlers = {
  read: read.handler(({ context: { deps, userId }, input }) =>
    readInsights(deps, userId, input.currency),
  ),

  refresh: refresh.handler(({ context: { deps, userId }, input }) =>
    refreshInsights(deps, userId, input?.currency),
  ),

  dismiss: dismiss.handler(({ context: { deps, userId }, input }) =>
    dismissInsight(deps, userId, input.kind).then(() => DONE),
  ),

  restore: restore.handler(({ context: { deps, userId } }) =>
    restoreInsights(deps, userId).then(() => DONE),
  ),
};
