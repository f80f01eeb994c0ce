import { filmWork, workKey } from "@shelf/rules/contents";
import type { Facts, FactsByWork } from "@shelf/rules/facts";
import { findingsFor } from "@shelf/rules/insights/choose";
import type { Finding, InsightInputs } from "@shelf/rules/insights/finding";
import type { Item } from "@shelf/rules/item";

import type { BriefFacts } from "../catalogue/brief-facts";

const MAX_LINKED = 1000;
/** No insight reads these facts. */
const LEFT_OUT = {
  title: "",
  year: null,
  posterPath: null,
  genreIds: [],
  otherTitles: [],
  directors: [],
  cast: [],
} satisfies Partial<Facts>;

interface Inputs extends Omit<InsightInputs, "shelf"> {
  /** From `shelfPages`, as bytes, which reach a worker in half the time of text. */
  pages: Uint8Array[];
  facts: BriefFacts;
}

type Found = Required<Omit<Finding, "items">> & { itemIds: string[]; itemCount: number };

function factsByWork({ works, franchises }: BriefFacts): FactsByWork {
  const byId = new Map(franchises.map((franchise) => [franchise.id, franchise]));
  return new Map(
    works.map((work) => [
      workKey(work),
      { ...LEFT_OUT, ...work, franchise: byId.get(work.franchiseId ?? "") ?? null },
    ]),
  );
}

/** Each item once, with only the fields that `shelfPages` reads. */
function itemsOn(pages: Uint8Array[]): Item[] {
  const byId = new Map<string, Item>();
  for (const page of pages) {
    const columns = JSON.parse(new TextDecoder().decode(page));
    const names = Object.keys(columns);
    for (let at = 0; at < columns.id.length; at += 1) {
      const item = {} as Item & Record<string, unknown>;
      for (const name of names) item[name] = columns[name][at];
      item.contents ??= [filmWork(item)];
      byId.set(item.id, item);
    }
  }
  return [...byId.values()];
}

/** Runs in a worker. */
export function computeFindings({ pages, facts, ...inputs }: Inputs): Found[] {
  const shelf = {
    items: itemsOn(pages),
    facts: factsByWork(facts),
  };
  return findingsFor({ ...inputs, shelf }).map(({ items, listingIds = [], ...finding }) => ({
    ...finding,
    itemIds: items.slice(0, MAX_LINKED).map(({ id }) => id),
    itemCount: items.length,
    listingIds: listingIds.slice(0, MAX_LINKED),
  }));
}
