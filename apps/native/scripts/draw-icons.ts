// Draws every icon in assets/ from one picture: `bun apps/native/scripts/draw-icons.ts`.
import sharp from "sharp";

import { FORMAT_COLOURS, palette } from "../src/ui/palette";

/** Four cases on a shelf, one a format, the last leaning. On a 100-unit square. */
function mark(only?: string): string {
  const spine = (x: number, height: number, colour: string, transform = ""): string =>
    `<path transform="${transform}" fill-rule="evenodd" fill="${only ?? colour}" d="M${x + 2.5} ${82 - height}h10q2.5 0 2.5 2.5v${height - 5}q0 2.5-2.5 2.5h-10q-2.5 0-2.5-2.5v${5 - height}q0-2.5 2.5-2.5z M${x + 3.5} 70a4 4 0 1 0 8 0a4 4 0 1 0-8 0z M${x + 3.5} ${89 - height}h8v2.5h-8z"/>`;
  return [
    spine(7, 70, FORMAT_COLOURS.DVD),
    spine(25, 60, FORMAT_COLOURS.BLURAY),
    spine(43, 66, FORMAT_COLOURS.UHD4K),
    spine(78, 64, FORMAT_COLOURS.VHS, "rotate(-16 78 82)"),
    `<rect x="2" y="85" width="96" height="6" rx="3" fill="${only ?? palette.amber}"/>`,
  ].join("");
}

/** `share` is how much of the square the mark fills. */
async function draw(
  name: string,
  pixels: number,
  share: number,
  options: { ground?: string; only?: string } = {},
): Promise<void> {
  const side = 100 / share;
  const corner = (100 - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">${mark(options.only)}</svg>`;
  // The App Store refuses an icon with transparency.
  const image = sharp(Buffer.from(svg)).flatten(
    options.ground ? { background: options.ground } : false,
  );
  await image.png().toFile(`${import.meta.dirname}/../assets/${name}.png`);
}

await draw("icon", 1024, 0.66, { ground: palette.card });
await draw("favicon", 96, 0.86, { ground: palette.card });
await draw("mark", 512, 0.7);
// Android may crop an adaptive icon to a circle of 61% of its width.
await draw("android-foreground", 1024, 0.46);
await draw("android-monochrome", 1024, 0.46, { only: "#ffffff" });
