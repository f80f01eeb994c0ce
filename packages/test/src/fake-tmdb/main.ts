import { startFakeTmdb } from "./server";

// The fake as a process of its own, for the browser tests: `bun main.ts [port]` prints its settings.
const fake = await startFakeTmdb({ port: Number(process.argv[2] ?? 0) });
process.stdout.write(`${JSON.stringify({ origin: fake.origin, env: fake.env })}\n`);
