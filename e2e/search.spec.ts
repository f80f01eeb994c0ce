import type { Page } from "@playwright/test";

import { ok } from "@shelf/test/client";

import { button, searchField, storedItems } from "./support/adding";
import { expect, expectAccessible } from "./support/fixtures";
import { test } from "./support/with-tmdb";

test.beforeEach(async ({ page, collector }) => {
  await expect
    .poll(async () => (await ok(collector.api.GET("/health"))).catalogue.warming)
    .toBe(false);
  await page.goto("/add");
});

const addButtons = (page: Page) =>
  page.getByRole("group", { name: "Results" }).getByRole("button", { name: /^Add .+ \(\d{4}\)$/ });
const shownFilms = (page: Page) =>
  addButtons(page).evaluateAll((found) => found.map((add) => add.getAttribute("aria-label")));

test("quick add takes film after film, with a count and Undo", async ({ page, collector }) => {
  await expect(searchField(page)).toBeFocused();
  await expectAccessible(page);
  await button(page, "Adding as Blu-ray, Good, USD").click();
  await page.getByRole("radio", { name: "DVD" }).click();
  await page.getByRole("radio", { name: "Fair" }).click();
  await button(page, "Done").click();

  await searchField(page).fill("alein");
  await button(page, "Add Alien (1979)").click();
  await expect(searchField(page)).toBeFocused();
  await expect(searchField(page)).toHaveValue("");
  await page.keyboard.type("matirx 4k");
  await expect(button(page, "Adding as 4K, Fair, USD")).toBeVisible();
  await button(page, "Add The Matrix (1999)").click();
  await page.keyboard.type("spirited away");
  await expect(button(page, /^Spirited Away, 2001, .*千と千尋の神隠し/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add Spirited Away (2001)").click();
  await expect(page.getByText("3 added")).toBeVisible();

  await button(page, "Undo adding Spirited Away").click();
  await expect(page.getByText("2 added")).toBeVisible();
  await expect(searchField(page)).toHaveValue("spirited away");
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      { title: "Alien", format: "DVD", condition: "fair" },
      { title: "The Matrix", format: "UHD4K", condition: "fair" },
    ]);

  await page.reload();
  await expect(button(page, "Adding as DVD, Fair, USD")).toBeVisible();
  await button(page, "Search again for alein").click();
  await button(page, "Alien, 1979, Ridley Scott, You own this on DVD").click();
  await expect(page.getByText("1979 · 1 h 57 min")).toBeVisible();
  await expect(page.getByText("Directed by Ridley Scott")).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByText("A stand-in for the story of Alien.")).toBeVisible();
  await expect(page.locator('img[src$="/backdrop348.jpg"]')).toBeVisible();
});

test("scrolling pages on, with no film twice", async ({ page }) => {
  await searchField(page).fill("zeppelin diary");
  const seen = new Set<string | null>();
  await addButtons(page).first().hover();
  await expect(async () => {
    const shown = await shownFilms(page);
    expect(new Set(shown).size).toBe(shown.length);
    for (const film of shown) if (film?.includes("Zeppelin")) seen.add(film);
    await page.mouse.wheel(0, 600);
    expect(seen.size).toBe(45);
  }).toPass({ intervals: [100] });
});

test("when TMDB hangs, cached films are shown and can be added", async ({
  page,
  collector,
  tmdb,
}) => {
  await tmdb.behave({ fault: "hang" });
  await searchField(page).fill("the terminator");
  const add = button(page, "Add The Terminator (1984)");
  const place = await add.boundingBox();
  await expect(page.getByText("Movie search unavailable, try again")).toBeVisible();
  expect(await add.boundingBox()).toEqual(place);
  await expectAccessible(page);
  await add.click();
  await expect.poll(() => storedItems(collector)).toMatchObject([{ tmdbId: 218 }]);
});

test("an outage never reads as no results, and Retry recovers", async ({ page, tmdb }) => {
  await tmdb.behave({ fault: "refuse" });
  await searchField(page).fill("marmalade");
  await expect(page.getByText("Movie search unavailable, try again")).toBeVisible();
  await expect(page.getByText("Nothing matches")).toBeHidden();

  await tmdb.behave();
  await expect(async () => {
    await button(page, "Retry").click({ timeout: 1000 });
    await expect(button(page, /^Untitled Marmalade Project/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(page.getByText("Movie search unavailable")).toBeHidden();
});

test("odd input finds nothing and breaks nothing, and a barcode goes to Scan", async ({ page }) => {
  for (const typed of ["%", "'", "🎬", `§${"🎬".repeat(2500)}`]) {
    await searchField(page).fill(typed);
    await expect(page.getByText("Nothing matches")).toBeVisible();
  }
  await searchField(page).fill("5012345678901");
  await expect(page.getByText("Barcode check digit invalid")).toBeVisible();
  await searchField(page).fill("715515116916");
  await expect(page).toHaveURL(/barcode=0?715515116916/);
});
