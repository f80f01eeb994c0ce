// Uses only HTTP, so Playwright can set up a chat too.
import type { Message } from "@shelf/api/schemas/chat";

import { ok, type TestCollector } from "./client";

type Member = Pick<TestCollector, "api">;

/** Adds Alien on Blu-ray and offers it for 15.00. */
export async function offerAlien({ api }: Member): Promise<{ itemId: string; listingId: string }> {
  const item = await ok(api.POST("/items", { body: { tmdbId: 348, format: "BLURAY" } }));
  const body = { itemId: item.id, type: "sale", price: "15.00" } as const;
  return { itemId: item.id, listingId: (await ok(api.POST("/listings", { body }))).id };
}

/** Gives the conversation's id. */
export async function askAbout(
  { api }: Member,
  { listingId }: { listingId: string },
): Promise<string> {
  return (await ok(api.POST("/conversations", { body: { listingId } }))).id;
}

export function say({ api }: Member, id: string, body: string): Promise<Message> {
  return ok(api.POST("/conversations/{id}/messages", { params: { path: { id } }, body: { body } }));
}

export async function follow({ api }: Member, { id }: { id: string }): Promise<void> {
  await ok(api.PUT("/follows/{userId}", { params: { path: { userId: id } } }));
}
