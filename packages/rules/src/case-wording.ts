import type { Format } from "./media";

/** Wording on a case, or in a shop's listing, that describes the copy and not the film. */
export interface Wording {
  pattern: RegExp;
  format?: Format;
  isEdition?: boolean;
}

/** Matches whole words only. A space in a source stands for any gap, or for none. */
function anyOf(...sources: string[]): RegExp {
  const source = sources.join("|").replace(/ /g, "[\\s._-]{0,2}");
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${source})(?![\\p{L}\\p{N}])`, "giu");
}

const S = "['’]? s";
const EDITION_KINDS = [
  `collector${S}?['’]?|director${S}?|producer${S}|\\d{1,3}(?:st|nd|rd|th) anniversary|anniversary`,
  "special|limited|extended|ultimate|deluxe|definitive|unrated|uncut|theatrical|final|redux",
  "platinum|diamond|gold|signature|premium|exclusive|remastered|restored|alternat(?:iv)?e|sing along",
].join("|");

/** Of the formats that a combo pack names, the first here is its main format. */
export const WORDINGS: Wording[] = [
  {
    format: "UHD4K",
    pattern: anyOf("4 k(?! (?:restor|remaster|scan))", "uhd", "ultra hd", "2160p"),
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
    pattern: anyOf(
      "(?:\\d{1,2}|one|two|three|four|single|double) dis[ck]s?(?: (?:set|edition))?|dis[ck]s?(?: \\d)?",
      "(?:(?:w/|with|includes) )?(?:digital(?: (?:copy|code|hd|download))?|ultraviolet|slip (?:cover|case))",
      "(?:wide|full) (?:screen|frame)(?: (?:edition|version))?|letterbox(?:ed)?|anamorphic|ws|fs",
      "region (?:free|[0-6abc])|ntsc|pal|import|combo(?: pack)?|box set|clamshell|edition",
      "4 k (?:restor|remaster|scan)\\p{L}*|3 d|hdr|hd|imax|1080p|720p|\\d\\.\\d\\d:1",
      "(?:brand new|new (?:and|&)|factory) sealed|brand new|like new|sealed|oop|ex rental",
      "(?<=\\S\\s)starring\\s.+",
      "(?:\\d(?:nd|rd|th)|second|spare) copy",
    ),
  },
];
