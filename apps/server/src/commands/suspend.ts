import type { Command } from "commander";

import { changeProfile } from "@shelf/db/queries/accounts";
import { tidyEmail } from "@shelf/rules/account";

import { accountOf } from "./account-of";
import type { CommandRunner } from "./runner";

export function addSuspendCommands(program: Command, runner: CommandRunner): void {
  const setSuspended = (suspended: boolean) => (email: string) =>
    runner.run(async ({ deps }) => {
      await changeProfile(deps.db, await accountOf(deps, email), { suspended });
      return `${tidyEmail(email)} is ${suspended ? "suspended" : "not suspended"}`;
    });

  program
    .command("suspend")
    .description("hide an account's listings, and stop its messages and barcode claims")
    .argument("<email>", "the account")
    .action(setSuspended(true));

  program
    .command("unsuspend")
    .description("undo a suspension")
    .argument("<email>", "the account")
    .action(setSuspended(false));
}
