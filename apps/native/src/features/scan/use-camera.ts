import { Camera, type PermissionResponse } from "expo-camera";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { onResume } from "@/lib/connection";

import { prepareDecoder } from "./decoder";

type CameraState = "starting" | "ready" | "denied" | "unavailable";

/** Android asks again after one denial. A browser does not, though it too reports `canAskAgain`. */
function canAsk({ status, canAskAgain }: PermissionResponse): boolean {
  return status === "undetermined" || (status === "denied" && canAskAgain && Platform.OS !== "web");
}

async function openCamera(mayAsk: boolean): Promise<CameraState | undefined> {
  try {
    const before = await Camera.getCameraPermissionsAsync();
    if (before.status === "undetermined" && !mayAsk) return undefined;
    const { status } =
      mayAsk && canAsk(before) ? await Camera.requestCameraPermissionsAsync() : before;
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
