import { ok } from "../client";
import { DAY } from "../clock";
import { type Sample, sampleItem } from "../samples";
import { seedShelf } from "../seed";
import { PACKAGES } from "./packages";
import type { SeedStep } from "./users";

/** Ten short of the free limit, so that the meter's warning and the Paywall are a few adds away. */
const OWN_SHELF = 140;

/** The first items: a film owned twice, a rare edition, two in pounds, and a disc added by hand. */
const FIRST_ITEMS: Partial<Sample>[] = [
  {},
  {
    ...sampleItem(0),
    format: "DVD",
    edition: null,
    purchasePrice: "3.00",
    estimatedValue: "2.00",
  },
  {
    format: "BLURAY",
    edition: "Numbered edition",
    condition: "mint",
    purchasePrice: "59.99",
    estimatedValue: "240.00",
    notes: "No. 412 of 3,000. Out of print.",
  },
  { currency: "GBP" },
  { currency: "GBP" },
  { contents: [], title: "Live Aid", year: 1985, genreIds: [], format: "DVD" },
  ...PACKAGES,
];

const STORES = ["Amazon", "eBay", "Barnes & Noble", "Charity shop", null];
const LOCATIONS = ["Living room", "Living room", "Study", "Attic, box 2"];
const TAGS = [["Favourite"], [], ["Slipcover"], [], ["Favourite", "Film night"], [], []];

function ownItem(n: number): Partial<Sample> {
  const store = STORES[n % STORES.length];
  return {
    store,
    ...(store === "Charity shop" && { purchasePrice: `${2 + (n % 3)}.00` }),
    location: LOCATIONS[n % LOCATIONS.length],
    tags: TAGS[n % TAGS.length],
    watched: n % 3 !== 0,
    ...FIRST_ITEMS[n],
  };
}

const WISHES = [
  { preferredFormat: "UHD4K", note: "The steelbook, if it ever drops under 30." },
  { preferredFormat: "BLURAY", note: "Wait for the spring sale." },
  { preferredFormat: null, note: "" },
  { preferredFormat: "BLURAY", note: "Mara says the restoration is worth it." },
  { preferredFormat: "DVD", note: "" },
] as const;

export const seedShelves: SeedStep = async (shelf, { you, mara, theo, ines }) => {
  await seedShelf(shelf, you.id, OWN_SHELF, ownItem);

  for (const [place, { id }] of [mara, theo, ines].entries()) {
    await seedShelf(shelf, id, 36 - place * 9, (n) => ({
      ...sampleItem(120 + place * 50 + n),
      createdAt: new Date(+shelf.clock.now() - (n * 3 + place + 0.3) * DAY).toISOString(),
    }));
  }

  for (const [n, wish] of WISHES.entries()) {
    const { contents } = sampleItem(OWN_SHELF + n);
    await ok(you.api.POST("/wishes", { body: { contents, ...wish } }));
  }
};
