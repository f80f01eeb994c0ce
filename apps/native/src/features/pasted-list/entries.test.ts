import { draftOf, withMatches } from "./entries";

const film = (tmdbId) => ({ tmdbId, title: "Alien", year: 1979, posterPath: null, genreIds: [] });
const entry = (id, text = "Alien", copy = {}) => ({
  id,
  text,
  query: text,
  copy,
  unread: [],
  group: "unchecked",
  match: null,
  chosen: false,
});

test("only a sure match that is new starts out chosen, and an outage is not a miss", () => {
  const cases = [
    ["Alien", "sure", [1], false, "sure"],
    ["alien", "sure", [1], false, "repeated"],
    ["Alien 4K", "sure", [1], false, "sure"],
    ["Owned", "sure", [9], false, "owned"],
    ["Guess", "unsure", [2], false, "unsure"],
    ["Nothing", "unmatched", [], false, "unmatched"],
    ["Unknown", "unmatched", [], true, "unchecked"],
    ["Cached", "sure", [3], true, "sure"],
  ];
  const matches = new Map(
    cases.map(([text, verdict, ids, degraded]) => [
      text,
      { verdict, candidates: ids.map(film), degraded },
    ]),
  );
  const entries = cases.map(([text]) => entry(text, text));
  expect(withMatches(entries, matches, ({ contents }) => contents[0].tmdbId === 9)).toMatchObject(
    cases.map(([, , , , group]) => ({ group, chosen: group === "sure" })),
  );
});

test("a format comes from its column, else the title, else the choice for the list", () => {
  const usual = { format: "VHS", condition: "fair", currency: "GBP" };
  expect(draftOf(entry("a", "Live 4K", { format: "DVD" }), usual).format).toBe("DVD");
  expect(draftOf(entry("b", "Live (1986) 4K"), usual)).toMatchObject({
    contents: [],
    title: "Live",
    year: 1986,
    format: "UHD4K",
  });
  expect(draftOf(entry("c", "Live"), usual)).toMatchObject(usual);
});
