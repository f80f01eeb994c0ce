import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { titleWithYear } from "@/features/film/film-words";
import { useItems } from "@/lib/collection/hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { StackScreen } from "@/ui/stack-screen";
import { sameContents } from "@shelf/rules/trust";

import { ChangeCopyButton } from "./change-copy-button";
import { itemFormFor } from "./item-form-link";
import { ReleaseReport } from "./release-report";
import { type Submitted, SubmitForm } from "./submit-form";

export function SubmitReleaseScreen(): ReactNode {
  const [submitted, setSubmitted] = useState<Submitted>();
  const items = useItems();
  if (!submitted) return <SubmitForm onSubmitted={setSubmitted} />;

  const { release, claim } = submitted;
  const { barcode, format } = release;
  const wrongCopy = items.find(
    (item) => item.barcode === barcode && !(item.format === format && sameContents(item, claim)),
  );
  return (
    <StackScreen
      title="Release submitted"
      footer={
        wrongCopy ? (
          <ChangeCopyButton item={wrongCopy} claim={claim} format={format} />
        ) : (
          <Button
            label="Add to collection"
            onPress={() => router.replace(itemFormFor(release, claim))}
          />
        )
      }
    >
      <ScrollBody>
        {!sameContents(release, claim) && (
          <Notice
            tone="info"
            message={`Your match, ${titleWithYear(claim)}, is on record`}
            detail="It takes over once more collectors pick it than the match below. Your own copy can name either."
          />
        )}
        <ReleaseReport release={release} />
      </ScrollBody>
    </StackScreen>
  );
}
