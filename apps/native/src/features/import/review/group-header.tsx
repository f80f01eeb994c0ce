import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { counted, numeral } from "@/lib/locale";
import { type Action, Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { usePageWidth } from "@/ui/page";
import { Text } from "@/ui/text";

import { choose } from "../choices";
import type { LoadedImport } from "../use-import";
import type { Group, Review } from "./use-review";
import { KEYS_HINT } from "./use-review-keys";

const NARROWEST_WITH_KEYBOARD = 640;

const CAPTIONS: Record<Group, string> = {
  unsure: "Tap the right one. Any that you skip stay as typed.",
  owned: "You have these already. Tick one to add another copy.",
  unread: "These cells could not be read, so their text goes in the notes.",
  unmatched: "These stay as typed. Search for one now, or match them later.",
  sure: "Nothing to do here, unless one looks wrong.",
};

function actionFor(
  group: Group,
  { importId, choices, groups, isTicked }: Review,
): Action | undefined {
  if (group === "unsure" && !choices.restAsTyped) {
    return {
      label: "Keep the rest as typed",
      onPress: () => choose(importId, { restAsTyped: true }),
    };
  }
  if (group !== "owned") return undefined;
  const addsOwned = !groups.owned.every(isTicked);
  const decided = groups.owned.filter(({ id }) => id in choices.ticks);
  const ticks = Object.fromEntries(decided.map(({ id }) => [id, addsOwned]));
  return {
    label: addsOwned ? "Tick all" : "Untick all",
    onPress: () => choose(importId, { addsOwned, ticks }),
  };
}

interface Props {
  file: LoadedImport;
  review: Review;
  group: Group;
}

function SameFileNotice({ file, review: { groups, choices } }: Props): ReactNode {
  const missing = file.rows.length - groups.owned.length;
  const isOffered = missing > 0 && !choices.addsMissing;
  const tickMissing = {
    label: `Tick ${numeral(missing)}`,
    onPress: () => choose(file.id, { addsMissing: true }),
  };
  return (
    <Notice
      tone="info"
      message="You have imported this file before"
      detail={`Only what you tick is added.${isOffered ? ` ${counted(missing, "row matches", "rows match")} nothing that you have.` : ""}`}
      action={isOffered ? tickMissing : undefined}
    />
  );
}

export function GroupHeader(props: Props): ReactNode {
  const { file, review, group } = props;
  const action = actionFor(group, review);
  const hasKeyboard = usePageWidth() >= NARROWEST_WITH_KEYBOARD && Platform.OS === "web";
  return (
    <View className="gap-2 px-4 pt-1 pb-2">
      {review.earlier && <SameFileNotice {...props} />}
      {file.degraded && (
        <Notice
          tone="amber"
          message="The movie database did not always answer"
          detail="Rows that it missed stay as typed, and can be matched later."
        />
      )}
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text tone="quiet">{CAPTIONS[group]}</Text>
          {hasKeyboard && <Text variant="caption">{KEYS_HINT}</Text>}
        </View>
        {action && <Button small variant="secondary" className="max-w-1/2" {...action} />}
      </View>
    </View>
  );
}
