import type { ItemDraft } from "@/lib/collection/drafts";
import type { LineMatch } from "@shelf/api/schemas/movies";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import { contentsKey, filmPackage, handPackage, type Package } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";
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
  match: Package | null;
  chosen: boolean;
}

export function draftOf(
  { id, text, match, copy }: Entry,
  usual: Pick<Item, "format" | "condition" | "currency">,
): ItemDraft {
  const written = readCaseText(text);
  const pkg = match ?? handPackage(written.title || text, written.year);
  const named = copyNamed(written, pkg.title);
  return {
    ...pkg,
    ...copy,
    id,
    format: copy.format ?? named.format ?? usual.format,
    edition: copy.edition ?? named.edition,
    condition: copy.condition ?? usual.condition,
    currency: copy.currency ?? usual.currency,
  };
}

/** Two lines are one disc when they name the same contents, format and edition. */
function discKey({ match, copy, text }: Entry): string {
  const named = copyNamed(readCaseText(text), match?.title);
  const contents = contentsKey(match?.contents ?? []);
  return [contents, copy.format ?? named.format, copy.edition ?? named.edition].join("|");
}

/** Only a sure match that is new to both the shelf and the list starts out chosen. */
export function withMatches(
  entries: readonly Entry[],
  answers: ReadonlyMap<string, LineMatch | undefined>,
  isOwned: (pkg: Package) => boolean,
): Entry[] {
  const found = entries.map((entry): Entry => {
    const answer = answers.get(entry.id);
    if (!answer) return entry;
    const [best] = answer.candidates;
    const match = best ? filmPackage(best) : null;
    if (answer.degraded && answer.verdict !== "sure") return { ...entry, match };
    if (match && isOwned(match)) return { ...entry, match, group: "owned" };
    return { ...entry, match, group: answer.verdict, chosen: answer.verdict === "sure" };
  });

  return found.map((entry, at) => {
    if (!answers.has(entry.id) || entry.group !== "sure") return entry;
    const repeats = found
      .slice(0, at)
      // The titles are compared first because a key is slow to make.
      .some(
        (old) =>
          old.chosen && old.match?.title === entry.match?.title && discKey(old) === discKey(entry),
      );
    return repeats ? { ...entry, group: "repeated", chosen: false } : entry;
  });
}
