import type { Scene } from "./cast";

export const chatsScene: Scene = async () => {};
