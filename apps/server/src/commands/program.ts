import { Command } from "commander";

import { addBackupCommands } from "./backup";
import { addLinkCommand } from "./link";
import { addModerationCommands } from "./moderation";
import { addPlanCommands } from "./plan";
import type { CommandRunner } from "./runner";
import { addSuspendCommands } from "./suspend";

/** Adds the operator's commands, which read the same in a terminal and inside a running server. */
export function withCommands(program: Command, runner: CommandRunner): Command {
  addLinkCommand(program, runner);
  addPlanCommands(program, runner);
  addModerationCommands(program, runner);
  addSuspendCommands(program, runner);
  addBackupCommands(program, runner);
  return program;
}

export function createProgram(): Command {
  return new Command("shelf").description("Serves Shelf. Its settings are environment variables.");
}
