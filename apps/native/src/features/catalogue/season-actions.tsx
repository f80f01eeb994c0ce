import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useQuickAdd } from "@/features/add/use-quick-add";
import { itemFormHref } from "@/features/film/item-form-href";
import { useShelfIndex } from "@/features/film/ownership";
import { countAdded } from "@/features/item/add-visit";
import { AddingAsChip, useAddingAs } from "@/features/item/adding-as";
import { counted } from "@/lib/locale";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { Text } from "@/ui/text";
import type { CopyNamed } from "@shelf/rules/case-text";
import { packageOf, seasonPackages, seasonsLabel, type Work } from "@shelf/rules/contents";
import { FORMAT_NAMES } from "@shelf/rules/media";
import { isOwnedOn } from "@shelf/rules/ownership";

import { WishButton } from "./wish-button";

interface Props {
  series: Work;
  /** Those that are ticked. */
  seasons: number[];
  typed: Partial<CopyNamed>;
  onAdded: () => void;
}

/** One box goes through the form. An item for each season is added at once. */
export function SeasonActions({ series, seasons, typed, onAdded }: Props): ReactNode {
  const shelf = useShelfIndex();
  const [addingAs] = useAddingAs();
  const quickAdd = useQuickAdd((items, undo) => {
    for (const item of items) countAdded({ item }, { readyForNext: false });
    showToast(`Added ${counted(items.length, "item")}`, {
      action: undo && { label: "Undo", onPress: undo },
    });
    onAdded();
  });
  const box = packageOf([{ ...series, seasons }]);
  const format = typed.format ?? addingAs.format;

  async function addEach(): Promise<void> {
    const packages = seasonPackages(series, seasons);
    const owned = packages
      .filter((pkg) => isOwnedOn(shelf, pkg, format))
      .flatMap(({ contents }) => contents[0]?.seasons ?? []);
    const question = {
      title: "Add a second copy?",
      message: `You already own ${seasonsLabel(owned)} on ${FORMAT_NAMES[format]}.`,
      confirmLabel: "Add all",
    };
    if (owned.length === 0 || (await askToConfirm(question))) quickAdd(packages, typed);
  }

  if (seasons.length === 0) {
    return (
      <Text tone="quiet" className="py-3.5 text-center">
        Tick the seasons that you want to add.
      </Text>
    );
  }
  if (seasons.length === 1) {
    return (
      <View className="flex-row gap-3">
        <WishButton pkg={box} />
        <Button
          label={`Add ${seasonsLabel(seasons)}`}
          className="flex-1 px-2"
          onPress={() => router.push(itemFormHref(box, typed))}
        />
      </View>
    );
  }
  return (
    <>
      <View className="-mt-2 -mb-1 flex-row items-center gap-2">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {seasonsLabel(seasons)}
        </Text>
        <AddingAsChip brief typedFormat={typed.format} />
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={`Add as ${counted(seasons.length, "item")}`}
          className="flex-1 px-2"
          onPress={addEach}
        />
        <Button
          label="Add as one box"
          className="flex-1 px-2"
          onPress={() => router.push(itemFormHref(box, { ...typed, format }))}
        />
      </View>
    </>
  );
}
