import { sampleBarcode } from "../barcodes";
import { ok } from "../client";
import type { SeedStep } from "./users";

const ITEMS_WITH_BARCODES = 12;

export const seedReleases: SeedStep = async (_shelf, { you, mara }) => {
  const { items } = await ok(you.api.GET("/items"));
  for (const [n, { id, tmdbId, format }] of items.slice(0, ITEMS_WITH_BARCODES).entries()) {
    const barcode = sampleBarcode(n + 1);
    await ok(you.api.PATCH("/items/{id}", { params: { path: { id } }, body: { barcode } }));
    if (tmdbId && n % 2 === 0)
      await ok(mara.api.POST("/releases", { body: { barcode, tmdbId, format } }));
  }

  // One to type into Scan: 5012345678900 is Alien on Blu-ray.
  const alien = { barcode: "5012345678900", tmdbId: 348, format: "BLURAY" } as const;
  await ok(mara.api.POST("/releases", { body: { ...alien, edition: "Director's Cut" } }));
};
