import IconFileTypeCsv from "@tabler/icons-react-native/IconFileTypeCsv";
import IconFileTypePdf from "@tabler/icons-react-native/IconFileTypePdf";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";

import { useItems, useUnsaved } from "@/lib/collection/hooks";
import { counted, deviceLocale, today } from "@/lib/locale";
import { useAccount } from "@/lib/session";
import { shareCsv, sharePdf } from "@/lib/share-file";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { Text } from "@/ui/text";
import { shelfAsCsv } from "@shelf/rules/export-csv";
import { shelfAsReport } from "@shelf/rules/export-report";

const CHOICES = [
  {
    kind: "PDF",
    icon: IconFileTypePdf,
    title: "Report for insurance",
    about: `Your name, the date, totals by currency and a table of every item.${Platform.OS === "web" ? " Choose Save as PDF in the print dialog." : ""}`,
  },
  {
    kind: "CSV",
    icon: IconFileTypeCsv,
    title: "Spreadsheet",
    about: "One row an item, with every field, your notes included.",
  },
] as const;
type Kind = (typeof CHOICES)[number]["kind"];

export function ExportChoices(): ReactNode {
  const items = useItems();
  const unsaved = useUnsaved().length;
  const { displayName, email } = useAccount();
  const [making, setMaking] = useState<Kind>();
  const [failure, setFailure] = useState<{ kind: Kind; cause: string }>();

  async function make(kind: Kind): Promise<void> {
    const day = today();
    const owner = displayName === null ? email : `${displayName} (${email})`;
    if (kind === "CSV") await shareCsv(`shelf-${day}`, shelfAsCsv(items));
    else await sharePdf(`shelf-${day}`, shelfAsReport(items, { owner, day, locale: deviceLocale }));
  }

  function start(kind: Kind): void {
    setMaking(kind);
    setFailure(undefined);
    make(kind)
      .catch((error: unknown) =>
        setFailure({ kind, cause: error instanceof Error ? error.message : String(error) }),
      )
      .finally(() => setMaking(undefined));
  }

  return (
    <ScrollBody contentContainerClassName="gap-3">
      <Text tone="quiet">
        {counted(items.length, "item")}. The file is made on this device, so it works offline too.
      </Text>
      {unsaved > 0 && (
        <Notice
          tone="amber"
          message={`The file leaves out ${counted(unsaved, "change")} under Not saved.`}
        />
      )}
      {failure && (
        <Notice
          tone="danger"
          message={`The ${failure.kind} couldn't be made. Try again.`}
          detail={failure.cause}
        />
      )}
      {CHOICES.map(({ kind, icon, title, about }) => (
        <Card key={kind}>
          <View className="flex-row items-center gap-3">
            <View className="rounded-lg bg-amber/15 p-2">
              <Icon glyph={icon} size={22} tone="amber" />
            </View>
            <Text role="heading" aria-level={2} variant="heading" className="flex-1">
              {title}
            </Text>
          </View>
          <Text tone="quiet">{about}</Text>
          <Button
            label={`Export ${kind}`}
            variant={kind === "PDF" ? "primary" : "secondary"}
            busy={making === kind}
            disabled={making !== undefined}
            onPress={() => start(kind)}
          />
        </Card>
      ))}
    </ScrollBody>
  );
}
