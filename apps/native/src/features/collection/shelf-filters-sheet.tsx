import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { useItems } from "@/lib/collection/hooks";
import { useFacts } from "@/lib/facts/use-facts";
import { counted } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Chip } from "@/ui/chip";
import { Labelled } from "@/ui/labelled";
import { PickerField } from "@/ui/picker";
import { Sheet } from "@/ui/sheet";
import {
  filterChoices,
  type FilterFlag,
  filterShelf,
  NO_FILTER,
  type ShelfFilter,
} from "@shelf/rules/shelf-filter";
import type { GroupingName } from "@shelf/rules/statistics/groupings";
import type { Shelf } from "@shelf/rules/statistics/owned-works";

const FLAG_LABELS: Record<FilterFlag, string> = {
  listed: "Listed",
  lent: "Lent",
  sets: "Sets",
  unmatched: "Not matched",
  unvalued: "No value",
};

export interface FilterProps {
  filter: ShelfFilter;
  onChange: (filter: ShelfFilter) => void;
}

export function FlagChip({
  flag,
  filter,
  onChange,
}: FilterProps & { flag: FilterFlag }): ReactNode {
  const selected = filter.flags.includes(flag);
  const flags = selected ? filter.flags.filter((each) => each !== flag) : [...filter.flags, flag];
  return (
    <Chip
      label={FLAG_LABELS[flag]}
      selected={selected}
      onPress={() => onChange({ ...filter, flags })}
    />
  );
}

interface GroupProps extends FilterProps {
  shelf: Shelf;
  by: GroupingName;
  label: string;
}

function GroupPicker({ shelf, by, label, filter, onChange }: GroupProps): ReactNode {
  const groups = useMemo(() => filterChoices(shelf, by), [shelf, by]);
  return (
    <PickerField
      label={label}
      className="min-w-36 flex-1"
      options={[
        { value: undefined, label: "Any" },
        ...groups.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={filter.where[by]}
      onChange={(id) => onChange({ ...filter, where: { ...filter.where, [by]: id } })}
    />
  );
}

/** The filters that have no chip of their own. They apply together, once confirmed. */
export function ShelfFiltersSheet({
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactNode {
  const [draft, setDraft] = useState(filter);
  const [items, facts] = [useItems(), useFacts()];
  const shelf = useMemo(() => ({ items, facts }), [items, facts]);
  const editing = { filter: draft, onChange: setDraft };
  const { where } = draft;

  function apply(chosen: ShelfFilter): void {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet
      open
      title="Filters"
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label="Clear"
            className="flex-1"
            onPress={() => apply(NO_FILTER)}
          />
          <Button
            label={`Show ${counted(filterShelf(shelf, draft).length, "item")}`}
            className="flex-2"
            onPress={() => apply(draft)}
          />
        </>
      }
    >
      <View className="flex-row flex-wrap gap-3">
        <GroupPicker label="Genre" by="genre" shelf={shelf} {...editing} />
        <GroupPicker label="Decade" by="decade" shelf={shelf} {...editing} />
        <GroupPicker label="Tag" by="tag" shelf={shelf} {...editing} />
        <GroupPicker label="Location" by="location" shelf={shelf} {...editing} />
      </View>
      <Labelled label="Only">
        <View className="flex-row flex-wrap gap-x-1.5">
          <Chip
            label="Unwatched"
            selected={where.watched !== undefined}
            onPress={() =>
              setDraft({
                ...draft,
                where: { ...where, watched: where.watched ? undefined : "Unwatched" },
              })
            }
          />
          <FlagChip flag="lent" {...editing} />
          <FlagChip flag="sets" {...editing} />
          <FlagChip flag="unmatched" {...editing} />
          <FlagChip flag="unvalued" {...editing} />
        </View>
      </Labelled>
    </Sheet>
  );
}
