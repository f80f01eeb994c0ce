import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { failureMessage } from "@/lib/api/failure-messages";
import { showToast } from "@/lib/toast";
import { askToConfirm } from "@/ui/confirm";
import { IconButton } from "@/ui/icon-button";

import { deleteImport } from "./use-import";

async function discard(importId: string): Promise<void> {
  const confirmed = await askToConfirm({
    title: "Discard this import?",
    message: "Your choices so far are lost. Your shelf stays as it is.",
    confirmLabel: "Discard",
    destructive: true,
  });
  if (!confirmed) return;
  try {
    await deleteImport(importId);
    router.dismissTo("/import");
  } catch (error) {
    showToast(failureMessage(error), { tone: "error" });
  }
}

export function DiscardButton({ importId }: { importId: string }): ReactNode {
  return (
    <IconButton
      icon={IconTrash}
      tone="quiet"
      label="Discard this import"
      onPress={() => discard(importId)}
    />
  );
}
