import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip, ChipStrip } from "@/ui/chip";
import { palette } from "@/ui/palette";
import type { SearchKind } from "@shelf/api/schemas/movies";

const KIND_NAMES: Record<SearchKind, string> = {
  film: "Films",
  series: "TV",
  set: "Sets",
  person: "People",
};

interface Props {
  kinds: readonly SearchKind[];
  /** Null for all of them. */
  value: SearchKind | null;
  onChange: (kind: SearchKind | null) => void;
}

export function KindChips({ kinds, value, onChange }: Props): ReactNode {
  return (
    <ChipStrip>
      <View role="radiogroup" aria-label="Search for" className="flex-row gap-1.5">
        {[null, ...kinds].map((kind) => (
          <Chip
            key={kind ?? "all"}
            kind="choice"
            colour={palette.ink}
            label={kind ? KIND_NAMES[kind] : "All"}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
    </ChipStrip>
  );
}
