import { router } from "expo-router";
import type { ReactNode } from "react";

import { price } from "@/lib/locale";
import { Button } from "@/ui/button";
import { ScrollBody } from "@/ui/page";
import { FailureNotice } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";
import { SOURCE_NAMES } from "@shelf/rules/imports";

import { DiscardButton } from "../discard-button";
import { ImportHero } from "../import-hero";
import { itemsAndWishes } from "../import-words";
import { MatchingProgress } from "../matching-progress";
import { lacksFormat, type StepProps } from "../opened-import";
import { RowCount } from "../row-count";
import { Columns } from "./columns";
import { Questions } from "./questions";
import { type Answering, useAnswers } from "./use-answers";

function NextButton({ file, answers, isSaving }: Answering & Pick<StepProps, "file">): ReactNode {
  if (file.progress.total === 0)
    return <Button label="Choose another file" onPress={() => router.dismissTo("/import")} />;
  const needsFormat = lacksFormat({ ...file, answers });
  return (
    <Button
      label={needsFormat ? "Choose a format to go on" : "Review the matches"}
      disabled={needsFormat}
      busy={isSaving}
      onPress={() => router.push(`/import/${file.id}/review`)}
    />
  );
}

/** What was understood of the file. Matching goes on meanwhile. */
export function CheckStep({ file, error }: StepProps): ReactNode {
  const { items, wishes, paid } = file.totals;
  const answering = useAnswers(file);
  const amounts = paid.map(({ amount, currency }) => price(amount, currency)).join(" + ");

  return (
    <StackScreen
      title="Check"
      fallback="/import"
      actions={<DiscardButton importId={file.id} />}
      footer={
        <>
          <FailureNotice error={answering.error} />
          <MatchingProgress file={file} error={!answering.error && error} />
          <NextButton file={file} {...answering} />
        </>
      }
    >
      <ScrollBody>
        <ImportHero
          covers={file.rows.slice(0, 5).map(({ draft }) => draft)}
          overline={SOURCE_NAMES[file.source]}
          headline={items + wishes > 0 ? itemsAndWishes(items, wishes) : "No films or series"}
          line={[amounts && `${amounts} paid`, file.name].filter(Boolean).join(" · ")}
        />
        <Questions file={file} {...answering} />
        <Columns {...answering} />
        <RowCount
          file={file}
          outcomes={[
            { label: "Items", count: items },
            { label: "Wishes", count: wishes },
          ]}
        />
      </ScrollBody>
    </StackScreen>
  );
}
