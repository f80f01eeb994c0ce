import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Labelled, type Labels } from "@/ui/labelled";
import { SearchBox } from "@/ui/search-box";
import { Text } from "@/ui/text";
import type { Package } from "@shelf/rules/contents";

import { PackageRow } from "./package-row";
import { SearchError } from "./search-error";
import { StarterNote } from "./starter-note";
import { useFilmSearch } from "./use-film-search";

const ROWS_A_STEP = 5;

interface SearchProps {
  typed: string;
  onType: (typed: string) => void;
  onPick: (pkg: Package) => void;
}

/** A search box over its best few results, for use inside a form or a sheet. */
export function InlineFilmSearch({ typed, onType, onPick }: SearchProps): ReactNode {
  const search = useFilmSearch(typed);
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
      <SearchBox
        label="Search films"
        value={typed}
        busy={busy}
        onChangeText={(text) => {
          setWanted(ROWS_A_STEP);
          onType(text);
        }}
      />
      <View onTouchStart={search.freezeResults}>
        {rows.map(({ key, pkg, originalTitle }) => (
          <PackageRow key={key} pkg={pkg} detail={originalTitle} onPress={() => onPick(pkg)} />
        ))}
      </View>
      {(results.length > wanted || search.hasMore) && (
        <Button small variant="secondary" label="More films" onPress={showMore} />
      )}
      <SearchError failure={failure} onRetry={search.retry} />
      {query !== "" && results.length === 0 && !busy && !failure && (
        <Text role="status" tone="quiet">
          No film matches that. Try fewer words, or its original title.
        </Text>
      )}
      {query !== "" && search.fromStarter && <StarterNote />}
    </View>
  );
}

interface Props extends Labels {
  value: Package | null;
  onChange: (pkg: Package | null) => void;
}

/** A form field that holds what was picked from the movie database. */
export function FilmPicker({ value, onChange, ...labels }: Props): ReactNode {
  const [typed, setTyped] = useState("");
  const clear = (): void => onChange(null);
  return (
    <Labelled {...labels}>
      {value ? (
        <Card className="py-1 pr-1 pl-3">
          <PackageRow
            pkg={value}
            onPress={clear}
            action={<Button small variant="plain" label="Change" onPress={clear} />}
          />
        </Card>
      ) : (
        <InlineFilmSearch typed={typed} onType={setTyped} onPick={onChange} />
      )}
    </Labelled>
  );
}
