import { ok } from "@shelf/test/client";

import { button, field, searchField, storedItems } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";
import { submitAlien, submitAs, typeBarcode, unknownBarcode } from "./support/releases";

test("a barcode typed into the search says that it is owned, and a wrong film can be disputed", async ({
  page,
  collector,
  signUp,
}) => {
  const { barcode } = await submitAlien(await signUp(), unknownBarcode());
  await ok(collector.api.POST("/items", { body: { tmdbId: 348, format: "BLURAY" } }));
  await page.goto("/add");
  await searchField(page).fill(barcode);
  await expect(page.getByText("You own this on Blu-ray")).toBeVisible();

  await button(page, "Wrong film?").click();
  await submitAs(page, "Aliens", "Blu-ray");
  await expect(page.getByText("Your match, Aliens (1986), is on record")).toBeVisible();
  await button(page, "Add to collection").click();
  await expect(page).toHaveURL(/tmdbId=679/);
});

test("correcting one's own barcode offers to change the copy, whose release follows its film", async ({
  page,
  collector,
}) => {
  const body = { tmdbId: 348, format: "DVD", barcode: unknownBarcode() } as const;
  const { id } = await ok(collector.api.POST("/items", { body }));
  await page.goto(`/item/${id}`);
  await button(page, /Barcode match verified/).click();
  await button(page, "Wrong film?").click();
  await submitAs(page, "Aliens", "Blu-ray");
  await button(page, "Change my copy too").click();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([{ tmdbId: 679, format: "BLURAY" }]);

  await button(page, /Barcode match verified/).click();
  await expect(page.getByRole("heading", { name: "Aliens" })).toBeVisible();
  await ok(collector.api.PATCH("/items/{id}", { params: { path: { id } }, body: { tmdbId: 578 } }));
  await expect(page.getByRole("heading", { name: "Jaws" })).toBeVisible();
});

test("a set with a season is submitted, and the next scan fills in all of it", async ({
  page,
  collector,
}) => {
  const barcode = unknownBarcode();
  await page.goto(`/scan?barcode=${barcode}`);
  await searchField(page).fill("the wire season 2");
  await button(page, /^The Wire: Season 2/).click();
  await button(page, "Add another film").click();
  await searchField(page).fill("alien");
  await button(page, /^Alien, 1979/).click();
  await field(page, "Title on the case").fill("Odd Couple Box");
  await page.getByRole("radio", { name: "DVD" }).click();
  await button(page, "Submit").click();
  await expect(page.getByText("Barcode match verified")).toBeVisible();

  await page.goto(`/scan?barcode=${barcode}`);
  await button(page, "Save").click();
  const contents = [{ tmdbId: 1438, seasons: [2] }, { tmdbId: 348 }];
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([{ title: "Odd Couple Box", format: "DVD", barcode, contents }]);
});

test("Item detail shows the release, and Re-verify says when it is next allowed", async ({
  page,
  collector,
}) => {
  const body = { tmdbId: 348, format: "BLURAY", barcode: unknownBarcode() } as const;
  const item = await ok(collector.api.POST("/items", { body }));
  await page.goto(`/item/${item.id}`);
  await button(page, "Re-verify barcode").click();
  await expect(button(page, "Re-verify barcode")).toBeDisabled();

  await button(page, /Barcode match verified/).click();
  await expect(page.getByText("9 of 12 passed")).toBeVisible();
  await expect(page.getByRole("status").filter({ hasText: /re-verify again at \d/ })).toBeVisible();
  await expectAccessible(page);
});

test("offline, Scan says so and keeps what was typed", async ({
  page,
  context,
  collector: _signedIn,
}) => {
  await page.goto("/scan");
  await expect(button(page, "Look up")).toBeVisible();
  await context.setOffline(true);
  await typeBarcode(page, unknownBarcode());
  await expect(page.getByText("You're offline")).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText("You're offline")).toBeHidden();
  await button(page, "Look up").click();
  await expect(page.getByRole("heading", { name: "Submit release" })).toBeVisible();
});
