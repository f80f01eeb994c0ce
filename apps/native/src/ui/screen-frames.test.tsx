import { answerAlert, showScreens } from "@test/screens";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler, StyleSheet, Text } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { FormScreen, StackScreen } from "./stack-screen";
import { TabScreen } from "./tab-screen";
import { useUnsavedGuard } from "./unsaved-guard";

const NOTCHED = { top: 59, bottom: 34, left: 0, right: 0 };

const showOnNotchedPhone = (content) =>
  showScreens(() => <SafeAreaInsetsContext value={NOTCHED}>{content}</SafeAreaInsetsContext>);

/** The padding on one side of everything that holds the text. */
function roomAround(text, side) {
  let room = 0;
  for (let node = screen.getByText(text); node; node = node.parent)
    if (typeof node.type === "string") room += StyleSheet.flatten(node.props.style)?.[side] ?? 0;
  return room;
}

test.each([
  ["tab", TabScreen],
  ["stack", StackScreen],
  ["form", FormScreen],
])("a %s screen's title clears the status bar", async (_, Frame) => {
  await showOnNotchedPhone(<Frame title="Title" />);
  expect(roomAround("Title", "paddingTop")).toBeGreaterThanOrEqual(NOTCHED.top);
});

test("a form's footer clears the home bar, and gives that room up on the keyboard", async () => {
  await showOnNotchedPhone(<FormScreen footer={<Text>Save</Text>} />);
  expect(roomAround("Save", "paddingBottom")).toBe(NOTCHED.bottom);
  const offsets = screen.UNSAFE_getAllByType(KeyboardStickyView).map(({ props }) => props.offset);
  expect(offsets).toContainEqual({ opened: NOTCHED.bottom });
});

function UnsavedForm() {
  useUnsavedGuard(true);
  return null;
}

test("the hardware back button asks before it drops unsaved work", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await showScreens({ form: UnsavedForm });
  act(() => router.push("/form"));

  const [, pressBack] = listen.mock.lastCall;
  act(() => void pressBack());
  expect(screen).toHavePathname("/form");
  await answerAlert("Discard");
  expect(screen).toHavePathname("/");
});
