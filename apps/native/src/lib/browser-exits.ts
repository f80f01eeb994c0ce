export interface ExitGuard {
  /** Whether the screen has work that leaving would lose. */
  hasUnsavedWork(): boolean;
  isOnTop(): boolean;
  /** Resolves to whether the user chose to leave. */
  ask(): Promise<boolean>;
}

/** A phone leaves a screen only through the navigator, which has a guard of its own. */
export function guardBrowserExits(_guard: ExitGuard): () => void {
  return () => undefined;
}
