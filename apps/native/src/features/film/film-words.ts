import type { Package } from "@shelf/rules/contents";
import type { Person } from "@shelf/rules/facts";

/** "Alien (1979)". */
export function titleWithYear({ title, year }: Pick<Package, "title" | "year">): string {
  return year === null ? title : `${title} (${year})`;
}

/** "1 h 57 min". Empty when it is not known. */
export function runningTime(minutes: number | null | undefined): string {
  if (!minutes) return "";
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(" ");
}

export function namesOf(people: readonly Person[] = []): string {
  return people.map(({ name }) => name).join(", ");
}
