import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** iOS takes its margins from here, in points. Android takes them from the page's own style. */
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

const exportsFolder = (): Directory => new Directory(Paths.cache, "exports");

/** A file outlives its share sheet, since the receiving app may read it later. */
export function deleteSharedFiles(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

function freshFile(name: string): File {
  deleteSharedFiles();
  exportsFolder().create();
  return new File(exportsFolder(), name);
}

export async function shareCsv(name: string, text: string): Promise<void> {
  const file = freshFile(`${name}.csv`);
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

export async function sharePdf(name: string, html: string): Promise<void> {
  // Without textZoom, Android scales the page by the system's text size.
  const { uri } = await printToFileAsync({ html, margins: MARGINS, textZoom: 100 });
  const file = freshFile(`${name}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

/** Takes a picture of a view, at the screen's own density. */
export async function sharePicture(name: string, view: View): Promise<void> {
  const base64 = await captureRef(view, { result: "base64" });
  const file = freshFile(`${name}.png`);
  file.write(base64, { encoding: "base64" });
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
}
