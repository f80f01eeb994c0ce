import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconX from "@tabler/icons-react-native/IconX";
import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "@/lib/navigation";

import { IconButton } from "./icon-button";
import { KeyboardFooter, KeyboardInset, KeyboardScroll } from "./keyboard";
import { Page } from "./page";
import { Text } from "./text";

interface HeaderProps {
  title?: string;
  /** A chevron, or a cross for a task that can be abandoned. */
  leave?: "back" | "close";
  /** Where leaving leads when there is nothing to go back to. */
  fallback?: Href;
  /** Runs in place of going back. */
  onLeave?: () => void;
  actions?: ReactNode;
  /** Floats the buttons over content that starts at the very top, such as a backdrop. */
  overlay?: boolean;
}

interface Props extends HeaderProps {
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function Header({
  title,
  leave = "back",
  fallback,
  onLeave,
  actions,
  overlay,
}: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, overlay && styles.floating, { paddingTop: top + 8 }]}>
      <IconButton
        icon={leave === "back" ? IconChevronLeft : IconX}
        label={leave === "back" ? "Back" : "Close"}
        variant={overlay ? "scrim" : "raised"}
        onPress={onLeave ?? (() => goBack(fallback))}
      />
      <View className="pointer-events-none flex-1 px-2">
        {title !== undefined && !overlay && (
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

/** Also keeps the content clear of the home bar when there is no footer. */
function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="bg-page" style={{ paddingBottom: bottom }}>
      {children && <View className="gap-2 border-t border-line px-4 py-3">{children}</View>}
    </View>
  );
}

/** A pushed screen's frame. Its content fills the rest, and brings its own scrolling and gutter. */
export function StackScreen({ footer, children, ...header }: Props): ReactNode {
  return (
    <Page>
      <KeyboardInset>
        <Header {...header} />
        <View className="flex-1">{children}</View>
        <Footer>{footer}</Footer>
      </KeyboardInset>
    </Page>
  );
}

/** A pushed screen of fields, which scrolls and keeps the focused one above the keyboard. */
export function FormScreen({ footer, children, ...header }: Props): ReactNode {
  return (
    <Page>
      <Header {...header} />
      <KeyboardScroll keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        {children}
      </KeyboardScroll>
      <KeyboardFooter>
        <Footer>{footer}</Footer>
      </KeyboardFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: 12, paddingBottom: 8 },
  floating: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: "box-none",
  },
  form: { flexGrow: 1, gap: 20, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 32 },
});
