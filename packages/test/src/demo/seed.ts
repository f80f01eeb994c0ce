import type { TestShelf } from "../shelf";
import { seedChats } from "./chats";
import { seedMarket } from "./market";
import { seedReleases } from "./releases";
import { seedShelves } from "./shelves";
import { type DemoUsers, createDemoUsers } from "./users";

/** Later steps build on earlier ones. */
const STEPS = [seedShelves, seedReleases, seedMarket, seedChats];

export async function seedDemo(shelf: TestShelf): Promise<DemoUsers> {
  const users = await createDemoUsers(shelf);
  for (const step of STEPS) await step(shelf, users);
  return users;
}
