import type { Page } from "@playwright/test";

import { button } from "./adding";

/** From the Import screen, through the browser's own file chooser. */
export async function chooseFile(page: Page, content: string | Buffer, name = "films.csv") {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
}
