import IconCheck from "@tabler/icons-react-native/IconCheck";
import { type ReactNode, type Ref, useEffect, useEffectEvent, useState } from "react";
import { type TextInput, View } from "react-native";

import { editItem } from "@/lib/collection/actions";
import { price, typedAmount } from "@/lib/locale";
import { Cover } from "@/ui/cover";
import { Icon } from "@/ui/icon";
import { InputFrame } from "@/ui/input-frame";
import { ItemBadges } from "@/ui/item-badges";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";
import { FORMAT_NAMES } from "@shelf/rules/media";

interface Props {
  item: Item;
  /** Undefined until something is typed. */
  typed: string | undefined;
  onType: (text: string) => void;
  onNext: () => void;
  autoFocus: boolean;
  ref: Ref<TextInput>;
}

/** Saves its estimate when the field is left, also by leaving the screen. */
export function EstimateRow({ item, typed, onType, onNext, autoFocus, ref }: Props): ReactNode {
  const [edited, setEdited] = useState(false);
  const { value, problem } = typedAmount(typed ?? "", item.currency);
  const shownProblem = edited ? undefined : problem;
  const saved = item.estimatedValue !== null && value === item.estimatedValue;

  async function save(): Promise<void> {
    const changed = edited && problem === undefined && value !== item.estimatedValue;
    // A save that found the device full stays edited, and is tried again.
    setEdited(
      changed && (await editItem(item.id, { estimatedValue: value })).outcome === "storage-full",
    );
  }
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => void saveOnLeaving(), []);

  const paid =
    item.purchasePrice === null ? "" : `Paid ${price(item.purchasePrice, item.currency)}`;
  const note =
    value === null ? paid : `${saved ? "Saved" : "Read"} as ${price(value, item.currency)}`;

  return (
    <View className="gap-1 border-t border-edge px-4 py-2">
      <View className="flex-row items-center gap-3">
        <Cover of={item} width={40} />
        <View className="flex-1 gap-1">
          <Text variant="label">{item.title}</Text>
          <ItemBadges item={item} />
          {note !== "" && (
            <Text variant="caption" tone={saved ? "good" : "quiet"}>
              {note}
            </Text>
          )}
        </View>
        <InputFrame
          ref={ref}
          aria-label={`Value of ${item.title}, ${FORMAT_NAMES[item.format]}`}
          className="w-[112px]"
          placeholder={item.currency}
          inputMode="decimal"
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          autoFocus={autoFocus}
          invalid={shownProblem !== undefined}
          value={typed ?? ""}
          after={
            saved && (
              <View className="pr-2">
                <Icon glyph={IconCheck} size={16} tone="good" />
              </View>
            )
          }
          onChangeText={(text) => {
            setEdited(true);
            onType(text);
          }}
          onBlur={save}
          onSubmitEditing={() => (problem === undefined ? onNext() : setEdited(false))}
        />
      </View>
      {shownProblem !== undefined && (
        <Text role="alert" tone="danger">
          {shownProblem}
        </Text>
      )}
    </View>
  );
}
