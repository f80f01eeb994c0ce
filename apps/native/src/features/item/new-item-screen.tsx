import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";

import { useFilm } from "@/features/film/catalogue-queries";
import { type FormRequest, newlyPrefilled } from "@/features/film/item-form-href";
import { useKnownPackage } from "@/features/film/known-package";
import { useCollectionReady, useWish } from "@/lib/collection/hooks";
import { Button } from "@/ui/button";
import { QueryView } from "@/ui/query-view";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import {
  filmPackage,
  handPackage,
  type Package,
  pickPackage,
  workKey,
} from "@shelf/rules/contents";
import type { Wish } from "@shelf/rules/item";
import { FORMATS } from "@shelf/rules/media";

import { lastCopyAtom } from "./adding-as";
import { type FormDraft, useDraftFor } from "./form-drafts";
import { formValuesOf, withFields } from "./form-values";
import { NEW_ITEM_TITLE, NewItemForm } from "./new-item-form";
import { useOpenedDraft } from "./use-opened-draft";

interface OpenedProps {
  request: FormRequest;
  pkg: Package;
  wish: Wish | undefined;
  kept: FormDraft | undefined;
}

function OpenedForm({ request, pkg, wish, kept }: OpenedProps): ReactNode {
  const last = useAtomValue(lastCopyAtom);
  const values = formValuesOf({
    ...last,
    ...pkg,
    format:
      FORMATS.find((format) => format === request.format) ?? wish?.preferredFormat ?? last.format,
    extraFormats: FORMATS.filter((format) => request.extraFormats?.split(",").includes(format)),
    edition: request.edition,
    region: request.region,
    barcode: request.barcode,
    notes: wish?.note,
  });
  const opened = useOpenedDraft(
    { request, pkg, values },
    kept && {
      ...kept,
      request,
      values: withFields(kept.values, values, newlyPrefilled(request, kept.request)),
    },
  );
  return <NewItemForm key={opened.draft.id} opened={opened} />;
}

export function NewItemScreen(): ReactNode {
  const request = useLocalSearchParams<FormRequest>();
  const ready = useCollectionReady();
  const wish = useWish(request.wish);
  const tmdbId = Number(request.tmdbId) || null;
  const kept = useDraftFor(request);
  const details = useFilm(tmdbId);
  const known = useKnownPackage(request.contents ?? workKey({ kind: "film", tmdbId }));

  // Whatever the device already knows will do, so the form opens offline too.
  const found = kept?.pkg ?? wish ?? known ?? (details.data && filmPackage(details.data));
  const byHand = !tmdbId && !request.contents && (ready || request.wish === undefined);
  const [pkg, setPkg] = useState<Package>();
  if (pkg) return <OpenedForm request={request} pkg={pkg} wish={wish} kept={kept} />;
  if (found) setPkg(pickPackage(found));
  else if (byHand) setPkg(handPackage(request.title ?? "", Number(request.year) || null));
  else if (request.contents) {
    // An address from another device names works that this one must find again.
    return <Redirect href={request.barcode ? `/scan?barcode=${request.barcode}` : "/add"} />;
  }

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
