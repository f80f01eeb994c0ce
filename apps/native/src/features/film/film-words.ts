import type { FilmCard, Item } from "@shelf/rules/item";
import { FORMAT_NAMES, FORMATS } from "@shelf/rules/media";

/** "Alien (1979)". */
export function titleWithYear({ title, year }: Pick<FilmCard, "title" | "year">): string {
  return year === null ? title : `${title} (${year})`;
}

/** "1 h 57 min". */
function runningTime(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(" ");
}

/** "1979 · 1 h 57 min", with whatever of it is known. */
export function yearAndRuntime(year: number | null, runtime?: number | null): string {
  return [year, runtime && runningTime(runtime)].filter(Boolean).join(" · ");
}

/** "You own this on DVD ×2 and 4K". */
export function ownedOn(copies: readonly Pick<Item, "format">[]): string {
  const names = FORMATS.flatMap((format) => {
    const count = copies.filter((copy) => copy.format === format).length;
    if (count === 0) return [];
    return count === 1 ? FORMAT_NAMES[format] : `${FORMAT_NAMES[format]} ×${count}`;
  });
  const last = names.pop();
  return `You own this on ${names.length > 0 ? `${names.join(", ")} and ${last}` : last}`;
}
