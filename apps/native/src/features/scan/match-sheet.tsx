import type { ReactNode } from "react";
import { View } from "react-native";

import { PackageRow } from "@/features/search/package-row";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import type { Release } from "@shelf/api/schemas/releases";
import { formatsLabel } from "@shelf/rules/media";

interface Props {
  /** The sheet is open while there are any. */
  tied: Release[];
  onPick: (release: Release) => void;
  onClose: () => void;
}

export function MatchSheet({ tied, onPick, onClose }: Props): ReactNode {
  return (
    <Sheet open={tied.length > 0} title="Which one is yours?" onClose={onClose}>
      <Text tone="quiet">Collectors disagree about this barcode.</Text>
      <View>
        {tied.map((release) => (
          <PackageRow
            key={release.id}
            pkg={release}
            detail={formatsLabel(release)}
            onPress={() => onPick(release)}
          />
        ))}
      </View>
    </Sheet>
  );
}
