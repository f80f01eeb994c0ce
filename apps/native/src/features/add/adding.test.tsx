import { aFilm, aSet, searchPage } from "@test/catalogue";
import { fakeServer } from "@test/fake-server";
import { pass, press, showScreens, signIn } from "@test/screens";
import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { NewItemScreen } from "@/features/item/new-item-screen";
import { addItem, addWish } from "@/lib/collection/actions";
import { collectionStateAtom } from "@/lib/collection/current";
import { newId } from "@/lib/new-id";
import { store } from "@/lib/store";
import { pickPackage } from "@shelf/rules/contents";

import { AddScreen } from "./add-screen";

const [ALIEN, ALIENS, ALIEN_3] = [aFilm(1, "Alien"), aFilm(2, "Aliens"), aFilm(3, "Alien 3")];

const stored = () => store.get(collectionStateAtom);

async function find(query, results, params = "") {
  fakeServer.on("GET /movies/search", searchPage(results));
  const screens = { add: AddScreen, "item/new": NewItemScreen };
  await showScreens(screens, `/add?query=${encodeURIComponent(query)}${params}`);
  await pass(300);
}

test("a quick add is announced, and Undo gives back the wish that it fulfilled", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  signIn();
  await addWish(pickPackage(ALIEN));
  await find("alien", [ALIEN]);
  await press("Add Alien (1979)");
  expect(announce).toHaveBeenCalledWith("Added Alien");
  expect(screen.getByLabelText("Alien, 1979, You own this on Blu-ray")).toBeOnTheScreen();

  await press("Undo adding Alien");
  await pass(300);
  expect(screen.getByLabelText("Alien, 1979, On your wishlist")).toBeOnTheScreen();
});

test("a second tap on + while the first is being saved adds nothing", async () => {
  await find("alien", [ALIEN]);
  fireEvent.press(screen.getByLabelText("Add Alien (1979)"));
  await press("Add Alien (1979)");
  expect(screen.getByText("1 added")).toBeOnTheScreen();
});

test("+ on a disc that already waits for Pro leaves one waiting, with its price", async () => {
  signIn({ itemCount: 150 });
  const money = { purchasePrice: "900.00", currency: "JPY" };
  await addItem({ ...pickPackage(ALIEN), format: "BLURAY", ...money });
  await find("alien", [ALIEN]);
  await press("Add Alien (1979)");
  expect(screen).toHavePathname("/paywall");
  expect(stored().unsaved).toMatchObject([{ row: money }]);
});

test("+ asks before a second copy on the format that was typed", async () => {
  signIn();
  await addItem({ ...pickPackage(ALIEN), format: "DVD" });
  await find("alien dvd", [ALIEN]);
  await press("Add Alien (1979)");
  expect(screen.getByText("Add a second copy?")).toBeOnTheScreen();
  expect(stored().items).toHaveLength(1);

  await press("Add a second copy");
  expect(stored().items).toMatchObject([{ format: "DVD" }, { format: "DVD" }]);
});

test("a set's ticks decide its contents, and the rest of its franchise is offered", async () => {
  fakeServer.on("GET /movies/franchises/{id}", { name: "Alien", parts: [ALIEN, ALIENS, ALIEN_3] });
  const set = aSet("Alien Double Bill", [ALIEN, ALIENS], { franchiseId: "8091" });
  await find("alien double bill dvd", [set]);
  await press(/^Alien Double Bill, /);
  await press("Aliens (1979)", "checkbox");
  await press("Alien 3 (1979)", "checkbox");
  await press("Continue");
  await press("Save");
  expect(stored().items).toMatchObject([
    { title: "Alien Double Bill", format: "DVD", contents: [{ tmdbId: 1 }, { tmdbId: 3 }] },
  ]);
});

test.each(["Friends Season 1 Disc 2", "The Wire (Season 2)", "Nirvana DVD Live at Reading"])(
  "Add by hand keeps %j as typed",
  async (typed) => {
    await find(typed, [ALIEN]);
    await press("Add by hand");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(typed);
  },
);

test("another film for an imported item leaves the title from the file", async () => {
  signIn();
  const imported = { ...pickPackage(ALIEN), title: "ALIEN 2", format: "DVD", importId: newId() };
  const { item } = await addItem(imported);
  await find("", [ALIENS], `&for=change&item=${item.id}`);
  await press("Aliens, 1979");
  expect(stored().items).toMatchObject([{ title: "ALIEN 2", contents: ALIENS.contents }]);
});
