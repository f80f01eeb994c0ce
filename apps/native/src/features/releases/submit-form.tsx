import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FilmPicker } from "@/features/search/film-picker";
import { api, unwrap } from "@/lib/api/client";
import { today } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Segmented } from "@/ui/choice";
import { boundTo, Field } from "@/ui/field";
import { Labelled } from "@/ui/labelled";
import { FORMAT_OPTIONS } from "@/ui/option";
import { FailureNotice } from "@/ui/query-view";
import { FormScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { useUnsavedGuard } from "@/ui/unsaved-guard";
import type { FilmHit } from "@shelf/api/schemas/movies";
import type { NewRelease, Release } from "@shelf/api/schemas/releases";
import { readBarcode, showBarcode } from "@shelf/rules/barcode";
import { filmPackage } from "@shelf/rules/contents";
import { MAX_LENGTH } from "@shelf/rules/limits";
import type { Format } from "@shelf/rules/media";
import { plainText } from "@shelf/rules/reading";
import { editionYearProblem } from "@shelf/rules/trust";

/** The release as it now stands, and what this user said, which a rival's word may outweigh. */
export interface Submitted {
  release: Release;
  film: FilmHit;
  edition: string | null;
}

interface Values {
  barcode: string;
  film: FilmHit | null;
  format: Format | null;
  edition: string;
  editionYear: string;
}

function yearProblem({ editionYear, film }: Values): string | undefined {
  const typed = plainText(editionYear);
  if (typed === "") return undefined;
  if (!/^\d{4}$/.test(typed)) return "Use four digits, such as 2019";
  return editionYearProblem(Number(typed), film ? [film] : [], Number(today().slice(0, 4)));
}

function problemsOf({
  value,
}: {
  value: Values;
}): { fields: Partial<Record<keyof Values, string>> } | undefined {
  const barcode = readBarcode(value.barcode);
  const tooLong = value.edition.trim().length > MAX_LENGTH.edition;
  const fields = {
    barcode: barcode.value ? undefined : (barcode.problem ?? "Type the digits under the bars"),
    film: value.film ? undefined : "Search for the film and pick it",
    format: value.format ? undefined : "Choose a format",
    edition: tooLong ? `Use at most ${MAX_LENGTH.edition} characters` : undefined,
    editionYear: yearProblem(value),
  };
  return Object.values(fields).some(Boolean) ? { fields } : undefined;
}

export function SubmitForm({
  onSubmitted,
}: {
  onSubmitted: (submitted: Submitted) => void;
}): ReactNode {
  const { barcode = "" } = useLocalSearchParams<{ barcode?: string }>();
  const sending = useMutation({
    mutationFn: (body: NewRelease) => unwrap(api.POST("/releases", { body })),
  });
  const blank: Values = {
    barcode: showBarcode(barcode),
    film: null,
    format: null,
    edition: "",
    editionYear: "",
  };

  const form = useForm({
    defaultValues: blank,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: problemsOf },
    onSubmit({ value }) {
      const { film, format } = value;
      if (!film || !format) return;
      const edition = value.edition.trim() || null;
      const editionYear = Number(plainText(value.editionYear)) || null;
      sending.mutate(
        { barcode: value.barcode, tmdbId: film.tmdbId, format, edition, editionYear },
        { onSuccess: (release) => onSubmitted({ release, film, edition }) },
      );
    },
  });
  const leaveFreely = useUnsavedGuard(
    useStore(form.store, ({ isDefaultValue }) => !isDefaultValue),
  );

  function addByHand(): void {
    const { barcode: typed, format, edition } = form.state.values;
    leaveFreely();
    router.replace({
      pathname: "/item/new",
      params: { hand: "1", barcode: typed, format, edition },
    });
  }

  return (
    <FormScreen
      title="Submit release"
      footer={
        <>
          <FailureNotice error={sending.error} onRetry={form.handleSubmit} />
          <Button label="Submit" busy={sending.isPending} onPress={form.handleSubmit} />
        </>
      }
    >
      <Text tone="quiet">
        Say which film this barcode is, and it fills itself in for the next collector who scans it.
      </Text>
      <form.Field name="barcode">
        {(field) => <Field label="Barcode" mono inputMode="numeric" {...boundTo(field)} />}
      </form.Field>
      <form.Field name="film">
        {({ state, handleChange }) => (
          <FilmPicker
            label="Film"
            error={state.meta.errors[0]}
            value={state.value && filmPackage(state.value)}
            onChange={(pkg) => {
              const film = pkg?.contents[0];
              handleChange(
                film?.tmdbId ? { ...film, tmdbId: film.tmdbId, originalTitle: null } : null,
              );
            }}
          />
        )}
      </form.Field>
      <form.Field name="format">
        {({ state, handleChange }) => (
          <Labelled label="Format" error={state.meta.errors[0]}>
            <Segmented
              label="Format"
              options={FORMAT_OPTIONS}
              value={state.value}
              onChange={handleChange}
            />
          </Labelled>
        )}
      </form.Field>
      <View className="flex-row gap-3">
        <form.Field name="edition">
          {(field) => (
            <Field label="Edition" placeholder="Optional" className="flex-3" {...boundTo(field)} />
          )}
        </form.Field>
        <form.Field name="editionYear">
          {(field) => (
            <Field
              label="Edition year"
              placeholder="Optional"
              inputMode="numeric"
              className="flex-2"
              {...boundTo(field)}
            />
          )}
        </form.Field>
      </View>
      <Button
        small
        variant="plain"
        label="Not in the movie database? Add by hand"
        onPress={addByHand}
      />
    </FormScreen>
  );
}
