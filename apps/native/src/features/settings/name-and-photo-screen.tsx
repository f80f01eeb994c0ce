import { useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { CHECKS, DisplayNameField } from "@/features/auth/account-fields";
import { api, unwrap } from "@/lib/api/client";
import { asForm } from "@/lib/api/form";
import { goBack } from "@/lib/navigation";
import { refreshAfter } from "@/lib/queries";
import { setAccount, useAccount } from "@/lib/session";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { boundTo } from "@/ui/field";
import { FailureNotice } from "@/ui/query-view";
import { FormScreen } from "@/ui/stack-screen";
import { useUnsavedGuard } from "@/ui/unsaved-guard";

import { type AvatarChoice, AvatarEditor } from "./avatar-editor";

/** The photo goes first, since it is the likelier to be refused. */
async function saveProfile(displayName: string, avatar: AvatarChoice): Promise<void> {
  if (avatar === "removed") setAccount(await unwrap(api.DELETE("/me/avatar")));
  else if (avatar !== "kept")
    setAccount(await unwrap(api.POST("/me/avatar", asForm({ photo: avatar.file }))));
  setAccount(await unwrap(api.PATCH("/me", { body: { displayName } })));
}

export function NameAndPhotoScreen(): ReactNode {
  const displayName = useAccount().displayName ?? "";
  const [avatar, setAvatar] = useState<AvatarChoice>("kept");
  const saving = useMutation({
    mutationFn: (name: string) => saveProfile(name, avatar),
    onSettled: () => void refreshAfter("profile"),
  });
  const form = useForm({
    defaultValues: { displayName },
    onSubmit: ({ value }) => saving.mutate(value.displayName, { onSuccess: leave }),
  });
  const renamed = useStore(form.store, (state) => !state.isDefaultValue);
  const release = useUnsavedGuard(renamed || avatar !== "kept");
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
          <FailureNotice error={saving.error} />
          <Button label="Save" busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      <AvatarEditor value={avatar} onChange={setAvatar} />
      <form.Field name="displayName" validators={CHECKS.displayName}>
        {(field) => <DisplayNameField {...boundTo(field)} onSubmitEditing={submit} />}
      </form.Field>
    </FormScreen>
  );
}
