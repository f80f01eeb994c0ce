import type { Command } from "commander";

import type { Operator } from "./operator";

export function addPlanCommands(_program: Command, _operator: Operator): void {}
