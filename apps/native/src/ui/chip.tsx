import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { haptic } from "@/lib/haptics";

import { type IconComponent, Icon } from "./icon";
import { palette, tint } from "./palette";
import { Tappable } from "./tappable";
import { Text } from "./text";

const ROLES = { toggle: "checkbox", choice: "radio", picker: "button", action: "button" } as const;

interface Props {
  label: string;
  onPress: () => void;
  /** A toggle is on or off, a choice is one of several, and a picker opens a sheet. */
  kind?: keyof typeof ROLES;
  selected?: boolean;
  /** In place of amber, for a format. */
  colour?: string;
  icon?: IconComponent;
  "aria-label"?: string;
}

/** Draws 32 points inside a 44-point target. */
export function Chip({
  label,
  onPress,
  kind = "toggle",
  selected = false,
  colour = palette.amber,
  icon,
  "aria-label": spoken,
}: Props): ReactNode {
  const checkable = ROLES[kind] !== "button";
  const chosen = checkable
    ? { fill: colour, edge: colour, ink: palette.onAmber }
    : { fill: tint(colour), edge: `${colour}66`, ink: colour };
  const colours = selected
    ? chosen
    : { fill: palette.raised, edge: palette.edge, ink: palette.ink };

  return (
    <Tappable
      role={ROLES[kind]}
      aria-label={spoken}
      aria-checked={checkable ? selected : undefined}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full"
      onPress={() => {
        haptic("tap");
        onPress();
      }}
    >
      <View
        className="min-h-8 flex-row items-center justify-center gap-1 rounded-full border px-3"
        style={{ backgroundColor: colours.fill, borderColor: colours.edge }}
      >
        {icon && <Icon glyph={icon} size={15} colour={colours.ink} />}
        <Text
          variant="label"
          numberOfLines={1}
          className="shrink text-[13px]"
          style={{ color: colours.ink }}
        >
          {label}
        </Text>
        {kind === "picker" && <Icon glyph={IconChevronDown} size={14} colour={colours.ink} />}
      </View>
    </Tappable>
  );
}

/** One scrolling line of chips from edge to edge. It brings its own gutter. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="items-center gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
