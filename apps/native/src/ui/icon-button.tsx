import type { ReactNode } from "react";
import { View } from "react-native";

import { classes } from "./classes";
import { CountBadge } from "./count-badge";
import { type IconComponent, Icon } from "./icon";
import type { Tone } from "./palette";
import { Tappable } from "./tappable";

const FILLS = { plain: "", raised: "bg-raised", primary: "bg-amber", scrim: "bg-scrim" };

interface Props {
  icon: IconComponent;
  /** Spoken, never shown. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof FILLS;
  tone?: Tone;
  disabled?: boolean;
  /** A count in the corner, such as unread messages. Say it in the label too. */
  badge?: number;
}

/** Draws 36 points inside a 44-point target. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone = variant === "primary" ? "onAmber" : "ink",
  disabled,
  badge = 0,
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="size-11 items-center justify-center rounded-full"
    >
      <View className={classes("size-9 items-center justify-center rounded-full", FILLS[variant])}>
        <Icon glyph={icon} size={variant === "plain" ? 22 : 20} tone={tone} />
      </View>
      <CountBadge count={badge} className="top-0.5 right-0" />
    </Tappable>
  );
}
