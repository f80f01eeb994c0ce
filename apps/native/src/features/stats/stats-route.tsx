import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { type FigureParams, linkedFigure } from "./figure-link";
import { FigureScreen } from "./figure-screen";
import { StatsScreen } from "./stats-screen";

/**
 * Stats, or the items behind one of its figures. Both draw charts, and they share a route because
 * Metro moves code that two routes import into the script that every screen loads.
 */
export function StatsRoute(): ReactNode {
  const figure = linkedFigure(useLocalSearchParams<FigureParams>());
  return figure ? <FigureScreen figure={figure} /> : <StatsScreen />;
}
