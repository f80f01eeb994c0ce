import type { Scene } from "./cast";

export const shelvesScene: Scene = async () => {};
