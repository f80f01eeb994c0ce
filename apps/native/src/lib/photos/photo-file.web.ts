import type { ImagePickerAsset } from "expo-image-picker";

/** A browser sends the chosen file as it is. */
export async function photoFile({ file }: ImagePickerAsset): Promise<Blob> {
  if (!file) throw new Error("The picker gave no file");
  return file;
}
