import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useShelfIndex } from "@/features/film/ownership";
import { api, unwrap } from "@/lib/api/client";
import { ApiFailure } from "@/lib/api/failure";
import { LINES_PER_MATCH } from "@shelf/rules/case-text";
import { including } from "@shelf/rules/ownership";

import { type Entry, withMatches } from "./entries";
import { changeList } from "./kept-list";

export interface Matching {
  progress: { done: number; total: number } | null;
  failure: unknown;
  match: (entries: readonly Entry[]) => void;
  stop: () => void;
}

/** Matches lines a batch at a time. Whatever stops it, the lines not reached stay "unchecked". */
export function useMatching(): Matching {
  const shelf = useShelfIndex();
  const [done, setDone] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(entries: readonly Entry[]) {
      running.current?.abort();
      running.current = new AbortController();
      const { signal } = running.current;
      let degraded = false;
      for (let from = 0; from < entries.length && !signal.aborted; from += LINES_PER_MATCH) {
        setDone(from);
        const batch = entries.slice(from, from + LINES_PER_MATCH);
        const body = { lines: batch.map(({ query }) => query) };
        const { matches, catalogue } = await unwrap(api.POST("/movies/match", { body, signal }));
        const byId = new Map(batch.map(({ id }, at) => [id, matches[at]]));
        changeList((list) => ({
          entries: withMatches(list.entries, byId, (pkg) => including(shelf, pkg).length > 0),
          fromStarter: catalogue === "starter",
        }));
        if (matches.some((match) => match.degraded)) degraded = true;
      }
      if (degraded) throw new ApiFailure("MOVIES_UNAVAILABLE");
    },
  });

  return {
    progress: isPending ? { done, total: variables.length } : null,
    failure: error?.name === "AbortError" ? null : error,
    match: mutate,
    stop: () => running.current?.abort(),
  };
}
