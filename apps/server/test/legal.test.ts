import { dirname, join } from "node:path";

import { expect, test } from "vitest";

import { startShelf } from "@shelf/test/shelf";

test("anyone can read the privacy page and terms, and the operator can replace either", async () => {
  await using shelf = await startShelf({ settings: { CONTACT_EMAIL: "help@example.org" } });
  const page = async (name) => (await fetch(`${shelf.url}/legal/${name}`)).text();
  expect(await page("privacy")).toContain("What is stored");
  expect(await page("privacy")).toContain("mailto:help@example.org");

  const dataPath = dirname(shelf.deps.settings.mediaPath);
  await Bun.write(join(dataPath, "legal/privacy.html"), "<p>Our own</p>");
  expect(await page("privacy")).toBe("<p>Our own</p>");
  expect(await page("terms")).toContain("Terms of use");
});
