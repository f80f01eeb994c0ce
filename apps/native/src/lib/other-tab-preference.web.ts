/** Calls back as soon as another browser tab has written that preference. */
export function onOtherTabPreference(key: string, listener: () => void): void {
  window.addEventListener("storage", (event) => {
    if (event.key?.endsWith(`.preferences\\${key}`)) listener();
  });
}
