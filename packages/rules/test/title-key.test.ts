import { expect, test } from "vitest";

import { titleKey, titleSortKey, titleWords } from "../src/title-key";

test.each([
  ["Léon: The Professional", "leon the professional"],
  ["Ocean’s Eleven", "oceans eleven"],
  ["Fast & Furious", "fast and furious"],
  ["Alien³", "alien 3"],
  ["Die Straße nach Ødegård", "die strasse nach odegard"],
  ["ＷＡＬＬ·Ｅ", "wall e"],
  ["Сталкер", "сталкер"],
  ["🎬 %'", ""],
])("%s has the words %s", (title, words) => {
  expect(titleWords(title).join(" ")).toBe(words);
});

test("spacing and punctuation do not change a key", () => {
  expect(["Spider-Man", "spider man", "SPIDERMAN"].map(titleKey)).toEqual(
    Array(3).fill("spiderman"),
  );
});

test("titles sort without article, case or accents, and numbers as numbers", () => {
  const sorted = [
    "9",
    "28 Days Later",
    "300",
    "10,000 BC",
    "The Abyss",
    "alien",
    "Amélie",
    "An Education",
    "Rocky 2",
    "Rocky 10",
    "Theodore Rex",
  ];
  const shuffled = [...sorted].reverse();
  expect(shuffled.sort((a, b) => (titleSortKey(a) < titleSortKey(b) ? -1 : 1))).toEqual(sorted);
});
