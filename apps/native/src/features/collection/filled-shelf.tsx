import { useAtomValue } from "jotai";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { MatchAgainNotice } from "@/features/import/start/match-again-notice";
import { ShelfMeter } from "@/features/plan/shelf-meter";
import { ValueStrip } from "@/features/stats/value-strip";
import { SyncNotice } from "@/features/sync/sync-notice";
import { counted } from "@/lib/locale";
import { useItemSearch, useWishSearch } from "@/lib/shelf-search";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import { sortShelf } from "@shelf/rules/browse";
import type { Item } from "@shelf/rules/item";
import { filterCount, filterShelf, NO_FILTER } from "@shelf/rules/shelf-filter";
import { searchShelf } from "@shelf/rules/shelf-search/search";

import { type Answer, NoMatches, SearchNotices } from "./search-answer";
import { ShelfList } from "./shelf-list";
import { ShelfTools } from "./shelf-tools";
import { orderAtom } from "./view-settings";

function FoundCount({ count, onClear }: { count: number; onClear: () => void }): ReactNode {
  return (
    <View className="flex-row items-center">
      <Text role="status" aria-live="polite" tone="quiet" className="flex-1">
        {counted(count, "item")} found
      </Text>
      <Button small variant="plain" label="Clear filters" onPress={onClear} />
    </View>
  );
}

/** The search runs on the whole shelf and the filters after it, so it is known what they hide. */
export function FilledShelf({ items }: { items: readonly Item[] }): ReactNode {
  const order = useAtomValue(orderAtom);
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState(NO_FILTER);
  const search = useItemSearch();
  const wishSearch = useWishSearch();
  const { facts } = search;
  const text = typed.trim();

  const sorted = useMemo(() => sortShelf(items, order), [items, order]);
  const found = useMemo(() => searchShelf(search, sorted, text), [search, sorted, text]);
  const allowed = useMemo(
    () => (filterCount(filter) > 0 ? new Set(filterShelf({ items, facts }, filter)) : null),
    [items, facts, filter],
  );
  const { rows, exact, reasonFor } = found;
  const shown = useMemo(
    () => (allowed ? rows.filter((item) => allowed.has(item)) : rows),
    [rows, allowed],
  );

  const isNarrowed = text !== "" || allowed !== null;
  const answer: Answer = {
    text,
    exact,
    hiddenCount: rows.length - shown.length,
    search,
    wishSearch,
    onClearFilters: () => setFilter(NO_FILTER),
  };

  function clear(): void {
    setTyped("");
    setFilter(NO_FILTER);
  }

  return (
    <ShelfList
      items={shown}
      sortedBy={text === "" ? order.by : null}
      reasonFor={text === "" ? undefined : reasonFor}
      arrangement={JSON.stringify([order, filter, text])}
      tools={
        <ShelfTools text={typed} onChangeText={setTyped} filter={filter} onChange={setFilter} />
      }
      header={
        <>
          {/* It stays mounted, so that the end of a search does not total the shelf again. */}
          <View className={isNarrowed ? "hidden" : "gap-2 px-4 pt-1"}>
            <SyncNotice />
            <ValueStrip />
          </View>
          {filter.flags.includes("unmatched") && (
            <MatchAgainNotice rows={items} className="mx-4 mt-1" />
          )}
          {text !== "" && shown.length > 0 && <SearchNotices {...answer} />}
        </>
      }
      status={isNarrowed ? <FoundCount count={shown.length} onClear={clear} /> : <ShelfMeter />}
      empty={<NoMatches {...answer} />}
    />
  );
}
