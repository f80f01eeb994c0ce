import { button, field } from "../support/adding";
import { expect, expectAccessible, test } from "../support/fixtures";

// With a list of granted permissions, Chromium denies all others.
test.use({ permissions: ["notifications"] });

test("check 12: with the camera denied, Scan shows the manual field and a Settings link", async ({
  page,
  collector: _signedIn,
}) => {
  await page.goto("/");
  await button(page, "Scan").first().click();

  await expect(page.getByRole("heading", { name: "Camera access is off" })).toBeVisible();
  await expect(field(page, "Barcode")).toBeEditable();
  await expectAccessible(page);
  await button(page, "Open Settings").click();
  await expect(page.getByRole("dialog")).toContainText("set Camera to Allow");
});
