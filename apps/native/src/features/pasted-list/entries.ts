import { cardOf } from "@/features/film/ownership";
import type { ItemDraft } from "@/lib/collection/drafts";
import type { LineMatch } from "@shelf/api/schemas/movies";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import type { FilmCard, Item } from "@shelf/rules/item";
import type { ListLine } from "@shelf/rules/pasted-list/read-list";

/** In the order of review: what needs a decision comes first. */
export const GROUPS = ["unchecked", "unsure", "unmatched", "owned", "repeated", "sure"] as const;
export type Group = (typeof GROUPS)[number];

/** One line of a pasted list, on its way to the shelf. */
export interface Entry extends ListLine {
  /** The id that its item will have, so that it is saved once. */
  id: string;
  /** Set by matching alone, so that a line stays where it is while it is reviewed. */
  group: Group;
  /** With none, choosing the line adds it by hand, as it was written. */
  film: FilmCard | null;
  chosen: boolean;
}

export function draftOf(
  { id, text, film, copy }: Entry,
  usual: Pick<Item, "format" | "condition" | "currency">,
): ItemDraft {
  const written = readCaseText(text);
  const title = written.title || text;
  const card = film ?? { tmdbId: null, title, year: written.year, posterPath: null, genreIds: [] };
  const named = copyNamed(written, card.title);
  return {
    ...cardOf(card),
    ...copy,
    id,
    format: copy.format ?? named.format ?? usual.format,
    edition: copy.edition ?? named.edition,
    condition: copy.condition ?? usual.condition,
    currency: copy.currency ?? usual.currency,
  };
}

/** Two lines for one film are one disc when they also name the same format and edition. */
function discOf({ film, copy, text }: Entry): string {
  const named = copyNamed(readCaseText(text), film?.title);
  return [copy.format ?? named.format, copy.edition ?? named.edition].join("|");
}

/** Only a sure match that is new to both the shelf and the list starts out chosen. */
export function withMatches(
  entries: readonly Entry[],
  matches: ReadonlyMap<string, LineMatch | undefined>,
  isOwned: (tmdbId: number) => boolean,
): Entry[] {
  const found = entries.map((entry): Entry => {
    const match = matches.get(entry.id);
    if (!match) return entry;
    const [best] = match.candidates;
    const film = best ? cardOf(best) : null;
    if (match.degraded && match.verdict !== "sure") return { ...entry, film };
    if (best && isOwned(best.tmdbId)) return { ...entry, film, group: "owned" };
    return { ...entry, film, group: match.verdict, chosen: match.verdict === "sure" };
  });

  return found.map((entry, at) => {
    if (!matches.has(entry.id) || entry.group !== "sure") return entry;
    const repeats = found
      .slice(0, at)
      .some(
        (old) =>
          old.chosen && old.film?.tmdbId === entry.film?.tmdbId && discOf(old) === discOf(entry),
      );
    return repeats ? { ...entry, group: "repeated", chosen: false } : entry;
  });
}
