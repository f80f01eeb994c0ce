import type { Line } from "../table";
import { bareFormats } from "../values/formats";
import { meaningsOfHeading } from "./headings";

function underFormats(formats: string[], body: Line[]): Line[] {
  const rows = formats.flatMap((format, at) =>
    body.flatMap(({ line, cells }) =>
      cells[at]?.trim() ? [{ line, cells: [cells[at], format] }] : [],
    ),
  );
  return [{ line: 0, cells: ["Title", "Format"] }, ...rows];
}

function underRepeatedHeadings(headings: string[], body: Line[]): Line[] | undefined {
  const first = headings.find(Boolean);
  const starts = headings.flatMap((heading, at) => (heading === first ? at : []));
  const blocksOf = (cells: string[]): string[][] =>
    starts.map((start, n) => cells.slice(start, starts[n + 1]));
  const [own = [], ...others] = blocksOf(headings);
  const repeats = others.length > 0 && others.every((other) => other.join("") === own.join(""));
  if (!repeats || !own.flatMap(meaningsOfHeading).includes("title")) return undefined;
  const rows = body.flatMap(({ line, cells }) =>
    blocksOf(cells).flatMap((block) => (block.join("").trim() ? [{ line, cells: block }] : [])),
  );
  return [{ line: 0, cells: own }, ...rows];
}

/** Lists that stand side by side as one list, under one line of headings. Undefined for any other sheet. */
export function stackedLists(headings: string[], body: Line[]): Line[] | undefined {
  return headings.filter(Boolean).every(bareFormats)
    ? underFormats(headings, body)
    : underRepeatedHeadings(headings, body);
}
