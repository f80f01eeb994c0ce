import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";

import { cardOf, useCopiesByFilm, useWishedFilms } from "@/features/film/ownership";
import { rememberedFilm, useFilm } from "@/features/film/use-film";
import { newRowId } from "@/lib/collection/actions";
import { useCollectionReady, useWish } from "@/lib/collection/hooks";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { QueryView } from "@/ui/query-view";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import type { FilmCard, Wish } from "@shelf/rules/item";
import { FORMATS } from "@shelf/rules/media";

import { lastCopyAtom } from "./adding-as";
import {
  asksTheSame,
  deleteDraft,
  type FormDraft,
  type FormRequest,
  useFormDrafts,
} from "./form-drafts";
import { formValuesOf } from "./form-values";
import { NEW_ITEM_TITLE, NewItemForm } from "./new-item-form";

interface OpenedProps {
  request: FormRequest;
  film: FilmCard | null;
  wish: Wish | undefined;
  kept: FormDraft | undefined;
}

/** Settles once what the form starts with, so that nothing that loads later changes a field. */
function OpenedForm({ request, film, wish, kept }: OpenedProps): ReactNode {
  const last = useAtomValue(lastCopyAtom);

  function blank(): FormDraft {
    const values = formValuesOf({
      ...last,
      format:
        FORMATS.find((format) => format === request.format) ?? wish?.preferredFormat ?? last.format,
      title: request.title,
      year: Number(request.year) || null,
      edition: request.edition,
      barcode: request.barcode,
      notes: wish?.note,
    });
    return { id: newRowId(), request, film: film && cardOf(film), values, metLimit: false };
  }

  const [opened, setOpened] = useState(() => ({ draft: kept ?? blank(), restored: Boolean(kept) }));

  async function startOver(): Promise<void> {
    const question = { title: "Discard this draft?", confirmLabel: "Discard", destructive: true };
    if (!(await askToConfirm(question))) return;
    deleteDraft(opened.draft.id);
    setOpened({ draft: blank(), restored: false });
  }

  return <NewItemForm key={opened.draft.id} {...opened} onStartOver={startOver} />;
}

export function NewItemScreen(): ReactNode {
  const request = useLocalSearchParams<FormRequest>();
  const ready = useCollectionReady();
  const wish = useWish(request.wish);
  const tmdbId = Number(request.tmdbId) || wish?.tmdbId || 0;
  const kept = useFormDrafts().find((draft) => asksTheSame(draft.request, request));
  const details = useFilm(tmdbId);
  const owned = useCopiesByFilm().get(tmdbId)?.[0];
  const wished = useWishedFilms().get(tmdbId);

  // Whatever the device already knows of the film will do, so the form opens offline too.
  const known = kept?.film ?? rememberedFilm(tmdbId) ?? wished ?? owned ?? details.data;
  const byHand = tmdbId === 0 && (ready || request.wish === undefined);
  const [film, setFilm] = useState<FilmCard | null>();
  if (film === undefined && (known || byHand)) setFilm(known ?? null);

  if (film !== undefined)
    return <OpenedForm request={request} film={film} wish={wish} kept={kept} />;

  const { format, edition, barcode } = request;
  return (
    <StackScreen
      title={NEW_ITEM_TITLE}
      footer={
        details.isError && (
          <Button
            variant="secondary"
            label="Add by hand"
            onPress={() =>
              router.replace({
                pathname: "/item/new",
                params: { hand: "1", format, edition, barcode },
              })
            }
          />
        )
      }
    >
      <QueryView query={details} skeleton={<RowsSkeleton rows={1} />}>
        {() => null}
      </QueryView>
    </StackScreen>
  );
}
