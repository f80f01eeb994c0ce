// The texts by which an item or a wish is found.
import { type Package, type Work, workKey } from "../contents";
import type { Facts, FactsByWork } from "../facts";
import { genreNames } from "../genres";
import type { Item, Wish } from "../item";
import { FORMAT_NAMES } from "../media";
import { titleWords } from "../title-key";
import { commonForm } from "../title-search/vocabulary";

/** An item or a wish. */
export type Searchable = Package & Pick<Item, "id"> & Partial<Item & Wish>;

/** Takes each text, and the words that go before it when a card says why it matched. */
export type VisitText = (text: string | null | undefined, reason?: string) => void;
export type TextSource = (row: Searchable, facts: FactsByWork, visit: VisitText) => void;

export const isNumeral = (word: string): boolean => /^\d{1,3}$/.test(commonForm(word));

/** "Alien 2" for Aliens. A title with a number of its own gets no second one. */
function numberedTitle({ franchise, tmdbId, title }: Facts): string | null {
  const number = (franchise?.parts.findIndex((part) => part.tmdbId === tmdbId) ?? -1) + 1;
  return number === 0 || titleWords(title).some(isNumeral) ? null : `${franchise?.name} ${number}`;
}

function factsOf(contents: readonly Work[], facts: FactsByWork): Facts[] {
  return contents.flatMap((work) => facts.get(workKey(work)) ?? []);
}

const titleReason = ({ contents }: Package): string =>
  contents.length > 1 ? "Includes" : "Also called";

export const savedTitles: TextSource = (row, _facts, visit) => {
  visit(row.title);
  for (const { title } of row.contents) visit(title, titleReason(row));
};

export const otherTitles: TextSource = (row, facts, visit) => {
  for (const work of factsOf(row.contents, facts)) {
    for (const title of [work.title, ...work.otherTitles]) {
      if (title !== row.title) visit(title, titleReason(row));
    }
    visit(numberedTitle(work), "Franchise:");
  }
};

export const details: TextSource = (row, facts, visit) => {
  for (const { directors, cast, franchise } of factsOf(row.contents, facts)) {
    for (const { name } of directors) visit(name, "By");
    for (const { name } of cast) visit(name, "With");
    visit(franchise?.name, "Franchise:");
  }
  for (const genre of genreNames(row.genreIds)) visit(genre, "Genre:");
  for (const tag of row.tags ?? []) visit(tag, "Tag:");
  visit(row.location, "Location:");
  visit(row.store, "Store:");
  visit(row.lentTo, "Lent to");
  visit(row.notes, "Notes:");

  // A card shows these already.
  visit(row.note);
  visit(row.edition);
  visit(row.year?.toString());
  for (const format of [row.format ?? row.preferredFormat, ...(row.extraFormats ?? [])]) {
    visit(format && FORMAT_NAMES[format]);
  }
};
