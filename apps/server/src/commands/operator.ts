import type { Workshop } from "../workshop";

/** A command's work. It gets the running server's services if there is one, and gives what to print. */
export type Errand = (workshop: Workshop) => Promise<string>;

export interface Operator {
  /** Where the command was typed, for relative paths. */
  folder: string;
  run(errand: Errand): Promise<void>;
}
