import IconHeartFilled from "@tabler/icons-react-native/IconHeartFilled";
import IconHeartPlus from "@tabler/icons-react-native/IconHeartPlus";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";

import { useWishIndex } from "@/features/film/ownership";
import { addWish, removeWish } from "@/lib/collection/actions";
import { showToast } from "@/lib/toast";
import { Card } from "@/ui/card";
import { classes } from "@/ui/classes";
import { Cover } from "@/ui/cover";
import { Icon } from "@/ui/icon";
import { GUTTER, usePageWidth } from "@/ui/page";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { type Package, packageOf, seasonsLabel } from "@shelf/rules/contents";
import type { Wish } from "@shelf/rules/item";
import { including } from "@shelf/rules/ownership";
import type { Completion, CompletionPart } from "@shelf/rules/statistics/completion";

const COVER_WIDTH = 68;
const PART_WIDTH = COVER_WIDTH + 8;

async function wishFor(pkg: Package): Promise<void> {
  const { outcome, wish } = await addWish(pkg);
  if (outcome !== "saved") return;
  showToast(`Wished for ${pkg.title}`, {
    action: { label: "Undo", onPress: () => removeWish(wish.id) },
  });
}

function offerToRemove({ id, title }: Wish): void {
  showToast(`${title} is on your wishlist`, {
    action: { label: "Remove", onPress: () => removeWish(id) },
  });
}

function Part({ part: { work, item } }: { part: CompletionPart }): ReactNode {
  const pkg = packageOf([work]);
  const [wish] = including(useWishIndex(), pkg);
  const [state, onPress] = item
    ? ["owned", () => router.push(`/item/${item.id}`)]
    : wish
      ? ["missing, on your wishlist", () => offerToRemove(wish)]
      : ["missing. Add to wishlist", () => wishFor(pkg)];
  return (
    <Tappable
      aria-label={`${pkg.title}, ${state}`}
      className="gap-1 pr-2"
      style={{ width: PART_WIDTH }}
      onPress={onPress}
    >
      <View style={{ width: COVER_WIDTH }}>
        <View style={{ opacity: item ? 1 : 0.32 }}>
          <Cover of={work} width={COVER_WIDTH} />
        </View>
        {!item && (
          <View className="absolute inset-0 items-center rounded-lg border border-dashed border-quiet pt-[18px]">
            <View
              className={classes(
                "size-[32px] items-center justify-center rounded-full",
                wish ? "bg-amber" : "bg-page",
              )}
            >
              <Icon
                glyph={wish ? IconHeartFilled : IconHeartPlus}
                tone={wish ? "onAmber" : "amber"}
              />
            </View>
          </View>
        )}
      </View>
      <Text variant="caption" className="text-center">
        {seasonsLabel(work.seasons) || work.year}
      </Text>
    </Tappable>
  );
}

function missingWords({ kind, missing }: Completion): string {
  if (missing.length === 0) return "Complete";
  if (kind === "series")
    return `Missing ${seasonsLabel(missing.flatMap(({ seasons = [] }) => seasons))}`;
  return `Missing ${missing[0]?.title}${missing.length > 1 ? ` and ${missing.length - 1} more` : ""}`;
}

/** A franchise or a series as a row of covers. One tap on a dimmed one wishes for it. */
export function CompletionCard({ completion }: { completion: Completion }): ReactNode {
  const { key, name, parts, missing, possibleMatches } = completion;
  const progress = `${parts.length - missing.length} of ${parts.length}`;
  const inView = Math.floor((usePageWidth() - 3 * GUTTER) / PART_WIDTH);
  const complete = missing.length === 0;
  return (
    <Card role="group" aria-label={`${name}: ${progress}`} className="px-0 py-3">
      <View className="gap-2 px-4">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text variant="row">{name}</Text>
            <Text variant="caption">{missingWords(completion)}</Text>
            {possibleMatches[0] && (
              <Text variant="caption" tone="amber">
                Check your “{possibleMatches[0].title}”, which is not matched
              </Text>
            )}
          </View>
          <Text variant="heading" tone={complete ? "good" : "amber"}>
            {progress}
          </Text>
        </View>
        <View className="flex-row gap-0.5">
          {parts.map(({ item }, index) => (
            <View
              key={index}
              className={classes(
                "h-1 flex-1 rounded-full",
                complete ? "bg-good" : item ? "bg-amber" : "bg-line",
              )}
            />
          ))}
        </View>
      </View>
      <FlatList
        // A recycled card must not keep another's scroll position.
        key={key}
        horizontal
        data={parts}
        keyExtractor={(_, index) => String(index)}
        // The row starts with the first missing one in view.
        initialScrollIndex={Math.max(0, parts.findIndex(({ item }) => !item) - inView + 1)}
        initialNumToRender={inView + 1}
        getItemLayout={(_, index) => ({ index, length: PART_WIDTH, offset: index * PART_WIDTH })}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: GUTTER, paddingRight: GUTTER / 2 }}
        renderItem={({ item: part }) => <Part part={part} />}
      />
    </Card>
  );
}
