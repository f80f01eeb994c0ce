import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { contentsKey, contentsLabel, type Work } from "@shelf/rules/contents";

import { ContentsEditor } from "./contents-editor";

interface Props {
  title: string;
  /** Ticked at the start. */
  contents: Work[];
  offered?: Work[];
  /** Lets the case be left with no works, like a disc added by hand. */
  mayBeEmpty?: boolean;
  confirmLabel: string;
  onConfirm: (contents: Work[]) => void;
  onClose: () => void;
}

/** Asks what is in a case. Nothing changes until it is confirmed. */
export function ContentsSheet({ onConfirm, onClose, ...sheet }: Props): ReactNode {
  const [contents, setContents] = useState(sheet.contents);
  const isEmpty = contents.length === 0;

  async function leave(): Promise<void> {
    const unchanged = contentsKey(contents) === contentsKey(sheet.contents);
    const question = { title: "Discard your changes?", confirmLabel: "Discard", destructive: true };
    if (unchanged || (await askToConfirm(question))) onClose();
  }

  return (
    <Sheet
      open
      title={sheet.title}
      onClose={leave}
      header={
        <Text role="status" tone="quiet" className="-mt-3">
          {isEmpty ? "What is in the case?" : `${contentsLabel(contents) || "1 film"} in the case`}
        </Text>
      }
      footer={
        <Button
          label={sheet.confirmLabel}
          disabled={isEmpty && !sheet.mayBeEmpty}
          className="flex-1"
          onPress={() => {
            onClose();
            onConfirm(contents);
          }}
        />
      }
    >
      {/* Tall from the start: a sheet that grew would move its rows under a finger. */}
      <View className="min-h-140">
        <ContentsEditor contents={contents} offered={sheet.offered} onChange={setContents} />
      </View>
    </Sheet>
  );
}
