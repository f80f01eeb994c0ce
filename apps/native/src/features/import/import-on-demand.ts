import { onDemand } from "@/ui/on-demand";

import type * as Screens from "./import-routes";

function importScreen(name: keyof typeof Screens): ReturnType<typeof onDemand> {
  return onDemand(async () => (await import("./import-routes"))[name]);
}

export const ChooseOnDemand = importScreen("ChooseScreen");
export const PasteOnDemand = importScreen("PasteScreen");
export const ImportOnDemand = importScreen("ImportScreen");
export const ReviewOnDemand = importScreen("ReviewScreen");
export const LimitOnDemand = importScreen("LimitScreen");
