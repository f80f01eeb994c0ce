import IconSearch from "@tabler/icons-react-native/IconSearch";
import type { ReactNode } from "react";
import { View } from "react-native";

import { titleWithYear } from "@/features/film/film-words";
import { classes } from "@/ui/classes";
import { Cover } from "@/ui/cover";
import { IconButton } from "@/ui/icon-button";
import { Text } from "@/ui/text";
import { TickRow } from "@/ui/tick-row";
import type { ImportRow } from "@shelf/api/schemas/imports";
import type { Package } from "@shelf/rules/contents";
import { titleKey } from "@shelf/rules/title-key";

import { packageOfRow } from "./drafts";
import { RowWords } from "./row-words";

interface Props {
  row: ImportRow;
  picked?: Package | null;
  ticked: boolean;
  /** The row that the keyboard acts on. */
  isCurrent?: boolean;
  onToggle: () => void;
  onSearch?: () => void;
}

export function RowLine({ row, picked, ticked, isCurrent, onToggle, onSearch }: Props): ReactNode {
  const pkg = packageOfRow(row, picked);
  const name = titleWithYear(pkg);
  const works = pkg.contents
    .filter(({ tmdbId }) => tmdbId)
    .map(titleWithYear)
    .join(", ");
  const match = titleKey(works) === titleKey(name) ? "" : works;
  return (
    <View className={classes("flex-row items-center rounded-xl px-4", isCurrent && "bg-raised")}>
      <TickRow
        label={match ? `${name}: ${match}` : name}
        ticked={ticked}
        onToggle={onToggle}
        className="flex-1"
      >
        <Cover of={pkg} width={40} />
        <RowWords row={row} pkg={pkg}>
          {match !== "" && (
            <Text variant="caption" tone="good" numberOfLines={2}>
              {match}
            </Text>
          )}
        </RowWords>
      </TickRow>
      {onSearch && (
        <View className="-mr-2.5 ml-1.5">
          <IconButton
            icon={IconSearch}
            tone="quiet"
            label={`Search for ${pkg.title}`}
            onPress={onSearch}
          />
        </View>
      )}
    </View>
  );
}
