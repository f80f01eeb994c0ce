import { launchImageLibraryAsync } from "expo-image-picker";

import { MAX_PHOTO_BYTES } from "@shelf/rules/limits";

import { FAILURE_MESSAGES } from "../api/failure-messages";
import { photoFile } from "./photo-file";

export interface PickedPhoto {
  /** For a preview. */
  uri: string;
  file: Blob;
}

export interface Picking {
  photos: PickedPhoto[];
  /** Why some of what was chosen is missing. */
  problem?: string;
}

/** Opens the system's picker, which needs no permission. A browser ignores the limit, so it is kept here. */
export async function pickPhotos(most: number): Promise<Picking> {
  const photos: PickedPhoto[] = [];
  let problem: string | undefined;
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
    });
    for (const asset of assets ?? []) {
      if (photos.length === most) return { photos, problem: FAILURE_MESSAGES.TOO_MANY_PHOTOS };
      const file = await photoFile(asset).catch(() => undefined);
      if (!file) problem = FAILURE_MESSAGES.NOT_A_PHOTO;
      else if (file.size > MAX_PHOTO_BYTES) problem = FAILURE_MESSAGES.PHOTO_TOO_LARGE;
      else photos.push({ uri: asset.uri, file });
    }
  } catch {
    problem = "That couldn't be opened as a photo. Choose another.";
  }
  return { photos, problem };
}
