import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/ui/icon-button";

import { useInbox } from "./use-inbox";

export function InboxButton(): ReactNode {
  const unread = useInbox().data?.pages[0]?.unread ?? 0;
  return (
    <IconButton
      icon={IconMessageCircle}
      label={unread > 0 ? `Inbox, ${unread} unread` : "Inbox"}
      badge={unread}
      onPress={() => router.push("/inbox")}
    />
  );
}
