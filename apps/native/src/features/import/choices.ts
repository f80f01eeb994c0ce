// The server keeps an import's rows. The device keeps only what their owner has decided about them.
import { useAtomValue } from "jotai";

import { preferenceList } from "@/lib/preference";
import { store } from "@/lib/store";
import type { Package } from "@shelf/rules/contents";
import {
  arrayOf,
  isBoolean,
  isNumber,
  isString,
  nullable,
  objectOf,
  recordOf,
} from "@shelf/rules/guards";
import { isPackage } from "@shelf/rules/row-guards";

export interface Choices {
  /** The import's. */
  id: string;
  /** By row id. Null keeps the row as typed. */
  picks: Record<string, Package | null>;
  restAsTyped: boolean;
  /** By row id, where the owner has ticked or unticked that one row. */
  ticks: Record<string, boolean>;
  /** Lines of the file that start unticked. */
  untickedLines: number[];
  addsOwned: boolean;
  /** Of a file that was imported before. */
  addsMissing: boolean;
  /** The ids of the rows picked for a free shelf's last places. */
  pickedToFit: string[] | null;
  isAdded: boolean;
}

const NO_CHOICES: Choices = {
  id: "",
  picks: {},
  restAsTyped: false,
  ticks: {},
  untickedLines: [],
  addsOwned: false,
  addsMissing: false,
  pickedToFit: null,
  isAdded: false,
};

const stored = preferenceList(
  "import.choices.v1",
  objectOf<Choices>({
    id: isString,
    picks: recordOf(nullable(isPackage)),
    restAsTyped: isBoolean,
    ticks: recordOf(isBoolean),
    untickedLines: arrayOf(isNumber),
    addsOwned: isBoolean,
    addsMissing: isBoolean,
    pickedToFit: nullable(arrayOf(isString)),
    isAdded: isBoolean,
  }),
);

function choicesFor(importId: string, all: Choices[]): Choices {
  return all.find(({ id }) => id === importId) ?? NO_CHOICES;
}

export function useChoices(importId: string): Choices {
  return choicesFor(importId, useAtomValue(stored.atom));
}

/** Picks and ticks join those already made. */
export function choose(importId: string, { picks, ticks, ...rest }: Partial<Choices>): void {
  const before = choicesFor(importId, store.get(stored.atom));
  stored.save({
    ...before,
    ...rest,
    id: importId,
    picks: { ...before.picks, ...picks },
    ticks: { ...before.ticks, ...ticks },
  });
}

export const forgetChoices = stored.remove;
