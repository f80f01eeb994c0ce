import type { Page } from "@playwright/test";

import { apiAt, ok } from "@shelf/test/client";

import { button } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";

const storedIn = (page: Page) =>
  page.evaluate(async () => [...Object.keys(localStorage), ...(await indexedDB.databases())]);

test("deleting the account on another device wipes this one", async ({ page, collector }) => {
  await ok(collector.api.POST("/items", { body: { title: "Tape", format: "VHS" } }));
  await page.goto("/");
  await expect(page.getByText("1/150")).toBeVisible();
  await ok(collector.api.DELETE("/me"));

  await expect(page.getByText("Your account is deleted")).toBeVisible();
  await expect(page.getByLabel("Email")).toHaveValue("");
  expect(await storedIn(page)).toEqual([]);
});

test("signing out offline ends the session at the next connection", async ({
  page,
  context,
  collector,
}) => {
  await page.goto("/settings");
  await button(page, "Sign out").click();
  await page.route("**/api/**", (route) => route.abort());
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL("/sign-in");
  await page.reload();
  expect(JSON.stringify(await context.storageState())).not.toContain(collector.token);
  await ok(collector.api.GET("/me"));

  await page.unrouteAll();
  await expect.poll(() => storedIn(page)).toEqual([]);
  expect((await collector.api.GET("/me")).response.status).toBe(401);
});

test("Settings changes the password, which ends the other sessions", async ({
  page,
  server,
  collector,
}) => {
  const signIn = (password: string) =>
    ok(apiAt(server.url).POST("/auth/sign-in", { body: { email: collector.email, password } }));
  const other = apiAt(server.url, (await signIn(collector.password)).token);
  await page.goto("/settings");
  await button(page, "Change password").click();
  await page.getByLabel("Current password").fill("a wrong guess");
  await page.getByLabel("New password").fill("sulaco-1986");
  await button(page, "Save password").click();
  await expect(page.getByRole("alert")).toHaveText("That password is wrong.");
  await expectAccessible(page);

  await page.getByLabel("Current password").fill(collector.password);
  await page.getByLabel("New password").press("Enter");
  await expect(page).toHaveURL("/settings");
  await signIn("sulaco-1986");
  expect((await other.GET("/me")).response.status).toBe(401);
});
