/** The options that make an API call send `fields` as a multipart form. */
export function asForm<Fields extends Record<string, Blob | string>>(
  fields: Fields,
): { body: Fields; bodySerializer: () => FormData } {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return { body: fields, bodySerializer: () => form };
}
