import { fakeServer } from "@test/fake-server";
import { aDraft, showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { addItem, addWish } from "@/lib/collection/actions";

import { CollectionScreen } from "./collection-screen";

test("a shelf that has not arrived yet is loading, not empty", async () => {
  signIn({ itemCount: 40 });
  await showScreens(CollectionScreen);
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  expect(screen.queryByText("Your shelf is empty")).toBeNull();
});

test("with no server, the shelf filters and opens its items", async () => {
  signIn();
  fakeServer.reset();
  const { item } = await addItem(aDraft("Alien", "BLURAY"));
  await addItem(aDraft("Stalker", "VHS"));
  await showScreens(CollectionScreen);

  // Android's back button closes a sheet and changes nothing.
  fireEvent.press(screen.getByRole("button", { name: "Format" }));
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.getByRole("button", { name: "Stalker, 1979, VHS, Good" })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Format" }));
  fireEvent.press(screen.getByRole("radio", { name: "Blu-ray" }));
  expect(screen.queryByRole("button", { name: /^Stalker/ })).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: "Alien, 1979, Blu-ray, Good" }));
  expect(screen).toHavePathname(`/item/${item.id}`);
});

test("a search names a wish, and denies nothing while the shelf may be incomplete", async () => {
  signIn({ itemCount: 40 });
  await addItem(aDraft("Jaws", "DVD"));
  await addWish({ ...aDraft("Jaws", "DVD"), preferredFormat: "UHD4K" });
  await showScreens(CollectionScreen);
  await act(() => jest.advanceTimersByTimeAsync(100));

  fireEvent.changeText(screen.getByLabelText("Search your shelf"), "jaws 4k");
  expect(screen.getByText("You own it on DVD")).toBeOnTheScreen();
  expect(screen.getByText("On your wishlist")).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText("Search your shelf"), "stalker");
  expect(screen.getByText("No match yet")).toBeOnTheScreen();
});
