import { type ReactNode, useContext, useMemo, useState } from "react";
import { View } from "react-native";

import { Button } from "@/ui/button";

import { type Selection, SelectionContext } from "./selection";
import { SelectionBar } from "./selection-bar";

interface Props {
  /** What "Select all" takes. It is called only during a selection. */
  shownIds: () => ReadonlySet<string>;
  children: ReactNode;
}

/** Lets the `ItemTappable`s inside it be selected, and draws the selection's bar below them. */
export function Selectable({ shownIds, children }: Props): ReactNode {
  const [ids, setIds] = useState<Selection["ids"]>(null);
  const selection = useMemo(() => ({ ids, setIds }), [ids]);
  return (
    <SelectionContext value={selection}>
      <View className="flex-1">{children}</View>
      {ids && <SelectionBar ids={ids} shownIds={shownIds()} onChange={setIds} />}
    </SelectionContext>
  );
}

export function SelectButton(): ReactNode {
  const selection = useContext(SelectionContext);
  return (
    <Button
      small
      variant="plain"
      label={selection?.ids ? "Cancel" : "Select"}
      onPress={() => selection?.setIds(selection.ids ? null : new Set())}
    />
  );
}
