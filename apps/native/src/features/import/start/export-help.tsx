import type { ReactNode } from "react";

import { FoldedRows } from "@/ui/folded-rows";
import { Row } from "@/ui/rows";
import { Section } from "@/ui/section";
import { type SourceProgram, SOURCE_NAMES } from "@shelf/rules/imports";

const STEPS: [SourceProgram, string][] = [
  ["spreadsheet", "Save or download it as .xlsx or CSV. Any columns will do."],
  ["dvdProfiler", "File › Export Profile Database, as XML."],
  ["clz", "On a computer, Menu › Export to XML, which keeps box sets. CSV works too."],
  ["myMovies", "Export your collection as CSV."],
  ["blurayCom", "Open your collection on the website, and export it as CSV."],
  ["libib", "On the website, Settings › Export Library."],
  ["letterboxd", "Open a list on the website, and choose Export list."],
  ["imdb", "Open a list or your watchlist, and choose Export."],
  ["tellico", "No export needed: choose its .tc file."],
  ["shelf", "Export › CSV, in the other account."],
];

export function ExportHelp(): ReactNode {
  return (
    <Section title="Getting your file">
      <FoldedRows>
        {STEPS.map(([source, steps]) => (
          <Row key={source} label={SOURCE_NAMES[source]} detail={steps} />
        ))}
      </FoldedRows>
    </Section>
  );
}
