import { ok } from "@shelf/test/client";

import { expect, expectAccessible, test } from "./support/fixtures";

const wishesOf = async ({ api }) => (await ok(api.GET("/wishes"))).wishes;
const wishForAlien = ({ api }) =>
  ok(api.POST("/wishes", { body: { tmdbId: 348, preferredFormat: "UHD4K", note: "Steelbook" } }));
const alienRow = (page) => page.getByRole("button", { name: /^Alien, 1979/ });

test("an empty wishlist invites a search, and the wish does not count towards the limit", async ({
  page,
  collector,
}) => {
  await page.goto("/wishlist");
  await expect(page.getByText("Your wishlist is empty")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Add a movie" }).click();
  await page.getByRole("searchbox").fill("alien 1979");
  await alienRow(page).click();
  await page.getByRole("dialog").getByRole("radio", { name: "VHS" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("The big box");
  await page.getByRole("button", { name: "Add to wishlist", exact: true }).click();

  await expect
    .poll(() => wishesOf(collector))
    .toMatchObject([{ tmdbId: 348, preferredFormat: "VHS", note: "The big box" }]);
  await page.goto("/");
  await expect(page.getByText("0/150")).toBeVisible();
});

test("a wish edited offline syncs on reconnecting", async ({ page, context, collector }) => {
  await wishForAlien(collector);
  await page.goto("/wishlist");
  await alienRow(page).click();
  await context.setOffline(true);
  await page.getByRole("radio", { name: "Any" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Any will do");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Save" }).click();

  await expect(alienRow(page)).toHaveAccessibleName("Alien, 1979, Any format, Any will do");
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText("1 change waiting to sync")).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect
    .poll(() => wishesOf(collector))
    .toMatchObject([{ preferredFormat: null, note: "Any will do" }]);
  await expect(page.getByText("waiting to sync")).toBeHidden();
});

test("the button removes a wish, Undo brings it back, and a swipe removes it too", async ({
  page,
  collector,
}) => {
  await wishForAlien(collector);
  await page.goto("/wishlist");
  await page.getByRole("button", { name: "Remove Alien" }).click();
  await expect.poll(() => wishesOf(collector)).toEqual([]);
  await page.getByRole("button", { name: "Undo" }).click();
  await expect.poll(() => wishesOf(collector)).toMatchObject([{ note: "Steelbook" }]);

  const { x, y, width, height } = await alienRow(page).boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText("Your wishlist is empty")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect.poll(() => wishesOf(collector)).toEqual([]);
});

test("Got it keeps the wish until the item is saved", async ({ page, collector }) => {
  await wishForAlien(collector);
  await page.goto("/wishlist");
  await page.getByRole("button", { name: "Got it: Alien" }).click();
  await expect(page.getByRole("radio", { name: "4K" })).toBeChecked();
  await page.goBack();
  await page.getByRole("button", { name: "Got it: Alien" }).click();
  expect(await wishesOf(collector)).toHaveLength(1);

  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect.poll(() => wishesOf(collector)).toEqual([]);
  const { items } = await ok(collector.api.GET("/items"));
  expect(items).toMatchObject([{ tmdbId: 348, format: "UHD4K" }]);
});
