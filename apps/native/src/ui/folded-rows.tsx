import { type ReactNode, useState } from "react";

import { numeral } from "@/lib/locale";

import { Button } from "./button";
import { RowGroup } from "./rows";

const MAX_UNFOLDED = 6;
const SHOWN_FOLDED = 4;

/** A RowGroup that starts with its first few rows if it is long, so that what follows stays in reach. */
export function FoldedRows({ children: rows }: { children: ReactNode[] }): ReactNode {
  const [open, setOpen] = useState(false);
  if (open || rows.length <= MAX_UNFOLDED) return <RowGroup>{rows}</RowGroup>;
  return (
    <RowGroup>
      {rows.slice(0, SHOWN_FOLDED)}
      <Button
        variant="plain"
        label={`Show all ${numeral(rows.length)}`}
        onPress={() => setOpen(true)}
      />
    </RowGroup>
  );
}
