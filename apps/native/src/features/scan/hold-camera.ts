/** A phone stops its camera when the view goes. */
export function holdCamera(): () => void {
  return () => undefined;
}
