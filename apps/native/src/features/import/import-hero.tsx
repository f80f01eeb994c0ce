import type { ReactNode } from "react";
import { View } from "react-native";

import { CoverFan, type Fanned } from "@/ui/cover-fan";
import { Text } from "@/ui/text";

interface Props {
  covers: readonly Fanned[];
  overline: string;
  headline: string;
  line: string;
}

export function ImportHero({ covers, overline, headline, line }: Props): ReactNode {
  return (
    <View className="items-center gap-1 pt-2">
      <CoverFan covers={covers} />
      <Text variant="overline" tone="amber" className="pt-1 text-center">
        {overline}
      </Text>
      <Text role="heading" aria-level={2} variant="display" className="text-center">
        {headline}
      </Text>
      <Text tone="quiet" className="text-center">
        {line}
      </Text>
    </View>
  );
}
