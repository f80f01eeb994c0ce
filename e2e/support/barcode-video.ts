const [WIDTH, HEIGHT, BAR] = [640, 480, 4];

/** UPC-A's left-hand patterns, from 0 to 9. Those on the right are their negatives. */
const DIGITS =
  "0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011".split(" ");

function barsOf(upc: string): string {
  const patterns = [...upc].map((digit) => DIGITS[Number(digit)]);
  const right = patterns
    .slice(6)
    .join("")
    .replace(/./g, (bit) => (bit === "0" ? "1" : "0"));
  return `101${patterns.slice(0, 6).join("")}01010${right}101`;
}

/** One frame of a UPC-A's bars, as the Y4M file that Chromium's fake camera plays in a loop. */
export function barcodeVideo(upc: string): Buffer {
  const bars = barsOf(upc);
  const margin = (WIDTH - bars.length * BAR) / 2;
  const brightness = Buffer.alloc(WIDTH * HEIGHT).map((_, at) => {
    const inBand = Math.abs(at / WIDTH - HEIGHT / 2) < 100;
    return inBand && bars[Math.floor(((at % WIDTH) - margin) / BAR)] === "1" ? 24 : 225;
  });
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, brightness, noColour]);
}
