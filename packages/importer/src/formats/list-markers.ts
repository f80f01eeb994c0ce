/** A dash or star needs a space after it, so that "*batteries not included" keeps its own. */
const BULLET =
  /^(?:[•◦▪▫‣⁃∙·●○■□☐☑✓✔➢→\uf0b7]\s*|[-–—*+>](?:\s+|$))+(?:\[[ xX]?\]\s*)?|^\[[ xX]?\]\s*/;
/** "12." and "12)" open no film's title. */
const PLAIN_NUMBERING = /^\d{1,3}(?:\.\)?|\))(?:\s+|(?=\p{L}{2}))/u;
/** These may: "300: Rise of an Empire", "(500) Days of Summer", "12 Angry Men". */
const POSSIBLE_NUMBERING = /^[#([]?(\d{1,4})[.:)\]]?(?: [-–—])? +(?=\S)/;

function countsUp(lines: readonly string[]): boolean {
  const numbers = lines.map((line) => Number(POSSIBLE_NUMBERING.exec(line)?.[1]));
  const steps = numbers.filter((number, at) => number === Number(numbers[at - 1]) + 1).length;
  return steps > 0 && 2 * steps >= lines.length && (numbers.includes(1) || steps >= 3);
}

/** The lines without their bullets, tick boxes and numbering. */
export function withoutMarkers(lines: readonly string[]): string[] {
  const bare = lines.map((line) => line.trim().replace(BULLET, ""));
  const numbered = countsUp(bare.filter((line) => line !== ""));
  return bare.map((line) => {
    const marker = numbered && POSSIBLE_NUMBERING.test(line) ? POSSIBLE_NUMBERING : PLAIN_NUMBERING;
    return line.replace(marker, "").trim();
  });
}
