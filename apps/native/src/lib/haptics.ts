import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export type HapticKind = "tap" | "success" | "warning" | "error";

// Android's own constants need no vibration permission, and obey the touch feedback setting.
const ON_ANDROID = {
  tap: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Confirm,
  warning: Haptics.AndroidHaptics.Long_Press,
  error: Haptics.AndroidHaptics.Reject,
};

const ON_IOS = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

function play(kind: HapticKind): Promise<void> {
  if (Platform.OS === "android") return Haptics.performAndroidHapticsAsync(ON_ANDROID[kind]);
  return kind === "tap" ? Haptics.selectionAsync() : Haptics.notificationAsync(ON_IOS[kind]);
}

export function haptic(kind: HapticKind): void {
  // Older phones lack some effects, and nothing depends on one.
  if (Platform.OS !== "web") play(kind).catch(() => undefined);
}
