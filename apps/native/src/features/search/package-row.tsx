import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ownedOn } from "@/features/film/film-words";
import { useCopiesByFilm, useWishedFilms } from "@/features/film/ownership";
import { classes } from "@/ui/classes";
import { Cover } from "@/ui/cover";
import { type IconComponent, Icon } from "@/ui/icon";
import type { Tone } from "@/ui/palette";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { FilmCard } from "@shelf/rules/item";

const WISHED = "On your wishlist";

function Mark({ icon, tone, text }: { icon: IconComponent; tone: Tone; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface Props {
  film: FilmCard & { originalTitle?: string | null };
  /** Shown after the year. */
  detail?: string | null;
  onPress: () => void;
  /** A button at the right, with its own target. */
  action?: ReactNode;
  className?: string;
}

/** A film in a list, with what the collector already has of it. It brings no gutter. */
export function PackageRow({ film, detail, onPress, action, className }: Props): ReactNode {
  const copies = useCopiesByFilm().get(film.tmdbId ?? 0);
  const wished = useWishedFilms().has(film.tmdbId ?? 0);
  const owned = copies && ownedOn(copies);
  const facts = [film.year, film.originalTitle, detail].filter(Boolean);

  return (
    <View className={classes("flex-row items-center gap-1", className)}>
      <Tappable
        aria-label={[film.title, ...facts, owned, wished && WISHED].filter(Boolean).join(", ")}
        className="flex-1 flex-row items-center gap-3 py-2"
        onPress={() => onPress()}
      >
        <Cover of={film} width={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={2} className="text-base/5">
            {film.title}
          </Text>
          {facts.length > 0 && (
            <Text variant="caption" numberOfLines={1} className="text-[13px]">
              {facts.join(" · ")}
            </Text>
          )}
          {(owned || wished) && (
            <View className="flex-row flex-wrap gap-x-2.5">
              {owned && <Mark icon={IconCircleCheck} tone="good" text={owned} />}
              {wished && <Mark icon={IconHeart} tone="amber" text={WISHED} />}
            </View>
          )}
        </View>
      </Tappable>
      {action}
    </View>
  );
}
