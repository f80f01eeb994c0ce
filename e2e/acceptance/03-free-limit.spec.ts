import { button, field, storedItems } from "../support/adding";
import { expect, expectAccessible, test } from "../support/fixtures";
import { expectPaywall, fillShelf, saveAlien, storedCount, unlock } from "../support/plan";

test("check 3: the 151st item opens the Paywall, and nothing is saved until Pro", async ({
  page,
  collector,
}) => {
  await fillShelf(collector, 150);
  await page.goto("/");
  await expect(page.getByText("150/150")).toBeVisible();
  await saveAlien(page);
  await expectPaywall(page, "Make room for Alien");
  await expectAccessible(page);

  await button(page, "Close").click();
  await expect(field(page, "Notes")).toHaveValue("The big box");
  await expect(page.getByRole("radio", { name: "VHS" })).toBeChecked();
  expect(await storedCount(collector)).toBe(150);

  await button(page, "Save").click();
  await unlock(page);
  await expect(page).toHaveURL(/\/item\/[\da-f-]{36}$/);
  await expect(page.getByText("The big box")).toBeVisible();
  await expect.poll(() => storedCount(collector)).toBe(151);
  expect((await storedItems(collector))[0]).toMatchObject({ title: "Alien", format: "VHS" });

  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(page.getByText("151 itemsPro")).toBeVisible();
});
