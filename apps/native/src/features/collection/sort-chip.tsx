import IconSortAscending from "@tabler/icons-react-native/IconSortAscending";
import IconSortDescending from "@tabler/icons-react-native/IconSortDescending";
import { useAtom } from "jotai";
import { type ReactNode, useState } from "react";

import { Chip } from "@/ui/chip";
import { ChipChoice, Segmented } from "@/ui/choice";
import { Sheet } from "@/ui/sheet";
import type { SortField } from "@shelf/rules/browse";

import { orderAtom } from "./view-settings";

const SORTS: Record<SortField, { label: string; up: string; down: string }> = {
  title: { label: "Title", up: "A to Z", down: "Z to A" },
  year: { label: "Year", up: "Oldest first", down: "Newest first" },
  added: { label: "Date added", up: "Oldest first", down: "Newest first" },
  price: { label: "Price", up: "Lowest first", down: "Highest first" },
  value: { label: "Value", up: "Lowest first", down: "Highest first" },
};

const FIELD_OPTIONS = Object.entries(SORTS).map(([by, { label }]) => ({
  value: by as SortField,
  label,
}));

export function SortChip(): ReactNode {
  const [order, setOrder] = useAtom(orderAtom);
  const [open, setOpen] = useState(false);
  const { label, up, down } = SORTS[order.by];

  return (
    <>
      <Chip
        kind="action"
        icon={order.descending ? IconSortDescending : IconSortAscending}
        label={label}
        aria-label={`Sort: ${label}, ${order.descending ? down : up}`}
        onPress={() => setOpen(true)}
      />
      <Sheet title="Sort" open={open} onClose={() => setOpen(false)}>
        <ChipChoice
          label="Sort by"
          options={FIELD_OPTIONS}
          value={order.by}
          onChange={(by) => setOrder({ by, descending: by !== "title" })}
        />
        <Segmented
          label="Direction"
          options={[
            { value: false, label: up },
            { value: true, label: down },
          ]}
          value={order.descending}
          onChange={(descending) => setOrder({ ...order, descending })}
        />
      </Sheet>
    </>
  );
}
