import { onDemand } from "@/ui/on-demand";

import type * as Screens from "./stats-routes";

/** These screens share one chunk, because Metro moves code that two chunks import into the first-load script. */
function statsScreen(name: keyof typeof Screens): ReturnType<typeof onDemand> {
  return onDemand(async () => (await import("./stats-routes"))[name]);
}

export const StatsOnDemand = statsScreen("StatsScreen");
export const FigureOnDemand = statsScreen("FigureScreen");
export const CompletionOnDemand = statsScreen("CompletionScreen");
export const OwnedTwiceOnDemand = statsScreen("OwnedTwiceScreen");
export const YearOnDemand = statsScreen("YearScreen");
export const ValuesOnDemand = statsScreen("MissingValuesScreen");
