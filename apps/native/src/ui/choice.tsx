import type { ReactNode } from "react";
import { View } from "react-native";

import { haptic } from "@/lib/haptics";

import { Chip } from "./chip";
import type { Option } from "./option";
import { palette } from "./palette";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface Props<Value> {
  /** Spoken. Wrap the control in Labelled to show it too. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of up to four short options, side by side at full width. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl border border-edge bg-raised p-0.5"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            className="min-h-11 flex-1 items-center justify-center rounded-[10px] px-1"
            style={chosen && { backgroundColor: option.colour ?? palette.amber }}
            onPress={() => {
              haptic("tap");
              onChange(option.value);
            }}
          >
            <Text variant="label" tone={chosen ? "onAmber" : "ink"} className="text-center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

/** One of several options, as chips that wrap. */
export function ChipChoice<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
      {options.map((option) => (
        <Chip
          key={option.label}
          kind="choice"
          label={option.label}
          colour={option.colour}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
