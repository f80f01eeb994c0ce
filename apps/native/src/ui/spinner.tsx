import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { palette, type Tone } from "./palette";

export function Spinner({
  tone = "amber",
  label = "Loading",
}: {
  tone?: Tone;
  label?: string;
}): ReactNode {
  return <ActivityIndicator aria-label={label} color={palette[tone]} />;
}
