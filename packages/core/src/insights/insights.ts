import { randomUUID } from "node:crypto";

import type { InsightReport } from "@shelf/api/schemas/insights";
import { itemList } from "@shelf/db/queries/holdings";
import {
  claimRefresh,
  findInsights,
  type InsightRow,
  replaceInsights,
  shelfFingerprint,
} from "@shelf/db/queries/insights";
import { bestFindings, withTitle } from "@shelf/rules/insights/choose";
import type { Item } from "@shelf/rules/item";

import { requirePro } from "../billing";
import type { Ground } from "../context";
import { Refusal } from "../refusal";
import { reword } from "./model";

const REFRESH_EVERY_MS = 10 * 60_000;
const MOST_LINKED_ITEMS = 1000;
/** The embedded database blocks the server while it answers, so a large shelf is read in parts. */
const ITEMS_PER_READ = 2000;

/** Requests that arrive together share one generation, and so one call to the model. */
const underWay = new Map<string, Promise<InsightRow[]>>();

function writerOf(core: Ground): InsightReport["writer"] {
  return core.settings.insightsModelUrl ? "model" : "built-in";
}

function todayOf(core: Ground): string {
  return core.clock.now().toISOString().slice(0, 10);
}

/** The day is part of it because "the last 12 months" moves. */
async function basisOf(core: Ground, ownerId: string): Promise<string> {
  return `${await shelfFingerprint(core.db, ownerId)} ${todayOf(core)} ${writerOf(core)}`;
}

async function wholeShelf(core: Ground, ownerId: string): Promise<Item[]> {
  const items: Item[] = [];
  for (;;) {
    const page = await itemList.page(core.db, ownerId, ITEMS_PER_READ, items.at(-1));
    items.push(...page);
    if (page.length < ITEMS_PER_READ) return items;
  }
}

async function word(core: Ground, sentences: string[]): Promise<string[]> {
  const { insightsModelUrl } = core.settings;
  if (!insightsModelUrl || sentences.length === 0) return sentences;
  return reword(insightsModelUrl, sentences).catch((error: Error) => {
    core.log.warn({ reason: error.message }, "The insights model failed");
    throw new Refusal("INSIGHTS_UNAVAILABLE");
  });
}

async function generate(core: Ground, ownerId: string, basis: string): Promise<InsightRow[]> {
  const findings = bestFindings(await wholeShelf(core, ownerId), todayOf(core));
  const wordings = await word(
    core,
    findings.map(({ sentence }) => sentence),
  );
  const generatedAt = core.clock.now();
  const rows = findings.map((finding, rank) => ({
    id: randomUUID(),
    ownerId,
    rank,
    kind: finding.kind,
    text: withTitle(wordings[rank] ?? "", finding),
    itemIds: finding.items.slice(0, MOST_LINKED_ITEMS).map(({ id }) => id),
    itemCount: finding.items.length,
    basis,
    generatedAt,
  }));
  await replaceInsights(core.db, ownerId, rows);
  return rows;
}

function generateOnce(core: Ground, ownerId: string, basis: string): Promise<InsightRow[]> {
  const key = `${ownerId} ${basis}`;
  const generation =
    underWay.get(key) ?? generate(core, ownerId, basis).finally(() => underWay.delete(key));
  underWay.set(key, generation);
  return generation;
}

function reportOf(core: Ground, rows: InsightRow[]): InsightReport {
  return {
    insights: rows.map(({ id, kind, text, itemIds, itemCount }) => ({
      id,
      kind,
      text,
      itemIds,
      itemCount,
    })),
    writer: writerOf(core),
    generatedAt: (rows[0]?.generatedAt ?? core.clock.now()).toISOString(),
  };
}

export async function readInsights(core: Ground, ownerId: string): Promise<InsightReport> {
  await requirePro(core, ownerId);
  const basis = await basisOf(core, ownerId);
  const stored = await findInsights(core.db, ownerId);
  const fresh = stored[0]?.basis === basis;
  return reportOf(core, fresh ? stored : await generateOnce(core, ownerId, basis));
}

export async function refreshInsights(core: Ground, ownerId: string): Promise<InsightReport> {
  await requirePro(core, ownerId);
  const now = core.clock.now();
  const nextAt = new Date(now.getTime() + REFRESH_EVERY_MS);
  const retryAt = await claimRefresh(core.db, ownerId, { now, nextAt });
  if (retryAt) throw new Refusal("RATE_LIMITED", { retryAt: retryAt.toISOString() });
  return reportOf(core, await generateOnce(core, ownerId, await basisOf(core, ownerId)));
}
