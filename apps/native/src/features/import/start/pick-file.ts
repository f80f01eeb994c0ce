import { getDocumentAsync } from "expo-document-picker";

import { deleteCopy, fileOf } from "./picked-file";
import { type Start, upload } from "./start-import";

/** Offers files of every type, since a phone greys out those that it does not know, such as Tellico's. */
export const pickFile: Start = async () => {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return undefined;
  return `/import/${await upload(fileOf(asset), asset.name).finally(() => deleteCopy(asset))}`;
};
