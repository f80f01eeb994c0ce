import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import { useAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { drawnToastAtom } from "@/lib/toast";

import { Button } from "./button";
import { Icon } from "./icon";
import { KeyboardFooter } from "./keyboard";
import { Text } from "./text";

const SHOWN_MS = { plain: 4000, withAction: 7000 };

/** Clears a form's footer, or the tab bar with a selection's bar on it. */
const ABOVE_BARS = 120;

export function ToastHost(): ReactNode {
  const [toast, setToast] = useAtom(drawnToastAtom);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.action ? "withAction" : "plain"]);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  const action = toast?.action;
  const failed = toast?.tone === "error";
  return (
    <View role="status" style={[styles.through, styles.host, { bottom: bottom + ABOVE_BARS }]}>
      {toast && (
        <KeyboardFooter>
          <View
            style={styles.through}
            className="min-h-12 max-w-md flex-row items-center rounded-xl border border-line bg-raised pl-3.5"
          >
            <View className="pointer-events-none shrink flex-row items-center gap-2.5 py-3 pr-4">
              <Icon
                glyph={failed ? IconAlertCircle : IconCircleCheck}
                tone={failed ? "danger" : "good"}
              />
              <Text className="shrink">{toast.message}</Text>
            </View>
            {action && (
              <Button
                small
                variant="plain"
                label={action.label}
                onPress={() => {
                  setToast(null);
                  action.onPress();
                }}
              />
            )}
          </View>
        </KeyboardFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  through: { pointerEvents: "box-none" },
  host: {
    position: "absolute",
    left: 16,
    right: 16,
    flexDirection: "row",
    justifyContent: "center",
  },
});
