import IconClipboardList from "@tabler/icons-react-native/IconClipboardList";
import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { useItems, useWishes } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { classes } from "@/ui/classes";
import { CoverFan } from "@/ui/cover-fan";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { FailureNotice } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";

import { ExportHelp } from "./export-help";
import { importKeptList, useKeptListLength } from "./kept-list";
import { MatchAgainNotice } from "./match-again-notice";
import { OwnImports } from "./own-imports";
import { pickFile } from "./pick-file";
import { type Starting, upload, useStartImport } from "./start-import";
import { useFileDrop } from "./use-file-drop";

function ChooseCard({ start, isBusy, error }: Starting): ReactNode {
  const isDragging = useFileDrop((file) =>
    start(async () => `/import/${await upload(file, file.name)}`),
  );
  return (
    <Card className={classes("gap-4 pt-6", isDragging && "border-dashed border-amber bg-amber/10")}>
      <View className="items-center gap-1">
        <CoverFan />
        <Text role="heading" aria-level={2} variant="title" className="pt-1.5 text-center">
          {isDragging ? "Drop it here" : "Bring your collection in"}
        </Text>
        <Text tone="quiet" className="max-w-80 text-center">
          Box sets, prices and dates come as they are. You see it all before anything is added.
        </Text>
      </View>
      <View className="w-full max-w-sm gap-2 self-center">
        <FailureNotice error={error} />
        <Button
          icon={IconFileImport}
          label="Choose a file"
          busy={isBusy}
          onPress={() => start(pickFile)}
        />
        <Button
          variant="secondary"
          icon={IconClipboardList}
          label="Paste a list"
          disabled={isBusy}
          onPress={() => router.push("/import/paste")}
        />
        {Platform.OS === "web" && (
          <Text variant="caption" className="pt-1 text-center">
            Or drop a file anywhere on this page
          </Text>
        )}
      </View>
    </Card>
  );
}

export function ChooseScreen(): ReactNode {
  const starting = useStartImport();
  const keptCount = useKeptListLength();
  const [items, wishes] = [useItems(), useWishes()];
  return (
    <StackScreen title="Import">
      <ScrollBody>
        {keptCount > 0 && (
          <Notice
            tone="info"
            message="Your pasted list"
            detail={`${counted(keptCount, "title")} waiting for you`}
            action={{ label: "Open", onPress: () => starting.start(importKeptList) }}
          />
        )}
        <ChooseCard {...starting} />
        <OwnImports />
        <MatchAgainNotice rows={[...items, ...wishes]} />
        <ExportHelp />
      </ScrollBody>
    </StackScreen>
  );
}
