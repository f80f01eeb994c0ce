import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Labelled, type Labels } from "@/ui/labelled";
import { SearchBox } from "@/ui/search-box";
import { Text } from "@/ui/text";
import type { FilmHit } from "@shelf/api/schemas/movies";
import type { FilmCard } from "@shelf/rules/item";

import { PackageRow } from "./package-row";
import { SearchError } from "./search-error";
import { StarterNote } from "./starter-note";
import { useFilmSearch } from "./use-film-search";

const ROWS_A_STEP = 5;

interface SearchProps {
  typed: string;
  onType: (typed: string) => void;
  onPick: (film: FilmHit) => void;
}

/** A search box over its best few results, for use inside a form or a sheet. */
export function InlineFilmSearch({ typed, onType, onPick }: SearchProps): ReactNode {
  const search = useFilmSearch(typed);
  const [wanted, setWanted] = useState(ROWS_A_STEP);
  const { query, films, busy, failure, lateBest } = search;
  const rows = films.slice(0, wanted);
  if (lateBest && rows.every((film) => film.tmdbId !== lateBest.tmdbId)) rows.push(lateBest);

  function showMore(): void {
    setWanted(wanted + ROWS_A_STEP);
    if (wanted + ROWS_A_STEP >= films.length) search.loadMore();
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
        {rows.map((film) => (
          <PackageRow key={film.tmdbId} film={film} onPress={() => onPick(film)} />
        ))}
      </View>
      {(films.length > wanted || search.hasMore) && (
        <Button small variant="secondary" label="More films" onPress={showMore} />
      )}
      <SearchError failure={failure} onRetry={search.retry} />
      {query !== "" && films.length === 0 && !busy && !failure && (
        <Text role="status" tone="quiet">
          No film matches that. Try fewer words, or its original title.
        </Text>
      )}
      {query !== "" && search.fromStarter && <StarterNote />}
    </View>
  );
}

interface Props extends Labels {
  value: FilmCard | null;
  onChange: (film: FilmHit | null) => void;
}

/** A form field that holds one film of the movie database. */
export function FilmPicker({ value, onChange, ...labels }: Props): ReactNode {
  const [typed, setTyped] = useState("");
  const clear = (): void => onChange(null);
  return (
    <Labelled {...labels}>
      {value ? (
        <Card className="py-1 pr-1 pl-3">
          <PackageRow
            film={value}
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
