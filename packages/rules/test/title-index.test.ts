import { expect, test } from "vitest";

import { readCaseText } from "../src/case-text";
import { hasEveryWord } from "../src/title-search/title-fit";
import { TitleIndex } from "../src/title-search/title-index";

const TITLES = [
  ["The Godfather", "Le Parrain"],
  ["The Godfather Part II", "Le Parrain, 2e partie"],
  ["Rocky"],
  ["Rocky II"],
  ["The Matrix"],
  ["Spider-Man"],
  ["Spider-Man 2"],
  ["Forrest Gump"],
  ["The Forest"],
  ["The Lord of the Rings: The Two Towers"],
  ["One Hundred and One Dalmatians"],
  ["M3GAN"],
  ["Star Trek"],
  ["Star Trek: The Next Generation"],
  ["The Wire: Season 1"],
  ["The Wire: Season 2"],
];

function filledIndex() {
  const index = new TitleIndex();
  for (const titles of TITLES) index.add(titles[0], titles);
  return index;
}

const search = (index, typed, more) => index.search(readCaseText(typed), { limit: 10, ...more });
const entries = (matches) => matches.map((match) => match.entry);

test.each([
  ["godfather 2", "The Godfather Part II"],
  ["rocky two", "Rocky II"],
  ["matirx 4k", "The Matrix"],
  ["spiderman 2", "Spider-Man 2"],
  ["forest gump", "Forrest Gump"],
  ["lotr two tow", "The Lord of the Rings: The Two Towers"],
  ["star trek tng", "Star Trek: The Next Generation"],
  ["megan", "M3GAN"],
  ["natrix", "The Matrix"],
  ["101 dalmatians", "One Hundred and One Dalmatians"],
  ["wire season 2", "The Wire: Season 2"],
])("%s finds %s, with every word", (typed, entry) => {
  const [best] = search(filledIndex(), typed);
  expect([best.entry, hasEveryWord(best.fit)]).toEqual([entry, true]);
});

test("a match names the title that fitted, and whether a word is missing", () => {
  const index = filledIndex();
  expect(search(index, "LE PARAIN")[0]).toMatchObject({
    entry: "The Godfather",
    title: "Le Parrain",
  });
  expect(search(index, "rocky 3").map((match) => hasEveryWord(match.fit))).toEqual([false, false]);
});

test("entries are replaced, removed, boosted, filtered and limited", () => {
  const index = filledIndex();
  index.add("The Godfather", ["The Godfather", "Der Pate"]);
  index.remove("The Godfather Part II");
  expect(search(index, "parrain")).toEqual([]);
  expect(entries(search(index, "pate"))).toEqual(["The Godfather"]);

  index.add("Rocky II", ["Rocky II"], 1);
  expect(entries(search(index, "rocky", { limit: 1 }))).toEqual(["Rocky II"]);
  expect(entries(search(index, "rocky", { limit: Infinity }))).toEqual(["Rocky II", "Rocky"]);
  const accepts = (entry) => entry !== "Rocky II";
  expect(entries(search(index, "rocky", { limit: 1, accepts }))).toEqual(["Rocky"]);
});
