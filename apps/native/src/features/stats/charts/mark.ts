/** One bar, point, slice or row of a chart. */
export interface Mark {
  key: string;
  figure: number;
  /** What is written beside it, short enough for a narrow column. */
  label: string;
  shortFigure: string;
  exactFigure: string;
  /** Its full name and exact figure, for a screen reader. */
  spoken: string;
  colour: string;
  open: () => void;
}
