import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { haptic } from "@/lib/haptics";

import { Card } from "./card";
import { type IconComponent, Icon } from "./icon";
import type { Tone } from "./palette";
import { Section } from "./section";
import { SwitchTrack } from "./switch-track";
import { Tappable } from "./tappable";
import { Text } from "./text";

const ROW = "min-h-13 flex-row items-center gap-3 px-4 py-3";

/** Rows in one card, with hairlines between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const card = (
    <Card className="gap-0 p-0">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? "border-t border-edge" : undefined}>{row}</View>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

interface RowWords {
  label: string;
  /** A second, quiet line. */
  detail?: string;
  icon?: IconComponent;
  tone?: Tone;
}

function Words({ label, detail, icon, tone }: RowWords): ReactNode {
  return (
    <>
      {icon && <Icon glyph={icon} size={20} tone={tone ?? "quiet"} />}
      <View className="min-w-20 flex-1 gap-0.5">
        <Text tone={tone} className="text-base">
          {label}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
    </>
  );
}

interface RowProps extends RowWords {
  /** Shown at the right: text, or anything that is not itself tappable. */
  value?: ReactNode;
  onPress?: () => void;
}

export function Row({ value, onPress, ...words }: RowProps): ReactNode {
  const content = (
    <>
      <Words {...words} />
      {typeof value === "string" ? (
        <Text tone="quiet" className="shrink text-right text-base">
          {value}
        </Text>
      ) : (
        value
      )}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} className={ROW}>
      {content}
      {words.tone !== "danger" && <Icon glyph={IconChevronRight} size={16} tone="quiet" />}
    </Tappable>
  );
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps): ReactNode {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={words.label}
      accessibilityHint={words.detail}
      disabled={disabled}
      className={ROW}
      onPress={() => {
        haptic("tap");
        onChange(!value);
      }}
    >
      <Words {...words} />
      <View aria-hidden className="pointer-events-none">
        <SwitchTrack on={value} />
      </View>
    </Tappable>
  );
}
