import IconPencil from "@tabler/icons-react-native/IconPencil";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { ContentsSheet } from "@/features/search/contents-sheet";
import { PackageSearch } from "@/features/search/package-search";
import { Button } from "@/ui/button";
import { Sheet } from "@/ui/sheet";
import type { ImportRow } from "@shelf/api/schemas/imports";
import { isSet, type Package, packageOf } from "@shelf/rules/contents";

import { packageOfRow } from "./drafts";
import { pick } from "./row-actions";
import type { Review } from "./use-review";

interface Props {
  row: ImportRow;
  review: Review;
  onClose: () => void;
}

/** Finds what one row is. A set opens at its works, to untick some or add more. */
export function RowSheet({ row, review, onClose }: Props): ReactNode {
  const pkg = packageOfRow(row, review.choices.picks[row.id]);
  const [typed, setTyped] = useState(pkg.title);
  // A sheet rises from the bottom, so without a floor its field would jump as results come and go.
  const minHeight = useWindowDimensions().height * 0.6;

  function take(match: Package | null): void {
    onClose();
    pick(review, row, match);
  }

  if (isSet(pkg)) {
    return (
      <ContentsSheet
        mayBeEmpty
        title={pkg.title}
        contents={pkg.contents}
        confirmLabel="Done"
        onConfirm={(works) => take(works.length > 0 ? packageOf(works) : null)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      open
      title="Which is it?"
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={IconPencil}
          label="Keep as typed"
          className="flex-1"
          onPress={() => take(null)}
        />
      }
    >
      <View style={{ minHeight }}>
        <PackageSearch typed={typed} onType={setTyped} onPick={take} />
      </View>
    </Sheet>
  );
}
