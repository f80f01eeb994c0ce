// Which items or wishes hold the works of a package, looking inside sets and seasons.
import { type Package, seasonsLabel, type Work, workKey } from "./contents";
import type { Wish } from "./item";
import { type Discs, type Format, FORMAT_NAMES, FORMATS, formatsOf } from "./media";

type Titled = Pick<Package, "title" | "contents">;

/** Items or wishes, under the `workKey` of each work that they hold. */
export type WorkIndex<Row> = ReadonlyMap<string, readonly Row[]>;

/** A disc added by hand counts as one film, known by its title. */
function worksOf({
  title,
  contents,
}: Titled): Pick<Work, "kind" | "tmdbId" | "title" | "seasons">[] {
  return contents.length > 0 ? contents : [{ kind: "film", tmdbId: null, title }];
}

/** A film has no seasons, and nor has a series that is there whole. */
function seasonsByWork(row: Titled): Map<string, number[]> {
  const seasons = new Map<string, number[]>();
  for (const work of worksOf(row)) {
    const key = workKey(work);
    seasons.set(key, [...(seasons.get(key) ?? []), ...(work.seasons ?? [])]);
  }
  return seasons;
}

export function indexByWork<Row extends Titled>(rows: readonly Row[]): WorkIndex<Row> {
  const index = new Map<string, Row[]>();
  for (const row of rows) {
    for (const work of worksOf(row)) {
      const key = workKey(work);
      const others = index.get(key);
      if (others) others.push(row);
      else index.set(key, [row]);
    }
  }
  return index;
}

/** The rows that have a film or a season in common with a package. */
export function overlapping<Row extends Titled>(index: WorkIndex<Row>, wanted: Titled): Row[] {
  const rows = [...seasonsByWork(wanted)].flatMap(([key, seasons]) =>
    (index.get(key) ?? []).filter((row) => {
      if (seasons.length === 0) return true;
      const held = seasonsByWork(row).get(key) ?? [];
      return held.length === 0 || held.some((season) => seasons.includes(season));
    }),
  );
  return [...new Set(rows)];
}

/** Whether every film and season of `inner` is in `outer`. */
export function includesAll(outer: Titled, inner: Titled): boolean {
  const outerWorks = seasonsByWork(outer);
  return [...seasonsByWork(inner)].every(([key, seasons]) => {
    const held = outerWorks.get(key);
    if (!held) return false;
    return held.length === 0 || (seasons.length > 0 && seasons.every((n) => held.includes(n)));
  });
}

/** The rows that hold all of a package and nothing else. */
export function identical<Row extends Titled>(index: WorkIndex<Row>, wanted: Titled): Row[] {
  return including(index, wanted).filter((row) => includesAll(wanted, row));
}

/** The rows that hold all of a package, alone or in a larger set. */
export function including<Row extends Titled>(index: WorkIndex<Row>, wanted: Titled): Row[] {
  return overlapping(index, wanted).filter((row) => includesAll(row, wanted));
}

/** How many of the packages some row holds all of. */
export function countHeld(index: WorkIndex<Titled>, packages: readonly Titled[]): number {
  return packages.filter((wanted) => including(index, wanted).length > 0).length;
}

/** Whether another copy on this format would be a second one, counting sets and combo packs. */
export function isOwnedOn(
  shelf: WorkIndex<Titled & Discs>,
  wanted: Titled,
  format: Format,
): boolean {
  return including(shelf, wanted).some((item) => formatsOf(item).includes(format));
}

/**
 * The wish that a new item takes off the wishlist: one for just its contents, or else for a part of
 * them. A DVD leaves a wish for the 4K standing, and one film a wish for its set.
 */
export function fulfilledWish(wishes: WorkIndex<Wish>, item: Titled & Discs): Wish | undefined {
  const met = overlapping(wishes, item).filter(
    (wish) =>
      includesAll(item, wish) && formatsOf(item).includes(wish.preferredFormat ?? item.format),
  );
  return met.find((wish) => includesAll(wish, item)) ?? met[0];
}

/** "DVD ×2, Blu-ray and 4K". */
function countedFormats(items: readonly Discs[]): string {
  const discs = items.flatMap(formatsOf);
  const names = FORMATS.flatMap((format) => {
    const count = discs.filter((disc) => disc === format).length;
    if (count === 0) return [];
    return count === 1 ? FORMAT_NAMES[format] : `${FORMAT_NAMES[format]} ×${count}`;
  });
  return [names.slice(0, -1).join(", "), ...names.slice(-1)].filter(Boolean).join(" and ");
}

/** "Alien", or "Alien and 2 more". */
function firstTitle([first, ...rest]: readonly Pick<Work, "title">[]): string {
  return `${first?.title}${rest.length > 0 ? ` and ${rest.length} more` : ""}`;
}

/** Of a package that no one item holds, the works or the seasons that are owned. */
function ownedPart(shelf: WorkIndex<Titled>, wanted: Titled): string {
  const [work, ...others] = wanted.contents;
  if (!work) return "";
  if (others.length > 0) {
    const owned = wanted.contents.filter(
      (part) => overlapping(shelf, { ...wanted, contents: [part] }).length > 0,
    );
    return owned.length > 0 ? `part of this: ${firstTitle(owned)}` : "";
  }
  const held = overlapping(shelf, wanted).flatMap(
    (item) => seasonsByWork(item).get(workKey(work)) ?? [],
  );
  const seasons = work.seasons?.length ? work.seasons : [...new Set(held)].sort((a, b) => a - b);
  return seasonsLabel(seasons.filter((season) => held.includes(season)));
}

/** "You own this on DVD", "In your Alien Anthology" or "You own Season 2". Empty if none of it is owned. */
export function ownedLabel(shelf: WorkIndex<Titled & Discs>, wanted: Titled): string {
  const holders = including(shelf, wanted);
  const copies = holders.filter((item) => includesAll(wanted, item));
  const sets = holders.filter((item) => !includesAll(wanted, item));
  if (copies.length > 0) {
    const also = sets.length > 0 ? `, and in ${firstTitle(sets)}` : "";
    return `You own this on ${countedFormats(copies)}${also}`;
  }
  if (sets.length > 0) return `In your ${firstTitle(sets)}`;
  const part = ownedPart(shelf, wanted);
  return part && `You own ${part}`;
}
