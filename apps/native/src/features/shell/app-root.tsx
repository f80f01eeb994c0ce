import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { DarkTheme, router, SplashScreen, Stack, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { Platform } from "react-native";

import { useEndedSessionsWatch } from "@/features/auth/former-accounts";
import { useConnectionWatch } from "@/lib/connection-watch";
import { queryCache } from "@/lib/query-cache";
import { onSignOut } from "@/lib/session";
import { homeAtom } from "@/lib/session-state";
import { deleteSharedFiles } from "@/lib/share-file";
import { ConfirmHost } from "@/ui/confirm";
import { FONT_FILES } from "@/ui/fonts";
import { palette } from "@/ui/palette";
import { ToastHost } from "@/ui/toast-host";

import { DeviceProviders } from "./device-providers";

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.page,
    card: palette.page,
    primary: palette.amber,
  },
};

void SplashScreen.preventAutoHideAsync();

export function AppRoot(): ReactNode {
  const home = useAtomValue(homeAtom);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser redraws text when its font arrives; a phone does not, so it waits behind the splash.
  const ready = fontsLoaded || fontError !== null || Platform.OS === "web";
  useConnectionWatch();
  useEndedSessionsWatch();
  useEffect(() => onSignOut(deleteSharedFiles), []);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  useEffect(() => {
    if (Platform.OS !== "web") return;
    // When a guard redirects at launch, the address bar follows only at the next change of state.
    const timer = setTimeout(() => router.setParams({}));
    return () => clearTimeout(timer);
  }, []);

  if (!ready) return null;
  return (
    <DeviceProviders>
      <QueryClientProvider client={queryCache}>
        <ThemeProvider value={THEME}>
          <StatusBar style="light" />
          <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
            <Stack.Protected guard={home === "/"}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={home === "/welcome"}>
              <Stack.Screen name="welcome" />
            </Stack.Protected>
            <Stack.Protected guard={home === "/sign-in"}>
              <Stack.Screen name="(signed-out)" />
            </Stack.Protected>
          </Stack>
          <ToastHost />
          <ConfirmHost />
        </ThemeProvider>
      </QueryClientProvider>
    </DeviceProviders>
  );
}
