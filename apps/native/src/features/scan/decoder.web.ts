import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

const OWN_SERVER = { locateFile: (): string => decoderUrl };

/** Left alone, expo-camera would fetch its decoder from a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } =
    await import("barcode-detector");
  try {
    await prepareZXingModule({ overrides: OWN_SERVER, fireImmediately: true });
  } catch (error) {
    // Otherwise the failure is remembered, and the next visit would not try again.
    purgeZXingModule();
    throw error;
  }
  // expo-camera takes a browser's own detector without asking which formats it reads.
  Object.assign(globalThis, { BarcodeDetector });
}
