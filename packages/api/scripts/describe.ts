import { OpenAPIGenerator } from "@orpc/openapi";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import openapiTS, { astToString } from "openapi-typescript";
import ts from "typescript";

import { routes } from "../src/routes";

type Document = Awaited<ReturnType<OpenAPIGenerator["generate"]>>;

export const DOCUMENT_FILE = new URL("../openapi.json", import.meta.url);
export const TYPES_FILE = new URL("../src/openapi.gen.ts", import.meta.url);

/** The contract lists SIGNED_OUT exactly on the routes that take the bearer token. */
function markSecurity(document: Document): void {
  for (const methods of Object.values(document.paths ?? {})) {
    for (const operation of Object.values(methods ?? {})) {
      if (JSON.stringify(operation).includes('"SIGNED_OUT"')) {
        Object.assign(operation, { security: [{ bearer: [] }] });
      }
    }
  }
}

export async function describeApi(): Promise<string> {
  const generator = new OpenAPIGenerator({ schemaConverters: [new ZodToJsonSchemaConverter()] });
  const document = await generator.generate(routes, {
    info: { title: "Shelf", version: "1.0.0" },
    servers: [{ url: "/api" }],
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      schemas: {
        RefusalDetail: {
          type: "object",
          properties: {
            issues: {
              type: "array",
              items: {
                type: "object",
                properties: { field: { type: "string" }, message: { type: "string" } },
                required: ["field", "message"],
              },
            },
            retryAt: { type: "string", format: "date-time" },
          },
        },
      },
    },
    customErrorResponseBodySchema: (errors, status) => ({
      type: "object",
      properties: {
        code: { enum: errors.map(([code]) => code) },
        status: { const: status },
        message: { type: "string" },
        data: { $ref: "#/components/schemas/RefusalDetail" },
      },
      required: ["code", "status", "message"],
    }),
  });
  markSecurity(document);
  return `${JSON.stringify(document, null, 2)}\n`;
}

export async function typesFor(document: string): Promise<string> {
  const ast = await openapiTS(document, {
    defaultNonNullable: false,
    transform: (schema) =>
      "contentMediaType" in schema ? ts.factory.createTypeReferenceNode("Blob") : undefined,
  });
  return `// Generated from openapi.json by \`npm run generate\`.\n${astToString(ast)}`;
}
