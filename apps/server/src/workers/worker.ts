import { readImportAgain, readNewImport } from "@shelf/core/imports/tasks";
import { computeFindings } from "@shelf/core/insights/find";

import { serveTasks } from "./serve-tasks";

/** Every function that services pass to `workers.run`. */
const TASKS = [computeFindings, readNewImport, readImportAgain];

serveTasks(TASKS);
