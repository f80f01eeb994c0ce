import { createProgram, withCommands } from "../../src/commands/program";

/** Runs a `shelf` command inside a test server, and gives what it printed. */
export async function operate({ backend }, ...words) {
  let printed = "";
  const run = async (action) => void (printed = await action(backend));
  await withCommands(createProgram(), { folder: ".", run }).parseAsync(words, { from: "user" });
  return printed;
}
