// A phone runs one copy of the app, so nothing else writes its stores.
import type { RecordStoreName } from "./stores";

export function onOtherTabWrite(_listener: (name: RecordStoreName) => void): () => void {
  return () => {};
}

export function onOtherTabValue(
  _listener: (storeId: string, key: string, value: unknown) => void,
): void {}
