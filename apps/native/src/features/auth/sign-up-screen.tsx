import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef } from "react";
import type { TextInput } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { failureCode } from "@/lib/api/failure";
import { FAILURE_MESSAGES } from "@/lib/api/failure-messages";
import { beginSession } from "@/lib/session";
import { Button } from "@/ui/button";
import { boundTo } from "@/ui/field";
import { LegalLinks } from "@/ui/legal-links";
import { FailureNotice } from "@/ui/query-view";
import { RowGroup } from "@/ui/rows";
import { FormScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import { CHECKS, DisplayNameField, EmailField, PasswordField } from "./account-fields";
import { PublicSwitch } from "./public-switch";

interface NewAccount {
  displayName: string;
  email: string;
  password: string;
  isPublic: boolean;
}

export function SignUpScreen(): ReactNode {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const signUp = useMutation({
    mutationFn: async (body: NewAccount) =>
      beginSession((await unwrap(api.POST("/auth/sign-up", { body }))).token),
  });
  const form = useForm({
    defaultValues: { displayName: "", email, password: "", isPublic: false },
    onSubmit: ({ value }) => signUp.mutate(value),
  });

  const submit = (): void => void form.handleSubmit();
  const takenEmail =
    failureCode(signUp.error) === "EMAIL_TAKEN" ? signUp.variables?.email : undefined;

  return (
    <FormScreen
      title="Start your shelf"
      footer={
        <>
          <FailureNotice error={takenEmail ? null : signUp.error} />
          <Button label="Create account" busy={signUp.isPending} onPress={submit} />
        </>
      }
    >
      <Text tone="quiet">
        Free for up to {FREE_ITEM_LIMIT} discs and tapes, with stats, a wishlist and the
        marketplace.
      </Text>
      <form.Field name="displayName" validators={CHECKS.displayName}>
        {(field) => (
          <DisplayNameField
            {...boundTo(field)}
            enterKeyHint="next"
            onSubmitEditing={() => emailInput.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="email" validators={CHECKS.email}>
        {(field) => (
          <EmailField
            {...boundTo(field)}
            {...(field.state.value === takenEmail && { error: FAILURE_MESSAGES.EMAIL_TAKEN })}
            ref={emailInput}
            enterKeyHint="next"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password" validators={CHECKS.newPassword}>
        {(field) => (
          <PasswordField {...boundTo(field)} isNew ref={passwordInput} onSubmitEditing={submit} />
        )}
      </form.Field>
      <RowGroup>
        <form.Field name="isPublic">
          {(field) => <PublicSwitch value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
      </RowGroup>
      <LegalLinks />
    </FormScreen>
  );
}
