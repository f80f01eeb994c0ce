import { readBarcode } from "@shelf/rules/barcode";

const RESCAN_AFTER_MS = 3000;

/** A camera reports a code in every frame. This tells when one has newly come into view. */
export class ScanDeduplicator {
  /** When each code in view was last seen. A box set can show two at once. */
  readonly #inView = new Map<string, number>();

  /** The 13 digits of a code that is new in view. A misread is ignored: the next frame may do better. */
  see(data: string): string | undefined {
    const now = Date.now();
    for (const [barcode, seenAt] of this.#inView) {
      if (now - seenAt > RESCAN_AFTER_MS) this.#inView.delete(barcode);
    }
    const { value } = readBarcode(data);
    if (!value) return undefined;
    const isNew = !this.#inView.has(value);
    this.#inView.set(value, now);
    return isNew ? value : undefined;
  }

  /** The time for which the camera was off does not count as time out of view. */
  resume(): void {
    for (const barcode of this.#inView.keys()) this.#inView.set(barcode, Date.now());
  }
}
