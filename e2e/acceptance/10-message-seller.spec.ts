import { offerAlien } from "@shelf/test/deals";

import { button } from "../support/adding";
import { bubbles, write } from "../support/chat";
import { expect, expectAccessible, test } from "../support/fixtures";

test("check 10: a message to a seller starts a conversation and arrives in realtime", async ({
  page,
  collector: _signedIn,
  signUp,
  openAs,
}) => {
  const seller = await signUp({ displayName: "Dallas" });
  const { listingId } = await offerAlien(seller);
  const sellers = await openAs(seller);
  await sellers.goto("/marketplace");
  await expect(button(sellers, "Inbox")).toBeVisible();

  await page.goto(`/listing/${listingId}`);
  await button(page, "Message seller").click();
  await write(page, "Is it still for sale?");
  await expect(bubbles(page)).toHaveText([/^Is it still for sale\?.*Sent$/]);

  await button(sellers, "Inbox, 1 unread").click();
  const thread = button(sellers, /Ripley.*Is it still for sale\?/);
  await expect(thread).toContainText("1 unread");
  await expectAccessible(sellers);
  await thread.click();
  await expect(bubbles(page)).toHaveText([/Read$/]);

  await write(sellers, "It is.");
  await expect(bubbles(page)).toHaveText([/^It is\./, /^Is it still/]);
  await expect(bubbles(sellers)).toHaveText([/^It is\..*Read$/, /^Is it still/]);
  await expectAccessible(page);
});
