import type { Page } from "@playwright/test";

import { ok } from "@shelf/test/client";

import { button, field, searchField, storedItems } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";
import { chooseFile } from "./support/importing";
import { buyElsewhere, expectPaywall, fillShelf, storedCount, unlock } from "./support/plan";

const SHEET = `Title,Year,Price (£),Date Bought,Mood,Status
Alien,1979,4.50,3/5/2024,Grim,Owned
Dune,,12.00,,Epic,Owned
Jaws,1975,3.00,,,Owned
Zzyzx Quartet Live,,1.00,one rainy day,,Owned
Heat,1995,,,,Wanted`;

const radio = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });

test("a sheet is checked, reviewed across a restart, added once, and undone", async ({
  page,
  server,
  collector,
}) => {
  const { api } = collector;
  await ok(api.POST("/items", { body: { tmdbId: 578, format: "DVD" } }));
  await page.goto("/import");
  await chooseFile(page, "%PDF-1.7", "films.pdf");
  await expect(page.getByRole("alert")).toContainText("PDF");
  await expectAccessible(page);

  await chooseFile(page, SHEET);
  await expect(page.getByText("£20.50 paid · films.csv")).toBeVisible();
  await expect(button(page, "Choose a format to go on")).toBeDisabled();
  await radio(page, "DVD").click();
  await radio(page, "3 May 2024").click();
  await button(page, "Keep 1 unused column in the notes").click();
  await expect(button(page, "Review the matches")).toBeEnabled();
  await expectAccessible(page);
  await button(page, "Review the matches").click();
  await page.getByRole("checkbox", { name: "Dune, 1984" }).click();
  await expectAccessible(page);

  await server.restart();
  await page.reload();
  await expect(page.getByText("3 matched · 1 as typed · 1 left out")).toBeVisible();
  await button(page, "Add 3 items and 1 wish").click();
  await expect(heading(page, "3 items and 1 wish added")).toBeVisible();
  const summary = page.url();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      {
        title: "Alien",
        tmdbId: 348,
        purchasePrice: "4.50",
        currency: "GBP",
        purchaseDate: "2024-05-03",
      },
      { title: "Dune", year: 1984, tmdbId: 841, format: "DVD", notes: "Mood: Epic" },
      { title: "Jaws", importId: null },
      { title: "Zzyzx Quartet Live", contents: [], notes: "Date Bought: one rainy day" },
    ]);

  await page.goto("/import");
  await chooseFile(page, SHEET);
  await radio(page, "DVD").click();
  await button(page, "Review the matches").click();
  await expect(page.getByText("You have imported this file before")).toBeVisible();
  await expect(radio(page, "Already owned · 5")).toBeChecked();
  await expect(button(page, "Nothing to add")).toBeDisabled();

  const [alien] = await storedItems(collector);
  await ok(api.PATCH("/items/{id}", { params: { path: alien }, body: { watched: true } }));
  await page.goto(summary);
  await button(page, "Undo this import").click();
  await expect(page.getByText("Since the import you have edited Alien.")).toBeVisible();
  await button(page, "Undo import").click();
  await expect.poll(() => storedItems(collector)).toMatchObject([{ title: "Jaws" }]);
  await expect.poll(async () => (await ok(api.GET("/sync"))).wishes).toEqual([]);
});

test("a paste is reviewed by keyboard, and what stays as typed is matched later", async ({
  page,
  collector,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/");
  await button(page, /^Already have a list/).click();
  await button(page, "Paste a list").click();
  await field(page, "Titles").fill("Dune\nSuspiria\nQwfp Vbnm\nThe Matrix (1999) 4K steelbook");
  await button(page, "Read the list").click();
  await radio(page, "VHS").click();
  await button(page, "Review the matches").click();
  await expect(page.getByText("1 matched · 3 as typed")).toBeVisible();
  for (const key of ["ArrowDown", "1", "x"]) await page.keyboard.press(key);
  await expect(page.getByText("2 matched · 1 as typed · 1 left out")).toBeVisible();
  await button(page, "Add 3 items").press("Enter");

  await button(page, "Match").click();
  await button(page, "Search for Qwfp Vbnm").click();
  await searchField(page).clear();
  await searchField(page).pressSequentially("spirited");
  await button(page, /^Spirited Away, 2001/).click();
  await button(page, "Save 1 match").click();
  await expect(heading(page, "3 items added")).toBeVisible();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      { title: "Dune", format: "VHS", contents: [{ title: "Dune" }] },
      { title: "Qwfp Vbnm", tmdbId: 129 },
      { tmdbId: 603, format: "UHD4K", edition: "Steelbook" },
    ]);
});

test.describe("past the free limit", () => {
  const PRICED = "Title,Year,Format,Price\nAlien,1979,DVD,$2\nJaws,1975,DVD,$30\nHeat,1995,DVD,$9";

  test.beforeEach(async ({ page, collector }) => {
    await fillShelf(collector, 148);
    await page.goto("/import");
    const dataTransfer = await page.evaluateHandle((text) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([text], "priced.csv"));
      return dragged;
    }, PRICED);
    await expect(async () => {
      await page.locator("body").dispatchEvent("dragover", { dataTransfer });
      expect(await heading(page, "Drop it here").isVisible()).toBe(true);
    }).toPass({ timeout: 20_000 });
    await page.locator("body").dispatchEvent("drop", { dataTransfer });
    await button(page, "Review the matches").click();
    await button(page, "Add 3 items").click();
  });

  test("only the chosen go in, and a later unlock adds the rest", async ({ page, collector }) => {
    await radio(page, "Most valuable").click();
    await page.getByRole("checkbox", { name: "Heat (1995)", checked: true }).click();
    await expectAccessible(page);
    await button(page, "Add 1 now, keep 2 waiting").click();
    await expect(page.getByText("2 items waiting for Pro")).toBeVisible();
    await expect.poll(() => storedCount(collector)).toBe(149);
    expect((await storedItems(collector)).at(-1)).toMatchObject({ title: "Jaws" });

    await buyElsewhere(collector);
    await page.reload();
    await expect(heading(page, "3 items added")).toBeVisible();
    await expect.poll(() => storedCount(collector)).toBe(151);
  });

  test("an undo on another device also drops what waits here", async ({
    page,
    collector,
    openAs,
  }) => {
    await button(page, "Add 2 now, keep 1 waiting").click();
    await expect(heading(page, "2 items added")).toBeVisible();
    await expect.poll(() => storedCount(collector)).toBe(150);
    const other = await openAs(collector);
    await other.goto(page.url());
    await page.goto("/not-saved");
    await expect(page.getByText("Heat").first()).toBeVisible();

    await button(other, "Undo this import").click();
    await button(other, "Undo import").click();
    await expect(page.getByText("Heat")).toHaveCount(0);
  });

  test("closing the Paywall adds nothing, and unlocking adds all", async ({ page, collector }) => {
    await button(page, "Unlock Pro and add all 3").click();
    await expectPaywall(page, "Bring it all in");
    await button(page, "Close").click();
    await button(page, "Unlock Pro and add all 3").click();
    expect(await storedCount(collector)).toBe(148);
    await unlock(page);
    await expect(heading(page, "3 items added")).toBeVisible();
    await expect.poll(() => storedCount(collector)).toBe(151);
  });
});
