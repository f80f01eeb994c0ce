import { ok } from "@shelf/test/client";

import { expect, expectAccessible } from "./support/fixtures";
import { test } from "./support/with-tmdb";

test("Discover outlives a failing section, suggests, previews and adds", async ({
  page,
  collector,
  tmdb,
}) => {
  await ok(collector.api.POST("/items", { body: { tmdbId: 348, format: "DVD" } }));
  await tmdb.behave({ fault: "refuse", only: "/trending" });
  await page.goto("/discover");
  await expect(page.getByRole("heading", { name: "Because you own Alien" })).toBeVisible();
  await expect(page.getByText("Movie search unavailable, try again")).toBeVisible();
  await expect(page.getByText(/not endorsed/)).toBeAttached();
  await expectAccessible(page);

  await tmdb.behave();
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("Movie search unavailable, try again")).toBeHidden();

  await page.getByRole("button", { name: "Frankenstein, 1931" }).click();
  await expect(page.getByText("Directed by Alan Smithee")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Add to wishlist" }).click();
  await expect
    .poll(async () => (await ok(collector.api.GET("/wishes"))).wishes)
    .toMatchObject([{ title: "Frankenstein" }]);
  await page.getByRole("button", { name: "Add to collection" }).click();
  await expect(page).toHaveURL(/\/item\/new\?tmdbId=3035/);
});

test("offline, Discover says so", async ({ page, context, collector: _signedIn }) => {
  await page.goto("/discover");
  await expect(page.getByText(/Add a film to your collection/)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
});
