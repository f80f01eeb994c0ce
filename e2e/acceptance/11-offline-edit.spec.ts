import { ok } from "@shelf/test/client";
import { seedOverHttp } from "@shelf/test/samples";

import { expect, expectAccessible, test } from "../support/fixtures";

// As on a phone, every screen must open with no network, and the service worker holds them.
test.use({ serviceWorkers: "allow" });

test("check 11: notes edited offline reach the server, and Marketplace says it is offline", async ({
  page,
  context,
  collector,
}) => {
  const [{ id }] = await seedOverHttp(collector.api, 1, () => ({ title: "Alien", notes: "" }));
  const notesOnServer = async () =>
    (await ok(collector.api.GET("/items/{id}", { params: { path: { id } } }))).notes;
  await page.goto("/");
  await expect(page.getByText("1/150")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await page.getByRole("button", { name: /^Alien/ }).click();
  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Written on the plane");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("textbox", { name: "Notes" })).toBeHidden();

  await page.goto("/");
  await expect(page.getByText("1 change waiting to sync")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("tab", { name: "Marketplace" }).click();
  await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
  expect(await notesOnServer()).toBe("");

  await context.setOffline(false);
  await expect.poll(notesOnServer).toBe("Written on the plane");
});
