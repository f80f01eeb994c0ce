import { LRUCache } from "lru-cache";

/** For a reader of short texts, since a column repeats the same few many times. */
export function memoized<Value extends object>(
  read: (text: string) => Value,
): (text: string) => Value {
  const values = new LRUCache<string, Value>({ max: 500, memoMethod: read });
  return (text) => values.memo(text.slice(0, 100));
}
