import type { ReactNode } from "react";
import { Alert } from "react-native";

import type { ConfirmOptions } from "./confirm-options";

/** Resolves to whether the user agreed. */
export function askToConfirm(question: ConfirmOptions): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = "Cancel", destructive } = question;
  return new Promise((answer) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: destructive ? "destructive" : "default",
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false), userInterfaceStyle: "dark" },
    );
  });
}

/** A phone draws the dialog itself. */
export function ConfirmHost(): ReactNode {
  return null;
}
