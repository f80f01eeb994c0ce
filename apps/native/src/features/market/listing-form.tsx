import { useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { failureCode } from "@/lib/api/failure";
import { failureMessage } from "@/lib/api/failure-messages";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Segmented } from "@/ui/choice";
import { CurrencyPicker } from "@/ui/currency-picker";
import { boundTo, Field } from "@/ui/field";
import { Labelled } from "@/ui/labelled";
import { MoneyField } from "@/ui/money-field";
import { Notice } from "@/ui/notice";
import type { Option } from "@/ui/option";
import { FailureNotice } from "@/ui/query-view";
import { FormScreen } from "@/ui/stack-screen";
import { useUnsavedGuard } from "@/ui/unsaved-guard";
import type { Listing } from "@shelf/api/schemas/listings";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { asksPrice, type ListingType, takesTrades } from "@shelf/rules/listing";
import type { SharedItem } from "@shelf/rules/shared-item";

import { ItemSummary } from "./item-summary";
import { cacheListing } from "./listing-cache";
import { listingSaver, PhotoFailure } from "./listing-saver";
import { priceProblem, termsOf, valuesOf } from "./listing-values";
import { PhotosField } from "./photos-field";

const TYPES: Option<ListingType>[] = [
  { value: "sale", label: "Sale" },
  { value: "trade", label: "Trade" },
  { value: "sale_or_trade", label: "Either" },
];

function SaveError({ error, isNew }: { error: unknown; isNew: boolean }): ReactNode {
  if (error instanceof PhotoFailure)
    return (
      <Notice
        tone="danger"
        message="The marked photo didn't upload"
        detail={failureMessage(error.cause)}
      />
    );
  if (isNew && failureCode(error) === "NOT_FOUND")
    return (
      <Notice
        tone="amber"
        message="The server doesn't have this item"
        detail="It hasn't synced yet, or was deleted on another device."
      />
    );
  return <FailureNotice error={error} />;
}

interface Props {
  /** The item to list, or the listing's own copy of it. */
  item: SharedItem & { id: string; currency: string };
  /** Given when editing. */
  listing?: Listing;
}

export function ListingForm({ item, listing }: Props): ReactNode {
  const [defaultValues] = useState(() => valuesOf(listing ?? { currency: item.currency }));
  const [saveListing] = useState(() =>
    listingSaver(
      listing
        ? {
            id: listing.id,
            opened: { terms: termsOf(defaultValues), photoUrls: listing.photoUrls },
          }
        : { itemId: item.id },
    ),
  );
  const save = useMutation({ mutationFn: saveListing, onSuccess: cacheListing });
  const form = useForm({
    defaultValues,
    onSubmit: ({ value }) =>
      save.mutate({ terms: termsOf(value), photos: value.photos }, { onSuccess: leave }),
  });
  const currency = useStore(form.store, (state) => state.values.currency);
  const type = useStore(form.store, (state) => state.values.type);
  const release = useUnsavedGuard(useStore(form.store, (state) => !state.isDefaultValue));

  function leave({ id }: Listing): void {
    release();
    showToast(listing ? "Listing saved" : `Listed ${item.title}`);
    if (listing) goBack(`/listing/${id}`);
    else router.replace(`/listing/${id}`);
  }

  const verb = listing ? "Save listing" : "Publish listing";
  return (
    <FormScreen
      title={listing ? "Edit listing" : "Create listing"}
      leave="close"
      fallback="/marketplace"
      footer={
        <>
          <SaveError error={save.error} isNew={!listing} />
          <Button
            label={save.isError ? "Try again" : verb}
            busy={save.isPending}
            onPress={() => void form.handleSubmit()}
          />
        </>
      }
    >
      <Card className="flex-row p-3">
        <ItemSummary item={item} />
      </Card>
      <Labelled label="Offer it for">
        <Segmented
          label="Offer it for"
          options={TYPES}
          value={type}
          onChange={(next) => form.setFieldValue("type", next)}
        />
      </Labelled>
      {asksPrice(type) && (
        <View className="flex-row gap-3">
          <form.Field name="price" validators={{ onSubmit: () => priceProblem(form.state.values) }}>
            {(field) => (
              <MoneyField
                label="Asking price"
                hint="Shelf handles no payments."
                className="flex-2"
                currency={currency}
                {...boundTo(field)}
                value={field.state.value}
                onChangeText={field.handleChange}
              />
            )}
          </form.Field>
          <CurrencyPicker
            className="flex-1"
            value={currency}
            onChange={(next) => {
              form.setFieldValue("currency", next);
              void form.validateField("price", "change");
            }}
          />
        </View>
      )}
      {takesTrades(type) && (
        <form.Field name="tradeWants">
          {(field) => (
            <Field
              multiline
              label="Trade wishes"
              placeholder="What you'd take for it"
              maxLength={MAX_LENGTH.tradeWants}
              {...boundTo(field)}
            />
          )}
        </form.Field>
      )}
      <form.Field name="description">
        {(field) => (
          <Field
            multiline
            label="Description"
            placeholder="Wear, extras, region, postage"
            maxLength={MAX_LENGTH.listingDescription}
            {...boundTo(field)}
          />
        )}
      </form.Field>
      <form.Field name="photos">
        {(field) => (
          <PhotosField
            photos={field.state.value}
            onChange={field.handleChange}
            failed={save.error instanceof PhotoFailure ? save.error.photo : undefined}
            disabled={save.isPending}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
