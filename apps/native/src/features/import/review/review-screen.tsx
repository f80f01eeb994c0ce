import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { numeral } from "@/lib/locale";
import { Chip, ChipStrip } from "@/ui/chip";
import { usePageWidth } from "@/ui/page";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";

import { DiscardButton } from "../discard-button";
import { MatchingProgress } from "../matching-progress";
import { OpenedImport, type StepProps } from "../opened-import";
import { GroupHeader } from "./group-header";
import { ReviewFooter } from "./review-footer";
import { ReviewList } from "./review-list";
import { type Group, GROUPS, useReview } from "./use-review";
import { KEYS_HINT } from "./use-review-keys";

const NARROWEST_WITH_KEYBOARD = 640;

const GROUP_NAMES: Record<Group, string> = {
  unsure: "Not sure",
  owned: "Already owned",
  unread: "Unread cells",
  unmatched: "Not found",
  sure: "Matched",
};

function ReviewStep({ file, error }: StepProps): ReactNode {
  const review = useReview(file);
  const isMatching = file.nextCursor !== null;
  // "Not sure" is there from the start, so that its first row does not swap the list under a finger.
  const offered = GROUPS.filter(
    (name) => review.groups[name].length > 0 || (isMatching && name === "unsure"),
  );
  const [chosen, setChosen] = useState<Group>();
  const group = offered.find((name) => name === chosen) ?? offered[0] ?? "unsure";
  const hasKeyboard = usePageWidth() >= NARROWEST_WITH_KEYBOARD && Platform.OS === "web";

  return (
    <StackScreen
      title="Review"
      fallback={review.isRematch ? "/import" : `/import/${file.id}`}
      actions={<DiscardButton importId={file.id} />}
      footer={
        isMatching ? (
          <MatchingProgress file={file} error={error} />
        ) : (
          <ReviewFooter
            review={review}
            total={file.rows.length}
            onRestKept={group === "unsure" ? () => setChosen(offered[1]) : undefined}
          />
        )
      }
    >
      <ChipStrip>
        {offered.map((name) => (
          <Chip
            key={name}
            kind="choice"
            label={`${GROUP_NAMES[name]} · ${numeral(review.groups[name].length)}`}
            selected={name === group}
            onPress={() => setChosen(name)}
          />
        ))}
      </ChipStrip>
      {hasKeyboard && (
        <Text variant="mono" tone="quiet" className="px-4 py-1.5 text-xs">
          {KEYS_HINT}
        </Text>
      )}
      <ReviewList
        key={group}
        review={review}
        group={group}
        header={<GroupHeader file={file} review={review} group={group} />}
      />
    </StackScreen>
  );
}

export function ReviewScreen(): ReactNode {
  return <OpenedImport open={ReviewStep} />;
}
