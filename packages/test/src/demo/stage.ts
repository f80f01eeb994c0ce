import type { TestShelf } from "../shelf";
import { type Cast, gatherCast } from "./cast";
import { chatsScene } from "./chats";
import { marketScene } from "./market";
import { releasesScene } from "./releases";
import { shelvesScene } from "./shelves";

/** Later scenes build on earlier ones. */
const SCENES = [shelvesScene, releasesScene, marketScene, chatsScene];

export async function stageDemo(shelf: TestShelf): Promise<Cast> {
  const cast = await gatherCast(shelf);
  for (const scene of SCENES) await scene(shelf, cast);
  return cast;
}
