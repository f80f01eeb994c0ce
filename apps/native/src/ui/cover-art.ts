import { MOTIFS, type Shape } from "./cover-motifs";

/** A background, the title's colour, then three accents from brightest to closest to the background. */
type Scheme = readonly [string, string, string, string, string];

export const COVER_SCHEMES: readonly Scheme[] = [
  ["#10263a", "#f6e9d0", "#f7c873", "#e2703a", "#1f4a66"],
  ["#3a0f14", "#fbe6d4", "#f6b26b", "#d6452f", "#7a1f24"],
  ["#0f2e2a", "#eef0d8", "#e9dfa5", "#4fa383", "#1d544a"],
  ["#26153d", "#f6e4f0", "#ffb38a", "#d1548c", "#52307a"],
  ["#e8dcc2", "#221a14", "#d2452b", "#22384a", "#d3b988"],
  ["#16161a", "#f1ece2", "#f1ece2", "#d8382e", "#3a3a42"],
  ["#0c1b4a", "#e6eefc", "#9fe0f0", "#3f7fdc", "#1d3585"],
  ["#d99a2b", "#1f1408", "#fbeec8", "#8f2f1b", "#c07c1c"],
  ["#2c2014", "#f4e6c8", "#f0cf85", "#b9772f", "#5b3f20"],
  ["#a63220", "#fff1dc", "#fbdca0", "#2a1512", "#cf5a30"],
  ["#0d3440", "#e9f3ee", "#ffd9b8", "#f07f66", "#17606e"],
  ["#1f2a14", "#f0f0d6", "#dfe58a", "#86a33f", "#3e5224"],
  ["#e3b5a4", "#2d1420", "#fff0dc", "#8c2f4b", "#d38d83"],
  ["#1b1f33", "#ece8f6", "#f5d98b", "#8583d1", "#383d6b"],
  ["#a9c4c0", "#10252b", "#fbf3dd", "#1d4a56", "#7aa3a3"],
];

const MOTIF_LIST = Object.values(MOTIFS);

export interface CoverArt {
  background: string;
  lettering: string;
  /** What shows of the cover when it is stacked behind another. */
  edge: string;
  shapes: (Shape & { colour: string })[];
  /** The title's size, in hundredths of the cover's width. */
  titleSize: number;
}

/** FNV-1a, stirred once more so that the last letter reaches every bit. */
export function hashOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return Math.imul(hash ^ (hash >>> 16), 0x85ebca6b) >>> 0;
}

function mirrored(shape: Shape): Shape {
  return { ...shape, x: 100 - shape.x - shape.width, degrees: -(shape.degrees ?? 0) };
}

function widthInLetters(word: string): number {
  return word.length + (word.match(/[mw]/gi)?.length ?? 0) / 2;
}

/** As large as fits: its longest word on one line, and the whole on three. */
function titleSizeOf(title: string): number {
  const longestWord = Math.max(...title.split(/\s/).map(widthInLetters));
  const byLength =
    title.length <= 7 ? 21 : title.length <= 16 ? 16 : title.length <= 30 ? 12.5 : 11;
  return Math.max(9.5, Math.min(byLength, 145 / longestWord));
}

/** The same film always gets the same one of 420 designs. */
export function coverArtOf(title: string, year: number | null): CoverArt {
  const hash = hashOf(`${year}${title}`);
  const [background, lettering, ...accents] = COVER_SCHEMES[hash % COVER_SCHEMES.length]!;
  const motif = MOTIF_LIST[(hash >>> 8) % MOTIF_LIST.length]!;
  const shapes = ((hash >>> 20) % 2 ? motif.map(mirrored) : motif).map((shape) => ({
    ...shape,
    colour: shape.fill === "background" ? background : accents[shape.fill],
  }));
  return { background, lettering, edge: accents[0], shapes, titleSize: titleSizeOf(title) };
}
