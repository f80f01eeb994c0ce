import { expect, test } from "../support/fixtures";
import { typeBarcode } from "../support/releases";

test("check 4: an invalid check digit is named, and nothing is submitted", async ({
  page,
  collector: _signedIn,
}) => {
  const asked: string[] = [];
  page.on(
    "request",
    (request) => request.url().includes("/api/releases") && asked.push(request.url()),
  );
  await page.goto("/scan");
  await typeBarcode(page, "5012345678901");

  await expect(page.getByRole("alert")).toHaveText("Barcode check digit invalid");
  await expect(page).toHaveURL("/scan");
  expect(asked).toEqual([]);
});
