import type { ReactNode } from "react";
import { View } from "react-native";

import { FAILURE_MESSAGES } from "@/lib/api/failure-messages";
import type { Unsaved } from "@/lib/collection/engine/view";
import { price } from "@/lib/locale";
import { FormatBadge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Cover } from "@/ui/cover";
import { Text } from "@/ui/text";
import { CONDITION_NAMES } from "@shelf/rules/media";

const WHAT = {
  items: { add: "New item", edit: "Edited item", remove: "Deleted item" },
  wishes: { add: "New wish", edit: "Edited wish", remove: "Removed wish" },
};

function reasonMessage({ code, detail }: Unsaved["parked"]): string {
  if (code === "LOST_IN_RESTORE") return "The server went back to an older backup.";
  if (code === "PROXY_REFUSED") return "A proxy or firewall in front of the server refused this.";
  if (code === "ALREADY_DELETED") return "Deleted on another device. Retry adds it again.";
  if (code === "NOT_FOUND") return "The server no longer has this. Retry adds it again.";
  return detail ?? FAILURE_MESSAGES[code];
}

function typedFacts({ list, row }: Unsaved): string {
  if (list === "wishes") return row.note;
  const { edition, condition, purchasePrice, estimatedValue, currency, notes } = row;
  const facts = [
    edition,
    CONDITION_NAMES[condition],
    purchasePrice && `Paid ${price(purchasePrice, currency)}`,
    estimatedValue && `Worth ${price(estimatedValue, currency)}`,
    notes,
  ];
  return facts.filter(Boolean).join(" · ");
}

interface Props {
  entry: Unsaved;
  onRetry: () => void;
  onEdit: () => void;
  onDiscard: () => void;
}

export function UnsavedCard({ entry, onRetry, onEdit, onDiscard }: Props): ReactNode {
  const { list, action, row, parked } = entry;
  const format = entry.list === "items" ? entry.row.format : entry.row.preferredFormat;
  const facts = typedFacts(entry);
  const button = (label: string, onPress: () => void, variant: "secondary" | "danger") => (
    <Button
      small
      className="grow"
      aria-label={`${label} ${row.title}`}
      {...{ label, onPress, variant }}
    />
  );

  return (
    <Card className="mx-4 mb-3">
      <View className="flex-row gap-3">
        <Cover of={row} width={48} />
        <View className="flex-1 gap-1">
          <Text variant="row">{row.title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            {format && <FormatBadge format={format} />}
            <Text variant="caption">{WHAT[list][action]}</Text>
          </View>
          {facts !== "" && (
            <Text variant="caption" numberOfLines={3}>
              {facts}
            </Text>
          )}
        </View>
      </View>
      <Text>{reasonMessage(parked)}</Text>
      <View className="flex-row flex-wrap gap-2">
        {button("Retry", onRetry, "secondary")}
        {action !== "remove" && button("Edit", onEdit, "secondary")}
        {button("Discard", onDiscard, "danger")}
      </View>
    </Card>
  );
}
