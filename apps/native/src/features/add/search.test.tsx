import { aFilm, aSeries, searchPage } from "@test/catalogue";
import { fakeServer } from "@test/fake-server";
import { pass, press, setOffline, showScreens } from "@test/screens";
import { fireEvent, screen } from "@testing-library/react-native";

import { AddScreen } from "./add-screen";

const [ALIEN, ALIENS, RARE] = [aFilm(1, "Alien"), aFilm(2, "Aliens"), aFilm(3, "Alien Lover")];

const after = (ms, body) => new Promise((resolve) => setTimeout(resolve, ms, body));
const shown = () =>
  screen.queryAllByLabelText(/^Add .* \(1979\)$/).map(({ props }) => props.accessibilityLabel);

function type(text) {
  fireEvent.changeText(screen.getByLabelText("Search films"), text);
}

function serve({ index, whole, wholeMs }) {
  fakeServer.on("GET /movies/search", ({ query }) =>
    query.source === "index"
      ? searchPage(index, { partial: true })
      : after(wholeMs, searchPage(whole)),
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
    return after(ms, searchPage([found]));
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
  expect(screen.queryByText(/Nothing matches/)).toBeNull();
  await pass(600);
  expect(screen.getByText(/Nothing matches/)).toBeOnTheScreen();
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
  expect(screen.queryByText(/Nothing matches/)).toBeNull();
});

test("a director that comes late joins its row, and does not hold back the list", async () => {
  serve({ index: [ALIEN], whole: [ALIEN], wholeMs: 0 });
  const directors = [{ tmdbId: 1, director: "Ridley Scott" }];
  fakeServer.on("POST /movies/directors", () => after(500, { directors }));
  await showScreens(AddScreen);
  type("alien");
  await pass(100);
  expect(screen.getByLabelText("Alien, 1979")).toBeOnTheScreen();
  await pass(1200);
  expect(screen.getByLabelText("Alien, 1979, Ridley Scott")).toBeOnTheScreen();
});

test("a chip narrows the search to one kind, in the device's language", async () => {
  const hits = [ALIEN, aSeries(1, "Alien Nation", [1])];
  fakeServer.on("GET /movies/search", ({ query }) =>
    searchPage(hits.filter(({ kind }) => query.kinds.includes(kind))),
  );
  await showScreens(AddScreen);
  type("alien");
  await pass(300);
  expect(shown()).toHaveLength(2);
  await press("TV", "radio");
  await pass(100);
  expect(shown()).toEqual(["Add Alien Nation: Season 1 (1979)"]);
  expect(fakeServer.requests("GET /movies/search")[0].query.language).toBe("en-US");
});
