import { ok } from "@shelf/test/client";
import { seedOverHttp } from "@shelf/test/samples";

import { button, field, searchField, storedItems } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";
import { fillShelf } from "./support/plan";

const ALIEN = { tmdbId: 348, format: "DVD" } as const;

test("a double tap on + adds one copy and stays on the search", async ({ page, collector }) => {
  await page.goto("/add");
  await searchField(page).fill("jaws");
  await button(page, /^Add Jaws/)
    .first()
    .dblclick();
  await expect(page.getByText("1 added")).toBeVisible();
  await expect.poll(() => storedItems(collector)).toHaveLength(1);
  await expect(page).toHaveURL("/add");
});

test("the browser's Back asks before it drops an edit", async ({ page, collector }) => {
  const { id } = await ok(collector.api.POST("/items", { body: ALIEN }));
  await page.goto("/");
  await button(page, /^Alien, 1979/).click();
  await button(page, "Edit").click();
  await field(page, "Notes").fill("Kept");
  await page.evaluate("history.back()");
  await button(page, "Keep editing").click();
  await expect(page).toHaveURL(`/item/${id}/edit`);
  await button(page, "Save").click();
  await expect(page).toHaveURL(`/item/${id}`);

  await button(page, "Edit").click();
  await field(page, "Notes").fill("Dropped");
  await page.evaluate("history.back()");
  await button(page, "Discard").click();
  await expect(page).toHaveURL(`/item/${id}`);
  await expect(page.getByText("Kept", { exact: true })).toBeVisible();
  await page.goBack();
  await expect(page.getByText("1/150")).toBeVisible();
  await expect.poll(() => storedItems(collector)).toMatchObject([{ notes: "Kept" }]);
});

test("a screen whose code never arrives offers a way back to the shelf", async ({
  page,
  collector,
  consoleProblems,
}) => {
  await ok(collector.api.POST("/items", { body: ALIEN }));
  await page.route("**/stats-routes-*.js", (route) => route.abort());
  await page.goto("/stats");
  await expect(page.getByText("Everything you saved is safe.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Start again").click();
  await expect(button(page, /^Alien, 1979/)).toBeVisible();
  expect(consoleProblems.splice(0).join()).toContain("stats-route");
});

test("outlines of covers lie behind a long shelf, and not behind a short one", async ({
  page,
  collector,
}) => {
  await seedOverHttp(collector.api, 90, (n) => ({ title: n === 0 ? "Zardoz" : `Film ${n}` }));
  await page.goto("/");
  await expect(page.getByTestId("placeholder-grid")).toBeVisible();
  await page.getByRole("searchbox").fill("zardoz");
  await expect(page.getByTestId("placeholder-grid")).toBeHidden();
});

test("a covered Collection draws no more rows when the screen turns", async ({
  page,
  collector,
}) => {
  await fillShelf(collector, 149);
  await page.goto("/");
  await expect(page.getByRole("button", { name: /^Stats:.* valued/ })).toBeVisible();
  await button(page, "Add").click();
  await expect(page.getByRole("heading", { name: "Add an item" })).toBeVisible();

  await page.setViewportSize({ width: 844, height: 390 });
  await searchField(page).fill("alein");
  await button(page, "Add Alien (1979)").waitFor();
  expect(await page.locator("*").count()).toBeLessThan(1500);

  await button(page, "Back").click();
  await expect(page.getByText("149/150")).toBeVisible();
});
