import { z } from "zod";

import { currency, done } from "../schemas/common";
import { insightKind, insightReport } from "../schemas/insights";
import { refuses, signedIn } from "./base";

const inCurrency = z.object({
  currency: currency.optional().describe("Unless given, the one with most valued items"),
});
const forPro = signedIn
  .errors(refuses("PRO_REQUIRED", "INSIGHTS_UNAVAILABLE"))
  .output(insightReport);

export const insightsContract = {
  read: forPro
    .route({ method: "GET", path: "/insights", summary: "The insights, generated now if stale" })
    .input(inCurrency),

  refresh: forPro
    .route({
      method: "POST",
      path: "/insights/refresh",
      summary: "Generate the insights again, at most once in 10 minutes",
    })
    .input(inCurrency.optional()),

  dismiss: signedIn
    .route({
      method: "PUT",
      path: "/insights/dismissed/{kind}",
      summary: "Hide one kind of insight for 30 days",
    })
    .input(z.object({ kind: insightKind }))
    .output(done),

  restore: signedIn
    .route({ method: "DELETE", path: "/insights/dismissed", summary: "Show every kind again" })
    .output(done),
};
