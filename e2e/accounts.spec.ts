import type { Page } from "@playwright/test";

import { ok } from "@shelf/test/client";

import { expect, expectAccessible, test } from "./support/fixtures";

const field = (page: Page, name: string) => page.getByRole("textbox", { name });
const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

/** With no mail server, a link is printed in the log. */
async function mailedLink(server: { output(): string }, email: string, kind: string) {
  const find = () =>
    new RegExp(`Mail for ${email}: .*?(/link\\?kind=${kind}&token=[\\w.%-]+)`).exec(
      server.output(),
    )?.[1];
  await expect.poll(find).toBeDefined();
  return find()!;
}

test("signs in with Enter, words a refusal inline, and signs out leaving nothing", async ({
  page,
  signUp,
}) => {
  const { email, password } = await signUp();
  await page.goto("/settings");
  await expect(page).toHaveURL("/sign-in");
  await page.getByLabel("Email").fill(email.toUpperCase());
  await page.getByLabel("Password").fill("not my password");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("That email and password don't match.");
  await expectAccessible(page);

  await page.getByLabel("Password").fill(password);
  await page.getByLabel("Email").press("Enter");
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await expectAccessible(page);
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL("/sign-in");
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test("a magic link starts an account, asks for a name, and works once", async ({
  page,
  server,
}) => {
  const email = `newt.${Date.now()}@example.org`;
  await page.goto("/sign-in");
  await field(page, "Email").fill(email);
  await button(page, "Send me a magic link").click();
  await button(page, "Send the link").click();
  await expect(page.getByText("Check your email")).toBeVisible();
  await expectAccessible(page);

  const link = await mailedLink(server, email, "magic");
  await page.goto(link);
  await expect(button(page, "Open in the phone app")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Sign in here").click();
  await field(page, "Display name").fill("Newt");
  await expectAccessible(page);
  await button(page, "Continue").click();
  await expect(page.getByText("Your shelf is empty")).toBeVisible();

  await page.goto(link);
  await button(page, "Sign out to use this link").click();
  await button(page, "Sign out").click();
  await button(page, "Sign in here").click();
  await expect(page.getByRole("alert")).toHaveText("This link has expired or was already used.");
});

test("confirms the email, then resets the password, which ends the session", async ({
  page,
  server,
  collector,
}) => {
  const { email } = collector;
  await page.goto(await mailedLink(server, email, "confirm"));
  await button(page, "Confirm").click();
  await expect(page.getByText("Email confirmed")).toBeVisible();

  await ok(collector.api.POST("/auth/forgot-password", { body: { email } }));
  await page.goto(await mailedLink(server, email, "reset"));
  await field(page, "New password").fill("sulaco-1986");
  await button(page, "Save password").click();

  await expect(field(page, "Email")).toHaveValue(email);
  await field(page, "Password").fill("sulaco-1986");
  await button(page, "Sign in").click();
  await expect(page.getByText("Your shelf is empty")).toBeVisible();
});

test("Settings makes the profile public, and About credits TMDB after a reload", async ({
  page,
  collector,
}) => {
  await page.goto("/settings/about");
  await expect(
    page.getByText("not endorsed, certified, or otherwise approved by TMDB"),
  ).toBeVisible();
  await expect(page.getByRole("img", { name: "TMDB" })).toBeVisible();
  await expectAccessible(page);

  await button(page, "Back").click();
  await page.getByRole("switch", { name: "Public profile" }).click();
  await expect.poll(async () => (await ok(collector.api.GET("/me"))).isPublic).toBe(true);
  await expect(page.getByRole("switch")).toBeEnabled();
  await expectAccessible(page);

  await page.goto("/no/such/screen");
  await button(page, "Back to Shelf").click();
  await expect(page).toHaveURL("/");
});

test("a mailed link is handed to the phone app whole", async ({ page }) => {
  await page.goto("/link?kind=reset&token=a.b%2Bc");
  await expect(button(page, "Open in the phone app")).toBeVisible();
  await page.evaluate(`navigation.addEventListener("navigate", (event) => {
    event.preventDefault();
    window.handedOver = event.destination.url;
  })`);
  await button(page, "Open in the phone app").click();
  await expect
    .poll(() => page.evaluate("window.handedOver"))
    .toBe("shelf://link?kind=reset&token=a.b%2Bc");
});

test("an error raised by Enter stays beside its field until that is changed", async ({ page }) => {
  await page.goto("/sign-up");
  await field(page, "Display name").fill("Newt");
  await field(page, "Email").fill("newt@example.org");
  await field(page, "Password").fill("short");
  await page.keyboard.press("Enter");
  await field(page, "Email").click();
  await expect(page.getByRole("alert")).toContainText("8 characters");
  await field(page, "Password").fill("long enough now");
  await expect(page.getByRole("alert")).toBeHidden();
});
