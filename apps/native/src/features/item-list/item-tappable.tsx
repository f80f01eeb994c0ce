import IconCheck from "@tabler/icons-react-native/IconCheck";
import { router } from "expo-router";
import { type ReactNode, useContext } from "react";
import { View, type ViewProps } from "react-native";

import { haptic } from "@/lib/haptics";
import { classes } from "@/ui/classes";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import type { Item } from "@shelf/rules/item";

import { SelectionContext } from "./selection";

interface Props extends Pick<ViewProps, "className" | "style" | "children"> {
  item: Pick<Item, "id">;
  "aria-label": string;
  /** Puts the check mark on a cover's corner. In a row it comes first. */
  tile?: boolean;
}

/** Opens the item or, during a selection, toggles it. A long press starts a selection. */
export function ItemTappable({ item: { id }, tile, children, ...props }: Props): ReactNode {
  const selection = useContext(SelectionContext);
  const selected = selection?.ids?.has(id);

  function toggle(): void {
    const ids = new Set(selection?.ids);
    if (!ids.delete(id)) ids.add(id);
    haptic("tap");
    selection?.setIds(ids);
  }

  return (
    <Tappable
      {...props}
      // Browsers read the first, and phones the second.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={selected === undefined ? () => router.push(`/item/${id}`) : toggle}
      onLongPress={selection && toggle}
    >
      {selected !== undefined && (
        <View
          className={classes(
            "size-6 items-center justify-center rounded-full border-2",
            selected ? "border-page bg-amber" : "border-ink bg-scrim",
            tile && "absolute top-1.5 right-1.5 z-10",
          )}
        >
          {selected && <Icon glyph={IconCheck} size={15} tone="onAmber" />}
        </View>
      )}
      {children}
    </Tappable>
  );
}
