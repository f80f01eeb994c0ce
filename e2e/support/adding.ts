import type { Locator, Page } from "@playwright/test";

import { ok, type TestCollector } from "@shelf/test/client";

export const searchField = (page: Page): Locator =>
  page.getByRole("searchbox", { name: "Search films" });

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole("button", { name, exact: true });

export const field = (page: Page, name: string): Locator =>
  page.getByRole("textbox", { name, exact: true });

/** The collector's items as the server holds them, by title. */
export async function storedItems({ api }: TestCollector) {
  const { items } = await ok(api.GET("/items"));
  return items.toSorted((a, b) => a.title.localeCompare(b.title));
}
