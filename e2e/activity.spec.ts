import { follow, offerAlien } from "@shelf/test/deals";
import { seedOverHttp } from "@shelf/test/samples";

import { button } from "./support/adding";
import { expect, test } from "./support/fixtures";

test("an empty feed offers to find collectors", async ({ page, collector: _signedIn }) => {
  await page.goto("/activity");
  await expect(page.getByRole("heading", { name: "No activity yet" })).toBeVisible();
  await button(page, "Find collectors").last().click();
  await expect(page).toHaveURL("/collectors");
});

test("a burst is folded, and a listing under it opens", async ({ page, collector, signUp }) => {
  const dallas = await signUp({ displayName: "Dallas", isPublic: true });
  await follow(collector, dallas);
  const { listingId } = await offerAlien(dallas);
  await seedOverHttp(dallas.api, 11);
  await page.goto("/activity");

  await expect(button(page, /^Dallas added .*, and 7 more items/)).toBeVisible();
  await button(page, /^Dallas listed Alien \(Blu-ray\)/).click();
  await expect(page).toHaveURL(`/listing/${listingId}`);
});
