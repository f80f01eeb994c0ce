/** Whole percentages that add up to 100: rounded down, with the points left over going to the largest remainders. */
export function percentsOf(figures: readonly number[]): number[] {
  const total = figures.reduce((sum, figure) => sum + figure, 0);
  if (total === 0) return figures.map(() => 0);
  const shares = figures.map((figure) => {
    const exact = (figure / total) * 100;
    return { percent: Math.floor(exact), remainder: exact % 1 };
  });
  const leftOver = 100 - shares.reduce((sum, { percent }) => sum + percent, 0);
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of byRemainder.slice(0, leftOver)) share.percent += 1;
  return shares.map(({ percent }) => percent);
}
