import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { useAtomValue } from "jotai";
import { Alert } from "react-native";

import { DeviceProviders } from "@/features/shell/device-providers";
import { hasNetworkAtom } from "@/lib/connection";
import { newId } from "@/lib/new-id";
import { queryCache } from "@/lib/query-cache";
import { accountAtom, saveSession } from "@/lib/session-state";
import { store } from "@/lib/store";
import { ToastHost } from "@/ui/toast-host";

import { fakeServer } from "./fake-server";

/** A new id each time, so that no test sees another's stores. */
export const anAccount = (fields = {}) => ({
  id: newId(),
  email: "ripley@example.com",
  displayName: "Ripley",
  avatarUrl: null,
  isPublic: false,
  hasPassword: true,
  itemCount: 0,
  plan: "free",
  proUntil: null,
  ...fields,
});

/** What `addItem` takes. */
export function aDraft(title, format) {
  return { title, format, year: 1979, posterPath: null, genreIds: [], contents: [] };
}

export function signIn(fields) {
  const account = anAccount(fields);
  saveSession("test-token", account);
  fakeServer.on("GET /me", account);
  return account;
}

function Providers() {
  return (
    <DeviceProviders>
      <QueryClientProvider client={queryCache}>
        {useAtomValue(accountAtom) && <Stack screenOptions={{ headerShown: false }} />}
        <ToastHost />
      </QueryClientProvider>
    </DeviceProviders>
  );
}

const Elsewhere = () => null;

/**
 * Draws signed-in screens in the real router: `{ "item/[id]": Screen }`, or one screen for "/".
 * Any other address leads to an empty screen, so `toHavePathname` can check where a tap went.
 * The router's test library turns fake timers on.
 */
export async function showScreens(routes, url = "/") {
  if (!store.get(accountAtom)) signIn();
  const screens = typeof routes === "function" ? { index: routes } : routes;
  renderRouter(
    { _layout: Providers, index: Elsewhere, "[...elsewhere]": Elsewhere, ...screens },
    { initialUrl: url },
  );
  await act(async () => {});
}

export async function setOffline(offline = true) {
  await act(async () => store.set(hasNetworkAtom, !offline));
}

/** Presses a button of the latest system alert, and gives the alert's title and message. */
export async function answerAlert(label) {
  const [title, message, buttons] = Alert.alert.mock.lastCall;
  await act(async () => buttons.find(({ text }) => text === label).onPress());
  return { title, message };
}

/** Lets React draw between timers, as it does in real time. */
export async function pass(ms) {
  for (let passed = 0; passed < ms; passed += 50)
    await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Presses a control, and lets what it started finish. */
export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(50);
}
