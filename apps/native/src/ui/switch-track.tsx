import type { ReactNode } from "react";
import { Switch } from "react-native";

import { palette } from "./palette";

const TRACK = { false: palette.field, true: palette.amber };

export function SwitchTrack({ on }: { on: boolean }): ReactNode {
  return <Switch value={on} trackColor={TRACK} thumbColor={palette.ink} />;
}
