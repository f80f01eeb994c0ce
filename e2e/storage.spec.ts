import { ok } from "@shelf/test/client";
import { storedByVersion1 } from "@shelf/test/device-v1";
import { seedOverHttp } from "@shelf/test/samples";

import { button, field, storedItems } from "./support/adding";
import { expect, test } from "./support/fixtures";
import { buyElsewhere } from "./support/plan";

const storedNames = (page) =>
  page.evaluate(async () => [
    ...Object.keys(localStorage),
    ...(await indexedDB.databases()).map(({ name }) => name),
  ]);

/** Aborts each write, as a full disk does. Chromium would take half a minute to notice a lowered quota. */
function fillStorage() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...record) {
    put.apply(this, record).addEventListener("success", () => this.transaction.abort());
  };
  window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
}

async function typeTitle(page, title) {
  await page.goto("/item/new?hand=1&format=DVD");
  await field(page, "Title").fill(title);
}

test("what version 1 stored opens in two tabs at once, and its outbox reaches the server", async ({
  page,
  context,
  collector,
}) => {
  const stored = storedByVersion1(collector.id);
  const { items, wishes } = JSON.parse(stored.find(({ key }) => key.includes(":0:")).text);
  for (const body of items.filter(({ title }) => title !== "Sold disc"))
    await ok(collector.api.POST("/items", { body }));
  for (const body of wishes) await ok(collector.api.POST("/wishes", { body }));
  await page.evaluate((values) => {
    for (const { storeId, key, text } of values) localStorage.setItem(`${storeId}\\${key}`, text);
  }, stored);

  await context.route("**/api/**", (route) => route.abort());
  const other = await context.newPage();
  await Promise.all([page.goto("/"), other.goto("/add")]);
  await expect(button(page, /, Good/)).toHaveText([/Jaws/, /The Matrix/, /Wedding video/]);
  await button(other, /^Blade Runner/).click();
  await expect(field(other, "Notes")).toHaveValue("Half typed");
  expect((await storedNames(page)).filter((name) => /\\v1:|waiting-add/.test(name))).toEqual([]);

  await context.unrouteAll();
  await buyElsewhere(collector);
  await page.reload();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      { title: "Alien", notes: "The big box" },
      { title: "Heat", tmdbId: 949 },
      { title: "Jaws", purchasePrice: "6.00", notes: "From Dad" },
      { title: "The Matrix" },
      { title: "Wedding video" },
    ]);
  expect((await ok(collector.api.GET("/wishes"))).wishes).toMatchObject([{ tmdbId: 129 }]);
  await expect(page.getByText("Not saved")).toBeHidden();
});

test("two tabs each hold a form draft, and both are kept", async ({ page, context, collector }) => {
  await typeTitle(page, "From the first tab");
  const second = await context.newPage();
  await typeTitle(second, "From the second tab");
  await expect(second.getByText("Continuing your draft")).toBeVisible();

  const third = await context.newPage();
  await third.goto("/add");
  await expect(button(third, /^From the/)).toHaveCount(2);
  await page.close();
  await button(third, /^From the first tab/).click();
  for (const tab of [second, third]) await button(tab, "Save").click();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([{ title: "From the first tab" }, { title: "From the second tab" }]);
});

test("full storage refuses a save, keeps the form and the offline copy, and recovers", async ({
  page,
  collector,
}) => {
  await seedOverHttp(collector.api, 20);
  await page.goto("/");
  await expect(button(page, /, Good/).first()).toBeVisible();
  await page.route("**/api/**", (route) => route.abort());
  await typeTitle(page, "No room");
  await page.evaluate(fillStorage);
  await button(page, "Save").click();
  await expect(page.getByText("Not saved: this device's storage is full")).toBeVisible();

  await page.evaluate("makeRoom()");
  await button(page, "Save").click();
  await expect(button(page, "Edit")).toBeVisible();
  await page.goto("/");
  await expect(page.getByText("21/150")).toBeVisible();
  await expect(button(page, /^No room/)).toBeVisible();
  await expect(button(page, /, Good/).nth(1)).toBeVisible();
});

test("signing out leaves nothing, though another tab keeps writing", async ({
  page,
  context,
  collector,
}) => {
  await seedOverHttp(collector.api, 3);
  const other = await context.newPage();
  await typeTitle(other, "A draft");
  await page.goto("/settings");
  await button(page, "Sign out").click();
  expect(await storedNames(page)).toContain(`shelf.${collector.id}`);

  const typing = other.keyboard.type("x".repeat(100), { delay: 10 });
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await typing;
  await expect(other).toHaveURL("/sign-in");
  await expect.poll(() => storedNames(page)).toEqual([]);
});
