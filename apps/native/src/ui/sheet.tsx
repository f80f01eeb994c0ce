import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isSecondTap } from "./double-tap";
import { Entrance } from "./entrance";
import { IconButton } from "./icon-button";
import { KeyboardInset } from "./keyboard";
import { Overlay } from "./overlay";
import { Text } from "./text";

const PANEL = { maxHeight: "85%", width: "100%", maxWidth: 560 } as const;

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stays under the title while the content scrolls. */
  header?: ReactNode;
  /** Buttons side by side; give each `flex-1`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ open, onClose, title, header, footer, children }: SheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <KeyboardInset>
        <View className="flex-1 items-center justify-end bg-scrim">
          <Pressable
            accessible={false}
            tabIndex={-1}
            className="absolute inset-0"
            onPress={(event) => {
              if (!isSecondTap(event)) onClose();
            }}
          />
          <Entrance rise={48} style={PANEL}>
            <View
              onAccessibilityEscape={onClose}
              className="shrink rounded-t-2xl border border-b-0 border-line bg-card"
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center gap-2 py-2 pr-2 pl-5">
                <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={IconX} label="Close" tone="quiet" onPress={onClose} />
              </View>
              {header && <View className="px-5 pb-2">{header}</View>}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="gap-4 px-5 pb-5"
              >
                {children}
              </ScrollView>
              {footer && <View className="flex-row gap-3 px-5 pb-4">{footer}</View>}
            </View>
          </Entrance>
        </View>
      </KeyboardInset>
    </Overlay>
  );
}
