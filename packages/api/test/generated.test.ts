import { expect, test } from "vitest";

import { describeApi, DOCUMENT_FILE, TYPES_FILE, typesFor } from "../scripts/describe";

const HINT = "stale: run `npm run generate`";

test("openapi.json matches the contract", async () => {
  expect(await Bun.file(DOCUMENT_FILE).text(), HINT).toBe(await describeApi());
});

test("the client's types match openapi.json", async () => {
  const document = await Bun.file(DOCUMENT_FILE).text();
  expect(await Bun.file(TYPES_FILE).text(), HINT).toBe(await typesFor(document));
});
