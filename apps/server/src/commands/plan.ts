import { type Command, Option } from "commander";

import { endPro, grantPro } from "@shelf/core/billing";
import { tidyEmail } from "@shelf/rules/account";
import { type Period, PERIODS } from "@shelf/rules/plan";

import { accountOf } from "./account-of";
import type { CommandRunner } from "./runner";

export function addPlanCommands(program: Command, runner: CommandRunner): void {
  const pro = program.command("pro").description("grant or end an account's Pro");

  pro
    .command("grant")
    .description("give Pro with no end, or add a period to the time left")
    .argument("<email>", "the account")
    .addOption(new Option("--period <period>", "how much to add").choices(PERIODS))
    .action((email: string, { period }: { period?: Period }) =>
      runner.run(async ({ deps }) => {
        const { proUntil } = await grantPro(deps, await accountOf(deps, email), period);
        return `${tidyEmail(email)} has Pro ${proUntil ? `until ${proUntil}` : "with no end"}`;
      }),
    );

  pro
    .command("end")
    .description("end Pro now; every item is kept")
    .argument("<email>", "the account")
    .action((email: string) =>
      runner.run(async ({ deps }) => {
        await endPro(deps, await accountOf(deps, email), "revoked");
        return `${tidyEmail(email)} is on the free plan, and keeps every item`;
      }),
    );
}
