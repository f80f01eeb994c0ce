import document from "@shelf/api/openapi.json";

/** Every operation in openapi.json, by "METHOD /path". */
export const OPERATIONS = Object.fromEntries(
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);
