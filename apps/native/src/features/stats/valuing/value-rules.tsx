import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { editItems } from "@/lib/collection/actions";
import { haptic } from "@/lib/haptics";
import { counted, price } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Row, RowGroup } from "@/ui/rows";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";
import { itemValue } from "@shelf/rules/statistics/amounts";
import { type Unvalued, unvaluedGroups } from "@shelf/rules/statistics/unvalued";

import { ruleTitle, RuleSheet } from "./rule-sheet";

/** The items that a rule has valued, and at what. */
interface AppliedRule extends Unvalued {
  amount: string;
}

interface RuleProps {
  group: Unvalued;
  applied: AppliedRule | undefined;
  setApplied: (applied: AppliedRule | undefined) => void;
}

const idsIn = ({ items }: Unvalued): string[] => items.map(({ id }) => id);

function Rule({ group, applied, setApplied }: RuleProps): ReactNode {
  const { items, currency } = group;
  const [open, setOpen] = useState(false);
  const label = ruleTitle(group);

  async function apply(amount: string): Promise<void> {
    const { outcome } = await editItems(idsIn(group), (item) =>
      itemValue(item) === null ? { estimatedValue: amount } : {},
    );
    if (outcome !== "saved") return;
    haptic("success");
    setOpen(false);
    setApplied({ ...group, amount });
  }

  /** An estimate that has been changed since is the owner's, and stays. */
  async function undo(rule: AppliedRule): Promise<void> {
    const { outcome } = await editItems(idsIn(rule), (item) =>
      item.estimatedValue === rule.amount ? { estimatedValue: null } : {},
    );
    if (outcome !== "storage-full") setApplied(undefined);
  }

  if (applied) {
    return (
      <Row
        label={label}
        detail={`${counted(applied.items.length, "item")} valued at ${price(applied.amount, currency)}`}
        value={
          <Button
            small
            variant="plain"
            label="Undo"
            aria-label={`Undo: ${label}`}
            className="-my-2 -mr-3"
            onPress={() => undo(applied)}
          />
        }
      />
    );
  }
  if (items.length === 0) return <Row label={label} detail={`None left in ${currency}`} />;
  return (
    <>
      <Row
        label={label}
        detail={`${counted(items.length, "item")} in ${currency}`}
        onPress={() => setOpen(true)}
      />
      {open && <RuleSheet group={group} onApply={apply} onClose={() => setOpen(false)} />}
    </>
  );
}

export type AppliedRules = Record<Unvalued["key"], AppliedRule | undefined>;

interface Props {
  items: readonly Item[];
  applied: AppliedRules;
  onChange: (changed: AppliedRules) => void;
}

/** Values all of a format's blanks at once. Each use can be undone for as long as the screen is open. */
export function ValueRules({ items, applied, onChange }: Props): ReactNode {
  const groups = unvaluedGroups(items);
  // Fixed on arrival, so that the fields below stay under the finger.
  const [offered] = useState(() => [
    ...Object.values(applied).flatMap((rule) => rule ?? []),
    ...groups.filter(({ key }) => !applied[key]),
  ]);
  if (offered.length === 0) return null;
  return (
    <View className="gap-2 px-4 pt-2">
      <Text role="heading" aria-level={2} variant="overline">
        Many at once
      </Text>
      <RowGroup>
        {offered.map((first) => (
          <Rule
            key={first.key}
            group={groups.find(({ key }) => key === first.key) ?? { ...first, items: [] }}
            applied={applied[first.key]}
            setApplied={(rule) => onChange({ [first.key]: rule })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
