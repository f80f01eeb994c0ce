export { FigureScreen } from "./figures/figure-screen";
export { CompletionScreen } from "./shelf/completion";
export { OwnedTwiceScreen } from "./shelf/owned-twice";
export { StatsScreen } from "./stats-screen";
export { YearScreen } from "./year/year-screen";
export { MissingValuesScreen } from "./valuing/missing-values-screen";
