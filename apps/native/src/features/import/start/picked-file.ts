import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** Expo's fetch takes a File, never a bare URI. */
export function fileOf({ uri }: DocumentPickerAsset): Blob {
  return new File(uri);
}

/** The picker's copy holds prices and notes, and would outlast signing out. */
export function deleteCopy({ uri }: DocumentPickerAsset): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
