import { LRUCache } from "lru-cache";

export interface Session {
  id: string;
  userId: string;
  token: string;
  startedAt: Date;
}

export interface SessionCache {
  find(token: string): Promise<Session | undefined>;
  /** With no id, forgets every session. */
  forget(sessionId?: string): void;
}

/** An ended session is forgotten at once, by notice. This only bounds a notice that was lost. */
const REMEMBER_MS = 30_000;

/** Spares most requests the database, which costs more than a search does. */
export function createSessionCache(
  lookUp: (token: string) => Promise<Session | undefined>,
): SessionCache {
  const known = new LRUCache<string, Session>({ max: 20_000, ttl: REMEMBER_MS });
  let endings = 0;

  return {
    async find(token) {
      const remembered = known.get(token);
      if (remembered) return remembered;
      const endingsBefore = endings;
      const session = await lookUp(token);
      // A session that ended during the look-up must not be remembered as alive.
      if (session && endings === endingsBefore) known.set(token, session);
      return session;
    },
    forget(sessionId) {
      endings += 1;
      if (sessionId === undefined) return known.clear();
      const ended = known.find((session) => session.id === sessionId);
      if (ended) known.delete(ended.token);
    },
  };
}
