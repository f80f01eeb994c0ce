import { router, useFocusEffect } from "expo-router";
import { useAtom, useAtomValue } from "jotai";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
import type { TextInput } from "react-native";

import { itemFormHref } from "@/features/film/item-form-href";
import { openPerson, openSeries } from "@/features/film/links";
import { addedAtom, countAdded, resetAddVisit, typedAtom } from "@/features/item/add-visit";
import { store } from "@/lib/store";
import { looksLikeBarcode } from "@shelf/rules/barcode";
import { type CopyNamed, copyNamed, readCaseText } from "@shelf/rules/case-text";
import { handPackage, type Package, type Work } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";

import { BeforeTyping } from "./before-typing";
import { QuickAddBar } from "./quick-add-bar";
import { QuickAddRow } from "./quick-add-row";
import { saveRecentSearch } from "./recent-searches";
import { SearchFrame } from "./search-frame";
import { lookUpBarcode, TypedBarcode } from "./typed-barcode";
import { type Undo, useQuickAdd } from "./use-quick-add";

/** The format and edition that were typed beside a title. */
function typedCopy({ title }: Pick<Package, "title">): CopyNamed {
  return copyNamed(readCaseText(store.get(typedAtom)), title);
}

function openForm(pkg: Package): void {
  router.push(itemFormHref(pkg, typedCopy(pkg)));
}

/** A series with no season named holds them all, which is no reason to tick them all. */
function openSeasons(series: Work): void {
  const named = readCaseText(store.get(typedAtom));
  const seasons = named.seasons || named.parts ? series.seasons : [];
  openSeries(series, { ...typedCopy(series), seasons });
}

function addByHand(): void {
  const typed = store.get(typedAtom).trim();
  if (looksLikeBarcode(typed)) router.push(itemFormHref(handPackage("", null), { barcode: typed }));
  else
    router.push(
      itemFormHref(handPackage(typed, null), { format: typedCopy({ title: "" }).format }),
    );
}

/** Empties the box for the next case. Undo puts back the search that found this one. */
function readyForNext([item]: Item[], undoAdd?: Undo): void {
  if (!item) return;
  const typed = store.get(typedAtom).trim();
  const undo = async (): Promise<void> => {
    if (await undoAdd?.()) store.set(typedAtom, typed);
  };
  countAdded({ item, undo: undoAdd && undo }, { readyForNext: true });
  saveRecentSearch(typed);
}

export function ShelfSearch({ query }: { query: string }): ReactNode {
  const [typed, setTyped] = useAtom(typedAtom);
  const isBarcode = looksLikeBarcode(typed);
  const quickAdd = useQuickAdd(readyForNext);
  const added = useAtomValue(addedAtom);
  const input = useRef<TextInput>(null);

  useEffect(() => resetAddVisit, []);
  useEffect(() => setTyped(query), [query, setTyped]);
  useFocusEffect(
    useCallback(() => {
      if (store.get(typedAtom) === "") input.current?.focus();
    }, []),
  );

  function add(pkg: Package): void {
    input.current?.focus();
    quickAdd([pkg], typedCopy(pkg));
  }

  return (
    <SearchFrame
      title="Add an item"
      typed={typed}
      onType={setTyped}
      onEnter={isBarcode ? () => lookUpBarcode(typed) : undefined}
      input={input}
      renderBar={(best) => (
        <QuickAddBar
          added={added}
          typedFormat={copyNamed(readCaseText(typed), best?.title).format}
        />
      )}
      renderPackage={(row) => (
        <QuickAddRow
          {...row}
          typedFormat={() => typedCopy(row.pkg).format}
          onAdd={() => add(row.pkg)}
        />
      )}
      onPick={openForm}
      onPickSeries={openSeasons}
      onPickPerson={openPerson}
      onByHand={addByHand}
    >
      {isBarcode ? <TypedBarcode typed={typed} /> : <BeforeTyping onType={setTyped} />}
    </SearchFrame>
  );
}
