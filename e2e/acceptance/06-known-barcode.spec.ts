import { field } from "../support/adding";
import { expect, test } from "../support/fixtures";
import { submitAlien, typeBarcode, unknownBarcode } from "../support/releases";

test("check 6: another user's verified release fills in the Item form", async ({
  page,
  collector: _signedIn,
  signUp,
}) => {
  const { barcode, status } = await submitAlien(await signUp(), unknownBarcode());
  expect(status).toBe("verified");
  await page.goto("/scan");
  await typeBarcode(page, barcode);

  await expect(page).toHaveURL(/\/item\/new\?.*tmdbId=348/);
  await expect(page.getByRole("heading", { name: /^Alien/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Blu-ray" })).toBeChecked();
  await expect(field(page, "Barcode")).toHaveValue(barcode);
  await expect(page.getByText("Barcode match verified")).toBeVisible();
});
