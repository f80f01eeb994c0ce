import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnounced } from "./announced";
import { type Action, Button } from "./button";
import { classes } from "./classes";
import { type IconComponent, Icon } from "./icon";
import { Text } from "./text";

const TONES = {
  quiet: { icon: IconInfoCircle, frame: "border-edge bg-card" },
  info: { icon: IconInfoCircle, frame: "border-info/25 bg-info/10" },
  good: { icon: IconCircleCheck, frame: "border-good/25 bg-good/10" },
  amber: { icon: IconAlertTriangle, frame: "border-amber/25 bg-amber/10" },
  danger: { icon: IconAlertCircle, frame: "border-danger/25 bg-danger/10" },
};

interface Props {
  message: string;
  detail?: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  action?: Action;
  className?: string;
}

/** A banner in the flow of a screen. Screen readers announce it. */
export function Notice({
  message,
  detail,
  tone = "quiet",
  icon,
  action,
  className,
}: Props): ReactNode {
  const style = TONES[tone];
  useAnnounced(tone === "danger" || tone === "amber" ? message : undefined);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      className={classes(
        "min-h-11 flex-row items-center rounded-xl border pl-3",
        style.frame,
        className,
      )}
    >
      <Icon glyph={icon ?? style.icon} tone={tone} />
      <View className="flex-1 gap-0.5 py-2.5 pr-3 pl-2.5">
        <Text variant={detail ? "label" : "body"}>{message}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {action && <Button {...action} small variant="plain" />}
    </View>
  );
}
