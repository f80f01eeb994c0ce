import type { Command } from "commander";

import type { Operator } from "./operator";

export function addBackupCommands(_program: Command, _operator: Operator): void {}
