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
const CHARTS = ["Formats", "Condition", "Spending by year", "Growth", "by decade", "Top genres"];
const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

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
    await page.getByRole("checkbox", { name: "DVD" }).click();
    await expect(button(page, "Total value · DVD · USD: $12.50")).toBeVisible();
    await expect(button(page, "Good: 5 items")).toBeVisible();
    await expect(button(page, /Alien/)).toHaveCount(0);

    await button(page, /Switch to AUD/).click();
    await page.reload();
    await expect(button(page, "Total value · AUD: A$13.48")).toBeVisible();
    await expect(button(page, /^\d+\. /)).toHaveText([/Gallipoli/]);
  });

  test("a slice and a bar open the items behind them", async ({ page }) => {
    await page.goto("/stats");
    await page.getByRole("radio", { name: "By value" }).click();
    await page.getByTestId("ring").click({ position: { x: 200, y: 112 } });
    await expect(page.getByText("Value of 2 items in USD")).toBeVisible();
    await expect(button(page, /, DVD, /)).toHaveText([/Brazil\$7\.50/, /Casino\$5\.00/]);
    await button(page, "Back").click();

    const years = page.getByRole("group", { name: "Spending by year" }).getByRole("button");
    await expect(years).toHaveText(["42023", "02024", "102025", "5No date"]);
    await button(page, "2025: $10.00").click();
    await expect(button(page, "February 2025: $0.00")).toBeVisible();
    await expectAccessible(page);
    await button(page, "January 2025: $10.00").click();
    await expect(page.getByRole("heading", { name: "January 2025" })).toBeVisible();
    await expect(button(page, "Alien, 4K, $10.00")).toBeVisible();
  });

  test("every figure opens a list that adds up to it, under a filter", async ({ page }) => {
    await page.goto("/stats");
    await page.getByRole("checkbox", { name: "DVD" }).click();
    await page.getByRole("radio", { name: "By value" }).click();
    await expect(page.getByRole("group", { name: "Top genres" })).toBeVisible();
    const amountIn = (text: string) => Number(/\$([\d.]+)/.exec(text)?.[1]);

    for (const chart of CHARTS) {
      const marks = await page.getByRole("group", { name: chart }).getByRole("button").all();
      expect(marks.length).toBeGreaterThan(0);
      for (const mark of marks) {
        const figure = /: ([^,]+)/.exec((await mark.getAttribute("aria-label")) ?? "")?.[1];
        if (!figure) continue;
        await mark.click();
        await expect(page.getByText(/DVD only/)).toBeVisible();
        const rows = page.getByRole("button", { name: /, (DVD|4K)/ });
        await expect
          .poll(async () => {
            const texts = await rows.allTextContents();
            if (!figure.startsWith("$")) return texts.length;
            return texts.reduce((sum, text) => sum + amountIn(text), 0);
          })
          .toBe(amountIn(figure) || Number.parseInt(figure) || 0);
        await button(page, "Back").click();
      }
    }
  });

  test("a film owned twice counts once in its decade", async ({ page, collector }) => {
    await seedOverHttp(collector.api, 2, () => ({ tmdbId: null, title: "Twin", year: 1903 }));
    await page.goto("/stats");
    await button(page, "1900s: 1 film").click();
    await expect(button(page, /^Twin, /)).toHaveCount(1);
  });

  test("40 years show whole, and no label is cut at 150% text on a small phone", async ({
    page,
    collector,
  }) => {
    await seedOverHttp(collector.api, 1, () => ({ purchaseDate: "1986-05-01" }));
    const settings = await page.context().newCDPSession(page);
    await settings.send("Page.setFontSizes", { fontSizes: { standard: 24 } });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto("/stats");
    await expect(page.getByTestId("overview").first().locator("div")).toHaveCount(40);

    const labels = page.getByRole("group", { name: /Condition|by year|Growth|by decade/ });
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
  }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await page.goto("/stats?measure=spent&currency=USD&by=bought&group=2025");
    const drawing = await page.getByTestId("drawing").getAttribute("style");
    expect(drawing).toContain("scaleY(1)");
    await expect(button(page, /^December/)).not.toBeInViewport();
    await button(page, "Spending in 2025: scroll right").click();
    await expect(button(page, /^December/)).toBeInViewport({ ratio: 0.95 });
    await expect(button(page, "Spending in 2025: scroll right")).toBeDisabled();
  });

  test("missing values are typed one after another", async ({ page, collector }) => {
    await page.goto("/stats");
    await button(page, /^3 of 5 valued/).click();
    await expect(page.getByRole("textbox", { name: "Value of Dune" })).toBeFocused();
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
