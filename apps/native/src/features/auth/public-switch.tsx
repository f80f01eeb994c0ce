import IconWorld from "@tabler/icons-react-native/IconWorld";
import type { ReactNode } from "react";

import { SwitchRow } from "@/ui/rows";

interface Props {
  value: boolean;
  onChange: (isPublic: boolean) => void;
  disabled?: boolean;
}

export function PublicSwitch(props: Props): ReactNode {
  return (
    <SwitchRow
      icon={IconWorld}
      label="Public profile"
      detail="Others can find you, follow you and see your films. Prices and notes always stay private."
      {...props}
    />
  );
}
