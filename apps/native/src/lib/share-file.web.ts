// A browser has no share sheet for these: a CSV or a picture downloads, and a PDF is saved from printing.
import type { View } from "react-native";

/** As sharp as a recent phone's screen. */
const PICTURE_DENSITY = 3;

let discardLast: (() => void) | undefined;

export function deleteSharedFiles(): void {
  discardLast?.();
  discardLast = undefined;
}

function download(fileName: string, blob: Blob): void {
  deleteSharedFiles();
  const href = URL.createObjectURL(blob);
  discardLast = () => URL.revokeObjectURL(href);
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

export async function shareCsv(name: string, text: string): Promise<void> {
  download(`${name}.csv`, new Blob([text], { type: "text/csv;charset=utf-8" }));
}

export async function sharePicture(name: string, view: View): Promise<void> {
  const { toBlob } = await import("html-to-image");
  const blob = await toBlob(view as unknown as HTMLElement, { pixelRatio: PICTURE_DENSITY });
  if (!blob) throw new Error("The browser could not draw the picture");
  download(`${name}.png`, blob);
}

export async function sharePdf(name: string, html: string): Promise<void> {
  deleteSharedFiles();
  const frame = Object.assign(document.createElement("iframe"), { title: name, srcdoc: html });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  discardLast = () => frame.remove();
  await new Promise((loaded) => {
    frame.addEventListener("load", loaded);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
