import { expect, test } from "vitest";

import { mostUsedFirst, suggestionsFor } from "../src/suggestions";

const USED = mostUsedFirst(["Oxfam", "HMV", "Café Vidéo", "HMV"]);

test.each([
  ["", ["HMV", "Café Vidéo", "Oxfam"]],
  ["VIDEO", ["Café Vidéo"]],
  ["hmv", ["HMV"]],
  ["HMV ", []],
])("typing %j suggests %j", (typed, suggestions) => {
  expect(suggestionsFor(typed, USED)).toEqual(suggestions);
});
