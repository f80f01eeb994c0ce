export interface Backoff {
  firstMs: number;
  longestMs: number;
}

/**
 * How long to wait after the nth failure in a row, counting from 1. Up to half is taken off at
 * random, so that callers which failed together do not all retry together.
 */
export function retryDelay(
  { firstMs, longestMs }: Backoff,
  failures: number,
  random: number,
): number {
  return Math.min(firstMs * 2 ** (failures - 1), longestMs) * (1 - random / 2);
}
