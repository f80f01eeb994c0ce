import { type KeyStore, trySet } from "./dependencies";
import { continues, NO_VERSION, type Page, ServerCopy } from "./server-copy";

/** Keys start with the format's version. Pages in another format are dropped and pulled afresh. */
const FORMAT = "v1";
/** A page of this many rows is left alone when the small ones after it are merged. */
const LARGE_PAGE = 1000;
const MOST_SMALL_PAGES = 32;

/** What a key says of its page, so that the chain is known without reading any rows. */
interface Label extends Pick<Page, "epoch" | "after" | "upTo"> {
  key: string;
  size: number;
}

function keyOf({ epoch, after, upTo, items, wishes, removed }: Page): string {
  return [FORMAT, epoch, after, upTo, items.length + wishes.length + removed.length].join(":");
}

function labelOf(key: string): Label[] {
  const [format, epoch = "", after, upTo, size] = key.split(":");
  if (format !== FORMAT) return [];
  return [{ key, epoch, after: Number(after), upTo: Number(upTo), size: Number(size) }];
}

function mergePages(pages: Page[]): Page {
  const merged = new ServerCopy();
  for (const page of pages) merged.apply(page);
  const after = pages[0]?.after ?? 0;
  return {
    epoch: merged.epoch ?? "",
    after,
    upTo: merged.version,
    more: !merged.complete,
    items: [...merged.items.values()],
    wishes: [...merged.wishes.values()],
    removed: after === 0 ? [] : pages.flatMap((page) => page.removed),
  };
}

/**
 * The server's rows in storage: a chain of the pages that were pulled, one key each. A save writes
 * one small page. Any stretch of the chain from its start is a state that the server really had,
 * so a kill between writes, or a second tab, can leave it behind but never wrong.
 */
export class StoredPages {
  constructor(private readonly store: KeyStore) {}

  /** Brings a copy up to date with what is stored: everything at launch, another tab's pages later. */
  catchUp(copy: ServerCopy): void {
    const epoch = copy.epoch ?? this.labels().find((label) => label.after === 0)?.epoch;
    for (const page of this.load(this.chain(epoch, copy.version))) copy.apply(page);
  }

  keep(page: Page, liveRows: number): void {
    if (page.after === 0) this.dropAllBut(page.epoch);
    const reached = this.chain(page.epoch, NO_VERSION).at(-1)?.upTo ?? NO_VERSION;
    if (!continues(page, reached)) return;
    // A chain that lacked its newest page would pass for the whole collection at the next launch.
    if (trySet(this.store, keyOf(page), page)) this.compact(page.epoch, liveRows);
    else this.clear();
  }

  clear(): void {
    for (const key of this.store.getAllKeys()) this.store.remove(key);
  }

  private labels(): Label[] {
    return this.store.getAllKeys().flatMap(labelOf);
  }

  private chain(epoch: string | undefined, from: number): Label[] {
    const labels = this.labels().filter((label) => label.epoch === epoch);
    const chain: Label[] = [];
    for (const label of labels.sort((a, b) => a.after - b.after || b.upTo - a.upTo)) {
      if (continues(label, chain.at(-1)?.upTo ?? from)) chain.push(label);
    }
    return chain;
  }

  private load(chain: Label[]): Page[] {
    const pages: Page[] = [];
    for (const { key } of chain) {
      const text = this.store.getString(key);
      if (text === undefined) break;
      pages.push(JSON.parse(text));
    }
    return pages;
  }

  private dropAllBut(epoch: string): void {
    for (const key of this.store.getAllKeys()) {
      if (labelOf(key)[0]?.epoch !== epoch) this.store.remove(key);
    }
  }

  /** Merges the small pages at the end, or the whole chain once most of its rows are outdated. */
  private compact(epoch: string, liveRows: number): void {
    const chain = this.chain(epoch, NO_VERSION);
    const storedRows = chain.reduce((sum, { size }) => sum + size, 0);
    const small = chain.slice(chain.map(({ size }) => size >= LARGE_PAGE).lastIndexOf(true) + 1);
    if (storedRows > 2 * (liveRows + LARGE_PAGE)) this.merge(chain);
    else if (small.length > MOST_SMALL_PAGES) this.merge(small);
  }

  private merge(stretch: Label[]): void {
    const pages = this.load(stretch);
    if (pages.length < stretch.length) return;
    const merged = mergePages(pages);
    const mergedKey = keyOf(merged);
    if (!trySet(this.store, mergedKey, merged)) return;
    for (const { key, after, upTo } of this.labels()) {
      if (key !== mergedKey && after >= merged.after && upTo <= merged.upTo) this.store.remove(key);
    }
  }
}
