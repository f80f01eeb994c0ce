import IconPencil from "@tabler/icons-react-native/IconPencil";
import type { ReactNode } from "react";

import { Notice } from "@/ui/notice";

import type { OpenedDraft } from "./use-opened-draft";

export function DraftNotice({ restored, startOver }: OpenedDraft): ReactNode {
  if (!restored) return null;
  return (
    <Notice
      icon={IconPencil}
      message="Continuing your draft"
      action={{ label: "Start over", onPress: startOver }}
    />
  );
}
