import IconPlus from "@tabler/icons-react-native/IconPlus";
import { type ReactNode, useState } from "react";

import { titleWithYear } from "@/features/film/film-words";
import { useShelfIndex } from "@/features/film/ownership";
import { useAddingAs } from "@/features/item/adding-as";
import { PackageRow, type PackageRowProps } from "@/features/search/package-row";
import { haptic } from "@/lib/haptics";
import { IconButton } from "@/ui/icon-button";
import type { Format } from "@shelf/rules/media";
import { isOwnedOn } from "@shelf/rules/ownership";

import { SecondCopyQuestion } from "./second-copy-question";

interface Props extends PackageRowProps {
  /** A format typed with the title. It is read at the tap, not for every row at every key. */
  typedFormat?: () => Format | null;
  onAdd: () => void;
}

/** A row with +. For what is already owned on that format, it asks first. */
export function QuickAddRow({ typedFormat, onAdd, ...row }: Props): ReactNode {
  const shelf = useShelfIndex();
  const [addingAs] = useAddingAs();
  const [ownedFormat, setOwnedFormat] = useState<Format>();
  const cancel = (): void => setOwnedFormat(undefined);

  function add(): void {
    cancel();
    onAdd();
  }

  function addOrAsk(): void {
    const format = typedFormat?.() ?? addingAs.format;
    if (!isOwnedOn(shelf, row.pkg, format)) return add();
    haptic("warning");
    setOwnedFormat(format);
  }

  if (ownedFormat) {
    return (
      <SecondCopyQuestion
        title={row.pkg.title}
        format={ownedFormat}
        onAdd={add}
        onCancel={cancel}
      />
    );
  }
  return (
    <PackageRow
      {...row}
      action={
        <IconButton
          icon={IconPlus}
          variant="raised"
          tone="amber"
          label={`Add ${titleWithYear(row.pkg)}`}
          onPress={addOrAsk}
        />
      }
    />
  );
}
