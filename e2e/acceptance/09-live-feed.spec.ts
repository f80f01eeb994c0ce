import { follow } from "@shelf/test/deals";

import { button } from "../support/adding";
import { expect, expectAccessible, test } from "../support/fixtures";

test("check 9: an add by someone followed reaches the feed within 10 seconds", async ({
  page,
  collector,
  signUp,
  openAs,
}) => {
  const dallas = await signUp({ displayName: "Dallas", isPublic: true });
  await follow(collector, dallas);
  await page.goto("/activity");
  await expect(page.getByRole("heading", { name: "No activity yet" })).toBeVisible();

  const theirs = await openAs(dallas);
  await theirs.goto("/item/new?tmdbId=348&format=BLURAY");
  await button(theirs, "Save").click();
  const event = page.getByText("Dallas added Alien (Blu-ray)");
  await expect(event).toBeVisible({ timeout: 10_000 });
  await expectAccessible(page);

  await dallas.api.PATCH("/me", { body: { isPublic: false } });
  await expect(event).toBeHidden();
});
