import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconChevronUp from "@tabler/icons-react-native/IconChevronUp";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface Props {
  label: string;
  /** Says what is inside while it is closed. */
  summary: string;
  open: boolean;
  onChange: (open: boolean) => void;
  children: ReactNode;
}

/** A heading that shows or hides what follows it, which keeps the parent's spacing. */
export function Disclosure({ label, summary, open, onChange, children }: Props): ReactNode {
  return (
    <>
      <Tappable
        aria-label={label}
        aria-expanded={open}
        accessibilityHint={summary}
        className="min-h-11 flex-row items-center gap-3 border-t border-line pt-4"
        onPress={() => onChange(!open)}
      >
        <View className="flex-1">
          <Text variant="heading">{label}</Text>
          {!open && <Text variant="caption">{summary}</Text>}
        </View>
        <Icon glyph={open ? IconChevronUp : IconChevronDown} size={20} tone="quiet" />
      </Tappable>
      {open && children}
    </>
  );
}
