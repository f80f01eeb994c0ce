// Type guards for what the device reads from storage. They copy nothing and explain nothing,
// because a launch checks every field of up to 50,000 rows before it draws.

export type Guard<Value> = (value: unknown) => value is Value;

/** One guard for each property, the optional ones too. */
export type Guards<Value> = { [Name in keyof Required<Value>]: Guard<Value[Name]> };

export const isString: Guard<string> = (value) => typeof value === "string";
export const isNumber: Guard<number> = (value) => typeof value === "number";
export const isBoolean: Guard<boolean> = (value) => typeof value === "boolean";

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function oneOf<const Value>(choices: readonly Value[]): Guard<Value> {
  return (value): value is Value => choices.includes(value as Value);
}

export function matching(pattern: RegExp): Guard<string> {
  return (value): value is string => isString(value) && pattern.test(value);
}

export function nullable<Value>(guard: Guard<Value>): Guard<Value | null> {
  return (value): value is Value | null => value === null || guard(value);
}

export function optional<Value>(guard: Guard<Value>): Guard<Value | undefined> {
  return (value): value is Value | undefined => value === undefined || guard(value);
}

export function arrayOf<Value>(guard: Guard<Value>): Guard<Value[]> {
  return (value): value is Value[] => Array.isArray(value) && value.every(guard);
}

export function recordOf<Value>(guard: Guard<Value>): Guard<Record<string, Value>> {
  return (value): value is Record<string, Value> =>
    isObject(value) && Object.values(value).every(guard);
}

/** Properties that have no guard are let through. */
export function objectOf<Value>(guards: Guards<Value>): Guard<Value> {
  const properties = Object.entries<Guard<unknown>>(guards).map(([name, is]) => ({ name, is }));
  return (value): value is Value => {
    if (!isObject(value)) return false;
    for (const { name, is } of properties) if (!is(value[name])) return false;
    return true;
  };
}

export function partialOf<Value>(guards: Guards<Value>): Guard<Partial<Value>> {
  const each = Object.entries<Guard<unknown>>(guards).map(([name, is]) => [name, optional(is)]);
  return objectOf(Object.fromEntries(each));
}
