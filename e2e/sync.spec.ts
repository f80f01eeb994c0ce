import { rmSync } from "node:fs";
import { join } from "node:path";

import { ok } from "@shelf/test/client";
import { scratchFolder } from "@shelf/test/process";
import { seedOverHttp } from "@shelf/test/samples";

import { storedItems } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";

const titlesOf = async (collector) => (await storedItems(collector)).map(({ title }) => title);
const cutOff = (target) => target.route("**/api/**", (route) => route.abort());

async function addByHand(page, title) {
  await page.goto("/item/new?hand=1&format=DVD");
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("button", { name: "Save", exact: true }).click();
}

async function expectSaved(page) {
  await expect(page.getByRole("button", { name: "Edit", exact: true })).toBeVisible();
}

test("a server that is down is told from being offline, and gets the save on its return", async ({
  page,
  server,
  collector,
}) => {
  await ok(collector.api.POST("/wishes", { body: { tmdbId: 348, title: "Alien" } }));
  await page.goto("/wishlist");
  await expect(page.getByRole("button", { name: "Remove Alien" })).toBeVisible();
  await server.restart(async () => {
    await page.getByRole("button", { name: "Remove Alien" }).click();
    await expect(page.getByText("Can't reach the server")).toBeVisible();
    await expect(page.getByText("1 change waiting to sync")).toBeVisible();
  });
  await expect(page.getByText("Can't reach the server")).toBeHidden({ timeout: 15_000 });
  await expect.poll(async () => (await ok(collector.api.GET("/wishes"))).wishes).toEqual([]);
});

test("two tabs see each other's saves, and one sends what the other left", async ({
  page,
  context,
  collector,
}) => {
  await cutOff(context);
  const other = await context.newPage();
  await addByHand(page, "From the first tab");
  await expectSaved(page);
  await page.goto("/");
  await addByHand(other, "From the second tab");
  await expectSaved(other);
  await expect(page.getByRole("button", { name: /^From the second tab/ })).toBeVisible();
  await other.close();

  await context.unrouteAll();
  await expect
    .poll(() => titlesOf(collector), { timeout: 15_000 })
    .toEqual(["From the first tab", "From the second tab"]);
  await expect(page.getByText("2/150")).toBeVisible();
});

test("another device's edit shows within two seconds", async ({ page, collector }) => {
  const body = { title: "Alien", format: "VHS", notes: "From the attic" };
  const { id } = await ok(collector.api.POST("/items", { body }));
  const socket = page
    .waitForEvent("websocket")
    .then((opened) => opened.waitForEvent("framereceived"));
  await page.goto(`/item/${id}`);
  await socket;
  await page.waitForLoadState("networkidle");
  await expect(page.getByText("From the attic")).toBeVisible();

  await ok(
    collector.api.PATCH("/items/{id}", { params: { path: { id } }, body: { notes: "Lent to Jo" } }),
  );
  await expect(page.getByText("Lent to Jo")).toBeVisible({ timeout: 2000 });
});

test("what a proxy refuses is parked, and the next save goes on", async ({ page, collector }) => {
  await page.route("**/api/sync", (route) =>
    route.request().postData()?.includes("Refused")
      ? route.fulfill({ status: 403, contentType: "text/html", body: "<h1>Forbidden</h1>" })
      : route.continue(),
  );
  for (const title of ["Refused", "Allowed"]) {
    await addByHand(page, title);
    await expect(page).toHaveURL(/\/item\/[\da-f-]{36}$/);
  }
  await expect.poll(() => titlesOf(collector)).toEqual(["Allowed"]);
  await page.goto("/not-saved");
  await expect(page.getByText("A proxy or firewall")).toHaveCount(1);
});

test("after a restore, Not saved offers back what the server forgot", async ({
  page,
  server,
  collector,
}) => {
  const folder = scratchFolder();
  const backup = join(folder, "backup");
  expect(await server.run("backup", backup)).toMatchObject({ code: 0 });
  const titles = ["Retried", "Corrected", "Discarded"];
  await seedOverHttp(collector.api, 3, (n) => ({ title: titles[n] }));
  await page.goto("/");
  await expect(page.getByText("3/150")).toBeVisible();
  expect(await server.run("restore", backup)).toMatchObject({ code: 0 });
  rmSync(folder, { recursive: true });

  await page.reload();
  await expect(page.getByText("0/150")).toBeVisible();
  await page.getByRole("button", { name: "Review" }).click();
  await expect(page.getByText("The server went back to an older backup")).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Retry Retried" }).click();
  await page.getByRole("button", { name: "Edit Corrected" }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Typed again");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.getByRole("button", { name: "Discard Discarded" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();

  await expect(page.getByText("Everything is saved")).toBeVisible();
  expect(await titlesOf(collector)).toEqual(["Corrected", "Retried"]);
  expect((await storedItems(collector)).map(({ notes }) => notes)).toContain("Typed again");
});
