import { insightReport } from "../schemas/insights";
import { refuses, signedIn } from "./base";

const forPro = signedIn.errors(refuses("PRO_REQUIRED", "INSIGHTS_UNAVAILABLE"));

export const insightsContract = {
  read: forPro
    .route({ method: "GET", path: "/insights", summary: "The insights, generated now if stale" })
    .output(insightReport),

  refresh: forPro
    .route({
      method: "POST",
      path: "/insights/refresh",
      summary: "Generate the insights again, at most once in 10 minutes",
    })
    .output(insightReport),
};
