/** Phones have a barcode decoder of their own. */
export async function prepareDecoder(): Promise<void> {}
