import IconFileOff from "@tabler/icons-react-native/IconFileOff";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { FAILURE_MESSAGES } from "@/lib/api/failure-messages";
import { EmptyView } from "@/ui/empty-view";
import { StackScreen } from "@/ui/stack-screen";

import { CheckStep } from "./check/check-step";
import { DiscardButton } from "./discard-button";
import { OpenedImport, type StepProps } from "./opened-import";
import { SummaryStep } from "./summary/summary-step";

function EndedStep({ file }: StepProps): ReactNode {
  return (
    <StackScreen title="Import" fallback="/import" actions={<DiscardButton importId={file.id} />}>
      <EmptyView
        icon={IconFileOff}
        title="Nothing was added"
        hint={file.problem ?? FAILURE_MESSAGES.IMPORT_EXPIRED}
        action={{ label: "Start again", onPress: () => router.dismissTo("/import") }}
      />
    </StackScreen>
  );
}

export function ImportScreen(): ReactNode {
  return (
    <OpenedImport unanswered={CheckStep} open={CheckStep} added={SummaryStep} ended={EndedStep} />
  );
}
