import { today } from "@/lib/locale";
import { readBarcode } from "@shelf/rules/barcode";
import { distinctWorks, isSet, type Package, packageOf } from "@shelf/rules/contents";
import { MAX_LENGTH } from "@shelf/rules/limits";
import type { Format } from "@shelf/rules/media";
import { plainText } from "@shelf/rules/reading";
import { editionYearProblem } from "@shelf/rules/trust";

export interface SubmitValues {
  barcode: string;
  /** One for each search field. A field that is left empty counts for nothing. */
  picks: (Package | null)[];
  title: string;
  format: Format | null;
  edition: string;
  editionYear: string;
  region: string;
}

export const BLANK_VALUES: SubmitValues = {
  barcode: "",
  picks: [null],
  title: "",
  format: null,
  edition: "",
  editionYear: "",
  region: "",
};

/** Only a set takes the typed title. */
export function pickedPackage({ picks, title }: SubmitValues): Package {
  const usual = packageOf(distinctWorks(picks.flatMap((pick) => pick?.contents ?? [])));
  return { ...usual, title: (isSet(usual) && title.trim()) || usual.title };
}

function yearProblem(editionYear: string, { contents }: Package): string | undefined {
  const typed = plainText(editionYear);
  if (typed === "") return undefined;
  if (!/^\d{4}$/.test(typed)) return "Use four digits, such as 2019";
  return editionYearProblem(Number(typed), contents, Number(today().slice(0, 4)));
}

export function problemsOf({
  value,
}: {
  value: SubmitValues;
}): { fields: Partial<Record<keyof SubmitValues, string>> } | undefined {
  const barcode = readBarcode(value.barcode);
  const picked = pickedPackage(value);
  const lengthProblem = (name: "title" | "edition" | "region"): string | undefined =>
    value[name].trim().length > MAX_LENGTH[name]
      ? `Use at most ${MAX_LENGTH[name]} characters`
      : undefined;
  const fields = {
    barcode: barcode.value ? undefined : (barcode.problem ?? "Type the digits under the bars"),
    picks: picked.contents.length > 0 ? undefined : "Search for the film and pick it",
    title: isSet(picked) ? lengthProblem("title") : undefined,
    format: value.format ? undefined : "Choose a format",
    edition: lengthProblem("edition"),
    editionYear: yearProblem(value.editionYear, picked),
    region: lengthProblem("region"),
  };
  return Object.values(fields).some(Boolean) ? { fields } : undefined;
}
