import type { Page } from "@playwright/test";

import { ok } from "@shelf/test/client";
import { seedOverHttp } from "@shelf/test/samples";

import { expect, expectAccessible, test } from "./support/fixtures";

const LETTERS = "ABCDEFGHIJKLMNOPQRST";
const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

test.beforeEach(async ({ page, collector }) => {
  await seedOverHttp(collector.api, 40, (n) => ({
    title: `${LETTERS[n % 20]}film ${n}`,
    format: n < 10 ? "VHS" : "DVD",
    currency: n === 39 ? "EUR" : "USD",
    estimatedValue: "5.00",
    location: n === 0 ? "Hall" : null,
  }));
  await page.goto("/");
  // Axe takes the clipped shapes of a drawn cover for the background of the captions around it.
  await page.addStyleTag({ content: 'button > div > [aria-hidden="true"] > * { display: none }' });
});

test("the rail jumps to a letter, the tools give way, and Back keeps the place", async ({
  page,
}) => {
  await button(page, /^Sort/).click();
  await page.getByRole("radio", { name: "Value" }).click();
  await expect(page.getByText("US Dollar")).toBeVisible();
  await page.getByRole("radio", { name: "Title" }).click();
  await button(page, "Close").click();
  await expectAccessible(page);

  const chip = await button(page, "Filters").boundingBox();
  const toolsBottom = chip.y + chip.height;
  await page.getByRole("slider").getByText("M").click({ force: true });
  const card = button(page, /^Mfilm 12/);
  const heading = page.getByRole("heading", { name: "M", exact: true });
  const gap = async () => Math.abs((await heading.boundingBox()).y - toolsBottom);
  await expect.poll(gap).toBeLessThan(16);
  await expect(card).toBeInViewport({ ratio: 1 });

  await card.hover();
  const place = await card.boundingBox();
  await card.click();
  await expect(page.getByText("Your copy")).toBeVisible();
  await button(page, "Back").click();
  await expect.poll(() => card.boundingBox()).toEqual(place);

  await card.hover();
  await page.mouse.wheel(0, 60);
  await expect(page.getByRole("searchbox")).not.toBeInViewport();
  await page.mouse.wheel(0, -60);
  await expect(page.getByRole("searchbox")).toBeInViewport();
});

test("edits all that is shown with Undo, and deletes after asking", async ({ page, collector }) => {
  const locations = async () =>
    (await ok(collector.api.GET("/items"))).items.flatMap(({ location }) => location ?? []);
  await page.getByRole("searchbox").fill("vhs");
  await button(page, /, VHS/).first().click({ delay: 700 });
  await expect(page.getByText("1 selected")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Select all").click();
  await button(page, "Edit selected").click();
  await button(page, "Location").click();
  await page.getByRole("textbox", { name: "Location" }).fill("Attic");
  await button(page, "Apply").click();
  await expect.poll(locations).toEqual(Array(10).fill("Attic"));
  await button(page, "Undo").click();
  await expect.poll(locations).toEqual(["Hall"]);

  await button(page, "Delete selected").click();
  await expect(page.getByText("Delete 10 items?")).toBeVisible();
  await button(page, "Delete").click();
  await expect(page.getByText("Not on your shelf")).toBeVisible();
  await button(page, "Clear filters").click();
  await expect(page.getByText("30/150")).toBeVisible();
});
