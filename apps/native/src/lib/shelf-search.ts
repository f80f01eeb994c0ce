import { type Atom, atom } from "jotai";

import { workKey } from "@shelf/rules/contents";
import type { FactsByWork } from "@shelf/rules/facts";
import { ShelfIndex } from "@shelf/rules/shelf-search/shelf-index";
import type { Searchable } from "@shelf/rules/shelf-search/texts";

import { itemsAtom, wishesAtom } from "./collection/hooks";
import { factsAtom, unavailableFactsAtom, UNREAD_FACTS } from "./facts/use-facts";
import { useFrozenWhileHidden } from "./frozen-while-hidden";
import { forEachInSlices } from "./in-slices";
import { accountIdAtom } from "./session-state";
import { store } from "./store";

/** The index changes in place, so this is a new object whenever a search should run again. */
export interface SearchState {
  index: ShelfIndex;
  facts: FactsByWork;
  /** Whether every row is on the device and in the index, with the facts that were stored. */
  complete: boolean;
  /** The rows whose facts, and so whose other titles, are still to come. */
  awaitingFacts: readonly Searchable[];
}

const AFTER_DRAWING_MS = 50;
const INCOMPLETE = { complete: false, awaitingFacts: [] };

async function rowsAwaiting(
  rows: readonly Searchable[],
  facts: FactsByWork,
): Promise<Searchable[]> {
  const unavailable = store.get(unavailableFactsAtom);
  const isAwaited = (key: string): boolean => !facts.has(key) && !unavailable.has(key);
  const awaiting: Searchable[] = [];
  await forEachInSlices(rows, (row) => {
    if (row.contents.some((work) => work.tmdbId !== null && isAwaited(workKey(work))))
      awaiting.push(row);
  });
  return awaiting;
}

/** Keeps an index of the rows up to date in the background, while a screen in front can search them. */
function indexAtomOf(rowsAtom: Atom<readonly Searchable[]>): Atom<SearchState> {
  const index = new ShelfIndex();
  const stateAtom = atom<SearchState>({ index, facts: UNREAD_FACTS, ...INCOMPLETE });
  stateAtom.onMount = (setState) => {
    let running = new AbortController();

    async function update({ signal }: AbortController): Promise<void> {
      const [rows, facts] = [store.get(rowsAtom), store.get(factsAtom)];
      for (const part of index.parts) {
        if (signal.aborted) return;
        setState({ index, facts, ...INCOMPLETE });
        await forEachInSlices(part.changes(rows, facts), (apply) => apply(), signal);
      }
      const awaitingFacts = await rowsAwaiting(rows, facts);
      // The facts are read only once the first pull is complete.
      const complete = facts !== UNREAD_FACTS;
      if (!signal.aborted) setState({ index, facts, complete, awaitingFacts });
    }

    function restart(): void {
      running.abort();
      running = new AbortController();
      // The change is drawn first.
      setTimeout(update, AFTER_DRAWING_MS, running);
    }

    const subscriptions = [store.sub(rowsAtom, restart), store.sub(factsAtom, restart)];
    restart();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      running.abort();
      setState((state) => ({ ...state, ...INCOMPLETE }));
    };
  };
  return stateAtom;
}

/** Each account starts with an empty index. */
function searchAtomOf(rowsAtom: Atom<readonly Searchable[]>): Atom<SearchState> {
  const ofAccountAtom = atom((get) => {
    get(accountIdAtom);
    return indexAtomOf(rowsAtom);
  });
  return atom((get) => get(get(ofAccountAtom)));
}

const itemSearchAtom = searchAtomOf(itemsAtom);
const wishSearchAtom = searchAtomOf(wishesAtom);

/** What `searchShelf` needs to search the account's items. */
export function useItemSearch(): SearchState {
  return useFrozenWhileHidden(itemSearchAtom);
}

export function useWishSearch(): SearchState {
  return useFrozenWhileHidden(wishSearchAtom);
}
