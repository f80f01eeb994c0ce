// WebKit, which prints on iOS, repeats neither a table's header nor a fixed footer, so the pages are
// laid out here. They fit A4 and Letter in both WebKit and Chromium.
import escapeHtml from "escape-html";

import { TMDB_NOTICE } from "../attribution";
import { type Block, CELL_PADDING, LINE, type Table, tableBlock, TITLE_HEIGHT } from "./tables";

const BODY_HEIGHT = 840;
const FOOTER_HEIGHT = 40;

const STYLE = `
@page { margin: 12mm }
* { box-sizing: border-box; margin: 0 }
body { font: 9px/${LINE}px Helvetica, Arial, sans-serif; color: #171310; -webkit-text-size-adjust: none }
section { min-height: ${BODY_HEIGHT + FOOTER_HEIGHT}px; display: flex; flex-direction: column }
section + section { page-break-before: always }
h1 { font: 28px/40px Georgia, serif; border-bottom: 2px solid #171310; margin-bottom: 8px }
h2 { font: 14px/20px Georgia, serif; height: ${TITLE_HEIGHT}px; padding-top: 16px }
p { font-size: 11px; line-height: 16px; overflow-wrap: anywhere }
strong { display: block; font: 24px/32px Georgia, serif; margin-top: 14px }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { page-break-inside: avoid }
th, td { padding: ${CELL_PADDING}px; text-align: left; vertical-align: top; overflow-wrap: anywhere }
th { border-bottom: 1px solid #171310 }
td { border-top: 1px solid #d9d4cc; unicode-bidi: isolate }
.figure { text-align: right }
.figure + :last-child { padding-left: 8px }
.note td { border-top: 0; padding-top: 0; color: #5c554c }
.total td { border-top-color: #171310; font-weight: bold }
.signature { display: flex; gap: 32px; margin-top: 44px }
.signature span { flex: 1; border-top: 1px solid #171310; padding-top: 3px }
.signature span:first-child { flex: 2 }
footer { margin-top: auto; padding-top: 10px; display: flex; justify-content: space-between; gap: 16px; color: #5c554c }
footer span + span { white-space: nowrap }`;

/** Starts on a new page. A table that runs over repeats its title and header. */
export function intoPages(parts: readonly (Block | Table)[]): string[] {
  const pages: string[] = [];
  let room = 0;
  function place({ html, height }: Block): void {
    if (height > room) {
      pages.push("");
      room = BODY_HEIGHT;
    }
    pages[pages.length - 1] += html;
    room -= height;
  }

  function placeTable(table: Table): void {
    const head = tableBlock({ ...table, rows: [] }).height;
    let part: Table = { ...table, rows: [] };
    let left = room - head;
    for (const next of table.rows) {
      if (next.height > left) {
        if (part.rows.length > 0) {
          place(tableBlock(part));
          part = { ...table, title: `${table.title}, continued`, rows: [] };
        }
        left = BODY_HEIGHT - head;
      }
      part.rows.push(next);
      left -= next.height;
    }
    place(tableBlock(part));
  }

  for (const part of parts) {
    if ("rows" in part) placeTable(part);
    else place(part);
  }
  return pages;
}

export function documentOf(title: string, pages: readonly string[]): string {
  const sections = pages.map(
    (page, at) =>
      `<section>${page}<footer><span>${TMDB_NOTICE}</span><span>Page ${at + 1} of ${pages.length}</span></footer></section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE}</style></head><body>${sections.join("")}</body></html>`;
}
