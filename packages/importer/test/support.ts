import { strToU8, zipSync } from "fflate";

import { readFile } from "../src/read-file";
import { readRows } from "../src/read-rows";

const ANSWERS = {
  list: "items",
  currency: "USD",
  format: null,
  condition: null,
  dateOrder: "monthFirst",
};

/** Reads text or bytes as far as matching, and through JSON as the server stores it. */
export async function read(content, answers = {}) {
  const file = await readFile(typeof content === "string" ? strToU8(content) : content);
  const options = {
    importId: "00000000-0000-4000-8000-000000000000",
    locale: "en-US",
    today: "2026-06-01",
    answers: { ...ANSWERS, ...answers },
  };
  const rows = [];
  const reading = readRows(file, options, (row) => rows.push(JSON.parse(JSON.stringify(row))));
  return { ...reading, rows, drafts: rows.map(({ draft }) => draft) };
}

export const valuesOf = async (field, content, answers = {}) =>
  (await read(content, answers)).drafts.map((draft) => draft[field]);

export const zip = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));

function cell(value, address) {
  if (value instanceof Date) return `<c r="${address}" t="d"><v>${value.toISOString()}</v></c>`;
  if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function worksheet(rows) {
  const xml = Object.entries(rows).map(([at, cells]) => {
    const row = Number(at) + 1;
    return `<row r="${row}">${cells.map((value, n) => cell(value, "ABCDEFGH"[n] + row)).join("")}</row>`;
  });
  return `<worksheet><sheetData>${xml.join("")}</sheetData></worksheet>`;
}

/** An .xlsx file of `{ sheetName: rows }`. */
export function workbook(sheets) {
  const names = Object.keys(sheets);
  const each = (write) => names.map(write).join("");
  const type = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  return zip({
    "xl/workbook.xml": `<workbook xmlns:r="${type}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each((_, n) => `<Relationship Id="r${n}" Type="${type}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, n) => [`xl/worksheets/sheet${n}.xml`, worksheet(sheets[name])]),
    ),
  });
}
