import { useState } from "react";

import type { Option } from "@/ui/option";
import type { ImportRow } from "@shelf/api/schemas/imports";
import { itemValue } from "@shelf/rules/statistics/amounts";

import { choose } from "../choices";
import type { Review } from "./use-review";

type Way = "first" | "valuable" | "picked";

const WAYS: Option<Way>[] = [
  { value: "first", label: "The first" },
  { value: "valuable", label: "Most valuable" },
  { value: "picked", label: "I'll pick" },
];

/** Which items take a free shelf's last places. */
export interface Fitting {
  room: number;
  /** All the items, in the order in which they are offered. */
  rows: ImportRow[];
  now: Set<ImportRow>;
  ways: Option<Way>[];
  way: Way;
  setWay: (way: Way) => void;
  toggle: (row: ImportRow) => void;
}

function valueOf({ draft: { purchasePrice = null, estimatedValue = null } }: ImportRow): number {
  return itemValue({ purchasePrice, estimatedValue }) ?? 0;
}

function mostValuableFirst(rows: ImportRow[]): ImportRow[] {
  return rows
    .map((row) => ({ row, value: valueOf(row) }))
    .sort((a, b) => b.value - a.value)
    .map(({ row }) => row);
}

export function useFitting({ importId, items, choices }: Review, room: number): Fitting {
  const [order, setOrder] = useState<Way>("first");
  const rows = order === "valuable" ? mostValuableFirst(items) : items;
  const picked = choices.pickedToFit && new Set(choices.pickedToFit);
  const now = (picked ? rows.filter(({ id }) => picked.has(id)) : rows).slice(0, room);
  return {
    room,
    rows,
    now: new Set(now),
    ways: WAYS.filter(({ value }) => value !== "valuable" || items.some(valueOf)),
    way: picked ? "picked" : order,
    setWay(way) {
      if (way === "picked") return choose(importId, { pickedToFit: choices.pickedToFit ?? [] });
      setOrder(way);
      choose(importId, { pickedToFit: null });
    },
    toggle(row) {
      const next = now.includes(row) ? now.filter((other) => other !== row) : [...now, row];
      choose(importId, { pickedToFit: next.map(({ id }) => id) });
    },
  };
}
