import type { ReactNode } from "react";

import { counted, numeral } from "@/lib/locale";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import type { ImportSummary } from "@shelf/api/schemas/imports";
import { LEFT_OUT_NAMES } from "@shelf/rules/imports";

export interface Outcome {
  label: string;
  count: number;
  detail?: string;
  onPress?: () => void;
}

/** Accounts for every row of a file. `outcomes` divide its items and wishes. */
export function RowCount({
  file,
  outcomes,
}: {
  file: ImportSummary;
  outcomes: Outcome[];
}): ReactNode {
  const { fileRows, inSets, extraCopies } = file.totals;
  const all: Outcome[] = [
    ...outcomes,
    { label: "Inside box sets", detail: "A set is one item, with one price", count: inSets },
    ...file.leftOut.map(({ reason, count, examples }) => ({
      label: LEFT_OUT_NAMES[reason],
      detail: ["Left out", examples.slice(0, 2).join(" · ")].filter(Boolean).join(": "),
      count,
    })),
  ];
  const copies = `And ${counted(extraCopies, "more copy", "more copies")}, from their quantities`;
  return (
    <Section
      title={`${counted(fileRows, "row")} read`}
      caption={extraCopies > 0 ? copies : undefined}
    >
      <RowGroup>
        {all.map(
          ({ count, ...row }) =>
            count > 0 && <Row key={row.label} {...row} value={numeral(count)} />,
        )}
      </RowGroup>
    </Section>
  );
}
