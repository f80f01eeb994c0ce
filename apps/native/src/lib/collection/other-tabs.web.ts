/** Long enough to hear a pasted list's hundreds of writes as one. */
const QUIET_MS = 30;

/** Calls back after another browser tab has written to an outbox or a stored copy. */
export function onOtherTabWrite(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const hear = ({ key }: StorageEvent): void => {
    if (!/\.(outbox|rows)\\/.test(key ?? "")) return;
    clearTimeout(timer);
    timer = setTimeout(listener, QUIET_MS);
  };
  window.addEventListener("storage", hear);
  return () => {
    window.removeEventListener("storage", hear);
    clearTimeout(timer);
  };
}
