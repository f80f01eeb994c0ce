import { counted } from "@/lib/locale";
import { isSet, type Package } from "@shelf/rules/contents";
import type { Person, Season } from "@shelf/rules/facts";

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

/** "2003 · 12 episodes", as far as is known. */
export function seasonDetails({ year, episodes }: Season): string {
  return [year, episodes && counted(episodes, "episode")].filter(Boolean).join(" · ");
}

/** "Change film", "Change series" or "Change set". */
export function changeLabel(pkg: Package): string {
  return `Change ${isSet(pkg) ? "set" : (pkg.contents[0]?.kind ?? "film")}`;
}
