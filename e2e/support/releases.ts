import { randomInt } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Format } from "@shelf/rules/media";
import { sampleBarcode } from "@shelf/test/barcodes";
import { ok, type TestCollector } from "@shelf/test/client";

import { button, field, searchField } from "./adding";

/** Tests share a server, so each takes a barcode of its own. */
export const unknownBarcode = (): string => sampleBarcode(randomInt(1e9));

/** A new account's Alien is verified on Blu-ray, and pending on 4K. */
export function submitAlien({ api }: TestCollector, barcode: string, format: Format = "BLURAY") {
  return ok(api.POST("/releases", { body: { barcode, tmdbId: 348, format } }));
}

export async function typeBarcode(page: Page, barcode: string): Promise<void> {
  await field(page, "Barcode").fill(barcode);
  await button(page, "Look up").click();
}

/** Fills in Submit release and sends it. */
export async function submitAs(page: Page, title: string, format: string): Promise<void> {
  await searchField(page).fill(title);
  await button(page, new RegExp(`^${title}, \\d{4}`))
    .first()
    .click();
  await page.getByRole("radio", { name: format }).click();
  await button(page, "Submit").click();
}
