/** One bar, point, slice or row of a chart. */
export interface Mark {
  key: string;
  /** How large it is drawn. It is 0 for what is unknown or in another currency. */
  size: number;
  /** It stands for what has no date, genre or the like. */
  unknown: boolean;
  name: string;
  /** The name and the figure, short enough for a narrow column. */
  shortName: string;
  shortFigure: string;
  exactFigure: string;
  /** Its name and exact figure, for a screen reader. */
  spoken: string;
  colour: string;
  open: () => void;
}

export function largestSize(marks: readonly Mark[]): number {
  return marks.reduce((largest, { size }) => Math.max(largest, size), 0);
}
