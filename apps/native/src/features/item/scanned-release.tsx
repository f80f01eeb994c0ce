import { router } from "expo-router";
import type { ReactNode } from "react";

import { useRelease } from "@/features/releases/use-release";
import { VERDICT_LABELS } from "@/features/releases/verdict-labels";
import { Notice } from "@/ui/notice";

const FILLED_IN = "Filled in from the barcode";

/** Says how far the scan that filled the form in is trusted, and offers a way out of a wrong match. */
export function ScannedRelease({ id, barcode }: { id: string; barcode: string }): ReactNode {
  const { data: release } = useRelease(id);
  const verdict = release && VERDICT_LABELS[release.status];
  return (
    <Notice
      tone={verdict?.tone}
      icon={verdict?.icon}
      message={verdict?.sentence ?? FILLED_IN}
      detail={verdict && FILLED_IN}
      action={{
        label: "Wrong film?",
        onPress: () => router.replace({ pathname: "/release/new", params: { barcode } }),
      }}
    />
  );
}
