// Runs every check in turn, then says what failed and what this machine could not run.
import { providePostgres } from "@shelf/test/postgres-cluster";

import { chromiumPath } from "../e2e/support/chromium";

interface Step {
  name: string;
  command: string;
  env?: Record<string, string>;
  /** What this machine lacks for it. */
  lacks?: string | false;
}

await using postgres = await providePostgres();

const steps: Step[] = [
  { name: "format", command: "oxfmt --check" },
  { name: "lint, import cycles and unused code", command: "npm run --silent lint" },
  { name: "types", command: "npm run --silent check-types" },
  { name: "web export", command: "npm run --silent build" },
  { name: "rules and HTTP on the embedded database", command: "bun --bun vitest run" },
  {
    name: "HTTP on PostgreSQL, and two servers sharing it",
    command: "bun --bun vitest run apps/server/test --exclude **/process/**",
    env: { TEST_ENGINE: "postgres" },
    lacks: !postgres && "PostgreSQL",
  },
  { name: "screens on iOS and Android", command: "npm test --silent --workspace @shelf/native" },
  { name: "browser", command: "playwright test", lacks: !chromiumPath && "Chromium" },
];

async function passes({ name, command, env }: Step): Promise<boolean> {
  console.log(`\n=== ${name}`);
  const { exited } = Bun.spawn(command.split(" "), {
    env: { ...process.env, TEST_POSTGRES_URL: postgres?.url, ...env },
    stdio: ["ignore", "inherit", "inherit"],
  });
  return (await exited) === 0;
}

const failed: Step[] = [];
for (const step of steps) {
  if (!step.lacks && !(await passes(step))) failed.push(step);
}
const skipped = steps.filter((step) => step.lacks);

console.log();
for (const { name } of failed) console.log(`Failed: ${name}`);
for (const { name, lacks } of skipped) console.log(`Skipped: ${name} (${lacks} is not installed)`);
console.log(
  `Suites: ${steps.length - failed.length - skipped.length} passed, ${failed.length} failed, ${skipped.length} skipped`,
);

const skipsFail = process.env.CI === "true";
process.exitCode = failed.length > 0 || (skipsFail && skipped.length > 0) ? 1 : 0;
