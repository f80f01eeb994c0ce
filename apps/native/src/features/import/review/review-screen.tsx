import { type ReactNode, useState } from "react";

import { numeral } from "@/lib/locale";
import { Chip, ChipStrip } from "@/ui/chip";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";

import { DiscardButton } from "../discard-button";
import { MatchingProgress } from "../matching-progress";
import { OpenedImport, type StepProps } from "../opened-import";
import { GroupHeader } from "./group-header";
import { AddFooter, RematchFooter } from "./review-footer";
import { ReviewList } from "./review-list";
import { type Group, GROUPS, useReview } from "./use-review";

const GROUP_NAMES: Record<Group, string> = {
  unsure: "Not sure",
  owned: "Already owned",
  unread: "Unread cells",
  unmatched: "Not found",
  sure: "Matched",
};

function ReviewStep({ file, error }: StepProps): ReactNode {
  const review = useReview(file);
  const filled = GROUPS.filter((name) => review.groups[name].length > 0);
  const [chosen, setChosen] = useState<Group>();
  const group = filled.find((name) => name === chosen) ?? filled[0];
  const isMatching = file.nextCursor !== null;
  const Footer = review.isRematch ? RematchFooter : AddFooter;

  return (
    <StackScreen
      title="Review"
      fallback={review.isRematch ? "/import" : `/import/${file.id}`}
      actions={<DiscardButton importId={file.id} />}
      footer={
        isMatching ? (
          <MatchingProgress file={file} error={error} />
        ) : (
          <Footer review={review} total={file.rows.length} />
        )
      }
    >
      <ChipStrip>
        {filled.map((name) => (
          <Chip
            key={name}
            kind="choice"
            label={`${GROUP_NAMES[name]} · ${numeral(review.groups[name].length)}`}
            selected={name === group}
            onPress={() => setChosen(name)}
          />
        ))}
      </ChipStrip>
      {group ? (
        <ReviewList
          key={group}
          review={review}
          group={group}
          header={<GroupHeader file={file} review={review} group={group} />}
        />
      ) : (
        isMatching && <RowsSkeleton />
      )}
    </StackScreen>
  );
}

export function ReviewScreen(): ReactNode {
  return <OpenedImport open={ReviewStep} />;
}
