import IconCheck from "@tabler/icons-react-native/IconCheck";
import { type ReactNode, type Ref, useEffect, useEffectEvent, useRef, useState } from "react";
import { type TextInput, View } from "react-native";

import { ItemTappable } from "@/features/item-list/item-tappable";
import { editItem } from "@/lib/collection/actions";
import { deviceLocale, price, typedAmount } from "@/lib/locale";
import { Cover } from "@/ui/cover";
import { Icon } from "@/ui/icon";
import { InputFrame } from "@/ui/input-frame";
import { ItemBadges, spokenItem } from "@/ui/item-badges";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";
import { FORMAT_NAMES } from "@shelf/rules/media";
import { editableAmount } from "@shelf/rules/money";

interface Props {
  item: Item;
  /** Undefined until something is typed. */
  typed: string | undefined;
  onType: (text: string | undefined) => void;
  onNext: () => void;
  ref: Ref<TextInput>;
}

/** Saves at every key, so that nothing is lost however the screen or the app is closed. */
export function EstimateRow({ item, typed, onType, onNext, ref }: Props): ReactNode {
  const [typing, setTyping] = useState(false);
  const beforeTyping = useRef(item.estimatedValue);
  const text = typed ?? editableAmount(item.estimatedValue, deviceLocale);
  const { value, problem } = typedAmount(text, item.currency);
  const shownProblem = typing ? undefined : problem;
  const saved = item.estimatedValue !== null && value === item.estimatedValue;

  // An estimate that is set elsewhere, as for a selection, replaces what was typed earlier.
  const showEstimate = useEffectEvent((estimate: string | null) => {
    if (!typing && !problem && value !== estimate) onType(undefined);
  });
  useEffect(() => showEstimate(item.estimatedValue), [item.estimatedValue]);

  function type(next: string): void {
    if (!typing) beforeTyping.current = item.estimatedValue;
    setTyping(true);
    onType(next);
    // "1.2.3" must not leave behind the 1.20 that it was on the way.
    const reading = typedAmount(next, item.currency);
    void editItem(item.id, {
      estimatedValue: reading.problem ? beforeTyping.current : reading.value,
    });
  }

  const paid =
    item.purchasePrice === null ? "" : `Paid ${price(item.purchasePrice, item.currency)}`;
  const note =
    value === null ? paid : `${saved ? "Saved" : "Read"} as ${price(value, item.currency)}`;

  return (
    <View className="gap-1 border-t border-edge px-4 py-2">
      <View className="flex-row items-center gap-3">
        <ItemTappable
          item={item}
          aria-label={[spokenItem(item), note].filter(Boolean).join(", ")}
          className="flex-1 flex-row items-center gap-3"
        >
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
        </ItemTappable>
        <InputFrame
          ref={ref}
          aria-label={`Value of ${item.title}, ${FORMAT_NAMES[item.format]}`}
          className="w-[112px]"
          placeholder={item.currency}
          inputMode="decimal"
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          invalid={shownProblem !== undefined}
          value={text}
          after={
            saved && (
              <View className="pr-2">
                <Icon glyph={IconCheck} size={16} tone="good" />
              </View>
            )
          }
          onChangeText={type}
          onBlur={() => setTyping(false)}
          onSubmitEditing={() => (problem === undefined ? onNext() : setTyping(false))}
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
