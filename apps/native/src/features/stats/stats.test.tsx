import { showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Path } from "react-native-svg";

import { addItem } from "@/lib/collection/actions";
import { handPackage } from "@shelf/rules/contents";

import { MissingValuesScreen } from "./missing-values-screen";
import { StatsRoute } from "./stats-route";

jest.mock("@/lib/collection/hooks", () => ({
  ...jest.requireActual("@/lib/collection/hooks"),
  useCollectionReady: () => true,
}));

const add = (title, format, estimatedValue) =>
  addItem({ ...handPackage(title, 1979), format, estimatedValue, currency: "USD" });
const button = (name) => screen.getByRole("button", { name });
const ring = () => screen.getByTestId("ring", { includeHiddenElements: true });
const touch = (locationX, locationY) => ({ nativeEvent: { locationX, locationY } });

beforeEach(async () => {
  signIn();
  await add("Alien", "DVD", "10.00");
  await add("Brazil", "UHD4K", "30.00");
  await add("Casino", "DVD", null);
  await showScreens({ "stats/index": StatsRoute, "stats/values": MissingValuesScreen }, "/stats");
});

test("victory-native draws the pie, and the figures follow the shelf", async () => {
  expect(ring().findAllByType(Path)).toHaveLength(2);
  await act(async () => add("Dune", "VHS", "0.10"));
  expect(ring().findAllByType(Path)).toHaveLength(3);
  expect(button("Total value: $40.10")).toBeOnTheScreen();
});

test("a tap on a slice opens its items, and a scroll across it does not", async () => {
  const upperLeft = touch(50, 50);
  act(() => ring().props.onResponderGrant(upperLeft));
  act(() => ring().props.onResponderTerminate());
  expect(screen).toHaveSearchParams({});

  act(() => ring().props.onResponderGrant(upperLeft));
  await act(async () => ring().props.onResponderRelease(upperLeft));
  expect(screen).toHaveSearchParams({
    measure: "count",
    currency: "USD",
    by: "format",
    group: "UHD4K",
  });
  expect(button("Brazil, 4K")).toBeOnTheScreen();
});

test("a value still in its field is saved when the system's back leaves the screen", async () => {
  await act(async () => fireEvent.press(button(/^2 of 3 valued/)));
  fireEvent.changeText(screen.getByLabelText("Value of Casino, DVD"), "4,50");
  await act(async () => router.back());
  expect(button("Total value: $44.50")).toBeOnTheScreen();
});
