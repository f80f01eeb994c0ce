import { ok } from "@shelf/test/client";

import { button, field, searchField, storedItems } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";

const LIST = `1. Alien (1979)
2. The Matrix 4K steelbook

3. Jaws
4. Zzyzx Quartet Live
5. Alien (1979)
6. Qwfp Vbnm
-----`;

test("every line of a list is accounted for, and the chosen ones are added", async ({
  page,
  collector,
}) => {
  await ok(collector.api.POST("/items", { body: { tmdbId: 578, format: "VHS" } }));
  await page.goto("/add/list");
  await field(page, "Titles").fill(LIST);
  await expectAccessible(page);
  await button(page, "Match 6 titles").click();

  for (const name of ["No match · 2", "Already owned · 1", "Listed twice · 1", "Sure · 2"]) {
    await expect(page.getByRole("heading", { name })).toBeVisible();
  }
  await expect(page.getByRole("heading", { name: "Not read as titles · 1" })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("checkbox", { name: "Zzyzx Quartet Live" }).click();
  await button(page, "Find Qwfp Vbnm").click();
  await page.getByRole("radio", { name: "DVD" }).click();
  await searchField(page).fill("spirited away");
  await button(page, /^Spirited Away, 2001/).click();

  await page.reload();
  await button(page, "Add 4 films").click();
  await expect(page.getByText("2 titles are kept below.")).toBeVisible();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      { title: "Alien", format: "BLURAY" },
      { title: "Jaws", format: "VHS" },
      { title: "Spirited Away", format: "DVD" },
      { title: "The Matrix", format: "UHD4K", edition: "Steelbook" },
      { title: "Zzyzx Quartet Live", tmdbId: null },
    ]);

  await button(page, "Finish without these").click();
  await button(page, "Discard").click();
  await expect(page.getByText("5/150")).toBeVisible();
});

test("a spreadsheet brings its prices, and a list outlives a lost network", async ({
  page,
  context,
  collector,
}) => {
  await page.goto("/add/list");
  await field(page, "Titles").fill(
    "Title\tYear\tFormat\tPaid\tShelf\nAlien\t1979\tDVD\t$4,50\tA\nDune\t1984\tVHS\t\tB",
  );
  await expect(page.getByText("Columns left out")).toBeVisible();

  await context.setOffline(true);
  await button(page, "Match 2 titles").click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Not checked yet · 2" })).toBeVisible();

  await context.setOffline(false);
  await button(page, "Retry").click();
  await button(page, "Add 2 films").click();
  await expect
    .poll(() => storedItems(collector))
    .toMatchObject([
      { title: "Alien", format: "DVD", purchasePrice: "4.50" },
      { title: "Dune", year: 1984, format: "VHS", purchasePrice: null },
    ]);
});

test("a long list shows its progress, and can be stopped and taken up again", async ({
  page,
  collector,
}) => {
  let requests = 0;
  await page.route("**/api/movies/match", async (route) => {
    requests += 1;
    if (requests !== 2) await route.continue();
  });
  await page.goto("/add/list");
  const titles = Array.from({ length: 60 }, (_, at) => `Zzyzx Qwfp ${at + 101}`);
  await field(page, "Titles").fill(titles.join("\n"));
  await button(page, "Match 60 titles").click();
  const progress = page.getByRole("progressbar", { name: "Titles matched" });
  await expect(progress).toHaveAttribute("aria-valuenow", "25");
  await expectAccessible(page);

  await button(page, "Stop and review").click();
  await expect(page.getByText("35 titles still to match")).toBeVisible();
  await button(page, "Retry").click();
  await button(page, "Tick all: No match").click();
  await button(page, "Add 60 films").click();
  await expect(page.getByText("60/150")).toBeVisible();
  await expect.poll(async () => (await ok(collector.api.GET("/me"))).itemCount).toBe(60);
});
