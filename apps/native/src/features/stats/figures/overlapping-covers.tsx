import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/ui/cover";
import { palette } from "@/ui/palette";
import type { Package } from "@shelf/rules/contents";

const OVERLAP = 0.25;
const EDGE = { borderRadius: 6, boxShadow: `-2px 0 4px ${palette.scrim}` };

interface Props {
  of: readonly Pick<Package, "title" | "year" | "posterPath">[];
  width: number;
}

/** A few covers in a row, each over the edge of the one before. */
export function OverlappingCovers({ of, width }: Props): ReactNode {
  return (
    <View aria-hidden className="flex-row" style={{ paddingLeft: width * OVERLAP }}>
      {of.map(({ title, year, posterPath }, index) => (
        <View key={index} style={[EDGE, { marginLeft: -width * OVERLAP }]}>
          <Cover of={{ title, year, posterPath }} width={width} />
        </View>
      ))}
    </View>
  );
}
