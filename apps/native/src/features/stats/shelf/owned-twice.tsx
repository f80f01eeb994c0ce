import IconCopy from "@tabler/icons-react-native/IconCopy";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ItemList } from "@/features/item-list/item-list";
import { ItemTappable } from "@/features/item-list/item-tappable";
import { counted } from "@/lib/locale";
import { Badge, FormatBadge } from "@/ui/badge";
import { Card } from "@/ui/card";
import { Cover } from "@/ui/cover";
import { EmptyView } from "@/ui/empty-view";
import { Notice } from "@/ui/notice";
import { Section } from "@/ui/section";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { packageOf } from "@shelf/rules/contents";
import { CONDITION_NAMES, formatsLabel } from "@shelf/rules/media";
import { type OwnedTwice, ownedTwice } from "@shelf/rules/statistics/owned-twice";

import { type Scope, useShelf } from "../figures/scope";
import { WhenLoaded } from "../still-loading";
import { LeftOut } from "./left-out";
import { SeeAll } from "./see-all";

const TITLE = "Owned twice";
const NONE = "No film or season was found in more than one of your items.";
const IF_UNMATCHED = "A second copy among them may not show.";
const SHOWN_IN_SECTION = 3;
const REASONS = {
  set: "Also in a set",
  format: "Also on a better format",
  copy: "On the same format",
};

function tally(found: readonly OwnedTwice[]): string {
  const films = found.filter(({ work }) => work.kind === "film").length;
  const seasons = found.flatMap(({ work }) => work.seasons ?? []).length;
  const spare = new Set(found.flatMap((each) => each.spare)).size;
  return [
    films > 0 && counted(films, "film"),
    seasons > 0 && counted(seasons, "season"),
    spare > 0 && counted(spare, "spare item"),
  ]
    .filter(Boolean)
    .join(" · ");
}

function Copies({ twice: { work, items, spare, reason } }: { twice: OwnedTwice }): ReactNode {
  const { title } = packageOf([work]);
  return (
    <Card role="group" aria-label={title} className="flex-row p-3 pb-1">
      <View className="pb-2">
        <Cover of={work} width={68} />
      </View>
      <View className="flex-1">
        <Text variant="row">{title}</Text>
        <Text variant="caption" className="pb-2">
          {REASONS[reason]}
        </Text>
        {items.map((item) => {
          const name =
            item.title === title ? (item.edition ?? CONDITION_NAMES[item.condition]) : item.title;
          const isSpare = spare.includes(item);
          return (
            <ItemTappable
              key={item.id}
              item={item}
              aria-label={`${item.title}, ${formatsLabel(item)}${isSpare ? ", spare" : ""}`}
              className="min-h-11 flex-row items-center gap-2 border-t border-edge py-1"
            >
              <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <FormatBadge format={item.format} extras={item.extraFormats.length} />
                <Text numberOfLines={2} className="shrink grow basis-20">
                  {name}
                </Text>
                {isSpare && <Badge label="Spare" tone="quiet" />}
              </View>
            </ItemTappable>
          );
        })}
      </View>
    </Card>
  );
}

export function OwnedTwiceSection({ scope }: { scope: Scope }): ReactNode {
  const found = ownedTwice(scope.shelf);
  const caption = `${tally(found)}${scope.where.format ? " · on any format" : ""}`;
  return (
    <Section title={TITLE} caption={found.length > 0 ? caption : undefined}>
      {found.length === 0 && <Notice message={NONE} />}
      {found.slice(0, SHOWN_IN_SECTION).map((twice) => (
        <Copies key={twice.key} twice={twice} />
      ))}
      {found.length > SHOWN_IN_SECTION && (
        <SeeAll title={TITLE} count={found.length} href="/stats/twice" />
      )}
      <LeftOut shelf={scope.shelf} lacks="match" effect={IF_UNMATCHED} />
    </Section>
  );
}

export function OwnedTwiceScreen(): ReactNode {
  const shelf = useShelf();
  const found = ownedTwice(shelf);
  return (
    <StackScreen title={TITLE} fallback="/stats">
      <WhenLoaded>
        <ItemList
          rows={found}
          itemOf={({ items }) => items}
          header={
            <View className="gap-2 px-4">
              {found.length > 0 && (
                <Text variant="caption">
                  An item is spare when all its films are in another, on the same or a better
                  format.
                </Text>
              )}
              <LeftOut shelf={shelf} lacks="match" effect={IF_UNMATCHED} />
            </View>
          }
          status={<Text tone="quiet">{tally(found)}</Text>}
          empty={<EmptyView icon={IconCopy} title="Nothing is owned twice" hint={NONE} />}
          renderRow={(twice) => (
            <View className="px-4 pb-3">
              <Copies twice={twice} />
            </View>
          )}
        />
      </WhenLoaded>
    </StackScreen>
  );
}
