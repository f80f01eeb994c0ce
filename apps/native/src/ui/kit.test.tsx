import { readFileSync } from "node:fs";

import { useQuery } from "@tanstack/react-query";
import { fakeServer, refusal } from "@test/fake-server";
import { answerAlert, setOffline, showScreens } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Burnt from "burnt";
import * as Haptics from "expo-haptics";
import { router } from "expo-router";
import { AccessibilityInfo, Platform, Text } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { showToast } from "@/lib/toast";

import { Button } from "./button";
import { COVER_SCHEMES } from "./cover-art";
import { Field } from "./field";
import { FORMAT_COLOURS, palette } from "./palette";
import { QueryView } from "./query-view";
import { FormScreen } from "./stack-screen";
import { useUnsavedGuard } from "./unsaved-guard";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test("the classes and the palette name the same colours", () => {
  const css = readFileSync(`${__dirname}/../global.css`, "utf8");
  const declared = [...css.matchAll(/--color-([a-z-]+): (#\w+);/g)].map(([, name, colour]) => [
    name.replace(/-(.)/g, (_, letter) => letter.toUpperCase()),
    colour,
  ]);
  expect(Object.fromEntries(declared)).toEqual(palette);
});

test("every text colour and every cover's title has a contrast of 4.5", () => {
  const { ink, quiet, amber, danger, info, good, raised } = palette;
  const onRaised = [ink, quiet, amber, danger, info, good, ...Object.values(FORMAT_COLOURS)].map(
    (colour) => [raised, colour],
  );
  expect(
    [...onRaised, ...COVER_SCHEMES].filter(
      ([background, text]) => contrast(background, text) < 4.5,
    ),
  ).toEqual([]);
});

function Name() {
  const query = useQuery({ queryKey: ["name"], queryFn: () => unwrap(api.GET("/health")) });
  return <QueryView query={query}>{({ name }) => <Text>{name}</Text>}</QueryView>;
}

test("a query shows its failure, retries, and keeps its data when the network goes", async () => {
  fakeServer.on("GET /health", refusal("SERVER_FAULT"));
  await showScreens(Name);
  expect(
    await screen.findByText("Something went wrong on the server. Try again."),
  ).toBeOnTheScreen();

  fakeServer.on("GET /health", { name: "Nostromo" });
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await screen.findByText("Nostromo");

  await setOffline();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText("Nostromo")).toBeOnTheScreen();
});

test("a proxy's error page counts as a server that cannot be reached", async () => {
  fakeServer.on("GET /health", () => new Response("<h1>Bad gateway</h1>", { status: 502 }));
  await showScreens(Name);
  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
});

test("a server that never answers is given up on", async () => {
  globalThis.fetch = (_request, { signal }) =>
    new Promise((_, reject) => signal.addEventListener("abort", reject));
  await showScreens(Name);
  await act(() => jest.advanceTimersByTimeAsync(14_000));
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
});

function UnsavedForm() {
  useUnsavedGuard(true);
  return <FormScreen title="Form" />;
}

test("going back from unsaved work asks first", async () => {
  await showScreens({ form: UnsavedForm });
  act(() => router.push("/form"));

  act(() => router.back());
  await answerAlert("Keep editing");
  expect(screen).toHavePathname("/form");

  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  await answerAlert("Discard");
  expect(screen).toHavePathname("/");
});

test("Back on a screen that a link opened leads to its fallback", async () => {
  await showScreens({ form: () => <FormScreen fallback="/settings" /> }, "/form");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(screen).toHavePathname("/settings");
});

test("a plain toast is the phone's own, and a long one or one with an action is drawn", async () => {
  await showScreens({});
  act(() => showToast("Saved"));
  expect(Burnt.toast).toHaveBeenCalledWith(expect.objectContaining({ title: "Saved" }));
  expect(
    Platform.OS === "ios" ? Haptics.notificationAsync : Haptics.performAndroidHapticsAsync,
  ).toHaveBeenCalledTimes(1);

  act(() => showToast("Not saved: this device's storage is full", { tone: "error" }));
  expect(screen.getByText("Not saved: this device's storage is full")).toBeOnTheScreen();

  const undo = jest.fn();
  act(() => showToast("Added", { action: { label: "Undo", onPress: undo } }));
  fireEvent.press(screen.getByRole("button", { name: "Undo" }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Added")).toBeNull();
});

test("a double tap counts once, even when its second half lands on another button", async () => {
  const pressed = [];
  await showScreens(() =>
    ["One", "Two"].map((name) => (
      <Button key={name} label={name} onPress={() => pressed.push(name)} />
    )),
  );
  const tap = (name, pageY) =>
    fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: { pageX: 50, pageY } });

  tap("One", 100);
  tap("Two", 105);
  expect(pressed).toEqual(["One"]);

  tap("One", 100);
  tap("Two", 160);
  await act(() => jest.advanceTimersByTimeAsync(300));
  tap("Two", 160);
  expect(pressed).toEqual(["One", "One", "Two", "Two"]);
});

test("a field's error is read out on iOS, which has no live regions", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  await showScreens(() => <Field label="Title" error="Enter a title" />);
  expect(announce.mock.calls.map(([words]) => words)).toEqual(
    Platform.OS === "ios" ? ["Enter a title"] : [],
  );
});
