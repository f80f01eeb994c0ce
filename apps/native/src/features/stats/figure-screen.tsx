import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ItemLine } from "@/features/item-list/item-line";
import { useCollectionReady, useItems } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { BigFigure } from "@/ui/big-figure";
import { GUTTER, usePageWidth } from "@/ui/page";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { isSet, packageOf, workKey } from "@shelf/rules/contents";
import { type Contribution, type Figure, isAmount, itemsBehind } from "@shelf/rules/figures";
import type { Item } from "@shelf/rules/item";
import { FORMAT_NAMES } from "@shelf/rules/media";
import { statisticsOf } from "@shelf/rules/statistics";

import { ColumnChart } from "./charts/column-chart";
import { exactFigure, figureName } from "./figure-words";
import { marksOf } from "./marks-of";
import { StillLoading } from "./still-loading";

const BASES = { value: "Value of", spent: "Paid for", gain: "Estimate less price, over" };

/** A work in a set is listed under its own title and cover, and opens the set. */
function asListed({ item, work }: Contribution): Item {
  if (!work || !isSet(item)) return item;
  return { ...item, ...packageOf([work]), title: `${work.title} (in ${item.title})` };
}

/** One figure, exactly, over the items that add up to it. */
export function FigureScreen({ figure }: { figure: Figure }): ReactNode {
  const ready = useCollectionReady();
  const { total, parts } = itemsBehind(useItems(), figure);
  const room = usePageWidth() - 2 * GUTTER;
  const { measure, currency, format, group } = figure;
  const basis = [
    isAmount(measure) && `${BASES[measure]} ${counted(parts.length, "item")} in ${currency}`,
    measure === "films" && "Each film is listed once",
    measure === "works" && "Each film or series is listed once",
    format && `${FORMAT_NAMES[format]} only`,
  ].filter(Boolean);

  const heading = (
    <View className="gap-3 px-4 pt-2 pb-3">
      <View>
        <Text role="heading" aria-level={2} variant="overline">
          {figureName(figure)}
        </Text>
        <BigFigure size={40} room={room}>
          {exactFigure(total, figure)}
        </BigFigure>
        {basis.length > 0 && <Text tone="quiet">{basis.join(" · ")}</Text>}
      </View>
      {group?.by === "bought" && /^\d{4}$/.test(group.key) && parts.length > 0 && (
        <Months year={group.key} items={parts.map(({ item }) => item)} figure={figure} />
      )}
    </View>
  );

  return (
    <StackScreen title="Stats" fallback="/stats">
      {ready ? (
        <FlashList
          data={parts}
          keyExtractor={({ item, work }) => (work ? workKey(work) : item.id)}
          ListHeaderComponent={heading}
          ListEmptyComponent={
            <Text tone="quiet" className="px-4">
              Nothing on your shelf counts here.
            </Text>
          }
          renderItem={({ item: part }) => (
            <ItemLine
              item={asListed(part)}
              amount={isAmount(measure) ? exactFigure(part.figure, figure) : undefined}
            />
          )}
        />
      ) : (
        <StillLoading />
      )}
    </StackScreen>
  );
}

function Months({
  year,
  items,
  figure,
}: {
  year: string;
  items: Item[];
  figure: Figure;
}): ReactNode {
  const marks = marksOf(
    statisticsOf(items, figure).spendingByMonth,
    { ...figure, measure: "spent" },
    "bought",
  );
  const early = marks.slice(0, 6).some((month) => month.figure > 0);
  return (
    <ColumnChart label={`Spending in ${year}`} startAt={early ? "first" : "last"} marks={marks} />
  );
}
