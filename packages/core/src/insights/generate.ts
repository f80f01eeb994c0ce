import { hash, randomUUID } from "node:crypto";

import { newestFactsAt } from "@shelf/db/queries/facts";
import {
  type InsightDependencies,
  type InsightRow,
  replaceInsights,
} from "@shelf/db/queries/insights";
import { findCheapestOffers } from "@shelf/db/queries/listings";
import { shelfPages } from "@shelf/db/queries/whole-shelf";
import { workKey } from "@shelf/rules/contents";
import type { WorkId } from "@shelf/rules/facts";
import type { Offer } from "@shelf/rules/insights/finding";
import { fillIn } from "@shelf/rules/insights/sentence";

import { today } from "../catalogue/ages";
import type { Dependencies } from "../dependencies";
import { Refusal } from "../refusal";
import { computeFindings } from "./find";
import { reword } from "./model";

export interface InsightRequest {
  ownerId: string;
  currency: string | undefined;
  /** Of the shelf, taken before it is read, so that a change meanwhile leaves the result stale. */
  fingerprint: string;
}

/** The offers that concern a shelf now, and a name for all that its insights rest on. */
export async function basisOf(
  { db, clock, settings }: Dependencies,
  request: InsightRequest,
  { missingFilmIds, lacksFacts }: InsightDependencies,
): Promise<{ basis: string; offers: Offer[] }> {
  const offers = await findCheapestOffers(db, request.ownerId, missingFilmIds);
  const factsAt = lacksFacts && (await newestFactsAt(db));
  const restsOn = [request, offers, factsAt, today(clock), settings.insightsModelUrl];
  return { basis: hash("sha256", JSON.stringify(restsOn)), offers };
}

async function rewordWithModel(deps: Dependencies, templates: string[]): Promise<string[]> {
  const { insightsModelUrl } = deps.settings;
  if (!insightsModelUrl || templates.length === 0) return templates;
  return reword(insightsModelUrl, templates).catch((error: Error) => {
    deps.log.warn({ reason: error.message }, "The insights model failed");
    throw new Refusal("INSIGHTS_UNAVAILABLE");
  });
}

export async function generate(deps: Dependencies, request: InsightRequest): Promise<InsightRow[]> {
  const { ownerId, currency } = request;
  const pages: Uint8Array[] = [];
  const owned = new Map<string, WorkId>();
  for await (const { json, works } of shelfPages(deps.db, ownerId)) {
    pages.push(new TextEncoder().encode(json));
    for (const work of works) owned.set(workKey(work), work);
  }
  const facts = await deps.catalogue.briefFacts([...owned.values()]);
  const dependencies = {
    missingFilmIds: facts.franchises
      .flatMap(({ parts }) => parts.map(({ tmdbId }) => tmdbId))
      .filter((tmdbId) => !owned.has(workKey({ kind: "film", tmdbId }))),
    lacksFacts: !facts.complete,
  };
  const { basis, offers } = await basisOf(deps, request, dependencies);

  const inputs = { pages, facts, offers, currency, today: today(deps.clock) };
  const findings = await deps.workers.run(ownerId, computeFindings, inputs);
  const wordings = await rewordWithModel(
    deps,
    findings.map(({ sentence }) => sentence.template),
  );
  const generatedAt = deps.clock.now();
  const rows = findings.map(({ sentence, ...finding }, rank) => ({
    ...finding,
    id: randomUUID(),
    ownerId,
    rank,
    text: fillIn({ ...sentence, template: wordings[rank] ?? "" }),
    basis,
    generatedAt,
  }));
  await replaceInsights(deps.db, ownerId, rows, dependencies);
  return rows;
}
