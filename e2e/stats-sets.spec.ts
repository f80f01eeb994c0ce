import sharp from "sharp";

import { ok } from "@shelf/test/client";

import { expect, expectAccessible, test } from "./support/fixtures";

const films = (...ids: number[]) => ids.map((tmdbId) => ({ kind: "film", tmdbId }));

test.beforeEach(async ({ collector }) => {
  for (const item of [
    {
      title: "Alien Trilogy",
      contents: films(348, 679, 8077),
      format: "BLURAY",
      purchasePrice: "30.00",
    },
    { contents: films(348), format: "DVD" },
    { contents: [{ kind: "series", tmdbId: 1438, seasons: [1, 2] }], format: "DVD" },
  ])
    await ok(collector.api.POST("/items", { body: { ...item, purchaseDate: "2024-03-09" } }));
});

test("films in a set count towards a franchise, and one tap wishes for the missing one", async ({
  page,
  context,
}) => {
  const button = (name: string | RegExp) => page.getByRole("button", { name });
  await page.goto("/stats");
  await page.getByRole("radio", { name: "Shelf" }).click();
  await expect(page.getByRole("group", { name: /: \d of \d/ })).toHaveText([
    /^Alien.*3 of 4/,
    /^The Wire.*2 of 5/,
  ]);
  await expect(button("Alien, DVD, spare")).toBeVisible();

  // Only the API is cut off: tests block the service worker, which serves the code offline.
  await context.route("**/api/**", (route) => route.abort());
  await button(/Resurrection, missing\. Add to wishlist/).click();
  await expect(button(/Resurrection, missing, on your wishlist/)).toBeVisible();
  await button("Undo").click();
  await expect(button(/Resurrection, missing\. Add to wishlist/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Taste" }).click();
  await expect(button("On your shelf: 3 films")).toBeVisible();
  await expect(button(/^TV: 2 seasons/)).toBeVisible();
  await expect(button("Oldest: Alien, 1979")).toBeVisible();
  await page.getByTestId("timeline").click({ position: { x: 320, y: 60 } });
  await expect(button("1992: 1 film")).toBeVisible();
  await expectAccessible(page);
  await button("James Cameron: 1 film").click();
  await expect(button("Aliens, Blu-ray")).toContainText("In Alien Trilogy");
});

test("a figure opens every item that holds a work, and unmatched items are said to be left out", async ({
  page,
  collector,
}) => {
  for (const item of [
    { contents: [{ kind: "series", tmdbId: 1438, seasons: [3] }] },
    { title: "Alien 4" },
  ])
    await ok(collector.api.POST("/items", { body: { ...item, format: "VHS" } }));
  await page.goto("/stats/items?measure=seasons&currency=USD");
  await expect(
    page.getByRole("group", { name: "The Wire: Seasons 1–3" }).getByRole("button"),
  ).toHaveText([/Season 3.*VHS/, /Seasons 1–2.*DVD/]);

  await page.goto("/stats/sets");
  const notice = page.getByRole("status").filter({ hasText: "Not matched: 1 item" });
  await notice.getByRole("button", { name: "Show" }).click();
  await expect(page.getByRole("button", { name: /, (DVD|VHS|Blu-ray)/ })).toHaveText([/Alien 4/]);
});

test("a year in review is one picture, with no amounts until they are switched on", async ({
  page,
}) => {
  await page.goto("/stats");
  await page.getByRole("button", { name: "2024 in review: 3 items added" }).click();
  const picture = page.getByTestId("year-picture");
  await expect(picture).toContainText("March");
  await expect(picture).not.toContainText("$");
  await page.getByRole("switch", { name: "Show amounts" }).click();
  await expect(picture).toContainText("$30.00 spent");
  await expectAccessible(page);

  const downloading = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share the picture" }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("shelf-2024.png");
  const image = sharp(await download.path());
  expect(await image.metadata()).toMatchObject({ width: 1080, height: 1920 });
  expect((await image.stats()).entropy).toBeGreaterThan(1);
});
