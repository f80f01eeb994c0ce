import { button } from "./support/adding";
import { expect, test } from "./support/fixtures";

test.use({ serverSettings: { BILLING: "off" } });

test("with checkout off the Paywall explains, and the operator's grant unlocks it by itself", async ({
  page,
  server,
  collector,
}) => {
  await page.goto("/paywall?reason=settings");
  await expect(page.getByText("Checkout is turned off on this server")).toBeVisible();
  await expect(button(page, "Unlock Pro")).toBeHidden();

  expect((await server.run("pro", "grant", collector.email)).code).toBe(0);
  await expect(page).toHaveURL(/\/settings\/subscription$/);
  await expect(page.getByText("Pro granted")).toBeVisible();
});
