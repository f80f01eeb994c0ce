export { ImportScreen } from "./import-screen";
export { LimitScreen } from "./review/limit-screen";
export { ReviewScreen } from "./review/review-screen";
export { ChooseScreen } from "./start/choose-screen";
export { PasteScreen } from "./start/paste-screen";
