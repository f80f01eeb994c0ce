import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconFileExport from "@tabler/icons-react-native/IconFileExport";
import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import IconList from "@tabler/icons-react-native/IconList";
import { router } from "expo-router";
import { useAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Chip, ChipStrip } from "@/ui/chip";
import { IconButton } from "@/ui/icon-button";
import { CONDITION_OPTIONS, FORMAT_OPTIONS } from "@/ui/option";
import { PickerChip } from "@/ui/picker";
import { SearchBox } from "@/ui/search-box";
import { filterCount } from "@shelf/rules/shelf-filter";

import { type FilterProps, ShelfFiltersSheet, FlagChip } from "./shelf-filters-sheet";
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

interface Props extends FilterProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function ShelfTools({ text, onChangeText, filter, onChange }: Props): ReactNode {
  const [layout, setLayout] = useAtom(layoutAtom);
  const otherLayout = layout === "grid" ? "list" : "grid";
  const [sheetOpen, setSheetOpen] = useState(false);
  const count = filterCount(filter);

  return (
    <View className="gap-1">
      <View className="flex-row items-center pr-3 pl-4">
        <SearchBox
          label="Search your shelf"
          className="mr-1 flex-1"
          value={text}
          onChangeText={onChangeText}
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
        <Chip
          kind="action"
          icon={IconAdjustmentsHorizontal}
          label={count > 0 ? `Filters · ${count}` : "Filters"}
          selected={count > 0}
          onPress={() => setSheetOpen(true)}
        />
        <SortChip />
        <PickerChip
          label="Format"
          options={FORMATS_OR_ANY}
          value={filter.format}
          onChange={(format) => onChange({ ...filter, format })}
        />
        <PickerChip
          label="Condition"
          options={CONDITIONS_OR_ANY}
          value={filter.condition}
          onChange={(condition) => onChange({ ...filter, condition })}
        />
        <FlagChip flag="listed" filter={filter} onChange={onChange} />
      </ChipStrip>
      {sheetOpen && (
        <ShelfFiltersSheet
          filter={filter}
          onChange={onChange}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </View>
  );
}
