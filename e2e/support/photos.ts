import type { Page } from "@playwright/test";

import { button } from "./adding";

/** Presses a button that opens the photo picker, and picks these files. */
export async function chooseFiles(page: Page, name: string, files: Buffer[]): Promise<void> {
  const opened = page.waitForEvent("filechooser");
  await button(page, name).click();
  await (
    await opened
  ).setFiles(files.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: "image/jpeg", buffer })));
}
