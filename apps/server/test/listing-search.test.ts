import { afterAll, beforeAll, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { listItem } from "@shelf/test/market";
import { startShelf } from "@shelf/test/shelf";

const film = (tmdbId, title) => ({ kind: "film", tmdbId, title });
const wire = (...seasons) => ({ kind: "series", tmdbId: 1438, title: "The Wire", seasons });
const LONGEST_WORD = "한".repeat(300);
const LISTED = {
  "Space Horror Box": [film(348, "Alien"), film(8413, "Event Horizon")],
  "Spider-Man": [film(557, "Spider-Man")],
  Amélie: [film(194, "Amélie")],
  "Ocean’s Eleven": [film(161, "Ocean's Eleven")],
  "Fast & Furious": [film(13804, "Fast & Furious")],
  "The Wire: Seasons 1–2": [wire(1, 2)],
  "The Wire: Season 3": [wire(3)],
  "A film with a series' id": [film(1438, "Namesake")],
  Солярис: [],
  "Home Movies": [],
  "Rocky II": [],
  "Ironman 3": [],
  [LONGEST_WORD]: [],
};

let shelf, buyer;
beforeAll(async () => {
  shelf = await startShelf();
  buyer = await shelf.signUp();
  const { api } = await shelf.signUp();
  for (const [title, contents] of Object.entries(LISTED))
    await listItem(api, {}, { title, contents, tmdbId: undefined, format: "DVD" });
  await ok(api.POST("/wishes", { body: { contents: LISTED.Amélie } }));
});
afterAll(() => shelf.stop());

async function titles(query) {
  const { listings } = await ok(buyer.api.GET("/listings", { params: { query } }));
  return listings.map(({ title }) => title).toSorted();
}

test.each([
  ["horror space", "Space Horror Box"],
  ["event hori", "Space Horror Box"],
  ["spiderman", "Spider-Man"],
  [" SPIDER  man ", "Spider-Man"],
  ["amelie", "Amélie"],
  ["oceans eleven", "Ocean’s Eleven"],
  ["ocean’s", "Ocean’s Eleven"],
  ["fast and furious", "Fast & Furious"],
  ["wire season 3", "The Wire: Season 3"],
  ["the alien (1979) blu-ray", "Space Horror Box"],
  ["Rocky 2", "Rocky II"],
  ["ironman III", "Ironman 3"],
  ["Iron-Man 3", "Ironman 3"],
  ["iron man", "Ironman 3"],
  ["Соляр", "Солярис"],
  ["alien:* | !(\\", "Space Horror Box"],
])("%j finds only %s", async (query, title) => expect(await titles({ query })).toEqual([title]));

test("a title of one very long word is listed and found", async () => {
  expect(await titles({ query: LONGEST_WORD })).toEqual([LONGEST_WORD]);
});

test("a search can find nothing, joins the other filters, and is ignored when blank", async () => {
  for (const query of ["alien spider", "?!"]) expect(await titles({ query })).toEqual([]);
  expect(await titles({ query: "alien", format: "VHS" })).toEqual([]);
  expect(await titles({ query: " " })).toEqual(Object.keys(LISTED).toSorted());
});

test("the wishlist filter looks inside sets and seasons, and matches a typed wish by title", async () => {
  expect(await titles({ wished: true })).toEqual([]);
  for (const body of [{ tmdbId: 348 }, { contents: [wire(2, 4)] }, { title: "home movies" }])
    await ok(buyer.api.POST("/wishes", { body }));
  expect(await titles({ wished: true })).toEqual([
    "Home Movies",
    "Space Horror Box",
    "The Wire: Seasons 1–2",
  ]);
});
