import IconHistory from "@tabler/icons-react-native/IconHistory";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { preferenceAtom } from "@/lib/preference";
import { store } from "@/lib/store";
import { Button } from "@/ui/button";
import { Chip } from "@/ui/chip";
import { Section } from "@/ui/section";
import { arrayOf, isString } from "@shelf/rules/guards";

const MAX_SEARCHES = 8;

const recentAtom = preferenceAtom("add.recent-searches.v1", arrayOf(isString), []);

/** For a search that led somewhere. The half-typed ones on the way to it are not kept. */
export function saveRecentSearch(query: string): void {
  if (query === "") return;
  const others = store.get(recentAtom).filter((old) => old.toLowerCase() !== query.toLowerCase());
  store.set(recentAtom, [query, ...others].slice(0, MAX_SEARCHES));
}

export function RecentSearches({ onPick }: { onPick: (query: string) => void }): ReactNode {
  const [recent, setRecent] = useAtom(recentAtom);
  if (recent.length === 0) return null;
  return (
    <Section
      title="Recent searches"
      className="gap-0"
      trailing={
        <Button
          small
          variant="plain"
          label="Clear"
          aria-label="Clear recent searches"
          className="-mr-3.5"
          onPress={() => setRecent([])}
        />
      }
    >
      <View className="flex-row flex-wrap gap-x-1.5">
        {recent.map((query) => (
          <Chip
            key={query}
            kind="action"
            icon={IconHistory}
            label={query}
            aria-label={`Search again for ${query}`}
            onPress={() => onPick(query)}
          />
        ))}
      </View>
    </Section>
  );
}
