import IconFileExport from "@tabler/icons-react-native/IconFileExport";
import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import IconList from "@tabler/icons-react-native/IconList";
import { router } from "expo-router";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip, ChipStrip } from "@/ui/chip";
import { IconButton } from "@/ui/icon-button";
import { CONDITION_OPTIONS, FORMAT_OPTIONS } from "@/ui/option";
import { PickerChip } from "@/ui/picker";
import { SearchBox } from "@/ui/search-box";
import type { ShelfFilter } from "@shelf/rules/browse";

import { SortChip } from "./sort-chip";
import { layoutAtom } from "./view-settings";

const FORMATS_OR_ANY = [{ value: null, label: "Any format" }, ...FORMAT_OPTIONS];
const CONDITIONS_OR_ANY = [{ value: null, label: "Any condition" }, ...CONDITION_OPTIONS];

export function ExportButton(): ReactNode {
  return (
    <IconButton
      icon={IconFileExport}
      label="Export"
      tone="quiet"
      onPress={() => router.push("/export")}
    />
  );
}

interface Props {
  filter: ShelfFilter;
  onChange: (change: Partial<ShelfFilter>) => void;
}

export function ShelfTools({ filter, onChange }: Props): ReactNode {
  const [layout, setLayout] = useAtom(layoutAtom);
  const otherLayout = layout === "grid" ? "list" : "grid";

  return (
    <View className="gap-1 pb-1">
      <View className="flex-row items-center pr-3 pl-4">
        <SearchBox
          label="Search your shelf"
          className="mr-1 flex-1"
          value={filter.text}
          onChangeText={(text) => onChange({ text })}
        />
        <IconButton
          icon={otherLayout === "grid" ? IconLayoutGrid : IconList}
          label={`Show as ${otherLayout}`}
          tone="quiet"
          onPress={() => setLayout(otherLayout)}
        />
        <ExportButton />
      </View>
      <ChipStrip>
        <SortChip />
        <PickerChip
          label="Format"
          options={FORMATS_OR_ANY}
          value={filter.format}
          onChange={(format) => onChange({ format })}
        />
        <PickerChip
          label="Condition"
          options={CONDITIONS_OR_ANY}
          value={filter.condition}
          onChange={(condition) => onChange({ condition })}
        />
        <Chip
          label="Listed"
          selected={filter.listedOnly}
          onPress={() => onChange({ listedOnly: !filter.listedOnly })}
        />
      </ChipStrip>
    </View>
  );
}
