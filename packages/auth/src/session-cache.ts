import { LRUCache } from "lru-cache";

export interface Session {
  id: string;
  userId: string;
  email: string;
  token: string;
  startedAt: Date;
}

export interface SessionCache {
  find(token: string): Promise<Session | undefined>;
  /** With no id, forgets every session. */
  forget(sessionId?: string): void;
}

/** An ended session is forgotten at once, by NOTIFY. This only bounds a lost notification. */
const TTL_MS = 30_000;

/** Spares most requests the database, which costs more than a search does. */
export function createSessionCache(
  lookUp: (token: string) => Promise<Session | undefined>,
): SessionCache {
  const cache = new LRUCache<string, Session>({ max: 20_000, ttl: TTL_MS });
  let invalidations = 0;

  return {
    async find(token) {
      const cached = cache.get(token);
      if (cached) return cached;
      const invalidationsBefore = invalidations;
      const session = await lookUp(token);
      // A session that ended during the look-up must not be cached as alive.
      if (session && invalidations === invalidationsBefore) cache.set(token, session);
      return session;
    },
    forget(sessionId) {
      invalidations += 1;
      if (sessionId === undefined) return cache.clear();
      const ended = cache.find((session) => session.id === sessionId);
      if (ended) cache.delete(ended.token);
    },
  };
}
