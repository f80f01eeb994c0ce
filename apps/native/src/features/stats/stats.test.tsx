import { showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Path } from "react-native-svg";

import { addItem } from "@/lib/collection/actions";
import { sharePicture } from "@/lib/share-file";
import { handPackage } from "@shelf/rules/contents";

import { FigureScreen, MissingValuesScreen, StatsScreen, YearScreen } from "./stats-routes";

jest.mock("@/lib/share-file");

jest.mock("@/lib/collection/hooks", () => ({
  ...jest.requireActual("@/lib/collection/hooks"),
  useCollectionReady: () => true,
}));

const add = (title, format, estimatedValue) =>
  addItem({ ...handPackage(title, 1979), format, estimatedValue, currency: "USD" });
const button = (name) => screen.getByRole("button", { name });
const press = (name, role = "button") =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const ring = () => screen.getByTestId("ring", { includeHiddenElements: true });
const touch = (locationX, locationY) => ({ nativeEvent: { locationX, locationY } });

beforeEach(async () => {
  signIn();
  await add("Alien", "DVD", "10.00");
  await add("Brazil", "UHD4K", "30.00");
  await add("Casino", "DVD", null);
  await showScreens(
    {
      "stats/index": StatsScreen,
      "stats/items": FigureScreen,
      "stats/year": YearScreen,
      "stats/values": MissingValuesScreen,
    },
    "/stats",
  );
});

test("victory-native draws the pie, and the figures follow the shelf", async () => {
  expect(ring().findAllByType(Path)).toHaveLength(2);
  await act(async () => add("Dune", "VHS", "0.10"));
  expect(ring().findAllByType(Path)).toHaveLength(3);
  expect(button("Total value: $40.10")).toBeOnTheScreen();
});

test("a tap on a slice opens its items, and a scroll across it does not", async () => {
  const upperLeft = touch(40, 40);
  act(() => ring().props.onResponderGrant(upperLeft));
  act(() => ring().props.onResponderTerminate());
  expect(screen).toHaveSearchParams({});

  act(() => ring().props.onResponderGrant(upperLeft));
  await act(async () => ring().props.onResponderRelease(upperLeft));
  expect(screen).toHaveSearchParams({
    measure: "count",
    currency: "USD",
    format: "UHD4K",
    name: "4K",
  });
  expect(button("Brazil, 4K")).toBeOnTheScreen();
});

test("a value is saved as it is typed, and one that turns out wrong leaves nothing behind", async () => {
  await press(/^2 of 3 valued/);
  const type = (text) =>
    act(async () => fireEvent.changeText(screen.getByLabelText("Value of Casino, DVD"), text));
  await type("1.2");
  expect(screen.getByText("3 of 3 valued")).toBeOnTheScreen();
  await type("1.2.3");
  expect(screen.getByText("2 of 3 valued")).toBeOnTheScreen();
  await type("4,50");
  await act(async () => router.back());
  expect(button("Total value: $44.50")).toBeOnTheScreen();
});

test("the other views draw, and the year in review shares its picture", async () => {
  await act(async () =>
    addItem({ ...handPackage("Dune", 1984), format: "VHS", purchaseDate: "2020-05-05" }),
  );
  await press("Shelf", "radio");
  await press("Growth: earlier");
  expect(button(/^Up to \d+: 1 item$/)).toBeOnTheScreen();
  await press("Taste", "radio");
  expect(button("1979: 3 films")).toBeOnTheScreen();
  await press(/in review: 3 items added/);
  await press("2020", "radio");
  sharePicture.mockResolvedValue();
  await press("Share the picture");
  const [[name, view]] = sharePicture.mock.calls;
  expect([name, view.props.testID]).toEqual(["shelf-2020", "year-picture"]);
});
