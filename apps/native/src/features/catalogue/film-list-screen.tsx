import IconMovieOff from "@tabler/icons-react-native/IconMovieOff";
import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { QuickAddBar } from "@/features/add/quick-add-bar";
import { QuickAddRow } from "@/features/add/quick-add-row";
import { QuickWishRow } from "@/features/add/quick-wish-row";
import { useQuickAdd } from "@/features/add/use-quick-add";
import { useQuickWish } from "@/features/add/use-quick-wish";
import { Backdrop } from "@/features/film/backdrop";
import { HeroScreen } from "@/features/film/hero-screen";
import { openFilm } from "@/features/film/links";
import { type Added, countAdded } from "@/features/item/add-visit";
import { counted } from "@/lib/locale";
import { EmptyView } from "@/ui/empty-view";
import { Text } from "@/ui/text";
import type { PackageHit } from "@shelf/api/schemas/movies";
import { type Package, pickPackage } from "@shelf/rules/contents";

import { OwnedProgress } from "./owned-progress";

interface HeaderProps {
  name: string;
  picture: ReactNode;
  films: PackageHit[];
  /** The first film's, unless given. */
  backdrop?: Package;
  /** Above the count of what is owned. */
  children?: ReactNode;
}

/** "13 films · 1953–1999". */
function summaryOf(films: readonly PackageHit[]): string {
  const years = films.flatMap(({ year }) => year ?? []).sort();
  const span = [...new Set([years[0], years.at(-1)])].join("–");
  return [counted(films.length, "film"), span].filter(Boolean).join(" · ");
}

function Header({ name, picture, films, backdrop, children }: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const [first] = films;
  return (
    <View className="gap-3 px-4 pb-2" style={{ paddingTop: top + 56 }}>
      {first && <Backdrop pkg={backdrop ?? first} />}
      <View className="items-center pb-1">
        {picture}
        <Text role="heading" variant="display" className="mt-3 text-center">
          {name}
        </Text>
        {first && <Text tone="quiet">{summaryOf(films)}</Text>}
      </View>
      {children}
      {first && <OwnedProgress parts={films} />}
    </View>
  );
}

interface Props extends HeaderProps {
  /** They are all this person's, so no row needs to say so. */
  hidesDirector?: boolean;
  forWishlist?: boolean;
  /** In the header. */
  action?: ReactNode;
}

/** The films of a person or a franchise, with what is owned and wished for, and + on each. */
export function FilmListScreen({
  hidesDirector,
  forWishlist,
  action,
  ...header
}: Props): ReactNode {
  const [added, setAdded] = useState<Added[]>([]);
  const quickWish = useQuickWish();
  const quickAdd = useQuickAdd(([item], undo) => {
    if (!item) return;
    setAdded((earlier) => [{ item, undo }, ...earlier]);
    countAdded({ item }, { readyForNext: false });
  });

  function renderRow(film: PackageHit): ReactNode {
    const row = {
      pkg: film,
      detail: hidesDirector ? null : film.director,
      onPress: () => openFilm(film),
    };
    if (forWishlist) return <QuickWishRow {...row} onWish={() => quickWish(pickPackage(film))} />;
    return <QuickAddRow {...row} onAdd={() => quickAdd([film])} />;
  }

  return (
    <HeroScreen
      title={header.name}
      actions={action}
      footer={!forWishlist && <QuickAddBar added={added} />}
    >
      {(scroll) => (
        <FlatList
          {...scroll}
          data={header.films}
          keyExtractor={({ tmdbId }) => `${tmdbId}`}
          renderItem={({ item }) => <View className="pr-3 pl-4">{renderRow(item)}</View>}
          initialNumToRender={8}
          contentContainerClassName="pb-4"
          ListHeaderComponent={<Header {...header} />}
          ListEmptyComponent={
            <EmptyView
              icon={IconMovieOff}
              title="No released films"
              hint="The movie database lists none. A series can be found by its title."
            />
          }
        />
      )}
    </HeroScreen>
  );
}
