import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

const LONGEST_SIDE = 2048;

/**
 * A photo as a form can send it. The server cannot read the HEIC that cameras write, so it becomes
 * a JPEG here, and small enough for a slow connection. Expo's fetch takes a File, never a bare URI.
 */
export async function photoFile({ uri, width, height }: ImagePickerAsset): Promise<Blob> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  context.release();
  image.release();
  return new File(saved.uri);
}
