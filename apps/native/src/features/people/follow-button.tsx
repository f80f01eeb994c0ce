import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { api, unwrap } from "@/lib/api/client";
import { failureMessage } from "@/lib/api/failure-messages";
import { refreshAfter } from "@/lib/queries";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import type { FoundCollector } from "@shelf/api/schemas/people";

/** `small` is for a row in a list, where no button is amber. */
export function FollowButton({
  person,
  small = false,
}: {
  person: Omit<FoundCollector, "itemCount">;
  small?: boolean;
}): ReactNode {
  const { id, displayName, isFollowed } = person;
  const at = { params: { path: { userId: id } } };
  const toggle = useMutation({
    mutationFn: () =>
      unwrap(isFollowed ? api.DELETE("/follows/{userId}", at) : api.PUT("/follows/{userId}", at)),
    // Stays busy until the new state is on screen.
    onSettled: () => refreshAfter("follow"),
    onError: (error) => showToast(failureMessage(error), { tone: "error" }),
  });
  const label = isFollowed ? "Unfollow" : "Follow";
  const followVariant = small ? "plain" : "primary";

  return (
    <Button
      small={small}
      variant={isFollowed ? "secondary" : followVariant}
      className={small && !isFollowed ? "min-w-23 bg-amber/15" : "min-w-23"}
      label={label}
      aria-label={`${label} ${displayName}`}
      busy={toggle.isPending}
      onPress={toggle.mutate}
    />
  );
}
