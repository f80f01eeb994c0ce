import { titleKey } from "./title-key";

const MAX_SUGGESTIONS = 8;

/** Each value once. Those used equally often are in alphabetical order. */
export function mostUsedFirst(values: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts]
    .sort(([one, ones], [other, others]) => others - ones || one.localeCompare(other))
    .map(([value]) => value);
}

/** The first few that contain what is typed, whatever its case or accents, and are not just that. */
export function suggestionsFor(typed: string, values: readonly string[]): string[] {
  const key = titleKey(typed);
  return values
    .filter((value) => value !== typed.trim() && (key === "" || titleKey(value).includes(key)))
    .slice(0, MAX_SUGGESTIONS);
}
