import type { Scene } from "./cast";

export const releasesScene: Scene = async () => {};
