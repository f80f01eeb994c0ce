import IconBooks from "@tabler/icons-react-native/IconBooks";
import type { ReactNode } from "react";

import { BlankSlate } from "@/ui/blank-slate";
import { TabScreen } from "@/ui/tab-screen";

export function CollectionScreen(): ReactNode {
  return (
    <TabScreen title="Collection">
      <BlankSlate icon={IconBooks} title="Your shelf is empty" />
    </TabScreen>
  );
}
