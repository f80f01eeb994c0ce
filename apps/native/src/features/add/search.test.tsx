import { fakeServer } from "@test/fake-server";
import { setOffline, showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { addItem, addWish } from "@/lib/collection/actions";
import { collectionStateAtom } from "@/lib/collection/current";
import { store } from "@/lib/store";
import { filmPackage } from "@shelf/rules/contents";

import { AddScreen } from "./add-screen";

const film = (tmdbId, title) => ({
  tmdbId,
  title,
  year: 1979,
  posterPath: null,
  genreIds: [],
  originalTitle: null,
});
const [ALIEN, ALIENS, RARE] = [film(1, "Alien"), film(2, "Aliens"), film(3, "Alien Lover")];

const answer = (results, more) => ({
  results,
  nextCursor: null,
  degraded: false,
  partial: false,
  catalogue: "tmdb",
  format: null,
  edition: null,
  ...more,
});
const after = (ms, body) => new Promise((resolve) => setTimeout(resolve, ms, body));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const shown = () =>
  screen.queryAllByLabelText(/^Add .* \(1979\)$/).map(({ props }) => props.accessibilityLabel);

/** Lets React draw between timers, as it does in real time. */
async function pass(ms) {
  for (let passed = 0; passed < ms; passed += 50) await wait(50);
}

function type(text) {
  fireEvent.changeText(screen.getByLabelText("Search films"), text);
}

function serve({ index, whole, wholeMs }) {
  fakeServer.on("GET /movies/search", ({ query }) =>
    query.source === "index" ? answer(index, { partial: true }) : after(wholeMs, answer(whole)),
  );
}

test("a prompt answer from TMDB is ranked among the rows", async () => {
  serve({ index: [ALIEN, ALIENS], whole: [RARE, ALIEN, ALIENS], wholeMs: 120 });
  await showScreens(AddScreen);
  type("alien lover");
  await pass(100);
  expect(shown()).toEqual(["Add Alien (1979)", "Add Aliens (1979)"]);
  await pass(1000);
  expect(shown()).toEqual(["Add Alien Lover (1979)", "Add Alien (1979)", "Add Aliens (1979)"]);
  expect(screen.queryByText("Best match")).toBeNull();
});

test.each([
  ["comes late", 1200, false],
  ["finds a finger on the list", 120, true],
])("an answer that %s moves no row, and is offered beneath", async (_, wholeMs, touched) => {
  serve({ index: [ALIEN, ALIENS], whole: [RARE, ALIENS, ALIEN], wholeMs });
  await showScreens(AddScreen);
  type("alien lover");
  await pass(100);
  if (touched) fireEvent(screen.getByLabelText("Alien, 1979"), "touchStart");
  await pass(1500);
  expect(shown().slice(0, 3)).toEqual([
    "Add Alien (1979)",
    "Add Aliens (1979)",
    "Add Alien Lover (1979)",
  ]);
  expect(screen.getByText("Best match")).toBeOnTheScreen();
});

test("rows stay while the next query loads, and a stale reply never wins", async () => {
  const replies = { a: [0, RARE], al: [900, ALIENS], ali: [200, ALIEN] };
  fakeServer.on("GET /movies/search", ({ query }) => {
    const [ms, found] = replies[query.query];
    return after(ms, answer([found]));
  });
  await showScreens(AddScreen);
  type("a");
  await pass(300);
  type("al");
  await pass(200);
  expect(shown()).toEqual(["Add Alien Lover (1979)"]);
  type("ali");
  await pass(1500);
  expect(shown()).toEqual(["Add Alien (1979)"]);
});

test("TMDB is asked only once the typing pauses", async () => {
  serve({ index: [], whole: [], wholeMs: 500 });
  await showScreens(AddScreen);
  for (const text of ["z", "zz", "zzz"]) {
    type(text);
    await pass(50);
  }
  await pass(200);
  expect(screen.queryByText(/No film matches/)).toBeNull();
  await pass(600);
  expect(screen.getByText(/No film matches/)).toBeOnTheScreen();
  const asked = fakeServer.requests("GET /movies/search").filter(({ query }) => !query.source);
  expect(asked.map(({ query }) => query.query)).toEqual(["zzz"]);
});

test("an unreachable server and no network each say so", async () => {
  await showScreens(AddScreen);
  type("alien");
  await pass(300);
  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  await setOffline();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText(/No film matches/)).toBeNull();
});

test("a quick add is announced, and Undo gives back the wish that it fulfilled", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  signIn();
  await addWish(filmPackage(ALIEN));
  serve({ index: [ALIEN], whole: [ALIEN], wholeMs: 0 });
  await showScreens(AddScreen);
  type("alien");
  await pass(300);
  fireEvent.press(screen.getByLabelText("Add Alien (1979)"));
  await pass(50);
  expect(announce).toHaveBeenCalledWith("Added Alien");
  expect(screen.getByLabelText("Alien, 1979, You own this on Blu-ray")).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText("Undo adding Alien"));
  await pass(300);
  expect(screen.getByLabelText("Alien, 1979, On your wishlist")).toBeOnTheScreen();
});

test("a second tap on + while the first is being saved adds nothing", async () => {
  serve({ index: [ALIEN], whole: [ALIEN], wholeMs: 0 });
  await showScreens(AddScreen);
  type("alien");
  await pass(300);
  fireEvent.press(screen.getByLabelText("Add Alien (1979)"));
  fireEvent.press(screen.getByLabelText("Add Alien (1979)"));
  await pass(50);
  expect(screen.getByText("1 added")).toBeOnTheScreen();
});

test("+ on a disc that already waits for Pro leaves one waiting, with its price", async () => {
  signIn({ itemCount: 150 });
  const money = { purchasePrice: "900.00", currency: "JPY" };
  await addItem({ ...filmPackage(ALIEN), format: "BLURAY", ...money });
  serve({ index: [ALIEN], whole: [ALIEN], wholeMs: 0 });
  await showScreens(AddScreen);
  type("alien");
  await pass(300);
  fireEvent.press(screen.getByLabelText("Add Alien (1979)"));
  await pass(50);
  expect(screen).toHavePathname("/paywall");
  expect(store.get(collectionStateAtom).unsaved).toMatchObject([{ row: money }]);
});
