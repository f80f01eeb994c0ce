import type { DocumentPickerAsset } from "expo-document-picker";

export function fileOf({ file }: DocumentPickerAsset): Blob {
  return file as Blob;
}

export function deleteCopy({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}
