import { aFilm, aSeries } from "@test/catalogue";
import { fakeServer, refusal } from "@test/fake-server";
import { answerAlert, pass, press, showScreens, signIn } from "@test/screens";
import { screen } from "@testing-library/react-native";

import { addItem, addWish } from "@/lib/collection/actions";
import { itemsAtom } from "@/lib/collection/hooks";
import { store } from "@/lib/store";
import { pickPackage } from "@shelf/rules/contents";

import { PersonScreen } from "./person-screen";
import { SeriesScreen } from "./series-screen";

const SCREENS = { "series/[tmdbId]": SeriesScreen, "person/[id]": PersonScreen };

const theWire = (...seasons) => aSeries(1438, "The Wire", seasons);
const titles = () =>
  store
    .get(itemsAtom)
    .map(({ title }) => title)
    .sort();

test("seasons are added as an item each, after a question about one that is owned", async () => {
  signIn();
  await addItem({ ...pickPackage(theWire(2)), format: "DVD" });
  const seasons = [0, 1, 2, 3].map((number) => ({ number, year: null, episodes: 12 }));
  fakeServer.on("GET /movies/series/{id}", { ...theWire(1, 2, 3), seasons });
  await showScreens(SCREENS, "/series/1438?format=DVD");
  await pass(100);
  expect(screen.getByText("You own 1 of 3 seasons")).toBeOnTheScreen();
  expect(screen.getByLabelText("Season 2, 12 episodes, You own this on DVD")).not.toBeChecked();

  await press("Select all");
  await press("Add as 3 items");
  expect(await answerAlert("Cancel")).toMatchObject({
    message: "You already own Season 2 on DVD.",
  });
  await press(/^Season 2/, "checkbox");
  await press("Add as 2 items");
  expect(titles()).toEqual(["The Wire: Season 1", "The Wire: Season 2", "The Wire: Season 3"]);

  await press("Undo");
  expect(titles()).toEqual(["The Wire: Season 2"]);
});

test("a person's page can be retried, counts what is owned, and adds with +", async () => {
  const directed = [aFilm(1, "Alien"), aFilm(2, "Legend"), aFilm(3, "Gladiator")];
  signIn();
  await addItem({ ...pickPackage(directed[0]), format: "DVD" });
  await addWish(pickPackage(directed[1]));
  fakeServer.on("GET /movies/people/{id}", refusal("MOVIES_UNAVAILABLE"));
  await showScreens(SCREENS, "/person/578");
  await pass(100);

  fakeServer.on("GET /movies/people/{id}", {
    id: "578",
    name: "Ridley Scott",
    directed,
    actedIn: [],
  });
  await press("Try again");
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("Legend, 1979, On your wishlist")).toBeOnTheScreen();

  await press("Add Legend (1979)");
  expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("Legend, 1979, You own this on Blu-ray")).toBeOnTheScreen();
});
