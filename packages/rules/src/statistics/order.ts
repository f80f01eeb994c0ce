import { sortKeyOf } from "../title-key";

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function byTitle(a: { title: string }, b: { title: string }): number {
  return compareText(sortKeyOf(a), sortKeyOf(b));
}

/** What sorting and taking the first few would give, without sorting the rest. */
export function firstInOrder<Value>(
  values: readonly Value[],
  count: number,
  compare: (a: Value, b: Value) => number,
): Value[] {
  const first: Value[] = [];
  for (const value of values) {
    const last = first[count - 1];
    if (last !== undefined && compare(value, last) >= 0) continue;
    first.push(value);
    first.sort(compare).splice(count);
  }
  return first;
}
