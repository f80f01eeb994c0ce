import { counted, numeral } from "@/lib/locale";
import { isKnown, type Part } from "@shelf/rules/statistics/figures";

/** What a breakdown of films leaves out: "Known for 412 of 430 films". Undefined if nothing. */
export function knownFor(parts: readonly Part[], filmCount: number): string | undefined {
  const unknown = parts.find((part) => !isKnown(part))?.outOf;
  return unknown
    ? `Known for ${numeral(filmCount - unknown)} of ${counted(filmCount, "film")}`
    : undefined;
}
