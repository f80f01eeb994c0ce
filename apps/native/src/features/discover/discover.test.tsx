import { fakeServer, refusal } from "@test/fake-server";
import { setOffline, showScreens } from "@test/screens";
import { fireEvent, screen } from "@testing-library/react-native";

import { FilmScreen } from "@/features/catalogue/film-screen";
import { TMDB_NOTICE } from "@shelf/rules/attribution";

import { DiscoverScreen } from "./discover-screen";

const film = (tmdbId, title, year) => ({
  tmdbId,
  title,
  year,
  posterPath: null,
  genreIds: [],
  originalTitle: null,
});
const section = (ownedTitle, ...films) => ({ rails: [{ ownedTitle, films }], catalogue: "tmdb" });
const SCREENS = { index: DiscoverScreen, "film/[tmdbId]": FilmScreen, "item/new": () => null };

beforeEach(() => {
  fakeServer.on("GET /discover/because-you-own", section("Alien", film(679, "Aliens", 1986)));
  fakeServer.on("GET /discover/trending", section(null, film(949, "Heat", 1995)));
  fakeServer.on("GET /discover/new-releases", section(null, film(426063, "Nosferatu", 2024)));
});

test("a failing section leaves the others, and can be retried", async () => {
  fakeServer.on("GET /discover/trending", refusal("MOVIES_UNAVAILABLE"));
  await showScreens(SCREENS, "/");
  expect(await screen.findByText("Because you own Alien")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Nosferatu, 2024")).toBeOnTheScreen();
  expect(screen.getByText(TMDB_NOTICE)).toBeOnTheScreen();

  fakeServer.on("GET /discover/trending", section(null, film(949, "Heat", 1995)));
  fireEvent.press(await screen.findByText("Try again"));
  expect(await screen.findByLabelText("Heat, 1995")).toBeOnTheScreen();
});

test("offline, it says so once and keeps what it had", async () => {
  await showScreens(SCREENS, "/");
  await screen.findByLabelText("Heat, 1995");
  await setOffline();
  expect(screen.getAllByText("You're offline")).toHaveLength(1);
  expect(screen.getByLabelText("Heat, 1995")).toBeOnTheScreen();
});

test("a preview adds a wish and leads to the form, even when the film's details fail", async () => {
  fakeServer.on("GET /movies/{tmdbId}", refusal("MOVIES_UNAVAILABLE"));
  await showScreens(SCREENS, "/");
  fireEvent.press(await screen.findByLabelText("Heat, 1995"));
  fireEvent.press(await screen.findByText("Add to wishlist"));
  expect(await screen.findByText("On your wishlist")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Add to collection"));
  expect(screen).toHavePathnameWithParams("/item/new?tmdbId=949");
});
