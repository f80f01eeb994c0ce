import { expect, expectAccessible, test } from "../support/fixtures";

test("check 1: a new free account opens on an empty shelf at 0/150", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Create an account" }).click();
  await page.getByRole("textbox", { name: "Display name" }).fill("Ripley");
  await page.getByRole("textbox", { name: "Email" }).fill(` Ripley.${Date.now()}@Example.org `);
  await page.getByRole("textbox", { name: "Password" }).fill("nostromo-1979");
  await expect(page.getByRole("switch", { name: "Public profile" })).not.toBeChecked();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Create account" }).click();

  await expect(page.getByText("Your shelf is empty")).toBeVisible();
  await expect(page.getByRole("button", { name: "Add", exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Scan", exact: true })).toBeVisible();
  await expect(page.getByText("0/150")).toBeVisible();
  await expectAccessible(page);
});
