import iconv from "iconv-lite";
import { chardet } from "jschardet";

import { IMPORT_LIMITS } from "@shelf/rules/limits";

import { readArchive } from "./formats/archive";
import { readDelimited } from "./formats/delimited";
import { readPlainList } from "./formats/plain-list";
import { readXmlExport } from "./formats/xml-export";
import { tooLarge, unreadable } from "./refused-file";
import type { ReadFile } from "./table";

/** Offered any other one-byte encoding, the detector misreads short Western lists as that. */
const ENCODINGS = [
  ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "utf-32"],
  ["windows-1252", "cp932", "cp949", "gb18030"],
].flat();

const EXPORT_INSTEAD = "Export your list as CSV, or paste its titles.";

/** By how each file opens. */
const OTHER_FILES: [RegExp, string][] = [
  [/^%PDF/, `This is a PDF. ${EXPORT_INSTEAD}`],
  [
    /^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp)/s,
    `This is a picture. ${EXPORT_INSTEAD}`,
  ],
  [
    /^\xd0\xcf.\xe0/s,
    "This is an old .xls workbook, or one locked with a password. Save it as .xlsx or CSV, with no password.",
  ],
  [/^\{\\rtf/, "This is a rich-text document. Save it as plain text, or paste its titles."],
  [/^\s*(?:\[\s*)?[[{]\s*"/, `This is JSON. ${EXPORT_INSTEAD}`],
];

function readText(bytes: Buffer): ReadFile {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) throw unreadable(`This is not a list or a spreadsheet. ${EXPORT_INSTEAD}`);
  const text = iconv.decode(bytes, encoding);
  if (/^\s*<[?!a-z]/i.test(text)) return readXmlExport(text);
  return readDelimited(text) ?? readPlainList(text);
}

/** Tells the format from the content alone. Throws a `RefusedFile` for anything that is no list. */
export async function readFile(upload: Uint8Array): Promise<ReadFile> {
  const bytes = Buffer.from(upload.buffer, upload.byteOffset, upload.length);
  if (bytes.length > IMPORT_LIMITS.bytes) throw tooLarge("bytes");
  if (bytes.length === 0) throw unreadable("This file is empty. Export or download it again.");
  const start = bytes.toString("latin1", 0, 32);
  const [, advice] = OTHER_FILES.find(([signature]) => signature.test(start)) ?? [];
  if (advice) throw unreadable(advice);

  const file = start.startsWith("PK\x03\x04") ? await readArchive(bytes) : readText(bytes);
  const rows = file.tables.reduce((sum, table) => sum + table.rows.length, 0);
  if (rows > IMPORT_LIMITS.rows) throw tooLarge("rows");
  if (rows === 0) throw unreadable("No titles were found. Give each title a line or a row.");
  return file;
}
