import type { Command } from "commander";

import { id as uuid } from "@shelf/api/schemas/common";
import { latestReports, takeDownListing } from "@shelf/core/moderation";
import { Refusal } from "@shelf/core/refusal";
import type { ReportRow } from "@shelf/db/queries/reports";

import type { CommandRunner } from "./runner";

/** What people typed must not move the cursor or pose as another line of the list. */
function plain(typed: string): string {
  return typed.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu, " ");
}

function describe(report: ReportRow): string {
  return [
    `${report.createdAt.toISOString()}  ${report.kind} ${report.subjectId}`,
    `  of:     ${report.authorEmail}`,
    `  says:   ${report.excerpt}`,
    `  from:   ${report.reporterEmail ?? "a collector who has left"}`,
    `  reason: ${report.reason || "none given"}`,
  ]
    .map(plain)
    .join("\n");
}

export function addModerationCommands(program: Command, runner: CommandRunner): void {
  program
    .command("reports")
    .description("list what collectors have reported, newest first")
    .option("--count <number>", "how many", "50")
    .action(({ count }: { count: string }) =>
      runner.run(async ({ deps }) => {
        if (!/^[1-9]\d{0,5}$/.test(count))
          throw new Error("--count takes a number from 1 to 999999.");
        const reports = await latestReports(deps, Number(count));
        return reports.map(describe).join("\n\n") || "Nothing has been reported.";
      }),
    );

  program
    .command("withdraw")
    .description("withdraw a listing, and erase its photos and description")
    .argument("<listing>", "its id, as `shelf reports` shows it")
    .action((typed: string) =>
      runner.run(async ({ deps }) => {
        const unknown = new Error(`No listing has the id ${typed}.`);
        const { data: id } = uuid.safeParse(typed.trim());
        if (!id) throw unknown;
        const { title } = await takeDownListing(deps, id).catch((error: unknown) => {
          throw error instanceof Refusal ? unknown : error;
        });
        return `Withdrew the listing of ${plain(title)}.`;
      }),
    );
}
