import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { CHECKS, PasswordField } from "@/features/auth/account-fields";
import { failureCode } from "@/lib/api/failure";
import { FAILURE_MESSAGES } from "@/lib/api/failure-messages";
import { goBack } from "@/lib/navigation";
import { setPassword, useAccount } from "@/lib/session";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { boundTo } from "@/ui/field";
import { FailureNotice } from "@/ui/query-view";
import { FormScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";

function leave(): void {
  showToast("Password saved");
  goBack("/settings");
}

export function PasswordScreen(): ReactNode {
  // Read once, so that the form does not gain a field as it closes.
  const [hasPassword] = useState(useAccount().hasPassword);
  const newInput = useRef<TextInput>(null);
  const saving = useMutation({ mutationFn: setPassword });
  const form = useForm({
    defaultValues: { currentPassword: "", password: "" },
    onSubmit: ({ value }) => saving.mutate(value, { onSuccess: leave }),
  });
  const submit = (): void => void form.handleSubmit();
  const wrongPassword =
    failureCode(saving.error) === "WRONG_PASSWORD" && hasPassword
      ? saving.variables?.currentPassword
      : undefined;

  return (
    <FormScreen
      title={hasPassword ? "Change password" : "Set a password"}
      fallback="/settings"
      footer={
        <>
          <FailureNotice error={wrongPassword ? null : saving.error} />
          <Button label="Save password" busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      <Text tone="quiet">Saving it signs you out on your other devices.</Text>
      {hasPassword && (
        <form.Field name="currentPassword" validators={CHECKS.password}>
          {(field) => (
            <PasswordField
              {...boundTo(field)}
              {...(field.state.value === wrongPassword && {
                error: FAILURE_MESSAGES.WRONG_PASSWORD,
              })}
              label="Current password"
              hint="If you've forgotten it, sign out and ask for a link."
              enterKeyHint="next"
              onSubmitEditing={() => newInput.current?.focus()}
            />
          )}
        </form.Field>
      )}
      <form.Field name="password" validators={CHECKS.newPassword}>
        {(field) => (
          <PasswordField
            {...boundTo(field)}
            isNew
            label="New password"
            ref={newInput}
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
