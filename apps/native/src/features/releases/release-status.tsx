import IconBarcode from "@tabler/icons-react-native/IconBarcode";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { titleWithYear } from "@/features/film/film-words";
import { api, unwrap } from "@/lib/api/client";
import { requestSync } from "@/lib/collection/actions";
import { useIsWaiting } from "@/lib/collection/hooks";
import { Notice } from "@/ui/notice";
import { FailureNotice, QueryView } from "@/ui/query-view";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";
import type { NewRelease } from "@shelf/api/schemas/releases";
import type { Item } from "@shelf/rules/item";
import { pickShared } from "@shelf/rules/shared-item";
import { sameContents } from "@shelf/rules/trust";

import { ReverifyButton } from "./reverify-button";
import { useRelease } from "./use-release";
import { VERDICT_LABELS } from "./verdict-labels";

const SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-32 rounded-xl" />
  </Skeleton>
);

function Linked({ id, item }: { id: string; item: Item }): ReactNode {
  return (
    <QueryView inline query={useRelease(id)} skeleton={SKELETON}>
      {(release) => {
        const { sentence, icon } = VERDICT_LABELS[release.status];
        const otherMatch = !sameContents(release, item) && titleWithYear(release);
        return (
          <>
            <RowGroup>
              <Row
                icon={otherMatch ? IconBarcode : icon}
                label={otherMatch ? `This barcode is matched to ${otherMatch}` : sentence}
                detail={`Trust score ${release.trustScore}`}
                onPress={() => router.push(`/release/${id}`)}
              />
            </RowGroup>
            <ReverifyButton release={release} />
          </>
        );
      }}
    </QueryView>
  );
}

/** The item made no claim: it was imported, or saved while the movie database was down. */
function Unchecked({ claim }: { claim: NewRelease }): ReactNode {
  const { mutate, error } = useMutation({
    mutationFn: () => unwrap(api.POST("/releases", { body: claim })),
    onSuccess: () => requestSync(),
  });
  return (
    <>
      <Notice
        icon={IconBarcode}
        message="This barcode hasn't been checked"
        detail="Verifying shares the match with other collectors"
        action={{ label: "Verify", onPress: mutate }}
      />
      <FailureNotice error={error} />
    </>
  );
}

/** Draws nothing for an item with no barcode, or one added by hand. */
export function ReleaseStatus({ item }: { item: Item }): ReactNode {
  const { barcode, contents, releaseId } = item;
  const waiting = useIsWaiting(item.id);
  if (!barcode || contents.length === 0) return null;
  return (
    <Section title="Release">
      {/* An edit changes the claim once it has synced, so the key has the release read again. */}
      {releaseId && <Linked key={String(waiting)} id={releaseId} item={item} />}
      {!releaseId && waiting && (
        <Notice icon={IconBarcode} message="The barcode is checked once this copy has synced" />
      )}
      {!releaseId && !waiting && <Unchecked claim={{ ...pickShared(item), barcode }} />}
    </Section>
  );
}
