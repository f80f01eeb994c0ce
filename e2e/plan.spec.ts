import { ok } from "@shelf/test/client";

import { button } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";
import { buyElsewhere, expectPaywall, fillShelf, unlock } from "./support/plan";

const DAY = 24 * 60 * 60 * 1000;

test("Subscription unlocks, extends, restores and ends Pro, and a lost reply buys once", async ({
  page,
  collector,
}) => {
  await page.goto("/settings");
  await button(page, /^Subscription/).click();
  await button(page, "See Pro").click();
  await expectPaywall(page, "Room for every film");
  await button(page, "Restore").click();
  await expect(page.getByText("Nothing to restore")).toBeVisible();
  await button(page, "Unlock Pro").click();
  await button(page, "Cancel").click();
  await expect(page.getByText("Checkout cancelled")).toBeVisible();

  await page.route("**/api/billing/checkout", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await unlock(page);
  await expect(page).toHaveURL(/\/settings\/subscription$/);
  await expect(page.getByText("A month of Pro")).toHaveCount(1);
  await page.unrouteAll();

  await page.getByRole("radio", { name: /^1 year/ }).click();
  await button(page, "Extend Pro").click();
  await button(page, "Confirm").click();
  await expect(page.getByText("A year of Pro", { exact: true })).toBeVisible();
  const { proUntil } = await ok(collector.api.GET("/me"));
  expect(Date.parse(proUntil) - Date.now()).toBeGreaterThan(390 * DAY);
  await expectAccessible(page);
  await button(page, "Restore").click();
  await expect(page.getByText("Pro restored")).toBeVisible();

  await button(page, "End Pro now").click();
  await expect(page.getByRole("dialog")).toContainText("Every item stays");
  await button(page, "End Pro").click();
  await expect(page.getByText("Free plan")).toBeVisible();
  await expect(page.getByText("You ended Pro")).toBeVisible();
});

test("Pro gives notice in its last week, and lapses offline with everything kept", async ({
  page,
  context,
  collector,
}) => {
  const { proUntil } = await buyElsewhere(collector);
  await fillShelf(collector, 152);
  await page.clock.install({ time: Date.parse(proUntil) - 3 * DAY });
  await page.goto("/");
  await expect(page.getByText("152 itemsPro")).toBeVisible();
  await expect(page.getByText(/^Pro ends on/)).toBeVisible();

  await context.setOffline(true);
  await page.clock.fastForward(3 * DAY);
  await expect(page.getByText("152/150")).toBeVisible();
  await expect(page.getByText("Everything is kept, and new adds need Pro.")).toBeVisible();
});

test("unlocking from Export carries on to Export, and closing goes back", async ({
  page,
  collector,
}) => {
  await fillShelf(collector, 2);
  await page.goto("/stats");
  await button(page, "Export").click();
  await expectPaywall(page, "Put your shelf on paper");
  await expectAccessible(page);
  await button(page, "Close").click();
  await expect(page).toHaveURL(/\/stats$/);
  await button(page, "Export").click();
  await unlock(page);
  await expect(page.getByRole("heading", { name: "Export" })).toBeVisible();
  await button(page, "Back").click();
  await expect(page).toHaveURL(/\/stats$/);
});

test("on a small phone with large text, all of the Paywall can be read", async ({
  page,
  context,
  collector,
}) => {
  await fillShelf(collector, 2);
  await page.setViewportSize({ width: 320, height: 568 });
  const settings = await context.newCDPSession(page);
  await settings.send("Page.setFontSizes", { fontSizes: { standard: 24 } });
  await page.goto("/paywall?reason=export");
  await expect(page.getByText("A PDF for your insurer")).toBeInViewport({ ratio: 1 });
  for (const last of [
    page.getByRole("radio", { name: /^1 year/ }),
    page.getByRole("link", { name: "Contact" }),
  ]) {
    await last.click({ trial: true });
    await expect(button(page, "Unlock Pro")).toBeInViewport({ ratio: 1 });
  }
});
