import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { editItems } from "@/lib/collection/actions";
import { counted, price } from "@/lib/locale";
import { Notice } from "@/ui/notice";
import { Row, RowGroup } from "@/ui/rows";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";
import { FORMAT_NAMES } from "@shelf/rules/media";
import { itemValue } from "@shelf/rules/statistics/amounts";
import { type Unvalued, unvaluedGroups } from "@shelf/rules/statistics/unvalued";

import { ruleTitle, RuleSheet } from "./rule-sheet";

interface Applied extends Unvalued {
  amount: string;
}

const idsOf = ({ items }: Unvalued): string[] => items.map(({ id }) => id);

/** Values all of a format's blanks at once. Each use can be undone for as long as the screen is open. */
export function ValueRules({ items }: { items: readonly Item[] }): ReactNode {
  const [openKey, setOpenKey] = useState<string>();
  const [applied, setApplied] = useState<Applied[]>([]);
  const groups = unvaluedGroups(items);
  const open = groups.find(({ key }) => key === openKey);

  async function apply(group: Unvalued, amount: string): Promise<void> {
    const { outcome } = await editItems(idsOf(group), (item) =>
      itemValue(item) === null ? { estimatedValue: amount } : {},
    );
    if (outcome !== "saved") return;
    setOpenKey(undefined);
    setApplied([...applied, { ...group, amount }]);
  }

  /** An estimate that has been changed since is the owner's, and stays. */
  async function undo(rule: Applied): Promise<void> {
    const { outcome } = await editItems(idsOf(rule), (item) =>
      item.estimatedValue === rule.amount ? { estimatedValue: null } : {},
    );
    if (outcome !== "storage-full") setApplied(applied.filter((each) => each !== rule));
  }

  return (
    <View className="gap-2 px-4 pt-2">
      {applied.map((rule, index) => (
        <Notice
          key={index}
          tone="good"
          message={`Valued ${counted(rule.items.length, "item")} on ${FORMAT_NAMES[rule.format]} at ${price(rule.amount, rule.currency)} each`}
          action={{ label: "Undo", onPress: () => undo(rule) }}
        />
      ))}
      {groups.length > 0 && (
        <>
          <Text role="heading" aria-level={2} variant="overline">
            Many at once
          </Text>
          <RowGroup>
            {groups.map((group) => (
              <Row
                key={group.key}
                label={ruleTitle(group)}
                detail={`${counted(group.items.length, "item")} in ${group.currency}`}
                onPress={() => setOpenKey(group.key)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {open && (
        <RuleSheet
          group={open}
          onApply={(amount) => apply(open, amount)}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </View>
  );
}
