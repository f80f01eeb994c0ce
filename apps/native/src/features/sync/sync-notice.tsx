import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconCloudUpload from "@tabler/icons-react-native/IconCloudUpload";
import IconWifiOff from "@tabler/icons-react-native/IconWifiOff";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FAILURE_MESSAGES } from "@/lib/api/failure-messages";
import { requestSync } from "@/lib/collection/actions";
import {
  useSyncProblem,
  useUnsaved,
  useWaitingCount,
  useWaitingForPro,
} from "@/lib/collection/hooks";
import { useConnection } from "@/lib/connection";
import { counted } from "@/lib/locale";
import { classes } from "@/ui/classes";
import { Notice } from "@/ui/notice";

/** Fewer than this are gone in a blink, and a notice would only make the shelf jump. */
const LONG_QUEUE = 10;

function ConnectionNotice(): ReactNode {
  const connection = useConnection();
  const problem = useSyncProblem();
  const waiting = useWaitingCount();
  const queue = `${counted(waiting, "change")} waiting to sync`;
  const detail = waiting > 0 ? queue : "Changes are kept here and sync later";

  if (connection === "offline") {
    return <Notice icon={IconWifiOff} message={FAILURE_MESSAGES.offline} detail={detail} />;
  }
  if (problem === "storage-full") {
    return (
      <Notice
        tone="amber"
        message="This device's storage is full"
        detail="Free some space to save changes here"
        action={{ label: "Retry", onPress: requestSync }}
      />
    );
  }
  if (connection === "unreachable" || problem === "failing") {
    return (
      <Notice
        tone="amber"
        icon={IconCloudOff}
        message={
          connection === "online" ? "The server is having trouble" : FAILURE_MESSAGES.unreachable
        }
        detail={detail}
        action={{ label: "Retry", onPress: requestSync }}
      />
    );
  }
  return <Notice icon={IconCloudUpload} message={queue} />;
}

/** Says what has not reached the server, and why. Shows nothing while all is well. */
export function SyncNotice({ className }: { className?: string }): ReactNode {
  const connection = useConnection();
  const problem = useSyncProblem();
  const waiting = useWaitingCount();
  const unsaved = useUnsaved().length;
  const allWaitForPro = useWaitingForPro().length === unsaved;
  const isDelayed = connection !== "online" || waiting >= (problem ? 1 : LONG_QUEUE);
  const showsConnection = isDelayed || problem === "failing" || problem === "storage-full";
  if (!showsConnection && unsaved === 0) return null;

  return (
    <View className={classes("gap-2", className)}>
      {showsConnection && <ConnectionNotice />}
      {unsaved > 0 && (
        <Notice
          tone={allWaitForPro ? "amber" : "danger"}
          message="Not saved"
          detail={
            allWaitForPro
              ? `${counted(unsaved, "item")} waiting for Pro`
              : `${counted(unsaved, "change")} kept on this device`
          }
          action={{ label: "Review", onPress: () => router.push("/not-saved") }}
        />
      )}
    </View>
  );
}
