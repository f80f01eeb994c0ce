/** Half a frame. */
const SLICE_MS = 8;

/** A loop that pauses often enough for the app to keep drawing. It ends early once the signal aborts. */
export async function forEachInSlices<Value>(
  values: Iterable<Value>,
  work: (value: Value) => unknown,
  signal?: AbortSignal,
): Promise<void> {
  let pauseAt = Date.now() + SLICE_MS;
  for (const value of values) {
    work(value);
    if (Date.now() < pauseAt) continue;
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) return;
    pauseAt = Date.now() + SLICE_MS;
  }
}
