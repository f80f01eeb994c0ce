import { Camera } from "expo-camera";
import { useEffect, useState } from "react";

import { onResume } from "@/lib/connection";

import { prepareDecoder } from "./decoder";

type CameraState = "starting" | "ready" | "denied" | "unavailable";

// A browser reports `canAskAgain` after a denial too, so only `status` is read.
async function openCamera(mayAsk: boolean): Promise<CameraState | undefined> {
  try {
    let { status } = await Camera.getCameraPermissionsAsync();
    if (status === "undetermined" && !mayAsk) return undefined;
    if (status === "undetermined") ({ status } = await Camera.requestCameraPermissionsAsync());
    if (status !== "granted") return "denied";
    await prepareDecoder();
    return "ready";
  } catch {
    return "unavailable";
  }
}

/** Asks for the camera once, and looks again whenever the user comes back from Settings. */
export function useCamera(): { state: CameraState; onFailure: () => void } {
  const [state, setState] = useState<CameraState>("starting");

  useEffect(() => {
    const settle = (found?: CameraState): void => found && setState(found);
    void openCamera(true).then(settle);
    return onResume(() => void openCamera(false).then(settle));
  }, []);

  return { state, onFailure: () => setState("unavailable") };
}
