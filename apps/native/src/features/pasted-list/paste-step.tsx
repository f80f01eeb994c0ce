import { useAtom } from "jotai";
import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";

import { AddingAsChip } from "@/features/item/adding-as";
import { CapacityNotice } from "@/features/item/capacity-notice";
import { counted, deviceLocale } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Field } from "@/ui/field";
import { Notice } from "@/ui/notice";
import { FormScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { localDay } from "@shelf/rules/day";
import {
  MAX_LIST_LINES,
  type PastedList,
  readPastedList,
} from "@shelf/rules/pasted-list/read-list";

import { pastedTextAtom } from "./kept-list";

const BOX = { height: 260 };
const EXAMPLE = "Alien (1979)\nThe Matrix 4K steelbook\n3. Spirited Away\n• Jaws, DVD";

function read(text: string): PastedList {
  return readPastedList(text, { locale: deviceLocale, today: localDay(new Date()) });
}

function tally({ lines, notTitles }: PastedList): string {
  if (notTitles.length > 0) {
    return `${counted(lines.length, "title")}, and ${counted(notTitles.length, "line")} with none`;
  }
  if (lines.length > 0) return counted(lines.length, "title");
  return `Up to ${MAX_LIST_LINES}. Bullets, numbering and typos are fine.`;
}

function UnusedColumns({ names }: { names: string[] }): ReactNode {
  if (names.length > 0) return <Notice message="Columns left out" detail={names.join(", ")} />;
  return (
    <Notice
      message="Only titles, years, formats and conditions are read"
      detail="Include the row of headings to bring prices, dates and notes too."
    />
  );
}

export function PasteStep({ onMatch }: { onMatch: (list: PastedList) => void }): ReactNode {
  const [text, setText] = useAtom(pastedTextAtom);
  const list = read(useDeferredValue(text));
  const { lines, unusedColumns, problem } = list;

  function match(): void {
    const latest = read(text);
    if (latest.lines.length > 0 && !latest.problem) onMatch(latest);
  }

  return (
    <FormScreen
      title="Paste a list"
      fallback="/add"
      footer={
        <Button
          label={lines.length > 0 ? `Match ${counted(lines.length, "title")}` : "Match titles"}
          disabled={lines.length === 0 || problem !== undefined}
          onPress={match}
        />
      }
    >
      <Text tone="quiet">
        One title a line, or rows copied from a spreadsheet. You check every match before anything
        is added.
      </Text>
      <Field
        label="Titles"
        multiline
        autoFocus={text === ""}
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={EXAMPLE}
        style={BOX}
        value={text}
        onChangeText={setText}
        error={problem}
        hint={tally(list)}
      />
      <View className="-my-2 items-start">
        <AddingAsChip />
      </View>
      {unusedColumns && <UnusedColumns names={unusedColumns} />}
      {!problem && <CapacityNotice wanted={lines.length} />}
    </FormScreen>
  );
}
