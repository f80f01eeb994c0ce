import { today } from "@/lib/locale";
import { readBarcode } from "@shelf/rules/barcode";
import { type Package, soleFilmId } from "@shelf/rules/contents";
import { MAX_LENGTH } from "@shelf/rules/limits";
import type { Format } from "@shelf/rules/media";
import { plainText } from "@shelf/rules/reading";
import { editionYearProblem } from "@shelf/rules/trust";

interface SubmitValues {
  barcode: string;
  pkg: Package | null;
  title: string;
  format: Format | null;
  edition: string;
  editionYear: string;
  region: string;
}

export const BLANK_VALUES: SubmitValues = {
  barcode: "",
  pkg: null,
  title: "",
  format: null,
  edition: "",
  editionYear: "",
  region: "",
};

/** One film keeps the movie database's title. A set's or a season's can be typed. */
export function takesTitle({ pkg }: SubmitValues): boolean {
  return pkg !== null && soleFilmId(pkg.contents) === null;
}

function yearProblem({ editionYear, pkg }: SubmitValues): string | undefined {
  const typed = plainText(editionYear);
  if (typed === "") return undefined;
  if (!/^\d{4}$/.test(typed)) return "Use four digits, such as 2019";
  return editionYearProblem(Number(typed), pkg?.contents ?? [], Number(today().slice(0, 4)));
}

export function problemsOf({
  value,
}: {
  value: SubmitValues;
}): { fields: Partial<Record<keyof SubmitValues, string>> } | undefined {
  const barcode = readBarcode(value.barcode);
  const lengthProblem = (name: "title" | "edition" | "region"): string | undefined =>
    value[name].trim().length > MAX_LENGTH[name]
      ? `Use at most ${MAX_LENGTH[name]} characters`
      : undefined;
  const fields = {
    barcode: barcode.value ? undefined : (barcode.problem ?? "Type the digits under the bars"),
    pkg: value.pkg ? undefined : "Search for the film and pick it",
    title: takesTitle(value) ? lengthProblem("title") : undefined,
    format: value.format ? undefined : "Choose a format",
    edition: lengthProblem("edition"),
    editionYear: yearProblem(value),
    region: lengthProblem("region"),
  };
  return Object.values(fields).some(Boolean) ? { fields } : undefined;
}
