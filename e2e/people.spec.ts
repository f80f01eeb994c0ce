import { ok } from "@shelf/test/client";
import { follow } from "@shelf/test/deals";
import { plainPhoto } from "@shelf/test/market";
import { seedOverHttp } from "@shelf/test/samples";

import { button, field } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";
import { chooseFiles } from "./support/photos";

test("a collector is found, followed and browsed to the last page, and unfollowed once private", async ({
  page,
  collector,
  signUp,
}) => {
  const zoe = await signUp({ displayName: "Zoë Washburne", isPublic: true });
  await seedOverHttp(zoe.api, 64, (n) =>
    n === 0 ? { title: "Oldest of all", createdAt: "2001-01-01T00:00:00Z" } : {},
  );
  await page.goto("/collectors");
  await page.getByRole("searchbox", { name: "Search by name" }).fill("zoe wash");
  await button(page, "Follow Zoë Washburne").click();
  await expect(button(page, "Unfollow Zoë Washburne")).toBeEnabled();
  await expectAccessible(page);
  expect(
    await ok(collector.api.GET("/profiles/{id}", { params: { path: { id: zoe.id } } })),
  ).toMatchObject({ isFollowed: true });

  await button(page, "Zoë Washburne, 64 items").click();
  await expect(page.getByText("1follower")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Unfollow Zoë Washburne").last().click();
  await expect(page.getByText("0followers")).toBeVisible();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText("Oldest of all").last()).toBeVisible({ timeout: 300 });
  }).toPass();

  await follow(collector, zoe);
  await ok(zoe.api.PATCH("/me", { body: { isPublic: false } }));
  await expect(page.getByText("This profile is private.")).toBeVisible();

  await page.goto(`/collector/${collector.id}`);
  await button(page, "1 following").click();
  await button(page, "Unfollow Zoë Washburne").click();
  await expect(page.getByText("You follow no one")).toBeVisible();
});

test("a collector changes their name and photo, then deletes the account", async ({
  page,
  collector,
}) => {
  await page.goto("/settings");
  await button(page, "Name and photo").click();
  await chooseFiles(page, "Choose photo", [await plainPhoto()]);
  await expect(button(page, "Remove photo")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await button(page, "Name and photo").click();
  expect((await ok(collector.api.GET("/me"))).avatarUrl).toBeNull();

  await page.route("**/me/avatar", (route) => route.abort(), { times: 1 });
  await chooseFiles(page, "Choose photo", [await plainPhoto()]);
  await expect(button(page, "Remove photo")).toBeVisible();
  await field(page, "Display name").fill("Ellen Ripley");
  await page.keyboard.press("Enter");
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save").click();

  await button(page, "Your profile").click();
  await expect(page.getByRole("heading", { name: "Ellen Ripley" })).toBeVisible();
  await expect(page.getByText("only you see this")).toBeVisible();
  expect((await ok(collector.api.GET("/me"))).avatarUrl).not.toBeNull();
  await button(page, "Settings").click();
  await button(page, "Delete account").click();

  async function deleteWith(password: string) {
    await page.getByLabel("Password", { exact: true }).fill(password);
    await button(page, "Delete my account").click();
    await button(page, "Delete for good").click();
  }
  await deleteWith("not the password");
  await expect(page.getByText("That password is wrong.")).toBeVisible();
  await expectAccessible(page);
  await deleteWith(collector.password);
  await expect(page).toHaveURL(/sign-in/);
  expect((await collector.api.GET("/me")).response.status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(collector.id);
});
