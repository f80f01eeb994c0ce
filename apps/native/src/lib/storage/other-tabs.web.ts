import { parseJson, type RecordStoreName } from "./stores";

const channel = new BroadcastChannel("shelf.records");

export function tellOtherTabs(name: RecordStoreName): void {
  // oxlint-disable-next-line unicorn/require-post-message-target-origin -- a channel takes none
  channel.postMessage(name);
}

/** Calls back after another tab has written to a record store. */
export function onOtherTabWrite(listener: (name: RecordStoreName) => void): () => void {
  const onMessage = ({ data }: MessageEvent<RecordStoreName>): void => listener(data);
  channel.addEventListener("message", onMessage);
  return () => channel.removeEventListener("message", onMessage);
}

/** Calls back after another tab has set or removed a value in a synchronous store. */
export function onOtherTabValue(
  listener: (storeId: string, key: string, value: unknown) => void,
): void {
  window.addEventListener("storage", (event) => {
    const [storeId, key] = event.key?.split("\\") ?? [];
    if (storeId && key) listener(storeId, key, parseJson(event.newValue ?? undefined));
  });
}
