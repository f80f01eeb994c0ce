import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { serverUrl } from "@/lib/api/client";
import { onSignOut } from "@/lib/session";

// Cached posters would tell the next user of the device what was on the shelf.
onSignOut(() => void Image.clearDiskCache());

interface Props extends Omit<ImageProps, "source"> {
  /** A path on our server, or the address of a file on the device. */
  path: string;
}

/** An image that fills its parent. It is decoration unless given `alt`. */
export function Picture({ path, alt = "", ...props }: Props): ReactNode {
  return (
    <Image
      source={{ uri: path.startsWith("/") ? serverUrl(path) : path }}
      recyclingKey={path}
      alt={alt}
      accessibilityLabel={alt}
      contentFit="cover"
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
