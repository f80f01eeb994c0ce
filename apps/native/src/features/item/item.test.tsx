import { fakeServer, refusal } from "@test/fake-server";
import { answerAlert, pass, press, showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { addWish, addItem, removeItem } from "@/lib/collection/actions";
import { collectionStateAtom } from "@/lib/collection/current";
import { store } from "@/lib/store";
import { filmPackage } from "@shelf/rules/contents";

import { EditItemScreen } from "./edit-item-screen";
import { ItemScreen } from "./item-screen";
import { NewItemScreen } from "./new-item-screen";

const SCREENS = {
  "item/new": NewItemScreen,
  "item/[id]/index": ItemScreen,
  "item/[id]/edit": EditItemScreen,
};
const ALIEN = { tmdbId: 348, title: "Alien", year: 1979, posterPath: null, genreIds: [27] };

async function open(href) {
  await showScreens(SCREENS);
  await act(async () => router.push(href));
  await pass(50);
}

test("the system's back asks before typed work is dropped", async () => {
  await open("/item/new?hand=1");
  fireEvent.changeText(screen.getByLabelText("Title"), "Stop Making Sense");
  await act(async () => router.back());
  await answerAlert("Keep editing");
  expect(screen.getByDisplayValue("Stop Making Sense")).toBeOnTheScreen();

  await act(async () => router.back());
  await answerAlert("Discard");
  expect(screen).toHavePathname("/");
});

test("on a full shelf what was typed waits for Pro, and is no draft as well", async () => {
  signIn({ itemCount: 150 });
  await open("/item/new?hand=1&format=VHS");
  fireEvent.changeText(screen.getByLabelText("Title"), "Stop Making Sense");
  await press("Save");
  expect(screen).toHavePathname("/paywall");

  await act(async () => router.dismissAll());
  expect(screen).toHavePathname("/");
  expect(store.get(collectionStateAtom).unsaved).toMatchObject([
    { row: { title: "Stop Making Sense", format: "VHS" } },
  ]);
  await act(async () => router.push("/item/new?hand=1"));
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
});

test("a wish for one format outlives a copy on another", async () => {
  signIn();
  await addWish({ ...filmPackage(ALIEN), preferredFormat: "UHD4K" });
  await open("/item/new?tmdbId=348&format=DVD");
  expect(screen.getByText("Your wish for another format stays")).toBeOnTheScreen();
  await press("Save");

  await act(async () => router.push("/item/new?tmdbId=348&format=UHD4K"));
  expect(screen.getByText("Saving takes it off your wishlist")).toBeOnTheScreen();
  await press("Save");

  await act(async () => router.push("/item/new?tmdbId=348"));
  expect(screen.getByText("You own this on DVD and 4K")).toBeOnTheScreen();
  expect(screen.queryByText(/wish/)).toBeNull();
});

test("a film that cannot be loaded offers a retry, and adding by hand", async () => {
  fakeServer.on("GET /movies/{id}", refusal("MOVIES_UNAVAILABLE"));
  await open("/item/new?tmdbId=348");
  expect(screen.getByText("Movie search unavailable, try again")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add by hand" })).toBeOnTheScreen();

  fakeServer.on("GET /movies/{id}", { ...ALIEN, director: "Ridley Scott", runtime: 120 });
  await press("Try again");
  expect(screen.getByText("1979 · 2 h")).toBeOnTheScreen();
});

test("an item whose film TMDB has dropped still opens, edits and deletes", async () => {
  signIn();
  fakeServer.on("GET /movies/{id}", refusal("MOVIE_NOT_FOUND"));
  const { item } = await addItem({ ...filmPackage(ALIEN), format: "DVD" });
  await open(`/item/${item.id}`);
  expect(screen.getByText("Horror")).toBeOnTheScreen();

  await press("Edit");
  fireEvent.changeText(screen.getByLabelText("Notes"), "Signed");
  await press("Save");
  expect(screen.getByText("Signed")).toBeOnTheScreen();

  await press("Delete");
  expect(await answerAlert("Delete")).toMatchObject({ title: "Delete Alien?" });
  expect(screen).toHavePathname("/");
  await act(async () => router.push(`/item/${item.id}`));
  expect(screen.queryByText("Your copy")).toBeNull();
});

test("an item that is deleted while it is edited can be added again, with what was typed", async () => {
  signIn();
  const { item } = await addItem({ ...filmPackage(ALIEN), format: "DVD", store: "Fopp" });
  await open(`/item/${item.id}/edit`);
  fireEvent.changeText(screen.getByLabelText("Notes"), "Signed");
  await act(() => removeItem(item.id));
  await press("Save");
  await answerAlert("Add again");
  await pass(50);
  expect(screen).toHavePathname("/");
  expect(store.get(collectionStateAtom).items).toMatchObject([
    { contents: item.contents, store: "Fopp", notes: "Signed" },
  ]);
});
