import { button, field, storedItems } from "../support/adding";
import { expect, expectAccessible, test } from "../support/fixtures";
import { submitAs, typeBarcode, unknownBarcode } from "../support/releases";

test("check 5: a new account's release is scored by the formula, with its signals listed", async ({
  page,
  collector,
}) => {
  const barcode = unknownBarcode();
  await page.goto("/scan");
  await typeBarcode(page, barcode);
  await button(page, "Submit").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Search for the film and pick it",
    "Choose a format",
  ]);
  await expectAccessible(page);
  await submitAs(page, "Alien", "4K");

  await expect(page.getByText("8 of 12 passed")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Trust score" })).toHaveAttribute(
    "aria-valuenow",
    "67",
  );
  await expect(page.getByText("Pending", { exact: true })).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveCount(12);
  await expect(page.getByLabel("Not passed: The format is plausible for the year")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Add to collection").click();
  await expect(field(page, "Barcode")).toHaveValue(barcode);
  await expect(page.getByText("Barcode match not yet verified")).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([{ title: "Alien", format: "UHD4K", barcode, releaseId: expect.any(String) }]);
});
