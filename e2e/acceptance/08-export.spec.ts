import { readFile } from "node:fs/promises";

import { ok } from "@shelf/test/client";
import { seedOverHttp } from "@shelf/test/samples";

import { expect, expectAccessible, test } from "../support/fixtures";

const TITLES = ["Alien", "<i>Brazil</i>", "기생충"];

for (const owned of [0, 3]) {
  test(`check 8: Export opens the Paywall for a free user with ${owned} items`, async ({
    page,
    collector,
  }) => {
    await seedOverHttp(collector.api, owned);
    await page.goto("/");
    await expect(page.getByText(`${owned}/150`)).toBeVisible();
    await page.getByRole("button", { name: "Export", exact: true }).click();
    await expect(page).toHaveURL(/\/paywall\?reason=export/);
    await expect(page.getByRole("button", { name: "Export CSV" })).toHaveCount(0);
  });
}

test("check 8: a Pro user gets a CSV with a header and one row an item, and a PDF, offline too", async ({
  page,
  context,
  collector,
}) => {
  await seedOverHttp(collector.api, 3, (n) => ({ title: TITLES[n], estimatedValue: "20.00" }));
  await ok(collector.api.POST("/billing/checkout", { body: { period: "month" } }));
  await page.goto("/stats");
  await expect(page.getByText("Total value")).toBeVisible();
  // The planted session was stored before the checkout.
  await page.waitForFunction(`localStorage["shelf.device\\\\account.v1"].includes('"pro"')`);
  await page.getByRole("button", { name: "Export", exact: true }).click();
  await expect(page.getByRole("button", { name: "Export CSV" })).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export CSV" }).click();
  const file = await download;
  expect(file.suggestedFilename()).toMatch(/^shelf-[\d-]{10}\.csv$/);
  const lines = (await readFile(await file.path(), "utf8")).split("\r\n");
  expect(lines.map((line) => line.split(",")[0])).toEqual(["\ufeffTitle", ...TITLES]);

  await page.getByRole("button", { name: "Export PDF" }).click();
  const report = page.frameLocator("iframe");
  await expect(report.locator("header")).toContainText("$60.00");
  await expect(report.locator("tbody").last().locator("td:first-child")).toHaveText(TITLES);
});
