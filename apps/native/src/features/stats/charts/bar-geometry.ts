/** The least height of a figure above zero, so that it never looks like none. */
const MIN_BAR_HEIGHT = 3;
const CORNER_RADIUS = 6;

export function barHeight(size: number, largest: number, tallest: number): number {
  return size && Math.max((size / largest) * tallest, MIN_BAR_HEIGHT);
}

/** `y0` is the base and `y1` the top. */
export type BarEdges = Record<"x0" | "x1" | "y0" | "y1", number>;

/** A bar with a rounded top. Victory's own rounding intersects circles, which gives NaN for some low bars. */
export function barPath({ x0, x1, y0, y1 }: BarEdges): string {
  const r = Math.min(CORNER_RADIUS, (x1 - x0) / 2, y0 - y1);
  return `M${x0} ${y0}V${y1 + r}Q${x0} ${y1} ${x0 + r} ${y1}H${x1 - r}Q${x1} ${y1} ${x1} ${y1 + r}V${y0}Z`;
}
