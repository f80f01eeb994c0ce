import type { Locator, Page } from "@playwright/test";

import { button, field } from "./adding";

/** Newest first. */
export const bubbles = (page: Page): Locator => page.getByTestId("message");

export async function write(page: Page, text: string): Promise<void> {
  await field(page, "Message").fill(text);
  await button(page, "Send").click();
}
