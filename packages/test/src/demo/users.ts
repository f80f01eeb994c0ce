import type { TestCollector } from "../client";
import type { TestShelf } from "../shelf";

/** The sample collectors. `you` is the one whose sign-in the demo prints. */
export type DemoUsers = Record<"you" | "mara" | "theo" | "ines", TestCollector>;

/** Adds one feature's samples. */
export type SeedStep = (shelf: TestShelf, users: DemoUsers) => Promise<void>;

export async function createDemoUsers(shelf: TestShelf): Promise<DemoUsers> {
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
