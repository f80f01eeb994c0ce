import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/ui/cover";
import { palette } from "@/ui/palette";
import type { Package } from "@shelf/rules/contents";

const OVERLAP = 0.25;
const EDGE = { borderRadius: 6, boxShadow: `-2px 0 4px ${palette.scrim}` };

type Covered = Pick<Package, "title" | "year" | "posterPath">;

/** Each cover once, and single even for a set: a second copy or season would repeat it. */
export function distinctCovers(packages: readonly Covered[]): Covered[] {
  const covers = packages.map(({ title, year, posterPath }) => ({ title, year, posterPath }));
  return [...new Map(covers.map((cover) => [cover.posterPath ?? cover.title, cover])).values()];
}

interface Props {
  of: readonly Covered[];
  most: number;
  width: number;
}

/** A few covers in a row, each over the edge of the one before. */
export function OverlappingCovers({ of, most, width }: Props): ReactNode {
  return (
    <View aria-hidden className="flex-row" style={{ paddingLeft: width * OVERLAP }}>
      {distinctCovers(of)
        .slice(0, most)
        .map((cover, index) => (
          <View key={index} style={[EDGE, { marginLeft: -width * OVERLAP }]}>
            <Cover of={cover} width={width} />
          </View>
        ))}
    </View>
  );
}
