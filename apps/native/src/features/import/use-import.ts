import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { unavailableCode } from "@/lib/api/failure";
import { useQueryKey } from "@/lib/queries";
import type { ImportCard, ImportRow, ImportSummary } from "@shelf/api/schemas/imports";

import { forgetChoices } from "./choices";

const POLL_MS = { behind: 1, matching: 400, failing: 2000 };

/** An import with the rows fetched so far. It has them all once `nextCursor` is null. */
export interface LoadedImport extends ImportSummary {
  rows: ImportRow[];
  nextCursor: string | null;
  /** The owner's other imports of the same file. */
  sameFile: ImportCard[];
}

async function listImports(): Promise<ImportCard[]> {
  return (await unwrap(api.GET("/imports"))).imports;
}

export function useImports(): UseQueryResult<ImportCard[]> {
  return useQuery({ ...useQueryKey("imports"), queryFn: listImports });
}

async function withNextPage(id: string, known?: LoadedImport): Promise<LoadedImport> {
  const cursor = known?.nextCursor ?? undefined;
  const page = await unwrap(
    api.GET("/imports/{id}", { params: { path: { id }, query: { cursor } } }),
  );
  if (!known) {
    const others = (await listImports()).filter((other) => other.id !== id);
    return { ...page, sameFile: others.filter((other) => other.fingerprint === page.fingerprint) };
  }
  if (page.revision !== known.revision) return withNextPage(id);
  if (!cursor) return { ...known, status: page.status };
  return {
    ...known,
    ...page,
    rows: page.rows.length > 0 ? [...known.rows, ...page.rows] : known.rows,
  };
}

/** Fetches rows as the server matches them, and carries on by itself after an outage. */
export function useImport(id: string): UseQueryResult<LoadedImport> {
  return useQuery({
    ...useQueryKey("imports", id),
    queryFn: ({ client, queryKey }) => withNextPage(id, client.getQueryData(queryKey)),
    structuralSharing: false,
    refetchInterval({ state: { data, error } }) {
      if (error) return unavailableCode(error) ? false : POLL_MS.failing;
      if (!data?.nextCursor) return false;
      return data.rows.length < data.progress.matched ? POLL_MS.behind : POLL_MS.matching;
    },
  });
}

/** Items that it brought stay. */
export async function deleteImport(id: string, body = { undone: false }): Promise<void> {
  await unwrap(api.DELETE("/imports/{id}", { params: { path: { id } }, body })).catch((error) => {
    if (!unavailableCode(error)) throw error;
  });
  forgetChoices(id);
}
