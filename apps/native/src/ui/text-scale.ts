import { useWindowDimensions } from "react-native";

import { LARGEST_TEXT_SCALE } from "@/ui/text";

/** How much larger than designed the user has set text to be. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
}
