import { ok } from "../client";
import { DAY } from "../clock";
import { type Sample, sampleItem } from "../samples";
import { seedShelf } from "../seed";
import type { SeedStep } from "./users";

/** Ten short of the free limit, so that the meter's warning and the Paywall are a few adds away. */
const OWN_SHELF = 140;

/** What makes a shelf someone's own: a second copy, a prize, imports, and a disc added by hand. */
const ADDED_BY_HAND: Record<number, Partial<Sample>> = {
  1: {
    ...sampleItem(0),
    format: "DVD",
    edition: null,
    purchasePrice: "3.00",
    estimatedValue: "2.00",
  },
  2: {
    format: "BLURAY",
    edition: "Numbered box set",
    condition: "mint",
    purchasePrice: "59.99",
    estimatedValue: "240.00",
    notes: "No. 412 of 3,000. Out of print.",
  },
  3: { currency: "GBP" },
  4: { currency: "GBP" },
  5: { tmdbId: null, title: "Twin Peaks: The Complete Series", year: 1990, genreIds: [] },
};

const WISHES = [
  { preferredFormat: "UHD4K", note: "The steelbook, if it ever drops under 30." },
  { preferredFormat: "BLURAY", note: "Wait for the spring sale." },
  { preferredFormat: null, note: "" },
  { preferredFormat: "BLURAY", note: "Mara says the restoration is worth it." },
  { preferredFormat: "DVD", note: "" },
] as const;

export const seedShelves: SeedStep = async (shelf, { you, mara, theo, ines }) => {
  await seedShelf(shelf, you.id, OWN_SHELF, (n) => ADDED_BY_HAND[n] ?? {});

  for (const [place, { id }] of [mara, theo, ines].entries()) {
    await seedShelf(shelf, id, 36 - place * 9, (n) => ({
      ...sampleItem(120 + place * 50 + n),
      createdAt: new Date(+shelf.clock.now() - (n * 3 + place + 0.3) * DAY).toISOString(),
    }));
  }

  for (const [n, wish] of WISHES.entries()) {
    const { tmdbId, title, year, genreIds } = sampleItem(OWN_SHELF + n);
    const film = { tmdbId: tmdbId as number, title, year, genreIds };
    await ok(you.api.POST("/wishes", { body: { ...film, ...wish } }));
  }
};
