// Uses only Node's modules, so Playwright can seed a shelf too.
import { readFileSync } from "node:fs";

import { filmWork, packageOf, soleFilmId } from "@shelf/rules/contents";
import { type Item, ITEM_DEFAULTS } from "@shelf/rules/item";
import type { Condition, Format } from "@shelf/rules/media";

import { type Api, ok } from "./client";

export type Sample = Omit<Item, "id" | "updatedAt">;

const FILMS_FILE = new URL("../../tmdb/src/starter-data/films.json", import.meta.url);
const FILMS: [number, string, number, number[]][] = JSON.parse(readFileSync(FILMS_FILE, "utf8"));
/** A prime, so that stepping by it visits every film, in no order of age. */
const FILM_STEP = 7919;
const INVENTED_IDS_FROM = 9_000_000;
const LAST_PURCHASE = Date.parse("2026-12-20");
const DAY = 86_400_000;

const USUAL_PRICE: Record<Format, number> = { DVD: 6, BLURAY: 13, UHD4K: 26, VHS: 4 };
const FORMAT_MIX: Format[] = ["BLURAY", "BLURAY", "BLURAY", "DVD", "DVD", "UHD4K", "UHD4K", "VHS"];
const CONDITION_MIX: Condition[] = [
  ...Array<Condition>(3).fill("mint"),
  ...Array<Condition>(6).fill("near_mint"),
  ...Array<Condition>(7).fill("good"),
  ...Array<Condition>(2).fill("fair"),
  "poor",
];
const EDITIONS = ["Steelbook", "Criterion Collection", "Collector's Edition", "Limited Edition"];
const NOTES = [
  "Charity shop find.",
  "Slipcover has a small crease.",
  "Birthday present from Jo.",
  "Still has the booklet and the poster.",
  "Lent to Dad. Ask for it back.",
];

/** A number from 0 to 1 that depends only on the sample and on what it decides. */
function chance(sample: number, what: number): number {
  return Math.abs(Math.sin(sample * 12.9898 + what * 78.233) * 43_758.5453) % 1;
}

/** The nth item of a believable shelf, the same on every run. Past the starter films come sequels. */
export function sampleItem(n: number): Sample {
  const pick = <Choice>(choices: Choice[], what: number): Choice =>
    choices[Math.floor(chance(n, what) * choices.length)] as Choice;
  const [tmdbId, title, year, genreIds] = FILMS[
    (n * FILM_STEP) % FILMS.length
  ] as (typeof FILMS)[0];
  const sequel = Math.floor(n / FILMS.length);

  const drawn = pick(FORMAT_MIX, 1);
  const format = drawn === "VHS" && year > 2003 ? "DVD" : drawn;
  const edition = format !== "VHS" && chance(n, 2) < 0.2 ? pick(EDITIONS, 3) : null;
  const price = Math.ceil(USUAL_PRICE[format] * (0.4 + chance(n, 4)) * (edition ? 1.6 : 1)) - 0.01;
  const sought = edition !== null || format === "VHS";
  const value = Math.ceil(price * (0.6 + chance(n, 5) ** 2 * (sought ? 3.5 : 0.8)));

  const onSaleFrom = Date.UTC(Math.max(year + 1, format === "UHD4K" ? 2018 : 2015), 0);
  const daysAgo = Math.max(0, (LAST_PURCHASE - onSaleFrom) / DAY) * chance(n, 6) ** 1.4;
  const bought = new Date(LAST_PURCHASE - Math.floor(daysAgo) * DAY).toISOString();

  const film = filmWork({
    tmdbId: sequel === 0 ? tmdbId : INVENTED_IDS_FROM + n,
    title: sequel === 0 ? title : `${title} ${sequel + 1}`,
    year,
    genreIds,
    posterPath: null,
  });
  return {
    ...ITEM_DEFAULTS,
    ...packageOf([film]),
    tmdbId: film.tmdbId,
    format,
    edition,
    condition: pick(CONDITION_MIX, 7),
    purchasePrice: chance(n, 8) < 0.9 ? price.toFixed(2) : null,
    estimatedValue: sought || chance(n, 9) < 0.6 ? value.toFixed(2) : null,
    currency: "USD",
    purchaseDate: chance(n, 10) < 0.92 ? bought.slice(0, 10) : null,
    notes: chance(n, 11) < 0.15 ? pick(NOTES, 12) : "",
    createdAt: bought,
  };
}

/** Whole items, as a device holds them. */
export function sampleShelf(size: number): Item[] {
  return Array.from({ length: size }, (_, n) => {
    const sample = sampleItem(n);
    return { ...sample, id: crypto.randomUUID(), updatedAt: sample.createdAt };
  });
}

/** A `tmdbId` among the differences stands for contents of that one film, as it does in the API. */
export function variedSample(n: number, differences: Partial<Sample>): Sample {
  const sample = { ...sampleItem(n), ...differences };
  const contents = differences.contents ?? (sample.tmdbId === null ? [] : [filmWork(sample)]);
  return { ...sample, contents, tmdbId: soleFilmId(contents) };
}

/** For a server in another process. It obeys the free limit, and suits a few hundred items. */
export async function seedOverHttp(
  api: Api,
  count: number,
  vary: (n: number) => Partial<Sample> = () => ({}),
): Promise<Item[]> {
  const added: Item[] = [];
  for (let n = 0; n < count; n += 1) {
    added.push(await ok(api.POST("/items", { body: variedSample(n, vary(n)) })));
  }
  return added;
}
