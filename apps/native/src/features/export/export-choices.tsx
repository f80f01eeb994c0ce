import IconFileTypeCsv from "@tabler/icons-react-native/IconFileTypeCsv";
import IconFileTypePdf from "@tabler/icons-react-native/IconFileTypePdf";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { useItems, useUnsaved } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Icon, type IconComponent } from "@/ui/icon";
import { MoneyField } from "@/ui/money-field";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { Text } from "@/ui/text";

import { useExport } from "./use-export";
import { useSchedules } from "./use-schedules";

interface ChoiceProps {
  icon: IconComponent;
  title: string;
  about: string;
  children: ReactNode;
}

function Choice({ icon, title, about, children }: ChoiceProps): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="rounded-lg bg-amber/15 p-2">
          <Icon glyph={icon} size={22} tone="amber" />
        </View>
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="quiet">{about}</Text>
      {children}
    </Card>
  );
}

export function ExportChoices(): ReactNode {
  const items = useItems();
  const unsaved = useUnsaved().length;
  const schedules = useSchedules();
  const { making, problem, start } = useExport(schedules.above);

  return (
    <>
      {problem && <Notice {...problem} className="mx-4 mb-2" />}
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
        <Choice
          icon={IconFileTypePdf}
          title="Report for insurance"
          about={`A summary to sign, a schedule of the most valuable items, and then every item.${Platform.OS === "web" ? " Choose Save as PDF in the print dialog." : ""}`}
        >
          {schedules.fields.map((field) => (
            <MoneyField
              key={field.currency}
              label={`Schedule items valued above${schedules.fields.length > 1 ? `, in ${field.currency}` : ""}`}
              hint="With no amount, there is no schedule"
              {...field}
            />
          ))}
          <Button
            label="Export PDF"
            busy={making === "PDF"}
            disabled={making !== undefined || !schedules.valid}
            onPress={() => start("PDF")}
          />
        </Choice>
        <Choice
          icon={IconFileTypeCsv}
          title="Spreadsheet"
          about="One row an item, with every field. Importing it gives the same shelf."
        >
          <Button
            variant="secondary"
            label="Export CSV"
            busy={making === "CSV"}
            disabled={making !== undefined}
            onPress={() => start("CSV")}
          />
        </Choice>
      </ScrollBody>
    </>
  );
}
