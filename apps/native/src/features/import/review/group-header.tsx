import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { StarterNote } from "@/features/search/starter-note";
import { api, unwrap } from "@/lib/api/client";
import { numeral } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";

import { choose } from "../choices";
import type { LoadedImport } from "../use-import";
import type { Group, Review } from "./use-review";

const CAPTIONS: Record<Group, string> = {
  unsure: "Tap the right one, if any. The rest stay as typed.",
  owned: "Tick one to add another copy.",
  unread: "What could not be read is kept in the notes.",
  unmatched: "These stay as typed. Search now, or match them later.",
  sure: "Nothing to do here, unless one looks wrong.",
};

interface Props {
  file: LoadedImport;
  review: Review;
  group: Group;
}

function TickOwnedButton({ review: { importId, choices, groups, isTicked } }: Props): ReactNode {
  const addsOwned = !groups.owned.every(isTicked);

  function tickAll(): void {
    const decided = groups.owned.filter(({ id }) => id in choices.ticks);
    choose(importId, {
      addsOwned,
      ticks: Object.fromEntries(decided.map(({ id }) => [id, addsOwned])),
    });
  }
  return (
    <Button
      small
      variant="plain"
      className="-my-3 -mr-3"
      label={addsOwned ? "Tick all" : "Untick all"}
      onPress={tickAll}
    />
  );
}

function SameFileNotice({ file, review: { groups, choices } }: Props): ReactNode {
  const missing = choices.addsMissing ? 0 : file.rows.length - groups.owned.length;
  const offer = {
    detail: `Only what you tick is added. You lack ${numeral(missing)} of its rows.`,
    action: {
      label: `Tick ${numeral(missing)}`,
      onPress: () => choose(file.id, { addsMissing: true }),
    },
  };
  return (
    <Notice
      tone="info"
      message="You have imported this file before"
      detail="Only what you tick is added."
      {...(missing > 0 && offer)}
    />
  );
}

export function GroupHeader(props: Props): ReactNode {
  const { file, review, group } = props;
  const health = useQuery({ queryKey: ["health"], queryFn: () => unwrap(api.GET("/health")) });
  const isEmpty = review.groups[group].length === 0;
  return (
    <View className="gap-3 px-4 pt-2 pb-3">
      {review.earlier && <SameFileNotice {...props} />}
      {file.degraded && (
        <Notice
          tone="amber"
          message="The movie database did not always answer"
          detail="Rows that it missed stay as typed, and can be matched later."
        />
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text tone="quiet">
            {isEmpty ? "Rows that need you will appear here." : CAPTIONS[group]}
          </Text>
          {health.data?.catalogue.source === "starter" && <StarterNote />}
        </View>
        {group === "owned" && <TickOwnedButton {...props} />}
      </View>
    </View>
  );
}
