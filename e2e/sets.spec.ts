import { ok } from "@shelf/test/client";

import { button, field, searchField, storedItems } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";

const FILMS = [
  { kind: "film", tmdbId: 348, title: "Alien", year: 1979 },
  { kind: "film", tmdbId: 679, title: "Aliens", year: 1986 },
  { kind: "film", tmdbId: 8077, title: "Alien³", year: 1992 },
  { kind: "film", tmdbId: 8078, title: "Alien Resurrection", year: 1997 },
];
const season = (n) => [
  { kind: "series", tmdbId: 1438, title: "The Wire", year: 2002, seasons: [n] },
];

test("a box set and a season are shown, found, edited and wished for whole", async ({
  page,
  collector,
}) => {
  const { api } = collector;
  await ok(api.POST("/items", { body: { title: "Alien Box", contents: FILMS, format: "BLURAY" } }));
  await ok(api.POST("/items", { body: { contents: season(2), format: "DVD" } }));
  await ok(api.POST("/wishes", { body: { contents: season(3), preferredFormat: "DVD" } }));

  await page.goto("/");
  await expect(page.getByText("2/150")).toBeVisible();
  await expect(button(page, "The Wire: Season 2, 2002, DVD, Good")).toBeVisible();
  const set = button(page, "Alien Box, 1979, 4 films, Blu-ray, Good");
  await expect(set.getByTestId("cover-stack")).toBeVisible();
  await set.getByText("4 films").click();
  await expect(button(page, /^Alien Resurrection, 1997/)).toBeVisible();
  await expectAccessible(page);

  await button(page, "Edit").click();
  await field(page, "Title").fill("Alien Anthology");
  await button(page, "Save").click();
  await button(page, /^Aliens, 1986/).click();
  await expect(page.getByText("In your Alien Anthology")).toBeVisible();

  await page.goto("/add");
  await searchField(page).fill("alien");
  await button(page, "Alien, 1979, In your Alien Anthology").click();
  await expect(page.getByText("Saving adds another copy.")).toBeVisible();

  await page.goto("/wishlist");
  await button(page, "Got it: The Wire: Season 3").click();
  await expect(page.getByText("Saving takes it off your wishlist")).toBeVisible();
  await expect(page.getByText("Saving adds another copy.")).toBeHidden();
  await button(page, "Save").click();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      { title: "Alien Anthology", contents: FILMS },
      { title: "The Wire: Season 2", contents: season(2) },
      { title: "The Wire: Season 3", contents: season(3) },
    ]);
});
