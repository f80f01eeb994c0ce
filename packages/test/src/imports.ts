import { setTimeout as sleep } from "node:timers/promises";

import type { ImportRow, ImportSummary } from "@shelf/api/schemas/imports";

import { type Api, ok } from "./client";

/** Starts an import. Throws if it is refused. */
export function uploadImport(
  api: Api,
  content: string | Uint8Array,
  fields: Record<string, string> = {},
): Promise<{ id: string }> {
  const form = new FormData();
  form.set("file", new Blob([content]), "list.csv");
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return ok(api.POST("/imports", { body: form as never }));
}

/** Waits for an import's matching to end, and gives all its rows. */
export async function finishedImport(
  api: Api,
  { id }: { id: string },
): Promise<ImportSummary & { rows: ImportRow[] }> {
  const rows: ImportRow[] = [];
  for (let cursor: string | undefined; ;) {
    const page = await ok(
      api.GET("/imports/{id}", { params: { path: { id }, query: { cursor } } }),
    );
    rows.push(...page.rows);
    if (page.nextCursor === null) return { ...page, rows };
    if (page.rows.length === 0) await sleep(50);
    cursor = page.nextCursor;
  }
}
