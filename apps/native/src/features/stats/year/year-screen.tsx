import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { type ReactNode, type Ref, useRef, useState } from "react";
import { View } from "react-native";

import { useCollectionReady } from "@/lib/collection/hooks";
import { sharePicture } from "@/lib/share-file";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Chip, ChipStrip } from "@/ui/chip";
import { EmptyView } from "@/ui/empty-view";
import { GUTTER, ScrollBody, usePageWidth } from "@/ui/page";
import { Row, RowGroup, SwitchRow } from "@/ui/rows";
import { StackScreen } from "@/ui/stack-screen";
import type { Shelf } from "@shelf/rules/statistics/owned-works";
import { yearReviewOf, yearsToReview } from "@shelf/rules/statistics/year-review";

import { openFigure } from "../figures/figure-link";
import { useShelf, worksMeasure } from "../figures/scope";
import { WhenLoaded } from "../still-loading";
import { type YearLine, yearLines } from "./year-lines";
import { PICTURE, YearPicture } from "./year-picture";

/** Leaves the switch for amounts in view under the picture. */
const LARGEST_PREVIEW = 0.88;

export function YearScreen(): ReactNode {
  const shelf = useShelf();
  const ready = useCollectionReady();
  const picture = useRef<View>(null);
  const [chosen, setChosen] = useState<string>();
  const [sharing, setSharing] = useState(false);
  const years = yearsToReview(shelf.items);
  const year = years.find((each) => each === chosen) ?? years[0];

  async function share(): Promise<void> {
    if (!picture.current) return;
    setSharing(true);
    await sharePicture(`shelf-${year}`, picture.current).catch(() =>
      showToast("The picture could not be shared. Try again.", { tone: "error" }),
    );
    setSharing(false);
  }

  return (
    <StackScreen
      title="Year in review"
      fallback="/stats"
      footer={
        ready &&
        year !== undefined && (
          <Button label="Share the picture" icon={IconShare2} busy={sharing} onPress={share} />
        )
      }
    >
      <WhenLoaded>
        {years.length > 1 && (
          <View role="radiogroup" aria-label="Year">
            <ChipStrip>
              {years.map((each) => (
                <Chip
                  key={each}
                  kind="choice"
                  label={each}
                  selected={each === year}
                  onPress={() => setChosen(each)}
                />
              ))}
            </ChipStrip>
          </View>
        )}
        {year ? (
          <Review shelf={shelf} year={year} picture={picture} />
        ) : (
          <EmptyView
            icon={IconCalendar}
            title="No year to review yet"
            hint="Add an item, or give an imported one its purchase date."
          />
        )}
      </WhenLoaded>
    </StackScreen>
  );
}

function Review({
  shelf,
  year,
  picture,
}: {
  shelf: Shelf;
  year: string;
  picture: Ref<View>;
}): ReactNode {
  const [withAmounts, setWithAmounts] = useState(false);
  const scale = Math.min((usePageWidth() - 2 * GUTTER - 2) / PICTURE.width, LARGEST_PREVIEW);
  const review = yearReviewOf(shelf, year);
  const lines = yearLines(review, worksMeasure(shelf));
  const figureRow = ({ figure, ...words }: YearLine): ReactNode => (
    <Row key={words.label} {...words} onPress={() => openFigure(figure, year)} />
  );
  return (
    <ScrollBody contentContainerClassName="gap-3">
      <View
        accessible
        role="img"
        aria-label={`${year} in review, as a picture. Its figures follow.`}
        className="self-center overflow-hidden rounded-2xl border border-line"
      >
        <View style={{ width: PICTURE.width * scale, height: PICTURE.height * scale }}>
          <View style={{ ...PICTURE, transformOrigin: "top left", transform: [{ scale }] }}>
            <YearPicture
              ref={picture}
              review={review}
              lines={withAmounts ? lines : { ...lines, amounts: [] }}
            />
          </View>
        </View>
      </View>
      {lines.amounts.length > 0 && (
        <RowGroup>
          <SwitchRow
            label="Show amounts in the picture"
            value={withAmounts}
            onChange={setWithAmounts}
          />
        </RowGroup>
      )}
      <RowGroup>
        {lines.counts.map(figureRow)}
        {lines.leaders.map(({ label, value, detail, figure }) => (
          <Row
            key={label}
            label={value}
            detail={`${label} · ${detail}`}
            onPress={() => openFigure(figure, `${year} · ${value}`)}
          />
        ))}
        {lines.amounts.map(figureRow)}
      </RowGroup>
    </ScrollBody>
  );
}
