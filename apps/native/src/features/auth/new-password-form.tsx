import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { goHome } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { boundTo } from "@/ui/field";
import { FailureNotice } from "@/ui/query-view";

import { CHECKS, PasswordField } from "./account-fields";

export function NewPasswordForm({
  save,
}: {
  save: (password: string) => Promise<unknown>;
}): ReactNode {
  const saving = useMutation({
    mutationFn: (password: string) => save(password),
    onSuccess: () => {
      showToast("Password saved");
      goHome();
    },
  });
  const form = useForm({
    defaultValues: { password: "" },
    onSubmit: ({ value }) => saving.mutate(value.password),
  });
  const submit = (): void => void form.handleSubmit();

  return (
    <>
      <form.Field name="password" validators={CHECKS.newPassword}>
        {(field) => (
          <PasswordField {...boundTo(field)} isNew label="New password" onSubmitEditing={submit} />
        )}
      </form.Field>
      <FailureNotice error={saving.error} />
      <Button label="Save password" busy={saving.isPending} onPress={submit} />
    </>
  );
}
