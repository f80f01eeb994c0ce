import type { Page } from "@playwright/test";

import { ok } from "@shelf/test/client";
import { listItem, plainPhoto } from "@shelf/test/market";
import { seedOverHttp } from "@shelf/test/samples";

import { button, field, storedItems } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";
import { chooseFiles } from "./support/photos";

const choose = (page: Page, name: string) => page.getByRole("radio", { name, exact: true }).click();

// A server of its own, which holds no listings from other files.
test.use({ serverSettings: {} });

test("a copy is listed with photos through a failed upload, edited, reserved and sold", async ({
  page,
  collector,
}) => {
  await seedOverHttp(collector.api, 2, (n) => ({ title: ["Solaris", "Stalker"][n] }));
  const stored = async () => (await ok(collector.api.GET("/me/listings"))).listings;
  await page.goto("/marketplace");
  await button(page, "Your listings").click();
  await expect(page.getByText("You have nothing listed")).toBeVisible();
  await button(page, "List an item").last().click();
  await page.getByRole("searchbox", { name: "Search your shelf" }).fill("stalk");
  await expect(button(page, /^Solaris/)).toBeHidden();
  await expectAccessible(page);
  await button(page, /^Stalker/).click();

  await choose(page, "Either");
  await field(page, "Asking price").fill("0");
  await button(page, "Publish listing").click();
  await expect(page.getByText("Ask at least 0.01")).toBeVisible();
  await field(page, "Asking price").fill("12,50");
  await field(page, "Trade wishes").fill("Mirror");
  await field(page, "Description").fill("<b>Sealed</b>");
  const photo = await plainPhoto();
  await chooseFiles(page, "Add photos", [
    photo,
    Buffer.from("not a photo"),
    ...Array(5).fill(photo),
  ]);
  await expect(page.getByText("A listing holds up to 6 photos.")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Publish listing").click();
  await expect(page.getByText("That file isn't a JPEG, PNG or WebP photo.")).toBeVisible();
  await expect(field(page, "Description")).toHaveValue("<b>Sealed</b>");
  expect(await stored()).toEqual([]);
  await button(page, "Remove photo 2").click();
  await button(page, "Try again").click();
  await expect(page.getByRole("img", { name: "Photo 1 of 5" })).toBeVisible();
  await expect(page.getByText("<b>Sealed</b>")).toBeVisible();
  await expectAccessible(page);
  expect(await stored()).toMatchObject([
    { type: "sale_or_trade", price: "12.50", tradeWants: "Mirror" },
  ]);

  await button(page, "Edit listing").click();
  await field(page, "Asking price").fill("");
  await button(page, "Save listing").click();
  await expect(page.getByText("Enter your asking price")).toBeVisible();
  await choose(page, "Trade");
  await button(page, "Remove photo 1").click();
  await button(page, "Save listing").click();
  await button(page, "Photo 1 of 4").click();
  await button(page, "Next photo").click();
  await expect(page.getByRole("dialog").getByRole("img", { name: "Photo 2 of 4" })).toBeVisible();
  await button(page, "Close").click();

  await button(page, "Reserve").click();
  await expect(button(page, "Unreserve")).toBeVisible();
  expect(await stored()).toMatchObject([{ type: "trade", price: null, status: "reserved" }]);
  await button(page, "Mark as traded").click();
  await button(page, "Close listing").click();
  await button(page, "Remove").click();
  await expect.poll(() => storedItems(collector)).toMatchObject([{ title: "Solaris" }]);

  await button(page, "Back").last().click();
  await choose(page, "Ended");
  await expect(button(page, /^Stalker.*Traded$/)).toBeVisible();
});

test("the shelf shows what is listed, until it is withdrawn", async ({ page, collector }) => {
  await seedOverHttp(collector.api, 1, () => ({ title: "Ran" }));
  await page.goto("/");
  await button(page, /^Ran,/).click();
  await button(page, /^List on marketplace/).click();
  await field(page, "Asking price").fill("9");
  await button(page, "Publish listing").click();
  await expect(button(page, "Withdraw")).toBeVisible();
  await button(page, "Back").last().click();
  await button(page, /^View listing/).click();
  await button(page, "Withdraw").click();
  await page.getByRole("dialog").getByRole("button", { name: "Withdraw" }).click();
  await expect(page.getByText("Withdrawn")).toBeVisible();
  await button(page, "Back").last().click();
  await expect(button(page, /^List on marketplace/)).toBeVisible();
});

test("a buyer filters, reports and blocks, and is told when offline", async ({
  page,
  context,
  collector,
  signUp,
  server,
}) => {
  const seller = await signUp({ displayName: "Burke" });
  await listItem(seller.api, { price: "3.00" }, { title: "Tron", format: "VHS" });
  await listItem(seller.api, { price: "30.00" }, { title: "Akira", format: "VHS" });
  await listItem(seller.api, { type: "trade" }, { title: "Brazil", format: "DVD" });
  const rows = button(page, /from Burke$/);
  await page.goto("/marketplace");
  await expect(rows).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole("searchbox", { name: "Search listings" }).fill("akir");
  await expect(rows).toHaveText([/Akira/]);
  await page.getByRole("checkbox", { name: "On my wishlist" }).click();
  await button(page, "Clear filters").click();
  await button(page, "Type").click();
  await choose(page, "For trade");
  await expect(rows).toHaveText([/Brazil/]);
  await button(page, "Format").click();
  await choose(page, "VHS");
  await button(page, "Clear filters").click();
  await button(page, "Max price").click();
  await field(page, "Up to").fill("$5");
  await button(page, "Apply").click();
  await expect(rows).toHaveText([/Tron/]);

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText("You're offline")).toBeHidden();

  await rows.click();
  await expect(button(page, "Message seller")).toBeVisible();
  await expect(page.getByText(/handles no payments/)).toBeVisible();
  await button(page, "Report or block").click();
  await button(page, "Report listing").click();
  await field(page, "What's wrong?").fill("A bootleg");
  await expectAccessible(page);
  await button(page, "Send report").click();
  await expect(page.getByText("Report sent")).toBeVisible();
  expect((await server.run("reports")).output).toMatch(
    new RegExp(`Tron.*${collector.email}.*A bootleg`, "s"),
  );

  await button(page, "Report or block").click();
  await button(page, "Block collector").click();
  await button(page, "Block").click();
  await expect(page.getByText("No listings match")).toBeVisible();

  await page.goto("/settings/blocked");
  await expect(button(page, "Unblock Burke")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Unblock Burke").click();
  await expect(page.getByText("No one is blocked")).toBeVisible();
});
