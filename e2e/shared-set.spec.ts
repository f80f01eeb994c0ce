import { ok } from "@shelf/test/client";
import { follow } from "@shelf/test/deals";

import { button, field, searchField, storedItems } from "./support/adding";
import { expect, expectAccessible, test } from "./support/fixtures";
import { submitAs, typeBarcode, unknownBarcode } from "./support/releases";

const FILMS = [
  { tmdbId: 348, title: "Alien", year: 1979 },
  { tmdbId: 679, title: "Aliens", year: 1986 },
  { tmdbId: 8077, title: "Alien³", year: 1992 },
  { tmdbId: 8078, title: "Alien Resurrection", year: 1997 },
].map((film) => ({ ...film, kind: "film" as const }));

test("another collector sees a listed box set in the marketplace, a chat, the feed and its owner's profile", async ({
  page,
  collector,
  signUp,
}) => {
  const seller = await signUp({ displayName: "Lambert", isPublic: true });
  await follow(collector, seller);
  const box = { title: "Alien Anthology", contents: FILMS, region: "B" };
  const { id: itemId } = await ok(
    seller.api.POST("/items", { body: { ...box, format: "BLURAY", extraFormats: ["DVD"] } }),
  );
  await ok(seller.api.POST("/listings", { body: { itemId, type: "sale", price: "30.00" } }));

  await page.goto("/marketplace");
  await button(page, /^Alien Anthology, 1979, 4 films, Blu-ray \+ DVD.*Lambert/).click();
  await expect(page.getByText("Region B")).toBeVisible();
  for (const { title, year } of FILMS)
    await expect(button(page, new RegExp(`^${title}, ${year}`))).toBeVisible();
  await expectAccessible(page);

  await button(page, "Message seller").click();
  await expect(button(page, "Listing: Alien Anthology, 4 films")).toBeVisible();

  await page.goto("/activity");
  await button(page, /^Lambert added Alien Anthology \(Blu-ray \+ DVD\), 4 films/).click();
  await expect(page.getByRole("group", { name: /^Alien Anthology/ })).toContainText("4 films");
});

test("a double feature is submitted, and the next scan fills in all of it", async ({
  page,
  collector,
}) => {
  const barcode = unknownBarcode();
  await page.goto(`/release/new?barcode=${barcode}`);
  await searchField(page).fill("Alien");
  await button(page, /^Alien, 1979/).click();
  await field(page, "Region").fill("A");
  await button(page, "Add another film").click();
  await submitAs(page, "Aliens", "Blu-ray");
  await expect(page.getByText("1979 · 2 films · Region A")).toBeVisible();

  await page.goto("/scan");
  await typeBarcode(page, barcode);
  await button(page, "Save").click();
  const set = {
    title: "Alien / Aliens",
    contents: FILMS.slice(0, 2),
    format: "BLURAY",
    region: "A",
  };
  await expect.poll(() => storedItems(collector)).toMatchObject([{ ...set, barcode }]);
});
