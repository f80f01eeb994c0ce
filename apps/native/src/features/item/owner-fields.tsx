import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { useIsWaiting } from "@/lib/collection/hooks";
import { useConnection } from "@/lib/connection";
import { deviceLocale, money, price } from "@/lib/locale";
import { Badge } from "@/ui/badge";
import { Card } from "@/ui/card";
import { Pills } from "@/ui/pills";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { showBarcode } from "@shelf/rules/barcode";
import { localDay, showDay } from "@shelf/rules/day";
import type { Item } from "@shelf/rules/item";
import { CONDITION_NAMES } from "@shelf/rules/media";
import { toHundredths } from "@shelf/rules/money";

import { FIELD_LABELS, type FieldName } from "./form-values";

interface AmountProps {
  label: string;
  amount: string | null;
  currency: string;
  children?: ReactNode;
}

function Amount({ label, amount, currency, children }: AmountProps): ReactNode {
  const shown = amount === null ? "Not set" : price(amount, currency);
  return (
    <Card accessible className="flex-1 gap-1">
      <Text variant="overline">{label}</Text>
      <Text variant={shown.length > 10 ? "row" : "title"} tone={amount === null ? "quiet" : "ink"}>
        {shown}
      </Text>
      {children}
    </Card>
  );
}

function Gain({ item: { purchasePrice, estimatedValue, currency } }: { item: Item }): ReactNode {
  if (purchasePrice === null || estimatedValue === null) return null;
  const gain = toHundredths(estimatedValue) - toHundredths(purchasePrice);
  if (gain === 0) return null;
  return (
    <Text variant="caption" tone={gain > 0 ? "good" : "danger"}>
      {gain > 0 ? "Up" : "Down"} {money(Math.abs(gain), currency)}
    </Text>
  );
}

/** The fields that the top of the screen and the two amounts show. */
type ShownAbove =
  | "title"
  | "year"
  | "format"
  | "extraFormats"
  | "purchasePrice"
  | "estimatedValue"
  | "currency";

function textRow(label: string, value: string | null): ReactNode {
  return value !== null && <Row label={label} value={value} />;
}

function Block({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5 px-4 py-3.5">
      <Text variant="overline">{label}</Text>
      {children}
    </View>
  );
}

/** A row for each other field, or false where the field is blank. */
function fieldRows(item: Item): Record<Exclude<FieldName, ShownAbove> | "createdAt", ReactNode> {
  const { purchaseDate, barcode, tags, notes } = item;
  return {
    lentTo: textRow(FIELD_LABELS.lentTo, item.lentTo),
    location: textRow(FIELD_LABELS.location, item.location),
    condition: textRow(FIELD_LABELS.condition, CONDITION_NAMES[item.condition]),
    edition: textRow(FIELD_LABELS.edition, item.edition),
    region: textRow(FIELD_LABELS.region, item.region),
    watched: item.watched && textRow(FIELD_LABELS.watched, "Yes"),
    purchaseDate: textRow("Bought", purchaseDate && showDay(purchaseDate, deviceLocale)),
    store: textRow(FIELD_LABELS.store, item.store),
    createdAt: textRow("Added", showDay(localDay(new Date(item.createdAt)), deviceLocale)),
    barcode: barcode !== null && (
      <Row
        label={FIELD_LABELS.barcode}
        value={
          <Text selectable variant="mono" tone="quiet">
            {showBarcode(barcode)}
          </Text>
        }
      />
    ),
    tags: tags.length > 0 && (
      <Block label={FIELD_LABELS.tags}>
        <Pills labels={tags} />
      </Block>
    ),
    notes: notes !== "" && (
      <Block label={FIELD_LABELS.notes}>
        <Text selectable className="text-[15px]/5.5">
          {notes}
        </Text>
      </Block>
    ),
  };
}

/** What the owner recorded of this copy. */
export function OwnerFields({ item }: { item: Item }): ReactNode {
  const waiting = useIsWaiting(item.id);
  const cutOff = useConnection() !== "online";
  const { currency } = item;
  const valued = item.purchasePrice !== null || item.estimatedValue !== null;

  return (
    <Section
      title="Your copy"
      trailing={waiting && cutOff && <Badge tone="info" label="Waiting to sync" />}
    >
      {valued && (
        <View className="flex-row gap-3">
          <Amount label="Paid" amount={item.purchasePrice} currency={currency} />
          <Amount label="Worth" amount={item.estimatedValue} currency={currency}>
            <Gain item={item} />
          </Amount>
        </View>
      )}
      <RowGroup>
        {!valued && (
          <Row
            label="Price and value"
            value="Not set"
            onPress={() => router.push(`/item/${item.id}/edit`)}
          />
        )}
        {Object.entries(fieldRows(item)).map(
          ([name, row]) => row && <Fragment key={name}>{row}</Fragment>,
        )}
      </RowGroup>
    </Section>
  );
}
