import { useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { CHECKS, DisplayNameField } from "@/features/auth/account-fields";
import { api, unwrap } from "@/lib/api/client";
import { goBack } from "@/lib/navigation";
import { useAccount } from "@/lib/session";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { boundTo } from "@/ui/field";
import { FailureNotice } from "@/ui/query-view";
import { FormScreen } from "@/ui/stack-screen";
import { useUnsavedGuard } from "@/ui/unsaved-guard";

import { AvatarEditor, cacheOwnProfile } from "./avatar-editor";

export function NameAndPhotoScreen(): ReactNode {
  const displayName = useAccount().displayName ?? "";
  const rename = useMutation({
    mutationFn: (body: { displayName: string }) => unwrap(api.PATCH("/me", { body })),
    onSuccess: cacheOwnProfile,
  });
  const form = useForm({
    defaultValues: { displayName },
    onSubmit: ({ value }) => rename.mutate(value, { onSuccess: leave }),
  });
  const release = useUnsavedGuard(useStore(form.store, (state) => !state.isDefaultValue));
  const submit = (): void => void form.handleSubmit();

  function leave(): void {
    release();
    showToast("Profile saved");
    goBack("/settings");
  }

  return (
    <FormScreen
      title="Name and photo"
      fallback="/settings"
      footer={
        <>
          <FailureNotice error={rename.error} />
          <Button label="Save" busy={rename.isPending} onPress={submit} />
        </>
      }
    >
      <AvatarEditor />
      <form.Field name="displayName" validators={CHECKS.displayName}>
        {(field) => <DisplayNameField {...boundTo(field)} onSubmitEditing={submit} />}
      </form.Field>
    </FormScreen>
  );
}
