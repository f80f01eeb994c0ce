import type { ChangePage } from "@shelf/api/schemas/sync";
import { arrayOf, isBoolean, isNumber, isString, objectOf, optional } from "@shelf/rules/guards";
import type { Item, Wish } from "@shelf/rules/item";
import { isItem, isWish } from "@shelf/rules/row-guards";

import type { RecordStore } from "../../storage/types";

export type Page = Omit<ChangePage, "epoch" | "plan" | "now" | "newest"> & {
  /** The device never held what was deleted up to this version, and does not ask for it. */
  removedAfter?: number;
};

/** Reading one more page at launch costs about as much as this many rows. */
const PAGE_COST = 20;
const SPARE_COST = 1000;

const pageKey = ({ after, upTo }: Page): string => `v2:${after}:${upTo}`;

const isPage = objectOf<Page>({
  after: isNumber,
  upTo: isNumber,
  removedAfter: optional(isNumber),
  more: isBoolean,
  items: arrayOf(isItem),
  wishes: arrayOf(isWish),
  removed: arrayOf(isString),
});

/**
 * The server's rows as of one version, stored as the chain of pages that were pulled. A kill, a
 * full device or a damaged page can only cut the chain short, and the next pull carries it on.
 */
export class ServerCopy {
  readonly items = new Map<string, Item>();
  readonly wishes = new Map<string, Wish>();
  cursor: { after: number; removedAfter: number };
  /** Whether a pull has ever reached the end. */
  complete = false;
  private unstored: Page[] = [];
  private launchCost = 0;

  /** A copy that `replaces` the stored one, at its first save, must learn of every deletion. */
  constructor(
    private readonly store: RecordStore,
    private replaces = false,
  ) {
    this.cursor = { after: 0, removedAfter: replaces ? 0 : Number.MAX_SAFE_INTEGER };
  }

  async load(): Promise<void> {
    const records = [...(await this.store.readAll())];
    const pages = records.flatMap(([key, page]) =>
      isPage(page) && key === pageKey(page) ? [page] : [],
    );
    for (const page of pages.sort((a, b) => a.after - b.after || b.upTo - a.upTo)) {
      if (page.after <= this.cursor.after && page.upTo >= this.cursor.after) this.apply(page);
    }
  }

  add(page: Page): void {
    if (this.complete && page.upTo === page.after) return;
    this.unstored.push(page);
    this.apply(page);
  }

  /** False when storage is full. The next save then stores these pages too. */
  async save(): Promise<boolean> {
    if (this.unstored.length === 0) return true;
    try {
      if (this.replaces) await this.rewrite();
      else await this.store.write(new Map(this.unstored.map((page) => [pageKey(page), page])));
      this.unstored = [];
      if (this.launchCost > 2 * this.size + SPARE_COST) await this.rewrite();
      return true;
    } catch {
      return this.unstored.length === 0;
    }
  }

  private get size(): number {
    return this.items.size + this.wishes.size;
  }

  /** Puts one page in place of the whole chain. */
  private async rewrite(): Promise<void> {
    const whole: Page = {
      ...this.cursor,
      after: 0,
      upTo: this.cursor.after,
      more: !this.complete,
      items: [...this.items.values()],
      wishes: [...this.wishes.values()],
      removed: [],
    };
    const records = await this.store.readAll();
    for (const key of records.keys()) records.set(key, undefined);
    await this.store.write(records.set(pageKey(whole), whole));
    this.launchCost = this.size;
    this.replaces = false;
  }

  private apply({ upTo, removedAfter = 0, more, items, wishes, removed }: Page): void {
    for (const item of items) this.items.set(item.id, item);
    for (const wish of wishes) this.wishes.set(wish.id, wish);
    for (const id of removed) if (!this.items.delete(id)) this.wishes.delete(id);
    this.cursor = { after: upTo, removedAfter };
    this.complete ||= !more;
    this.launchCost += PAGE_COST + items.length + wishes.length + removed.length;
  }
}
