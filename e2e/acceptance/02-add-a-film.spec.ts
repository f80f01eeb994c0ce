import { button, field, searchField, storedItems } from "../support/adding";
import { expect, test } from "../support/fixtures";

test("check 2: Alien, saved as a Blu-ray for 12.00, is on the shelf at 1/150", async ({
  page,
  collector,
  server,
}) => {
  await page.goto("/");
  await button(page, "Add").first().click();
  await searchField(page).fill("Alien");
  await button(page, /^Alien, 1979/).click();
  await page.getByRole("radio", { name: "Blu-ray" }).click();
  await field(page, "Price paid").fill("12.00");
  await button(page, "Save").click();
  await expect(page).toHaveURL(/\/item\/[\da-f-]{36}$/);
  await expect(page.getByText("Paid$12.00")).toBeVisible();

  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(button(page, /^Alien\b.*Blu-ray/)).toContainText("Blu-ray");
  await expect(page.getByText("1/150")).toBeVisible();

  const saved = [{ tmdbId: 348, format: "BLURAY", purchasePrice: "12.00" }];
  await expect.poll(() => storedItems(collector)).toMatchObject(saved);
  await server.restart();
  expect(await storedItems(collector)).toMatchObject(saved);
});
