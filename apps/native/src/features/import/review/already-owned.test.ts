import { alreadyOwned } from "./already-owned";

const film = (tmdbId) => [{ kind: "film", tmdbId }];
const OWNED = {
  title: "Dune",
  year: 1984,
  format: "DVD",
  contents: film(841),
  barcode: "5050582012345",
  edition: "Steelbook",
};

const countOwned = (drafts, list = "items") =>
  alreadyOwned(
    drafts.map((draft) => ({ list, draft })),
    [{ list: "items", row: OWNED }],
  ).size;

test.each([
  ["the same film under another title", { title: "Der Wüstenplanet", contents: film(841) }, 1],
  ["the same title, not matched", { title: "DUNE", format: "DVD" }, 1],
  ["a namesake of another year", { title: "Dune", year: 2021 }, 0],
  ["a namesake with other contents", { title: "Dune", contents: film(438631) }, 0],
  ["another format", { ...OWNED, format: "UHD4K" }, 0],
  ["another barcode", { ...OWNED, barcode: "5050582099999" }, 0],
  ["another edition", { ...OWNED, edition: "Extended" }, 0],
])("%s", (_, draft, count) => {
  expect(countOwned([draft])).toBe(count);
});

test("one item stands for one row, and never for a wish", () => {
  expect(countOwned([OWNED, OWNED])).toBe(1);
  expect(countOwned([OWNED], "wishes")).toBe(0);
});
