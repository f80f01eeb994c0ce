import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router, useFocusEffect } from "expo-router";
import { useAtom } from "jotai";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { type TextInput, useWindowDimensions, View } from "react-native";

import { titleWithYear } from "@/features/film/film-words";
import { rememberFilm } from "@/features/film/use-film";
import { resetAddVisit, typedAtom } from "@/features/item/add-visit";
import { AddingAsChip } from "@/features/item/adding-as";
import type { FormRequest } from "@/features/item/form-drafts";
import { useFilmSearch } from "@/features/search/use-film-search";
import { numeral } from "@/lib/locale";
import { store } from "@/lib/store";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Text } from "@/ui/text";
import type { FilmHit } from "@shelf/api/schemas/movies";
import { looksLikeBarcode } from "@shelf/rules/barcode";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import type { Format } from "@shelf/rules/media";

import { BeforeTyping } from "./before-typing";
import { SearchFrame } from "./search-frame";
import { lookUpBarcode, TypedBarcode } from "./typed-barcode";
import { undoAdd, useAdded, useQuickAdd } from "./use-quick-add";

/** A screen this wide holds the whole chip beside the count and Undo. */
const ROOMY_BAR = 380;

function QuickAddBar({ typedFormat }: { typedFormat: Format | null }): ReactNode {
  const added = useAdded();
  const [latest] = added;
  const { width, fontScale } = useWindowDimensions();
  const crowded = latest !== undefined && width < ROOMY_BAR * fontScale;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 items-start">
        <AddingAsChip typedFormat={typedFormat} brief={crowded} />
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
function openForm(request: FormRequest, filmTitle: string): void {
  const { format, edition } = copyNamed(readCaseText(store.get(typedAtom)), filmTitle);
  const params = { ...request, ...(format && { format }), ...(edition && { edition }) };
  router.push({ pathname: "/item/new", params });
}

function pick(film: FilmHit): void {
  rememberFilm(film);
  openForm({ tmdbId: `${film.tmdbId}` }, film.title);
}

function addByHand(): void {
  const { title, year } = readCaseText(store.get(typedAtom));
  openForm({ hand: "1", title, ...(year && { year: `${year}` }) }, title);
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
        <QuickAddBar typedFormat={copyNamed(readCaseText(typed), search.films[0]?.title).format} />
      }
      onPick={pick}
      onByHand={addByHand}
      renderAction={(film) => (
        <IconButton
          icon={IconPlus}
          variant="raised"
          tone="amber"
          label={`Add ${titleWithYear(film)}`}
          onPress={() => {
            input.current?.focus();
            void quickAdd(film);
          }}
        />
      )}
    >
      {isBarcode ? <TypedBarcode typed={typed} /> : <BeforeTyping onType={setTyped} />}
    </SearchFrame>
  );
}
