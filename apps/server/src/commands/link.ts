import type { Command } from "commander";

import { LINKS } from "@shelf/auth/emails";
import { linkForOperator } from "@shelf/auth/links";
import { tidyEmail } from "@shelf/rules/account";

import { publicUrlOf } from "../settings";
import { accountOf } from "./account-of";
import type { CommandRunner } from "./runner";

export function addLinkCommand(program: Command, runner: CommandRunner): void {
  program
    .command("link")
    .description("print a link that signs an account in, for you to pass on")
    .argument("<email>", "the account")
    .option("--reset", "a link for choosing a new password instead")
    .action((typed: string, { reset }: { reset?: boolean }) =>
      runner.run(async ({ deps, settings }) => {
        await accountOf(deps, typed);
        const wanted = { kind: reset ? "reset" : "magic", email: tidyEmail(typed) } as const;
        const link = await linkForOperator(deps, publicUrlOf(settings), wanted);
        return `${LINKS[wanted.kind].lead}\n${link}`;
      }),
    );
}
