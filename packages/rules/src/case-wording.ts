// Wording on a case, or in a shop's listing, that describes the copy and not what it holds.
// The patterns read text that `foldLetters` has made plain.
import type { Format } from "./media";

export interface Wording {
  pattern: RegExp;
  format?: Format;
  isEdition?: boolean;
  /** Its number could pass for a sequel's: "Shrek (2 discs)". */
  isNumbered?: boolean;
}

function foldCharacter(character: string): string {
  if ("‐‑–—−".includes(character)) return "-";
  if ("’‘´ʼ".includes(character)) return "'";
  const [base = ""] = character.normalize("NFKD");
  if (/[a-z]/i.test(base) && /\p{L}/u.test(character)) return base;
  return /[\p{L}\p{N}\p{M}]/u.test(character) ? "_" : " ";
}

/** Lower-case ASCII of the same length, so that a match in it has the same place in the text. */
export function foldLetters(text: string): string {
  return text.replace(/[^ -~]/g, foldCharacter).toLowerCase();
}

/** Matches whole words only. A space in a source stands for any gap, or for none. */
export function anyOf(...sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join("|").replace(/ /g, "[ .-]{0,2}")})(?!\\w)`, "g");
}

const EDITION_KINDS = [
  "collector'? s?'?|director'? s?|producer'? s|\\d{1,3}(?:st|nd|rd|th) anniversary|anniversary",
  "special|limited|extended|ultimate|deluxe|definitive|unrated|uncut|theatrical|final|redux",
  "platinum|diamond|gold|signature|premium|exclusive|remastered|restored|alternat(?:iv)?e|sing along",
].join("|");

/** Of the formats that a combo pack names, the first here is its main format. */
export const WORDINGS: Wording[] = [
  {
    format: "UHD4K",
    pattern: anyOf("4 k(?! (?:restor|remaster|scan))", "uhd(?:4k)?", "ultra hd", "2160p"),
  },
  { format: "BLURAY", pattern: anyOf("blue? rays?", "blu", "bd", "brd") },
  { format: "DVD", pattern: anyOf("dvds?") },
  { format: "VHS", pattern: anyOf("vhs", "video (?:tape|cassette)") },
  {
    isEdition: true,
    pattern: anyOf(
      `(?:the )?(?:(?:${EDITION_KINDS}) ){1,3}(?:edition|ed\\.|cut|version|collection|series)`,
      "(?<=[([])[^()[\\]]{2,40}\\s(?:edition|cut|collection)(?=[)\\]])",
      "criterion(?: collection)?|arrow (?:video|academy|films)|(?:shout|scream)!? factory",
      "kino lorber|vinegar syndrome|masters of cinema|warner archive(?: collection)?",
      "steel (?:book|case)|(?:digi|media) book|digi pa(?:k|ck)|superbit",
      "\\d{1,3}(?:st|nd|rd|th) anniversary|unrated|uncut|extended|remastered",
    ),
  },
  {
    isNumbered: true,
    pattern: anyOf(
      "(?:\\d{1,2}|one|two|three|four|single|double) dis[ck]s?(?! \\d\\b)(?: (?:set|edition))?",
      "dis[ck]s?(?: \\d)?|\\d{2,3} episodes|region (?:free|[0-6abc])|\\d\\.\\d\\d:1",
      "(?<=[([])(?:x \\d|\\d(?= (?:x\\b|dvd|blu|bd|vhs|tape|cop))|(?:box|shelf|copy) \\d+)",
      "(?:\\d(?:nd|rd|th)|second|spare) copy",
    ),
  },
  {
    pattern: anyOf(
      "(?:(?:w/|with|includes) )?(?:digital(?: (?:copy|code|hd|download))?|ultraviolet|slip (?:cover|case))",
      "(?:wide|full) (?:screen|frame)(?: (?:edition|version))?|letterbox(?:ed)?|anamorphic|ws|fs",
      "(?:gift|collector'? s) set|ntsc|pal|import|combo(?: pack)?|clamshell|edition",
      "4 k (?:restor|remaster|scan)\\w*|3 d|hdr|hd|imax|1080p|720p",
      "(?:brand new|new (?:and|&)|factory) sealed|brand new|like new|sealed|oop|ex rental",
      "(?!^)starring\\s.+",
    ),
  },
];
