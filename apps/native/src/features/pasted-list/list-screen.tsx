import type { ReactNode } from "react";
import { View } from "react-native";

import { counted } from "@/lib/locale";
import { newId } from "@/lib/new-id";
import { Button } from "@/ui/button";
import { Cover } from "@/ui/cover";
import { ProgressBar } from "@/ui/progress-bar";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { PastedList } from "@shelf/rules/pasted-list/read-list";

import type { Entry } from "./entries";
import { changeList, useKeptList } from "./kept-list";
import { PasteStep } from "./paste-step";
import { ReviewStep } from "./review-step";
import { useMatching } from "./use-matching";

const COVERS_SHOWN = 4;

interface ProgressProps {
  done: number;
  total: number;
  entries: Entry[];
  onStop: () => void;
}

function MatchingStep({ done, total, entries, onStop }: ProgressProps): ReactNode {
  const latest = entries.filter(({ match }) => match).slice(-COVERS_SHOWN);
  return (
    <StackScreen
      title="Paste a list"
      fallback="/add"
      footer={<Button variant="secondary" label="Stop and review" onPress={onStop} />}
    >
      <View className="flex-1 items-center justify-center gap-4 px-8">
        <View className="h-24 flex-row gap-2">
          {latest.map(({ id, match }) => match && <Cover key={id} of={match} width={64} />)}
        </View>
        <Text variant="title">Finding your films</Text>
        <ProgressBar label="Titles matched" value={done} max={total} className="h-1.5 w-full" />
        <Text tone="quiet">
          {done} of {counted(total, "title")}
        </Text>
      </View>
    </StackScreen>
  );
}

/** Paste, match, review. A list that was left part-way opens at its review. */
export function ListScreen(): ReactNode {
  const list = useKeptList();
  const matching = useMatching();

  function begin({ lines, notTitles }: PastedList): void {
    const entries = lines.map((line): Entry => ({
      ...line,
      id: newId(),
      group: "unchecked",
      match: null,
      chosen: false,
    }));
    changeList(() => ({ entries, notTitles }));
    matching.match(entries);
  }

  if (matching.progress) {
    return <MatchingStep {...matching.progress} entries={list.entries} onStop={matching.stop} />;
  }
  if (list.entries.length === 0) return <PasteStep onMatch={begin} />;
  return <ReviewStep list={list} matching={matching} />;
}
