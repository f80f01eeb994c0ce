import { useMemo } from "react";

import { useItems, useUnsaved, useWishes } from "@/lib/collection/hooks";
import type { ImportCard, ImportRow } from "@shelf/api/schemas/imports";

import { type Choices, useChoices } from "../choices";
import { useImportedBy } from "../imported";
import type { LoadedImport } from "../use-import";
import { alreadyOwned } from "./already-owned";
import { isMatched } from "./drafts";

/** In the order of review. A row with unread cells is also in one of the others. */
export const GROUPS = ["unsure", "owned", "unread", "unmatched", "sure"] as const;
export type Group = (typeof GROUPS)[number];

export interface Review {
  importId: string;
  /** The rows are the owner's own, left as typed, so a match is an edit. */
  isRematch: boolean;
  choices: Choices;
  groups: Record<Group, ImportRow[]>;
  /** An import of the same file, of which something is still here. */
  earlier: ImportCard | undefined;
  isTicked: (row: ImportRow) => boolean;
  /** The ticked rows, in the file's order. */
  items: ImportRow[];
  wishes: ImportRow[];
}

function grouped(rows: ImportRow[], owned: Set<ImportRow>): Review["groups"] {
  const groups: Review["groups"] = { unsure: [], owned: [], unread: [], unmatched: [], sure: [] };
  for (const row of rows) {
    groups[owned.has(row) ? "owned" : row.verdict].push(row);
    if (row.unread.length > 0 && !owned.has(row)) groups.unread.push(row);
  }
  return groups;
}

function useOwnedRows({ rows, source }: LoadedImport): Set<ImportRow> {
  const [items, wishes, unsaved] = [useItems(), useWishes(), useUnsaved()];
  return useMemo(() => {
    if (source === "unmatched") return new Set();
    return alreadyOwned(rows, [
      ...items.map((row) => ({ list: "items" as const, row })),
      ...wishes.map((row) => ({ list: "wishes" as const, row })),
      ...unsaved.filter(({ action }) => action === "add"),
    ]);
  }, [rows, source, items, wishes, unsaved]);
}

export function useReview(file: LoadedImport): Review {
  const choices = useChoices(file.id);
  const owned = useOwnedRows(file);
  const groups = useMemo(() => grouped(file.rows, owned), [file.rows, owned]);
  const importedBy = useImportedBy();
  const earlier = file.sameFile.find(({ id }) => importedBy(id).count > 0);
  const isRematch = file.source === "unmatched";

  function isTicked(row: ImportRow): boolean {
    if (isRematch && !isMatched(row, choices.picks[row.id])) return false;
    const ifNew = earlier ? choices.addsMissing : !choices.untickedLines.includes(row.line);
    return choices.ticks[row.id] ?? (owned.has(row) ? choices.addsOwned : ifNew);
  }

  const ticked = file.rows.filter(isTicked);
  return {
    importId: file.id,
    isRematch,
    choices,
    groups,
    earlier,
    isTicked,
    items: ticked.filter(({ list }) => list === "items"),
    wishes: ticked.filter(({ list }) => list === "wishes"),
  };
}
