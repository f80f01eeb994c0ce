import { mkdir, readdir, rename, rm, stat, utimes } from "node:fs/promises";
import { join } from "node:path";

import { LRUCache } from "lru-cache";
import pMemoize from "p-memoize";

import { PICTURE_FILE } from "@shelf/tmdb/source";

import { Refusal } from "../refusal";
import { AGES, daysAgo } from "./ages";
import type { CatalogueContext } from "./context";
import { NO_ANSWER } from "./tmdb-guard";

/** TMDB's sizes for posters and backdrops, without the unbounded "original". */
const SIZES = new Set(["w92", "w154", "w185", "w300", "w342", "w500", "w780", "w1280"]);
const CACHE_BYTES = 512 * 1024 * 1024;
const MAX_DOWNLOADS = 256;

/** TMDB's posters and backdrops on disk. Past its size, those fetched longest ago go first. */
export class PictureCache {
  readonly #folder: string;
  readonly #downloadOnce = pMemoize(this.#download.bind(this), { cache: false });
  readonly #missing = new LRUCache<string, true>({ max: 5000, ttl: 60 * 60 * 1000 });
  #downloads = 0;
  #bytesSinceEviction = 0;

  constructor(
    private readonly context: CatalogueContext,
    private readonly budget = CACHE_BYTES,
  ) {
    this.#folder = join(context.settings.cachePath, "posters");
  }

  async read(size: string, file: string): Promise<Blob> {
    const name = `${size}-${file}`;
    if (!SIZES.has(size) || !PICTURE_FILE.test(file) || this.#missing.has(name)) {
      throw new Refusal("NOT_FOUND");
    }
    const kept = Bun.file(join(this.#folder, name));
    const keptSince = daysAgo(this.context.clock, AGES.picture).getTime();
    if ((await kept.exists()) && kept.lastModified >= keptSince) return kept;
    return this.#downloadOnce(name, size, file, kept.type);
  }

  /** Reads the folder itself, because other server processes write to it too. */
  async evict(): Promise<void> {
    this.#bytesSinceEviction = 0;
    await mkdir(this.#folder, { recursive: true });
    const files: { path: string; size: number; mtimeMs: number }[] = [];
    for (const name of await readdir(this.#folder)) {
      const path = join(this.#folder, name);
      const facts = await stat(path).catch(() => undefined);
      if (facts) files.push({ path, size: facts.size, mtimeMs: facts.mtimeMs });
    }

    const keptSince = daysAgo(this.context.clock, AGES.picture).getTime();
    let bytesLeft = this.budget * 0.9;
    for (const { path, size, mtimeMs } of files.sort((a, b) => b.mtimeMs - a.mtimeMs)) {
      bytesLeft -= size;
      if (bytesLeft < 0 || mtimeMs < keptSince) await rm(path, { force: true });
    }
  }

  async #download(name: string, size: string, file: string, type: string): Promise<Blob> {
    const { source, guard, log } = this.context;
    if (this.#downloads >= MAX_DOWNLOADS) throw new Refusal("MOVIES_UNAVAILABLE");
    this.#downloads += 1;
    const bytes = await guard.ask(source.picture(size, file)).finally(() => (this.#downloads -= 1));
    if (bytes === NO_ANSWER) throw new Refusal("MOVIES_UNAVAILABLE");
    if (bytes === null) {
      this.#missing.set(name, true);
      throw new Refusal("NOT_FOUND");
    }
    await this.#keep(name, bytes).catch((err: unknown) =>
      log.warn({ err }, "A poster was not cached"),
    );
    return new Blob([bytes], { type });
  }

  /** Written under another name first, so that no reader meets half a picture. */
  async #keep(name: string, bytes: Uint8Array): Promise<void> {
    const draft = join(this.#folder, crypto.randomUUID());
    const now = this.context.clock.now();
    await Bun.write(draft, bytes);
    await utimes(draft, now, now);
    await rename(draft, join(this.#folder, name));
    this.#bytesSinceEviction += bytes.length;
    if (this.#bytesSinceEviction > this.budget * 0.1) await this.evict();
  }
}
