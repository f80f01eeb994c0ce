import type { ReactNode } from "react";

import { Avatar } from "@/ui/avatar";

interface Props {
  name: string;
  posterPath?: string | null;
  size: number;
}

/** A director's or an actor's picture, or their initial. */
export function Portrait({ name, posterPath, size }: Props): ReactNode {
  const avatarUrl = posterPath ? `/api/posters/w185${posterPath}` : null;
  return <Avatar person={{ displayName: name, avatarUrl }} size={size} />;
}
