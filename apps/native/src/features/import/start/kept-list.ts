// A pasted list that version 1.0.0 left under review. It opens as a sheet that holds all its values and matches.
import { useAtomValue } from "jotai";

import { preferenceAtom } from "@/lib/preference";
import { store } from "@/lib/store";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import { ITEM_FIELDS } from "@shelf/rules/fields";
import { arrayOf, isBoolean, isString, nullable, objectOf, partialOf } from "@shelf/rules/guards";
import type { Item } from "@shelf/rules/item";
import { CONDITION_NAMES, FORMAT_NAMES } from "@shelf/rules/media";
import { ITEM_GUARDS } from "@shelf/rules/row-guards";

import { choose } from "../choices";
import { type Start, uploadText } from "./start-import";

interface Entry {
  text: string;
  copy: Partial<Item>;
  film: Partial<Item> | null;
  group: string;
  chosen: boolean;
}

const isValues = partialOf<Item>(ITEM_GUARDS);
const isEntry = objectOf<Entry>({
  text: isString,
  copy: isValues,
  film: nullable(isValues),
  group: isString,
  chosen: isBoolean,
});
const listAtom = preferenceAtom(
  "list.review.v1",
  objectOf<{ entries: Entry[] }>({ entries: arrayOf(isEntry) }),
  { entries: [] },
);

const FIRST_LINE = 2;
const SURE_GROUPS = new Set(["sure", "owned", "repeated"]);

function valuesOf({
  text,
  copy,
  film,
  group,
  chosen,
}: Entry): Partial<Record<keyof Item, unknown>> {
  const match = chosen || SURE_GROUPS.has(group) ? film : null;
  const typed = readCaseText(text);
  const named = copyNamed(typed, match?.title);
  const format = copy.format ?? named.format;
  return {
    ...copy,
    title: match?.title ?? text,
    year: match?.year,
    tmdbId: match?.tmdbId,
    format: format && FORMAT_NAMES[format],
    edition: copy.edition ?? named.edition,
    condition: copy.condition && CONDITION_NAMES[copy.condition],
  };
}

export function keptListAsCsv(): string {
  const rows = store.get(listAtom).entries.map(valuesOf);
  const fields = Object.keys(ITEM_FIELDS) as (keyof Item)[];
  const filled = fields.filter((name) => rows.some((row) => row[name]));
  return [
    filled.map((name) => ITEM_FIELDS[name].heading),
    ...rows.map((row) => filled.map((name) => `${row[name] ?? ""}`)),
  ]
    .map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(","))
    .join("\n");
}

export const importKeptList: Start = async () => {
  const id = await uploadText(keptListAsCsv());
  const untickedLines = store
    .get(listAtom)
    .entries.flatMap(({ group, chosen }, at) =>
      SURE_GROUPS.has(group) && !chosen ? FIRST_LINE + at : [],
    );
  choose(id, { untickedLines });
  store.set(listAtom, { entries: [] });
  return `/import/${id}`;
};

export function useKeptListLength(): number {
  return useAtomValue(listAtom).entries.length;
}
