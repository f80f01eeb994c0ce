import { ok } from "@shelf/test/client";
import { follow, say } from "@shelf/test/deals";
import { listItem } from "@shelf/test/market";

import { button, field } from "./support/adding";
import { expect, test } from "./support/fixtures";

test("a listing, the tab's badge, a profile and the feed follow what a seller does elsewhere", async ({
  page,
  collector,
  signUp,
}) => {
  const seller = await signUp({ displayName: "Parker", isPublic: true });
  await follow(collector, seller);
  const { id } = await listItem(seller.api, {}, { title: "Outland" });
  const chat = await ok(collector.api.POST("/conversations", { body: { listingId: id } }));
  const goBack = () => button(page, "Back").last().click();

  await page.goto("/activity");
  await button(page, /^Parker listed Outland/).click();
  await button(page, "Message seller").click();
  await expect(field(page, "Message")).toBeVisible();
  await ok(seller.api.PATCH("/listings/{id}", { params: { path: { id } }, body: { price: "7" } }));
  await goBack();
  await expect(page.getByText("$7.00")).toBeVisible();

  await goBack();
  await say(seller, chat.id, "Still interested?");
  await expect(page.getByRole("tab", { name: "Marketplace, 1 unread" })).toBeVisible();

  await button(page, /^Parker added Outland/).click();
  await expect(button(page, "Unfollow Parker")).toBeVisible();
  await ok(seller.api.DELETE("/me", { body: { password: seller.password } }));
  await expect(page.getByText("This is no longer here.")).toBeVisible();
  await goBack();
  await expect(page.getByText("No activity yet")).toBeVisible();
});
