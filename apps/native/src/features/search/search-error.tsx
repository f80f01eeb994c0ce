import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import type { ReactNode } from "react";

import { failureCode } from "@/lib/api/failure";
import { failureMessage } from "@/lib/api/failure-messages";
import { Notice } from "@/ui/notice";

interface Props {
  failure: unknown;
  onRetry: () => void;
}

/** Why a search is short of films. Place it under the rows, where it cannot move them. */
export function SearchError({ failure, onRetry }: Props): ReactNode {
  if (!failure) return null;
  return (
    <Notice
      tone="amber"
      icon={IconCloudOff}
      message={failureMessage(failure)}
      action={failureCode(failure) === "offline" ? undefined : { label: "Retry", onPress: onRetry }}
    />
  );
}
