import type { Backend } from "../backend";

/** A command's work. It gets the running server's services if there is one, and gives what to print. */
export type CommandAction = (backend: Backend) => Promise<string>;

export interface CommandRunner {
  /** Where the command was typed, for relative paths. */
  folder: string;
  /** Fails where there is no database yet, unless the command `mayCreate` one. */
  run(action: CommandAction, options?: { mayCreate: boolean }): Promise<void>;
}
