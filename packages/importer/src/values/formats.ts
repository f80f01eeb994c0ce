import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import { type Format, FORMATS_BEST_FIRST } from "@shelf/rules/media";
import { titleKey } from "@shelf/rules/title-key";

import { memoized } from "./memoized";

interface Copy {
  /** Best first. */
  formats: Format[];
  edition: string;
}

const FORMAT_WORDS =
  /^(?:4k|uhd|ultrahd|blue?rays?|blu|b[dr]|dvds?|vhs|discs?|tapes?|and|3d|combo|digital){1,8}$/;

export function bestFirst(formats: readonly (Format | null | undefined)[]): Format[] {
  return FORMATS_BEST_FIRST.filter((format) => formats.includes(format));
}

/** The formats and edition that a cell names: "4K + Blu-ray Steelbook". */
export const copyIn = memoized((text): Copy => {
  const named = text
    .replace(/\bhd[- ]?dvd/gi, "")
    .replace(/uhd4k|4kuhd/gi, "4K")
    .replace(/\bbr\b/gi, "Blu-ray")
    .split(/[+/,;&|]| and /)
    // A title goes in front, since alone the last format name would be taken as the title.
    .map((part) => copyNamed(readCaseText(`Film ${part}`)));
  return {
    formats: bestFirst(named.map(({ format }) => format)),
    edition: named.flatMap(({ edition }) => edition ?? []).join(", "),
  };
});

/** The formats, when the text names some and nothing else. */
export function bareFormats(text: string): Format[] | undefined {
  if (text.length > 50 || !FORMAT_WORDS.test(titleKey(text))) return undefined;
  const { formats } = copyIn(text);
  return formats.length > 0 ? formats : undefined;
}
