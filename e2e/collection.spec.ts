import type { Page } from "@playwright/test";

import { seedOverHttp } from "@shelf/test/samples";

import { expect, expectAccessible, test } from "./support/fixtures";

const FILMS = [
  { title: "WALL·E", format: "DVD", condition: "good" },
  { title: "Amélie", format: "BLURAY", condition: "mint" },
  { title: "The Thing", format: "BLURAY", condition: "good", location: "Attic" },
] as const;

const cards = (page: Page) => page.getByRole("button", { name: /, (Mint|Good)$/ });

/** In reading order, which a recycling list does not keep in its markup. */
const titlesShown = (page: Page) =>
  cards(page).evaluateAll((all) =>
    all
      .map((card) => ({ box: card.getBoundingClientRect(), title: card.ariaLabel?.split(",")[0] }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ title }) => title),
  );

test.beforeEach(async ({ page, collector }) => {
  await seedOverHttp(collector.api, FILMS.length, (n) => FILMS[n]);
  await page.goto("/");
  await expect(cards(page)).toHaveCount(3);
});

test("searches and filters, and says when a filter hides a match", async ({ page }) => {
  await expectAccessible(page);
  await page.getByRole("searchbox").pressSequentially("wall-e");
  await expect.poll(() => titlesShown(page)).toEqual(["WALL·E"]);

  await page.getByRole("button", { name: "Format" }).click();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Blu-ray" }).click();
  await expect(page.getByText("Your filters hide 1 match")).toBeVisible();

  await page.getByRole("button", { name: "Clear", exact: true }).click();
  await page.getByRole("button", { name: "Condition" }).click();
  await page.getByRole("radio", { name: "Mint", exact: true }).click();
  await expect.poll(() => titlesShown(page)).toEqual(["Amélie"]);

  await page.getByRole("checkbox", { name: "Listed" }).click();
  await expect(page.getByText("0 items found")).toBeVisible();
  await page.getByRole("button", { name: "Clear filters" }).click();
  await expect(cards(page)).toHaveCount(3);

  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("button", { name: "Location: Any" }).click();
  await page.getByRole("radio", { name: "Attic" }).click();
  await page.getByRole("button", { name: "Show 1 item" }).click();
  await expect.poll(() => titlesShown(page)).toEqual(["The Thing"]);

  await page.getByRole("searchbox").fill("5012345678900");
  await expect(page.getByText("No item has this barcode")).toBeVisible();
});

test("denies nothing until the other titles have arrived, and then does so offline too", async ({
  page,
  collector,
}) => {
  await page.route("**/api/facts", (route) => route.abort());
  await seedOverHttp(collector.api, 1, () => ({ tmdbId: 9_999_999, title: "Rare reel" }));
  await page.getByRole("searchbox").fill("zzyzx");
  await expect(page.getByText(/^Translations of .* haven't arrived/)).toBeVisible();
  await expect(page.getByText("No match yet")).toBeVisible();

  await page.unrouteAll();
  for (const offline of [false, true]) {
    if (offline) await page.route("**/api/**", (route) => route.abort());
    await page.reload();
    await page.getByRole("searchbox").fill("zzyzx");
    await expect(page.getByText("Not on your shelf")).toBeVisible();
  }
});

test("remembers the view and the sort", async ({ page }) => {
  await page.getByRole("button", { name: "Show as list" }).click();
  await page.getByRole("button", { name: /^Sort/ }).click();
  await page.getByRole("radio", { name: "Title" }).click();
  await page.getByRole("radio", { name: "Z to A" }).click();

  await page.reload();
  await expect(page.getByRole("button", { name: "Show as grid" })).toBeVisible();
  await expect.poll(() => titlesShown(page)).toEqual(["WALL·E", "The Thing", "Amélie"]);
  await page.getByRole("tab", { name: "Wishlist" }).click();
  await expectAccessible(page);
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("launches with no network and no server on Collection, Wishlist and Stats", async ({
    page,
    context,
    server,
  }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await server.restart(async () => {
      await context.setOffline(true);
      await page.reload();
      await expect(cards(page)).toHaveCount(3);
      await expect(page.getByText("You're offline")).toBeVisible();

      await page.goto("/wishlist");
      await expect(page.getByRole("heading", { name: "Wishlist", exact: true })).toBeVisible();
      await page.goto("/stats");
      await expect(page.getByText("Total value").first()).toBeVisible();
    });
  });

  test("offers a reload when a new worker takes over", async ({ page }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await page.reload();
    await expect(async () => {
      await page.evaluate(
        async () =>
          void (await navigator.serviceWorker.register(`/service-worker.js?${Date.now()}`)),
      );
      await expect(page.getByText("Shelf has been updated")).toBeVisible({ timeout: 5000 });
    }).toPass();
    await Promise.all([
      page.waitForEvent("load"),
      page.getByRole("button", { name: "Reload" }).click(),
    ]);
    await expect(cards(page)).toHaveCount(3);
  });
});
