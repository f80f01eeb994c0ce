import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { titleWithYear } from "@/features/film/film-words";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { StackScreen } from "@/ui/stack-screen";

import { itemFormFor } from "./item-form-link";
import { ReleaseReport } from "./release-report";
import { type Submitted, SubmitForm } from "./submit-form";

export function SubmitReleaseScreen(): ReactNode {
  const [submitted, setSubmitted] = useState<Submitted>();
  if (!submitted) return <SubmitForm onSubmitted={setSubmitted} />;

  const { release, film } = submitted;
  return (
    <StackScreen
      title="Release submitted"
      footer={
        <Button
          label="Add to collection"
          onPress={() => router.replace(itemFormFor(release, submitted))}
        />
      }
    >
      <ScrollBody>
        {release.tmdbId !== film.tmdbId && (
          <Notice
            tone="info"
            message={`Your match, ${titleWithYear(film)}, is on record`}
            detail="It takes over once more collectors pick it than the film below. Your own copy keeps your choice."
          />
        )}
        <ReleaseReport release={release} />
      </ScrollBody>
    </StackScreen>
  );
}
