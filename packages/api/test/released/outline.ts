/** Each field of a schema with each type or value that it allows, as `items[].year:integer`. */
function fieldsOf(schema, path) {
  if (schema.anyOf) return schema.anyOf.flatMap((choice) => fieldsOf(choice, path));
  if (schema.items) return fieldsOf(schema.items, `${path}[]`);
  if (schema.properties) {
    return Object.entries(schema.properties).flatMap(([name, field]) =>
      fieldsOf(field, `${path}.${name}${schema.required?.includes(name) ? "" : "?"}`),
    );
  }
  return (schema.enum ?? [schema.const ?? schema.type]).map((allowed) => `${path}:${allowed}`);
}

const bodyFields = (body) =>
  Object.values(body?.content ?? {}).flatMap(({ schema }) => fieldsOf(schema, ""));

/** An OpenAPI document cut down to what a client relies on. A `?` marks what may be left out. */
export function outlineOf(document) {
  const routes = {};
  for (const [path, methods] of Object.entries(document.paths)) {
    for (const [method, operation] of Object.entries(methods)) {
      const { operationId, parameters = [], requestBody, responses } = operation;
      const inputs = parameters.flatMap(({ in: place, name, required, schema }) =>
        fieldsOf(schema, `${place}.${name}${required ? "" : "?"}`),
      );
      const errors = Object.values(responses).flatMap(
        ({ content }) => content["application/json"].schema.properties?.code?.enum ?? [],
      );
      routes[`${method.toUpperCase()} ${path}`] = {
        operationId,
        inputs: [...new Set([...inputs, ...bodyFields(requestBody)])].join(" "),
        outputs: [...new Set(bodyFields(responses[200]))].join(" "),
        errors: errors.join(" "),
      };
    }
  }
  return routes;
}
