import { expect, test } from "vitest";

import { workKey } from "../src/contents";
import { searchShelf } from "../src/shelf-search/search";
import { ShelfIndex } from "../src/shelf-search/shelf-index";
import { ALIEN, ALIEN_SET, ALIENS, itemsWith, theWire } from "./items";

const SHELF = itemsWith(
  ...["The Godfather", "The Godfather Part II", "Rocky II", "The Matrix", "Amélie", "Wall Street"]
    .concat(["WALL·E", "The Lord of the Rings", "Fast & Furious", "Ghostbusters", "***"])
    .concat(["Schindler's List", "千と千尋の神隠し", "The Amityville Horror", "Man on Wire"])
    .map((title) => ({ title })),
  { title: "Rocky", location: "Shelf 3", tags: ["Signed"], barcode: "0715515116916" },
  { title: "Spider-Man", year: 2002, notes: "From the stall behind the old station in Leeds" },
  { title: "Spider-Man 2", year: 2004 },
  { title: "Rambo III", barcode: "0025192354670" },
  { title: "Jaws" },
  { title: "Jaws 2", format: "UHD4K" },
  { id: "Dune DVD", title: "Dune", tmdbId: 90, year: 2021 },
  { id: "Dune 4K", title: "Dune", tmdbId: 90, year: 2021, format: "UHD4K", edition: "Steelbook" },
  { title: "Batman Begins" },
  { ...ALIEN_SET, genreIds: [27] },
  { title: "The Wire: Season 1", contents: [theWire(1)] },
  { title: "Sur écoute", contents: [theWire(1, 2, 3, 4, 5)] },
  { title: "Lost: The Complete Series", tmdbId: null },
).map((item) => ({ ...item, id: item.id.startsWith("item") ? item.title : item.id }));

function factsOf(title, known) {
  const work = SHELF.flatMap(({ contents }) => contents).find((each) => each.title === title);
  const blank = { otherTitles: [], directors: [], cast: [], franchise: null };
  return [workKey(work), { ...work, ...blank, ...known }];
}

const FACTS = new Map([
  factsOf("The Godfather", { otherTitles: ["Le Parrain", "Der Pate"] }),
  factsOf("Batman Begins", { directors: [{ id: "525", name: "Christopher Nolan" }] }),
  factsOf("Aliens", { franchise: { name: "Alien", parts: [ALIEN, ALIENS] } }),
]);

function indexed(rows, facts, index = new ShelfIndex()) {
  for (const part of index.parts) for (const apply of part.changes(rows, facts)) apply();
  return { index, facts };
}

const STATE = indexed(SHELF, FACTS);

/** Each card as its id and, in brackets, the reason that it gives. */
function search(text, state = STATE) {
  const { rows, exact, reasonFor } = searchShelf(state, SHELF, text);
  return { exact, cards: rows.map((row) => `${row.id} (${reasonFor(row)})`.replace(" ()", "")) };
}

test.each([
  ["godfather 2", ["The Godfather Part II"]],
  ["rocky 2", ["Rocky II"]],
  ["rocky", ["Rocky", "Rocky II"]],
  ["spider man 2", ["Spider-Man 2"]],
  ["spiderman", ["Spider-Man", "Spider-Man 2"]],
  ["spider 2002", ["Spider-Man"]],
  ["  AME\u0301LIE ", ["Amélie"]],
  ["wall-e", ["WALL·E"]],
  ["lord rings", ["The Lord of the Rings"]],
  ["the fast and the furious", ["Fast & Furious"]],
  ["ghost busters", ["Ghostbusters"]],
  ["schindler’s", ["Schindler's List"]],
  ["千尋", ["千と千尋の神隠し"]],
  ["*", ["***"]],
  ["dune 4k", ["Dune 4K"]],
  ["dune steelbook", ["Dune 4K", "Dune DVD"]],
  ["jaws 4k", ["Jaws (You own it on DVD)", "Jaws 2"]],
  ["le parrain", ["The Godfather (Also called Le Parrain)"]],
  ["aliens", ["Ripley Box (Includes Aliens)"]],
  ["aliens 1986", ["Ripley Box (Includes Aliens)"]],
  ["alien 2", ["Ripley Box (Franchise: Alien 2)"]],
  ["wire season 2", ["Sur écoute (Also called The Wire)"]],
  [
    "wire complete series",
    ["Sur écoute (Also called The Wire)", "The Wire: Season 1", "Man on Wire"],
  ],
  ["lost season 2", ["Lost: The Complete Series"]],
  ["nolan", ["Batman Begins (By Christopher Nolan)"]],
  ["batman nolan", ["Batman Begins (By Christopher Nolan)"]],
  ["horror", ["The Amityville Horror", "Ripley Box (Genre: Horror)"]],
  ["signed", ["Rocky (Tag: Signed)"]],
  ["shelf 3", ["Rocky (Location: Shelf 3)"]],
  ["station", ["Spider-Man (Notes: …old station in Leeds)"]],
  ["715515116916", ["Rocky (Barcode 7 15515 11691 6)"]],
  ["0 715515 116916", ["Rocky (Barcode 7 15515 11691 6)"]],
  ["00715515116916", ["Rocky (Barcode 7 15515 11691 6)"]],
  ["15515-11691", ["Rocky (Barcode 7 15515 11691 6)"]],
  ["25192354670", ["Rambo III (Barcode 0 25192 35467 0)"]],
])("%j finds %j", (text, cards) => {
  expect(search(text)).toEqual({ exact: true, cards });
});

test.each([
  ["matirx", "The Matrix"],
  ["le parain", "The Godfather (Also called Le Parrain)"],
  ["godfather 3", "The Godfather"],
  ["rocky 3", "Rocky"],
  ["rambo ii", "Rambo III"],
  ["Jaws : les dents de la mer", "Jaws"],
  ["dune 1984", "Dune DVD"],
  ["wire season 6", "Sur écoute (Also called The Wire)"],
])("%j is no exact match, but %j is close", (text, card) => {
  expect(search(text)).toEqual({ exact: false, cards: expect.arrayContaining([card]) });
});

test.each(["heat", "%", "-", "the thing", "5012345678900"])("%j finds nothing", (text) => {
  expect(search(text)).toEqual({ exact: false, cards: [] });
});

test("finds every match, however many, with the best first", () => {
  const many = itemsWith(...Array.from({ length: 300 }, (_, n) => ({ title: `Heat ${n}` })), {
    title: "Heat",
  });
  const { rows } = searchShelf(indexed(many, FACTS), many, "heat");
  expect([rows.length, rows[0].title]).toEqual([301, "Heat"]);
});

test("follows edits, deletions and facts that come later", () => {
  const { index } = indexed(SHELF, new Map());
  const changed = SHELF.filter(({ title }) => title !== "The Matrix").map((item) =>
    item.title === "Rocky" ? { ...item, tags: ["Boxing"] } : item,
  );
  const state = indexed(changed, FACTS, index);
  const counts = ["matrix", "signed", "boxing", "nolan"].map(
    (text) => search(text, state).cards.length,
  );
  expect(counts).toEqual([0, 0, 1, 1]);
});
