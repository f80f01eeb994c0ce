import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** Listens to the browser's window while the screen is in view. A phone has no such events. */
export function useWindowEvent<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): void {
  const isListening = useIsFocused() && Platform.OS === "web";
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    if (!isListening) return undefined;
    const listen = (event: WindowEventMap[Type]): void => onEvent(event);
    window.addEventListener(type, listen);
    return () => window.removeEventListener(type, listen);
  }, [type, isListening]);
}
