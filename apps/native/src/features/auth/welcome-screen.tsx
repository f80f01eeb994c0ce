import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { api, unwrap } from "@/lib/api/client";
import { setAccount, signOut } from "@/lib/session";
import { Button } from "@/ui/button";
import { boundTo } from "@/ui/field";
import { FailureNotice } from "@/ui/query-view";
import { RowGroup } from "@/ui/rows";

import { CHECKS, DisplayNameField } from "./account-fields";
import { AuthFrame } from "./auth-frame";
import { PublicSwitch } from "./public-switch";

/** Asks someone who came by magic link what sign-up would have asked. */
export function WelcomeScreen(): ReactNode {
  const naming = useMutation({
    mutationFn: (body: { displayName: string; isPublic: boolean }) =>
      unwrap(api.PATCH("/me", { body })),
    onSuccess: setAccount,
  });
  const form = useForm({
    defaultValues: { displayName: "", isPublic: false },
    onSubmit: ({ value }) => naming.mutate(value),
  });
  const submit = (): void => void form.handleSubmit();

  return (
    <AuthFrame title="Welcome to Shelf" lead="What should we call you?">
      <form.Field name="displayName" validators={CHECKS.displayName}>
        {(field) => (
          <DisplayNameField {...boundTo(field)} enterKeyHint="done" onSubmitEditing={submit} />
        )}
      </form.Field>
      <RowGroup>
        <form.Field name="isPublic">
          {({ state, handleChange }) => (
            <PublicSwitch value={state.value} onChange={handleChange} />
          )}
        </form.Field>
      </RowGroup>
      <FailureNotice error={naming.error} />
      <Button label="Continue" busy={naming.isPending} onPress={submit} />
      <Button variant="plain" label="Sign out" onPress={signOut} />
    </AuthFrame>
  );
}
