import type { Page, Response } from "@playwright/test";

import { ok } from "@shelf/test/client";
import { type Sample, seedOverHttp } from "@shelf/test/samples";

import { expect, expectAccessible, test } from "./support/fixtures";

const BLANK = {
  format: "DVD",
  condition: "good",
  edition: null,
  purchasePrice: null,
  estimatedValue: null,
  purchaseDate: null,
} as const;
const SHELF: Partial<Sample>[] = [
  { title: "Alien", purchasePrice: "10.00", purchaseDate: "2025-01-01", format: "UHD4K" },
  { title: "Brazil", purchasePrice: "4.00", estimatedValue: "7.50", purchaseDate: "2023-03-09" },
  { title: "Casino", purchasePrice: "5.00" },
  { title: "Dune" },
  { title: "Evita" },
  { title: "Gallipoli", purchasePrice: "13.48", currency: "AUD" },
];

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

const choose = (page: Page, name: string) => page.getByRole("radio", { name, exact: true }).click();
async function pick(page: Page, chip: RegExp, option: string) {
  await button(page, chip).click();
  await page.getByRole("dialog").getByRole("radio", { name: option, exact: true }).click();
}

test("an empty shelf invites the first item", async ({ signUp, openAs }) => {
  const page = await openAs(await signUp());
  await page.goto("/stats");
  await expect(page.getByText("Add items to see stats")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add").click();
  await expect(page).toHaveURL(/\/add$/);
});

test.describe("with a mixed shelf, in Honolulu", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });
  test.beforeEach(({ collector }) =>
    seedOverHttp(collector.api, SHELF.length, (n) => ({ ...BLANK, ...SHELF[n] })),
  );

  test("no total shows until the whole collection has arrived", async ({ page }) => {
    await page.route("**/api/sync**", (route) => route.abort());
    await page.goto("/stats");
    await expect(page.getByText("Your collection is still loading")).toBeVisible();
    await expect(page.getByText("Total value")).toHaveCount(0);
  });

  test("currencies stay apart, and the filter holds for the whole screen", async ({ page }) => {
    await page.goto("/stats");
    await expect(button(page, "Total value · USD: $22.50")).toBeVisible();
    await pick(page, /^Format/, "DVD");
    await expect(button(page, "Total value · USD · DVD: $12.50")).toBeVisible();
    await expect(button(page, "Everything is graded Good: 5 items.")).toBeVisible();
    await expect(button(page, /Alien/)).toHaveCount(0);

    await button(page, /Switch to AUD/).click();
    await page.reload();
    await expect(button(page, "Total value · AUD: A$13.48")).toBeVisible();
    await expect(button(page, /^\d+\. /)).toHaveText([/Gallipoli/]);
  });

  test("a slice and a bar open the items behind them", async ({ page }) => {
    await page.goto("/stats");
    await page.getByRole("radio", { name: "By value" }).click();
    await page.getByTestId("ring").click({ position: { x: 160, y: 88 } });
    await expect(page.getByText("Value in USD for 2 of 5 items")).toBeVisible();
    await expect(button(page, /, DVD, /)).toHaveText([/Brazil\$7\.50/, /Casino\$5\.00/]);
    await button(page, "Back").click();

    const years = page.getByRole("group", { name: "Spending by year" }).getByRole("button");
    await expect(years).toHaveText(["42023", "02024", "102025", "5No date"]);
    await button(page, "2025: $10.00").click();
    await button(page, "All in January 2025.").click();
    await expect(page.getByRole("heading", { name: "January 2025" })).toBeVisible();
    await expect(button(page, "Alien, 4K, $10.00")).toBeVisible();
  });

  test("every figure opens a list that adds up to it, under a filter", async ({ page }) => {
    const amountIn = (text: string) => Number(/\$([\d.]+)/.exec(text)?.[1]);
    async function expectListsToAddUp(name: string) {
      const marks = page
        .getByRole("group", { name, exact: true })
        .getByRole("button", { name: /: \$?[1-9]/ });
      await marks.first().waitFor();
      for (const mark of await marks.all()) {
        const figure = (await mark.getAttribute("aria-label"))?.split(": ")[1] ?? "";
        await mark.click();
        const rows = page.getByRole("button", { name: /, (DVD|4K)/ });
        await expect(page).toHaveURL(/format=DVD/);
        await expect
          .poll(async () => {
            const texts = await rows.allTextContents();
            return figure.startsWith("$")
              ? texts.reduce((sum, text) => sum + amountIn(text), 0)
              : texts.length;
          })
          .toBe(amountIn(figure) || Number.parseInt(figure));
        await button(page, "Back").click();
      }
    }

    await page.goto("/stats");
    await pick(page, /^Format/, "DVD");
    await button(page, /^Average: \$6\.25/).click();
    await expect(button(page, /, DVD, /)).toHaveText([/Brazil/, /Casino/]);
    await button(page, "Back").click();
    await choose(page, "By value");
    for (const chart of ["Formats", "Spending by year"]) await expectListsToAddUp(chart);

    await choose(page, "Shelf");
    await expectListsToAddUp("Growth");
    await choose(page, "Decade");
    await expectListsToAddUp("Explore");
    await choose(page, "Condition");
    await pick(page, /^Measure/, "Spent");
    await button(page, "Split Good").click();
    await pick(page, /^Split by/, "Year bought");
    await expect(page.getByRole("group", { name: "Good, split" }).getByRole("button")).toHaveText([
      "2023$4.00",
      "No date$5.00",
    ]);
    await expectListsToAddUp("Good, split");
    await expectAccessible(page);
  });

  test("40 years show whole, and no label is cut at 150% text on a small phone", async ({
    page,
    collector,
  }) => {
    await seedOverHttp(collector.api, 1, () => ({ purchaseDate: "1986-05-01", condition: "mint" }));
    const settings = await page.context().newCDPSession(page);
    await settings.send("Page.setFontSizes", { fontSizes: { standard: 24 } });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto("/stats");
    await expect(page.getByTestId("overview").first().locator("div")).toHaveCount(40);

    const labels = page.getByRole("group", { name: /Condition|by year/ });
    await expect(labels.getByText("No date")).toHaveCSS("font-size", "16.5px");
    const cut = await labels
      .locator("[dir]")
      .evaluateAll((all) => all.filter((text) => text.scrollWidth > text.clientWidth).length);
    expect(cut).toBe(0);
    await page.getByRole("heading", { name: "Condition" }).evaluate((it) => it.scrollIntoView());
    await expect(button(page, /^Poor: /)).toBeInViewport({ ratio: 0.99 });
  });

  test("long charts page by whole columns, and hold still when motion is reduced", async ({
    page,
    collector,
  }) => {
    await seedOverHttp(collector.api, 1, () => ({ purchaseDate: "2025-03-01" }));
    await page.emulateMedia({ reducedMotion: "reduce" });
    await page.goto("/stats/items?measure=spent&currency=USD&yearBought=2025");
    const drawing = await page.getByTestId("drawing").getAttribute("style");
    expect(drawing).toContain("scaleY(1)");
    await expect(button(page, /^December/)).not.toBeInViewport();
    await button(page, "By month: scroll right").click();
    await expect(button(page, /^December/)).toBeInViewport({ ratio: 0.95 });
    await expect(button(page, "By month: scroll right")).toBeDisabled();
  });

  test("missing values are typed one after another", async ({ page, collector }) => {
    await page.goto("/stats");
    await button(page, /^3 of 5 valued/).click();
    await page.getByRole("textbox", { name: "Value of Dune" }).click();
    await page.keyboard.type("12,99\n1.2.3\n");
    await expect(page.getByRole("alert")).toHaveText("Enter an amount like 12.99");
    await expectAccessible(page);
    const evita = page.getByRole("textbox", { name: "Value of Evita" });
    await evita.fill("€2");
    await evita.press("Enter");
    await expect(page.getByRole("alert")).toHaveText(/looks like EUR, but this amount is in USD/);
    await evita.fill("$2");
    await button(page, "Done").click();

    await expect(button(page, "Total value · USD: $37.49")).toBeVisible();
    await expect(button(page, /^5 of 5 valued/)).toBeVisible();
    await expect
      .poll(async () =>
        (await ok(collector.api.GET("/items"))).items.map((item) => item.estimatedValue),
      )
      .toEqual(expect.arrayContaining(["12.99", "2.00"]));
  });

  test("one estimate for a selection replaces what was typed", async ({ page }) => {
    await page.goto("/stats/values");
    const dune = page.getByRole("textbox", { name: "Value of Dune" });
    await dune.fill("3");
    await button(page, "Select").click();
    for (const name of [/^Dune/, /^Evita/]) await button(page, name).click();
    await button(page, "Edit selected").click();
    await button(page, "Estimated value").click();
    await page.getByRole("dialog").getByRole("textbox").fill("9");
    await button(page, "Apply").click();
    await expect(dune).toHaveValue("9.00");
    await expect(page.getByText("Saved as $9.00")).toHaveCount(2);
  });

  test("an amount is kept when the app closes with its field focused", async ({ page }) => {
    await page.goto("/stats/values");
    await page.getByRole("textbox", { name: "Value of Dune" }).fill("100");
    await page.goto("/stats");
    await expect(button(page, "Total value · USD: $122.50")).toBeVisible();
  });

  test("the chart code loads only when Stats opens", async ({ page }) => {
    const scripts: Response[] = [];
    page.on("response", (response) => {
      if (response.url().endsWith(".js")) scripts.push(response);
    });
    const hasCharts = async () =>
      (await Promise.all(scripts.map((script) => script.text()))).some((code) =>
        code.includes("VictoryPie"),
      );
    await page.goto("/");
    await expect(button(page, /^Stats: /)).toBeVisible();
    expect(await hasCharts()).toBe(false);
    await button(page, /^Stats: /).click();
    await expect(page.getByTestId("ring")).toBeVisible();
    expect(await hasCharts()).toBe(true);
  });
});

test("a shelf with no amounts is valued by a rule, which can be undone", async ({
  page,
  collector,
}) => {
  await seedOverHttp(collector.api, 4, (n) => ({
    ...BLANK,
    title: `Film ${n}`,
    currency: n < 3 ? "GBP" : "EUR",
  }));
  await page.goto("/stats");
  await expect(button(page, "On your shelf: 4 items")).toBeVisible();
  await expect(page.getByText(/0\.00/)).toHaveCount(0);
  await expect(page.getByText("Add values")).toHaveCount(1);

  await page.goto("/stats/values?currency=GBP");
  await button(page, /^Every unvalued DVD/).click();
  await page.getByLabel("Each is worth").fill("2");
  await expect(page.getByText("3 × £2.00 = £6.00")).toBeVisible();
  await button(page, "Value 3 items").click();
  await expect(page.getByText("1 other item has no value, in EUR")).toBeVisible();
  await page.getByRole("textbox", { name: "Value of Film 0" }).fill("9");
  await button(page, "Show").click();
  await expect(page.getByText("3 of 4 valued")).toBeVisible();
  await button(page, /^Undo/).click();
  await expect(page.getByText("1 of 4 valued")).toBeVisible();
  await button(page, "Done").click();
  await expect(button(page, "Total value · GBP: £9.00")).toBeVisible();
  await expect(button(page, /^1 item in EUR, not valued/)).toBeVisible();
});
