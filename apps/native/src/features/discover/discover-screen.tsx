import type { ReactNode } from "react";

import { FilmRail, RailSkeleton } from "@/features/film/film-rail";
import { StarterNote } from "@/features/search/starter-note";
import { ApiFailure } from "@/lib/api/failure";
import { useConnection } from "@/lib/connection";
import { ScrollBody } from "@/ui/page";
import { FailureNotice, FailureView } from "@/ui/query-view";
import { Section } from "@/ui/section";
import { TabScreen } from "@/ui/tab-screen";
import { Text } from "@/ui/text";
import { TmdbCredit } from "@/ui/tmdb-credit";

import { type SectionQuery, useSection } from "./use-section";

interface Part {
  title: string;
  /** What stands in for a ranking that the starter catalogue cannot know. */
  starterCaption?: string;
  emptyHint: string;
  query: SectionQuery;
}

const NOTHING_YET = "Nothing here just now. Look again later.";

function Rails({ title, starterCaption, emptyHint, query }: Part): ReactNode {
  const { data, error } = query;
  if (data && data.rails.length > 0) {
    return data.rails.map(({ ownedTitle, films }) => (
      <Section
        key={films[0]?.tmdbId}
        title={ownedTitle === null ? title : `Because you own ${ownedTitle}`}
        caption={data.catalogue === "starter" ? starterCaption : undefined}
      >
        <FilmRail films={films} />
      </Section>
    ));
  }
  return (
    <Section title={title}>
      <FailureNotice error={error} onRetry={() => void query.refetch()} />
      {!error && (data ? <Text tone="quiet">{emptyHint}</Text> : <RailSkeleton />)}
    </Section>
  );
}

export function DiscoverScreen(): ReactNode {
  const offline = useConnection() === "offline" ? new ApiFailure("offline") : null;
  const parts: Part[] = [
    {
      title: "Because you own…",
      emptyHint: "Add a film to your collection, and others like it will appear here.",
      query: useSection("because-you-own"),
    },
    {
      title: "Trending",
      starterCaption: "A pick across the decades, in place of this week's chart",
      emptyHint: NOTHING_YET,
      query: useSection("trending"),
    },
    {
      title: "New releases",
      starterCaption: "The newest in the starter catalogue",
      emptyHint: NOTHING_YET,
      query: useSection("new-releases"),
    },
  ];
  const loaded = parts.filter(({ query }) => query.data);
  const allFailed = parts.every(({ query }) => query.error);

  return (
    <TabScreen title="Discover">
      {loaded.length > 0 && <FailureNotice error={offline} className="mx-4 mb-2" />}
      <ScrollBody>
        {loaded.length === 0 && (offline || allFailed) ? (
          <FailureView
            error={offline ?? parts[0]?.query.error}
            onRetry={() => parts.forEach(({ query }) => void query.refetch())}
          />
        ) : (
          <>
            {loaded[0]?.query.data?.catalogue === "starter" && <StarterNote className="-my-2" />}
            {(offline ? loaded : parts).map((part) => (
              <Rails key={part.title} {...part} />
            ))}
          </>
        )}
        <TmdbCredit />
      </ScrollBody>
    </TabScreen>
  );
}
