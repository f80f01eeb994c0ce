import type { Section } from "../table";
import { bareFormats } from "./formats";
import { statusWord } from "./words";

const FILLER = /\(\d+\)|\b(?:movies|films|titles|my)\b/gi;

/** What text that is known to be a heading says of the rows under it. */
export function sectionOfHeading(text: string): Section | undefined {
  const words = text.slice(0, 60).replace(FILLER, "");
  const formats = bareFormats(words);
  // "DVDs and Blu-rays" ends the section before it, but gives no row its format.
  if (formats) return { format: formats.length === 1 ? formats[0] : undefined };
  const status = /wish ?list/i.test(words) ? "wishes" : statusWord(words);
  return status && { status };
}

/** The same for a line that may be a title, as "Wanted" and "Sold" are. */
export function sectionOfLine(text: string): Section | undefined {
  const section = sectionOfHeading(text);
  const isListName = /^\W*(?:my )?(?:(?:wish|want) ?list|to buy|owned|wunschliste)\W*$/i;
  return !section?.status || isListName.test(text) ? section : undefined;
}

export function sectionOfSheet(name: string | null): Section | undefined {
  return name ? sectionOfHeading(name) : undefined;
}
