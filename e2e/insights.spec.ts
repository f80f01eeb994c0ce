import { ok } from "@shelf/test/client";

import { button } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";
import { expectPaywall, unlock } from "./support/plan";

const [PART_1, PART_2, PART_3] = [105, 165, 196];
const add = ({ api }, tmdbId, format) =>
  ok(api.POST("/items", { body: { tmdbId, format, purchasePrice: "6.00" } }));

// A server of its own, which holds no listings from other files.
test.use({ serverSettings: {} });

test("the locked card unlocks into insights, whose buttons lead to listings and to selling", async ({
  page,
  collector,
  signUp,
}) => {
  const spare = await add(collector, PART_1, "DVD");
  for (const part of [PART_1, PART_2]) await add(collector, part, "BLURAY");
  const seller = await signUp();
  const { id: itemId } = await add(seller, PART_3, "DVD");
  const listing = await ok(
    seller.api.POST("/listings", { body: { itemId, type: "sale", price: "4.00" } }),
  );

  await page.goto("/stats");
  await button(page, /^AI insights/).click();
  await expectPaywall(page, "See what your shelf says");
  await expect(page.getByText("Advice on your 1 film owned twice")).toBeVisible();
  await unlock(page);
  await expect(page.getByText(/by built-in rules/)).toBeVisible();
  await expectAccessible(page);

  await button(page, "See the listings").click();
  await button(page, /^Back to the Future Part III/).click();
  await expect(page).toHaveURL(`/listing/${listing.id}`);

  await page.goto("/stats");
  await button(page, "Dismiss Spare copies").click();
  await expect(button(page, "List for sale")).toBeHidden();
  await button(page, "Bring back 1 dismissed").click();
  await button(page, "List for sale").click();
  await expectAccessible(page);
  await button(page, "List: Back to the Future").click();
  await expect(page).toHaveURL(`/listing/new?item=${spare.id}`);
});
