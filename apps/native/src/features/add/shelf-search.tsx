import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router, useFocusEffect } from "expo-router";
import { useAtom } from "jotai";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { type TextInput, useWindowDimensions, View } from "react-native";

import { titleWithYear } from "@/features/film/film-words";
import { itemFormHref } from "@/features/film/item-form-href";
import { resetAddVisit, typedAtom } from "@/features/item/add-visit";
import { AddingAsChip } from "@/features/item/adding-as";
import { useFilmSearch } from "@/features/search/use-film-search";
import { numeral } from "@/lib/locale";
import { store } from "@/lib/store";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Text } from "@/ui/text";
import { looksLikeBarcode } from "@shelf/rules/barcode";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import { handPackage, type Package } from "@shelf/rules/contents";
import type { Format } from "@shelf/rules/media";

import { BeforeTyping } from "./before-typing";
import { SearchFrame } from "./search-frame";
import { lookUpBarcode, TypedBarcode } from "./typed-barcode";
import { undoAdd, useAdded, useQuickAdd } from "./use-quick-add";

/** A screen this wide holds the whole chip beside the count and Undo. */
const MIN_FULL_BAR_WIDTH = 380;

function QuickAddBar({ typedFormat }: { typedFormat: Format | null }): ReactNode {
  const added = useAdded();
  const [latest] = added;
  const { width, fontScale } = useWindowDimensions();
  const narrow = latest !== undefined && width < MIN_FULL_BAR_WIDTH * fontScale;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 items-start">
        <AddingAsChip typedFormat={typedFormat} brief={narrow} />
      </View>
      {latest && (
        <Text variant="label" tone="good">
          {numeral(added.length)} added
        </Text>
      )}
      {latest?.before && (
        <Button
          small
          variant="plain"
          label="Undo"
          aria-label={`Undo adding ${latest.item.title}`}
          className="-mr-1 px-1"
          onPress={() => undoAdd(latest)}
        />
      )}
    </View>
  );
}

/** Opens the form with the format and edition that were typed beside the title. */
function openForm(pkg: Package): void {
  const { format, edition } = copyNamed(readCaseText(store.get(typedAtom)), pkg.title);
  router.push(itemFormHref(pkg, { format, edition }));
}

function addByHand(): void {
  const { title, year } = readCaseText(store.get(typedAtom));
  openForm(handPackage(title, year));
}

export function ShelfSearch(): ReactNode {
  const [typed, setTyped] = useAtom(typedAtom);
  const isBarcode = looksLikeBarcode(typed);
  const search = useFilmSearch(isBarcode ? "" : typed);
  const quickAdd = useQuickAdd();
  const input = useRef<TextInput>(null);

  useEffect(() => resetAddVisit, []);
  useFocusEffect(
    useCallback(() => {
      if (store.get(typedAtom) === "") input.current?.focus();
    }, []),
  );

  return (
    <SearchFrame
      title="Add a film"
      typed={typed}
      onType={setTyped}
      onEnter={isBarcode ? () => lookUpBarcode(typed) : undefined}
      input={input}
      search={search}
      bar={
        <QuickAddBar
          typedFormat={copyNamed(readCaseText(typed), search.results[0]?.pkg.title).format}
        />
      }
      onPick={openForm}
      onByHand={addByHand}
      renderAction={(pkg) => (
        <IconButton
          icon={IconPlus}
          variant="raised"
          tone="amber"
          label={`Add ${titleWithYear(pkg)}`}
          onPress={() => {
            input.current?.focus();
            quickAdd(pkg);
          }}
        />
      )}
    >
      {isBarcode ? <TypedBarcode typed={typed} /> : <BeforeTyping onType={setTyped} />}
    </SearchFrame>
  );
}
