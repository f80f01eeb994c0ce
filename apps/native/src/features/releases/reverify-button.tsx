import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { api, unwrap } from "@/lib/api/client";
import { failureCode } from "@/lib/api/failure";
import { refreshAfter } from "@/lib/queries";
import { clockTime } from "@/lib/times";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { FailureNotice } from "@/ui/query-view";
import { Text } from "@/ui/text";
import type { Release } from "@shelf/api/schemas/releases";
import { REVERIFY_WAIT_MS } from "@shelf/rules/trust";

import { rememberRelease } from "./use-release";
import { VERDICT_LABELS } from "./verdict-labels";

const MINUTE = 60_000;
const ASK_AGAIN_MS = 15_000;

/** The server's clock decides, so when the wait seems over, this asks until the server agrees. */
function useRefreshWhenDue({ reverifyAt }: Release): void {
  useEffect(() => {
    if (!reverifyAt) return;
    const wait = Math.min(Date.parse(reverifyAt) - Date.now(), REVERIFY_WAIT_MS);
    let timer = setTimeout(function ask() {
      void refreshAfter("claim");
      timer = setTimeout(ask, ASK_AGAIN_MS);
    }, wait);
    return () => clearTimeout(timer);
  }, [reverifyAt]);
}

function whyNot({ mayReverify, reverifyAt }: Release): string | undefined {
  if (!mayReverify) return "Only its submitter or an owner of a copy can re-verify it.";
  if (!reverifyAt) return undefined;
  return `You can re-verify again at ${clockTime(Math.ceil(Date.parse(reverifyAt) / MINUTE) * MINUTE)}.`;
}

export function ReverifyButton({ release }: { release: Release }): ReactNode {
  const { id } = release;
  useRefreshWhenDue(release);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => unwrap(api.POST("/releases/{id}/verify", { params: { path: { id } } })),
    onSuccess(checked) {
      rememberRelease(checked);
      showToast(
        `${VERDICT_LABELS[checked.status].name}, with a trust score of ${checked.trustScore}`,
      );
    },
    onError: () => void refreshAfter("claim"),
  });
  const refusal = whyNot(release);

  return (
    <>
      <FailureNotice error={failureCode(error) === "VERIFIED_RECENTLY" ? null : error} />
      <Button
        variant="secondary"
        icon={IconRefresh}
        label="Re-verify barcode"
        busy={isPending}
        disabled={refusal !== undefined}
        onPress={mutate}
      />
      {refusal && (
        <Text role="status" variant="caption" className="text-center">
          {refusal}
        </Text>
      )}
    </>
  );
}
