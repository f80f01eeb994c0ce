import type { Conversation } from "@shelf/api/schemas/chat";

export function otherName({ other }: Conversation): string {
  return other?.displayName ?? "Former collector";
}
