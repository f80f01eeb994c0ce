import type { ReactNode } from "react";
import { View } from "react-native";

import { counted } from "@/lib/locale";
import { Button } from "@/ui/button";
import type { Option } from "@/ui/option";
import { PickerChip } from "@/ui/picker";
import { RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { type Meaning, MEANING_NAMES } from "@shelf/rules/imports";

import type { Answering } from "./use-answers";

/** A picker draws null quietly. */
const pickerValue = (meaning: Meaning): Meaning | null => (meaning === "unused" ? null : meaning);

const MEANINGS: Option<Meaning | null>[] = Object.entries(MEANING_NAMES).map(
  ([meaning, label]) => ({
    value: pickerValue(meaning as Meaning),
    label,
  }),
);

export function Columns({ columns, change }: Answering): ReactNode {
  if (columns.length === 0) return null;
  const unused = columns.filter(({ meaning }) => meaning === "unused");
  const hasSheets = columns.some(({ sheet }) => sheet !== columns[0]?.sheet);

  return (
    <Section title="Columns" caption="Change any that was misread.">
      <RowGroup>
        {columns.map(({ id, sheet, heading, samples, meaning }, at) => {
          const name = `${hasSheets ? `${sheet} › ` : ""}${heading || `Column ${at + 1}`}`;
          return (
            <View key={id} className="flex-row items-center gap-3 py-2 pr-3 pl-4">
              <View className="min-w-20 flex-1 gap-0.5">
                <Text variant="label" numberOfLines={2}>
                  {name}
                </Text>
                <Text variant="caption" numberOfLines={1}>
                  {samples.join(" · ")}
                </Text>
              </View>
              <PickerChip
                label={name}
                placeholder={MEANING_NAMES.unused}
                options={MEANINGS}
                value={pickerValue(meaning)}
                onChange={(picked) => change({ columns: [{ id, meaning: picked ?? "unused" }] })}
              />
            </View>
          );
        })}
        {unused.length > 0 && (
          <Button
            small
            variant="plain"
            className="min-h-12"
            label={`Keep ${counted(unused.length, "unused column")} in the notes`}
            onPress={() => change({ columns: unused.map(({ id }) => ({ id, meaning: "notes" })) })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
