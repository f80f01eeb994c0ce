import { ok } from "@shelf/test/client";

import { button, field, searchField, storedItems } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";

const ALIEN = { tmdbId: 348, format: "DVD" } as const;

test("the form reads what is typed, then remembers it for the next disc", async ({
  page,
  collector,
}) => {
  await page.goto("/add");
  await searchField(page).fill("alien 4k steelbook");
  await expect(page.getByText("From the starter catalogue")).toBeVisible();
  await button(page, /^Alien, 1979/).click();
  await expect(page.getByRole("radio", { name: "4K" })).toBeChecked();
  await expect(field(page, "Edition")).toHaveValue("Steelbook");

  await page.getByRole("radio", { name: "Near mint" }).click();
  await button(page, "Currency: USD").click();
  await page.getByRole("radio", { name: /^EUR/ }).click();
  await field(page, "Price paid").fill("12,99");
  await field(page, "Estimated value").fill("lots");
  await field(page, "Purchase date").fill("25 March 2024");
  await field(page, "Barcode").fill("5012345678901");
  await button(page, "Save and add another").click();
  await expect(page.getByText("Barcode check digit invalid")).toBeVisible();
  await expect(page.getByText("Check: Estimated value, Barcode")).toBeVisible();
  await expectAccessible(page);

  await field(page, "Estimated value").fill("1.787,48");
  await field(page, "Barcode").fill("715515116916");
  await button(page, "Save and add another").click();
  await expect(searchField(page)).toBeFocused();
  await expect(searchField(page)).toHaveValue("");
  await expect(page.getByText("1 added")).toBeVisible();
  await expect(button(page, "Adding as 4K, Near mint, EUR")).toBeVisible();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      {
        format: "UHD4K",
        edition: "Steelbook",
        condition: "near_mint",
        currency: "EUR",
        purchasePrice: "12.99",
        estimatedValue: "1787.48",
        purchaseDate: "2024-03-25",
        barcode: "0715515116916",
      },
    ]);

  await searchField(page).fill("alien");
  await button(page, "Alien, 1979, Ridley Scott, You own this on 4K").click();
  await expect(page.getByText("Saving adds another copy.")).toBeVisible();
  await expect(page.getByRole("radio", { name: "4K" })).toBeChecked();
  await expect(page.getByRole("radio", { name: "Near mint" })).toBeChecked();
  await expect(button(page, "Currency: EUR")).toBeVisible();
  await button(page, "Save").dblclick();
  await expect(page.getByRole("heading", { name: "Also on your shelf" })).toBeVisible();
  await expect.poll(() => storedItems(collector)).toHaveLength(2);
});

test("typed work survives a restart, and goes only after a question", async ({
  page,
  collector,
}) => {
  await page.goto("/add");
  await searchField(page).fill("jaws");
  await button(page, /^Jaws, 1975/).click();
  await button(page, "More details").click();
  await field(page, "Notes").fill("From Dad");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Notes")).toHaveValue("From Dad");

  await page.goto("/add");
  await button(page, /^Jaws, 1975, Not saved yet/).click();
  await expect(field(page, "Notes")).toHaveValue("From Dad");
  await button(page, "Start over").click();
  await button(page, "Discard").click();
  await button(page, "More details").click();
  await expect(field(page, "Notes")).toHaveValue("");

  await field(page, "Notes").fill("Second thoughts");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(searchField(page)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Drafts" })).toBeHidden();
  expect(await storedItems(collector)).toEqual([]);
});

test("an item is edited, given another film and deleted", async ({ page, collector }) => {
  const { id } = await ok(
    collector.api.POST("/items", { body: { ...ALIEN, purchasePrice: "5.00" } }),
  );
  await page.goto(`/item/${id}`);
  await expect(page.getByRole("heading", { name: "Alien", exact: true })).toBeVisible();
  await expect(page.getByText("Science Fiction")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Edit").click();
  await field(page, "Estimated value").fill("20");
  await page.goto(`/item/${id}`);
  await button(page, "Continue").click();
  const params = { path: { id } };
  await ok(collector.api.PATCH("/items/{id}", { params, body: { notes: "From the tablet" } }));
  await button(page, "Save").click();
  await expect(page.getByText("Up $15.00")).toBeVisible();
  await expect(page.getByText("From the tablet")).toBeVisible();

  await button(page, "Change film").click();
  await searchField(page).fill("aliens");
  await button(page, /^Aliens, 1986/).click();
  await expect(page.getByRole("heading", { name: "Aliens", exact: true })).toBeVisible();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([{ id, tmdbId: 679, purchasePrice: "5.00", estimatedValue: "20.00" }]);

  await button(page, "Delete").click();
  await button(page, "Cancel").click();
  await button(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Your shelf is empty")).toBeVisible();
  await expect.poll(() => storedItems(collector)).toEqual([]);

  await page.goto(`/item/${id}`);
  await expect(page.getByText("Not on your shelf")).toBeVisible();
});

test("a disc is added by hand while offline", async ({ page, context, collector }) => {
  await page.goto("/add");
  await button(page, /^Add by hand/).click();
  await button(page, "Save").click();
  await expect(page.getByText("Enter a title")).toBeVisible();
  await expect(page.getByText("Choose a format")).toBeVisible();
  await button(page, "Back").click();

  await context.setOffline(true);
  await searchField(page).fill("Queen at Wembley VHS");
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText("Nothing matches")).toBeHidden();
  await button(page, "Add by hand").click();
  await expect(field(page, "Title")).toHaveValue("Queen at Wembley VHS");
  await button(page, "Save and add another").click();
  await expect(button(page, /^Queen at Wembley VHS/)).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([{ tmdbId: null, title: "Queen at Wembley VHS", format: "VHS" }]);
});

test("a wish is added through the search, and goes when its copy is saved", async ({
  page,
  collector,
}) => {
  const wishes = async () => (await ok(collector.api.GET("/wishes"))).wishes;
  await page.goto("/add?for=wish");
  await searchField(page).fill("jaws vhs");
  await button(page, /^Jaws, 1975/).click();
  await field(page, "Note").fill("Big box");
  await button(page, "Add to wishlist").click();
  await expect.poll(wishes).toMatchObject([{ preferredFormat: "VHS", note: "Big box" }]);

  await page.goto("/add");
  await searchField(page).fill("jaws");
  await button(page, "Jaws, 1975, Steven Spielberg, On your wishlist").click();
  await button(page, "Back").click();
  await page.goto(`/item/new?wish=${(await wishes())[0]?.id}`);
  await expect(page.getByRole("radio", { name: "VHS" })).toBeChecked();
  await button(page, "Save").click();
  await expect.poll(wishes).toEqual([]);
  expect(await storedItems(collector)).toMatchObject([{ title: "Jaws", format: "VHS" }]);
});
