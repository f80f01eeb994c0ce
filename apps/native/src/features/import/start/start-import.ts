import { useMutation } from "@tanstack/react-query";
import { type Href, router } from "expo-router";

import { api, unwrap } from "@/lib/api/client";
import { ApiFailure } from "@/lib/api/failure";
import { asForm } from "@/lib/api/form";
import { requestSync } from "@/lib/collection/actions";
import { deviceLocale, regionCurrency } from "@/lib/locale";
import { IMPORT_LIMITS, MAX_LENGTH } from "@shelf/rules/limits";
import { readable } from "@shelf/rules/readable";

/** Starts an import and gives its screen, or nothing if its owner backed out. */
export type Start = () => Promise<Href | undefined>;

/** Android adds its owner's regional preferences, as in "en-GB-u-fw-mon". */
const locale = deviceLocale.replace(/-u-.*/, "");

/** Gives the import's id once the server has read the file. */
export async function upload(file: Blob, name: string): Promise<string> {
  if (file.size > IMPORT_LIMITS.bytes) throw new ApiFailure("FILE_TOO_LARGE");
  const form = asForm({
    file,
    name: readable(name, MAX_LENGTH.title),
    locale,
    currency: regionCurrency,
  });
  return (await unwrap(api.POST("/imports", form))).id;
}

export function uploadText(text: string): Promise<string> {
  // The byte-order mark leaves no doubt of the encoding, however short the text.
  return upload(new Blob([`\uFEFF${text}`], { type: "text/plain" }), "Pasted list");
}

/** Matches what was left as typed: all of it, or what one import brought. */
export async function matchAgain(importId?: string): Promise<Href> {
  await requestSync();
  const { id } = await unwrap(api.POST("/imports/unmatched", { body: { importId, locale } }));
  return `/import/${id}/review`;
}

export interface Starting {
  start: (how: Start) => void;
  isBusy: boolean;
  error: unknown;
}

export function useStartImport(navigation: "push" | "replace" = "push"): Starting {
  const { mutate, isPending, error } = useMutation({ mutationFn: (how: Start) => how() });
  const start = (how: Start): void => {
    if (!isPending) mutate(how, { onSuccess: (href) => href && router[navigation](href) });
  };
  return { start, isBusy: isPending, error };
}
