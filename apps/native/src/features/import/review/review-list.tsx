import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef, useState } from "react";

import type { ImportRow } from "@shelf/api/schemas/imports";

import { isMatched } from "./drafts";
import { toggle } from "./row-actions";
import { RowLine } from "./row-line";
import { RowSheet } from "./row-sheet";
import { UnsureCard } from "./unsure-card";
import type { Group, Review } from "./use-review";
import { useReviewKeys } from "./use-review-keys";

const NO_SCROLL_ANCHORING = { disabled: true };

interface Props {
  review: Review;
  group: Group;
  header: ReactElement;
}

export function ReviewList({ review, group, header }: Props): ReactNode {
  const rows = review.groups[group];
  const list = useRef<FlashListRef<ImportRow>>(null);
  const [sought, setSought] = useState<ImportRow>();
  const current = useReviewKeys({
    review,
    rows,
    onMove: (index) => void list.current?.scrollToIndex({ index, viewPosition: 0.5 }),
    onSearch: setSought,
  });

  function drawRow({ item: row }: { item: ImportRow }): ReactElement {
    const shared = { row, isCurrent: row === current, onSearch: () => setSought(row) };
    if (group === "unsure") return <UnsureCard {...shared} review={review} />;
    const picked = review.choices.picks[row.id];
    const needsMatch = review.isRematch && !isMatched(row, picked);
    const onToggle = needsMatch ? shared.onSearch : () => toggle(review, row);
    return (
      <RowLine {...shared} picked={picked} ticked={review.isTicked(row)} onToggle={onToggle} />
    );
  }

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        renderItem={drawRow}
        ListHeaderComponent={header}
      />
      {sought && <RowSheet row={sought} review={review} onClose={() => setSought(undefined)} />}
    </>
  );
}
