import type { ReactNode } from "react";
import { View } from "react-native";

import { price } from "@/lib/locale";
import { Badge, FormatBadge } from "@/ui/badge";
import { Text } from "@/ui/text";
import type { ImportRow } from "@shelf/api/schemas/imports";
import { type Package, packageDetails } from "@shelf/rules/contents";

interface Props {
  row: ImportRow;
  pkg: Pick<Package, "title"> & Partial<Package>;
  children?: ReactNode;
}

/** What the file says of one row. */
export function RowWords({ row: { draft, list, unread }, pkg, children }: Props): ReactNode {
  const { format, extraFormats, edition, currency } = draft;
  const amount = draft.estimatedValue ?? draft.purchasePrice;
  const details = [...packageDetails(pkg), edition, amount && currency && price(amount, currency)];
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="row" numberOfLines={2} className="text-base/5">
        {pkg.title}
      </Text>
      <View className="flex-row items-center gap-1.5">
        {list === "wishes" && <Badge label="Wish" />}
        {format && <FormatBadge format={format} extras={extraFormats?.length} />}
        <Text variant="caption" numberOfLines={1} className="shrink">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
      {children}
      {unread.map(({ heading, text, problem }, at) => (
        <Text key={at} variant="caption" tone="amber" numberOfLines={3}>
          {heading} “{text}”: {problem}
        </Text>
      ))}
    </View>
  );
}
