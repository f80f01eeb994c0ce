import { zipSync } from "fflate";
import { expect, test } from "vitest";

import { IMPORT_LIMITS } from "@shelf/rules/limits";

import { CLZ, TELLICO } from "./exports";
import { read, workbook, zip } from "./support";

const bytes = (text) => Buffer.from(text, "latin1");

/** A small zip whose directory gives its one entry another size. */
function declaringSize(size) {
  const file = Buffer.from(zip({ "tellico.xml": TELLICO }));
  file.writeUInt32LE(size, file.indexOf("PK\x01\x02") + 24);
  return file;
}

test.each([
  ["a PDF", "%PDF-1.7\nAlien", /PDF.*CSV/],
  ["a picture", bytes("\xff\xd8\xff\xe0"), /picture/],
  ["an old or locked workbook", bytes("\xd0\xcf\x11\xe0\xa1\xb1"), /\.xls.*password/],
  ["another kind of zip", zip({ "content.xml": "<a/>" }), /Unzip/],
  ["other binary data", Uint8Array.from({ length: 500 }, (_, n) => (n * 37) % 256), /not a list/],
  ["an empty file", "", /empty/],
  ["headings alone", "Title,Year\n", /No titles/],
  ["a web page", "<!doctype html><p>Alien</p>", /web page/],
  ["cut-off XML", CLZ.slice(0, -40), /cut off/],
  ["a CSV cut off inside quotes", '"Title","Notes"\n"Heat","One line\nand anoth', /cut off/],
  ["another program's XML", "<Collection><Disc>Alien</Disc></Collection>", /as CSV/],
  ["a cut-off zip", workbook({ A: [["Alien"]] }).slice(0, -30), /cut off/],
  ["a zip that understates its size", declaringSize(300), /cut off/],
  ["entities", `<!DOCTYPE a [<!ENTITY b "c"><!ENTITY d "&b;&b;">]>${CLZ}`, /entities/],
])("%s is refused, with what to do", async (_, content, advice) => {
  await expect(read(content)).rejects.toMatchObject({
    code: "FILE_UNREADABLE",
    message: expect.stringMatching(advice),
  });
});

test.each([
  ["bytes", () => new Uint8Array(IMPORT_LIMITS.bytes + 1), /over 50 MB/],
  [
    "unpacked bytes",
    () => zipSync({ "tellico.xml": new Uint8Array(IMPORT_LIMITS.unpackedBytes + 1) }, { level: 1 }),
    /over 200 MB/,
  ],
  ["rows", () => "Up\n".repeat(IMPORT_LIMITS.rows + 1), /over 50,000 rows/],
  ["copies", () => `Title,Qty\n${"Up,99\n".repeat(506)}`, /over 50,000 rows/],
  ["columns", () => `Title${",a".repeat(IMPORT_LIMITS.columns)}\nUp`, /over 500 columns/],
  ["levels", () => `<Collection><DVD>${"<a>".repeat(IMPORT_LIMITS.nesting)}`, /over 100 levels/],
  ["empty cells", () => workbook({ A: { 0: ["Up"], 90_000_000: ["Us"] } }), /far outside/],
])("too many %s are refused", async (_, content, advice) => {
  await expect(read(content())).rejects.toMatchObject({
    code: "FILE_TOO_LARGE",
    message: expect.stringMatching(advice),
  });
});
