import IconTrash from "@tabler/icons-react-native/IconTrash";
import IconX from "@tabler/icons-react-native/IconX";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { BackHandler, View } from "react-native";

import { removeItems } from "@/lib/collection/actions";
import { useItems } from "@/lib/collection/hooks";
import { counted, numeral } from "@/lib/locale";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { IconButton } from "@/ui/icon-button";
import { Text } from "@/ui/text";

import { BulkEditSheet } from "./bulk-edit-sheet";
import type { Selection } from "./selection";

interface Props {
  ids: ReadonlySet<string>;
  shownIds: ReadonlySet<string>;
  onChange: Selection["setIds"];
}

/** A selection outlasts a change of search or filter, so the bar says how much of it is out of sight. */
export function SelectionBar({ ids, shownIds, onChange }: Props): ReactNode {
  const [editing, setEditing] = useState(false);
  const items = useItems().filter(({ id }) => ids.has(id));
  const hiddenCount = items.filter(({ id }) => !shownIds.has(id)).length;
  const hasAll = items.length - hiddenCount === shownIds.size;

  useFocusEffect(
    useCallback(() => {
      if (process.env.EXPO_OS !== "android") return;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        onChange(null);
        return true;
      });
      return () => listener.remove();
    }, [onChange]),
  );

  async function remove(): Promise<void> {
    const count = counted(items.length, "item");
    const listedCount = items.filter(({ listingId }) => listingId !== null).length;
    const warnings = [
      hiddenCount > 0 && `That includes ${numeral(hiddenCount)} not shown in this list.`,
      listedCount > 0 && `${counted(listedCount, "listing")} will be withdrawn.`,
      "This can't be undone.",
    ];
    const confirmed = await askToConfirm({
      title: `Delete ${count}?`,
      message: warnings.filter(Boolean).join(" "),
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!confirmed || (await removeItems(items.map(({ id }) => id))).outcome !== "saved") return;
    showToast(`Deleted ${count}`);
    onChange(null);
  }

  return (
    <View className="min-h-14 flex-row items-center border-t border-line bg-card px-1">
      <IconButton icon={IconX} label="End selection" tone="quiet" onPress={() => onChange(null)} />
      <View role="status" aria-live="polite" className="flex-1">
        <Text variant="label">{numeral(items.length)} selected</Text>
        {hiddenCount > 0 && <Text variant="caption">{numeral(hiddenCount)} not shown</Text>}
      </View>
      <Button
        small
        variant="plain"
        label={hasAll ? "Select none" : "Select all"}
        onPress={() => onChange(new Set(hasAll ? [] : [...ids, ...shownIds]))}
      />
      <Button
        small
        variant="secondary"
        label="Edit"
        aria-label="Edit selected"
        disabled={items.length === 0}
        onPress={() => setEditing(true)}
      />
      <IconButton
        icon={IconTrash}
        label="Delete selected"
        tone="danger"
        disabled={items.length === 0}
        onPress={remove}
      />
      {editing && <BulkEditSheet items={items} onClose={() => setEditing(false)} />}
    </View>
  );
}
