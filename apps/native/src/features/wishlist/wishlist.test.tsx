import { answerAlert, showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { addWish, requestSync } from "@/lib/collection/actions";
import { filmPackage } from "@shelf/rules/contents";

import { WishlistScreen } from "./wishlist-screen";

const ALIEN = filmPackage({
  tmdbId: 348,
  title: "Alien",
  year: 1979,
  posterPath: null,
  genreIds: [],
});

const press = (name) => act(async () => void fireEvent.press(screen.getByRole("button", { name })));

async function showWish() {
  signIn();
  const { wish } = await addWish({ ...ALIEN, preferredFormat: "UHD4K", note: "Steelbook" });
  await showScreens(WishlistScreen);
  return wish;
}

test("a wishlist that has never loaded does not claim to be empty", async () => {
  await showScreens(WishlistScreen);
  await act(requestSync);
  expect(screen.getByText("Your wishlist isn't here yet")).toBeTruthy();
});

test("wishing for a film twice keeps one wish, and its note", async () => {
  await showWish();
  await act(async () => addWish({ ...ALIEN, preferredFormat: "VHS" }));
  expect(screen.getByRole("button", { name: /^Alien/ })).toHaveAccessibleName(
    "Alien, 1979, VHS, Steelbook",
  );
});

test("Got it opens the form for that wish", async () => {
  const { id } = await showWish();
  await press("Got it: Alien");
  expect(screen).toHavePathnameWithParams(`/item/new?wish=${id}`);
});

test("a swipe removes a wish, and Undo restores it whole", async () => {
  await showWish();
  await act(async () => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen("left"));
  expect(screen.queryByText("Steelbook")).toBeNull();
  await press("Undo");
  expect(screen.getByRole("button", { name: "Alien, 1979, 4K, Steelbook" })).toBeTruthy();
});

test("a note that is too long stays in the sheet, and closing asks first", async () => {
  await showWish();
  await press(/^Alien/);
  await act(async () =>
    fireEvent.changeText(screen.getByDisplayValue("Steelbook"), "x".repeat(501)),
  );
  await press("Save");
  expect(screen.getByText("Use at most 500 characters")).toBeTruthy();
  await press("Close");
  expect(await answerAlert("Discard")).toMatchObject({ title: "Discard your changes?" });
  expect(screen.getByRole("button", { name: "Alien, 1979, 4K, Steelbook" })).toBeTruthy();
});

test("the wishlist is searched through a typo", async () => {
  await showWish();
  await act(async () => addWish({ ...ALIEN, title: "Stalker", contents: [] }));
  fireEvent.changeText(screen.getByLabelText("Search your wishlist"), "alein");
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByRole("button", { name: /^Alien/ })).toBeTruthy();
  expect(screen.queryByRole("button", { name: /^Stalker/ })).toBeNull();
});
