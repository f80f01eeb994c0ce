import { useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { failureCode } from "@/lib/api/failure";
import { failureMessage } from "@/lib/api/failure-messages";
import { deviceLocale, typedAmount } from "@/lib/locale";
import { goBack } from "@/lib/navigation";
import { newId } from "@/lib/new-id";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Segmented } from "@/ui/choice";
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
import { askingPriceProblem, asksPrice, type ListingType, takesTrades } from "@shelf/rules/listing";
import { editableAmount } from "@shelf/rules/money";
import type { SharedItem } from "@shelf/rules/shared-item";

import { ItemSummary } from "./item-summary";
import { PhotosField } from "./photos-field";
import { type DraftPhoto, type ListingDraft, PhotoFailure, saveListing } from "./save-listing";

const TYPES: Option<ListingType>[] = [
  { value: "sale", label: "Sale" },
  { value: "trade", label: "Trade" },
  { value: "sale_or_trade", label: "Either" },
];

interface Typed {
  type: ListingType;
  price: string;
  tradeWants: string;
  description: string;
  photos: DraftPhoto[];
}

function typedFrom(listing: Listing | undefined): Typed {
  return {
    type: listing?.type ?? "sale",
    price: editableAmount(listing?.price ?? null, deviceLocale),
    tradeWants: listing?.tradeWants ?? "",
    description: listing?.description ?? "",
    photos: listing?.photoUrls.map((url) => ({ key: url, uri: url })) ?? [],
  };
}

function priceProblem(type: ListingType, typed: string, currency: string): string | undefined {
  const { value, problem } = typedAmount(typed, currency);
  return asksPrice(type) ? (problem ?? askingPriceProblem(type, value)) : undefined;
}

function SaveError({ error, isNew }: { error: unknown; isNew: boolean }): ReactNode {
  if (error instanceof PhotoFailure)
    return (
      <Notice
        tone="danger"
        message="The listing is saved, but the marked photo didn't upload"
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
  const [id] = useState(() => listing?.id ?? newId());
  const [defaultValues] = useState(() => typedFrom(listing));
  const [isRetry, setIsRetry] = useState(false);
  const save = useMutation({
    mutationFn: (draft: ListingDraft) => saveListing(draft, isRetry),
    onError: () => setIsRetry(true),
  });
  const form = useForm({
    defaultValues,
    onSubmit({ value: { photos, price, ...words } }) {
      const terms = { ...words, price: typedAmount(price, item.currency).value };
      save.mutate(
        { id, itemId: listing ? undefined : item.id, terms, photos },
        { onSuccess: leave },
      );
    },
  });
  const type = useStore(form.store, (state) => state.values.type);
  const release = useUnsavedGuard(useStore(form.store, (state) => !state.isDefaultValue));

  function leave(): void {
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
        <form.Field
          name="price"
          validators={{ onSubmit: ({ value }) => priceProblem(type, value, item.currency) }}
        >
          {(field) => (
            <MoneyField
              label="Asking price"
              hint="Shelf handles no payments: you and the buyer arrange that."
              currency={item.currency}
              {...boundTo(field)}
              value={field.state.value}
              onChangeText={field.handleChange}
            />
          )}
        </form.Field>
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
