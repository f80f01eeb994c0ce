import type { ReactNode } from "react";
import { Modal, type ModalProps } from "react-native";

/** Without these, a Modal turns a rotated iPhone back to portrait. */
const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"] as const;

/** A transparent Modal over the whole screen, system bars included. */
export function Overlay(props: ModalProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={[...ORIENTATIONS]}
      {...props}
    />
  );
}
