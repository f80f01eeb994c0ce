import pMemoize from "p-memoize";

import type { InsightReport } from "@shelf/api/schemas/insights";
import {
  claimRefresh,
  deleteDismissals,
  deleteInsightsUpTo,
  findDismissedKinds,
  findInsightDependencies,
  findInsights,
  type InsightRow,
  saveDismissal,
  shelfFingerprint,
} from "@shelf/db/queries/insights";
import { DISMISSED_FOR_DAYS, type InsightKind } from "@shelf/rules/insights/kinds";

import { requirePro } from "../billing";
import { daysAgo } from "../catalogue/ages";
import type { Dependencies } from "../dependencies";
import { Refusal } from "../refusal";
import { basisOf, generate, type InsightRequest } from "./generate";

const REFRESH_EVERY_MS = 10 * 60_000;

/** Requests that arrive together share one generation, and so one call to the model. */
const generateOnce = pMemoize(generate, {
  cache: false,
  cacheKey: ([, request]) => JSON.stringify(request),
});

async function freshInsights(
  deps: Dependencies,
  request: InsightRequest,
): Promise<InsightRow[] | undefined> {
  const dependencies = await findInsightDependencies(deps.db, request.ownerId);
  if (!dependencies) return undefined;
  const { basis } = await basisOf(deps, request, dependencies);
  const stored = await findInsights(deps.db, request.ownerId);
  return stored[0]?.basis === basis ? stored : undefined;
}

async function reportOf(
  { db, clock, settings }: Dependencies,
  ownerId: string,
  rows: InsightRow[],
): Promise<InsightReport> {
  const dismissed = await findDismissedKinds(db, ownerId, daysAgo(clock, DISMISSED_FOR_DAYS));
  const shown = rows.filter(({ kind }) => !dismissed.includes(kind));
  return {
    insights: shown.map(({ id, kind, text, itemIds, itemCount, listingIds }) => ({
      id,
      kind,
      text,
      itemIds,
      itemCount,
      listingIds,
    })),
    dismissedCount: rows.length - shown.length,
    writer: settings.insightsModelUrl ? "model" : "built-in",
    generatedAt: (rows[0]?.generatedAt ?? clock.now()).toISOString(),
  };
}

export async function readInsights(
  deps: Dependencies,
  ownerId: string,
  currency?: string,
): Promise<InsightReport> {
  await requirePro(deps, ownerId);
  const request = { ownerId, currency, fingerprint: await shelfFingerprint(deps.db, ownerId) };
  const rows = (await freshInsights(deps, request)) ?? (await generateOnce(deps, request));
  return reportOf(deps, ownerId, rows);
}

export async function refreshInsights(
  deps: Dependencies,
  ownerId: string,
  currency?: string,
): Promise<InsightReport> {
  await requirePro(deps, ownerId);
  const now = deps.clock.now();
  const nextAt = new Date(now.getTime() + REFRESH_EVERY_MS);
  const retryAt = await claimRefresh(deps.db, ownerId, { now, nextAt });
  if (retryAt) throw new Refusal("RATE_LIMITED", { retryAt: retryAt.toISOString() });
  const request = { ownerId, currency, fingerprint: await shelfFingerprint(deps.db, ownerId) };
  return reportOf(deps, ownerId, await generateOnce(deps, request));
}

export function dismissInsight(
  { db, clock }: Dependencies,
  ownerId: string,
  kind: InsightKind,
): Promise<void> {
  return saveDismissal(db, { ownerId, kind, createdAt: clock.now() });
}

export function restoreInsights({ db }: Dependencies, ownerId: string): Promise<void> {
  return deleteDismissals(db, ownerId);
}

/** They are stale after a day, and can name a franchise, which TMDB does not let us keep for ever. */
export function deleteStaleInsights({ db, clock }: Dependencies): Promise<void> {
  return deleteInsightsUpTo(db, daysAgo(clock, 1));
}
