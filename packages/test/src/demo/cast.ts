import type { TestCollector } from "../client";
import type { TestShelf } from "../shelf";

/** The sample collectors. `you` is the one whose sign-in the demo prints. */
export type Cast = Record<"you" | "mara" | "theo" | "ines", TestCollector>;

/** Adds one feature's samples. */
export type Scene = (shelf: TestShelf, cast: Cast) => Promise<void>;

export async function gatherCast(shelf: TestShelf): Promise<Cast> {
  const join = (name: string, displayName: string): Promise<TestCollector> =>
    shelf.signUp({
      email: `${name}@example.org`,
      password: "rewind-please",
      displayName,
      isPublic: true,
    });
  return {
    you: await join("demo", "Sam Okafor"),
    mara: await join("mara", "Mara Lindqvist"),
    theo: await join("theo", "Theo Baptiste"),
    ines: await join("ines", "Inês Carvalho"),
  };
}
