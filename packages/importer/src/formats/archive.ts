import { strFromU8, unzipSync } from "fflate";

import { IMPORT_LIMITS } from "@shelf/rules/limits";

import { damaged, RefusedFile, tooLarge, unreadable } from "../refused-file";
import type { ReadFile } from "../table";
import { readWorkbook } from "./workbook";
import { readXmlExport } from "./xml-export";

const TELLICO = "tellico.xml";
const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/;

/** An entry is unpacked into the size that it declares, so a false size takes no more memory. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let declared = 0;
  try {
    return unzipSync(bytes, {
      filter({ name, originalSize }) {
        declared += originalSize;
        if (declared > IMPORT_LIMITS.unpackedBytes) throw tooLarge("unpackedBytes");
        return name === TELLICO || WORKSHEET.test(name);
      },
    });
  } catch (error) {
    throw error instanceof RefusedFile ? error : damaged();
  }
}

/** Tellico's files and Excel's are both zips. */
export async function readArchive(bytes: Uint8Array): Promise<ReadFile> {
  const { [TELLICO]: tellico, ...worksheets } = unpack(bytes);
  if (tellico) return readXmlExport(strFromU8(tellico));
  if (Object.keys(worksheets).length > 0) return readWorkbook(bytes, Object.values(worksheets));
  throw unreadable(
    "This is a zip, or a document of a kind that Shelf can't read. Unzip it, or save it as .xlsx or CSV.",
  );
}
