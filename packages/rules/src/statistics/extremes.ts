import { releaseYear } from "./groupings";
import { compareText, firstInOrder } from "./order";
import { type Copy, isFilm } from "./owned-works";

/** A year, or minutes. */
export type Extreme = Copy & { figure: number };

function least(
  copies: readonly Copy[],
  sign: 1 | -1,
  figureOf: (copy: Copy) => number | null | undefined,
): Extreme | undefined {
  const [first] = firstInOrder(
    copies.filter((copy) => isFilm(copy) && figureOf(copy)),
    1,
    (a, b) =>
      sign * (Number(figureOf(a)) - Number(figureOf(b))) ||
      compareText(a.key, b.key) ||
      compareText(a.item.id, b.item.id),
  );
  return first && { ...first, figure: Number(figureOf(first)) };
}

export function oldestFilm(copies: readonly Copy[]): Extreme | undefined {
  return least(copies, 1, releaseYear);
}

export function longestFilm(copies: readonly Copy[]): Extreme | undefined {
  return least(copies, -1, ({ facts }) => facts?.runtime);
}
