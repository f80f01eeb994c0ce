import { readInsights, refreshInsights } from "@shelf/core/insights/insights";

import { collector } from "./base";

export const insightsHandlers = {
  read: collector.insights.read.handler(({ context: { core, userId } }) =>
    readInsights(core, userId),
  ),

  refresh: collector.insights.refresh.handler(({ context: { core, userId } }) =>
    refreshInsights(core, userId),
  ),
};
