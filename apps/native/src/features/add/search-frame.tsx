import type { ReactNode, Ref } from "react";
import { type TextInput, View } from "react-native";

import { PackageRow } from "@/features/search/package-row";
import { SearchError } from "@/features/search/search-error";
import type { FilmSearching, SearchResult } from "@/features/search/use-film-search";
import { ScrollBody } from "@/ui/page";
import { SearchBox } from "@/ui/search-box";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { Package } from "@shelf/rules/contents";

import { saveRecentSearch } from "./recent-searches";
import { SearchResults } from "./search-results";

const HIDDEN = { display: "none" } as const;

interface Props {
  title: string;
  typed: string;
  onType: (typed: string) => void;
  onEnter?: () => void;
  input?: Ref<TextInput>;
  search: FilmSearching;
  /** Under the field, at all times. */
  bar?: ReactNode;
  onPick: (pkg: Package) => void;
  renderAction?: (pkg: Package) => ReactNode;
  onByHand?: () => void;
  /** Shown until there is something to search for. */
  children: ReactNode;
}

/** The search screen, whatever a film is being picked for. A late result goes under the rows. */
export function SearchFrame({ search, input, onPick, renderAction, ...frame }: Props): ReactNode {
  const { query, results, failure, lateBest } = search;

  function renderRow({ pkg, originalTitle }: SearchResult): ReactNode {
    function pick(): void {
      saveRecentSearch(query);
      onPick(pkg);
    }
    return (
      <PackageRow pkg={pkg} detail={originalTitle} onPress={pick} action={renderAction?.(pkg)} />
    );
  }

  const problem = results.length > 0 && Boolean(failure);
  return (
    <StackScreen
      title={frame.title}
      footer={
        (problem || lateBest) && (
          <>
            {lateBest && (
              <View className="-mr-1 -mb-2">
                <Text variant="overline">Best match</Text>
                {renderRow(lateBest)}
              </View>
            )}
            <SearchError failure={failure} onRetry={search.retry} />
          </>
        )
      }
    >
      <View className="gap-1 px-4 py-1">
        <SearchBox
          ref={input}
          autoFocus
          label="Search films"
          placeholder="Type what's on the case"
          value={frame.typed}
          busy={search.busy}
          onChangeText={frame.onType}
          onSubmitEditing={() => {
            saveRecentSearch(query);
            frame.onEnter?.();
          }}
        />
        {frame.bar}
      </View>
      {query !== "" && (
        <SearchResults search={search} renderRow={renderRow} onByHand={frame.onByHand} />
      )}
      {/* Hidden, not removed: quick add returns here after every film, and building it is slow. */}
      <View className="flex-1" style={query !== "" && HIDDEN}>
        <ScrollBody>
          {query === "" && <SearchError failure={failure} onRetry={search.retry} />}
          {frame.children}
        </ScrollBody>
      </View>
    </StackScreen>
  );
}
