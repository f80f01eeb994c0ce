// A browser has no share sheet for these: the CSV downloads, and the PDF is saved from printing.

let discardLast: (() => void) | undefined;

export function deleteSharedFiles(): void {
  discardLast?.();
  discardLast = undefined;
}

export async function shareCsv(name: string, text: string): Promise<void> {
  deleteSharedFiles();
  const href = URL.createObjectURL(new Blob([text], { type: "text/csv;charset=utf-8" }));
  discardLast = () => URL.revokeObjectURL(href);
  Object.assign(document.createElement("a"), { href, download: `${name}.csv` }).click();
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
