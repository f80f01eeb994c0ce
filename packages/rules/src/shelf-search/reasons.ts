// What a card says of why it was found.
import { showBarcode } from "../barcode";
import type { CaseText } from "../case-text";
import type { FactsByWork } from "../facts";
import { formatsLabel } from "../media";
import { titleKey } from "../title-key";
import { neededWords } from "../title-search/typed-words";
import type { Match } from "./shelf-index";
import { details, type Searchable } from "./texts";

export function barcodeReason({ barcode }: Searchable): string {
  return barcode ? `Barcode ${showBarcode(barcode)}` : "";
}

export function formatReason({ format, extraFormats }: Searchable): string {
  return format ? `You own it on ${formatsLabel({ format, extraFormats })}` : "";
}

/** From just before the first typed word, since a card has room for only a few. */
function excerpt(notes: string, typed: CaseText): string {
  const words = notes.split(/\s+/);
  const needed = neededWords(typed.words);
  const from =
    words.findIndex((word) => needed.some(({ key }) => titleKey(word).includes(key))) - 1;
  return from > 0 ? `…${words.slice(from).join(" ")}` : words.join(" ");
}

/** "Includes Aliens" or "By Ridley Scott". */
export function textReason(
  row: Searchable,
  facts: FactsByWork,
  { text, source }: Match,
  typed: CaseText,
): string {
  if (source !== details && titleKey(row.title).includes(titleKey(text))) return "";
  const reasons: (string | undefined)[] = [];
  source(row, facts, (each, reason) => each === text && reasons.push(reason));
  return reasons[0] ? `${reasons[0]} ${text === row.notes ? excerpt(text, typed) : text}` : "";
}
