import { ok } from "@shelf/test/client";
import { askAbout, offerAlien, say } from "@shelf/test/deals";

import { button, field } from "./support/adding";
import { bubbles, write } from "./support/chat";
import { test as base, expect } from "./support/fixtures";

const test = base.extend({
  chat: async ({ collector, signUp }, provide) => {
    const seller = await signUp({ displayName: "Dallas" });
    const id = await askAbout(collector, await offerAlien(seller));
    await provide({ seller, id, path: `/conversation/${id}` });
  },
});

test("a break in the connection loses, doubles and reorders nothing", async ({
  page,
  context,
  server,
  chat,
}) => {
  await page.goto(chat.path);
  await field(page, "Message").fill("One");
  await page.keyboard.press("Enter");
  await expect(bubbles(page)).toHaveText([/^One.*Sent$/]);

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await say(chat.seller, chat.id, "Two");
  await write(page, "Three");
  await write(page, "Four");
  await expect(bubbles(page)).toHaveText([/^FourNot sent/, /^ThreeNot sent/, /^One/]);
  await context.setOffline(false);
  await expect(bubbles(page)).toHaveText([/^Four.*Sent$/, /^Three.*Sent$/, /^Two/, /^One/]);

  await server.restart();
  await say(chat.seller, chat.id, "Five");
  await expect(bubbles(page)).toHaveText([/^Five/, /^Four/, /^Three/, /^Two/, /^One/], {
    timeout: 35_000,
  });
});

test("older messages load on scrolling back, and a new one leads down again", async ({
  page,
  chat,
}) => {
  for (let n = 1; n <= 60; n += 1) await say(chat.seller, chat.id, `Line ${n}.`);
  await page.goto(chat.path);
  await expect(page.getByText("Line 60.")).toBeInViewport();
  async function scrollToFirst() {
    // The wheel acts on what is under the pointer, which a click may have left on a button.
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -2000);
      await expect(page.getByText("Line 1.")).toBeInViewport({ timeout: 300 });
    }).toPass();
  }
  await scrollToFirst();
  await expect(button(page, "New messages")).toBeHidden();

  await say(chat.seller, chat.id, "Still there?");
  await button(page, "New messages").click();
  await expect(page.getByText("Still there?")).toBeInViewport();

  await scrollToFirst();
  await expect(page.getByText("Still there?")).not.toBeInViewport();
  await write(page, "Yes, here.");
  await expect(bubbles(page).getByText("Yes, here.")).toBeInViewport();
});

test("a buyer's deal asks the seller to close the listing, and a deleted account shows as having left", async ({
  page,
  openAs,
  chat,
}) => {
  const sellers = await openAs(chat.seller);
  await Promise.all([page.goto(chat.path), sellers.goto(chat.path)]);
  await button(page, "Mark deal as done").click();
  await button(page, "Mark as done").click();
  await expect(page.getByText("Deal done")).toBeVisible();
  await expect(bubbles(sellers)).toHaveText([/Please close the listing/]);

  await write(sellers, "Thanks!");
  await button(page, "Report this message").click();
  await expect(page.getByRole("dialog")).toContainText("Report");
  await button(page, "Close").click();
  await button(sellers, "Close listing").click();
  await expect(sellers).toHaveURL(/\/listing\//);

  await ok(chat.seller.api.DELETE("/me", { body: { password: chat.seller.password } }));
  await expect(page.getByText("This collector has left.")).toBeVisible();
  await expect(bubbles(page)).toHaveText([/Please close the listing/]);
  await expect(sellers).toHaveURL(/\/sign-in/);
});

test("two tabs keep each other's unsent messages, and learn of a block at once", async ({
  page,
  context,
  collector,
  chat,
}) => {
  const second = await context.newPage();
  for (const tab of [page, second]) {
    await tab.goto(chat.path);
    await expect(field(tab, "Message")).toBeVisible();
  }
  await context.setOffline(true);
  await write(page, "One");
  await expect(bubbles(second)).toHaveText([/^OneNot sent/]);
  await page.close();
  await write(second, "Two");
  await context.setOffline(false);
  await expect(bubbles(second)).toHaveText([/^Two.*Sent$/, /^One.*Sent$/]);

  await ok(chat.seller.api.PUT("/blocks/{userId}", { params: { path: { userId: collector.id } } }));
  await expect(field(second, "Message")).toBeHidden();
});
