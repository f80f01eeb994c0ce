import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconX from "@tabler/icons-react-native/IconX";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { titleWithYear } from "@/features/film/film-words";
import { useShelfIndex } from "@/features/film/ownership";
import { useAddingAs } from "@/features/item/adding-as";
import { PackageRow, type PackageRowProps } from "@/features/search/package-row";
import { haptic } from "@/lib/haptics";
import { IconButton } from "@/ui/icon-button";
import { Notice } from "@/ui/notice";
import { type Format, FORMAT_NAMES } from "@shelf/rules/media";
import { isOwnedOn } from "@shelf/rules/ownership";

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
    // As tall as the row that it replaces, so it is always in view and moves no other.
    return (
      <View className="min-h-20.5 flex-row items-center gap-1">
        <Notice
          tone="amber"
          icon={IconCopy}
          message="Add a second copy?"
          detail={`You own ${row.pkg.title} on ${FORMAT_NAMES[ownedFormat]}.`}
          action={{ label: "Add copy", onPress: add }}
          className="flex-1"
        />
        <IconButton icon={IconX} variant="raised" label="Don't add" onPress={cancel} />
      </View>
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
