import { expect, test } from "vitest";

import { filterChoices, filterShelf, NO_FILTER } from "../src/shelf-filter";
import { ALIEN_SET, itemsWith } from "./items";

const shelf = {
  items: itemsWith(
    { ...ALIEN_SET, format: "UHD4K", extraFormats: ["BLURAY"], location: "Shelf 10" },
    { title: "Heat", format: "BLURAY", condition: "mint", listingId: "listed", tags: ["Noir"] },
    { title: "Brick", watched: true, lentTo: "Jo", purchasePrice: "0.00", tags: ["noir"] },
    { title: "Wedding", tmdbId: null, location: "Shelf 9" },
  ),
};

test.each([
  [{ format: "BLURAY" }, ["Ripley Box", "Heat"]],
  [{ format: "BLURAY", condition: "mint" }, ["Heat"]],
  [{ flags: ["listed"] }, ["Heat"]],
  [{ flags: ["listed", "lent"] }, []],
  [{ flags: ["lent"] }, ["Brick"]],
  [{ flags: ["sets"] }, ["Ripley Box"]],
  [{ flags: ["unmatched"] }, ["Wedding"]],
  [{ flags: ["unvalued"] }, ["Ripley Box", "Heat", "Wedding"]],
  [{ where: { genre: "Action", decade: "1980" } }, ["Ripley Box"]],
  [{ where: { tag: "noir", watched: "Unwatched" } }, ["Heat"]],
])("%j leaves %j", (filter, titles) => {
  expect(filterShelf(shelf, { ...NO_FILTER, ...filter }).map(({ title }) => title)).toEqual(titles);
});

test("the choices are what the shelf has, each once and in order", () => {
  const names = (by) => filterChoices(shelf, by).map(({ name }) => name);
  expect(names("decade")).toEqual(["1970s", "1980s", "1990s"]);
  expect(names("location")).toEqual(["Shelf 9", "Shelf 10"]);
  expect(names("tag")).toEqual(["Noir"]);
});
