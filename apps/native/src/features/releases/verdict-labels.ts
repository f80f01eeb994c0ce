import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconCircleX from "@tabler/icons-react-native/IconCircleX";
import IconClock from "@tabler/icons-react-native/IconClock";

import type { IconComponent } from "@/ui/icon";
import type { Verdict } from "@shelf/rules/trust";

interface VerdictLabel {
  name: string;
  /** It speaks of the match, since no barcode can show that a disc is genuine. */
  sentence: string;
  tone: "good" | "amber" | "danger";
  icon: IconComponent;
}

export const VERDICT_LABELS: Record<Verdict, VerdictLabel> = {
  verified: {
    name: "Verified",
    sentence: "Barcode match verified",
    tone: "good",
    icon: IconCircleCheck,
  },
  pending: {
    name: "Pending",
    sentence: "Barcode match not yet verified",
    tone: "amber",
    icon: IconClock,
  },
  rejected: {
    name: "Rejected",
    sentence: "Barcode match rejected",
    tone: "danger",
    icon: IconCircleX,
  },
};
