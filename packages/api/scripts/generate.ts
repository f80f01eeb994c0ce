import { describeApi, DOCUMENT_FILE, TYPES_FILE, typesFor } from "./describe";

const document = await describeApi();
await Bun.write(DOCUMENT_FILE, document);
await Bun.write(TYPES_FILE, await typesFor(document));
