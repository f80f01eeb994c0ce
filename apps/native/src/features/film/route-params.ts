type Value = string | number | readonly (string | number)[] | null | undefined;

/** Values as an address holds them: as text, lists with commas between, and blanks left out. */
export function routeParams(values: Record<string, Value>): Record<string, string> {
  const params = Object.entries(values).map(([name, value]) => [name, value?.toString()]);
  return Object.fromEntries(params.filter(([, value]) => value));
}
