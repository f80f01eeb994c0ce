import { randomUUID } from "node:crypto";

import pMemoize from "p-memoize";

import type { InsightReport } from "@shelf/api/schemas/insights";
import { itemPagesAsJson } from "@shelf/db/queries/collection";
import {
  claimRefresh,
  findInsights,
  type InsightRow,
  replaceInsights,
  shelfFingerprint,
} from "@shelf/db/queries/insights";
import { withTitle } from "@shelf/rules/insights/choose";

import { requirePro } from "../billing";
import type { Infrastructure } from "../infrastructure";
import { Refusal } from "../refusal";
import { computeFindings } from "./find";
import { reword } from "./model";

const REFRESH_EVERY_MS = 10 * 60_000;

function writerOf(deps: Infrastructure): InsightReport["writer"] {
  return deps.settings.insightsModelUrl ? "model" : "built-in";
}

function todayOf(deps: Infrastructure): string {
  return deps.clock.now().toISOString().slice(0, 10);
}

/** The day is part of it because "the last 12 months" moves. */
async function basisOf(deps: Infrastructure, ownerId: string): Promise<string> {
  return `${await shelfFingerprint(deps.db, ownerId)} ${todayOf(deps)} ${writerOf(deps)}`;
}

async function rewordWithModel(deps: Infrastructure, sentences: string[]): Promise<string[]> {
  const { insightsModelUrl } = deps.settings;
  if (!insightsModelUrl || sentences.length === 0) return sentences;
  return reword(insightsModelUrl, sentences).catch((error: Error) => {
    deps.log.warn({ reason: error.message }, "The insights model failed");
    throw new Refusal("INSIGHTS_UNAVAILABLE");
  });
}

async function generate(
  deps: Infrastructure,
  ownerId: string,
  basis: string,
): Promise<InsightRow[]> {
  const pages = await itemPagesAsJson(deps.db, ownerId);
  const findings = await deps.workers.run(ownerId, computeFindings, {
    pages,
    today: todayOf(deps),
  });
  const wordings = await rewordWithModel(
    deps,
    findings.map(({ sentence }) => sentence),
  );
  const generatedAt = deps.clock.now();
  const rows = findings.map((finding, rank) => ({
    id: randomUUID(),
    ownerId,
    rank,
    kind: finding.kind,
    text: withTitle(wordings[rank] ?? "", finding),
    itemIds: finding.itemIds,
    itemCount: finding.itemCount,
    basis,
    generatedAt,
  }));
  await replaceInsights(deps.db, ownerId, rows);
  return rows;
}

/** Requests that arrive together share one generation, and so one call to the model. */
const generateOnce = pMemoize(generate, {
  cache: false,
  cacheKey: ([, ownerId, basis]) => `${ownerId} ${basis}`,
});

function reportOf(deps: Infrastructure, rows: InsightRow[]): InsightReport {
  return {
    insights: rows.map(({ id, kind, text, itemIds, itemCount }) => ({
      id,
      kind,
      text,
      itemIds,
      itemCount,
    })),
    writer: writerOf(deps),
    generatedAt: (rows[0]?.generatedAt ?? deps.clock.now()).toISOString(),
  };
}

export async function readInsights(deps: Infrastructure, ownerId: string): Promise<InsightReport> {
  await requirePro(deps, ownerId);
  const basis = await basisOf(deps, ownerId);
  const stored = await findInsights(deps.db, ownerId);
  const fresh = stored[0]?.basis === basis;
  return reportOf(deps, fresh ? stored : await generateOnce(deps, ownerId, basis));
}

export async function refreshInsights(
  deps: Infrastructure,
  ownerId: string,
): Promise<InsightReport> {
  await requirePro(deps, ownerId);
  const now = deps.clock.now();
  const nextAt = new Date(now.getTime() + REFRESH_EVERY_MS);
  const retryAt = await claimRefresh(deps.db, ownerId, { now, nextAt });
  if (retryAt) throw new Refusal("RATE_LIMITED", { retryAt: retryAt.toISOString() });
  return reportOf(deps, await generateOnce(deps, ownerId, await basisOf(deps, ownerId)));
}
