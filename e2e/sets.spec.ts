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
  await button(page, "Alien, 1979, Ridley Scott, In your Alien Anthology").click();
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

test("a set is made by hand, outlives a reload, and has its contents edited", async ({
  page,
  collector,
}) => {
  const sheet = page.getByRole("dialog");
  await page.goto("/add");
  await button(page, /^Make a set/).click();
  await sheet.getByRole("searchbox").fill("alien");
  await button(page, /^Alien, 1979/).click();
  await button(page, "Add another film").click();
  await sheet.getByRole("searchbox").fill("The Beast Within");
  await button(page, "Add “The Beast Within” as typed").click();
  await expectAccessible(page);
  await button(page, "Continue").click();
  await expect(field(page, "Title")).toHaveValue("Alien / The Beast Within");

  await page.reload();
  await page.getByRole("radio", { name: "DVD" }).click();
  await button(page, "Save").click();
  await expect(button(page, "Change set")).toBeVisible();
  await button(page, /^Edit contents/).click();
  await sheet.getByRole("checkbox", { name: "The Beast Within" }).click();
  await button(page, "Add another film").click();
  await sheet.getByRole("searchbox").fill("the wire s2");
  await button(page, /^The Wire: Season 2/).click();
  await sheet.getByRole("checkbox", { name: "Season 3" }).click();
  await button(page, "Save").click();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      {
        title: "Alien / The Wire: Seasons 2–3",
        contents: [{ tmdbId: 348 }, { tmdbId: 1438, seasons: [2, 3] }],
      },
    ]);
});

test("search finds a set and a season, and an item leads to its franchise and director", async ({
  page,
  collector,
}) => {
  await page.goto("/add");
  await searchField(page).fill("the wire season 2 dvd");
  await button(page, /^The Wire: Season 2/).click();
  await expect(page.getByRole("checkbox", { name: /^Season 2/ })).toBeChecked();
  await page.getByRole("checkbox", { name: /^Season 1/ }).click();
  await expectAccessible(page);
  await button(page, "Add as one box").click();
  await button(page, "Save and add another").click();

  await searchField(page).fill("alien quadrilogy blu-ray");
  await button(page, "Add Alien Quadrilogy (1979)").click();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      { title: "Alien Quadrilogy", format: "BLURAY", contents: FILMS },
      { title: "The Wire: Seasons 1–2", format: "DVD" },
    ]);

  await button(page, /^Alien Quadrilogy, 1979/).click();
  await button(page, "Alien Collection, You own 4 of 4 films").click();
  await button(page, "Aliens, 1986, James Cameron, In your Alien Quadrilogy").click();
  await expect(page.getByRole("heading", { name: "Similar films" })).toBeVisible();
  await button(page, /^James Cameron, Director/).click();
  await button(page, "Add Titanic (1997)").click();
  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
  await expectAccessible(page);
});
