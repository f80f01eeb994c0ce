/** A phone stops its camera when the view goes. */
export function acquireCamera(): () => void {
  return () => undefined;
}
