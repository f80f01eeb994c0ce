import { ok } from "@shelf/test/client";

import { button, field, searchField, storedItems } from "./support/adding";
import { expect, test } from "./support/fixtures";
import {
  buyElsewhere,
  expectPaywall,
  fillShelf,
  saveAlien,
  storedCount,
  unlock,
} from "./support/plan";

test("an add that met the limit outlives a restart, and is saved once on unlocking", async ({
  page,
  collector,
}) => {
  await fillShelf(collector, 150);
  await page.goto("/");
  await saveAlien(page);
  await expectPaywall(page, "Make room for Alien");

  await page.goto("/");
  await expect(page.getByText("1 item waiting for Pro")).toBeVisible();
  await button(page, "See Pro").click();
  await expectPaywall(page, "Make room for Alien");
  await page.reload();
  await unlock(page);
  await expect(page).toHaveURL(/\/item\/[\da-f-]{36}$/);
  await expect(page.getByText("The big box")).toBeVisible();

  await page.goto("/add");
  await expect(button(page, /^Import a list/)).toBeVisible();
  await expect(page.getByText("Not saved yet")).toBeHidden();
  await expect.poll(() => storedCount(collector)).toBe(151);
});

test("a waiting add follows its form, can be discarded there, and holds up signing out", async ({
  page,
  collector,
}) => {
  await fillShelf(collector, 150);
  async function leaveWaiting(title) {
    await page.goto("/item/new?hand=1");
    await field(page, "Title").fill(title);
    await page.getByRole("radio", { name: "VHS" }).click();
    await button(page, "Save").click();
    await expectPaywall(page, `Make room for ${title}`);
    await button(page, "Close").click();
  }
  await leaveWaiting("A mistake");
  await button(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect(page.getByText("150/150")).toBeVisible();

  await leaveWaiting("First try");
  await field(page, "Title").fill("Second try");
  const otherTab = await page.context().newPage();
  await otherTab.goto("/not-saved");
  await expect(button(otherTab, "Edit Second try")).toBeVisible();
  await otherTab.goto("/settings");
  await button(otherTab, "Sign out").click();
  await expect(otherTab.getByRole("dialog")).toContainText("1 change on this device never reached");

  await buyElsewhere(collector);
  await expect.poll(() => storedCount(collector)).toBe(151);
  expect((await storedItems(collector)).at(-1).title).toBe("Second try");
});

test("quick add and add by hand meet the same gate, and Pro from another device opens it", async ({
  page,
  context,
  collector,
}) => {
  await fillShelf(collector, 150);
  await page.goto("/item/new?hand=1");
  await field(page, "Title").fill("Wedding video");
  await page.getByRole("radio", { name: "VHS" }).click();
  await button(page, "Save").click();
  await expectPaywall(page, "Make room for Wedding video");
  await page.goBack();
  await expect(field(page, "Title")).toHaveValue("Wedding video");

  await page.goto("/add");
  await searchField(page).fill("Alien");
  await button(page, "Add Alien (1979)").click();
  await expectPaywall(page, "Make room for Alien and 1 more");
  await context.setOffline(true);
  await expect(page.getByText("You're offline").last()).toBeAttached();
  await buyElsewhere(collector);
  await context.setOffline(false);

  await expect(page).toHaveURL(/\/add$/);
  await expect.poll(() => storedCount(collector)).toBe(152);
  const titles = (await storedItems(collector)).map(({ title }) => title);
  expect(titles).toEqual(expect.arrayContaining(["Alien", "Wedding video"]));
});

test("an offline add that loses the last slot is kept, and syncs once after the unlock", async ({
  page,
  context,
  collector,
}) => {
  await fillShelf(collector, 149);
  await page.goto("/");
  await expect(page.getByText("1 place left")).toBeVisible();
  await button(page, "Add").click();
  await searchField(page).fill("Alien");
  await expect(button(page, "Add Alien (1979)")).toBeVisible();
  await button(page, /^Alien, 1979/).click();
  await page.getByRole("radio", { name: "VHS" }).click();
  await context.setOffline(true);
  await button(page, "Save").click();
  await expect(page).toHaveURL(/\/item\/[\da-f-]{36}$/);
  await ok(collector.api.POST("/items", { body: { title: "Last place", format: "DVD" } }));

  await context.setOffline(false);
  await expectPaywall(page, "Make room for Alien");
  await button(page, "Close").click();
  await page.goto("/");
  await expect(page.getByText("150/150")).toBeVisible();
  await expect(page.getByText("Not saved")).toBeVisible();
  expect(await storedCount(collector)).toBe(150);

  await button(page, "Review").click();
  await button(page, "Unlock Pro to save").click();
  await unlock(page);
  await expect.poll(() => storedCount(collector)).toBe(151);
  await page.goto("/");
  await expect(page.getByText("151 itemsPro")).toBeVisible();
  await expect(page.getByText("Not saved")).toBeHidden();
});
