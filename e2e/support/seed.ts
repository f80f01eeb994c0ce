import type { operations } from "@shelf/api/openapi";
import type { Item } from "@shelf/rules/item";
import { ok, type TestCollector } from "@shelf/test/client";

type NewItem = operations["items.add"]["requestBody"]["content"]["application/json"];

/** Shelves items over HTTP, in order. A count gives DVDs added by hand: "Film 1", "Film 2"… */
export async function seedItems(
  collector: TestCollector,
  wanted: number | Partial<NewItem>[],
): Promise<Item[]> {
  const drafts: Partial<NewItem>[] =
    typeof wanted === "number" ? Array.from({ length: wanted }, () => ({})) : wanted;
  const items: Item[] = [];
  for (const [index, draft] of drafts.entries()) {
    const title = draft.tmdbId ? undefined : `Film ${index + 1}`;
    items.push(
      await ok(collector.api.POST("/items", { body: { format: "DVD", title, ...draft } })),
    );
  }
  return items;
}
