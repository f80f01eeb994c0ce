import IconSearch from "@tabler/icons-react-native/IconSearch";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useShelfIndex } from "@/features/film/ownership";
import { Card } from "@/ui/card";
import { Chip } from "@/ui/chip";
import { classes } from "@/ui/classes";
import { Cover } from "@/ui/cover";
import { Text } from "@/ui/text";
import { TickRow } from "@/ui/tick-row";
import type { ImportRow } from "@shelf/api/schemas/imports";
import { contentsKey, type Package, packageDetails } from "@shelf/rules/contents";
import { ownedLabel } from "@shelf/rules/ownership";

import { pick, shownCandidates, toggle } from "./row-actions";
import { RowWords } from "./row-words";
import type { Review } from "./use-review";

interface CandidateProps {
  pkg: Package;
  /** The key that picks it, while the keyboard is on its row. */
  shortcut?: number;
  ticked: boolean;
  onToggle: () => void;
}

function Candidate({ pkg, shortcut, ...tick }: CandidateProps): ReactNode {
  const details = [...packageDetails(pkg), ownedLabel(useShelfIndex(), pkg)].filter(Boolean);
  return (
    <TickRow
      {...tick}
      label={[pkg.title, ...details].join(", ")}
      className={classes("border-t border-edge px-3.5 py-1.5", tick.ticked && "bg-amber/10")}
    >
      <Cover of={pkg} width={32} />
      <View className="flex-1">
        <Text numberOfLines={2}>{pkg.title}</Text>
        <Text variant="caption">{details.join(" · ")}</Text>
      </View>
      {shortcut !== undefined && (
        <Text variant="mono" tone="quiet">
          {shortcut}
        </Text>
      )}
    </TickRow>
  );
}

interface Props {
  row: ImportRow;
  review: Review;
  isCurrent: boolean;
  onSearch: () => void;
}

export function UnsureCard({ row, review, isCurrent, onSearch }: Props): ReactNode {
  const { choices, isRematch } = review;
  const picked = choices.picks[row.id];
  const isLeftOut = !isRematch && !review.isTicked(row);
  const isAsTyped = picked === null || (!picked && choices.restAsTyped);
  const isPicked = (pkg: Package): boolean =>
    contentsKey(pkg.contents) === contentsKey(picked?.contents ?? []);
  const candidates = shownCandidates(row);
  const offered = !picked || candidates.some(isPicked) ? candidates : [...candidates, picked];

  return (
    <Card
      role="group"
      aria-label={row.draft.title}
      className={classes("mx-4 mb-3 gap-0 p-0", isCurrent && "border-amber")}
    >
      <View className="flex-row gap-3 bg-raised px-3.5 py-2.5">
        <RowWords row={row} pkg={row.draft} />
        {!isRematch && (
          <Text variant="caption" className="pt-0.5">
            Row {row.line}
          </Text>
        )}
      </View>
      {offered.map((pkg, at) => {
        const ticked = !isLeftOut && isPicked(pkg);
        return (
          <Candidate
            key={at}
            pkg={pkg}
            shortcut={isCurrent && at < candidates.length ? at + 1 : undefined}
            ticked={ticked}
            onToggle={() => pick(review, row, ticked ? null : pkg)}
          />
        );
      })}
      <View className="flex-row flex-wrap gap-x-1.5 border-t border-edge px-3.5 py-0.5">
        <Chip
          label="As typed"
          selected={!isLeftOut && isAsTyped}
          onPress={() => pick(review, row, null)}
        />
        {!isRematch && (
          <Chip label="Leave out" selected={isLeftOut} onPress={() => toggle(review, row)} />
        )}
        <Chip
          kind="action"
          icon={IconSearch}
          label="Search"
          aria-label={`Search for ${row.draft.title}`}
          onPress={onSearch}
        />
      </View>
    </Card>
  );
}
