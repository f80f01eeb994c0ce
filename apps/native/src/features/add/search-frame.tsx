import { type ReactNode, type Ref, useState } from "react";
import { Keyboard, type TextInput, View } from "react-native";

import type { PersonView } from "@/features/film/links";
import type { PackageRowProps } from "@/features/search/package-row";
import { PersonRow } from "@/features/search/person-row";
import { SearchError } from "@/features/search/search-error";
import { PACKAGE_KINDS, useSearch } from "@/features/search/use-search";
import { Button } from "@/ui/button";
import { ScrollBody } from "@/ui/page";
import { SearchBox } from "@/ui/search-box";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { PackageHit, SearchHit, SearchKind } from "@shelf/api/schemas/movies";
import { type Package, pickPackage, type Work } from "@shelf/rules/contents";
import type { Person } from "@shelf/rules/facts";

import { KindChips } from "./kind-chips";
import { saveRecentSearch } from "./recent-searches";
import { SearchResults } from "./search-results";
import { SetSheet } from "./set-sheet";

const HIDDEN = { display: "none" } as const;
const EVERY_KIND = [...PACKAGE_KINDS, "person"] as const;

interface Props {
  title: string;
  typed: string;
  onType: (typed: string) => void;
  onEnter?: () => void;
  input?: Ref<TextInput>;
  /** Pinned above the keyboard. It is given the best result. */
  renderBar?: (best: SearchHit | undefined) => ReactNode;
  renderPackage: (row: PackageRowProps) => ReactNode;
  /** A set's works and a series' seasons are confirmed first. */
  onPick: (pkg: Package) => void;
  /** In place of confirming its seasons. */
  onPickSeries?: (series: Work) => void;
  /** Without it, people are not searched. */
  onPickPerson?: (person: Person, view: PersonView) => void;
  onByHand?: () => void;
  /** Shown until there is something to search for. */
  children: ReactNode;
}

/** The search screen, whatever a package is being picked for. A late result goes under the rows. */
export function SearchFrame(props: Props): ReactNode {
  const { input, renderPackage, onPick, onPickSeries, onPickPerson, onByHand, ...frame } = props;
  const kinds = onPickPerson ? EVERY_KIND : PACKAGE_KINDS;
  const [onlyKind, setOnlyKind] = useState<SearchKind | null>(null);
  const [confirming, setConfirming] = useState<PackageHit>();
  const search = useSearch(frame.typed, onlyKind ? [onlyKind] : kinds);
  const { query, results, failure, lateBest } = search;

  function pick(hit: SearchHit): void {
    saveRecentSearch(query);
    if (hit.kind === "person") {
      const credit = hit.role === "director" ? "directed" : "actedIn";
      return onPickPerson?.({ id: hit.id, name: hit.title }, { credit });
    }
    if (hit.kind === "film") return onPick(pickPackage(hit));
    const [work] = hit.contents;
    if (hit.kind === "series" && work && onPickSeries) return onPickSeries(work);
    Keyboard.dismiss();
    setConfirming(hit);
  }

  function renderRow(hit: SearchHit): ReactNode {
    const onPress = (): void => pick(hit);
    if (hit.kind === "person") return <PersonRow person={hit} onPress={onPress} />;
    return renderPackage({ pkg: hit, onPress });
  }

  const problem = results.length > 0 && Boolean(failure);
  const bar = frame.renderBar?.(results[0]);
  return (
    <StackScreen
      title={frame.title}
      actions={
        onByHand && (
          <Button
            small
            variant="plain"

            label="Add by hand"
            className="px-1"
            onPress={onByHand}
          />
        )
      }
      footer={
        (problem || lateBest || bar) && (
          <>
            {lateBest && (
              <View key={lateBest.key} className="-mr-1">
                <Text variant="overline">Best match</Text>
                {renderRow(lateBest)}
              </View>
            )}
            {problem && <SearchError failure={failure} onRetry={search.retry} />}
            {bar}
          </>
        )
      }
    >
      <View className="px-4 py-1">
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
      </View>
      <KindChips kinds={kinds} value={onlyKind} onChange={setOnlyKind} />
      {query !== "" && (
        <SearchResults
          key={onlyKind}
          search={search}
          renderRow={renderRow}
          onByHand={onByHand}
          onSearchAll={onlyKind ? () => setOnlyKind(null) : undefined}
        />
      )}
      {/* Hidden, not removed: quick add returns here after every film, and building it is slow. */}
      <View className="flex-1" style={query !== "" && HIDDEN}>
        <ScrollBody>
          {query === "" && <SearchError failure={failure} onRetry={search.retry} />}
          {frame.children}
        </ScrollBody>
      </View>
      {confirming && (
        <SetSheet pkg={confirming} onConfirm={onPick} onClose={() => setConfirming(undefined)} />
      )}
    </StackScreen>
  );
}
