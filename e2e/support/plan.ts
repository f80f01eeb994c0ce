import type { Page } from "@playwright/test";

import { ok, type TestCollector } from "@shelf/test/client";
import { seedOverHttp } from "@shelf/test/samples";

import { button, field, searchField } from "./adding";
import { expect } from "./fixtures";

/** Discs added by hand, so that no film a test adds is owned already. */
export function fillShelf({ api }: TestCollector, count: number) {
  return seedOverHttp(api, count, (n) => ({ tmdbId: null, title: `Disc ${n}` }));
}

export function buyElsewhere({ api }: TestCollector) {
  return ok(api.POST("/billing/checkout", { body: { period: "month" } }));
}

export async function storedCount({ api }: TestCollector): Promise<number> {
  return (await ok(api.GET("/me"))).itemCount;
}

/** From Collection, fills in the form for Alien and presses Save. */
export async function saveAlien(page: Page): Promise<void> {
  await button(page, "Add").click();
  await searchField(page).fill("Alien");
  await button(page, /^Alien, 1979/).click();
  await page.getByRole("radio", { name: "VHS" }).click();
  await button(page, "More details").click();
  await field(page, "Notes").fill("The big box");
  await button(page, "Save").click();
}

export async function expectPaywall(page: Page, headline: string | RegExp): Promise<void> {
  await expect(page.getByRole("heading", { name: headline })).toBeVisible();
}

export async function unlock(page: Page): Promise<void> {
  await button(page, "Unlock Pro").click();
  await button(page, "Confirm").click();
}
