/** A rectangle or disc on a cover 100 wide and 150 tall. The title takes what is below 92. */
export interface Shape {
  x: number;
  y: number;
  width: number;
  height: number;
  /** One of the scheme's three accents, brightest first, or its background. */
  fill: 0 | 1 | 2 | "background";
  round?: boolean;
  degrees?: number;
}

type SchemeColour = Shape["fill"];

function disc(centreX: number, centreY: number, radius: number, fill: SchemeColour): Shape {
  const side = radius * 2;
  return { x: centreX - radius, y: centreY - radius, width: side, height: side, fill, round: true };
}

function block(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: SchemeColour,
  degrees = 0,
): Shape {
  return { x, y, width, height, fill, degrees };
}

function pill(x: number, y: number, width: number, height: number, fill: SchemeColour): Shape {
  return { x, y, width, height, fill, round: true };
}

export const MOTIFS: Record<string, Shape[]> = {
  sunset: [
    block(0, 0, 100, 92, 2),
    disc(50, 66, 32, 0),
    block(0, 70, 100, 2, 2),
    block(0, 78, 100, 3.5, 2),
    block(0, 86, 100, 6, 1),
  ],
  iris: [
    disc(50, 47, 38, 2),
    disc(50, 47, 27, 1),
    disc(50, 47, 16, 0),
    disc(50, 47, 5, "background"),
  ],
  tape: [
    block(-30, 20, 160, 13, 0, -24),
    block(-30, 34, 160, 13, 1, -24),
    block(-30, 48, 160, 13, 2, -24),
  ],
  doorway: [
    pill(12, 11, 76, 140, 2),
    pill(24, 24, 52, 120, 1),
    pill(36, 38, 28, 100, 0),
    pill(48, 76, 4.5, 24, "background"),
  ],
  eclipse: [
    disc(50, 47, 35, 0),
    disc(60, 40, 31, "background"),
    disc(66, 36, 4, 1),
    disc(84, 74, 1.5, 0),
  ],
  peaks: [disc(72, 26, 12, 0), block(38, 64, 80, 80, 1, 45), block(-14, 52, 84, 84, 2, 45)],
  skyline: [
    disc(38, 40, 26, 0),
    block(0, 62, 26, 30, 2),
    block(26, 46, 20, 46, 1),
    block(46, 68, 18, 24, 2),
    block(64, 24, 22, 68, 2),
  ],
  searchlights: [
    block(22, -30, 22, 160, 2, -22),
    block(54, -30, 15, 160, 1, 24),
    disc(74, 22, 13, 0),
  ],
  ripples: [disc(100, 0, 88, 2), disc(100, 0, 64, 1), disc(100, 0, 40, 0), disc(17, 72, 5, 0)],
  twins: [disc(34, 42, 28, 1), disc(66, 54, 28, 0), disc(66, 54, 11, "background")],
  dunes: [
    block(0, 0, 100, 92, 2),
    disc(30, 30, 10, 0),
    disc(92, 136, 86, 1),
    disc(6, 160, 92, "background"),
  ],
  diamond: [
    block(21, 18, 58, 58, 2, 45),
    block(31, 28, 38, 38, 1, 45),
    block(41, 38, 18, 18, 0, 45),
  ],
  stairs: [
    block(0, 70, 100, 22, 2),
    block(28, 52, 72, 18, 1),
    block(56, 34, 44, 18, 0),
    disc(24, 24, 9, 0),
  ],
  monolith: [
    block(0, 0, 100, 92, 1),
    disc(50, 36, 22, 0),
    block(0, 78, 100, 14, 2),
    block(38, 36, 24, 56, "background"),
  ],
};
