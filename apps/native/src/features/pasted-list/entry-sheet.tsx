import IconPencil from "@tabler/icons-react-native/IconPencil";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { useAddingAs } from "@/features/item/adding-as";
import { PackageSearch } from "@/features/search/package-search";
import { Button } from "@/ui/button";
import { Segmented } from "@/ui/choice";
import { FORMAT_OPTIONS } from "@/ui/option";
import { Sheet } from "@/ui/sheet";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { readable } from "@shelf/rules/readable";

import { draftOf, type Entry } from "./entries";
import { changeEntries } from "./kept-list";

/** Gives one line another film or format, or sends it in by hand. */
export function EntrySheet({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState(entry.text);
  const [usual] = useAddingAs();
  const title = readable(typed, MAX_LENGTH.title);
  // A sheet rises from the bottom, so without a floor its field would jump as results come and go.
  const minHeight = useWindowDimensions().height * 0.6;

  function choose(change: Partial<Entry>): void {
    changeEntries([entry.id], { ...change, chosen: true });
    onClose();
  }

  return (
    <Sheet
      open
      title="Which film is it?"
      onClose={onClose}
      header={
        <Segmented
          label="Format"
          options={FORMAT_OPTIONS}
          value={draftOf(entry, usual).format}
          onChange={(format) => changeEntries([entry.id], { copy: { ...entry.copy, format } })}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon={IconPencil}
          label="Add by hand, as typed"
          className="flex-1"
          disabled={title === ""}
          onPress={() => choose({ match: null, text: title })}
        />
      }
    >
      <View style={{ minHeight }}>
        <PackageSearch typed={typed} onType={setTyped} onPick={(match) => choose({ match })} />
      </View>
    </Sheet>
  );
}
