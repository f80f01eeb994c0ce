import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { asForm, pickPhotos } from "@/lib/photos/pick";
import { refreshAfter } from "@/lib/queries";
import { setAccount, useAccount } from "@/lib/session";
import { Avatar } from "@/ui/avatar";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { FailureNotice } from "@/ui/query-view";
import type { Me } from "@shelf/api/schemas/account";

/** Shows a new name or avatar on every screen. */
export function cacheOwnProfile(account: Me): void {
  setAccount(account);
  void refreshAfter("profile");
}

export function AvatarEditor(): ReactNode {
  const account = useAccount();
  const [problem, setProblem] = useState<string>();
  const change = useMutation({
    mutationFn: (photo: Blob | null) =>
      unwrap(photo ? api.POST("/me/avatar", asForm({ photo })) : api.DELETE("/me/avatar")),
    onSuccess: cacheOwnProfile,
  });

  async function choose(): Promise<void> {
    const picked = await pickPhotos(1);
    setProblem(picked.problem);
    if (picked.photos[0]) change.mutate(picked.photos[0].file);
  }

  return (
    <View className="gap-4">
      <View className="items-center">
        <Avatar person={account} size={112} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          small
          variant="secondary"
          icon={IconPhoto}
          label="Choose photo"
          busy={change.isPending}
          onPress={choose}
        />
        {account.avatarUrl !== null && (
          <Button
            small
            variant="secondary"
            label="Remove photo"
            disabled={change.isPending}
            onPress={() => change.mutate(null)}
          />
        )}
      </View>
      {problem ? (
        <Notice tone="danger" message={problem} />
      ) : (
        <FailureNotice
          error={change.error}
          onRetry={() => change.mutate(change.variables ?? null)}
        />
      )}
    </View>
  );
}
