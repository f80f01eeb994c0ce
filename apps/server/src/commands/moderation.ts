import type { Command } from "commander";

import type { Operator } from "./operator";

export function addModerationCommands(_program: Command, _operator: Operator): void {}
