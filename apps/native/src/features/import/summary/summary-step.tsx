import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconCrown from "@tabler/icons-react-native/IconCrown";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useProGate } from "@/features/plan/use-pro-gate";
import { waitsForPro } from "@/lib/collection/engine/operation";
import { counted } from "@/lib/locale";
import { dayOf } from "@/lib/times";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { FailureNotice } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";

import { ImportHero } from "../import-hero";
import { importName, itemsAndWishes } from "../import-words";
import { useImportedBy } from "../imported";
import type { StepProps } from "../opened-import";
import { type Outcome, RowCount } from "../row-count";
import { MatchAgainNotice } from "../start/match-again-notice";
import { undoImport } from "./undo";

async function undo(importId: string): Promise<void> {
  if (!(await undoImport(importId))) return;
  showToast("Import undone");
  router.dismissTo("/import");
}

const openNotSaved = (): void => router.push("/not-saved");

export function SummaryStep({ file }: StepProps): ReactNode {
  const { items, wishes, waiting, count } = useImportedBy()(file.id);
  const { openPaywall } = useProGate();
  const undoing = useMutation({ mutationFn: undo });
  const forPro = waiting.filter(waitsForPro).length;
  const outcomes: Outcome[] = [
    { label: "On your shelf", count: items.length },
    { label: "On your wishlist", count: wishes.length },
    { label: "Waiting for Pro", count: forPro, onPress: openNotSaved },
    { label: "Not saved", count: waiting.length - forPro, onPress: openNotSaved },
    {
      label: "Not added",
      detail: "Already owned, unticked, deleted since, or waiting on another device",
      count: file.progress.total - count,
    },
  ];

  return (
    <StackScreen
      title="Imported"
      fallback="/import"
      footer={
        items.length === 0 && wishes.length > 0 ? (
          <Button label="See your wishlist" onPress={() => router.dismissTo("/wishlist")} />
        ) : (
          <Button label="See your shelf" onPress={() => router.dismissTo("/")} />
        )
      }
    >
      <ScrollBody>
        <ImportHero
          covers={items.length > 0 ? items : wishes}
          overline={dayOf(file.createdAt)}
          headline={`${itemsAndWishes(items.length, wishes.length)} added`}
          line={importName(file)}
        />
        {forPro > 0 && (
          <Notice
            tone="amber"
            icon={IconCrown}
            message={`${counted(forPro, "item")} waiting for Pro`}
            detail="Kept on this device until then."
            action={{ label: "Unlock", onPress: () => openPaywall("limit") }}
          />
        )}
        <RowCount file={file} outcomes={outcomes} />
        <MatchAgainNotice rows={items} importId={file.id} />
        <FailureNotice error={undoing.error} />
        <Button
          variant="danger"
          icon={IconArrowBackUp}
          label="Undo this import"
          busy={undoing.isPending}
          onPress={() => undoing.mutate(file.id)}
        />
      </ScrollBody>
    </StackScreen>
  );
}
