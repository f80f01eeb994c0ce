import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/ui/icon-button";

import { useUnreadCount } from "./use-inbox";

export function InboxButton(): ReactNode {
  const unread = useUnreadCount();
  return (
    <IconButton
      icon={IconMessageCircle}
      label={unread > 0 ? `Inbox, ${unread} unread` : "Inbox"}
      badge={unread}
      onPress={() => router.push("/inbox")}
    />
  );
}
