import { seedOverHttp } from "@shelf/test/samples";

import { expect, expectAccessible, test } from "../support/fixtures";

test("check 7: values of 10, 20 and 30 give a total of 60, a pie and a top item", async ({
  page,
  collector,
}) => {
  await seedOverHttp(collector.api, 3, (n) => ({
    title: `Film ${n + 1}`,
    format: n < 2 ? "DVD" : "UHD4K",
    estimatedValue: `${n + 1}0.00`,
  }));
  await page.goto("/");
  await page.getByRole("button", { name: /^Stats: \$60\.00/ }).click();

  await expect(page.getByRole("button", { name: "Total value: $60.00" })).toBeVisible();
  await expect(page.getByTestId("ring").locator("path")).toHaveCount(2);
  await expect(page.getByTestId("ring")).toContainText(/DVD\s2.*4K\s1/);
  await expect(page.getByRole("button", { name: "DVD: 2 items, 67%" })).toBeVisible();
  await expect(page.getByRole("button", { name: "4K: 1 item, 33%" })).toBeVisible();
  await expect(page.getByRole("button", { name: "1. Film 3, 4K, $30.00" })).toBeVisible();
  await expectAccessible(page);
});
