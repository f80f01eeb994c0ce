import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactNode } from "react";
import { View } from "react-native";

import { titleWithYear } from "@/features/film/film-words";
import { useShelfIndex } from "@/features/film/ownership";
import { useAddingAs } from "@/features/item/adding-as";
import { haptic } from "@/lib/haptics";
import { price } from "@/lib/locale";
import { FormatBadge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { classes } from "@/ui/classes";
import { Cover } from "@/ui/cover";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { packageDetails } from "@shelf/rules/contents";
import { ownedLabel } from "@shelf/rules/ownership";
import { titleKey } from "@shelf/rules/title-key";

import { draftOf, type Entry } from "./entries";
import { changeEntries } from "./kept-list";

function Tick({ on }: { on: boolean }): ReactNode {
  return (
    <View
      className={classes(
        "size-6 items-center justify-center rounded-full",
        on ? "bg-amber" : "border-[1.5px] border-quiet",
      )}
    >
      {on && <Icon glyph={IconCheck} size={15} tone="onAmber" />}
    </View>
  );
}

export function EntryRow({ entry, onChange }: { entry: Entry; onChange: () => void }): ReactNode {
  const { id, text, match, chosen, unread } = entry;
  const [usual] = useAddingAs();
  const draft = draftOf(entry, usual);
  const owned = ownedLabel(useShelfIndex(), draft);
  const name = titleWithYear(draft);
  const reworded = [name, draft.title].every((shown) => titleKey(shown) !== titleKey(text));
  const verb = match ? "Change" : "Find";
  const details = [
    ...packageDetails(draft),
    draft.edition,
    draft.purchasePrice && price(draft.purchasePrice, draft.currency ?? usual.currency),
    !match && chosen && "By hand",
  ].filter(Boolean);

  return (
    <View className="flex-row items-center pr-1 pl-4">
      <Tappable
        role="checkbox"
        aria-checked={chosen}
        aria-label={reworded ? `${name}, for “${text}”` : name}
        className="flex-1 flex-row items-center gap-3 py-2"
        onPress={() => {
          haptic("tap");
          changeEntries([id], { chosen: !chosen });
        }}
      >
        <Tick on={chosen} />
        <Cover of={draft} width={40} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={2} className="text-base/5">
            {draft.title}
          </Text>
          <View className="flex-row items-center gap-2">
            <FormatBadge format={draft.format} />
            <Text variant="caption" numberOfLines={1} className="shrink">
              {details.join(" · ")}
            </Text>
          </View>
          {reworded && (
            <Text variant="caption" numberOfLines={2}>
              “{text}”
            </Text>
          )}
          {owned !== "" && (
            <Text variant="caption" tone="good">
              {owned}
            </Text>
          )}
          {unread.length > 0 && (
            <Text variant="caption" tone="amber">
              Not understood, so kept in the notes. {unread.join(". ")}
            </Text>
          )}
        </View>
      </Tappable>
      <Button
        small
        variant="plain"
        label={verb}
        aria-label={`${verb} ${text}`}
        onPress={onChange}
      />
    </View>
  );
}
