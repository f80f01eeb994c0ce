import { FlashList } from "@shopify/flash-list";
import IconStack2 from "@tabler/icons-react-native/IconStack2";
import type { ReactNode } from "react";
import { View } from "react-native";

import { numeral, today } from "@/lib/locale";
import { EmptyView } from "@/ui/empty-view";
import { Notice } from "@/ui/notice";
import { Section } from "@/ui/section";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { completionOf } from "@shelf/rules/statistics/completion";
import type { Shelf } from "@shelf/rules/statistics/owned-works";

import { type Scope, useShelf } from "../figures/scope";
import { WhenLoaded } from "../still-loading";
import { CompletionCard } from "./completion-card";
import { LeftOut } from "./left-out";
import { SeeAll } from "./see-all";

const TITLE = "Complete the set";
const NONE_STARTED = "Own part of a franchise or a series, and what is missing shows here.";
const SHOWN_IN_SECTION = 3;

/** "59 just one short · 80 further off · 12 complete". */
function tally({ incomplete, complete }: ReturnType<typeof completionOf>): string {
  const oneShort = incomplete.filter(({ missing }) => missing.length === 1).length;
  const counts = {
    "just one short": oneShort,
    "further off": incomplete.length - oneShort,
    complete: complete.length,
  };
  return Object.entries(counts)
    .flatMap(([words, count]) => (count > 0 ? `${numeral(count)} ${words}` : []))
    .join(" · ");
}

function NotChecked({ shelf }: { shelf: Shelf }): ReactNode {
  return (
    <>
      <LeftOut shelf={shelf} lacks="match" effect="A title that you own may show as missing." />
      <LeftOut shelf={shelf} lacks="facts" effect="A set that you have started may not show." />
    </>
  );
}

export function CompletionSection({ scope }: { scope: Scope }): ReactNode {
  const found = completionOf(scope.shelf, today());
  const all = [...found.incomplete, ...found.complete];
  const caption = [tally(found), scope.where.format && "on any format"].filter(Boolean).join(" · ");
  return (
    <Section title={TITLE} caption={all.length > 0 ? caption : undefined}>
      {all.length === 0 && <Notice message={NONE_STARTED} />}
      {all.slice(0, SHOWN_IN_SECTION).map((completion) => (
        <CompletionCard key={completion.key} completion={completion} />
      ))}
      {all.length > SHOWN_IN_SECTION && (
        <SeeAll title={TITLE} count={all.length} href="/stats/sets" />
      )}
      <NotChecked shelf={scope.shelf} />
    </Section>
  );
}

export function CompletionScreen(): ReactNode {
  const shelf = useShelf();
  const found = completionOf(shelf, today());
  return (
    <StackScreen title={TITLE} fallback="/stats">
      <WhenLoaded>
        <FlashList
          data={[...found.incomplete, ...found.complete]}
          keyExtractor={({ key }) => key}
          ListHeaderComponent={
            <View className="gap-2 px-4 pb-3">
              <Text tone="quiet">{tally(found)}</Text>
              <NotChecked shelf={shelf} />
            </View>
          }
          ListEmptyComponent={
            <EmptyView icon={IconStack2} title="Nothing started yet" hint={NONE_STARTED} />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <View className="px-4 pb-3">
              <CompletionCard completion={item} />
            </View>
          )}
        />
      </WhenLoaded>
    </StackScreen>
  );
}
