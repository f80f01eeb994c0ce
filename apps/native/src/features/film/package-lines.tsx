import type { ReactNode } from "react";

import { useFacts } from "@/lib/facts/use-facts";
import { Text } from "@/ui/text";
import { isSet, type Package, packageDetails, workKey } from "@shelf/rules/contents";
import type { Facts } from "@shelf/rules/facts";

import { useWorkDetails } from "./catalogue-queries";
import { namesOf, runningTime } from "./film-words";

/** Null unless every work is a film of known length, so that a total is never short. */
function totalRuntime(works: readonly (Facts | undefined)[]): number | null {
  const runtimes = works.map((facts) => (facts?.kind === "film" && facts.runtime) || 0);
  return runtimes.includes(0) ? null : runtimes.reduce((sum, minutes) => sum + minutes, 0);
}

/** Empty unless every work has the same ones. */
function commonDirectors(works: readonly (Facts | undefined)[]): string {
  const [names = "", ...others] = new Set(works.map((facts) => namesOf(facts?.directors)));
  return others.length === 0 ? names : "";
}

/** The lines under a title: "1979 · 4 films · 7 h 57 min", and who made it, as far as is known. */
export function PackageLines({ pkg }: { pkg: Package }): ReactNode {
  const facts = useFacts();
  // The device has facts only of what is owned or wished for.
  const { data: sole } = useWorkDetails(isSet(pkg) ? undefined : pkg.contents[0]);
  const works = pkg.contents.map((work) => facts.get(workKey(work)));
  const runtime = runningTime(
    totalRuntime(works) ?? (sole && "runtime" in sole ? sole.runtime : null),
  );
  const details = [...packageDetails(pkg), runtime].filter(Boolean).join(" · ");
  const directors = commonDirectors(works) || (sole?.director ?? "");
  const verb = pkg.contents.every(({ kind }) => kind === "film") ? "Directed" : "Created";

  return (
    <>
      {details !== "" && <Text tone="quiet">{details}</Text>}
      {directors !== "" && (
        <Text numberOfLines={2}>
          {verb} by {directors}
        </Text>
      )}
    </>
  );
}
