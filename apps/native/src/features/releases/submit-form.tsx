import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PackagePicker } from "@/features/search/package-picker";
import { api, unwrap } from "@/lib/api/client";
import { refreshAfter } from "@/lib/queries";
import { Button } from "@/ui/button";
import { Segmented } from "@/ui/choice";
import { boundTo, Field } from "@/ui/field";
import { Labelled } from "@/ui/labelled";
import { FORMAT_OPTIONS } from "@/ui/option";
import { FailureNotice } from "@/ui/query-view";
import { FormScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { useUnsavedGuard } from "@/ui/unsaved-guard";
import type { NewRelease, Release } from "@shelf/api/schemas/releases";
import { showBarcode } from "@shelf/rules/barcode";
import { pickPackage } from "@shelf/rules/contents";
import { plainText } from "@shelf/rules/reading";

import type { OwnClaim } from "./item-form-link";
import { BLANK_VALUES, problemsOf, takesTitle } from "./submit-values";

/** The release may name other contents than the claim, if more people chose those. */
export interface Submitted {
  release: Release;
  claim: OwnClaim;
}

export function SubmitForm({
  onSubmitted,
}: {
  onSubmitted: (submitted: Submitted) => void;
}): ReactNode {
  const { barcode = "" } = useLocalSearchParams<{ barcode?: string }>();
  const sending = useMutation({
    mutationFn: (body: NewRelease) => unwrap(api.POST("/releases", { body })),
    onSettled: () => void refreshAfter("claim"),
  });

  const form = useForm({
    defaultValues: { ...BLANK_VALUES, barcode: showBarcode(barcode) },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: problemsOf },
    onSubmit({ value }) {
      if (!value.pkg || !value.format) return;
      const claim = {
        ...pickPackage(value.pkg),
        title: (takesTitle(value) && value.title.trim()) || value.pkg.title,
        edition: value.edition.trim(),
        region: value.region.trim(),
      };
      const editionYear = Number(plainText(value.editionYear)) || null;
      sending.mutate(
        { ...claim, barcode: value.barcode, format: value.format, editionYear },
        { onSuccess: (release) => onSubmitted({ release, claim }) },
      );
    },
  });
  const allowLeaving = useUnsavedGuard(
    useStore(form.store, ({ isDefaultValue }) => !isDefaultValue),
  );
  const usualTitle = useStore(form.store, ({ values }) =>
    takesTitle(values) ? values.pkg?.title : undefined,
  );

  function addByHand(): void {
    const { barcode: typed, format, edition, region } = form.state.values;
    allowLeaving();
    router.replace({
      pathname: "/item/new",
      params: { hand: "1", barcode: typed, format, edition, region },
    });
  }

  return (
    <FormScreen
      title="Submit release"
      footer={
        <>
          <FailureNotice error={sending.error} />
          <Button label="Submit" busy={sending.isPending} onPress={form.handleSubmit} />
        </>
      }
    >
      <Text tone="quiet">
        Say what this barcode is, and it fills itself in for the next collector who scans it.
      </Text>
      <form.Field name="barcode">
        {(field) => <Field label="Barcode" mono inputMode="numeric" {...boundTo(field)} />}
      </form.Field>
      <form.Field name="pkg">
        {({ state, handleChange }) => (
          <PackagePicker
            label="In the case"
            value={state.value}
            error={state.meta.errors[0]}
            onChange={handleChange}
          />
        )}
      </form.Field>
      {usualTitle !== undefined && (
        <form.Field name="title">
          {(field) => (
            <Field label="Title on the case" placeholder={usualTitle} {...boundTo(field)} />
          )}
        </form.Field>
      )}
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
      <form.Field name="region">
        {(field) => <Field label="Region" placeholder="Optional" {...boundTo(field)} />}
      </form.Field>
      <Button
        small
        variant="plain"
        label="Not in the movie database? Add by hand"
        onPress={addByHand}
      />
    </FormScreen>
  );
}
