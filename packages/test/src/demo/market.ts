import { readFileSync } from "node:fs";

import type { Terms } from "@shelf/api/schemas/listings";

import { ok, type TestCollector } from "../client";
import { follow } from "../deals";
import { asUpload } from "../market";
import type { SeedStep } from "./users";

/** Only the first of each seller's offers has photos. */
const OFFERS: Terms[] = [
  {
    type: "sale_or_trade",
    price: "18.00",
    tradeWants: "Anything by John Carpenter, or a Studio Ghibli that I don't have.",
    description: "Watched twice and kept out of the sun. Posted in a padded box within two days.",
  },
  {
    type: "sale",
    price: "7.50",
    description: "Plays perfectly. Small crack in the back of the case.",
  },
  {
    type: "trade",
    tradeWants: "Seventies thrillers, in any format.",
    description: "A spare copy.",
  },
  { type: "sale", price: "24.00", description: "Out of print. Booklet included." },
];

/** Drawings of a case lying open on a table, in place of a seller's snapshots. */
const PHOTOS = ["open-case-1.webp", "open-case-2.webp"].map((name) =>
  readFileSync(new URL(name, import.meta.url)),
);

export const seedMarket: SeedStep = async (_shelf, { you, mara, theo, ines }) => {
  async function offer({ api }: TestCollector, place: number): Promise<void> {
    const { items } = await ok(api.GET("/items"));
    const body = { ...(OFFERS[place] as Terms), itemId: items[place + 5]?.id ?? "" };
    const { id } = await ok(api.POST("/listings", { body }));
    for (const photo of place === 0 ? PHOTOS : [])
      await ok(api.POST("/listings/{id}/photos", { params: { path: { id } }, ...asUpload(photo) }));
  }

  const offers = [
    [you, 1],
    [ines, 3],
    [theo, 2],
    [mara, 1],
    [you, 0],
    [ines, 0],
    [mara, 3],
    [theo, 1],
    [ines, 2],
    [mara, 0],
  ] as const;
  for (const [seller, place] of offers) await offer(seller, place);

  // Kill Bill: Vol. 2, which would complete a franchise of yours.
  const sequel = await ok(theo.api.POST("/items", { body: { tmdbId: 393, format: "BLURAY" } }));
  await ok(
    theo.api.POST("/listings", { body: { itemId: sequel.id, type: "sale", price: "6.00" } }),
  );

  // Inês is left for Find collectors.
  for (const friend of [mara, theo]) {
    await follow(you, friend);
    await follow(friend, you);
  }
  await follow(ines, mara);
};
