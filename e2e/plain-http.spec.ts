import { ok } from "@shelf/test/client";

import { button, field, storedItems } from "./support/adding";
import { CHROMIUM_LAUNCH } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { unlock } from "./support/plan";

test.use({
  launchOptions: {
    ...CHROMIUM_LAUNCH,
    args: [
      ...CHROMIUM_LAUNCH.args,
      "--host-resolver-rules=MAP shelf.test 127.0.0.1",
      "--no-proxy-server",
    ],
  },
});

test("on plain HTTP, away from localhost, the app adds, unlocks, and says why it cannot scan", async ({
  page,
  server,
  signUp,
  consoleProblems,
}) => {
  const url = `http://shelf.test:${new URL(server.url).port}`;
  const collector = await signUp();
  await page.goto(url);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await page.getByLabel("Email").fill(collector.email);
  await page.getByLabel("Password").fill(collector.password);
  await page.keyboard.press("Enter");
  await expect(page.getByText("0/150")).toBeVisible();

  await page.goto(`${url}/item/new?hand=1&format=DVD`);
  await field(page, "Title").fill("Wedding video");
  await button(page, "Save").click();
  await expect.poll(() => storedItems(collector)).toMatchObject([{ title: "Wedding video" }]);

  await page.goto(`${url}/paywall`);
  await unlock(page);
  await expect.poll(async () => (await ok(collector.api.GET("/me"))).plan).toBe("pro");

  await page.goto(`${url}/scan`);
  await expect(page.getByText("The camera needs HTTPS")).toBeVisible();

  // The browser itself notes two security headers that count only on HTTPS.
  const headers = /Cross-Origin-Opener-Policy|Origin-Agent-Cluster/;
  expect(consoleProblems.splice(0).filter((problem) => !headers.test(problem))).toEqual([]);
});
