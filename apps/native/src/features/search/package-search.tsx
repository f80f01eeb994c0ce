import IconPencil from "@tabler/icons-react-native/IconPencil";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/ui/button";
import { SearchBox } from "@/ui/search-box";
import { Text } from "@/ui/text";
import { type Package, pickPackage } from "@shelf/rules/contents";

import { PackageRow } from "./package-row";
import { SearchError } from "./search-error";
import { StarterNote } from "./starter-note";
import { PACKAGE_KINDS, useSearch } from "./use-search";

const ROWS_A_STEP = 5;

interface Props {
  typed: string;
  onType: (typed: string) => void;
  onPick: (pkg: Package) => void;
  /** Offers the text itself, for what the movie database lacks. */
  onPickTyped?: (title: string) => void;
  onCancel?: () => void;
  autoFocus?: boolean;
}

/** A search for films, series and sets over its best few results, for use in a form or a sheet. */
export function PackageSearch(props: Props): ReactNode {
  const { typed, onType, onPick, onPickTyped, onCancel, autoFocus } = props;
  const search = useSearch(typed, PACKAGE_KINDS);
  const [wanted, setWanted] = useState(ROWS_A_STEP);
  const { query, results, busy, failure, lateBest } = search;
  const rows = results.slice(0, wanted);
  if (lateBest && rows.every(({ key }) => key !== lateBest.key)) rows.push(lateBest);

  function showMore(): void {
    setWanted(wanted + ROWS_A_STEP);
    if (wanted + ROWS_A_STEP >= results.length) search.loadMore();
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <View className="flex-1">
          <SearchBox
            label="Search films"
            placeholder="A film, a series or a set"
            autoFocus={autoFocus}
            value={typed}
            busy={busy}
            onChangeText={(text) => {
              setWanted(ROWS_A_STEP);
              onType(text);
            }}
          />
        </View>
        {onCancel && (
          <Button small variant="plain" label="Cancel" className="-mr-3" onPress={onCancel} />
        )}
      </View>
      <View onTouchStart={search.freezeResults}>
        {rows.map(
          (hit) =>
            hit.kind !== "person" && (
              <PackageRow key={hit.key} pkg={hit} onPress={() => onPick(pickPackage(hit))} />
            ),
        )}
      </View>
      {(results.length > wanted || search.hasMore) && (
        <Button small variant="secondary" label="More results" onPress={showMore} />
      )}
      <SearchError failure={failure} onRetry={search.retry} />
      {query !== "" && results.length === 0 && !busy && !failure && (
        <Text role="status" tone="quiet">
          Nothing matches. Try fewer words, or its original title.
        </Text>
      )}
      {query !== "" && onPickTyped && (
        <Button
          small
          variant="plain"
          icon={IconPencil}
          label={`Add “${query}” as typed`}
          onPress={() => onPickTyped(query)}
        />
      )}
      {query !== "" && search.fromStarter && <StarterNote />}
    </View>
  );
}
