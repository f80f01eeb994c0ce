import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Cover } from "@/ui/cover";
import { Pills } from "@/ui/pills";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { wrappableTitle } from "@/ui/wrappable-title";
import { isSet, type Package } from "@shelf/rules/contents";
import { genreNames } from "@shelf/rules/genres";
import { titleKey } from "@shelf/rules/title-key";

import { Backdrop } from "./backdrop";
import { useWorkDetails } from "./catalogue-queries";
import { PackageLines } from "./package-lines";

const COVER_TOP = 150;

/** An overview longer than this starts folded to three lines. */
const SHORT_OVERVIEW = 170;

function Overview({ text }: { text: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const body = "text-[15px]/5.5";
  if (text.length <= SHORT_OVERVIEW) return <Text className={body}>{text}</Text>;
  return (
    <Tappable aria-expanded={open} className="gap-1" onPress={() => setOpen(!open)}>
      <Text numberOfLines={open ? undefined : 3} className={body}>
        {text}
      </Text>
      <Text variant="label" tone="amber">
        {open ? "Less" : "More"}
      </Text>
    </Tappable>
  );
}

interface Props {
  pkg: Package;
  /** Badges, shown under the title, where the backdrop has faded. */
  children?: ReactNode;
}

/**
 * Draws what the device holds at once. A work's backdrop and overview follow if they load, and a set
 * uses the backdrop of its first work.
 */
export function PackageHero({ pkg, children }: Props): ReactNode {
  const { data: firstWork, isLoading } = useWorkDetails(pkg.contents[0]);
  const details = isSet(pkg) ? undefined : firstWork;
  const otherTitle = [details?.title, details?.otherTitle].find(
    (title) => title && !titleKey(pkg.title).includes(titleKey(title)),
  );
  const { top } = useSafeAreaInsets();
  const shown = { ...pkg, posterPath: pkg.posterPath ?? details?.posterPath ?? null };
  const genres = genreNames(pkg.genreIds.length > 0 ? pkg.genreIds : (details?.genreIds ?? []));

  return (
    <View className="gap-4 px-4" style={{ paddingTop: COVER_TOP + top }}>
      <Backdrop pkg={shown} path={firstWork?.backdropPath} />
      <View className="flex-row items-end gap-4">
        <View className={isSet(pkg) ? undefined : "rounded-[9px] border border-line"}>
          <Cover of={shown} width={108} />
        </View>
        <View className="flex-1 gap-1">
          <Text role="heading" variant={pkg.title.length > 24 ? "title" : "display"}>
            {wrappableTitle(pkg.title)}
          </Text>
          {otherTitle && <Text tone="quiet">{otherTitle}</Text>}
          <PackageLines pkg={pkg} />
          {children && <View className="mt-1 flex-row flex-wrap gap-1.5">{children}</View>}
        </View>
      </View>
      {genres.length > 0 && <Pills labels={genres} />}
      {isLoading && !isSet(pkg) && (
        <Skeleton className="gap-2.5 py-1">
          <SkeletonBlock className="h-3.5" />
          <SkeletonBlock className="h-3.5" />
          <SkeletonBlock className="h-3.5 w-2/3" />
        </Skeleton>
      )}
      {details?.overview ? <Overview text={details.overview} /> : null}
    </View>
  );
}
