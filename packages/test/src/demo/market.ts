import type { Scene } from "./cast";

export const marketScene: Scene = async () => {};
