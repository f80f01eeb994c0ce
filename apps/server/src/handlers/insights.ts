import { readInsights, refreshInsights } from "@shelf/core/insights/insights";

import { signedInRoutes } from "./base";

export const insightsHandlers = {
  read: signedInRoutes.insights.read.handler(({ context: { deps, userId } }) =>
    readInsights(deps, userId),
  ),

  refresh: signedInRoutes.insights.refresh.handler(({ context: { deps, userId } }) =>
    refreshInsights(deps, userId),
  ),
};
