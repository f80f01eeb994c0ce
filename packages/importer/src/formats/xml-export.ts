import type { Meaning } from "@shelf/rules/imports";

import { unreadable } from "../refused-file";
import type { ReadFile } from "../table";
import { clz } from "./clz";
import { dvdProfiler } from "./dvd-profiler";
import { tellico } from "./tellico";

export function readXmlExport(xml: string): ReadFile {
  const start = xml.slice(0, 4096);
  const reader = [dvdProfiler, clz, tellico].find(({ signature }) => signature.test(start));
  if (!reader) {
    throw unreadable(
      "This is a web page, or XML that is not from DVD Profiler, CLZ Movies or Tellico. Export your list as CSV.",
    );
  }
  const found = reader.read(xml);
  const meanings = Object.keys(found[0]?.cells ?? {}) as Meaning[];
  const columns = meanings.map((meaning) => ({ heading: "", meaning }));
  const rows = found.map(({ key, setKey, cells }, at) => ({
    line: at + 1,
    key,
    setKey,
    cells: meanings.map((meaning) => cells[meaning] ?? ""),
  }));
  return {
    source: reader.source,
    isSheet: false,
    tables: [{ sheet: null, columns, rows }],
    leftOut: [],
  };
}
