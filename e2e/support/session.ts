import type { Page } from "@playwright/test";

import { ok, type TestCollector } from "@shelf/test/client";

/** Leaves the browser as the Sign in screen would, without going through it. */
export async function storeSession(
  page: Page,
  url: string,
  collector: TestCollector,
): Promise<void> {
  const account = await ok(collector.api.GET("/me"));
  await page.goto(`${url}/api/health`);
  await page.evaluate((stored) => Object.assign(localStorage, stored), {
    "shelf.token": collector.token,
    "shelf.device\\account.v1": JSON.stringify(account),
  });
}
