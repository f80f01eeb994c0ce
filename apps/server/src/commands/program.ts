import { Command } from "commander";

import { addBackupCommands } from "./backup";
import { addModerationCommands } from "./moderation";
import type { Operator } from "./operator";
import { addPlanCommands } from "./plan";

/** Adds the operator's commands, which read the same in a terminal and inside a running server. */
export function withCommands(program: Command, operator: Operator): Command {
  addPlanCommands(program, operator);
  addModerationCommands(program, operator);
  addBackupCommands(program, operator);
  return program;
}

export function blankProgram(): Command {
  return new Command("shelf").description("Serves Shelf. Its settings are environment variables.");
}
