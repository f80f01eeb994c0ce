// Draws every icon in assets/ from one picture: `bun apps/native/scripts/draw-icons.ts`.
import sharp from "sharp";

import { FORMAT_COLOURS, palette } from "../src/ui/palette";

/** Four spines on a shelf, one a format, and a disc beside them. On a 100-unit square. */
function mark(only?: string): string {
  const spines = Object.values(FORMAT_COLOURS).map((colour, place) => {
    const height = [66, 58, 62, 54][place] ?? 0;
    return `<rect x="${3 + place * 10.5}" y="${78 - height}" width="8" height="${height}" rx="2" fill="${only ?? colour}"/>`;
  });
  const ring = (radius: number, width: number): string =>
    `<circle cx="71.5" cy="52" r="${radius}" fill="none" stroke-width="${width}" stroke="${only ?? palette.amber}"/>`;
  const shelf = `<rect y="81" width="100" height="5" rx="2.5" fill="${only ?? palette.ink}"/>`;
  return [...spines, ring(17.75, 16.5), ring(5.75, 3.5), shelf].join("");
}

/** `share` is how much of the square the mark fills. */
async function draw(
  name: string,
  pixels: number,
  share: number,
  options: { background?: string; only?: string } = {},
): Promise<void> {
  const side = 100 / share;
  const corner = (100 - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">${mark(options.only)}</svg>`;
  // The App Store refuses an icon with transparency.
  const image = sharp(Buffer.from(svg)).flatten(
    options.background ? { background: options.background } : false,
  );
  await image.png().toFile(`${import.meta.dirname}/../assets/${name}.png`);
}

await draw("icon", 1024, 0.66, { background: palette.card });
await draw("favicon", 96, 0.86, { background: palette.card });
await draw("mark", 512, 0.7);
// Android may crop an adaptive icon to a circle of 61% of its width.
await draw("android-foreground", 1024, 0.46);
await draw("android-monochrome", 1024, 0.46, { only: "#ffffff" });
